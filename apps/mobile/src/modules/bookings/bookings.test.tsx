import { createBookingEndpoint, getBookingOverviewEndpoint } from '@brf/contract/modules/bookings';
import { cancelBookingAsAdminEndpoint } from '@brf/contract/modules/bookings/admin';
import { RESOURCE_PRESETS } from '@brf/contract/modules/bookings/presets';
import { addDays } from '@brf/contract/values/dates';
import { screen, waitFor } from '@testing-library/react-native';
import {
  ALL_DAY_SCHEDULE,
  createResidentAndResource,
  createTestBooking,
  createTestResource,
  NIGHTS_SCHEDULE,
} from '../../../../server/test/factories/bookings.ts';
import { createTestResident } from '../../../../server/test/factories/members.ts';
import { submitAndLoseResponse } from '../../../test/lost-responses.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, restartApp, waitUntilStored } from '../../../test/test-phone.tsx';
import { fillField, openTab, pressButton } from '../../../test/user-actions.ts';

setUpServer();

const date = addDays(new Date().toISOString().slice(0, 10), 3);
const startsAt = `${date}T12:00:00Z`;

test('booking takes three taps from Home', async () => {
  const { resident } = await createResidentAndResource();
  await renderApp(resident);

  await openTab('Bookings');
  await pressButton(/Next free/);
  await pressButton('Book');

  expect(await screen.findByText('Your bookings')).toBeOnTheScreen();
});

test("a neighbour's booking appears in the grid at once", async () => {
  const { resident, resource } = await createResidentAndResource();
  await renderApp(resident, `resources/${resource.id}?date=${date}`);
  await screen.findAllByText('Free');

  await createTestBooking(await createTestResident(resident.association), resource, startsAt);

  expect(await screen.findByText('Taken')).toBeOnTheScreen();
});

test('tapping an own slot offers cancellation', async () => {
  const { resident, resource } = await createResidentAndResource();
  await createTestBooking(resident, resource, startsAt);
  await renderApp(resident, `resources/${resource.id}?date=${date}`);

  await pressButton(/Mine/);
  await pressButton('Cancel booking');

  expect(await screen.findByText('You have 0 of 2 bookings')).toBeOnTheScreen();
});

test('tapping a taken slot offers the waitlist', async () => {
  const { resident, resource } = await createResidentAndResource();
  await createTestBooking(await createTestResident(resident.association), resource, startsAt);
  await renderApp(resident, `resources/${resource.id}?date=${date}`);

  await pressButton(/Taken/);
  await pressButton('Notify me');

  expect(await screen.findByText('On waitlist')).toBeOnTheScreen();
});

test("a booking opens in the phone's calendar", async () => {
  const { resident, resource } = await createResidentAndResource();
  const booking = await createTestBooking(resident, resource, startsAt);
  const phone = await renderApp(resident, `bookings/${booking.id}`);

  await pressButton('Add to the phone’s calendar');

  await waitFor(() =>
    expect(phone.calendar.entries).toMatchObject([
      { title: 'Sauna', startsAt: booking.startsAt, endsAt: booking.endsAt },
    ]),
  );
});

test('offline, cached bookings show and booking is disabled', async () => {
  const { resident, resource } = await createResidentAndResource();
  await createTestBooking(resident, resource, startsAt);
  const phone = await renderApp(resident, 'bookings');
  await waitUntilStored(phone, 'nextFreeSlot');
  phone.network.goOffline();

  await restartApp(phone, 'bookings');
  await screen.findByText('Your bookings');
  await pressButton(/Next free/);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled());
});

test("a block's last day follows its first, and the affected booking is listed", async () => {
  const { resident, resource } = await createResidentAndResource();
  await createTestBooking(resident, resource, startsAt);
  await renderApp(resident.association.admin, `admin/resources/${resource.id}`);

  await pressButton('Block a period');
  await fillField('Reason', 'Heater repair');
  await pressButton(/First day/);
  await fillField('First day', date);
  await pressButton('Continue');
  await screen.findByText(`Apt ${resident.apartment.apartmentNumber}`);
  await pressButton('Block');
  await pressButton('Done');

  expect(await screen.findByText('No upcoming bookings')).toBeOnTheScreen();
});

test('an admin books for an apartment', async () => {
  const { resident, resource } = await createResidentAndResource();
  await renderApp(resident.association.admin, `admin/resources/${resource.id}`);

  await pressButton('Book for an apartment');
  await pressButton(`Apt ${resident.apartment.apartmentNumber}`);
  await pressButton(/^23:00/);
  await pressButton('Book');

  expect(await screen.findByText('Taken')).toBeOnTheScreen();
});

test('a stay that is resent with another night replaces the first', async () => {
  const { resident, resource } = await createResidentAndResource({ schedule: NIGHTS_SCHEDULE });
  await renderApp(resident, `resources/${resource.id}?date=${date}`);
  await pressButton(new RegExp(`^${Number(date.slice(8))}\\s.*Free`));
  await submitAndLoseResponse('Book', createBookingEndpoint);
  await pressButton(/^Increase/);
  await pressButton('Book');

  await pressButton('Replace it with this');

  await screen.findByText('Booked');
  const { bookings } = await resident.apiClient.callEndpoint(getBookingOverviewEndpoint, {});
  expect(bookings).toMatchObject([{ endsAt: expect.stringContaining(addDays(date, 2)) }]);
});

test('booking any room of a group takes one of its free rooms', async () => {
  const laundry = { ...RESOURCE_PRESETS.laundry, groupName: 'Laundry' };
  const { resident, resource } = await createResidentAndResource({ ...laundry, name: 'Room 1' });
  await createTestResource(resident.association, { ...laundry, name: 'Room 2' });
  await renderApp(resident, `resources/${resource.id}?date=${date}`);

  await pressButton(/17:00–22:00.*2 free/);
  await pressButton('Book');

  expect(await screen.findByText('You have 1 of 2 bookings')).toBeOnTheScreen();
});

test('a booking that the board has cancelled shows the reason and no deadline', async () => {
  const { resident, resource } = await createResidentAndResource();
  const { id: bookingId } = await createTestBooking(resident, resource, startsAt);
  await resident.association.admin.apiClient.callEndpoint(cancelBookingAsAdminEndpoint, {
    bookingId,
    reason: 'Heater repair',
  });

  await renderApp(resident, `bookings/${bookingId}`);

  expect(await screen.findByText(/cancelled the booking. Heater repair/)).toBeOnTheScreen();
  expect(screen.queryByText('Cancel by')).toBeNull();
});

test('finishing a booking in progress frees the limit', async () => {
  const { resident, resource } = await createResidentAndResource({ schedule: ALL_DAY_SCHEDULE });
  await renderApp(resident, `resources/${resource.id}`);
  await pressButton(/00:00.*Free/);
  await pressButton('Book');
  await pressButton(/Mine/);

  await pressButton('Finish now');

  expect(await screen.findByText('You have 0 of 2 bookings')).toBeOnTheScreen();
});
