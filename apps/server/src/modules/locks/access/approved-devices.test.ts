import { randomUUID } from 'node:crypto';
import * as locks from '@brf/contract/modules/locks';
import { expect, test } from 'vitest';
import { listMails } from '../../../../test/clients/control-client.ts';
import {
  approveTestDevice,
  createTestDoor,
  createTestGuestAccess,
  sendTestCommand,
  type TestDoor,
} from '../../../../test/factories/locks.ts';
import {
  addTestHome,
  createTestHouseholdMember,
  createTestUser,
} from '../../../../test/factories/members.ts';
import {
  deliverTestPushes,
  registerTestPushToken,
} from '../../../../test/factories/notifications.ts';
import { countResults } from '../../../../test/results.ts';
import { callDuringSignOut } from '../../../../test/scenarios/call-during-sign-out.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

const { dependencies } = await setUpTestServer();

/** Signs in to the resident's account a second time, as anyone with access to the mailbox can. */
async function signInAgain(door: TestDoor): Promise<TestDoor> {
  const { apiClient } = await createTestUser(door.resident);
  return { ...door, resident: { ...door.resident, apiClient } };
}

test.each<[string, (door: TestDoor) => Promise<unknown>]>([
  ['unlock', (door) => sendTestCommand(door, 'unlock')],
  ['create guest access', (door) => createTestGuestAccess(door)],
  [
    'list guests',
    ({ resident }) => resident.apiClient.callEndpoint(locks.listGuestAccessesEndpoint, {}),
  ],
  [
    'revoke a guest',
    ({ resident }) =>
      resident.apiClient.callEndpoint(locks.revokeGuestAccessEndpoint, {
        guestAccessId: randomUUID(),
      }),
  ],
  [
    'read the log',
    ({ resident }) => resident.apiClient.callEndpoint(locks.listLockEventsEndpoint, {}),
  ],
  [
    'list devices',
    ({ resident }) => resident.apiClient.callEndpoint(locks.listApprovedDevicesEndpoint, {}),
  ],
  [
    'remove a device',
    ({ resident }) =>
      resident.apiClient.callEndpoint(locks.removeApprovedDeviceEndpoint, {
        deviceId: randomUUID(),
      }),
  ],
  [
    'replace the code',
    ({ resident }) => resident.apiClient.callEndpoint(locks.replaceActivationCodeEndpoint, {}),
  ],
])('a new session of an approved resident cannot %s', async (_operation, sendRequest) => {
  const door = await signInAgain(await createTestDoor());

  await expect(sendRequest(door)).rejects.toMatchObject({ code: 'DEVICE_NOT_APPROVED' });
});

test("an unapproved session does not see the lock's state", async () => {
  const { resident } = await signInAgain(await createTestDoor());

  expect(await resident.apiClient.callEndpoint(locks.getDoorEndpoint, {})).toMatchObject({
    hasLocks: true,
    isDeviceApproved: false,
    isSublet: false,
    locks: [],
  });
});

test('an approval does not apply after the session switches household', async () => {
  const { resident } = await createTestDoor();

  await addTestHome(resident);

  expect(await resident.apiClient.callEndpoint(locks.getDoorEndpoint, {})).toMatchObject({
    isDeviceApproved: false,
  });
});

test("refuses another household's code", async () => {
  const { activationCode } = await createTestDoor();
  const { resident } = await signInAgain(await createTestDoor());

  await expect(approveTestDevice(resident, activationCode)).rejects.toMatchObject({
    code: 'ACTIVATION_CODE_INVALID',
  });
});

test('an approval during a sign-out gives UNAUTHENTICATED', async () => {
  const { resident, activationCode } = await createTestDoor();
  const member = await createTestHouseholdMember(resident);

  const response = callDuringSignOut(dependencies.database, member, () =>
    approveTestDevice(member, activationCode),
  );

  await expect(response).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });
});

test('allows 10 wrong codes an hour', async () => {
  const { resident } = await signInAgain(await createTestDoor());

  const results = await countResults(
    Array.from({ length: 12 }, () => approveTestDevice(resident, 'AAAA-AAAA-AAAA')),
  );

  expect(results).toEqual({ ACTIVATION_CODE_INVALID: 10, TOO_MANY_ATTEMPTS: 2 });
});

test('the household is notified of an approval by push and e-mail', async () => {
  const { resident, activationCode } = await createTestDoor();
  const member = await createTestHouseholdMember(resident);
  const pushToken = await registerTestPushToken(member);

  await approveTestDevice(await createTestUser(resident), activationCode);

  expect(await deliverTestPushes(pushToken)).toHaveLength(1);
  expect((await listMails(member.email)).at(-1)?.text).toContain(
    'Alva Sjöberg entered your door activation code on “Test phone”',
  );
});

test('a new code replaces the old one', async () => {
  const { resident, activationCode } = await createTestDoor();
  const member = await createTestHouseholdMember(resident);

  const { code } = await resident.apiClient.callEndpoint(locks.replaceActivationCodeEndpoint, {});

  await expect(approveTestDevice(member, activationCode)).rejects.toMatchObject({
    code: 'ACTIVATION_CODE_INVALID',
  });
  await expect(approveTestDevice(member, code)).resolves.toBeUndefined();
});

test('a removed device cannot unlock', async () => {
  const door = await createTestDoor();
  const member = await createTestHouseholdMember(door.resident);
  await approveTestDevice(member, door.activationCode);
  const devices = await member.apiClient.callEndpoint(locks.listApprovedDevicesEndpoint, {});
  const deviceId = String(devices.find(({ isCurrent }) => !isCurrent)?.id);

  await member.apiClient.callEndpoint(locks.removeApprovedDeviceEndpoint, { deviceId });

  await expect(sendTestCommand(door, 'unlock')).rejects.toMatchObject({
    code: 'DEVICE_NOT_APPROVED',
  });
});
