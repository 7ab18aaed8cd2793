import {
  createCommentEndpoint,
  deleteCommentEndpoint,
  getPostEndpoint,
  listCommentsEndpoint,
  listPostsEndpoint,
  removeCommentEndpoint,
  updateCommentEndpoint,
} from '@brf/contract/modules/forum';
import { expect, test } from 'vitest';
import { createTestComment, createTestPost } from '../../../test/factories/forum.ts';
import { createTestResident } from '../../../test/factories/members.ts';
import { blockTestUser } from '../../../test/factories/moderation.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createThread() {
  const author = await createTestResident();
  const { id: postId } = await createTestPost(author);
  const { id: commentId } = await createTestComment(author, { id: postId }, 'Original');

  async function readThread() {
    const { commentCount } = await author.apiClient.callEndpoint(getPostEndpoint, { postId });
    const { items: comments } = await author.apiClient.callEndpoint(listCommentsEndpoint, {
      postId,
    });
    return { commentCount, comments };
  }
  return { author, postId, commentId, readThread };
}

test('a repeated create request adds no comment', async () => {
  const { author, postId, commentId, readThread } = await createThread();

  await author.apiClient.callEndpoint(createCommentEndpoint, {
    id: commentId,
    postId,
    body: 'Original',
  });

  expect(await readThread()).toMatchObject({
    commentCount: 1,
    comments: [{ body: 'Original', authorName: author.name }],
  });
});

test('the author edits a comment', async () => {
  const { author, commentId, readThread } = await createThread();

  await author.apiClient.callEndpoint(updateCommentEndpoint, { commentId, body: 'Edited' });

  expect(await readThread()).toMatchObject({ comments: [{ body: 'Edited' }] });
});

test('the author deletes a comment', async () => {
  const { author, commentId, readThread } = await createThread();

  await author.apiClient.callEndpoint(deleteCommentEndpoint, { commentId });

  expect(await readThread()).toEqual({ commentCount: 0, comments: [] });
});

test("an admin's removal erases the text", async () => {
  const { author, commentId, readThread } = await createThread();

  await author.association.admin.apiClient.callEndpoint(removeCommentEndpoint, { commentId });

  expect(await readThread()).toMatchObject({
    commentCount: 0,
    comments: [{ status: 'removed', body: '' }],
  });
});

test("the comment count omits a blocked neighbour's comments", async () => {
  const reader = await createTestResident();
  const neighbour = await createTestResident(reader.association);
  const post = await createTestPost(reader);
  await createTestComment(reader, post);
  await createTestComment(neighbour, post);

  await blockTestUser(reader, neighbour);

  expect(await reader.apiClient.callEndpoint(listPostsEndpoint, {})).toMatchObject({
    items: [{ commentCount: 1 }],
  });
});
