import { expect, test } from 'vitest';
import {
  completeTestPayment,
  listTestInvoices,
  sendTestChargeEvent,
} from '../../../test/factories/billing.ts';
import {
  createAdvancedGroceryOrder,
  getTestGroceryOrder,
} from '../../../test/factories/groceries.ts';
import {
  createInvoicedServiceOrder,
  getTestServiceOrder,
} from '../../../test/factories/service-orders.ts';
import { listSupplierMails } from '../../../test/factories/suppliers.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('a charged-back grocery order is cancelled, and the store is notified', async () => {
  const { resident, store, orderId, paymentUrl } = await createAdvancedGroceryOrder(['packed']);

  await sendTestChargeEvent(paymentUrl, 'disputeLost');

  expect(await getTestGroceryOrder(resident, orderId)).toMatchObject({
    cancelReason: 'refunded',
    refunds: [{ isChargeback: true }],
  });
  expect(await listSupplierMails(store, 'Lämna inte ut varorna')).toHaveLength(1);
});

test('a service order that is refunded from the dashboard is cancelled', async () => {
  const { resident, orderId, invoiceId } = await createInvoicedServiceOrder();
  const paymentUrl = await completeTestPayment(resident, invoiceId);

  await sendTestChargeEvent(paymentUrl, 'refund');

  expect(await getTestServiceOrder(resident, orderId)).toMatchObject({ cancelReason: 'refunded' });
});

test('a charged-back service order is unpaid again', async () => {
  const { resident, orderId, invoiceId } = await createInvoicedServiceOrder();
  const paymentUrl = await completeTestPayment(resident, invoiceId);

  await sendTestChargeEvent(paymentUrl, 'disputeLost');

  expect(await getTestServiceOrder(resident, orderId)).toMatchObject({ status: 'done' });
  expect(await listTestInvoices(resident)).toMatchObject([{ id: invoiceId }]);
});
