import { expect, test, type Page } from '@playwright/test';
import {
  createTestAssociation,
  createTestResidentAdmin,
} from '../apps/server/test/factories/members.ts';
import { openPreview, pressButton } from './preview.ts';

async function createAndOpenResource(page: Page, presetName: string) {
  const admin = await createTestResidentAdmin(await createTestAssociation());
  await openPreview(page, admin.email, 'bookings');
  await pressButton(page, 'Add resource');
  await pressButton(page, presetName);
  await pressButton(page, 'Save');
  await pressButton(page, /Show times/);
}

test('the laundry preset can be booked in the week view', async ({ page }) => {
  await createAndOpenResource(page, 'Laundry room');

  await pressButton(page, 'Tomorrow 17:00–22:00 Free');
  await pressButton(page, 'Book');

  await expect(page.getByRole('button', { name: 'Tomorrow 17:00–22:00 Mine' })).toBeVisible();
});

test('the sauna preset can be booked in the day grid', async ({ page }) => {
  await createAndOpenResource(page, 'Sauna');

  await page.getByRole('radio').nth(1).click();
  await pressButton(page, '12:00–14:00 Free');
  await pressButton(page, 'Book');

  await expect(page.getByRole('button', { name: '12:00–14:00 Mine' })).toBeVisible();
});

test('the guest apartment can be booked for two nights', async ({ page }) => {
  await createAndOpenResource(page, 'Guest apartment');

  await pressButton(page, 'Next month');
  await pressButton(page, /^10 .*Free/);
  await pressButton(page, 'Increase: Number of nights');
  await pressButton(page, 'Book');

  await expect(page.getByRole('button', { name: /, Mine$/ })).toHaveCount(2);
});
