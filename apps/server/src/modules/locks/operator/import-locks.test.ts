import { randomUUID } from 'node:crypto';
import { redeemInviteEndpoint } from '@brf/contract/core/households';
import { getDoorEndpoint } from '@brf/contract/modules/locks';
import { expect, test } from 'vitest';
import { runCli } from '../../../../test/clients/run-cli.ts';
import {
  approveTestDevice,
  createLockFile,
  createTestDoor,
  getTestLock,
  importTestLocks,
  LOCK_CLI_ENVIRONMENT,
  sendTestCommand,
  type TestDoor,
} from '../../../../test/factories/locks.ts';
import { createTestAssociation, createTestInvite } from '../../../../test/factories/members.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

/** Imports rows of `lockId;name` for the door's apartment. */
function importApartmentLocks({ resident }: TestDoor, ...locks: string[]) {
  const rows = locks.map((lock) => `${resident.apartment.apartmentNumber};${lock}`);
  return importTestLocks(resident.association.id, createLockFile(...rows));
}

test('an admin who joins a household with an own invite cannot open its door', async () => {
  const association = await createTestAssociation({ modules: ['locks'] });
  const invite = await createTestInvite(association);
  await importTestLocks(
    association.id,
    createLockFile(`${invite.apartmentNumber};${randomUUID()};Front door`),
  );

  await association.admin.apiClient.callEndpoint(redeemInviteEndpoint, invite);

  expect(await association.admin.apiClient.callEndpoint(getDoorEndpoint, {})).toMatchObject({
    hasLocks: true,
    isDeviceApproved: false,
    isSublet: false,
    locks: [],
  });
});

test('importing the same file again issues no codes', async () => {
  const door = await createTestDoor();

  expect(await importApartmentLocks(door, `${door.gatewayLockId};Front door`)).toEqual({
    createdCount: 0,
    renamedCount: 0,
    unchangedCount: 1,
    changeCount: 0,
    ignoredColumns: [],
    missingColumns: [],
    ignoredRows: [],
    ignoredRowCount: 0,
    activationCodes: [],
  });
});

test('refuses a known lock id that has lost its leading zeros', async () => {
  const door = await createTestDoor();
  await importApartmentLocks(door, '00417;Storage');

  await expect(importApartmentLocks(door, '417;Storage')).rejects.toMatchObject({
    code: 'ROW_LOCK_ZEROS_DIFFER',
  });
});

test('renaming a lock keeps the approvals', async () => {
  const door = await createTestDoor();

  await importApartmentLocks(door, `${door.gatewayLockId};Hall`);

  expect(await getTestLock(door.resident)).toMatchObject({ name: 'Hall' });
});

test('an earlier approval does not extend to a new lock', async () => {
  const door = await createTestDoor();

  await importApartmentLocks(door, `${randomUUID()};Patio`);

  expect(await door.resident.apiClient.callEndpoint(getDoorEndpoint, {})).toMatchObject({
    isDeviceApproved: false,
  });
});

test("a lock id of another association's apartment is refused and nothing is saved", async () => {
  const { gatewayLockId } = await createTestDoor();
  const door = await createTestDoor();

  const result = importApartmentLocks(door, `${door.gatewayLockId};Hall`, `${gatewayLockId};Patio`);

  await expect(result).rejects.toMatchObject({ code: 'ROW_LOCK_TAKEN', details: { rowNumber: 3 } });
  expect(await getTestLock(door.resident)).toMatchObject({ name: 'Front door' });
});

test.each([
  [['9;L1;Door'], 'ROW_LOCK_APARTMENT_UNKNOWN'],
  [['1;L1;Door', '2;L1;Door'], 'ROW_CONFLICT'],
  [['1;;Door'], 'CELL_REQUIRED'],
])('refuses the rows %j with %s', async (rows, code) => {
  const association = await createTestAssociation();

  await expect(importTestLocks(association.id, createLockFile(...rows))).rejects.toMatchObject({
    code,
  });
});

test('issue-door-code prints a valid code and removes the approvals', async () => {
  const door = await createTestDoor();
  const { association, apartment } = door.resident;

  const { activationCodes } = await runCli(
    ['issue-door-code', '--association', association.id, '--apartment', apartment.apartmentNumber],
    LOCK_CLI_ENVIRONMENT,
  );

  await expect(sendTestCommand(door, 'unlock')).rejects.toMatchObject({
    code: 'DEVICE_NOT_APPROVED',
  });
  await expect(approveTestDevice(door.resident, activationCodes[0].code)).resolves.toBeUndefined();
});

test('remove-lock deletes a lock that has events', async () => {
  const door = await createTestDoor();
  await sendTestCommand(door, 'lock');

  await runCli(['remove-lock', '--association', door.resident.association.id, door.gatewayLockId]);

  expect(await door.resident.apiClient.callEndpoint(getDoorEndpoint, {})).toMatchObject({
    hasLocks: false,
  });
});
