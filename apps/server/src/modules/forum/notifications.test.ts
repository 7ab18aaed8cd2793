import { deleteNewsEndpoint, updateNewsEndpoint } from '@brf/contract/modules/forum';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../test/clients/control-client.ts';
import { printTestLetters } from '../../../test/factories/delivery.ts';
import {
  createTestComment,
  createTestNews,
  createTestPost,
  updateTestNews,
} from '../../../test/factories/forum.ts';
import {
  createTestApartment,
  createTestResident,
  type TestUser,
} from '../../../test/factories/members.ts';
import {
  deliverTestPushes,
  listTestNotifications,
  registerTestPushToken,
  setTestPreference,
} from '../../../test/factories/notifications.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function deliverNewsMails({ email }: TestUser) {
  await runJobs();
  const mails = await listMails(email);
  return mails.filter(({ subject }) => subject.startsWith('Brf Test'));
}

test('ordinary news is pushed by default and not e-mailed', async () => {
  const resident = await createTestResident();
  const pushToken = await registerTestPushToken(resident);

  await createTestNews(resident.association);

  expect(await deliverTestPushes(pushToken)).toMatchObject([{ title: 'News from the board' }]);
  expect(await deliverNewsMails(resident)).toEqual([]);
});

test('important news is e-mailed in full, also with news pushes disabled', async () => {
  const resident = await createTestResident();
  await setTestPreference(resident, 'news', false);

  await createTestNews(resident.association, { isImportant: true });

  expect(await deliverNewsMails(resident)).toMatchObject([
    { text: expect.stringContaining('Annual meeting\n\nThe meeting is on 12 May.') },
  ]);
});

test('only the edit that marks news as important sends an e-mail', async () => {
  const resident = await createTestResident();
  const { apiClient } = resident.association.admin;
  const news = await createTestNews(resident.association);
  const edit = {
    ...news,
    postId: news.id,
    title: 'New date',
    isImportant: true,
    photoIds: [],
    attachmentIds: [],
  };

  await apiClient.callEndpoint(updateNewsEndpoint, edit);
  await apiClient.callEndpoint(updateNewsEndpoint, edit);

  expect(await deliverNewsMails(resident)).toHaveLength(1);
});

test('letters are addressed to the apartments without an account', async () => {
  const { association } = await createTestResident();
  await createTestApartment(association, { apartmentNumber: '1203' });
  await createTestNews(association, { isImportant: true });

  const content = await printTestLetters(association);

  expect(await readPdfPages(content)).toEqual([
    expect.stringMatching(/Lägenhet 1203.*Annual meeting/s),
  ]);
});

test('a letter names the association and the date of the news', async () => {
  const { association } = await createTestResident();
  await createTestApartment(association);
  await createTestNews(association, { isImportant: true });

  const content = await printTestLetters(association);

  const [page] = await readPdfPages(content);
  expect(page).toMatch(/^Brf Test.*Nyhet från styrelsen · 1 februari 2027/s);
});

test('a letter omits emoji', async () => {
  const { association } = await createTestResident();
  await createTestApartment(association);
  await createTestNews(association, { isImportant: true, body: 'At 9👨‍🔧, door 2😊.' });

  const content = await printTestLetters(association);

  const [page] = await readPdfPages(content);
  expect(page).toContain('At 9, door 2.');
});

test('a new post notifies only the members who have enabled the posts category', async () => {
  const subscriber = await createTestResident();
  const neighbour = await createTestResident(subscriber.association);
  await setTestPreference(subscriber, 'posts', true);

  const post = await createTestPost(subscriber.association.admin);

  expect(await listTestNotifications(subscriber)).toMatchObject([{ path: `posts/${post.id}` }]);
  expect(await listTestNotifications(neighbour)).toEqual([]);
});

test("a reply notifies the thread's other participants", async () => {
  const author = await createTestResident();
  const commenter = await createTestResident(author.association);
  const post = await createTestPost(author);
  await createTestComment(commenter, post);

  await createTestComment(author.association.admin, post);

  expect(await listTestNotifications(author)).toHaveLength(2);
  expect(await listTestNotifications(commenter)).toMatchObject([{ category: 'replies' }]);
  expect(await listTestNotifications(author.association.admin)).toEqual([]);
});

test('correcting news corrects the inbox', async () => {
  const resident = await createTestResident();
  const news = await createTestNews(resident.association, { title: 'Water off on Tuesday' });

  await updateTestNews(resident.association, news, { title: 'Water off on Wednesday' });

  expect(await listTestNotifications(resident)).toMatchObject([{ body: 'Water off on Wednesday' }]);
});

test('deleting news deletes its notification and its unsent e-mail', async () => {
  const resident = await createTestResident();
  const { id: postId } = await createTestNews(resident.association, { isImportant: true });

  await resident.association.admin.apiClient.callEndpoint(deleteNewsEndpoint, { postId });

  expect(await listTestNotifications(resident)).toEqual([]);
  expect(await deliverNewsMails(resident)).toEqual([]);
});
