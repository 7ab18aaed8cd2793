import { listGuestAccessesEndpoint, revokeGuestAccessEndpoint } from '@brf/contract/modules/locks';
import { expect, test } from 'vitest';
import {
  runJobs,
  runScheduledJob,
  setFakeBehaviour,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import {
  changeTestLock,
  createTestConnection,
  getTestDoor,
  type TestConnection,
} from '../../../../test/factories/lock-connections.ts';
import { createTestDoor, createTestGuestAccess } from '../../../../test/factories/locks.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { createTestSubtenant } from '../../../../test/factories/sublets.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { syncDueConnectionsJob } from '../jobs.ts';

const server = await setUpTestServer();
const { lockVendor } = server.fakes;

async function createKeypadGuest() {
  const connection = await createTestConnection();
  const access = await createTestGuestAccess(connection, { hasKeypadCode: true });
  await runJobs();
  return { ...connection, access };
}

async function createPendingRevocation() {
  const guest = await createKeypadGuest();
  await changeTestLock(guest, 'offline');
  await guest.resident.apiClient.callEndpoint(revokeGuestAccessEndpoint, {
    guestAccessId: guest.access.id,
  });
  await runJobs();
  return guest;
}

function listAccesses({ resident }: TestConnection) {
  return resident.apiClient.callEndpoint(listGuestAccessesEndpoint, {});
}

async function listRevokedCodes({ resident }: TestConnection) {
  return (await getTestDoor(resident)).revokedKeypadCodes;
}

test('the digits are returned once and are not stored', async () => {
  const guest = await createKeypadGuest();

  const rows = await server.dependencies.database.selectFrom('keypadCodes').selectAll().execute();

  expect(guest.access.keypadCode).toMatch(/^\d{6}$/);
  expect(JSON.stringify([rows, await listAccesses(guest)])).not.toContain(
    `"${guest.access.keypadCode}"`,
  );
});

test('a code is set only when the lock has confirmed it', async () => {
  const connection = await createTestConnection();
  await changeTestLock(connection, 'offline');

  await createTestGuestAccess(connection, { hasKeypadCode: true });
  await runJobs();
  expect(await listAccesses(connection)).toMatchObject([{ keypadCodeStatus: 'setting' }]);
  await changeTestLock(connection, 'online');
  await runJobs();

  expect(await listAccesses(connection)).toMatchObject([{ keypadCodeStatus: 'set' }]);
});

test('a code that the vendor no longer has is shown as failed', async () => {
  const guest = await createKeypadGuest();
  const [code] = await lockVendor.listKeypadCodes(guest.vendorLockId);
  await lockVendor.deleteKeypadCode(String(code?.id));
  await setServerTime('2027-02-01T09:01:00Z');

  await runScheduledJob(syncDueConnectionsJob);

  expect(await listAccesses(guest)).toMatchObject([{ keypadCodeStatus: 'failed' }]);
});

test('a revocation is pending while the lock is offline', async () => {
  const guest = await createPendingRevocation();

  expect(await listRevokedCodes(guest)).toMatchObject([{ status: 'revocation_pending' }]);
});

test('a revocation is complete when the lock confirms it', async () => {
  const guest = await createPendingRevocation();

  await changeTestLock(guest, 'online');
  await runJobs();

  expect(await listRevokedCodes(guest)).toMatchObject([{ status: 'revoked' }]);
});

test('the scheduled job confirms a revocation whose event was lost', async () => {
  const guest = await createPendingRevocation();
  await changeTestLock(guest, 'online', 'lost');

  await runScheduledJob(syncDueConnectionsJob);

  expect(await listRevokedCodes(guest)).toMatchObject([{ status: 'revoked' }]);
});

test('the scheduled job retries a revocation that the vendor failed', async () => {
  const guest = await createKeypadGuest();
  await setFakeBehaviour('lockVendor', { isFailing: true });
  await guest.resident.apiClient.callEndpoint(revokeGuestAccessEndpoint, {
    guestAccessId: guest.access.id,
  });
  await runJobs();
  expect(await listRevokedCodes(guest)).toMatchObject([{ status: 'revocation_pending' }]);
  await setFakeBehaviour('lockVendor', { isFailing: false });

  await runScheduledJob(syncDueConnectionsJob);

  expect(await lockVendor.listKeypadCodes(guest.vendorLockId)).toEqual([]);
});

test('a code that the vendor creates after the request has failed is removed', async () => {
  const connection = await createTestConnection();
  await setFakeBehaviour('lockVendor', { isFailing: true });
  await expect(createTestGuestAccess(connection, { hasKeypadCode: true })).rejects.toMatchObject({
    code: 'LOCK_VENDOR_UNAVAILABLE',
  });
  await setFakeBehaviour('lockVendor', { isFailing: false });
  const reference = String((await listRevokedCodes(connection))[0]?.id);
  const lockId = connection.vendorLockId;
  lockVendor.keypadCodes.set('late', { id: 'late', lockId, reference, status: 'set' });
  await setServerTime('2027-02-01T08:05:00Z');

  await runScheduledJob(syncDueConnectionsJob);

  expect(await listAccesses(connection)).toEqual([]);
  expect(await lockVendor.listKeypadCodes(lockId)).toEqual([]);
});

test('a repeated request removes the first code from the lock', async () => {
  const guest = await createKeypadGuest();

  await createTestGuestAccess(guest, { id: guest.access.id, hasKeypadCode: true });
  await runJobs();

  expect(await lockVendor.listKeypadCodes(guest.vendorLockId)).toHaveLength(1);
});

test("an owner's codes are removed when the whole apartment is sublet", async () => {
  const guest = await createKeypadGuest();
  await createTestSubtenant(guest.resident);

  await runScheduledJob(syncDueConnectionsJob);

  expect(await lockVendor.listKeypadCodes(guest.vendorLockId)).toEqual([]);
});

test('the household is notified when a guest uses the keypad', async () => {
  const guest = await createKeypadGuest();

  await changeTestLock(guest, 'keypad');

  expect(await listTestNotifications(guest.resident)).toContainEqual(
    expect.objectContaining({ body: 'Plumber unlocked Entrédörr with the keypad.' }),
  );
});

test('a lock without a keypad gets no code', async () => {
  await expect(
    createTestGuestAccess(await createTestDoor(), { hasKeypadCode: true }),
  ).rejects.toMatchObject({ code: 'LOCK_HAS_NO_KEYPAD' });
});
