import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  runScheduledJob,
  setFakeBehaviour,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import {
  completeTestConnection,
  connectTestAccount,
  createDoorResident,
  createTestConnection,
  getTestDoor,
  startTestConnection,
  submitTestAccount,
} from '../../../../test/factories/lock-connections.ts';
import { approveTestDevice, sendTestCommand } from '../../../../test/factories/locks.ts';
import { createTestHouseholdMember } from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { syncDueConnectionsJob } from '../jobs.ts';

const { lockVendor } = (await setUpTestServer()).fakes;

const FAILED = { code: 'LOCK_CONNECTION_FAILED' };

async function startAttempt() {
  const resident = await createDoorResident();
  return { resident, pageUrl: await startTestConnection(resident) };
}

test('connecting approves the phone, and shows the state and the battery', async () => {
  const { resident } = await createTestConnection();

  expect((await getTestDoor(resident)).locks).toMatchObject([
    { name: 'Entrédörr', state: 'locked', batteryPercent: 100 },
  ]);
});

test('the household is notified', async () => {
  const resident = await createDoorResident();
  const partner = await createTestHouseholdMember(resident);

  await connectTestAccount(resident);

  const [notification] = await listTestNotifications(partner);
  expect(notification).toMatchObject({ title: 'A lock account was connected' });
});

test("a command goes once to the vendor, with the vendor's lock id", async () => {
  const connection = await createTestConnection();

  await sendTestCommand(connection, 'unlock');

  const commands = lockVendor.requests.filter(({ lockId }) => lockId === connection.vendorLockId);
  expect(commands).toMatchObject([{ action: 'unlock' }]);
});

test('a command without a result leaves the state unknown', async () => {
  const connection = await createTestConnection();
  await setServerTime('2027-02-01T08:01:00Z');
  await setFakeBehaviour('lockVendor', { isFailing: true });

  await sendTestCommand(connection, 'unlock');

  expect((await getTestDoor(connection.resident)).locks).toMatchObject([
    { state: 'unknown', latestResult: 'no_response' },
  ]);
});

test('a failure of the vendor is reported', async () => {
  await setFakeBehaviour('lockVendor', { isFailing: true });

  await expect(startAttempt()).rejects.toMatchObject({ code: 'LOCK_VENDOR_UNAVAILABLE' });
});

test('another session cannot complete the attempt', async () => {
  const { resident, pageUrl } = await startAttempt();
  const partner = await createTestHouseholdMember(resident);

  const resultUrl = await submitTestAccount(pageUrl);

  await expect(completeTestConnection(partner, resultUrl)).rejects.toMatchObject(FAILED);
});

test('a result code from before the sign-in of a victim is invalid', async () => {
  const { resident: attacker, pageUrl } = await startAttempt();
  const earlyResultUrl = await submitTestAccount(pageUrl, '');

  await submitTestAccount(pageUrl);

  await expect(completeTestConnection(attacker, earlyResultUrl)).rejects.toMatchObject(FAILED);
});

test("a visit to the return link after the victim's gets no valid result code", async () => {
  const { resident: attacker, pageUrl } = await startAttempt();
  await submitTestAccount(pageUrl);

  const lateResultUrl = await submitTestAccount(pageUrl, '');

  await expect(completeTestConnection(attacker, lateResultUrl)).rejects.toMatchObject(FAILED);
});

test('a result code works once', async () => {
  const { resident, pageUrl } = await startAttempt();
  const resultUrl = await submitTestAccount(pageUrl);

  await completeTestConnection(resident, resultUrl);

  await expect(completeTestConnection(resident, resultUrl)).rejects.toMatchObject(FAILED);
});

test('an attempt expires after 30 minutes', async () => {
  const { resident, pageUrl } = await startAttempt();
  const resultUrl = await submitTestAccount(pageUrl);

  await setServerTime('2027-02-01T08:30:01Z');

  await expect(completeTestConnection(resident, resultUrl)).rejects.toMatchObject(FAILED);
});

test('the account of an abandoned attempt is deleted at the vendor', async () => {
  const accountId = randomUUID();
  await submitTestAccount((await startAttempt()).pageUrl, accountId);
  await setServerTime('2027-02-01T08:35:00Z');

  await runScheduledJob(syncDueConnectionsJob);

  expect(await lockVendor.listLocks(accountId)).toEqual([]);
});

test("another household's account is refused, and stays connected to that household", async () => {
  const connection = await createTestConnection();

  await expect(
    connectTestAccount(await createDoorResident(), connection.accountId),
  ).rejects.toMatchObject({ code: 'LOCK_ACCOUNT_TAKEN' });
  await setServerTime('2027-02-01T08:35:00Z');
  await runScheduledJob(syncDueConnectionsJob);

  expect(await sendTestCommand(connection, 'unlock')).toEqual({ result: 'ok' });
});

test("another household's lock is refused under another account", async () => {
  const { vendorLockId } = await createTestConnection();
  const accountId = randomUUID();
  Object.assign(lockVendor.locks.get(vendorLockId) ?? {}, { accountId });

  await expect(connectTestAccount(await createDoorResident(), accountId)).rejects.toMatchObject({
    code: 'LOCK_ACCOUNT_TAKEN',
  });
});

test('connecting the account again removes the other devices and the old code', async () => {
  const { resident, accountId, activationCode } = await createTestConnection();

  await connectTestAccount(await createTestHouseholdMember(resident), accountId);

  expect(await getTestDoor(resident)).toMatchObject({ isDeviceApproved: false });
  await expect(approveTestDevice(resident, activationCode)).rejects.toMatchObject({
    code: 'ACTIVATION_CODE_INVALID',
  });
});
