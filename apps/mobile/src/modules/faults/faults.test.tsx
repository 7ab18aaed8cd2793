import { getFaultEndpoint } from '@brf/contract/modules/faults';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestContact } from '../../../../server/test/factories/contacts.ts';
import {
  createTestCaretaker,
  createTestFault,
  inviteTestCaretaker,
  setTestFaultStatus,
} from '../../../../server/test/factories/faults.ts';
import {
  createTestAssociation,
  createTestEmail,
  createTestResident,
} from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import {
  chooseOption,
  fillField,
  pressButton,
  setSwitch,
  signIn,
} from '../../../test/user-actions.ts';

setUpServer();

test('the form offers a call to the emergency number', async () => {
  const resident = await createTestResident();
  await createTestContact(resident.association, { kind: 'emergency' });
  const phone = await renderApp(resident, 'faults/new');

  await pressButton(/08-465 004 00/);

  expect(phone.links.openedUrls).toEqual(['tel:+46846500400']);
});

test('a report can be sent after the camera permission is denied', async () => {
  const phone = await renderApp(await createTestResident(), 'faults/new');
  phone.pickers.photos = 'permission-denied';
  await chooseOption('Heating');
  await fillField('Description', 'The radiator is cold');
  await pressButton('Take a photo');
  await screen.findByText('Open settings');

  await pressButton('Send report');

  expect(await screen.findByText('Report received')).toBeOnTheScreen();
});

test('the form lets a resident follow a fault that is already reported', async () => {
  const resident = await createTestResident();
  await createTestFault(resident.association.admin, { location: 'common', category: 'lift' });
  await renderApp(resident, 'faults/new');
  await chooseOption('Common area');
  await chooseOption('Lift');

  await pressButton('Follow');

  expect(await screen.findByText('Stop following')).toBeOnTheScreen();
});

test('a household withdraws its permission to use the service key', async () => {
  const resident = await createTestResident();
  const { id: faultId } = await createTestFault(resident, { allowsServiceKey: true });
  await renderApp(resident, `faults/${faultId}`);

  await setSwitch('The service key may be used', false);

  await waitFor(async () =>
    expect(await resident.apiClient.callEndpoint(getFaultEndpoint, { faultId })).toMatchObject({
      allowsServiceKey: false,
    }),
  );
});

test('closing a report keeps a half-written message', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);
  await renderApp(resident, `faults/${fault.id}`);
  await fillField('Write a message', 'It still dr');

  await setTestFaultStatus(resident.association, fault, 'closed');

  await screen.findByText(/The report is closed/);
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('It still dr');
});

test('a caretaker reports a fault for a household that phoned', async () => {
  const resident = await createTestResident(undefined, { apartmentNumber: '1102' });
  await renderApp(await createTestCaretaker(resident.association), 'admin/faults/new');
  await chooseOption('An apartment');
  await pressButton(/^Apartment/);
  await pressButton(/1102/);
  await chooseOption('Heating');
  await fillField('Description', 'The radiator is cold');
  await fillField('Phone number', '0701740605');

  await pressButton('Send report');

  expect(await screen.findByText('070-174 06 05')).toBeOnTheScreen();
});

test('an admin sends a report to a contractor', async () => {
  const resident = await createTestResident();
  const fault = await createTestFault(resident);
  await renderApp(resident.association.admin, `faults/${fault.id}`);
  await pressButton('Send to a contractor');
  await fillField('Contractor', 'Rör AB');
  await fillField('E-mail address', createTestEmail());

  await pressButton('Send the link');

  expect(await screen.findByText('Sent to Rör AB')).toBeOnTheScreen();
});

test('an admin merges a duplicate', async () => {
  const resident = await createTestResident();
  const duplicate = await createTestFault(resident);
  await createTestFault(resident, { location: 'common', locationDetail: 'Attic' });
  await renderApp(resident.association.admin, `faults/${duplicate.id}`);
  await pressButton('Merge as a duplicate');

  await pressButton(/Attic/);

  expect(await screen.findByText('Undo the merge')).toBeOnTheScreen();
});

test("a caretaker's Home offers only faults and contacts", async () => {
  const resident = await createTestResident();
  await createTestFault(resident);

  await renderApp(await createTestCaretaker(resident.association));

  expect(await screen.findByText('The tap drips')).toBeOnTheScreen();
  expect(screen.getByText('Contacts')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Forum|Binder|News)$/)).not.toBeOnTheScreen();
});

test('an admin invites a caretaker', async () => {
  const { admin } = await createTestAssociation();
  const email = createTestEmail();
  await renderApp(admin, 'admin/caretakers');
  await pressButton('Invite');
  await fillField('Name', 'Jonas Falk');
  await fillField('E-mail address', email);

  await pressButton('Send invite');

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test("a caretaker's first sign-in suggests the name in the invite", async () => {
  const { email } = await inviteTestCaretaker(await createTestAssociation());
  await renderApp();

  await signIn(email);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Jonas Falk');
});
