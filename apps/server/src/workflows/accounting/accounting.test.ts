import {
  downloadNoticesEndpoint,
  getAssociationInvoiceEndpoint,
  getMonthOverviewEndpoint,
  listAssociationInvoicesEndpoint,
  recordPaymentEndpoint,
} from '@brf/contract/workflows/accounting';
import { exportAccountsEndpoint } from '@brf/contract/workflows/accounting/exports';
import { expect, test } from 'vitest';
import { runJobs, setServerTime } from '../../../test/clients/control-client.ts';
import {
  recordTestPayment,
  retryTestTransfers,
  voidTestInvoice,
} from '../../../test/factories/accounting.ts';
import {
  completeTestPayment,
  getTestInvoice,
  payTestInvoice,
  sendTestChargeEvent,
} from '../../../test/factories/billing.ts';
import {
  createTestFeeInvoice,
  createTestFeePayer,
  setTestBankgiro,
} from '../../../test/factories/fees.ts';
import { createTestGymResident, startTestGymSubscription } from '../../../test/factories/gym.ts';
import { createTestReservation } from '../../../test/factories/marketplace.ts';
import { createTestResident, type TestUser } from '../../../test/factories/members.ts';
import { listTestAuditEvents } from '../../../test/factories/moderation.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { callBilling } from '../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { refundInvoice } from '../../core/billing/invoices/invoices.ts';

const server = await setUpTestServer();

async function exportLines(admin: TestUser, startDate = '2027-02-01') {
  const { content } = await admin.apiClient.downloadFile(exportAccountsEndpoint, {
    startDate,
    endDate: '2027-02-28',
  });
  return content.toString().trimEnd().split('\r\n');
}

test('the overview sums what is invoiced, paid and overdue', async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  const second = await createTestFeeInvoice(await createTestResident(resident.association));
  const third = await createTestFeeInvoice(await createTestResident(resident.association));
  await payTestInvoice(resident, invoiceId);
  await recordTestPayment(admin, second.invoiceId, 20_000);
  await voidTestInvoice(admin, third.invoiceId);
  await setServerTime('2027-03-01T08:00:00Z');

  const overview = await admin.apiClient.callEndpoint(getMonthOverviewEndpoint, {
    month: '2027-03',
  });

  expect(overview).toMatchObject({
    invoicedOre: 840_000,
    paidOre: 440_000,
    overdueOre: 400_000,
    invoiceCount: 2,
    paidCount: 1,
  });
});

test('an admin cannot list, open or export a resident’s purchase', async () => {
  const { neighbour: buyer, admin, invoiceId } = await createTestReservation();
  await payTestInvoice(buyer, invoiceId);

  const { items } = await admin.apiClient.callEndpoint(listAssociationInvoicesEndpoint, {
    filter: 'all',
  });

  expect(items).toEqual([]);
  expect(await exportLines(admin)).toHaveLength(1);
  await expect(
    admin.apiClient.callEndpoint(getAssociationInvoiceEndpoint, { invoiceId }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('the invoice list finds an invoice by its OCR reference', async () => {
  const { resident, admin, invoiceId, ocr } = await createTestFeeInvoice();
  await createTestFeeInvoice(await createTestResident(resident.association));

  const { items } = await admin.apiClient.callEndpoint(listAssociationInvoicesEndpoint, {
    filter: 'all',
    search: ocr,
  });

  expect(items).toMatchObject([{ id: invoiceId }]);
});

test("the invoice list finds an invoice by its apartment's number and its text", async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  await createTestFeeInvoice(await createTestResident(resident.association));

  const { items } = await admin.apiClient.callEndpoint(listAssociationInvoicesEndpoint, {
    filter: 'all',
    search: `${resident.apartment.apartmentNumber} MÅNADSAVGIFT`,
  });

  expect(items).toMatchObject([{ id: invoiceId }]);
});

test('a repeated manual payment is recorded once', async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  const payment = await recordTestPayment(admin, invoiceId, 20_000);

  await admin.apiClient.callEndpoint(recordPaymentEndpoint, payment);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ paidOre: 20_000 });
});

test('refuses a manual payment above the remainder', async () => {
  const { admin, invoiceId } = await createTestFeeInvoice();

  await expect(recordTestPayment(admin, invoiceId, 420_001)).rejects.toMatchObject({
    code: 'PAYMENT_EXCEEDS_REMAINDER',
  });
});

test('refuses to void a paid invoice', async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  await payTestInvoice(resident, invoiceId);

  await expect(voidTestInvoice(admin, invoiceId)).rejects.toMatchObject({
    code: 'INVOICE_NOT_OPEN',
  });
});

