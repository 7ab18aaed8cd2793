import { randomUUID } from 'node:crypto';
import {
  getFaultEndpoint,
  listApartmentFaultsEndpoint,
  listCommonFaultsEndpoint,
  listFaultQueueEndpoint,
  listOwnFaultsEndpoint,
  setFaultFollowedEndpoint,
  setServiceKeyPermissionEndpoint,
} from '@brf/contract/modules/faults';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { expect, test } from 'vitest';
import {
  assignTestFault,
  createTestCaretaker,
  createTestFault,
  createTestFaultMessage,
  listTestFaultEntries,
  setTestFaultStatus,
} from '../../../test/factories/faults.ts';
import { uploadTestPhoto } from '../../../test/factories/files.ts';
import {
  createTestAssociation,
  createTestHouseholdMember,
  createTestResident,
  createTestResidentAdmin,
  setTestModuleEnabled,
  type TestAssociation,
} from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function listQueueDescriptions(
  { admin }: TestAssociation,
  filters: EndpointInput<typeof listFaultQueueEndpoint> = {},
) {
  const { items } = await admin.apiClient.callEndpoint(listFaultQueueEndpoint, filters);
  return items.map(({ description }) => description);
}

test('a caretaker reads an apartment fault in full', async () => {
  const resident = await createTestResident();
  const caretaker = await createTestCaretaker(resident.association);
  const photo = await uploadTestPhoto(resident);

  const { id } = await createTestFault(resident, {
    isUrgent: true,
    allowsServiceKey: true,
    contactPhone: '070-174 06 05',
    photoIds: [photo.id],
  });

  expect(await caretaker.apiClient.callEndpoint(getFaultEndpoint, { faultId: id })).toMatchObject({
    status: 'new',
    apartmentNumber: resident.apartment.apartmentNumber,
    streetAddress: resident.apartment.streetAddress,
    contactPhone: '+46701740605',
    reporterName: resident.name,
    isUrgent: true,
    allowsServiceKey: true,
    photos: [photo],
  });
});

test('a repeated report creates one fault', async () => {
  const resident = await createTestResident();
  const fields = { id: randomUUID(), photoIds: [(await uploadTestPhoto(resident)).id] };

  await Promise.all([createTestFault(resident, fields), createTestFault(resident, fields)]);

  expect(await listQueueDescriptions(resident.association)).toHaveLength(1);
});

