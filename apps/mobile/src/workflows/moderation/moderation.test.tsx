import { auditActionSchema } from '@brf/contract/audit-log';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestComment, createTestPost } from '../../../../server/test/factories/forum.ts';
import {
  createTestListingMessage,
  createTestThread,
  createTradersAndListing,
} from '../../../../server/test/factories/marketplace.ts';
import {
  blockTestUser,
  createAuthorAndReader,
  listTestReports,
  reportTestContent,
  setTestSuspended,
} from '../../../../server/test/factories/moderation.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, restartApp } from '../../../test/test-phone.tsx';
import {
  chooseOption,
  fillField,
  pressButton,
  waitUntilHidden,
} from '../../../test/user-actions.ts';
import { getTranslations } from '../../shell/translations.ts';

setUpServer();

async function submitReport(menuLabel: string) {
  await pressButton(menuLabel);
  await pressButton('Report to the board');
  await chooseOption('Offensive');
  await pressButton('Send report');
}

async function sendReport(menuLabel: string) {
  await submitReport(menuLabel);
  await screen.findByText('The board has your report');
}

test('a resident reports a post', async () => {
  const { reader, admin, post } = await createAuthorAndReader();
  await renderApp(reader, `posts/${post.id}`);

  await sendReport('Post options');

  expect(await listTestReports(admin)).toMatchObject([{ contentId: post.id, reason: 'offensive' }]);
});

test('a resident reports a comment', async () => {
  const { author, reader, admin, post } = await createAuthorAndReader();
  const comment = await createTestComment(author, post);
  await renderApp(reader, `posts/${post.id}`);

  await sendReport('Comment options');

  expect(await listTestReports(admin)).toMatchObject([{ contentId: comment.id }]);
});

test('a resident reports a listing', async () => {
  const { neighbour, admin, listingId } = await createTradersAndListing('give');
  await renderApp(neighbour, `listings/${listingId}`);

  await sendReport('Listing options');

  expect(await listTestReports(admin)).toMatchObject([{ contentId: listingId }]);
});

test('a resident reports a message', async () => {
  const { owner, neighbour, admin, threadId } = await createTestThread();
  const message = await createTestListingMessage(neighbour, threadId);
  await renderApp(owner, `marketplace/messages/${threadId}`);

  await sendReport('Message options');

  expect(await listTestReports(admin)).toMatchObject([{ contentId: message.id }]);
});

test('blocking the author of a post returns to a feed without it', async () => {
  const { reader } = await createAuthorAndReader();
  await renderApp(reader, 'forum');
  await pressButton(/A rude post/);

  await pressButton('Post options');
  await pressButton('Block Nils Berg');

  expect(await screen.findByText('Nils Berg is blocked')).toBeOnTheScreen();
  await waitUntilHidden('A rude post');
});

test('a resident unblocks a neighbour', async () => {
  const { author, reader } = await createAuthorAndReader();
  await blockTestUser(reader, author);
  await renderApp(reader, 'me');

  await pressButton('Blocked neighbours');
  await pressButton('Unblock');

  expect(await screen.findByText('You have not blocked anyone')).toBeOnTheScreen();
});

test("an admin's removal of reported content appears in the audit log", async () => {
  const { reader, admin, post } = await createAuthorAndReader();
  await reportTestContent(reader, 'post', post.id);
  const phone = await renderApp(admin, 'admin/reports');

  await pressButton('Remove the content');
  await screen.findByText('Nothing to review');
  await restartApp(phone, 'admin/audit-log');

  expect(await screen.findByText('Removed a post')).toBeOnTheScreen();
});

test('an admin suspends the author from the queue', async () => {
  const { reader, admin, post } = await createAuthorAndReader();
  await reportTestContent(reader, 'post', post.id);
  await renderApp(admin, 'admin/reports');

  await pressButton('Options for Nils Berg');
  await pressButton('Suspend');

  expect(await screen.findByText('Post · Suspended')).toBeOnTheScreen();
});

test('an admin lifts a suspension', async () => {
  const { author, admin } = await createAuthorAndReader();
  await setTestSuspended(author);
  await renderApp(admin, 'admin/suspensions');

  await chooseOption('Suspended');
  await pressButton('Lift');

  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();
});

test('a suspended member sees the reason instead of the post form', async () => {
  const { author } = await createAuthorAndReader();
  await setTestSuspended(author);
  await renderApp(author, 'forum');

  await pressButton('Write');

  expect(await screen.findByText(/has suspended your posting/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Text')).not.toBeOnTheScreen();
});

test('a suspended member sees the reason instead of the comment field', async () => {
  const { author, post } = await createAuthorAndReader();
  await setTestSuspended(author);

  await renderApp(author, `posts/${post.id}`);

  expect(await screen.findByText(/has suspended your posting/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Write a comment')).not.toBeOnTheScreen();
});

test('a suspension during typing shows POSTING_SUSPENDED and keeps the text', async () => {
  const { author, post } = await createAuthorAndReader();
  await renderApp(author, `posts/${post.id}`);

  await fillField('Write a comment', 'My reply');
  await setTestSuspended(author);
  await pressButton('Send');

  expect(await screen.findByText(/has suspended your posting/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('My reply')).toBeOnTheScreen();
});

test('every audit action has a label', () => {
  const labels = getTranslations('en').auditActions;

  expect(auditActionSchema.options.filter((action) => !(action in labels))).toEqual([]);
});

test('a report about the only moderator shows an alert that it has no reviewer', async () => {
  const { reader, admin } = await createAuthorAndReader();
  const post = await createTestPost(admin);
  const phone = await renderApp(reader, `posts/${post.id}`);

  await submitReport('Post options');

  await waitFor(() =>
    expect(phone.system.alertTitles).toEqual(['Nobody can review your report yet']),
  );
});

test('a reported comment opens its thread', async () => {
  const { author, reader, admin, post } = await createAuthorAndReader();
  const comment = await createTestComment(author, post);
  await reportTestContent(reader, 'comment', comment.id);
  await renderApp(admin, 'admin/reports');

  await pressButton('Open the post');

  expect(await screen.findByText('A rude post')).toBeOnTheScreen();
});
