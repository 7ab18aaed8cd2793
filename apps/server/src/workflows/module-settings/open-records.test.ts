import { listOpenRecordsEndpoint } from '@brf/contract/workflows/module-settings';
import { expect, test } from 'vitest';
import {
  createAdvancedGroceryOrder,
  getTestGroceryOrder,
} from '../../../test/factories/groceries.ts';
import { setTestModuleEnabled } from '../../../test/factories/members.ts';
import {
  createInvoicedServiceOrder,
  createServiceCustomer,
  createTestServiceOrder,
  disputeTestServiceOrder,
  getTestServiceOrder,
} from '../../../test/factories/service-orders.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { guardMemberWrite } from '../../core/accounts/member-writes.ts';

const server = await setUpTestServer();

test('the preview counts the open visits and their series', async () => {
  const customer = await createServiceCustomer();
  await createTestServiceOrder(customer, { intervalWeeks: 1 });

  const records = await customer.association.admin.apiClient.callEndpoint(listOpenRecordsEndpoint, {
    module: 'service-orders',
  });

  expect(records).toEqual([
    { kind: 'service_order', recordCount: 2, isBlocking: false },
    { kind: 'service_series', recordCount: 1, isBlocking: false },
  ]);
});

test('disabling Services cancels an order and ends its series', async () => {
  const customer = await createServiceCustomer();
  const { id } = await createTestServiceOrder(customer, { intervalWeeks: 1 });

  await setTestModuleEnabled(customer.association.admin, 'service-orders', false);

  expect(await getTestServiceOrder(customer.resident, id)).toMatchObject({
    cancelReason: 'module_disabled',
    isSeriesActive: false,
  });
});

test('accepted work blocks the change from its date', async () => {
  const customer = await createServiceCustomer();
  await createTestServiceOrder(customer, { preferredDate: '2027-02-01' });

  await expect(
    setTestModuleEnabled(customer.association.admin, 'service-orders', false),
  ).rejects.toMatchObject({ code: 'MODULE_IN_USE' });
});

test('an invoice can be disputed while Services is disabled', async () => {
  const { association, resident, orderId } = await createInvoicedServiceOrder();
  await setTestModuleEnabled(association.admin, 'service-orders', false);

  await disputeTestServiceOrder(resident, orderId);

  expect(await getTestServiceOrder(resident, orderId)).toMatchObject({ status: 'disputed' });
});

test('disabling Groceries refunds an unpacked order', async () => {
  const { association, resident, orderId } = await createAdvancedGroceryOrder(['acknowledged']);

  await setTestModuleEnabled(association.admin, 'groceries', false);

  expect(await getTestGroceryOrder(resident, orderId)).toMatchObject({
    cancelReason: 'module_disabled',
    refunds: [{ amountOre: 7200 }],
  });
});

test('a packed order blocks the change', async () => {
  const { association } = await createAdvancedGroceryOrder(['packed']);

  await expect(setTestModuleEnabled(association.admin, 'groceries', false)).rejects.toMatchObject({
    code: 'MODULE_IN_USE',
  });
});

test('a write that was authorised before its module was disabled is refused', async () => {
  const { association, resident } = await createServiceCustomer();
  const actor = { associationId: association.id, membershipId: resident.membershipId };
  await setTestModuleEnabled(association.admin, 'service-orders', false);

  const write = guardMemberWrite(actor, 'service-orders', () =>
    server.dependencies.database
      .transaction()
      .execute((transaction) => transaction.selectFrom('serviceOrders').select('id').execute()),
  );

  await expect(write).rejects.toMatchObject({ code: 'MODULE_DISABLED' });
});
