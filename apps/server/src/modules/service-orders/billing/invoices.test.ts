import { downloadInvoiceEndpoint } from '@brf/contract/core/billing';
import { expect, test } from 'vitest';
import {
  runJobs,
  runScheduledJob,
  setServerTime,
} from '../../../../test/clients/control-client.ts';
import {
  getTestInvoice,
  listTestInvoices,
  payTestInvoice,
} from '../../../../test/factories/billing.ts';
import {
  createInvoicedServiceOrder,
  createServiceCustomer,
  createTestServiceOrder,
  disputeTestServiceOrder,
  getTestServiceOrder,
} from '../../../../test/factories/service-orders.ts';
import { submitOrderPage } from '../../../../test/factories/suppliers.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { sendOverdueRemindersJob } from '../../../core/billing/jobs.ts';

await setUpTestServer();

test('the page does not invoice without the confirmation', async () => {
  const customer = await createServiceCustomer();
  const { id } = await createTestServiceOrder(customer, { preferredDate: '2027-02-01' });

  const page = await submitOrderPage(customer.supplier, id, { status: 'done' });

  expect(page.status).toBe(400);
  expect(await listTestInvoices(customer.resident)).toEqual([]);
});

test('a credit voids an unpaid invoice', async () => {
  const { resident, supplier, orderId, invoiceId } = await createInvoicedServiceOrder();

  await submitOrderPage(supplier, orderId, { status: 'credited' });

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ status: 'void' });
});

test('a credit refunds a paid invoice', async () => {
  const { resident, supplier, orderId, invoiceId } = await createInvoicedServiceOrder();
  await payTestInvoice(resident, invoiceId);

  await submitOrderPage(supplier, orderId, { status: 'credited' });
  await runJobs();

  expect(await getTestServiceOrder(resident, orderId)).toMatchObject({
    status: 'cancelled',
    refunds: [{ amountOre: 50_000, status: 'succeeded' }],
  });
});

test('a disputed invoice gets no reminder', async () => {
  const { resident, orderId, invoiceId } = await createInvoicedServiceOrder();
  await disputeTestServiceOrder(resident, orderId);

  await setServerTime('2027-02-13T09:00:00Z');
  await runScheduledJob(sendOverdueRemindersJob);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ remindedAt: null });
});

async function createUpheldOrder() {
  const order = await createInvoicedServiceOrder();
  await disputeTestServiceOrder(order.resident, order.orderId);
  await submitOrderPage(order.supplier, order.orderId, {
    status: 'upheld',
    message: 'We came at 9',
  });
  return order;
}

test('an upheld invoice gets its reminder', async () => {
  const { resident, invoiceId } = await createUpheldOrder();

  await setServerTime('2027-02-13T09:00:00Z');
  await runScheduledJob(sendOverdueRemindersJob);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
    remindedAt: expect.any(String),
  });
});

test('an upheld invoice cannot be disputed again', async () => {
  const { resident, orderId } = await createUpheldOrder();

  await expect(disputeTestServiceOrder(resident, orderId)).rejects.toMatchObject({
    code: 'ORDER_TRANSITION_INVALID',
  });
});

test('a disputed invoice can be paid', async () => {
  const { resident, orderId, invoiceId } = await createInvoicedServiceOrder();
  await disputeTestServiceOrder(resident, orderId);

  await payTestInvoice(resident, invoiceId);

  expect(await getTestServiceOrder(resident, orderId)).toMatchObject({ status: 'paid' });
});

test('a receipt has the organisation number, the customer, the labour and the VAT', async () => {
  const { resident, invoiceId } = await createInvoicedServiceOrder(
    { labourPercent: 80 },
    { expectedPayOre: 60_000 },
  );
  await payTestInvoice(resident, invoiceId);

  const { content } = await resident.apiClient.downloadFile(downloadInvoiceEndpoint, { invoiceId });

  const [page] = await readPdfPages(content);
  expect(page).toMatch(
    /559999-0008.*Customer: \S.*Arbetskostnad.*800,00.*VAT, 25 % of 800,00.*200,00.*SE559999000801/s,
  );
});
