import { screen, waitFor } from '@testing-library/react-native';
import { createTestNews } from '../../../../server/test/factories/forum.ts';
import { createTestResident } from '../../../../server/test/factories/members.ts';
import {
  scheduleTestMoveOut,
  sellTestApartment,
} from '../../../../server/test/factories/move-out.ts';
import { setUpServer } from '../../../test/set-up-server.ts';
import { renderApp, waitUntilStored } from '../../../test/test-phone.tsx';
import { pressButton } from '../../../test/user-actions.ts';

setUpServer();

test('a move-out erases the cached data and files', async () => {
  const seller = await createTestResident();
  await createTestNews(seller.association, { title: 'Cached headline' });
  const phone = await renderApp(seller);
  phone.files.createFile('Statutes.pdf', 'Content');
  await waitUntilStored(phone, 'Cached headline');

  await scheduleTestMoveOut(seller, '2021-01-01');

  await screen.findByText(/You no longer live in/);
  expect(phone.files.contentsByUri.size).toBe(0);
  await waitFor(() => expect(phone.getStoredText()).not.toContain('Cached headline'));
});

test('a person who has left keeps only Me and Payments', async () => {
  await renderApp(await createTestResident(), 'household');

  await pressButton('Leave the household');

  await screen.findByText(/You no longer live in/);
  expect(screen.getByRole('button', { name: 'Payments' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Home|Forum|Bookings)$/)).not.toBeOnTheScreen();
});

test('shows the move-in date to a buyer who joins before it', async () => {
  const buyer = await sellTestApartment(await createTestResident(), '2099-03-01');

  await renderApp(buyer);

  expect(await screen.findByText('You have joined')).toBeOnTheScreen();
  expect(screen.getByText(/Opens on 1\sMar\s2099/)).toBeOnTheScreen();
});

test('an admin undoes a scheduled move-out', async () => {
  const seller = await createTestResident();
  await scheduleTestMoveOut(seller, '2099-01-01');
  await renderApp(seller.association.admin, `admin/apartments/${seller.apartment.id}`);

  await pressButton('Undo the move-out');

  expect(await screen.findByText(seller.name)).toBeOnTheScreen();
});
