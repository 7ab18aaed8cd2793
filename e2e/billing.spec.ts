import { expect, test } from '@playwright/test';
import { createTestFeeInvoice } from '../apps/server/test/factories/fees.ts';
import { expectAccessible, openPreview, pressButton } from './preview.ts';

test('a resident pays the monthly fee on the test card page', async ({ page }) => {
  const { resident } = await createTestFeeInvoice();
  await openPreview(page, resident.email);
  await pressButton(page, /Monthly fee/);

  const popupEvent = page.waitForEvent('popup');
  await pressButton(page, /^Pay 4/);
  const cardPage = await popupEvent;
  await cardPage.getByText('Choose a test card').waitFor();
  await expectAccessible(cardPage);
  await expect(page.getByText('Payment not completed')).toBeHidden();
  await pressButton(cardPage, /Succeeds/);

  await expect(page.getByRole('button', { name: 'Show receipt' })).toBeVisible();
});
