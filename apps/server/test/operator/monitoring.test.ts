import { createServiceOrderEndpoint } from '@brf/contract/modules/service-orders';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createLogger } from '../../src/infrastructure/logger.ts';
import { createSentryMonitoring } from '../../src/integrations/monitoring/sentry-monitoring.ts';
import { startSentryServer } from '../external-services/sentry-server.ts';
import { createTestInvite, getSignInCode, signInWithCode } from '../factories/members.ts';
import {
  createServiceCustomer,
  createServiceOrderInput,
  TEST_PERSONAL_ID_NUMBER,
} from '../factories/service-orders.ts';
import { setUpTestServer } from '../server/set-up-test-server.ts';

const sentryServer = await startSentryServer();
afterAll(sentryServer.stopServer);
const monitoring = createSentryMonitoring(sentryServer.dsn, 'brf-server@2.0.0');
const logLines: string[] = [];
const destination = { write: (line: string) => void logLines.push(line) };
const server = await setUpTestServer({
  logger: createLogger({ level: 'info', monitoring, destination }),
});

// Every order fails, with its description in the error's message and its whole row in the detail.
await sql`
  create function fail_order() returns trigger language plpgsql as $$
  begin raise exception 'Forced failure: %', new.description using detail = new::text; end $$;
  create trigger fail_order before insert on service_orders for each row execute function fail_order()
`.execute(server.dependencies.database);

beforeEach(() => void Object.assign(sentryServer.state, { envelopes: [], isResponding: true }));

/** Sends an order whose description holds every kind of secret, and waits for Sentry to receive a report. */
async function sendFailingOrder() {
  const { association, resident, service } = await createServiceCustomer();
  const invite = await createTestInvite(association);
  await signInWithCode(resident.email);
  const secrets = [
    resident.token,
    resident.email,
    await getSignInCode(resident.email),
    invite.code,
    TEST_PERSONAL_ID_NUMBER,
  ];
  const input = createServiceOrderInput(service, { description: secrets.join(', ') });

  const startTimeMs = performance.now();
  const response = await resident.apiClient.sendRequest(createServiceOrderEndpoint, input);
  const durationMs = performance.now() - startTimeMs;

  await expect.poll(() => sentryServer.state.envelopes).toHaveLength(1);
  // The word boundaries keep a sign-in code from matching inside a timestamp.
  const secretPattern = new RegExp(`(?<![\\w.])(${secrets.map(RegExp.escape).join('|')})(?!\\w)`);
  return { secretPattern, response, durationMs, report: sentryServer.state.envelopes[0] };
}

test('the report names the error, the release, the route and the request id', async () => {
  const { report, response } = await sendFailingOrder();

  const [, , eventJson] = report.split('\n');
  expect(JSON.parse(eventJson)).toMatchObject({
    exception: { values: [{ value: expect.stringContaining('Forced failure') }] },
    release: 'brf-server@2.0.0',
    tags: { route: createServiceOrderEndpoint.path, reqId: response.headers.get('x-request-id') },
  });
});

test('the report holds no token, code, e-mail address or personal ID number', async () => {
  const { report, secretPattern } = await sendFailingOrder();

  expect(report).not.toMatch(secretPattern);
});

test('the log holds no token, code, e-mail address or personal ID number', async () => {
  const { secretPattern } = await sendFailingOrder();

  expect(logLines.join('')).toContain('Forced failure');
  expect(logLines.join('')).not.toMatch(secretPattern);
});

test('a Sentry that does not respond delays no response', async () => {
  sentryServer.state.isResponding = false;

  const { durationMs } = await sendFailingOrder();

  expect(durationMs).toBeLessThan(2000);
});
