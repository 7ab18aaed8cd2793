import {
  acceptQuoteEndpoint,
  cancelServiceOrderEndpoint,
} from '@brf/contract/modules/service-orders';
import { expect, test } from 'vitest';
import { setServerTime } from '../../../../test/clients/control-client.ts';
import { listTestInvoices, payTestInvoice } from '../../../../test/factories/billing.ts';
import { createTestResident } from '../../../../test/factories/members.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
  getTestServiceOrder,
  invoiceTestOrder,
} from '../../../../test/factories/service-orders.ts';
import { createTestService, submitOrderPage } from '../../../../test/factories/suppliers.ts';
import { countResults } from '../../../../test/results.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

const FULL_DEDUCTION = { expectedPayOre: 700_000 };
const REMAINING_DEDUCTION = { expectedPayOre: 900_000 };

/** The resident has used 49,000 kr of ROT, and `service` is 10,000 kr of labour. */
async function createCustomerNearLimit() {
  const customer = await createServiceCustomer({ deductionType: 'rot', priceOre: 16_333_333 });
  const largeOrder = await createTestServiceOrder(customer, { expectedPayOre: 11_433_333 });
  const service = await createTestService(customer.association, customer.supplier.id, {
    deductionType: 'rot',
    priceOre: 1_000_000,
  });
  return { ...customer, service, largeOrder };
}

test('a lowered deduction refuses the order and states the new price', async () => {
  const customer = await createCustomerNearLimit();

  await expect(createTestServiceOrder(customer, FULL_DEDUCTION)).rejects.toMatchObject({
    code: 'SERVICE_PRICE_CHANGED',
    details: { deductionOre: 100_000, payOre: 900_000 },
  });
});

test('of two concurrent orders, only one gets the last 1,000 kr', async () => {
  const customer = await createCustomerNearLimit();

  const results = await countResults(
    [1, 2].map(() => createTestServiceOrder(customer, REMAINING_DEDUCTION)),
  );

  expect(results).toEqual({ OK: 1, SERVICE_PRICE_CHANGED: 1 });
});

test('of two quotes accepted concurrently, 1,000 kr is deducted in total', async () => {
  const { association, resident, supplier } = await createCustomerNearLimit();
  const service = await createTestService(association, supplier.id, {
    deductionType: 'rot',
    priceOre: null,
  });
  const orders = await Promise.all([1, 2].map(() => createTestServiceOrder({ resident, service })));
  for (const { id } of orders) {
    await submitOrderPage(supplier, id, { status: 'quoted', gross: '10 000' });
  }

  await countResults(
    orders.map(({ id }) =>
      resident.apiClient.callEndpoint(acceptQuoteEndpoint, { orderId: id, ...REMAINING_DEDUCTION }),
    ),
  );

  const results = await Promise.all(orders.map(({ id }) => getTestServiceOrder(resident, id)));
  expect(
    Object.fromEntries(results.map(({ status, price }) => [status, price?.deductionOre])),
  ).toEqual({
    accepted: 100_000,
    quoted: 0,
  });
});

test('an order that is done counts towards the limit', async () => {
  const customer = await createCustomerNearLimit();
  await setServerTime('2027-02-08T12:00:00Z');
  await invoiceTestOrder(customer.supplier, customer.largeOrder.id);

  const order = await createTestServiceOrder(customer, REMAINING_DEDUCTION);

  expect(order.price?.deductionOre).toBe(100_000);
});

test('a paid order counts towards the limit', async () => {
  const customer = await createCustomerNearLimit();
  await setServerTime('2027-02-08T12:00:00Z');
  await invoiceTestOrder(customer.supplier, customer.largeOrder.id);
  const [invoice] = await listTestInvoices(customer.resident);
  await payTestInvoice(customer.resident, invoice.id);

  const order = await createTestServiceOrder(customer, REMAINING_DEDUCTION);

  expect(order.price?.deductionOre).toBe(100_000);
});

test('a cancelled order releases its deduction', async () => {
  const customer = await createCustomerNearLimit();
  await customer.resident.apiClient.callEndpoint(cancelServiceOrderEndpoint, {
    orderId: customer.largeOrder.id,
  });

  const order = await createTestServiceOrder(customer, FULL_DEDUCTION);

  expect(order.price?.deductionOre).toBe(300_000);
});

test.each([
  ['year', { preferredDate: '2028-01-10' }],
  ['ID number', { personalIdNumber: '850101+2382' }],
])('another %s has a limit of its own', async (_title, fields) => {
  const customer = await createCustomerNearLimit();

  const order = await createTestServiceOrder(customer, { ...FULL_DEDUCTION, ...fields });

  expect(order.price?.deductionOre).toBe(300_000);
});

test('the same ID number has a separate limit for another user', async () => {
  const { association, service } = await createCustomerNearLimit();
  const resident = await createTestResident(association);

  const order = await createTestServiceOrder({ resident, service }, FULL_DEDUCTION);

  expect(order.price?.deductionOre).toBe(300_000);
});
