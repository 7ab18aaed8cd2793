import { removeCommentEndpoint } from '@brf/contract/modules/forum';
import { expect, test } from 'vitest';
import { createTestComment, createTestPost } from '../../../test/factories/forum.ts';
import {
  createTestOfficer,
  createTestResidentOfficer,
  type TestUser,
} from '../../../test/factories/members.ts';
import {
  createAuthorAndReader,
  listTestReports,
  reportTestContent,
  resolveOldestTestReport,
} from '../../../test/factories/moderation.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function listBodies(member: TestUser) {
  const notifications = await listTestNotifications(member);
  return notifications.map(({ body }) => body);
}

test('a report about the only moderator has no reviewer', async () => {
  const { reader, admin } = await createAuthorAndReader();
  const post = await createTestPost(admin);

  expect(await reportTestContent(reader, 'post', post.id)).toEqual({ hasReviewer: false });
});

test('a report about the only admin goes to another board member', async () => {
  const { reader, admin } = await createAuthorAndReader();
  const officer = await createTestResidentOfficer(reader.association, 'board_member');
  const post = await createTestPost(admin);

  expect(await reportTestContent(reader, 'post', post.id)).toEqual({ hasReviewer: true });
  expect(await listTestNotifications(officer)).toMatchObject([{ title: 'New report to review' }]);
});

test('a report without a reviewer waits for the next board member', async () => {
  const { reader, admin } = await createAuthorAndReader();
  const post = await createTestPost(admin);
  await reportTestContent(reader, 'post', post.id);

  const officer = await createTestOfficer(reader.association, 'board_member');

  expect(await listTestReports(officer)).toMatchObject([{ contentId: post.id }]);
});

test('a removal notifies the author and the reporter once', async () => {
  const { author, reader, admin, post } = await createAuthorAndReader();
  await reportTestContent(reader, 'post', post.id);

  await resolveOldestTestReport(admin, 'remove');

  expect(await listBodies(author)).toEqual([expect.stringContaining('removed one of your posts')]);
  expect(await listBodies(reader)).toEqual(['What you reported has been removed.']);
});

test('a dismissal notifies only the reporter', async () => {
  const { author, reader, admin, post } = await createAuthorAndReader();
  await reportTestContent(reader, 'post', post.id);

  await resolveOldestTestReport(admin, 'dismiss');

  expect(await listBodies(author)).toEqual([]);
  expect(await listBodies(reader)).toEqual([expect.stringContaining('decided not to remove it')]);
});

test('removing an unreported comment notifies its author', async () => {
  const { reader, admin, post } = await createAuthorAndReader();
  const comment = await createTestComment(reader, post);

  await admin.apiClient.callEndpoint(removeCommentEndpoint, { commentId: comment.id });

  expect(await listBodies(reader)).toEqual([
    expect.stringContaining('removed one of your comments'),
  ]);
});

test('the report of a comment names its post', async () => {
  const { author, reader, admin, post } = await createAuthorAndReader();
  const comment = await createTestComment(author, post);

  await reportTestContent(reader, 'comment', comment.id);

  expect(await listTestReports(admin)).toMatchObject([{ postId: post.id }]);
});
