import {
  createApartmentDocumentEndpoint,
  listDocumentsEndpoint,
} from '@brf/contract/modules/documents';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestAssociationDocument } from '../../../../server/test/factories/documents.ts';
import { TEST_PDF } from '../../../../server/test/factories/files.ts';
import {
  createTestAssociation,
  createTestResident,
} from '../../../../server/test/factories/members.ts';
import { submitAndLoseResponse } from '../../../test/lost-responses.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import {
  renderApp,
  restartApp,
  waitUntilStored,
  type TestPhone,
} from '../../../test/test-phone.tsx';
import { chooseOption, fillField, pressButton } from '../../../test/user-actions.ts';

setUpServer();

async function chooseUpload(phone: TestPhone, name: string, content: Uint8Array = TEST_PDF) {
  phone.pickers.file = phone.files.createFile(name, content);
  await pressButton('Upload');
  await pressButton('Choose file');
}

async function downloadStatutes() {
  const resident = await createTestResident();
  await createTestAssociationDocument(resident.association);
  const phone = await renderApp(resident, 'documents');
  await pressButton('Options for Statutes');
  await pressButton('Download for offline use');
  await screen.findByText(/Downloaded/);
  await waitUntilStored(phone, resident.email);
  return phone;
}

test("a resident's upload is shared under its original name", async () => {
  const name = 'Årsredovisning 2026 "slutlig".pdf';
  const phone = await renderApp(await createTestResident(), 'documents');
  await chooseOption('Apartment');
  await chooseUpload(phone, name);
  await screen.findByText(name);
  await pressButton('Save');

  await pressButton(/^Årsredovisning 2026 "slutlig"/);
  await pressButton('Share');

  expect(phone.files.sharedFiles).toMatchObject([{ name, contentType: 'application/pdf' }]);
});

test('a file over 20 MB is refused when it is chosen', async () => {
  const phone = await renderApp((await createTestAssociation()).admin, 'documents');

  await chooseUpload(phone, 'Large.pdf', new Uint8Array(20 * 1024 * 1024 + 1));

  expect(await screen.findByText('The file is larger than 20 MB.')).toBeOnTheScreen();
});

test('an admin uploads a document to an apartment and cannot open it', async () => {
  const { association } = await createTestResident(undefined, { apartmentNumber: '1102' });
  const phone = await renderApp(association.admin, 'admin/documents');
  await chooseUpload(phone, 'Contract.pdf');
  await pressButton('Apartment, Choose apartment');
  await pressButton('Apt 1102');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Options for Contract' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Contract/ })).not.toBeOnTheScreen();
});

test('an admin moves a document to a new folder', async () => {
  const association = await createTestAssociation();
  await createTestAssociationDocument(association);
  await renderApp(association.admin, 'documents');
  await pressButton('Options for Statutes');
  await pressButton('Rename or move');

  await fillField('Folder', 'Rules');
  await pressButton('Save');

  expect(await screen.findByText(/^Rules · /)).toBeOnTheScreen();
});

test('a download opens offline after a restart', async () => {
  const phone = await downloadStatutes();
  phone.network.goOffline();
  await restartApp(phone, 'documents/downloads');

  await pressButton(/^Statutes/);

  const viewer = await screen.findByLabelText('PDF');
  expect(phone.files.contentsByUri.get(viewer.props.testID)).toEqual(TEST_PDF);
});

test('a download that the operating system has deleted is not listed', async () => {
  const phone = await downloadStatutes();

  phone.files.persistedUrisByKey.clear();
  await restartApp(phone, 'documents/downloads');

  expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
});

test('sign-out erases the downloads', async () => {
  const phone = await downloadStatutes();
  await restartApp(phone, 'me');

  await pressButton('Sign out');

  await waitFor(() => expect(phone.files.persistedUrisByKey.size).toBe(0));
  expect(phone.getStoredText()).toBe('');
});

test('a document that is resent for another apartment replaces the first', async () => {
  const { association } = await createTestResident(undefined, { apartmentNumber: '1102' });
  await createTestResident(association, { apartmentNumber: '1103' });
  await chooseUpload(await renderApp(association.admin, 'admin/documents'), 'Contract.pdf');
  await pressButton('Apartment, Choose apartment');
  await pressButton('Apt 1102');
  await submitAndLoseResponse('Save', createApartmentDocumentEndpoint);
  await pressButton(/^Apartment, /);
  await pressButton('Apt 1103');
  await pressButton('Save');
  await screen.findByText(/Already saved: Contract · Apt\s1102/);

  await pressButton('Replace it with this');

  await screen.findByText('Saved');
  const { items } = await association.admin.apiClient.callEndpoint(listDocumentsEndpoint, {
    scope: 'managed',
  });
  expect(items).toMatchObject([{ apartmentNumber: '1103' }]);
});
