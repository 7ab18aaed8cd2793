import { listInvoicesEndpoint } from '@brf/contract/core/billing';
import { createFaultEndpoint, listOwnFaultsEndpoint } from '@brf/contract/modules/faults';
import { createOneOffInvoiceEndpoint } from '@brf/contract/modules/fees';
import {
  createCommentEndpoint,
  createPostEndpoint,
  listPostsEndpoint,
} from '@brf/contract/modules/forum';
import { act, screen, waitFor } from '@testing-library/react-native';
import { TEST_IMAGE } from '../../../../server/test/factories/files.ts';
import { createTestPost } from '../../../../server/test/factories/forum.ts';
import {
  createTestAssociation,
  createTestResident,
  type TestResident,
} from '../../../../server/test/factories/members.ts';
import { submitAndLoseResponse } from '../../../test/lost-responses.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, restartApp, type TestPhone } from '../../../test/test-phone.tsx';
import {
  chooseOption,
  fillField,
  pressBackButton,
  pressButton,
  setSwitch,
  waitUntilHidden,
} from '../../../test/user-actions.ts';
import { ApiClient } from '../../api/api-client.ts';

setUpServer();
afterEach(() => jest.restoreAllMocks());

async function listPostBodies({ apiClient }: TestResident) {
  const { items } = await apiClient.callEndpoint(listPostsEndpoint, {});
  return items.map(({ body }) => body);
}

async function addPhoto(phone: TestPhone) {
  phone.pickers.photos = [phone.files.createFile('photo.jpg', TEST_IMAGE)];
  await pressButton('Choose photos');
  await screen.findByLabelText('Remove photo 1');
}

async function resendChangedPost() {
  const resident = await createTestResident();
  await renderApp(resident, 'forum/new');
  await fillField('Text', 'First text');
  await submitAndLoseResponse('Publish', createPostEndpoint);
  await fillField('Text', 'Second text');
  await pressButton('Publish');
  return resident;
}

/** Publishes a post and leaves the form while the photo's upload is pending. */
async function leaveDuringUpload() {
  const resident = await createTestResident();
  const phone = await renderApp(resident, 'forum');
  const { promise, resolve } = Promise.withResolvers<void>();
  const { uploadFile } = phone.files;
  jest
    .spyOn(phone.files, 'uploadFile')
    .mockImplementationOnce((request) => promise.then(() => uploadFile(request)));
  await pressButton('Write');
  await fillField('Text', 'Slow post');
  await addPhoto(phone);
  await pressButton('Publish');
  await screen.findByLabelText('Uploading');
  await pressBackButton();
  return { resident, phone, finishUpload: resolve };
}

test('a changed resend shows what was stored and keeps the input', async () => {
  await resendChangedPost();

  expect(await screen.findByText('Already saved: First text')).toBeOnTheScreen();
  expect(await screen.findByText(/Your first attempt went through/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Second text');
});

test('the changes can be saved to the stored post', async () => {
  const resident = await resendChangedPost();

  await pressButton('Save my changes to it');

  await waitFor(async () => expect(await listPostBodies(resident)).toEqual(['Second text']));
});

test('the changed text can be published as another post', async () => {
  const resident = await resendChangedPost();

  await pressButton('Keep it and add another');
  await pressButton('Publish');

  await waitFor(async () => expect(await listPostBodies(resident)).toHaveLength(2));
});

test('a changed comment edits the stored one', async () => {
  const resident = await createTestResident();
  await renderApp(resident, `posts/${(await createTestPost(resident)).id}`);
  await fillField('Write a comment', 'At six');
  await submitAndLoseResponse('Send', createCommentEndpoint);
  await fillField('Write a comment', 'At seven');
  await pressButton('Send');

  await pressButton('Save my changes to it');

  await screen.findByText('At seven');
  expect(screen.queryByText('At six')).not.toBeOnTheScreen();
});

test('a changed fault report replaces the stored one, with its photo', async () => {
  const resident = await createTestResident();
  await addPhoto(await renderApp(resident, 'faults/new'));
  await chooseOption('Heating');
  await fillField('Description', 'Small drip');
  await submitAndLoseResponse('Send report', createFaultEndpoint);
  await fillField('Description', 'Flooding');
  await setSwitch('Urgent', true);
  await pressButton('Send report');

  await pressButton('Replace it with this');

  await screen.findByText('Flooding');
  const { items } = await resident.apiClient.callEndpoint(listOwnFaultsEndpoint, {});
  expect(items.filter(({ status }) => status !== 'closed')).toMatchObject([
    { description: 'Flooding', isUrgent: true, photos: [{}] },
  ]);
});

test('a corrected one-off invoice voids the stored one', async () => {
  const resident = await createTestResident(await createTestAssociation({ modules: ['fees'] }));
  await renderApp(resident.association.admin, `admin/fees/apartments/${resident.apartment.id}`);
  await pressButton('One-off charge');
  await fillField('Description', 'Key');
  await fillField('Amount', '5880');
  await submitAndLoseResponse('Send invoice', createOneOffInvoiceEndpoint);
  await fillField('Amount', '588');
  await pressButton('Send invoice');

  await pressButton('Replace it with this');

  await screen.findByText('Saved');
  const { items } = await resident.apiClient.callEndpoint(listInvoicesEndpoint, { filter: 'open' });
  expect(items).toMatchObject([{ amountOre: 58_800 }]);
});

test('a draft that is published again during its upload creates one post', async () => {
  const { resident, finishUpload } = await leaveDuringUpload();
  await pressButton('Write');
  await pressButton('Publish');
  await waitUntilHidden('Publish');
  const callEndpoint = jest.spyOn(ApiClient.prototype, 'callEndpoint');

  finishUpload();
  await waitFor(() =>
    expect(callEndpoint).toHaveBeenCalledWith(createPostEndpoint, expect.anything()),
  );
  await act(() => Promise.allSettled(callEndpoint.mock.results.map(({ value }) => value)));

  expect(await listPostBodies(resident)).toEqual(['Slow post']);
});

test('an upload that finishes after Back closes no other screen', async () => {
  const { phone, finishUpload } = await leaveDuringUpload();
  await act(() => phone.links.receiveUrl('minbrf://faults/new'));
  await screen.findByLabelText('Description');

  finishUpload();
  await waitFor(() => expect(phone.keyValueStorage.getStoredText()).not.toContain('Slow post'));

  expect(screen.getByLabelText('Description')).toBeOnTheScreen();
});

test('a fault report has its text and photo after the activity is destroyed behind the camera', async () => {
  const phone = await renderApp(await createTestResident(), 'faults/new');
  await fillField('Description', 'Small drip');
  await pressButton('Take a photo');

  phone.pickers.pendingPhotos = [phone.files.createFile('photo.jpg', TEST_IMAGE)];
  await restartApp(phone, 'faults/new');

  expect(await screen.findByDisplayValue('Small drip')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
});

test('a discarded fault report is not restored', async () => {
  const phone = await renderApp(await createTestResident(), 'faults/new');
  await fillField('Description', 'Small drip');

  await pressBackButton();
  await restartApp(phone, 'faults/new');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
});
