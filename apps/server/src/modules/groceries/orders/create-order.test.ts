import { expect, test } from 'vitest';
import {
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import { attachTestWebhook } from '../../../../test/external-services/supplier-webhooks.ts';
import {
  getTestInvoice,
  listTestInvoices,
  listTestLedgerEntries,
  startTestPayment,
  submitTestCard,
} from '../../../../test/factories/billing.ts';
import {
  createGroceryCustomer,
  createPaidGroceryOrder,
  createTestGroceryOrder,
  getTestGroceryOrder,
} from '../../../../test/factories/groceries.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { cancelOverdueOrdersJob } from '../jobs.ts';

const server = await setUpTestServer();

const FIRST_WINDOW = { windowStart: '2027-02-01T16:00:00.000Z' };
const AFTER_HOLD_TIME = '2027-02-01T08:10:30Z';

test('the total includes the delivery fee', async () => {
  const order = await createTestGroceryOrder(await createGroceryCustomer(), {
    mode: 'delivery',
    deliveryFeeOre: 4900,
  });

  expect(order).toMatchObject({ status: 'unpaid', totalOre: 12_100 });
});

test.each([
  ['an outdated price', { items: [{ sku: 'milk', quantity: 1, priceOre: 2000 }] }],
  ['a sold-out product', { items: [{ sku: 'saffron', quantity: 1, priceOre: 2500 }] }],
  ['an unknown product', { items: [{ sku: 'tea', quantity: 1, priceOre: 2500 }] }],
  ['an outdated delivery fee', { mode: 'delivery' as const, deliveryFeeOre: 0 }],
])('refuses a cart with %s', async (_title, fields) => {
  await expect(createTestGroceryOrder(await createGroceryCustomer(), fields)).rejects.toMatchObject(
    { code: 'GROCERY_CART_CHANGED' },
  );
});

test('refuses a window after its order deadline', async () => {
  const customer = await createGroceryCustomer();
  await setServerTime('2027-02-01T14:00:00Z');

  await expect(createTestGroceryOrder(customer, FIRST_WINDOW)).rejects.toMatchObject({
    code: 'GROCERY_WINDOW_UNAVAILABLE',
  });
});

test("of concurrent orders for a window's last capacity, one succeeds", async () => {
  const customer = await createGroceryCustomer(1);

  const results = await countResults(
    [1, 2, 3, 4].map(() => createTestGroceryOrder(customer, FIRST_WINDOW)),
  );

  expect(results).toEqual({ OK: 1, GROCERY_WINDOW_UNAVAILABLE: 3 });
});

test('a repeated request creates no second invoice', async () => {
  const customer = await createGroceryCustomer();
  const { id } = await createTestGroceryOrder(customer);

  await createTestGroceryOrder(customer, { id });

  expect(await listTestInvoices(customer.resident)).toHaveLength(1);
});

test('an unpaid order releases its capacity after 10 minutes', async () => {
  const customer = await createGroceryCustomer(1);
  await createTestGroceryOrder(customer, FIRST_WINDOW);

  await setServerTime(AFTER_HOLD_TIME);

  expect(await createTestGroceryOrder(customer, FIRST_WINDOW)).toMatchObject(FIRST_WINDOW);
});

test('an expired order is cancelled and its invoice voided', async () => {
  const customer = await createGroceryCustomer();
  const { id, invoiceId } = await createTestGroceryOrder(customer);

  await setServerTime(AFTER_HOLD_TIME);
  await runScheduledJob(cancelOverdueOrdersJob);

  expect(await getTestGroceryOrder(customer.resident, id)).toMatchObject({
    cancelReason: 'expired',
  });
  expect(await getTestInvoice(customer.resident, invoiceId)).toMatchObject({ status: 'void' });
});

test('a payment that succeeds after the hold is refunded', async () => {
  const customer = await createGroceryCustomer();
  const { invoiceId } = await createTestGroceryOrder(customer);
  const paymentUrl = await startTestPayment(customer.resident, invoiceId);

  await setServerTime(AFTER_HOLD_TIME);
  await submitTestCard(paymentUrl);
  await runJobs();

  expect(await listTestLedgerEntries(paymentUrl)).toContainEqual({
    type: 'refund',
    amountOre: 7200,
  });
});

test('the store cannot access an unpaid order', async () => {
  const customer = await createGroceryCustomer();
  const webhook = await attachTestWebhook(server, customer.store.id);

  const { id: orderId } = await createTestGroceryOrder(customer);

  expect(await webhook.listMessages(orderId)).toEqual([]);
  expect(
    await webhook.postUpdate({ type: 'grocery_order', orderId, status: 'packed' }),
  ).toMatchObject({ code: 'NOT_FOUND' });
});

test('the store receives a paid order', async () => {
  const customer = await createGroceryCustomer();
  const webhook = await attachTestWebhook(server, customer.store.id);

  const { orderId } = await createPaidGroceryOrder(customer);

  expect(await webhook.listMessages(orderId)).toMatchObject([
    {
      ...FIRST_WINDOW,
      mode: 'pickup',
      items: [
        { sku: 'milk', qty: 2 },
        { sku: 'bread', qty: 1 },
      ],
      contact: { name: 'Alva Sjöberg' },
    },
  ]);
});
