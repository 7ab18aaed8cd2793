import {
  deleteNewsEndpoint,
  downloadPostFileEndpoint,
  getPostEndpoint,
  listNewsEndpoint,
  listPostsEndpoint,
  updateNewsEndpoint,
} from '@brf/contract/modules/forum';
import { expect, test } from 'vitest';
import { TEST_PDF, uploadTestDocument } from '../../../../test/factories/files.ts';
import { createTestNews, createTestPost } from '../../../../test/factories/forum.ts';
import {
  createTestAssociation,
  createTestResident,
  createTestResidentAdmin,
  setTestModuleEnabled,
} from '../../../../test/factories/members.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('a resident downloads an attachment unchanged', async () => {
  const { apiClient, association } = await createTestResident();
  const file = await uploadTestDocument(association.admin);
  const news = await createTestNews(association, { attachmentIds: [file.id] });

  const { content } = await apiClient.downloadFile(downloadPostFileEndpoint, {
    postId: news.id,
    fileId: file.id,
    variant: 'full',
  });

  expect(content).toEqual(TEST_PDF);
});

test('another admin edits news and keeps its attachment', async () => {
  const association = await createTestAssociation();
  const file = await uploadTestDocument(association.admin);
  const news = await createTestNews(association, { attachmentIds: [file.id] });
  const otherAdmin = await createTestResidentAdmin(association);

  const editedNews = await otherAdmin.apiClient.callEndpoint(updateNewsEndpoint, {
    ...news,
    postId: news.id,
    title: 'New date',
    photoIds: [],
    attachmentIds: [file.id],
  });

  expect(editedNews).toMatchObject({ title: 'New date', attachments: [file] });
});

test("the news endpoints do not accept a resident's post", async () => {
  const resident = await createTestResident();
  const post = await createTestPost(resident);

  await expect(
    resident.association.admin.apiClient.callEndpoint(deleteNewsEndpoint, { postId: post.id }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('pinned news precedes newer posts', async () => {
  const resident = await createTestResident();
  const news = await createTestNews(resident.association, { isPinned: true });
  const post = await createTestPost(resident);

  const posts = await resident.apiClient.callEndpoint(listPostsEndpoint, {});

  expect(posts.items.map(({ id }) => id)).toEqual([news.id, post.id]);
});

test('news stays available when the forum is disabled', async () => {
  const { apiClient, association } = await createTestResident();
  const news = await createTestNews(association);

  await setTestModuleEnabled(association.admin, 'forum', false);

  expect(await apiClient.callEndpoint(listNewsEndpoint, {})).toMatchObject({
    items: [{ id: news.id }],
  });
});

test("a resident's post is refused when the forum is disabled", async () => {
  const resident = await createTestResident();
  const post = await createTestPost(resident);

  await setTestModuleEnabled(resident.association.admin, 'forum', false);

  await expect(
    resident.apiClient.callEndpoint(getPostEndpoint, { postId: post.id }),
  ).rejects.toMatchObject({ code: 'MODULE_DISABLED' });
});
