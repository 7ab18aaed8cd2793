import { screen } from '@testing-library/react-native';
import { createTestCaretaker, createTestFault } from '../../../../server/test/factories/faults.ts';
import { createTestDispute } from '../../../../server/test/factories/marketplace.ts';
import {
  createTestAssociation,
  createTestOfficer,
  createTestResident,
} from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { fillField, openTab, pressButton, waitUntilHidden } from '../../../test/user-actions.ts';

setUpServer();

const LIFT_FAULT = {
  location: 'common',
  locationDetail: '12B',
  category: 'lift',
  description: 'The lift has stopped',
  isUrgent: true,
} as const;

test('a board member opens an urgent fault in two taps from Home', async () => {
  const resident = await createTestResident();
  await createTestFault(resident, LIFT_FAULT);
  await renderApp(await createTestOfficer(resident.association, 'board_member'));

  await openTab('Matters waiting: 1. Board');
  await pressButton(/^Lift · 12B/);

  expect(await screen.findByText('The lift has stopped')).toBeOnTheScreen();
});

test('a board member opens a counted record in three taps from Home', async () => {
  const { owner } = await createTestDispute();
  await renderApp(await createTestOfficer(owner.association, 'board_member'));

  await openTab('Matters waiting: 1. Board');
  await pressButton(/^Disputes to decide/);
  await pressButton(/Bookcase/);

  expect(await screen.findByText('Solid oak')).toBeOnTheScreen();
});

test('a new report replaces the empty state and sets the badge', async () => {
  const resident = await createTestResident();
  await renderApp(resident.association.admin, 'admin');
  await screen.findByText('Nothing is waiting');

  await createTestFault(resident);

  expect(await screen.findByText('New fault reports')).toBeOnTheScreen();
  expect(screen.getByLabelText('Matters waiting: 1. Board')).toBeOnTheScreen();
});

test('a resident has no Board tab', async () => {
  await renderApp(await createTestResident());

  await screen.findByText('Nothing needs you right now');

  expect(screen.queryByLabelText('Board')).not.toBeOnTheScreen();
});

test('an auditor sees only the areas that they can read', async () => {
  await renderApp(await createTestOfficer(await createTestAssociation(), 'auditor'), 'admin');

  expect(await screen.findByText('Finance')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Property|Moderation)$/)).not.toBeOnTheScreen();
});

test("a new admin's Home leads to the set-up checklist", async () => {
  await renderApp((await createTestAssociation()).admin);

  await pressButton('Finish setting up the association');

  expect(await screen.findByText('Add the apartments')).toBeOnTheScreen();
});

test("a search by name leads to the apartment's faults", async () => {
  const resident = await createTestResident(undefined, { name: 'Greta Holm' });
  await createTestResident(resident.association, { name: 'Nils Berg' });
  await createTestFault(resident);
  await renderApp(resident.association.admin, 'admin');

  await pressButton('Find an apartment or a person');
  await screen.findByText('Nils Berg');
  await fillField('Search', 'holm');
  await waitUntilHidden('Nils Berg');
  await pressButton(/Greta Holm/);
  await pressButton('Fault reports');

  expect(await screen.findByText('The tap drips')).toBeOnTheScreen();
});

test("a caretaker's Home names an urgent fault", async () => {
  const resident = await createTestResident();
  await createTestFault(resident, LIFT_FAULT);

  await renderApp(await createTestCaretaker(resident.association));

  expect(await screen.findByText('The lift has stopped')).toBeOnTheScreen();
});
