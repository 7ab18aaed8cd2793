import { downloadInvoiceEndpoint } from '@brf/contract/core/billing';
import { listReviewItemsEndpoint } from '@brf/contract/workflows/accounting/payments';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { getProviderReference } from '../../../dev/fakes/fake-payment-provider-cards.ts';
import { runJobs } from '../../../test/clients/control-client.ts';
import { importTestBankPayments, voidTestInvoice } from '../../../test/factories/accounting.ts';
import {
  completeTestPayment,
  listTestLedgerEntries,
  sendTestChargeEvent,
} from '../../../test/factories/billing.ts';
import { sumTestAccounts } from '../../../test/factories/ledger.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { createTestPaidFee } from '../../../test/factories/settlement.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { callBilling } from '../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { voidOrRefundInvoice } from '../../core/billing/invoices/invoices.ts';

const server = await setUpTestServer({ logger: pino({ level: 'silent' }) });

async function createChargedBackFee(amountOre = 420_000) {
  const fee = await createTestPaidFee();
  await sendTestChargeEvent(fee.url, 'disputeLost', { amountOre });
  return fee;
}

test('a won dispute leaves the invoice unchanged', async () => {
  const { url, getInvoice } = await createTestPaidFee();
  const invoice = await getInvoice();

  await sendTestChargeEvent(url, 'disputeOpened');
  await sendTestChargeEvent(url, 'disputeWon');

  expect(await getInvoice()).toEqual(invoice);
});

test.each([420_000, 20_000])('a chargeback of %i öre is owed again on a fee', async (amountOre) => {
  const { getInvoice } = await createChargedBackFee(amountOre);

  expect(await getInvoice()).toMatchObject({
    status: 'open',
    paidOre: 420_000 - amountOre,
    refundedOre: 0,
    paidOn: null,
    refunds: [{ isChargeback: true, amountOre }],
  });
});

test('a chargeback is recorded once, however often it is reported', async () => {
  const { url, getInvoice } = await createChargedBackFee(20_000);

  await server.fakes.paymentProvider.sendWebhook({
    subject: 'charge',
    ...server.fakes.paymentProvider.getLocator(getProviderReference(url)),
  });
  await runJobs();

  expect(await getInvoice()).toMatchObject({ refunds: [{ amountOre: 20_000 }] });
});

test('a chargeback notifies the admins and the payer', async () => {
  const { admin, resident } = await createChargedBackFee();

  expect(await listTestNotifications(admin)).toMatchObject([
    { title: 'A card payment was charged back' },
  ]);
  expect(await listTestNotifications(resident)).toContainEqual(
    expect.objectContaining({ title: 'Your bank reversed a payment, so an invoice is unpaid' }),
  );
});

test('the PDF shows the chargeback', async () => {
  const { resident, invoiceId } = await createChargedBackFee();

  const { content } = await resident.apiClient.downloadFile(downloadInvoiceEndpoint, { invoiceId });

  expect(await readPdfPages(content)).toEqual([expect.stringContaining('Charged back')]);
});

test('a reopened fee can be paid in the app', async () => {
  const { resident, invoiceId, getInvoice } = await createChargedBackFee(20_000);

  const url = await completeTestPayment(resident, invoiceId);

  expect(await getInvoice()).toMatchObject({ status: 'paid', paidOre: 420_000 });
  expect(await listTestLedgerEntries(url)).toContainEqual({ type: 'charge', amountOre: 20_000 });
});

test('a reopened fee can be paid through the bank with the same OCR reference', async () => {
  const { admin, ocr, getInvoice } = await createChargedBackFee();

  await importTestBankPayments(admin, [{ amountOre: 420_000, references: ocr }]);

  expect(await getInvoice()).toMatchObject({ status: 'paid', paidOre: 420_000 });
});

test('a second chargeback leaves a voided invoice void, and reverses its credit', async () => {
  const { admin, invoiceId, url, getInvoice } = await createChargedBackFee(20_000);
  await voidTestInvoice(admin, invoiceId);

  await sendTestChargeEvent(url, 'disputeLost');

  expect(await getInvoice()).toMatchObject({ status: 'void' });
  expect(await sumTestAccounts(admin)).toMatchObject({ 1510: 0, 2890: 0 });
});

test('a voided invoice with a net paid amount of 0 gets no review item', async () => {
  const { admin, invoiceId, url } = await createTestPaidFee();
  await sendTestChargeEvent(url, 'refund', { amountOre: 20_000 });
  await sendTestChargeEvent(url, 'disputeLost', { amountOre: 400_000 });

  await voidTestInvoice(admin, invoiceId);

  expect((await admin.apiClient.callEndpoint(listReviewItemsEndpoint, {})).items).toEqual([]);
});

test('the refunded part of a charged-back payment is not owed again', async () => {
  const { url, getInvoice } = await createTestPaidFee();
  await sendTestChargeEvent(url, 'refund', { amountOre: 20_000 });

  await sendTestChargeEvent(url, 'disputeLost', { amountOre: 420_000 });

  expect(await getInvoice()).toMatchObject({
    paidOre: 20_000,
    refunds: [{ amountOre: 20_000 }, { amountOre: 400_000 }],
  });
});

test('a chargeback replaces the refund that the dispute has blocked', async () => {
  const { invoiceId, url, getInvoice } = await createTestPaidFee();
  await sendTestChargeEvent(url, 'disputeOpened');
  await callBilling(server, voidOrRefundInvoice, invoiceId);

  await sendTestChargeEvent(url, 'disputeLost');

  expect(await getInvoice()).toMatchObject({
    status: 'refunded',
    refunds: [{ isChargeback: true }],
  });
});
