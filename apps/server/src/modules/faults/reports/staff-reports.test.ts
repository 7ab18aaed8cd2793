import { listOwnFaultsEndpoint } from '@brf/contract/modules/faults';
import { expect, test } from 'vitest';
import { createTestHousehold, listTestLetters } from '../../../../test/factories/delivery.ts';
import {
  createTestCaretaker,
  createTestStaffFault,
  getTestFault,
  listTestFaultEntries,
  setTestFaultStatus,
} from '../../../../test/factories/faults.ts';
import { createTestAssociation, createTestResident } from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createFaultWithoutApp() {
  const association = await createTestAssociation();
  const { householdId } = await createTestHousehold(association, [{ email: '' }]);
  return { association, fault: await createTestStaffFault(association.admin, { householdId }) };
}

test('the household reads a report that the caretaker entered for it', async () => {
  const resident = await createTestResident();
  const caretaker = await createTestCaretaker(resident.association);

  const fault = await createTestStaffFault(caretaker, {
    householdId: resident.householdId,
    callerName: 'Gunnel',
  });

  expect(await getTestFault(resident, fault)).toMatchObject({
    callerName: 'Gunnel',
    reporterName: 'Jonas Falk',
  });
});

test("a staff report of a common area is not its author's own report", async () => {
  const { admin } = await createTestAssociation();

  await createTestStaffFault(admin);

  expect((await admin.apiClient.callEndpoint(listOwnFaultsEndpoint, {})).items).toEqual([]);
});

test('a permission that staff record has their name and reaches the household', async () => {
  const resident = await createTestResident();
  const caretaker = await createTestCaretaker(resident.association);

  const fault = await createTestStaffFault(caretaker, {
    householdId: resident.householdId,
    allowsServiceKey: true,
  });

  expect((await listTestFaultEntries(resident, fault))[0]).toMatchObject({
    eventType: 'service_key_allowed',
    authorName: 'Jonas Falk',
  });
  expect(await listTestNotifications(resident)).toContainEqual(
    expect.objectContaining({ title: 'The service key may be used' }),
  );
});

test('a household without the app gets a letter when the fault is resolved', async () => {
  const { association, fault } = await createFaultWithoutApp();

  await setTestFaultStatus(association, fault, 'resolved');

  expect(await listTestLetters(association)).toHaveLength(1);
});

test('reopening withdraws the waiting letter', async () => {
  const { association, fault } = await createFaultWithoutApp();
  await setTestFaultStatus(association, fault, 'resolved');

  await setTestFaultStatus(association, fault, 'in_progress');

  expect(await listTestLetters(association)).toEqual([]);
});