test('a manual payment is recorded in the audit log', async () => {
  const { admin, invoiceId } = await createTestFeeInvoice();

  await recordTestPayment(admin, invoiceId, 20_000);

  const [latestEvent] = await listTestAuditEvents(admin);
  expect(latestEvent).toMatchObject({
    action: 'payment_recorded',
    subject: '1, 200,00\u00A0kr',
    actorName: admin.name,
  });
});

test('voiding an invoice is recorded in the audit log', async () => {
  const { admin, invoiceId } = await createTestFeeInvoice();

  await voidTestInvoice(admin, invoiceId);

  const [latestEvent] = await listTestAuditEvents(admin);
  expect(latestEvent).toMatchObject({
    action: 'invoice_voided',
    subject: '1, Wrong amount',
    actorName: admin.name,
  });
});

test('the notices have a page per unpaid invoice, with bankgiro and OCR reference', async () => {
  const { resident, admin, ocr } = await createTestFeeInvoice();
  await createTestFeeInvoice(await createTestResident(resident.association));
  await setTestBankgiro(admin, '999-9996');

  const { content } = await admin.apiClient.downloadFile(downloadNoticesEndpoint, {
    month: '2027-03',
  });

  const pages = await readPdfPages(content);
  expect(pages).toHaveLength(2);
  expect(pages[0]).toContain('999-9996');
  expect(pages[0]).toContain(ocr);
});

test('the export has invoices, payments and refunds in the format of Swedish Excel', async () => {
  const resident = await createTestFeePayer({ apartmentNumber: '0901' });
  const { admin, invoiceId } = await createTestFeeInvoice(resident);
  await payTestInvoice(resident, invoiceId);
  await runJobs();
  await callBilling(server, refundInvoice, invoiceId, 20_050);
  await runJobs();

  expect(await exportLines(admin)).toEqual([
    '\uFEFFDate;Type;Invoice number;Category;Apartment;Name;Description;Due date;Amount',
    '2027-02-01;Invoice;1;Fee;Apt 0901;;Månadsavgift mars 2027;2027-02-28;4200,00',
    '2027-02-01;Credit note;1;Fee;Apt 0901;;Månadsavgift mars 2027;2027-02-28;-200,50',
    '2027-02-01;Payment in the app;1;Fee;Apt 0901;;Månadsavgift mars 2027;2027-02-28;4200,00',
    '2027-02-01;Refund;1;Fee;Apt 0901;;Månadsavgift mars 2027;2027-02-28;-200,50',
    '2027-02-01;The payment service’s fee;1;Fee;Apt 0901;;Månadsavgift mars 2027;2027-02-28;-64,80',
  ]);
});

test('the export has a chargeback as a negative row', async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  const url = await completeTestPayment(resident, invoiceId);
  await setServerTime('2027-02-10T08:00:00Z');

  await sendTestChargeEvent(url, 'disputeLost');

  expect((await exportLines(admin, '2027-02-02')).slice(1)).toEqual([
    expect.stringMatching(/^2027-02-10;Chargeback;.*;-4200,00$/),
    expect.stringMatching(/^2027-02-10;The payment service’s fee;.*;-200,00$/),
  ]);
});

test('the export keeps a refund that fails later, and adds its return and its retry', async () => {
  const { resident, admin, invoiceId } = await createTestFeeInvoice();
  const url = await completeTestPayment(resident, invoiceId);
  await sendTestChargeEvent(url, 'refund');
  await setServerTime('2027-02-10T08:00:00Z');

  await sendTestChargeEvent(url, 'refundFailed');
  await setServerTime('2027-02-11T08:00:00Z');
  await retryTestTransfers(admin);

  expect((await exportLines(admin)).slice(4)).toEqual([
    expect.stringMatching(/^2027-02-01;Refund;.*;-4200,00$/),
    expect.stringMatching(/^2027-02-01;The payment service’s fee;/),
    expect.stringMatching(/^2027-02-10;Returned refund;.*;4200,00$/),
    expect.stringMatching(/^2027-02-11;Refund;.*;-4200,00$/),
  ]);
});

test('the export omits events before the period', async () => {
  const { admin } = await createTestFeeInvoice();

  expect(await exportLines(admin, '2027-02-02')).toHaveLength(1);
});

test('a name that starts with = stays text in the export', async () => {
  const resident = await createTestGymResident('=1+1');
  await startTestGymSubscription(resident);

  const [, line] = await exportLines(resident.association.admin);

  expect(line).toContain(`;"'=1+1";`);
});
