import { getCommonFaultEndpoint } from '@brf/contract/modules/faults';
import { mergeFaultEndpoint, undoFaultMergeEndpoint } from '@brf/contract/modules/faults/handling';
import { expect, test } from 'vitest';
import {
  createTestFault,
  getTestFault,
  setTestFaultStatus,
} from '../../../../test/factories/faults.ts';
import { createTestResident } from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

/** Merges a resident's urgent apartment fault into a neighbour's report. */
async function createMergedFaults(targetLocation: 'apartment' | 'common') {
  const resident = await createTestResident();
  const { association } = resident;
  const neighbour = await createTestResident(association);
  const duplicate = await createTestFault(resident, { isUrgent: true });
  const targetFault = await createTestFault(neighbour, { location: targetLocation });
  await association.admin.apiClient.callEndpoint(mergeFaultEndpoint, {
    faultId: duplicate.id,
    targetFaultId: targetFault.id,
  });
  return { association, resident, neighbour, duplicate, targetFault };
}

test('the duplicate is closed with a pointer to a common fault', async () => {
  const { resident, duplicate, targetFault } = await createMergedFaults('common');

  expect(await getTestFault(resident, duplicate)).toMatchObject({
    status: 'closed',
    targetFault: { id: targetFault.id, isReadable: false },
  });
});

test("the duplicate's reporter is notified when the common fault is fixed", async () => {
  const { association, resident, targetFault } = await createMergedFaults('common');

  await setTestFaultStatus(association, targetFault, 'resolved');

  expect(await listTestNotifications(resident)).toContainEqual(
    expect.objectContaining({
      title: 'The fault has been fixed',
      path: `common-faults/${targetFault.id}`,
    }),
  );
});

test("neither household gets access to the other's report", async () => {
  const { resident, neighbour, duplicate, targetFault } = await createMergedFaults('apartment');

  expect(await getTestFault(resident, duplicate)).toMatchObject({
    isMerged: true,
    targetFault: null,
  });
  expect(await getTestFault(neighbour, targetFault)).toMatchObject({ duplicateIds: [] });
  await expect(getTestFault(resident, targetFault)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  await expect(getTestFault(neighbour, duplicate)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test("the target fault has the duplicate's id and urgency", async () => {
  const { association, duplicate, targetFault } = await createMergedFaults('common');

  expect(await getTestFault(association.admin, targetFault)).toMatchObject({
    duplicateIds: [duplicate.id],
    isUrgent: true,
  });
});

test('undoing a merge reopens the duplicate and removes its follower', async () => {
  const { association, resident, duplicate, targetFault } = await createMergedFaults('common');

  await association.admin.apiClient.callEndpoint(undoFaultMergeEndpoint, { faultId: duplicate.id });

  expect(await getTestFault(resident, duplicate)).toMatchObject({ status: 'new', isMerged: false });
  expect(
    await resident.apiClient.callEndpoint(getCommonFaultEndpoint, { faultId: targetFault.id }),
  ).toMatchObject({ isFollowed: false });
});

test('a change of status does not reopen a duplicate', async () => {
  const { association, duplicate } = await createMergedFaults('common');

  await expect(setTestFaultStatus(association, duplicate, 'new')).rejects.toMatchObject({
    code: 'FAULT_MERGED',
  });
});

test('two faults cannot be merged into each other', async () => {
  const { association, duplicate, targetFault } = await createMergedFaults('common');

  await expect(
    association.admin.apiClient.callEndpoint(mergeFaultEndpoint, {
      faultId: targetFault.id,
      targetFaultId: duplicate.id,
    }),
  ).rejects.toMatchObject({ code: 'FAULT_NOT_OPEN' });
});
