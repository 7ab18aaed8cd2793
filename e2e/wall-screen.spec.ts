import { getBookingOverviewEndpoint } from '@brf/contract/modules/bookings';
import { expect, test } from '@playwright/test';
import { createTestNews } from '../apps/server/test/factories/forum.ts';
import { createTestResident } from '../apps/server/test/factories/members.ts';
import { openPreview, pressButton } from './preview.ts';
import { enterWallBooking, openWallScreen } from './wall-screen.ts';

test('the wall screen and a phone compete for one slot, and one wins', async ({
  page: wall,
  context,
}) => {
  const { resident, resource, credentials } = await openWallScreen(wall);
  const neighbour = await createTestResident(resident.association);
  const phone = await context.newPage();
  await openPreview(phone, neighbour.email, `resources/${resource.id}`);
  await pressButton(phone, 'Tomorrow 17:00–22:00 Free');
  await enterWallBooking(wall, credentials);

  await Promise.all([pressButton(wall, 'Book'), pressButton(phone, 'Book')]);

  const wallText = await wall.getByText(/The time is yours|just taken that time/).innerText();
  const phoneText = await phone.getByText(/^(Booked|Slot just taken)$/).innerText();
  const bookingCounts = await Promise.all(
    [resident, neighbour].map(async ({ apiClient }) => {
      const { bookings } = await apiClient.callEndpoint(getBookingOverviewEndpoint, {});
      return bookings.length;
    }),
  );
  expect([
    ['The time is yours', 'Slot just taken', 1, 0],
    ['Someone has just taken that time. Choose another one.', 'Booked', 0, 1],
  ]).toContainEqual([wallText, phoneText, ...bookingCounts]);
});

test('the wall screen signs out after 30 idle seconds', async ({ page }) => {
  await page.clock.install();
  const { credentials } = await openWallScreen(page);
  await enterWallBooking(page, credentials);
  await pressButton(page, 'Book');
  await page.getByText('The time is yours').waitFor();

  await page.clock.fastForward(30_000);

  await expect(page.getByRole('cell', { name: 'Booked' })).toBeVisible();
  await pressButton(page, 'My bookings');
  await expect(page.getByLabel('Apartment number')).toBeVisible();
});

test('the wall screen recovers from an outage, and shows what has changed', async ({
  page,
  context,
}) => {
  await page.clock.install();
  const { resident } = await openWallScreen(page);
  await context.setOffline(true);
  await page.clock.fastForward(5000);
  await expect(page.getByText('No connection')).toBeVisible();
  await createTestNews(resident.association, { title: 'New dryer', isOnWallScreen: true });

  await context.setOffline(false);
  await page.clock.fastForward(5000);

  await expect(page.getByText('New dryer')).toBeVisible();
  await expect(page.getByText('No connection')).toBeHidden();
});
