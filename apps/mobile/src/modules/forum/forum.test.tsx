import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_IMAGE } from '../../../../server/test/factories/files.ts';
import {
  createTestComment,
  createTestNews,
  createTestPost,
} from '../../../../server/test/factories/forum.ts';
import {
  createTestResident,
  setTestModuleEnabled,
} from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, restartApp, waitUntilStored } from '../../../test/test-phone.tsx';
import {
  fillField,
  pressBackButton,
  pressButton,
  setSwitch,
  suspendAndResumeApp,
} from '../../../test/user-actions.ts';

setUpServer();
afterEach(() => jest.restoreAllMocks());

test("a neighbour's comment appears live", async () => {
  const resident = await createTestResident();
  const post = await createTestPost(resident);
  await renderApp(resident, `posts/${post.id}`);
  await screen.findByText('No comments yet');

  await createTestComment(await createTestResident(resident.association), post, 'It is ours');

  expect(await screen.findByText('It is ours')).toBeOnTheScreen();
});

test('an author edits a comment', async () => {
  const resident = await createTestResident();
  const post = await createTestPost(resident);
  await createTestComment(resident, post);
  await renderApp(resident, `posts/${post.id}`);

  await pressButton('Comment options');
  await pressButton('Edit');
  await fillField('Text', 'Corrected');
  await pressButton('Save');

  expect(await screen.findByText('Corrected')).toBeOnTheScreen();
});

test('a post that an admin removes shows "Removed by the board"', async () => {
  const resident = await createTestResident();
  const post = await createTestPost(resident);
  await renderApp(resident.association.admin, `posts/${post.id}`);

  await pressButton('Post options');
  await pressButton('Remove as the board');

  expect(await screen.findByText('Removed by the board')).toBeOnTheScreen();
});

test('an admin publishes pinned news', async () => {
  const { association } = await createTestResident();
  await renderApp(association.admin, 'news');

  await pressButton('Write news');
  await fillField('Headline', 'Water off on Tuesday');
  await fillField('Text', 'From 9 to 12.');
  await setSwitch('Pin to the top', true);
  await pressButton('Publish');

  expect(
    await screen.findByRole('button', { name: /Pinned.*Water off on Tuesday/ }),
  ).toBeOnTheScreen();
});

test('a resident has no options on news', async () => {
  const resident = await createTestResident();
  const news = await createTestNews(resident.association, { body: 'News text' });

  await renderApp(resident, `posts/${news.id}`);

  await screen.findByText('No comments yet');
  expect(screen.queryByLabelText('Post options')).not.toBeOnTheScreen();
});

test('disabling the forum removes its tab at once', async () => {
  const resident = await createTestResident();
  await renderApp(resident, 'forum');
  await screen.findByText('No posts yet');

  await setTestModuleEnabled(resident.association.admin, 'forum', false);

  await screen.findByText(/Brf Test/);
  expect(screen.queryByText('Forum')).not.toBeOnTheScreen();
});

test('a link to a disabled module opens Home', async () => {
  const resident = await createTestResident();
  await setTestModuleEnabled(resident.association.admin, 'forum', false);

  await renderApp(resident, 'forum/new');

  expect(await screen.findByText(/Brf Test/)).toBeOnTheScreen();
});

test('cached posts show with the Offline banner after a restart', async () => {
  const resident = await createTestResident();
  await createTestPost(resident, { body: 'Cached post' });
  const phone = await renderApp(resident, 'forum');
  await waitUntilStored(phone, 'Cached post');
  phone.network.goOffline();

  await restartApp(phone, 'forum');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(await screen.findByText('Cached post')).toBeOnTheScreen();
});

test('posting is disabled until the connection returns', async () => {
  const phone = await renderApp(await createTestResident(), 'forum/new');
  await fillField('Text', 'Draft');

  phone.network.goOffline();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled());

  phone.network.goOnline();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled());
});

test('a draft survives a restart', async () => {
  const phone = await renderApp(await createTestResident(), 'forum/new');
  await fillField('Text', 'Unfinished post');

  await restartApp(phone, 'forum/new');

  expect(await screen.findByDisplayValue('Unfinished post')).toBeOnTheScreen();
});

test('publishing clears the draft', async () => {
  await renderApp(await createTestResident(), 'forum');
  await pressButton('Write');
  await fillField('Text', 'Finished post');
  await pressButton('Publish');

  await pressButton('Write');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('');
});

test('a heart is rolled back when the request fails', async () => {
  const resident = await createTestResident();
  await createTestPost(resident);
  const phone = await renderApp(resident, 'forum');
  await screen.findByLabelText('Like, 0');
  phone.network.goOffline();

  await pressButton('Like, 0');

  await screen.findByText(/No connection/);
  expect(await screen.findByLabelText('Like, 0')).toBeOnTheScreen();
});

test('a denied photo permission offers the device settings', async () => {
  const phone = await renderApp(await createTestResident(), 'forum/new');
  phone.pickers.photos = 'permission-denied';

  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(phone.links.hasOpenedSettings).toBe(true);
});

test('a draft drops a photo that the operating system has deleted', async () => {
  const phone = await renderApp(await createTestResident(), 'forum/new');
  const photo = phone.files.createFile('photo.jpg', TEST_IMAGE);
  phone.pickers.photos = [photo];
  await pressButton('Choose photos');
  await waitUntilStored(phone, photo.uri);

  phone.files.contentsByUri.delete(photo.uri);
  await restartApp(phone, 'forum/new');
  await screen.findByLabelText('Text');

  expect(screen.queryByLabelText('Remove photo 1')).not.toBeOnTheScreen();
});

test("a post's age is current after the app returns from the background", async () => {
  const resident = await createTestResident();
  await createTestPost(resident);
  await renderApp(resident, 'forum');
  await screen.findByText('Just now');

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 150 * 60_000);
  await suspendAndResumeApp();

  expect(screen.getByText('2 h')).toBeOnTheScreen();
});

test('a link to another post keeps the comment that is being typed', async () => {
  const resident = await createTestResident();
  const firstPost = await createTestPost(resident);
  const secondPost = await createTestPost(resident, { body: 'Second post' });
  const phone = await renderApp(resident, `posts/${firstPost.id}`);
  await fillField('Write a comment', 'Unsent comment');

  await act(() => phone.links.receiveUrl(`minbrf://posts/${secondPost.id}`));
  await screen.findByText('Second post');
  await pressBackButton();

  expect(await screen.findByDisplayValue('Unsent comment')).toBeOnTheScreen();
});

test('an updated app discards the cache of the previous version', async () => {
  const resident = await createTestResident();
  await createTestPost(resident, { body: 'Cached post' });
  const phone = await renderApp(resident, 'forum');
  await waitUntilStored(phone, 'Cached post');
  phone.network.goOffline();

  phone.release.appVersion = '9.0.0';
  await restartApp(phone, 'forum');

  await screen.findByText(/No connection/);
  expect(phone.getStoredText()).not.toContain('Cached post');
});

test('the query cache is stored outside the storage that is backed up', async () => {
  const resident = await createTestResident();
  await createTestPost(resident, { body: 'Cached post' });

  const phone = await renderApp(resident, 'forum');
  await waitUntilStored(phone, 'Cached post');

  expect(phone.keyValueStorage.getStoredText()).not.toContain('Cached post');
});
