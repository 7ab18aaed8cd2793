import { cancelGroceryOrderEndpoint } from '@brf/contract/modules/groceries';
import { expect, test } from 'vitest';
import {
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import { attachTestWebhook } from '../../../../test/external-services/supplier-webhooks.ts';
import { listTestLedgerEntries } from '../../../../test/factories/billing.ts';
import {
  createGroceryCustomer,
  createPaidGroceryOrder,
} from '../../../../test/factories/groceries.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { cancelOverdueOrdersJob } from '../jobs.ts';

const server = await setUpTestServer();

const FULL_REFUND = { type: 'refund', amountOre: 12_100 };
const MILK_REFUND = { type: 'refund', amountOre: 2100 };
const ONE_MILK = [{ sku: 'milk', qty: 1 }];

async function createPlacedOrder() {
  const customer = await createGroceryCustomer();
  const webhook = await attachTestWebhook(server, customer.store.id);
  const { orderId, paymentUrl } = await createPaidGroceryOrder(customer, {
    mode: 'delivery',
    deliveryFeeOre: 4900,
  });
  return {
    postStatus: (status: string, missingItems?: object[]) =>
      webhook.postUpdate({ type: 'grocery_order', orderId, status, missingItems }),
    cancelOrder: () =>
      customer.resident.apiClient.callEndpoint(cancelGroceryOrderEndpoint, { orderId }),
    listMessages: () => webhook.listMessages(orderId),
    /** Returns the provider's ledger entries after the charge. */
    listTransfers: async () => {
      await runJobs();
      return (await listTestLedgerEntries(paymentUrl)).slice(1);
    },
  };
}

test('a missing item is refunded once, however often it is reported', async () => {
  const { postStatus, listTransfers } = await createPlacedOrder();

  await Promise.all([postStatus('packed', ONE_MILK), postStatus('packed', ONE_MILK)]);
  await postStatus('out', ONE_MILK);

  expect(await listTransfers()).toEqual([MILK_REFUND]);
});

test('completing an order with a direct charge sends no payout', async () => {
  const { postStatus, listTransfers } = await createPlacedOrder();
  await postStatus('packed', ONE_MILK);
  await postStatus('out');

  await postStatus('completed');

  expect(await listTransfers()).toEqual([MILK_REFUND]);
});

test('an order with every item missing is refunded with its delivery fee', async () => {
  const { postStatus, listTransfers } = await createPlacedOrder();

  await postStatus('packed', [
    { sku: 'milk', qty: 2 },
    { sku: 'bread', qty: 1 },
  ]);

  expect(await listTransfers()).toEqual([FULL_REFUND]);
});

test.each([
  { sku: 'milk', qty: 3 },
  { sku: 'tea', qty: 1 },
])('the missing item %o is refused', async (item) => {
  const { postStatus } = await createPlacedOrder();

  expect(await postStatus('packed', [item])).toMatchObject({ code: 'GROCERY_ITEM_INVALID' });
});

test('a delivery cannot become ready for pickup', async () => {
  const { postStatus } = await createPlacedOrder();
  await postStatus('packed');

  expect(await postStatus('ready')).toMatchObject({
    details: { allowedStatuses: ['out', 'cancelled'] },
  });
});

test('a rejected order is refunded in full', async () => {
  const { postStatus, listTransfers } = await createPlacedOrder();

  await postStatus('cancelled');

  expect(await listTransfers()).toEqual([FULL_REFUND]);
});

test('an order cancelled before packing is refunded in full, and the store is notified', async () => {
  const { postStatus, cancelOrder, listTransfers, listMessages } = await createPlacedOrder();
  await runJobs();
  await postStatus('acknowledged');

  await cancelOrder();

  expect(await listTransfers()).toEqual([FULL_REFUND]);
  expect(await listMessages()).toMatchObject([{ status: 'placed' }, { status: 'cancelled' }]);
});

test('a packed order cannot be cancelled', async () => {
  const { postStatus, cancelOrder } = await createPlacedOrder();
  await postStatus('packed');

  await expect(cancelOrder()).rejects.toMatchObject({ code: 'ORDER_TRANSITION_INVALID' });
});

test('only an unacknowledged order is refunded when its window starts', async () => {
  const unacknowledgedOrder = await createPlacedOrder();
  const acknowledgedOrder = await createPlacedOrder();
  await acknowledgedOrder.postStatus('acknowledged');

  await setServerTime('2027-02-01T16:00:00Z');
  await runScheduledJob(cancelOverdueOrdersJob);

  expect(await unacknowledgedOrder.listTransfers()).toEqual([FULL_REFUND]);
  expect(await acknowledgedOrder.listTransfers()).toEqual([]);
});
