import { disconnectLockAccountEndpoint } from '@brf/contract/modules/locks';
import { listOpenRecordsEndpoint } from '@brf/contract/workflows/module-settings';
import { leaveHouseholdEndpoint } from '@brf/contract/workflows/move-out';
import { expect, test } from 'vitest';
import { runJobs, setServerTime } from '../../../../test/clients/control-client.ts';
import {
  changeTestLock,
  createTestConnection,
  getTestDoor,
  type TestConnection,
} from '../../../../test/factories/lock-connections.ts';
import { createTestGuestAccess, sendTestCommand } from '../../../../test/factories/locks.ts';
import {
  createTestHouseholdMember,
  setTestModuleEnabled,
} from '../../../../test/factories/members.ts';
import { scheduleTestMoveOut, sellTestApartment } from '../../../../test/factories/move-out.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

// The module needs either service.
const { lockVendor } = (await setUpTestServer({ lockGateway: null })).fakes;

function disconnectAccount({ resident, connectionId }: TestConnection) {
  return resident.apiClient.callEndpoint(disconnectLockAccountEndpoint, { connectionId });
}

async function leaveHousehold({ resident }: TestConnection) {
  await createTestHouseholdMember(resident);
  await resident.apiClient.callEndpoint(leaveHouseholdEndpoint, {});
}

function disableModule({ resident }: TestConnection) {
  return setTestModuleEnabled(resident.association.admin, 'locks', false);
}

test.each<[string, (connection: TestConnection) => Promise<unknown>]>([
  ['a member disconnects it', disconnectAccount],
  ['the member who connected it leaves', leaveHousehold],
  ['the household moves out', ({ resident }) => scheduleTestMoveOut(resident)],
  ['the module is disabled', disableModule],
])('the account, its guests and its keypad codes are deleted when %s', async (_cause, end) => {
  const connection = await createTestConnection();
  const { url } = await createTestGuestAccess(connection, { hasKeypadCode: true });

  await end(connection);
  await runJobs();

  expect(await fetch(url)).toMatchObject({ status: 403 });
  expect(await lockVendor.listKeypadCodes(connection.vendorLockId)).toEqual([]);
  expect(await lockVendor.listLocks(connection.accountId)).toEqual([]);
});

test('a disconnected lock takes no command before the job has run', async () => {
  const connection = await createTestConnection();

  await disconnectAccount(connection);

  await expect(sendTestCommand(connection, 'unlock')).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('the account is deleted only after the lock has removed its keypad codes', async () => {
  const connection = await createTestConnection();
  await createTestGuestAccess(connection, { hasKeypadCode: true });
  await changeTestLock(connection, 'offline');

  await disconnectAccount(connection);
  await runJobs();
  expect((await getTestDoor(connection.resident)).connections).toMatchObject([{ isEnding: true }]);
  await changeTestLock(connection, 'online');
  await runJobs();

  expect((await getTestDoor(connection.resident)).connections).toEqual([]);
});

test('neither seller nor buyer has the lock from the move-out date, before any job', async () => {
  const connection = await createTestConnection();
  const buyer = await sellTestApartment(connection.resident, '2027-02-02');

  await setServerTime('2027-02-01T23:00:00Z');

  await expect(sendTestCommand(connection, 'unlock')).rejects.toMatchObject({ status: 403 });
  expect(await getTestDoor(buyer)).toMatchObject({ hasLocks: false, connections: [] });
});

test('the confirmation to disable the module lists connections and guests', async () => {
  const connection = await createTestConnection();
  await createTestGuestAccess(connection);
  const { apiClient } = connection.resident.association.admin;

  expect(await apiClient.callEndpoint(listOpenRecordsEndpoint, { module: 'locks' })).toEqual([
    { kind: 'lock_connection', recordCount: 1, isBlocking: false },
    { kind: 'guest_access', recordCount: 1, isBlocking: false },
  ]);
});

test('the household is notified when the module is disabled', async () => {
  const connection = await createTestConnection();

  await disableModule(connection);

  expect(await listTestNotifications(connection.resident)).toContainEqual(
    expect.objectContaining({ title: 'Door has been turned off' }),
  );
});
