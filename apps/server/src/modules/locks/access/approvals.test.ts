import {
  issueSubletActivationCodeEndpoint,
  listApprovedDevicesEndpoint,
  listGuestAccessesEndpoint,
  listLockEventsEndpoint,
  removeApprovedDeviceEndpoint,
  replaceActivationCodeEndpoint,
  revokeGuestAccessEndpoint,
} from '@brf/contract/modules/locks';
import { describe, expect, test } from 'vitest';
import {
  connectTestAccount,
  createTestConnection,
  getTestDoor,
  startTestConnection,
} from '../../../../test/factories/lock-connections.ts';
import {
  addTestDoor,
  approveTestDevice,
  createTestDoor,
  createTestGuestAccess,
  sendTestCommand,
} from '../../../../test/factories/locks.ts';
import { createTestHouseholdMember, signInWithCode } from '../../../../test/factories/members.ts';
import { createTestSubtenant } from '../../../../test/factories/sublets.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const NOT_APPROVED = { code: 'DEVICE_NOT_APPROVED' };

describe.each([
  ["the operator's lock", createTestDoor],
  ["another connection's lock", createTestConnection],
])(
  "someone with a resident's mailbox who connects their own account, on %s,",
  (_name, createDoor) => {
    async function createIntruder() {
      const door = await createDoor();
      const intruder = { ...door.resident, ...(await signInWithCode(door.resident.email)) };
      const ownConnection = await connectTestAccount(intruder);
      return { door, intruder, ownConnection, target: { resident: intruder, lockId: door.lockId } };
    }

    test('cannot send a command', async () => {
      const { target } = await createIntruder();

      await expect(sendTestCommand(target, 'unlock')).rejects.toMatchObject(NOT_APPROVED);
    });

    test('cannot create guest access', async () => {
      const { target } = await createIntruder();

      await expect(createTestGuestAccess(target)).rejects.toMatchObject(NOT_APPROVED);
    });

    test('sees neither the lock nor its log, guests and devices', async () => {
      const { door, intruder, ownConnection } = await createIntruder();
      const { apiClient } = intruder;

      await sendTestCommand(door, 'unlock');
      await createTestGuestAccess(door);

      expect((await getTestDoor(intruder)).locks).toMatchObject([{ id: ownConnection.lockId }]);
      expect((await apiClient.callEndpoint(listLockEventsEndpoint, {})).items).toEqual([]);
      expect(await apiClient.callEndpoint(listGuestAccessesEndpoint, {})).toEqual([]);
      expect(await apiClient.callEndpoint(listApprovedDevicesEndpoint, {})).toHaveLength(1);
    });

    test('can neither revoke nor replace a guest access', async () => {
      const { door, intruder, ownConnection } = await createIntruder();
      const { id } = await createTestGuestAccess(door);

      await expect(
        intruder.apiClient.callEndpoint(revokeGuestAccessEndpoint, { guestAccessId: id }),
      ).rejects.toMatchObject({ code: 'NOT_FOUND' });
      await expect(createTestGuestAccess(ownConnection, { id })).rejects.toMatchObject({
        code: 'NOT_FOUND',
      });
    });

    test('cannot remove a device', async () => {
      const { door, intruder } = await createIntruder();
      const [device] = await door.resident.apiClient.callEndpoint(listApprovedDevicesEndpoint, {});

      await expect(
        intruder.apiClient.callEndpoint(removeApprovedDeviceEndpoint, {
          deviceId: String(device?.id),
        }),
      ).rejects.toMatchObject({ code: 'NOT_FOUND' });
    });

    test('cannot get an activation code', async () => {
      const { door, intruder } = await createIntruder();
      const { householdId: subletId } = await createTestSubtenant(door.resident);
      const connectionId = (await getTestDoor(door.resident)).approvedScopes[0]?.connectionId;

      await expect(
        intruder.apiClient.callEndpoint(replaceActivationCodeEndpoint, { connectionId }),
      ).rejects.toMatchObject(NOT_APPROVED);
      await expect(
        intruder.apiClient.callEndpoint(issueSubletActivationCodeEndpoint, {
          subletId,
          connectionId,
        }),
      ).rejects.toMatchObject(NOT_APPROVED);
    });
  },
);

test("a connection's code approves another phone for that connection's locks only", async () => {
  const { resident, activationCode, lockId } = await createTestConnection();
  await addTestDoor(resident);
  const partner = await createTestHouseholdMember(resident);

  await approveTestDevice(partner, activationCode);

  expect(await getTestDoor(partner)).toMatchObject({
    locks: [{ id: lockId }],
    hasUnapprovedLocks: true,
  });
});

test("the operator's import leaves a connection's approvals and guests", async () => {
  const connection = await createTestConnection();
  const { url } = await createTestGuestAccess(connection);

  await addTestDoor(connection.resident);

  expect(await sendTestCommand(connection, 'unlock')).toEqual({ result: 'ok' });
  expect(await fetch(url)).toMatchObject({ status: 200 });
});

test("a subtenant operates a connection's lock with the owner's code", async () => {
  const { resident, connectionId, lockId } = await createTestConnection();
  const subtenant = await createTestSubtenant(resident);
  const { code } = await resident.apiClient.callEndpoint(issueSubletActivationCodeEndpoint, {
    subletId: subtenant.householdId,
    connectionId,
  });

  await approveTestDevice(subtenant, code);

  expect(await sendTestCommand({ resident: subtenant, lockId }, 'lock')).toEqual({ result: 'ok' });
});

test('a subtenant cannot connect an account', async () => {
  const subtenant = await createTestSubtenant((await createTestConnection()).resident);

  await expect(startTestConnection(subtenant)).rejects.toMatchObject({ status: 403 });
});
