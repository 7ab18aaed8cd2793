import { expect, test } from '@playwright/test';
import { createTestFeeInvoice } from '../apps/server/test/factories/fees.ts';
import { createTestUser } from '../apps/server/test/factories/members.ts';
import { fillField, openPreview, pressButton } from './preview.ts';

test("a sale moves access and next month's fee from the seller to the buyer", async ({
  page,
  context,
}) => {
  const { resident: seller, admin } = await createTestFeeInvoice();
  const sellerPage = await context.newPage();
  await openPreview(sellerPage, seller.email);
  await openPreview(page, admin.email, `admin/apartments/${seller.apartment.id}`);

  await pressButton(page, 'Register a move-out');
  await pressButton(page, /The next household takes over/);
  await page.locator('input[type=date]').fill(new Date().toISOString().slice(0, 10));
  await pressButton(page, 'Register');
  await page.getByText('Invite code for the buyer').waitFor();
  const buyerPage = await context.newPage();
  await openPreview(buyerPage, (await createTestUser()).email);
  await fillField(
    buyerPage,
    'Invite code',
    await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText(),
  );
  await fillField(buyerPage, 'Apartment number', seller.apartment.apartmentNumber);
  await pressButton(buyerPage, 'Join');

  await expect(buyerPage.getByText('4 200,00 kr')).toBeVisible();
  await expect(sellerPage.getByText(/You no longer live in/)).toBeVisible();
});
