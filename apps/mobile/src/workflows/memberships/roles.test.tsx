import { screen } from '@testing-library/react-native';
import {
  createTestAssociation,
  createTestEmail,
  createTestOfficer,
  createTestResident,
} from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { chooseOption, fillField, pressButton } from '../../../test/user-actions.ts';

setUpServer();

test('an admin makes a resident treasurer', async () => {
  const { association } = await createTestResident();
  await renderApp(association.admin, 'admin/members');

  await pressButton('Manage Alva Sjöberg');
  await pressButton('Change role');
  await chooseOption('Treasurer');
  await pressButton('Save');

  expect(await screen.findByText(/^Treasurer\s·/)).toBeOnTheScreen();
});

test('an auditor who is appointed from outside is listed by address', async () => {
  const { admin } = await createTestAssociation();
  const email = createTestEmail();
  await renderApp(admin, 'admin/members');

  await pressButton('Appoint from outside');
  await fillField('E-mail address', email);
  await pressButton('Appoint');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test("an auditor's finance screen has no bank import", async () => {
  await renderApp(
    await createTestOfficer(await createTestAssociation(), 'auditor'),
    'admin/accounting',
  );

  await screen.findByText('Invoiced');

  expect(screen.queryByText(/bank file/i)).toBeNull();
});
