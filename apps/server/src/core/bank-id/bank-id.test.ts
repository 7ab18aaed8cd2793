import {
  linkBankIdEndpoint,
  signInWithBankIdEndpoint,
  unlinkBankIdEndpoint,
  type BankIdResult,
} from '@brf/contract/core/bank-id';
import { getPaymentSettingsEndpoint } from '@brf/contract/core/billing';
import { describe, expect, test } from 'vitest';
import { createTestApiClient } from '../../../test/clients/api-client.ts';
import { setFakeBehaviour, setServerTime } from '../../../test/clients/control-client.ts';
import { runCli } from '../../../test/clients/run-cli.ts';
import { listMatchingTables } from '../../../test/databases/list-matching-tables.ts';
import {
  createTestIdentity,
  identifyWithTestBankId,
  linkTestBankId,
} from '../../../test/factories/bank-id.ts';
import {
  createTestAssociation,
  createTestResidentAdmin,
  createTestUser,
  getTestMembership,
  signInWithCode,
  type TestUser,
} from '../../../test/factories/members.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

const server = await setUpTestServer();

const visitor = { apiClient: createTestApiClient() };

async function signIn(result: BankIdResult) {
  const { token } = await visitor.apiClient.callEndpoint(signInWithBankIdEndpoint, {
    ...result,
    language: 'en',
    deviceName: 'Phone',
  });
  return { apiClient: createTestApiClient(token) };
}

function unlinkTestBankId({ apiClient }: Pick<TestUser, 'apiClient'>) {
  return apiClient.callEndpoint(unlinkBankIdEndpoint, {});
}

async function createLinkedAdmin() {
  const admin = await createTestResidentAdmin(await createTestAssociation());
  return { admin, identity: await linkTestBankId(admin) };
}

test('a linked officer signs in with BankID and has their role', async () => {
  const { identity } = await createLinkedAdmin();

  const device = await signIn(await identifyWithTestBankId(visitor, identity));

  expect(await getTestMembership(device)).toMatchObject({ role: 'admin', needsBankId: false });
});

test("an e-mail code alone does not give a linked officer's permissions", async () => {
  const { admin } = await createLinkedAdmin();

  const device = await signInWithCode(admin.email);

  expect(await getTestMembership(device)).toMatchObject({ role: 'resident', needsBankId: true });
  await expect(device.apiClient.callEndpoint(getPaymentSettingsEndpoint, {})).rejects.toMatchObject(
    { code: 'FORBIDDEN' },
  );
});

test('a session from an e-mail code gets the role by identifying', async () => {
  const { admin, identity } = await createLinkedAdmin();
  const device = await signInWithCode(admin.email);

  await linkTestBankId(device, identity);

  expect(await getTestMembership(device)).toMatchObject({ role: 'admin' });
});

test('another identity neither verifies a session nor replaces the link', async () => {
  const { admin } = await createLinkedAdmin();

  await expect(linkTestBankId(await signInWithCode(admin.email))).rejects.toMatchObject({
    code: 'BANK_ID_MISMATCH',
  });
});

test("an e-mail code alone does not remove an officer's link", async () => {
  const { admin } = await createLinkedAdmin();

  await expect(unlinkTestBankId(await signInWithCode(admin.email))).rejects.toMatchObject({
    code: 'BANK_ID_REQUIRED',
  });
});

test('an identity belongs to one account', async () => {
  const { identity } = await createLinkedAdmin();

  await expect(linkTestBankId(await createTestUser(), identity)).rejects.toMatchObject({
    code: 'BANK_ID_TAKEN',
  });
});

test('an identity without a link cannot sign in', async () => {
  await expect(
    signIn(await identifyWithTestBankId(visitor, createTestIdentity())),
  ).rejects.toMatchObject({
    code: 'BANK_ID_NOT_LINKED',
  });
});

describe("after an intruder's link", () => {
  async function linkAsIntruder() {
    const owner = await createTestResidentAdmin(await createTestAssociation());
    const intruder = await signInWithCode(owner.email);
    await linkTestBankId(intruder);
    return { owner, intruder };
  }

  test('the other devices are notified', async () => {
    const { owner } = await linkAsIntruder();

    expect((await listTestNotifications(owner))[0]).toMatchObject({
      title: 'BankID was linked to your account',
    });
  });

  test('an older session undoes it, which signs the intruder out', async () => {
    const { owner, intruder } = await linkAsIntruder();
    await setServerTime('2027-02-08T07:00:00Z');

    await unlinkTestBankId(owner);

    expect(await getTestMembership(owner)).toMatchObject({ role: 'admin' });
    await expect(getTestMembership(intruder)).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
  });

  test('an older session cannot undo it after a week', async () => {
    const { owner } = await linkAsIntruder();
    await setServerTime('2027-02-08T09:00:00Z');

    await expect(unlinkTestBankId(owner)).rejects.toMatchObject({ code: 'BANK_ID_REQUIRED' });
  });

  test('the operator can reset it', async () => {
    const { owner } = await linkAsIntruder();

    await runCli(['reset-bank-id', '--email', owner.email]);

    expect(await getTestMembership(owner)).toMatchObject({ role: 'admin' });
  });
});

describe('a result is refused', () => {
  const failure = { code: 'BANK_ID_FAILED' };

  test.each(['otherMethod', 'cancel'] as const)('for the outcome %s', async (outcome) => {
    const { identity } = await createLinkedAdmin();

    await expect(
      signIn(await identifyWithTestBankId(visitor, { ...identity, outcome })),
    ).rejects.toMatchObject(failure);
  });

  test.each(['attemptToken', 'resultCode'] as const)("with another attempt's %s", async (name) => {
    const { identity } = await createLinkedAdmin();
    const victimResult = await identifyWithTestBankId(visitor, identity);
    const otherResult = await identifyWithTestBankId(visitor, createTestIdentity());

    await expect(signIn({ ...victimResult, [name]: otherResult[name] })).rejects.toMatchObject(
      failure,
    );
  });

  test('from another session than the one that started it', async () => {
    const result = await identifyWithTestBankId(await createTestUser(), createTestIdentity());

    await expect(
      (await createTestUser()).apiClient.callEndpoint(linkBankIdEndpoint, result),
    ).rejects.toMatchObject(failure);
  });

  test('the second time', async () => {
    const result = await identifyWithTestBankId(visitor, (await createLinkedAdmin()).identity);
    await signIn(result);

    await expect(signIn(result)).rejects.toMatchObject(failure);
  });

  test('after 10 minutes', async () => {
    const result = await identifyWithTestBankId(visitor, (await createLinkedAdmin()).identity);
    await setServerTime('2027-02-01T08:11:00Z');

    await expect(signIn(result)).rejects.toMatchObject(failure);
  });
});

test("reports the broker's failure", async () => {
  await setFakeBehaviour('identityProvider', { isFailing: true });

  await expect(identifyWithTestBankId(visitor, createTestIdentity())).rejects.toMatchObject({
    code: 'BANK_ID_UNAVAILABLE',
  });
});

test('stores no personal ID number', async () => {
  const { identity } = await createLinkedAdmin();

  expect(
    await listMatchingTables(server.dependencies.database, identity.personalIdNumber.slice(2)),
  ).toEqual([]);
});
