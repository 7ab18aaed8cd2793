import {
  listThreadQueueEndpoint,
  removeThreadEntryEndpoint,
  setThreadStatusEndpoint,
} from '@brf/contract/modules/messages';
import { listBoardTasksEndpoint } from '@brf/contract/workflows/board';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../test/clients/control-client.ts';
import { uploadTestPhoto } from '../../../test/factories/files.ts';
import {
  createTestAssociation,
  createTestHouseholdMember,
  createTestOfficer,
  createTestResidentAdmin,
  createTestResidentOfficer,
} from '../../../test/factories/members.ts';
import {
  assignTestThread,
  createMessagesResident,
  createResidentAndThread,
  createTestThreadEntry,
  getTestMessageThread,
  listTestThreadEntries,
  writeTestThreadToBoard,
  writeTestThreadToHousehold,
} from '../../../test/factories/messages.ts';
import { scheduleTestMoveOut, sellTestApartment } from '../../../test/factories/move-out.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { deleteTestAccount } from '../../../test/factories/personal-data.ts';
import { createTestSubtenant } from '../../../test/factories/sublets.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('a new board member reads an earlier thread', async () => {
  const { association, threadId } = await createResidentAndThread();

  const officer = await createTestOfficer(association, 'board_member');

  const { items } = await officer.apiClient.callEndpoint(listThreadQueueEndpoint, {});
  expect(items).toMatchObject([{ id: threadId, preview: 'May we glaze our balcony?' }]);
});

test("an auditor who lives in the building cannot read a neighbour's thread", async () => {
  const { association, threadId } = await createResidentAndThread();
  const auditor = await createTestResidentOfficer(association, 'auditor');

  await expect(getTestMessageThread(auditor, threadId)).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test("every member of the household sees the board's answer and its writer", async () => {
  const { resident, admin, threadId } = await createResidentAndThread();
  const partner = await createTestHouseholdMember(resident);

  await createTestThreadEntry(admin, threadId);

  const [answer] = await listTestThreadEntries(partner, threadId);
  expect(answer).toMatchObject({ isFromBoard: true, authorName: 'Karin Lindqvist' });
});

test("an owner cannot read their subtenant's thread", async () => {
  const owner = await createMessagesResident();

  const thread = await writeTestThreadToBoard(await createTestSubtenant(owner));

  await expect(getTestMessageThread(owner, thread.id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test("a buyer cannot read the seller's thread", async () => {
  const { resident, threadId } = await createResidentAndThread();

  const buyer = await sellTestApartment(resident);

  await expect(getTestMessageThread(buyer, threadId)).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('a move-out closes the thread, which stays with the board', async () => {
  const { resident, admin, threadId } = await createResidentAndThread();

  await scheduleTestMoveOut(resident);

  expect(await getTestMessageThread(admin, threadId)).toMatchObject({
    status: 'closed',
    hasHouseholdEnded: true,
    isWaitingForBoard: false,
  });
});

test('the board cannot send a message to a household that has moved out', async () => {
  const { resident, admin, threadId } = await createResidentAndThread();

  await scheduleTestMoveOut(resident);

  await expect(createTestThreadEntry(admin, threadId)).rejects.toMatchObject({
    code: 'THREAD_HOUSEHOLD_ENDED',
  });
});

test('a board member cannot write to their own household as the board', async () => {
  const officer = await createTestResidentAdmin(
    await createTestAssociation({ modules: ['messages'] }),
  );

  await expect(writeTestThreadToHousehold(officer, officer.householdId)).rejects.toMatchObject({
    code: 'THREAD_HOUSEHOLD_IS_OWN',
  });
});

test("a resident's message reopens a closed thread", async () => {
  const { resident, admin, threadId } = await createResidentAndThread();
  await admin.apiClient.callEndpoint(setThreadStatusEndpoint, { threadId, status: 'closed' });

  await createTestThreadEntry(resident, threadId);

  expect(await getTestMessageThread(admin, threadId)).toMatchObject({
    status: 'open',
    isWaitingForBoard: true,
  });
  expect(await listTestThreadEntries(resident, threadId)).toMatchObject([
    { kind: 'message' },
    { eventValue: 'open' },
    { eventValue: 'closed' },
    { kind: 'message' },
  ]);
});

test('an assignment ends on the end date of the office', async () => {
  const { association, admin, threadId } = await createResidentAndThread();
  await assignTestThread(
    admin,
    threadId,
    await createTestOfficer(association, 'board_member', '2027-02-02'),
  );
  const assignedThread = await getTestMessageThread(admin, threadId);

  await setServerTime('2027-02-02T08:00:00Z');

  expect(assignedThread.assigneeName).toBe('Eva Nord');
  expect(await getTestMessageThread(admin, threadId)).toMatchObject({ assigneeMembershipId: null });
});

test("a thread is a board task from the household's first unanswered message", async () => {
  const { resident, admin, threadId } = await createResidentAndThread();
  await setServerTime('2027-02-02T08:00:00Z');
  await createTestThreadEntry(resident, threadId);

  const { waitingTasks } = await admin.apiClient.callEndpoint(listBoardTasksEndpoint, {});

  expect(waitingTasks).toContainEqual(
    expect.objectContaining({
      kind: 'message',
      count: 1,
      waitingSince: expect.stringMatching(/^2027-02-01/),
    }),
  );
});

test('an answered thread no longer waits for the board', async () => {
  const { admin, threadId } = await createResidentAndThread();

  await createTestThreadEntry(admin, threadId);

  const { items } = await admin.apiClient.callEndpoint(listThreadQueueEndpoint, {
    filter: 'waiting',
  });
  expect(items).toEqual([]);
});

test('a removed message loses its text, its files and its notification', async () => {
  const { resident, admin, threadId } = await createResidentAndThread();
  const photo = await uploadTestPhoto(admin);
  const entryId = await createTestThreadEntry(admin, threadId, { photoIds: [photo.id] });

  await admin.apiClient.callEndpoint(removeThreadEntryEndpoint, { threadId, entryId });

  const [entry] = await listTestThreadEntries(resident, threadId);
  expect(entry).toMatchObject({ isRemoved: true, body: '', photos: [] });
  expect(await listTestNotifications(resident)).toEqual([]);
});

test("the board cannot remove the household's message", async () => {
  const { resident, admin, threadId } = await createResidentAndThread();
  const entryId = await createTestThreadEntry(resident, threadId);

  await expect(
    admin.apiClient.callEndpoint(removeThreadEntryEndpoint, { threadId, entryId }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test("deleting an account erases a resident's messages and keeps those written for the board", async () => {
  const { resident, association, admin, threadId } = await createResidentAndThread();
  const officer = await createTestOfficer(association, 'board_member');
  await createTestThreadEntry(officer, threadId, { body: 'Yes, you may' });

  await deleteTestAccount(resident);
  await deleteTestAccount(officer);

  expect(await listTestThreadEntries(admin, threadId)).toMatchObject([
    { body: 'Yes, you may' },
    { body: '', isRemoved: true },
  ]);
});

test("the id of another thread's entry is refused", async () => {
  const { resident, threadId } = await createResidentAndThread();
  const id = await createTestThreadEntry(resident, threadId);
  const otherThread = await writeTestThreadToBoard(resident);

  await expect(createTestThreadEntry(resident, otherThread.id, { id })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});
