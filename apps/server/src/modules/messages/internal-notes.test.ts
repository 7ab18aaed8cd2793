import { downloadThreadFileEndpoint } from '@brf/contract/modules/messages';
import type { Change } from '@brf/contract/protocol/changes';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../test/clients/control-client.ts';
import { connectTestSocket } from '../../../test/clients/socket-client.ts';
import { TEST_PDF, uploadTestDocument } from '../../../test/factories/files.ts';
import {
  addTestHome,
  createTestAssociation,
  createTestResidentAdmin,
  type TestUser,
} from '../../../test/factories/members.ts';
import {
  assignTestThread,
  createResidentAndThread,
  createTestThreadEntry,
  getTestMessageThread,
  listTestThreadEntries,
  writeTestThreadToBoard,
} from '../../../test/factories/messages.ts';
import { listTestNotifications, setTestPreference } from '../../../test/factories/notifications.ts';
import { exportTestData } from '../../../test/factories/personal-data.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const NOTE = { kind: 'note', body: 'Ask the solicitor' } as const;

async function createOfficerAndOwnThread() {
  const association = await createTestAssociation({ modules: ['messages'] });
  const officer = await createTestResidentAdmin(association);
  const { id: threadId } = await writeTestThreadToBoard(officer);
  return { officer, admin: association.admin, threadId };
}

/** Publishes a later change and waits for it, then empties `changes` and returns its content. */
async function receivePendingChanges(member: TestUser, changes: Change[]) {
  await setTestPreference(member, 'news', true);
  await expect.poll(() => changes).toContainEqual({ topic: 'notificationPreferences' });
  return changes.splice(0);
}

test('the board reads a note and the household does not', async () => {
  const { resident, admin, threadId } = await createResidentAndThread();

  await createTestThreadEntry(admin, threadId, NOTE);

  expect(await listTestThreadEntries(admin, threadId)).toMatchObject([NOTE, { kind: 'message' }]);
  expect(await listTestThreadEntries(resident, threadId)).toMatchObject([{ kind: 'message' }]);
});

test("a note and an assignment change nothing in the household's view of the thread", async () => {
  const { resident, admin, threadId } = await createResidentAndThread();
  const expectedThread = await getTestMessageThread(resident, threadId);
  await setServerTime('2027-02-01T09:00:00Z');

  await createTestThreadEntry(admin, threadId, NOTE);
  await assignTestThread(admin, threadId, admin);

  expect(await getTestMessageThread(resident, threadId)).toEqual(expectedThread);
});

test('a note sends the household no notification', async () => {
  const { resident, admin, threadId } = await createResidentAndThread();

  await createTestThreadEntry(admin, threadId, NOTE);

  expect(await listTestNotifications(resident)).toEqual([]);
});

test("only the board can download a note's file", async () => {
  const { resident, admin, threadId } = await createResidentAndThread();
  const { id: fileId } = await uploadTestDocument(admin);
  const input = { threadId, fileId, variant: 'full' } as const;

  await createTestThreadEntry(admin, threadId, { ...NOTE, attachmentIds: [fileId] });

  expect(await admin.apiClient.downloadFile(downloadThreadFileEndpoint, input)).toMatchObject({
    content: TEST_PDF,
  });
  await expect(
    resident.apiClient.downloadFile(downloadThreadFileEndpoint, input),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('the household cannot write a note', async () => {
  const { resident, threadId } = await createResidentAndThread();

  await expect(createTestThreadEntry(resident, threadId, NOTE)).rejects.toMatchObject({
    code: 'FORBIDDEN',
  });
});

test('a board member does not see the notes of their own household', async () => {
  const { officer, admin, threadId } = await createOfficerAndOwnThread();

  await createTestThreadEntry(admin, threadId, NOTE);

  expect(await listTestThreadEntries(officer, threadId)).toMatchObject([
    { kind: 'message', isFromBoard: false },
  ]);
});

test("a board member with two homes cannot read one home's thread from the other", async () => {
  const { officer, threadId } = await createOfficerAndOwnThread();

  await addTestHome(officer);

  await expect(listTestThreadEntries(officer, threadId)).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test("a board member cannot be assigned their own household's thread", async () => {
  const { officer, admin, threadId } = await createOfficerAndOwnThread();

  await expect(assignTestThread(admin, threadId, officer)).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('a note sends no live update to a board member in the household', async () => {
  const { officer, admin, threadId } = await createOfficerAndOwnThread();
  const officerSocket = await connectTestSocket(officer);
  const adminSocket = await connectTestSocket(admin);
  await receivePendingChanges(officer, officerSocket.changes);
  await receivePendingChanges(admin, adminSocket.changes);

  await createTestThreadEntry(admin, threadId, NOTE);

  expect(await receivePendingChanges(admin, adminSocket.changes)).toContainEqual({
    topic: 'messages',
  });
  expect(await receivePendingChanges(officer, officerSocket.changes)).not.toContainEqual({
    topic: 'messages',
  });
});

test('no personal data export has a note or its file', async () => {
  const { resident, admin, threadId } = await createResidentAndThread();
  const { id: fileId } = await uploadTestDocument(admin, 'Advice.pdf');
  await createTestThreadEntry(admin, threadId, { ...NOTE, attachmentIds: [fileId] });

  const exportedText = (await exportTestData(resident)).text + (await exportTestData(admin)).text;

  expect(exportedText).toContain('May we glaze our balcony?');
  expect(exportedText).not.toMatch(/solicitor|Advice/);
});
