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

for (const { presetName, hours } of [
  { presetName: 'Laundry room', hours: '17:00–22:00' },
  { presetName: 'Sauna', hours: '12:00–14:00' },
]) {
  test(`the preset ${presetName} can be booked ${hours}`, async ({ page }) => {
    await createAndOpenResource(page, presetName);

    await page.getByRole('radio').nth(1).click();
    await pressButton(page, `${hours} Free`);
    await pressButton(page, 'Book');

    await expect(page.getByRole('button', { name: `${hours} Mine` })).toBeVisible();
  });
}

test('the guest apartment can be booked for two nights', async ({ page }) => {
  await createAndOpenResource(page, 'Guest apartment');

  await pressButton(page, 'Next month');
  await pressButton(page, /^10 .*Free/);
  await pressButton(page, 'Increase: Number of nights');
  await pressButton(page, 'Book');

  await expect(page.getByRole('button', { name: /, Mine$/ })).toHaveCount(2);
});
