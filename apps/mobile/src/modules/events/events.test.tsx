import { addDays } from '@brf/contract/values/dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createResidentAndEvent, getTestEvent } from '../../../../server/test/factories/events.ts';
import {
  createTestApartment,
  createTestAssociation,
} from '../../../../server/test/factories/members.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp } from '../../../test/test-phone.tsx';
import { fillField, pressButton, setSwitch } from '../../../test/user-actions.ts';

setUpServer();

const NEXT_WEEK = { startDate: addDays(new Date().toISOString().slice(0, 10), 7) };

test('a resident signs up from the calendar', async () => {
  const { resident } = await createResidentAndEvent(NEXT_WEEK);
  await renderApp(resident, 'calendar');

  await pressButton(/^Cleaning day/);
  await pressButton('Sign up');
  await pressButton('Increase: Number of people');
  await pressButton('Sign up 2 people');

  expect(await screen.findByText('Your household has signed up 2 people.')).toBeOnTheScreen();
});

test("a calendar entry opens in the phone's calendar", async () => {
  const { resident, eventId } = await createResidentAndEvent(NEXT_WEEK);
  const { title, location, startsAt, endsAt } = await getTestEvent(resident, eventId);
  const phone = await renderApp(resident, 'calendar');

  await pressButton('Add Cleaning day to the phone’s calendar');

  expect(phone.calendar.entries).toEqual([{ title, location, startsAt, endsAt }]);
});

test('a denied calendar permission shows an alert', async () => {
  const { resident, eventId } = await createResidentAndEvent(NEXT_WEEK);
  const phone = await renderApp(resident, `events/${eventId}`);
  phone.calendar.result = 'permission-denied';

  await pressButton('Add to the phone’s calendar');

  await waitFor(() => expect(phone.system.alertTitles).toEqual(['Add to the phone’s calendar']));
});

test('the board adds an event with a capacity', async () => {
  const { admin } = await createTestAssociation({ modules: ['events'] });
  await renderApp(admin, 'admin/events');

  await pressButton('New event');
  await fillField('Name', 'Courtyard party');
  await setSwitch('Sign-up', true);
  await fillField('Number of places', '30');
  await pressButton('Save');

  expect(await screen.findByText(/0 of 30 places taken/)).toBeOnTheScreen();
});

test('the form names the cause when an event ends before it starts', async () => {
  const { admin, eventId } = await createResidentAndEvent(NEXT_WEEK);
  await renderApp(admin, `admin/events/${eventId}/edit`);

  await pressButton(/^Ends.*14:00/);
  await fireEvent.changeText(screen.getByDisplayValue('14:00'), '09:00');
  await pressButton('Save');

  expect(await screen.findByText('The end must be after the start')).toBeOnTheScreen();
});

test('the board signs up a household without the app', async () => {
  const { association, admin, eventId } = await createResidentAndEvent(NEXT_WEEK);
  await createTestApartment(association);
  await renderApp(admin, `admin/events/${eventId}/participants`);

  await pressButton('Sign up a household');
  await pressButton(/Without the app/);
  await pressButton('Sign up 1 person');

  expect(await screen.findByText('1 of 5 places taken')).toBeOnTheScreen();
});
