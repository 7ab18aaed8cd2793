import { updateProfileEndpoint } from '@brf/contract/core/accounts';
import { deleteContactEndpoint, setVisibilityEndpoint } from '@brf/contract/modules/contacts';
import { formatPhone } from '@brf/contract/values/phone';
import { screen } from '@testing-library/react-native';
import { createTestContact } from '../../../../server/test/factories/contacts.ts';
import {
  createTestAssociation,
  createTestResident,
} from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { chooseOption, fillField, pressButton } from '../../../test/user-actions.ts';

setUpServer();

test.each([
  ['Call 08-465 004 00', 'tel:+46846500400'],
  ['E-mail eva@example.com', 'mailto:eva@example.com'],
])('"%s" opens %s', async (buttonName, url) => {
  const resident = await createTestResident();
  await createTestContact(resident.association);
  const phone = await renderApp(resident, 'contacts');

  await pressButton(buttonName);

  expect(phone.links.openedUrls).toEqual([url]);
});

test('an admin adds an emergency contact', async () => {
  await renderApp((await createTestAssociation()).admin, 'contacts');
  await pressButton('Add');
  await chooseOption('Emergency');
  await fillField('Name', 'SOS Alarm');
  await fillField('Phone number', '112');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
});

test('an admin edits a contact', async () => {
  const association = await createTestAssociation();
  await createTestContact(association);
  await renderApp(association.admin, 'contacts');
  await pressButton('Options for Eva Holm');
  await pressButton('Edit');

  await fillField('Role or opening hours', 'Chair');
  await pressButton('Save');

  expect(await screen.findByText('Chair')).toBeOnTheScreen();
});

test("a deleted contact's open menu is not reused for the next contact", async () => {
  const association = await createTestAssociation();
  const { id: contactId } = await createTestContact(association);
  const phone = await renderApp(association.admin, 'contacts');
  await pressButton('Options for Eva Holm');

  phone.network.goOffline();
  await association.admin.apiClient.callEndpoint(deleteContactEndpoint, { contactId });
  await createTestContact(association, { name: 'Nils Berg' });
  phone.network.goOnline();
  await screen.findByText('Nils Berg');

  expect(screen.queryByText('Delete')).not.toBeOnTheScreen();
});

test('an emergency contact without a number is refused with the cause', async () => {
  const { admin } = await createTestAssociation();
  await renderApp(admin, 'contacts');
  await pressButton('Add');
  await chooseOption('Emergency');
  await fillField('Name', 'Night service');

  await pressButton('Save');

  expect(await screen.findByText('An emergency contact needs a phone number')).toBeOnTheScreen();
});

test("a neighbour's new phone number reaches an open contact list", async () => {
  const neighbour = await createTestResident(undefined, { name: 'Nils Berg' });
  await neighbour.apiClient.callEndpoint(setVisibilityEndpoint, {
    setting: 'isListed',
    isEnabled: true,
  });
  await neighbour.apiClient.callEndpoint(setVisibilityEndpoint, {
    setting: 'showsPhone',
    isEnabled: true,
  });
  await renderApp(await createTestResident(neighbour.association), 'contacts');
  await screen.findByText('Nils Berg');

  await neighbour.apiClient.callEndpoint(updateProfileEndpoint, {
    name: 'Nils Berg',
    phone: '+46701740605',
  });

  expect(await screen.findByText(formatPhone('+46701740605'))).toBeOnTheScreen();
});
