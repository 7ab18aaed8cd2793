import { screen } from '@testing-library/react-native';
import {
  createTestApartment,
  createTestAssociation,
  createTestResident,
} from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { chooseOption, fillField, pressButton } from '../../../test/user-actions.ts';

setUpServer();

test('the first admin adds an apartment from the checklist', async () => {
  const { admin } = await createTestAssociation();
  await renderApp(admin, 'admin');

  await pressButton('Add the apartments');
  await pressButton('Add');
  await fillField('Apartment number', '0901');
  await pressButton('Save');

  expect(await screen.findByText('Apt 0901')).toBeOnTheScreen();
});

test('an admin previews and imports a file', async () => {
  const { admin } = await createTestAssociation();
  const phone = await renderApp(admin, 'admin/apartments');
  phone.pickers.file = phone.files.createFile('register.csv', 'Lägenhetsnummer\n1\n2');

  await pressButton('Import apartments');
  await pressButton('Choose file');
  await pressButton('Import');

  expect(await screen.findByRole('button', { name: /Apt 2/ })).toBeOnTheScreen();
});

test('an admin assigns a required column manually', async () => {
  const { admin } = await createTestAssociation();
  const phone = await renderApp(admin, 'admin/apartments');
  phone.pickers.file = phone.files.createFile('register.csv', 'Objekt;Yta\n7;54');
  await pressButton('Import apartments');
  await pressButton('Choose file');

  await pressButton(/Objekt/);
  await chooseOption('Apartment number');
  await pressButton('Import');

  expect(await screen.findByRole('button', { name: /Apt 7/ })).toBeOnTheScreen();
});

test('the preview names ignored columns and rows', async () => {
  const { admin } = await createTestAssociation();
  const phone = await renderApp(admin, 'admin/apartments/import');
  phone.pickers.file = phone.files.createFile('register.csv', 'Lgh;Balkong\n1;ja\nAntal: 1');

  await pressButton('Choose file');

  expect(await screen.findByText('Balkong')).toBeOnTheScreen();
  expect(screen.getByText('Row 3: Antal: 1')).toBeOnTheScreen();
});

test('an import that saves nothing does not report success', async () => {
  const association = await createTestAssociation();
  const phone = await renderApp(association.admin, 'admin/apartments/import');
  phone.pickers.file = phone.files.createFile('register.csv', 'Lgh\n1');
  await pressButton('Choose file');
  await screen.findByText('Apt 1');
  await createTestApartment(association, { apartmentNumber: '1' });

  await pressButton('Import');

  expect(await screen.findByText('register.csv has nothing new to save.')).toBeOnTheScreen();
  expect(screen.queryByText('The file has been imported')).toBeNull();
});

test('a bad row is shown with its number and cause', async () => {
  const { admin } = await createTestAssociation();
  const phone = await renderApp(admin, 'admin/apartments/import');
  phone.pickers.file = phone.files.createFile(
    'register.csv',
    'apartmentNumber;moveInDate\n1;01/02/2020',
  );

  await pressButton('Choose file');

  expect(await screen.findByText(/Row 2: “01\/02\/2020” can mean several dates/)).toBeOnTheScreen();
});

test('the invite letters open in the viewer', async () => {
  const association = await createTestAssociation();
  await createTestApartment(association);
  await renderApp(association.admin, 'admin/apartments');

  await pressButton(/Invite letters/);

  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
});

test('a resident shares an invite to the household', async () => {
  const phone = await renderApp(await createTestResident(), 'household');

  await pressButton('Invite to the household');
  await pressButton('Share');

  expect(phone.system.sharedTexts).toEqual([expect.stringMatching(/\/join\/\w{4}-\w{4}-\w{4}$/)]);
});
