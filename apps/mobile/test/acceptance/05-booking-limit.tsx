import { addDays } from '@brf/contract/values/dates';
import { screen } from '@testing-library/react-native';
import {
  createResidentAndResource,
  createTestBooking,
} from '../../../server/test/factories/bookings.ts';
import { renderApp } from '../test-phone.tsx';
import { pressButton } from '../user-actions.ts';

test('a third booking is blocked with a message that names the limit of 2', async () => {
  const { resident, resource } = await createResidentAndResource({ maxActivePerHousehold: 2 });
  const date = addDays(new Date().toISOString().slice(0, 10), 3);
  await createTestBooking(resident, resource, `${date}T10:00:00Z`);
  await createTestBooking(resident, resource, `${date}T12:00:00Z`);
  await renderApp(resident, 'bookings');

  await pressButton(/Next free/);
  await pressButton('Book');

  expect(await screen.findByText(/The limit here is 2 per apartment/)).toBeOnTheScreen();
});