test('a member without a household cannot report an apartment fault', async () => {
  const { admin } = await createTestAssociation();

  await expect(createTestFault(admin)).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('an apartment fault is listed to the household and not to a neighbour', async () => {
  const resident = await createTestResident();
  const partner = await createTestHouseholdMember(resident);
  const { apiClient } = await createTestResident(resident.association);

  const fault = await createTestFault(resident);

  expect((await partner.apiClient.callEndpoint(listOwnFaultsEndpoint, {})).items).toEqual([fault]);
  expect((await apiClient.callEndpoint(listOwnFaultsEndpoint, {})).items).toEqual([]);
  expect((await apiClient.callEndpoint(listCommonFaultsEndpoint, {})).items).toEqual([]);
});

test('a neighbour sees only the category, location and status of a common-area fault', async () => {
  const resident = await createTestResident();
  const { apiClient } = await createTestResident(resident.association);

  const { id } = await createTestFault(resident, { location: 'common', locationDetail: 'Attic' });

  expect((await apiClient.callEndpoint(listCommonFaultsEndpoint, {})).items).toEqual([
    {
      id,
      category: 'plumbing',
      locationDetail: 'Attic',
      status: 'new',
      isOwn: false,
      isFollowed: false,
    },
  ]);
  await expect(apiClient.callEndpoint(getFaultEndpoint, { faultId: id })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('a resolved common-area fault is not listed', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident, { location: 'common' });

  await setTestFaultStatus(resident.association, fault, 'resolved');

  expect((await resident.apiClient.callEndpoint(listCommonFaultsEndpoint, {})).items).toEqual([]);
});

test('an apartment fault cannot be followed', async () => {
  const resident = await createTestResident();
  const { apiClient } = await createTestResident(resident.association);
  const { id } = await createTestFault(resident);

  await expect(
    apiClient.callEndpoint(setFaultFollowedEndpoint, { faultId: id, isFollowed: true }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test("an admin cannot allow the service key for a neighbour's apartment", async () => {
  const resident = await createTestResident();
  const { apiClient } = await createTestResidentAdmin(resident.association);
  const { id: faultId } = await createTestFault(resident);

  await expect(
    apiClient.callEndpoint(setServiceKeyPermissionEndpoint, { faultId, allowsServiceKey: true }),
  ).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('the timeline has the status changes and messages, newest first', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);
  await setTestFaultStatus(resident.association, fault, 'in_progress');
  await createTestFaultMessage(resident, fault);

  expect(await listTestFaultEntries(resident, fault)).toMatchObject([
    { kind: 'message', body: 'A message', authorName: resident.name },
    { eventType: 'status', eventValue: 'in_progress', authorName: resident.association.admin.name },
    { eventType: 'reported', authorName: resident.name },
  ]);
});

test('a closed fault accepts no message', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);
  await setTestFaultStatus(resident.association, fault, 'closed');

  await expect(createTestFaultMessage(resident, fault)).rejects.toMatchObject({
    code: 'FAULT_CLOSED',
  });
});

test.each([
  { filters: {}, expected: ['Urgent', 'Assigned'] },
  { filters: { status: 'resolved' }, expected: ['Resolved'] },
  { filters: { assignee: 'own' }, expected: ['Assigned'] },
  { filters: { assignee: 'unassigned' }, expected: ['Urgent'] },
  { filters: { search: 'urg' }, expected: ['Urgent'] },
  { filters: { search: '1102' }, expected: ['Assigned'] },
  { filters: { search: '1102 assig' }, expected: ['Assigned'] },
  { filters: { search: 'lift' }, expected: ['Urgent'] },
  { filters: { search: 'hiss' }, expected: ['Urgent'] },
] as const)('the queue with $filters lists $expected', async ({ filters, expected }) => {
  const resident = await createTestResident(undefined, { apartmentNumber: '1102' });
  const { association } = resident;
  await createTestFault(resident, {
    description: 'Urgent',
    isUrgent: true,
    location: 'common',
    category: 'lift',
  });
  const assignedFault = await createTestFault(resident, { description: 'Assigned' });
  await assignTestFault(association, assignedFault, association.admin);
  const resolvedFault = await createTestFault(resident, { description: 'Resolved' });
  await setTestFaultStatus(association, resolvedFault, 'resolved');

  expect(await listQueueDescriptions(association, filters)).toEqual(expected);
});

test("the queue's search finds a reporter", async () => {
  const resident = await createTestResident();
  await createTestFault(resident);
  await createTestFault(await createTestCaretaker(resident.association), {
    location: 'common',
    description: 'The lamp flickers',
  });

  expect(await listQueueDescriptions(resident.association, { search: 'falk' })).toEqual([
    'The lamp flickers',
  ]);
});

test('a resident cannot be the assignee', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);

  await expect(assignTestFault(resident.association, fault, resident)).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test("Home has the resident's open faults", async () => {
  const resident = await createTestResident();
  const openFault = await createTestFault(resident);
  await setTestFaultStatus(resident.association, await createTestFault(resident), 'closed');

  const { faults } = await resident.apiClient.callEndpoint(getHomeEndpoint, {});

  expect(faults).toEqual({ openFaults: [openFault], queue: null });
});

test("a caretaker's Home lists urgent faults, then their own, then the others", async () => {
  const resident = await createTestResident();
  const caretaker = await createTestCaretaker(resident.association);
  const otherFault = await createTestFault(resident);
  const assignedFault = await createTestFault(resident);
  const urgentFault = await createTestFault(resident, { isUrgent: true });
  await assignTestFault(resident.association, assignedFault, caretaker);

  const { faults } = await caretaker.apiClient.callEndpoint(getHomeEndpoint, {});

  expect(faults?.queue?.map(({ id }) => id)).toEqual([
    urgentFault.id,
    assignedFault.id,
    otherFault.id,
  ]);
});

test("a caretaker's Home has the assigned faults", async () => {
  const resident = await createTestResident();
  const caretaker = await createTestCaretaker(resident.association);
  const assignedFault = await createTestFault(resident);
  await assignTestFault(resident.association, assignedFault, caretaker);
  await createTestFault(resident);

  const { faults } = await caretaker.apiClient.callEndpoint(getHomeEndpoint, {});

  expect(faults).toMatchObject({ openFaults: [{ id: assignedFault.id }] });
});

test('Home has no faults while the module is disabled', async () => {
  const resident = await createTestResident();
  await createTestFault(resident);

  await setTestModuleEnabled(resident.association.admin, 'faults', false);

  expect((await resident.apiClient.callEndpoint(getHomeEndpoint, {})).faults).toBeNull();
});

test("an apartment's faults exclude common areas and other apartments", async () => {
  const resident = await createTestResident();
  const { id } = await createTestFault(resident);
  await createTestFault(resident, { location: 'common', locationDetail: 'Attic' });
  await createTestFault(await createTestResident(resident.association));

  const { items } = await resident.association.admin.apiClient.callEndpoint(
    listApartmentFaultsEndpoint,
    { apartmentId: resident.apartment.id },
  );

  expect(items).toMatchObject([{ id }]);
});
