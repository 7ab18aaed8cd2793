import { randomUUID } from 'node:crypto';
import {
  deletePostEndpoint,
  downloadPostFileEndpoint,
  getPostEndpoint,
  listPostsEndpoint,
  removePostEndpoint,
  setBookmarkEndpoint,
  setHeartEndpoint,
  updatePostEndpoint,
} from '@brf/contract/modules/forum';
import { expect, test } from 'vitest';
import { uploadTestPhoto } from '../../../test/factories/files.ts';
import { createTestNews, createTestPost } from '../../../test/factories/forum.ts';
import { createTestResident, type TestUser } from '../../../test/factories/members.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function listBodies(reader: TestUser, input = {}) {
  const posts = await reader.apiClient.callEndpoint(listPostsEndpoint, input);
  return posts.items.map(({ body }) => body);
}

async function createRemovedPost() {
  const author = await createTestResident();
  const photo = await uploadTestPhoto(author);
  const { id: postId } = await createTestPost(author, { photoIds: [photo.id] });
  await author.apiClient.callEndpoint(setBookmarkEndpoint, { postId, isBookmarked: true });
  await author.association.admin.apiClient.callEndpoint(removePostEndpoint, { postId });
  return { author, postId, fileId: photo.id };
}

test('a repeated create request returns the original post', async () => {
  const resident = await createTestResident();
  const input = { id: randomUUID(), photoIds: [(await uploadTestPhoto(resident)).id] };
  const post = await createTestPost(resident, input);

  expect(await createTestPost(resident, input)).toEqual(post);
});

test.each([
  ['more than 2,000 characters', { body: 'a'.repeat(2001) }],
  ['no text', { body: '  ' }],
  ['five photos', { photoIds: Array.from({ length: 5 }, () => randomUUID()) }],
  ['the news category', { category: 'news' }],
])('refuses a post with %s', async (_problem, fields) => {
  await expect(createTestPost(await createTestResident(), fields)).rejects.toMatchObject({
    code: 'INVALID_INPUT',
  });
});

test.each([
  ['all', ['news', 'market', 'question', 'own']],
  ['news', ['news']],
  ['question', ['question']],
  ['market', ['market']],
  ['bookmarked', ['question']],
  ['own', ['own']],
])('the filter %s lists %j', async (filter, expected) => {
  const resident = await createTestResident();
  const neighbour = await createTestResident(resident.association);
  await createTestPost(resident, { body: 'own' });
  const question = await createTestPost(neighbour, { category: 'question', body: 'question' });
  await createTestPost(neighbour, { category: 'market', body: 'market' });
  await createTestNews(resident.association, { body: 'news' });
  await resident.apiClient.callEndpoint(setBookmarkEndpoint, {
    postId: question.id,
    isBookmarked: true,
  });

  expect(await listBodies(resident, { filter })).toEqual(expected);
});

test("the feed excludes other associations' posts", async () => {
  await createTestPost(await createTestResident());

  expect(await listBodies(await createTestResident())).toEqual([]);
});

test.each([
  ['bastu', ['Bastun är öppen']],
  ['ÖPPEN bastu', ['Bastun är öppen']],
  ['%', ['50% rabatt']],
])('searching for %s finds %j', async (search, expected) => {
  const resident = await createTestResident();
  await createTestPost(resident, { body: 'Bastun är öppen' });
  await createTestPost(resident, { body: '50% rabatt' });

  expect(await listBodies(resident, { search })).toEqual(expected);
});

test('a new post does not shift the next page', async () => {
  const resident = await createTestResident();
  await createTestPost(resident, { body: 'Oldest' });
  await Promise.all(Array.from({ length: 20 }, () => createTestPost(resident)));
  const { nextCursor } = await resident.apiClient.callEndpoint(listPostsEndpoint, {});

  await createTestPost(resident);

  expect(await listBodies(resident, { cursor: nextCursor })).toEqual(['Oldest']);
});

test.each(['text', '[1]', '[true,"not a time","not an id"]'])(
  'refuses the cursor %s',
  async (cursorText) => {
    const cursor = Buffer.from(cursorText).toString('base64url');

    await expect(listBodies(await createTestResident(), { cursor })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  },
);

test('an edit replaces the text and the photos', async () => {
  const resident = await createTestResident();
  const [first, second, third] = await Promise.all([1, 2, 3].map(() => uploadTestPhoto(resident)));
  const { id: postId } = await createTestPost(resident, { photoIds: [first.id, second.id] });

  const post = await resident.apiClient.callEndpoint(updatePostEndpoint, {
    postId,
    category: 'general',
    body: 'Edited',
    photoIds: [third.id, first.id],
  });

  expect(post).toMatchObject({ body: 'Edited', photos: [third, first] });
});

test('a member can create 120 posts per hour', async () => {
  const resident = await createTestResident();
  await Promise.all(Array.from({ length: 120 }, () => createTestPost(resident)));

  await expect(createTestPost(resident)).rejects.toMatchObject({ code: 'TOO_MANY_ATTEMPTS' });
});

test('the feed omits a deleted post', async () => {
  const resident = await createTestResident();
  const post = await createTestPost(resident);

  await resident.apiClient.callEndpoint(deletePostEndpoint, { postId: post.id });

  expect(await listBodies(resident)).toEqual([]);
});

test('concurrent hearts count once per member', async () => {
  const resident = await createTestResident();
  const { admin } = resident.association;
  const { id: postId } = await createTestPost(resident);

  await Promise.all(
    [resident, resident, admin, admin].map(({ apiClient }) =>
      apiClient.callEndpoint(setHeartEndpoint, { postId, isHearted: true }),
    ),
  );

  expect(await resident.apiClient.callEndpoint(getPostEndpoint, { postId })).toMatchObject({
    heartCount: 2,
    isHearted: true,
  });
});

test('a heart can be withdrawn', async () => {
  const resident = await createTestResident();
  const { id: postId } = await createTestPost(resident);
  await resident.apiClient.callEndpoint(setHeartEndpoint, { postId, isHearted: true });

  await resident.apiClient.callEndpoint(setHeartEndpoint, { postId, isHearted: false });

  expect(await resident.apiClient.callEndpoint(getPostEndpoint, { postId })).toMatchObject({
    heartCount: 0,
    isHearted: false,
  });
});

test.each(['all', 'own', 'bookmarked'] as const)(
  'a removed post has no text or photos under the filter %s',
  async (filter) => {
    const { author } = await createRemovedPost();

    const posts = await author.apiClient.callEndpoint(listPostsEndpoint, { filter });

    expect(posts.items).toMatchObject([{ status: 'removed', body: '', photos: [] }]);
  },
);

test("a removed post's photo cannot be downloaded", async () => {
  const { author, postId, fileId } = await createRemovedPost();

  await expect(
    author.apiClient.downloadFile(downloadPostFileEndpoint, { postId, fileId, variant: 'full' }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('the author cannot edit a removed post', async () => {
  const { author, postId } = await createRemovedPost();

  const response = author.apiClient.callEndpoint(updatePostEndpoint, {
    postId,
    category: 'general',
    body: 'Again',
    photoIds: [],
  });

  await expect(response).rejects.toMatchObject({ code: 'CONTENT_REMOVED' });
});
