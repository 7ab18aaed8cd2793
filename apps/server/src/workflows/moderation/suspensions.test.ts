import { updateCommentEndpoint, updatePostEndpoint } from '@brf/contract/modules/forum';
import { setListingClosedEndpoint, updateListingEndpoint } from '@brf/contract/modules/marketplace';
import {
  listPostingStatusesEndpoint,
  setPostingSuspendedEndpoint,
} from '@brf/contract/workflows/moderation';
import { leaveHouseholdEndpoint } from '@brf/contract/workflows/move-out';
import { expect, test } from 'vitest';
import { createTestFault } from '../../../test/factories/faults.ts';
import { createTestComment, createTestPost } from '../../../test/factories/forum.ts';
import {
  createTestListing,
  createTestListingMessage,
  createTestThread,
  LISTING_FIELDS,
} from '../../../test/factories/marketplace.ts';
import {
  addTestHome,
  createTestAssociation,
  createTestResident,
  createTestResidentAdmin,
} from '../../../test/factories/members.ts';
import { listTestAuditEvents, setTestSuspended } from '../../../test/factories/moderation.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

async function createSuspendedAuthor() {
  const { owner: author, admin, listingId, threadId } = await createTestThread();
  const post = await createTestPost(author);
  const comment = await createTestComment(author, post);
  await setTestSuspended(author);
  return { author, admin, listingId, threadId, post, comment };
}

type Write = (context: Awaited<ReturnType<typeof createSuspendedAuthor>>) => Promise<unknown>;

const writes: Record<string, Write> = {
  'write a post': ({ author }) => createTestPost(author),
  'write a comment': ({ author, post }) => createTestComment(author, post),
  'create a listing': ({ author }) => createTestListing(author, 'give'),
  'send a message': ({ author, threadId }) => createTestListingMessage(author, threadId),
  'edit a post': ({ author, post }) =>
    author.apiClient.callEndpoint(updatePostEndpoint, {
      postId: post.id,
      category: 'general',
      body: 'Edited',
      photoIds: [],
    }),
  'edit a comment': ({ author, comment }) =>
    author.apiClient.callEndpoint(updateCommentEndpoint, { commentId: comment.id, body: 'Edited' }),
  'edit a listing': ({ author, listingId }) =>
    author.apiClient.callEndpoint(updateListingEndpoint, { ...LISTING_FIELDS.give, listingId }),
  'reopen a listing': ({ author, listingId }) =>
    author.apiClient.callEndpoint(setListingClosedEndpoint, { listingId, isClosed: false }),
};

test.each(Object.entries(writes))('a suspended member cannot %s', async (_title, sendRequest) => {
  const response = sendRequest(await createSuspendedAuthor());

  await expect(response).rejects.toMatchObject({ code: 'POSTING_SUSPENDED' });
});

test('a suspended member can report a fault', async () => {
  const { author } = await createSuspendedAuthor();

  await expect(createTestFault(author)).resolves.toMatchObject({ status: 'new' });
});

test('a member can post again after the suspension is removed', async () => {
  const { author } = await createSuspendedAuthor();

  await setTestSuspended(author, false);

  await expect(createTestPost(author)).resolves.toMatchObject({ status: 'published' });
});

test("a suspension covers the member's second apartment", async () => {
  const resident = await createTestResident();
  await addTestHome(resident);

  await setTestSuspended(resident);

  await expect(createTestPost(resident)).rejects.toMatchObject({ code: 'POSTING_SUSPENDED' });
});

test('a repeated suspension notifies the member once', async () => {
  const resident = await createTestResident();

  await setTestSuspended(resident);
  await setTestSuspended(resident);

  expect(await listTestNotifications(resident)).toMatchObject([
    { body: expect.stringContaining('suspended your posting') },
  ]);
});

test('a suspension is recorded in the audit log', async () => {
  const { admin } = await createSuspendedAuthor();

  const [latestEvent] = await listTestAuditEvents(admin);

  expect(latestEvent).toMatchObject({ action: 'posting_suspended', subject: 'Nils Berg' });
});

test('an admin lists the suspended members', async () => {
  const { admin } = await createSuspendedAuthor();

  const { items } = await admin.apiClient.callEndpoint(listPostingStatusesEndpoint, {
    filter: 'suspended',
  });

  expect(items).toMatchObject([{ name: 'Nils Berg', isSuspended: true }]);
});

test('an admin cannot remove their own suspension', async () => {
  const admin = await createTestResidentAdmin(await createTestAssociation());
  await setTestSuspended(admin);

  const response = admin.apiClient.callEndpoint(setPostingSuspendedEndpoint, {
    membershipId: admin.membershipId,
    isSuspended: false,
  });

  await expect(response).rejects.toMatchObject({ code: 'TARGET_IS_CALLER' });
});

test('a suspension remains after leaving and joining again', async () => {
  const resident = await createTestResident();
  await setTestSuspended(resident);

  await resident.apiClient.callEndpoint(leaveHouseholdEndpoint, {});
  await addTestHome(resident);

  await expect(createTestPost(resident)).rejects.toMatchObject({ code: 'POSTING_SUSPENDED' });
});
