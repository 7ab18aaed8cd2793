import { confirmSaleDeliveryEndpoint } from '@brf/contract/modules/marketplace/sales';
import { previewMoveOutEndpoint } from '@brf/contract/workflows/move-out';
import { expect, test } from 'vitest';
import { listMails, runJobs } from '../../../test/clients/control-client.ts';
import {
  createAdvancedGroceryOrder,
  getTestGroceryOrder,
} from '../../../test/factories/groceries.ts';
import { createTestPaidSale, getTestSale } from '../../../test/factories/marketplace.ts';
import type { TestResident } from '../../../test/factories/members.ts';
import { scheduleTestMoveOut } from '../../../test/factories/move-out.ts';
import {
  createServiceCustomer,
  createTestServiceOrder,
  getTestServiceOrder,
} from '../../../test/factories/service-orders.ts';
import { listSupplierMails } from '../../../test/factories/suppliers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

function previewMoveOut({ association, apartment }: TestResident) {
  return association.admin.apiClient.callEndpoint(previewMoveOutEndpoint, {
    apartmentId: apartment.id,
    moveOutDate: '2027-02-05',
  });
}

test('the preview counts only the orders after the move-out', async () => {
  const customer = await createServiceCustomer();
  await createTestServiceOrder(customer, { preferredDate: '2027-02-03' });
  await createTestServiceOrder(customer, { preferredDate: '2027-02-08' });

  expect(await previewMoveOut(customer.resident)).toMatchObject({ orderCount: 1 });
});

test('the preview counts a paid purchase', async () => {
  const { neighbour } = await createTestPaidSale();

  expect(await previewMoveOut(neighbour)).toMatchObject({ tradeCount: 1 });
});

test('a move-out cancels a single service order, and notifies the supplier', async () => {
  const customer = await createServiceCustomer();
  const { id } = await createTestServiceOrder(customer);

  await scheduleTestMoveOut(customer.resident);

  expect(await getTestServiceOrder(customer.resident, id)).toMatchObject({ status: 'cancelled' });
  expect(await listSupplierMails(customer.supplier, 'Kunden har lämnat')).toHaveLength(1);
});

test('a move-out refunds an unpacked grocery order', async () => {
  const { resident, orderId } = await createAdvancedGroceryOrder([]);

  await scheduleTestMoveOut(resident);

  expect(await getTestGroceryOrder(resident, orderId)).toMatchObject({
    cancelReason: 'membership_ended',
    refunds: [{ amountOre: 7200 }],
  });
});

test('a former resident can complete a paid purchase', async () => {
  const { neighbour, saleId } = await createTestPaidSale();
  await scheduleTestMoveOut(neighbour);

  await neighbour.apiClient.callEndpoint(confirmSaleDeliveryEndpoint, { saleId });

  expect(await getTestSale(neighbour, saleId)).toMatchObject({ status: 'completed' });
});

test('a former resident is e-mailed when the buyer completes their sale', async () => {
  const { owner, neighbour, saleId } = await createTestPaidSale();
  await scheduleTestMoveOut(owner);
  await runJobs();
  const earlierMails = await listMails(owner.email);

  await neighbour.apiClient.callEndpoint(confirmSaleDeliveryEndpoint, { saleId });
  await runJobs();

  const mails = await listMails(owner.email);
  expect(mails.slice(earlierMails.length)).toMatchObject([
    { text: expect.stringContaining('Bookcase') },
  ]);
});
