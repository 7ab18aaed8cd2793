import { ApiError } from '@brf/contract/errors';
import {
  deleteNewsEndpoint,
  removeCommentEndpoint,
  removePostEndpoint,
} from '@brf/contract/modules/forum';
import { screen, waitFor } from '@testing-library/react-native';
import { uploadTestDocument } from '../../../server/test/factories/files.ts';
import {
  createTestComment,
  createTestNews,
  createTestPost,
  updateTestNews,
} from '../../../server/test/factories/forum.ts';
import { createTestResident } from '../../../server/test/factories/members.ts';
import { deleteTestAccount } from '../../../server/test/factories/personal-data.ts';
import { setUpServer } from '../../test/set-up-server.ts';
import { renderApp, restartApp, waitUntilStored, type TestPhone } from '../../test/test-phone.tsx';
import {
  chooseOption,
  fillField,
  pressBackButton,
  pressButton,
  waitUntilHidden,
} from '../../test/user-actions.ts';
import { ApiClient } from './api-client.ts';

setUpServer();
afterEach(() => jest.restoreAllMocks());

async function waitUntilErased(phone: TestPhone, text: string) {
  await waitFor(() => expect(phone.getStoredText()).not.toContain(text));
}

async function restartOffline(phone: TestPhone, path?: string) {
  phone.network.goOffline();
  await restartApp(phone, path);
}

/** Caches a post in its detail, in the Questions filter and in the feed, which stays open. */
async function readPostEverywhere() {
  const resident = await createTestResident();
  const { admin } = resident.association;
  await createTestPost(admin, { body: 'Kind text', category: 'question' });
  const post = await createTestPost(admin, { body: 'Rude text', category: 'question' });
  const comment = await createTestComment(admin, post, 'Rude comment');
  const phone = await renderApp(resident, 'forum');
  await chooseOption('Questions');
  await pressButton(/Rude text/);
  await screen.findByText('Rude comment');
  await pressBackButton();
  await chooseOption('All');
  await waitUntilStored(phone, 'Rude comment');
  const removePost = () => admin.apiClient.callEndpoint(removePostEndpoint, { postId: post.id });
  return { phone, admin, comment, removePost };
}

test('a removed post leaves no stored copy, and the other posts stay readable offline', async () => {
  const { phone, removePost } = await readPostEverywhere();

  await removePost();

  await waitUntilErased(phone, 'Rude text');
  await restartOffline(phone, 'forum');
  await chooseOption('Questions');
  expect(await screen.findByText('Kind text')).toBeOnTheScreen();
});

test('a removed post is dropped when the refetch fails', async () => {
  const { phone, removePost } = await readPostEverywhere();
  jest
    .spyOn(ApiClient.prototype, 'callEndpoint')
    .mockRejectedValue(new ApiError('SERVER_UNREACHABLE'));

  await removePost();

  await waitUntilHidden('Rude text');
  await waitUntilErased(phone, 'Rude text');
  expect(screen.getByText('Kind text')).toBeOnTheScreen();
});

test('an open post is dropped when the refetch after its removal fails', async () => {
  const { phone, removePost } = await readPostEverywhere();
  await pressButton(/Rude text/);
  await screen.findByText('Rude comment');
  jest
    .spyOn(ApiClient.prototype, 'callEndpoint')
    .mockRejectedValue(new ApiError('SERVER_UNREACHABLE'));

  await removePost();

  await waitUntilErased(phone, 'Rude text');
  expect(screen.queryByText('Rude text')).not.toBeOnTheScreen();
});

test('a removal that was missed offline reaches every copy through the feed', async () => {
  const { phone, removePost } = await readPostEverywhere();
  phone.network.goOffline();
  await removePost();

  phone.network.goOnline();

  expect(await screen.findByText('Removed by the board')).toBeOnTheScreen();
  await waitUntilErased(phone, 'Rude text');
});

test('a removed comment leaves no stored copy', async () => {
  const { phone, admin, comment } = await readPostEverywhere();

  await admin.apiClient.callEndpoint(removeCommentEndpoint, { commentId: comment.id });

  await waitUntilErased(phone, 'Rude comment');
  expect(phone.getStoredText()).toContain('Rude text');
});

