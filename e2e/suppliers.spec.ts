import { createSupplierEndpoint } from '@brf/contract/core/suppliers';
import { addDays } from '@brf/contract/values/dates';
import { expect, test } from '@playwright/test';
import {
  createGroceryCustomer,
  createPaidGroceryOrder,
  getTestGroceryOrder,
} from '../apps/server/test/factories/groceries.ts';
import { createTestAssociation } from '../apps/server/test/factories/members.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
  getTestServiceOrder,
} from '../apps/server/test/factories/service-orders.ts';
import {
  createSupplierInput,
  getOrderPageUrl,
  getSupplierPageUrl,
} from '../apps/server/test/factories/suppliers.ts';
import { expectAccessible, fillField, pressButton } from './preview.ts';

async function createQuoteRequest() {
  const customer = await createServiceCustomer({ priceOre: null, deductionType: 'rot' });
  const preferredDate = addDays(new Date().toISOString().slice(0, 10), 7);
  const { id } = await createTestServiceOrder(customer, { preferredDate });
  return {
    pageUrl: await getOrderPageUrl(customer.supplier, id),
    getOrder: () => getTestServiceOrder(customer.resident, id),
  };
}

test('a supplier completes onboarding from its e-mail', async ({ page }) => {
  const { admin } = await createTestAssociation();
  const supplier = await admin.apiClient.callEndpoint(
    createSupplierEndpoint,
    createSupplierInput(),
  );
  await page.goto(await getSupplierPageUrl(supplier, '/onboarding/'));

  await pressButton(page, 'Register');
  await pressButton(page, 'Complete onboarding');

  await expect(page.getByRole('status')).toContainText('Registration is complete');
});

test('a supplier quotes from the order page', async ({ page }) => {
  const { pageUrl, getOrder } = await createQuoteRequest();
  await page.goto(pageUrl);
  await expectAccessible(page);

  await fillField(page, 'Price including VAT, before deduction (kr)', '4 800');
  await fillField(page, 'Of which labour (kr)', '3600,00');
  await pressButton(page, 'Send quote');

  await expect(page.getByRole('alert')).toContainText('Saved');
  expect(await getOrder()).toMatchObject({ status: 'quoted', price: { payOre: 372_000 } });
});

test('a store reports a missing item, and a reload refunds nothing more', async ({ page }) => {
  const customer = await createGroceryCustomer();
  const { orderId } = await createPaidGroceryOrder(customer);
  await page.goto(await getOrderPageUrl(customer.store, orderId));

  await page.getByText('Is anything missing?').click();
  await page.getByLabel('Number missing: Milk 1.5 l').fill('1');
  await pressButton(page, 'Mark as packed');
  await expect(page.getByRole('heading')).toContainText('Packed');
  await page.reload();

  expect(await getTestGroceryOrder(customer.resident, orderId)).toMatchObject({
    refunds: [{ amountOre: 2100 }],
  });
  await expectAccessible(page);
});

test.describe('in Swedish', () => {
  test.use({ locale: 'sv' });

  test('a supplier declines an order', async ({ page }) => {
    const { pageUrl, getOrder } = await createQuoteRequest();
    await page.goto(pageUrl);

    await page.getByText('Kan ni inte ta beställningen?').click();
    await pressButton(page, 'Tacka nej');

    await expect(page.getByRole('heading')).toContainText('Avbokad');
    expect(await getOrder()).toMatchObject({ status: 'cancelled' });
  });
});
