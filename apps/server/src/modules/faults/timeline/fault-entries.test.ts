import { updateNameEndpoint } from '@brf/contract/core/accounts';
import { downloadFaultEntryFileEndpoint } from '@brf/contract/modules/faults/timeline';
import { expect, test } from 'vitest';
import {
  assignTestFault,
  createTestCaretaker,
  createTestFault,
  createTestFaultMessage,
  getTestFault,
  listTestFaultEntries,
  setTestFaultStatus,
} from '../../../../test/factories/faults.ts';
import { uploadTestPhoto } from '../../../../test/factories/files.ts';
import {
  createTestAssociation,
  createTestResident,
  createTestResidentAdmin,
} from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test("the staff see the photo in a resident's message", async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);
  const photo = await uploadTestPhoto(resident);

  await createTestFaultMessage(resident, fault, { photoIds: [photo.id] });

  const [message] = await listTestFaultEntries(resident.association.admin, fault);
  expect(message.photos).toEqual([photo]);
});

test('a note and its photo do not reach the household', async () => {
  const resident = await createTestResident();
  const { admin } = resident.association;
  const fault = await createTestFault(resident);
  const { id: fileId } = await uploadTestPhoto(admin);

  await createTestFaultMessage(admin, fault, { kind: 'note', photoIds: [fileId] });

  expect(await listTestFaultEntries(resident, fault)).toMatchObject([{ eventType: 'reported' }]);
  expect(await listTestNotifications(resident)).toEqual([]);
  await expect(
    resident.apiClient.downloadFile(downloadFaultEntryFileEndpoint, {
      faultId: fault.id,
      fileId,
      variant: 'full',
    }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test("a board member gets no note about their own apartment's fault", async () => {
  const association = await createTestAssociation();
  const boardMember = await createTestResidentAdmin(association);
  const fault = await createTestFault(boardMember);

  await createTestFaultMessage(association.admin, fault, { kind: 'note' });

  expect(await listTestFaultEntries(boardMember, fault)).toMatchObject([{ eventType: 'reported' }]);
  expect(await listTestNotifications(boardMember)).not.toContainEqual(
    expect.objectContaining({ category: 'faults' }),
  );
});

test("the reporter's message reopens a resolved fault", async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);
  await setTestFaultStatus(resident.association, fault, 'resolved');

  await createTestFaultMessage(resident, fault, { body: 'Still stuck!' });

  expect(await getTestFault(resident, fault)).toMatchObject({ status: 'new' });
  expect((await listTestFaultEntries(resident, fault))[0]).toMatchObject({ eventType: 'reopened' });
});

test("the staff's message leaves a resolved fault resolved", async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);
  await setTestFaultStatus(resident.association, fault, 'resolved');

  await createTestFaultMessage(resident.association.admin, fault);

  expect(await getTestFault(resident, fault)).toMatchObject({ status: 'resolved' });
});

test('a closed fault cannot become resolved', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);
  await setTestFaultStatus(resident.association, fault, 'closed');

  await expect(setTestFaultStatus(resident.association, fault, 'resolved')).rejects.toMatchObject({
    code: 'FAULT_TRANSITION_INVALID',
  });
});

test('a caretaker has the name in the invite, both as assignee and as author', async () => {
  const resident = await createTestResident();
  const caretaker = await createTestCaretaker(resident.association);
  await caretaker.apiClient.callEndpoint(updateNameEndpoint, { name: 'J-O Falk' });
  const fault = await createTestFault(resident);

  await assignTestFault(resident.association, fault, caretaker);
  await createTestFaultMessage(caretaker, fault);

  expect(await listTestFaultEntries(resident, fault)).toMatchObject([
    { kind: 'message', authorName: 'Jonas Falk' },
    { eventType: 'assigned', eventValue: 'Jonas Falk' },
    { eventType: 'reported' },
  ]);
});
