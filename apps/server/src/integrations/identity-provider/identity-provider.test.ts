import Fastify from 'fastify';
import { describe, expect, onTestFinished, test } from 'vitest';
import { FakeIdentityProvider } from '../../../dev/fakes/fake-identity-provider.ts';
import { OIDC_CLIENT, startOidcServer } from '../../../test/external-services/oidc-server.ts';
import type { TestIdentity } from '../../../test/factories/bank-id.ts';
import { generateToken } from '../../infrastructure/secrets.ts';
import { createOidcIdentityProvider } from './oidc-identity-provider.ts';

const personalIdNumber = '198001019879';

async function startAdapter(brokerName: 'idura' | 'signicat') {
  const { issuerUrl, state, submitIdentity, stopServer } = await startOidcServer();
  onTestFinished(stopServer);
  const provider = createOidcIdentityProvider({
    ...OIDC_CLIENT,
    brokerName,
    issuerUrl,
    timeoutSeconds: 3,
  });
  return { provider, submitIdentity, service: state };
}

async function startFake() {
  const provider = new FakeIdentityProvider(OIDC_CLIENT.publicUrl);
  const app = Fastify();
  provider.registerPages(app);
  async function submitIdentity(url: string, identity: TestIdentity) {
    const response = await app.inject(
      `${url}&personalIdNumber=${identity.personalIdNumber}&outcome=${identity.outcome ?? 'bankId'}`,
    );
    return new URL(String(response.headers.location));
  }
  return { provider, submitIdentity, service: provider };
}

async function identifyAs(
  { provider, submitIdentity }: Awaited<ReturnType<typeof startAdapter>>,
  outcome?: TestIdentity['outcome'],
) {
  const checks = { state: generateToken(), nonce: generateToken(), codeVerifier: generateToken() };
  const url = await provider.createAuthorisationUrl({ ...checks, platform: 'ios' });
  return { checks, callbackUrl: await submitIdentity(url, { personalIdNumber, outcome }) };
}

describe.each([
  { title: 'the fake', startProvider: startFake },
  { title: 'Idura', startProvider: () => startAdapter('idura') },
  { title: 'Signicat', startProvider: () => startAdapter('signicat') },
])('$title', ({ startProvider }) => {
  test('returns the personal ID number once', async () => {
    const setup = await startProvider();
    const { callbackUrl, checks } = await identifyAs(setup);

    expect(await setup.provider.getPersonalIdNumber(callbackUrl, checks)).toBe(personalIdNumber);
    expect(await setup.provider.getPersonalIdNumber(callbackUrl, checks)).toBeNull();
  });

  test.each(['otherMethod', 'cancel'] as const)(
    'returns null for the outcome %s',
    async (outcome) => {
      const setup = await startProvider();
      const { callbackUrl, checks } = await identifyAs(setup, outcome);

      expect(await setup.provider.getPersonalIdNumber(callbackUrl, checks)).toBeNull();
    },
  );

  test.each(['state', 'nonce', 'codeVerifier'])('returns null for another %s', async (name) => {
    const setup = await startProvider();
    const { callbackUrl, checks } = await identifyAs(setup);

    expect(
      await setup.provider.getPersonalIdNumber(callbackUrl, { ...checks, [name]: generateToken() }),
    ).toBeNull();
  });

  test('rejects when the broker fails', async () => {
    const setup = await startProvider();
    const { callbackUrl, checks } = await identifyAs(setup);
    setup.service.behaviour = { delayMs: 0, isFailing: true };

    await expect(setup.provider.getPersonalIdNumber(callbackUrl, checks)).rejects.toThrow(
      /fail|status code/,
    );
  });
});

test('the adapter rejects when the broker does not respond in time', async () => {
  const setup = await startAdapter('idura');
  const { callbackUrl, checks } = await identifyAs(setup);
  setup.service.behaviour = { delayMs: 3500, isFailing: false };

  await expect(setup.provider.getPersonalIdNumber(callbackUrl, checks)).rejects.toMatchObject({
    code: 'OAUTH_TIMEOUT',
  });
});
