import { expect, test } from '@playwright/test';
import { createTestResident } from '../apps/server/test/factories/members.ts';
import { fillField, openPreview, pressButton } from './preview.ts';

test('a resident adds a phone number and shows it in Contacts', async ({ page, context }) => {
  const resident = await createTestResident();
  const adminPage = await context.newPage();
  await openPreview(adminPage, resident.association.admin.email, 'contacts');
  await openPreview(page, resident.email, 'me/visibility');

  await pressButton(page, 'Add a phone number');
  await fillField(page, 'Phone number', '0701234567');
  await pressButton(page, 'Save');
  await page.getByRole('switch', { name: 'Show my phone number' }).click();
  await page.getByRole('switch', { name: 'List me in Contacts' }).click();

  await expect(adminPage.getByText('070-123 45 67')).toBeVisible();
});