/** Caches news in the list and in the inbox, then restarts on Home with a connected socket. */
async function restoreCachedNews() {
  const resident = await createTestResident();
  const { association } = resident;
  const news = await createTestNews(association, { title: 'Water off on Tuesday', isPinned: true });
  const phone = await renderApp(resident, 'news');
  await waitUntilStored(phone, '/v1/news');
  await restartApp(phone, 'notifications');
  await waitUntilStored(phone, '/v1/notifications');
  await restartApp(phone);
  await screen.findByText('Water off on Tuesday');
  await createTestNews(association, { title: 'Live headline' });
  await waitUntilStored(phone, 'Live headline');
  return { phone, association, news };
}

test.each(['news', 'notifications'])(
  'a restored copy at %s has the correction offline',
  async (path) => {
    const { phone, association, news } = await restoreCachedNews();

    await updateTestNews(association, news, { title: 'Water off on Wednesday' });

    await waitFor(() => expect(phone.getStoredText().match(/on Wednesday/g)).toHaveLength(3));
    await restartOffline(phone, path);
    expect(await screen.findByText(/Water off on Wednesday/)).toBeOnTheScreen();
  },
);

test('deleted news leaves no restored copy', async () => {
  const { phone, association, news } = await restoreCachedNews();

  await association.admin.apiClient.callEndpoint(deleteNewsEndpoint, { postId: news.id });

  await waitUntilErased(phone, 'on Tuesday');
  expect(phone.getStoredText()).toContain('Live headline');
});

test('a correction of the open news item keeps the comment that is being typed', async () => {
  const resident = await createTestResident();
  const news = await createTestNews(resident.association);
  await waitUntilStored(await renderApp(resident, `posts/${news.id}`), news.body);
  await fillField('Write a comment', 'Unsent comment');

  await updateTestNews(resident.association, news, { body: 'Corrected text' });

  await screen.findByText('Corrected text');
  expect(screen.getByDisplayValue('Unsent comment')).toBeOnTheScreen();
});

test.each([undefined, 'news'])(
  'news that was only listed at path %s opens offline',
  async (path) => {
    const resident = await createTestResident();
    const body = `${'Long text. '.repeat(30)}Last sentence.`;
    const news = await createTestNews(resident.association, { body });
    const phone = await renderApp(resident, path);
    await waitUntilStored(phone, 'Long text');

    await restartOffline(phone, `posts/${news.id}`);

    expect(await screen.findByText(body)).toBeOnTheScreen();
  },
);

test('an attachment that was opened before opens offline', async () => {
  const resident = await createTestResident();
  const file = await uploadTestDocument(resident.association.admin);
  const news = await createTestNews(resident.association, { attachmentIds: [file.id] });
  const phone = await renderApp(resident, `posts/${news.id}`);
  await pressButton(file.name);
  await screen.findByLabelText('PDF');
  await waitUntilStored(phone, file.name);

  await restartOffline(phone, `posts/${news.id}`);
  await pressButton(file.name);

  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
});

test('an opened attachment is deleted with its news item', async () => {
  const resident = await createTestResident();
  const { admin } = resident.association;
  const file = await uploadTestDocument(admin);
  const news = await createTestNews(resident.association, { attachmentIds: [file.id] });
  const phone = await renderApp(resident, `posts/${news.id}`);
  await pressButton(file.name);
  await screen.findByLabelText('PDF');
  expect(phone.files.listPersistedKeys()).toHaveLength(1);

  await admin.apiClient.callEndpoint(deleteNewsEndpoint, { postId: news.id });

  await waitFor(() => expect(phone.files.listPersistedKeys()).toEqual([]));
});

test('a deleted account leaves no stored text, and the other posts stay readable offline', async () => {
  const resident = await createTestResident();
  const author = await createTestResident(resident.association);
  await createTestPost(resident, { body: 'Kept text', category: 'question' });
  await createTestPost(author, { body: 'Erased text', category: 'question' });
  const phone = await renderApp(resident, 'forum');
  await chooseOption('Questions');
  await pressButton(/Erased text/);
  await waitUntilStored(phone, '/v1/posts/:postId');
  await pressBackButton();
  await chooseOption('All');

  await deleteTestAccount(author);

  await waitUntilErased(phone, 'Erased text');
  await waitFor(() => expect(phone.getStoredText().match(/Kept text/g)).toHaveLength(2));
  await restartOffline(phone, 'forum');
  await chooseOption('Questions');
  expect(await screen.findByText('Kept text')).toBeOnTheScreen();
});
