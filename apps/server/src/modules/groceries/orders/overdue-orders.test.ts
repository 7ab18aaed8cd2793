import { groceryOrderStatusSchema, type GroceryOrderStatus } from '@brf/contract/modules/groceries';
import { expect, test } from 'vitest';
import {
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import {
  createAdvancedGroceryOrder,
  createGroceryCustomer,
  createTestGroceryOrder,
  disputeTestGroceryOrder,
  getTestGroceryOrder,
} from '../../../../test/factories/groceries.ts';
import type { TestResident } from '../../../../test/factories/members.ts';
import { listSupplierMails, submitOrderPage } from '../../../../test/factories/suppliers.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { cancelOverdueOrdersJob } from '../jobs.ts';

await setUpTestServer();

const WINDOW_END = '2027-02-01T18:00:00Z';

async function createDisputedOrder(statuses: string[]) {
  const order = await createAdvancedGroceryOrder(statuses);
  await setServerTime(WINDOW_END);
  await disputeTestGroceryOrder(order.resident, order.orderId);
  return order;
}

const createOrderByStatus: Record<
  GroceryOrderStatus,
  () => Promise<{ resident: TestResident; orderId: string }>
> = {
  async unpaid() {
    const customer = await createGroceryCustomer();
    return { ...customer, orderId: (await createTestGroceryOrder(customer)).id };
  },
  placed: () => createAdvancedGroceryOrder([]),
  acknowledged: () => createAdvancedGroceryOrder(['acknowledged']),
  packed: () => createAdvancedGroceryOrder(['packed']),
  out: () =>
    createAdvancedGroceryOrder(['packed', 'out'], { mode: 'delivery', deliveryFeeOre: 4900 }),
  ready: () => createAdvancedGroceryOrder(['packed', 'ready']),
  disputed: () => createDisputedOrder(['packed']),
  completed: () => createAdvancedGroceryOrder(['packed', 'ready', 'completed']),
  cancelled: () => createAdvancedGroceryOrder(['cancelled']),
};

const refunds = [{ status: 'succeeded', amountOre: 7200 }];
const outcomes: Record<GroceryOrderStatus, object> = {
  unpaid: { cancelReason: 'expired', refunds: [] },
  placed: { cancelReason: 'unacknowledged', refunds },
  acknowledged: { cancelReason: 'undelivered', refunds },
  packed: { cancelReason: 'undelivered', refunds },
  out: { cancelReason: 'undelivered', refunds: [{ status: 'succeeded', amountOre: 12_100 }] },
  ready: { cancelReason: 'undelivered', refunds },
  disputed: { cancelReason: 'undelivered', refunds },
  completed: { status: 'completed', refunds: [] },
  cancelled: { cancelReason: 'rejected', refunds },
};

async function runJobAt(time: string) {
  await setServerTime(time);
  await runScheduledJob(cancelOverdueOrdersJob);
  await runJobs();
}

test.each(groceryOrderStatusSchema.options)(
  'the outcome of a %s order if nobody acts',
  async (status) => {
    const { resident, orderId } = await createOrderByStatus[status]();

    await runJobAt('2027-02-02T18:00:00Z');
    await runJobAt('2027-02-05T18:01:00Z');

    expect(await getTestGroceryOrder(resident, orderId)).toMatchObject(outcomes[status]);
  },
);

test('a store is reminded before the refund, however old the order is', async () => {
  const { resident, store, orderId } = await createAdvancedGroceryOrder(['packed']);

  await runJobAt('2027-03-20T12:00:00Z');

  expect(await listSupplierMails(store, 'Utan svar')).toHaveLength(1);
  expect(await getTestGroceryOrder(resident, orderId)).toMatchObject({ status: 'packed' });
});

test('non-delivery cannot be reported before the window has ended', async () => {
  const { resident, orderId } = await createAdvancedGroceryOrder(['packed']);

  await expect(disputeTestGroceryOrder(resident, orderId)).rejects.toMatchObject({
    code: 'ORDER_TRANSITION_INVALID',
  });
});

test('a store that answers a report keeps the payment', async () => {
  const { resident, store, orderId } = await createDisputedOrder(['packed', 'ready', 'completed']);

  await submitOrderPage(store, orderId, { status: 'completed', message: 'Collected at 18:10' });
  await runJobAt('2027-02-10T12:00:00Z');

  expect(await getTestGroceryOrder(resident, orderId)).toMatchObject({
    status: 'completed',
    refunds: [],
    messages: [{ author: 'resident' }, { body: 'Collected at 18:10' }],
  });
});
