import { screen, within } from '@testing-library/react-native';
import {
  createTestAssociation,
  createTestResident,
  createTestResidentAdmin,
  setTestModuleEnabled,
} from '../../../../server/test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../../server/test/factories/move-out.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { openTab, pressBackButton, pressButton } from '../../../test/user-actions.ts';

setUpServer();

async function createForumAndBookingsAssociation() {
  const association = await createTestAssociation();
  for (const module of ['documents', 'contacts', 'faults'] as const) {
    await setTestModuleEnabled(association.admin, module, false);
  }
  return association;
}

/** Returns the label, or else the first text, of each control with `role` on the current screen. */
function listNames(role: 'button' | 'switch'): string[] {
  return screen.getAllByRole(role).map((control) => {
    const label = control.props['aria-label'] ?? control.props.accessibilityLabel;
    return label ?? within(control).getAllByText(/./)[0].props.children;
  });
}

async function renderResidentApp() {
  await renderApp(await createTestResident(await createForumAndBookingsAssociation()));
  await screen.findByText('My home');
}

const RESIDENT_TABS = ['Home', 'Forum', 'Bookings', 'Me'];

test('Home has no tab or tile of a disabled module', async () => {
  await renderResidentApp();

  expect(listNames('button')).toEqual([
    'Notifications',
    'Book',
    'Payments',
    'My household',
    'News',
    'Calendar',
    ...RESIDENT_TABS,
  ]);
});

test('Me has no row of a disabled module', async () => {
  await renderResidentApp();

  await openTab('Me');
  await screen.findByText('Settings');

  expect(listNames('button')).toEqual([
    'Alva Sjöberg',
    'My household',
    'My homes',
    'Notifications',
    'Language',
    'Signed-in devices',
    'Blocked neighbours',
    'Terms of use',
    'Privacy and my data',
    'Sign out',
    ...RESIDENT_TABS,
  ]);
});

test('a former resident has no payouts without the marketplace', async () => {
  const resident = await createTestResident(await createForumAndBookingsAssociation());
  await scheduleTestMoveOut(resident);

  await renderApp(resident);

  expect(await screen.findByText('Payments')).toBeOnTheScreen();
  expect(screen.queryByText('Payouts')).toBeNull();
});

test('the notification settings have no category of a disabled module', async () => {
  await renderResidentApp();

  await openTab('Me');
  await pressButton('Notifications');
  await screen.findByRole('switch', { name: 'Bookings' });

  expect(listNames('switch')).toEqual([
    'News from the board',
    'Replies in my threads',
    'Every new forum post',
    'Payments',
    'Bookings',
    'Account and household',
  ]);
});

test("the admin's Board tab has no task, area or row of a disabled module", async () => {
  const expectedRowsByArea = {
    Apartments: ['Apartments', 'Owners and registers', 'Members and roles'],
    Finance: ['Invoices and payments', 'Payment settings', 'Reminders, VAT and cards'],
    Information: ['News', 'Letters to print'],
    Property: ['Bookable resources', 'Booking screens'],
    Moderation: ['Reported content', 'Suspensions'],
    Settings: ['Association details', 'Features', 'Audit log', 'Export everything'],
  };
  const admin = await createTestResidentAdmin(await createForumAndBookingsAssociation());

  await renderApp(admin, 'admin');

  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  expect(screen.queryByText('Meetings')).toBeNull();
  for (const [area, expectedRows] of Object.entries(expectedRowsByArea)) {
    await pressButton(area);
    expect(listNames('button')).toEqual(expectedRows);
    await pressBackButton();
  }
});
