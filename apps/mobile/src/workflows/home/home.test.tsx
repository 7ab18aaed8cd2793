import { addDays } from '@brf/contract/values/dates';
import { screen } from '@testing-library/react-native';
import {
  createResidentAndResource,
  createTestBooking,
} from '../../../../server/test/factories/bookings.ts';
import { createTestFault } from '../../../../server/test/factories/faults.ts';
import { createTestOneOffInvoice } from '../../../../server/test/factories/fees.ts';
import {
  createTestMeeting,
  createTestMeetingOwner,
} from '../../../../server/test/factories/meetings.ts';
import { setTestModuleEnabled } from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { pressButton } from '../../../test/user-actions.ts';

setUpServer();

test('Home lists an urgent fault, then deadlines by date, then other faults', async () => {
  const { resident, resource } = await createResidentAndResource();
  await setTestModuleEnabled(resident.association.admin, 'fees', true);
  await createTestFault(resident, { category: 'heating' });
  await createTestOneOffInvoice(resident);
  await createTestBooking(
    resident,
    resource,
    `${addDays(new Date().toISOString().slice(0, 10), 3)}T12:00:00Z`,
  );
  await createTestFault(resident, { category: 'pests', isUrgent: true });

  await renderApp(resident);

  const titles = await screen.findAllByText(/^(Heating|250,00\skr|Sauna|Pests)$/);
  expect(titles.map(({ props }) => props.children)).toEqual([
    'Pests',
    'Sauna',
    expect.stringMatching(/^250,00/),
    'Heating',
  ]);
});

test("Home shows a meeting's time in the app's date format", async () => {
  const owner = await createTestMeetingOwner();
  await createTestMeeting(owner.association, {
    date: '2099-05-12',
    startTime: '18:30',
    location: 'Hall',
  });

  await renderApp(owner);

  expect(await screen.findByText('Tue 12 May 2099 18:30 · Hall')).toBeOnTheScreen();
});

test('the everyday action books a slot in three taps', async () => {
  const { resident } = await createResidentAndResource();
  await renderApp(resident);

  await pressButton('Book');
  await pressButton(/Next free/);
  await pressButton('Book');

  expect(await screen.findByText('Your bookings')).toBeOnTheScreen();
});
