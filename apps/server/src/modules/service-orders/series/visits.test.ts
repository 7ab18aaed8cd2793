import { removeSupplierEndpoint } from '@brf/contract/core/suppliers';
import {
  cancelServiceOrderEndpoint,
  endServiceSeriesEndpoint,
} from '@brf/contract/modules/service-orders';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../../test/clients/control-client.ts';
import { attachTestWebhook } from '../../../../test/external-services/supplier-webhooks.ts';
import { listTestInvoices } from '../../../../test/factories/billing.ts';
import type { TestResident } from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
  invoiceTestOrder,
  listTestServiceOrders,
} from '../../../../test/factories/service-orders.ts';
import { listSupplierMails, submitOrderPage } from '../../../../test/factories/suppliers.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { orderDueVisitsJob } from '../jobs.ts';

const server = await setUpTestServer();

/** The first visit is on 8 February and the second on 15 February. */
async function createWeeklySeries() {
  const customer = await createServiceCustomer();
  const firstOrder = await createTestServiceOrder(customer, { intervalWeeks: 1 });
  const [secondVisit] = await listTestServiceOrders(customer.resident);
  return { ...customer, firstOrder, secondVisit };
}

/** Runs the daily job on `date`, and returns the status of each visit by its date. */
async function planVisits(resident: TestResident, date: string) {
  await setServerTime(`${date}T08:00:00Z`);
  await runScheduledJob(orderDueVisitsJob);
  const orders = await listTestServiceOrders(resident);
  return Object.fromEntries(orders.map(({ preferredDate, status }) => [preferredDate, status]));
}

test.each([
  [1, ['2027-03-08', '2027-03-01', '2027-02-22', '2027-02-15', '2027-02-08']],
  [2, ['2027-03-08', '2027-02-22', '2027-02-08']],
  [4, ['2027-03-08', '2027-02-08']],
] as const)(
  'visits %i weeks apart are ordered two weeks ahead',
  async (intervalWeeks, expectedDates) => {
    const customer = await createServiceCustomer();
    await createTestServiceOrder(customer, { intervalWeeks });

    expect(Object.keys(await planVisits(customer.resident, '2027-02-22'))).toEqual(expectedDates);
  },
);

test('a later visit cites the first order instead of the ID number', async () => {
  const { supplier, firstOrder, secondVisit } = await createWeeklySeries();
  const webhook = await attachTestWebhook(server, supplier.id);

  const [message] = await webhook.listMessages(secondVisit.id);

  expect(message).toMatchObject({ status: 'accepted', firstOrderId: firstOrder.id });
  expect(message).not.toHaveProperty('personalIdNumber');
});

test('each visit gets its own invoice', async () => {
  const { resident, supplier, firstOrder, secondVisit } = await createWeeklySeries();

  await setServerTime('2027-02-15T12:00:00Z');
  await invoiceTestOrder(supplier, secondVisit.id);
  await invoiceTestOrder(supplier, firstOrder.id);

  expect(await listTestInvoices(resident)).toMatchObject([
    { amountOre: 50_000 },
    { amountOre: 50_000 },
  ]);
});

test('the series continues after a skipped visit', async () => {
  const { resident, secondVisit } = await createWeeklySeries();

  await resident.apiClient.callEndpoint(cancelServiceOrderEndpoint, { orderId: secondVisit.id });

  expect(await planVisits(resident, '2027-02-08')).toEqual({
    '2027-02-08': 'accepted',
    '2027-02-15': 'cancelled',
    '2027-02-22': 'accepted',
  });
});

test('a resident cannot cancel accepted work on its date', async () => {
  const { resident, firstOrder } = await createWeeklySeries();
  await setServerTime('2027-02-08T06:00:00Z');

  const request = resident.apiClient.callEndpoint(cancelServiceOrderEndpoint, {
    orderId: firstOrder.id,
  });

  await expect(request).rejects.toMatchObject({ code: 'ORDER_TRANSITION_INVALID' });
});

test('ending the series cancels the visits after today and orders no more', async () => {
  const { resident, secondVisit } = await createWeeklySeries();
  await setServerTime('2027-02-08T12:00:00Z');

  await resident.apiClient.callEndpoint(endServiceSeriesEndpoint, { orderId: secondVisit.id });

  expect(await planVisits(resident, '2027-02-20')).toEqual({
    '2027-02-08': 'accepted',
    '2027-02-15': 'cancelled',
  });
});

test('a supplier that declines the first visit keeps the series', async () => {
  const { resident, supplier, firstOrder } = await createWeeklySeries();

  await submitOrderPage(supplier, firstOrder.id, { status: 'cancelled' });

  expect(await planVisits(resident, '2027-02-08')).toEqual({
    '2027-02-08': 'cancelled',
    '2027-02-15': 'accepted',
    '2027-02-22': 'accepted',
  });
});

test('the supplier is notified of an ended series that has no open visit', async () => {
  const customer = await createServiceCustomer();
  const { id: orderId } = await createTestServiceOrder(customer, {
    preferredDate: '2027-02-01',
    intervalWeeks: 4,
  });

  await customer.resident.apiClient.callEndpoint(endServiceSeriesEndpoint, { orderId });

  expect((await listSupplierMails(customer.supplier, orderId)).at(-1)?.subject).toBe(
    'Serien är avslutad: Home cleaning, 1 februari 2027',
  );
});

test('a supplier can decline the whole series', async () => {
  const { resident, supplier, firstOrder } = await createWeeklySeries();

  await submitOrderPage(supplier, firstOrder.id, { status: 'cancelled', scope: 'series' });

  expect(await planVisits(resident, '2027-02-20')).toEqual({
    '2027-02-08': 'cancelled',
    '2027-02-15': 'cancelled',
  });
});

test('a visit whose deduction the limit lowers waits for acceptance', async () => {
  const customer = await createServiceCustomer({ priceOre: 10_000_000 });

  await createTestServiceOrder(customer, { intervalWeeks: 1, expectedPayOre: 5_000_000 });

  expect(await listTestServiceOrders(customer.resident)).toMatchObject([
    { status: 'quoted' },
    { status: 'accepted' },
  ]);
});

test('the resident is notified when the series ends because the supplier is removed', async () => {
  const { association, resident, supplier } = await createWeeklySeries();
  await association.admin.apiClient.callEndpoint(removeSupplierEndpoint, {
    supplierId: supplier.id,
  });

  const visits = await planVisits(resident, '2027-02-08');

  expect(visits).not.toHaveProperty('2027-02-22');
  expect(await listTestNotifications(resident)).toMatchObject([
    { title: 'Your recurring order has ended' },
  ]);
});
