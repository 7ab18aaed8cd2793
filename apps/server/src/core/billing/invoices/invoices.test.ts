import { downloadInvoiceEndpoint } from '@brf/contract/core/billing';
import { getHomeEndpoint } from '@brf/contract/workflows/home';
import { deleteAccountEndpoint } from '@brf/contract/workflows/personal-data';
import { expect, test } from 'vitest';
import { runScheduledJob, setServerTime } from '../../../../test/clients/control-client.ts';
import {
  getTestInvoice,
  listTestInvoices,
  payTestInvoice,
} from '../../../../test/factories/billing.ts';
import {
  createTestFeeInvoice,
  createTestFeePayer,
  createTestOneOffInvoice,
  setTestBankgiro,
} from '../../../../test/factories/fees.ts';
import {
  createTestHouseholdMember,
  createTestResident,
} from '../../../../test/factories/members.ts';
import { listTestNotifications } from '../../../../test/factories/notifications.ts';
import { readPdfPages } from '../../../../test/read-pdf.ts';
import {
  callBilling,
  createPurchaseInvoice,
} from '../../../../test/scenarios/billing-operations.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { BATCH_SIZE } from '../../../infrastructure/database/batches.ts';
import { sendOverdueRemindersJob } from '../jobs.ts';
import { issueAssociationInvoices } from './issue-invoices.ts';
import { createOcr } from './ocr.ts';

const server = await setUpTestServer();

test('an OCR reference ends with its length digit and check digit', () => {
  expect(createOcr('1234567890')).toBe('123456789023');
});

test('a fee is visible to the whole household and a purchase only to its buyer', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  await createPurchaseInvoice(server, resident);

  const partner = await createTestHouseholdMember(resident);

  expect(await listTestInvoices(resident)).toHaveLength(2);
  expect(await listTestInvoices(partner)).toMatchObject([{ id: invoiceId }]);
});

test('concurrent invoices of one payee are numbered without gaps', async () => {
  const resident = await createTestFeePayer();

  await Promise.all(Array.from({ length: 5 }, () => createTestOneOffInvoice(resident)));

  const invoices = await listTestInvoices(resident);
  expect(new Set(invoices.map(({ invoiceNumber }) => invoiceNumber))).toEqual(
    new Set([1, 2, 3, 4, 5]),
  );
});

test('a purchase has its own payee’s numbering and no OCR reference', async () => {
  const { resident } = await createTestFeeInvoice();

  const invoiceId = await createPurchaseInvoice(server, resident);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
    invoiceNumber: 1,
    ocr: null,
    payeeName: 'Nils Berg',
  });
});

test('rejects an invoice under 3 kr', async () => {
  const lines = [{ description: 'Pencil', amountOre: 299 }];

  const response = createPurchaseInvoice(server, await createTestResident(), { lines });

  await expect(response).rejects.toMatchObject({ code: 'INVOICE_AMOUNT_INVALID' });
});

test('Home lists only open invoices', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  await payTestInvoice(resident, (await createTestOneOffInvoice(resident)).id);

  const home = await resident.apiClient.callEndpoint(getHomeEndpoint, {});

  expect(home.invoices).toMatchObject([{ id: invoiceId, amountOre: 420_000 }]);
});

test('a notice has its invoice date and due date in words', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();

  const { content } = await resident.apiClient.downloadFile(downloadInvoiceEndpoint, { invoiceId });

  const [page] = await readPdfPages(content);
  expect(page).toMatch(/\b1 February 2027.*28 February 2027/s);
});

test('a receipt names the payee, the month and the payment', async () => {
  const { resident, invoiceId } = await createTestFeeInvoice();
  await payTestInvoice(resident, invoiceId);

  const { content } = await resident.apiClient.downloadFile(downloadInvoiceEndpoint, { invoiceId });

  const [page] = await readPdfPages(content);
  expect(page).toMatch(/^Brf Test.*Receipt\sMonthly fee March 2027/s);
  expect(page).toMatch(/Paid in the app 1 February 2027/);
});

test.each([
  { time: '2027-03-05T22:59:00Z', expectedCount: 0 },
  { time: '2027-03-06T09:00:00Z', expectedCount: 1 },
])('two reminder runs at $time send $expectedCount', async ({ time, expectedCount }) => {
  const { admin, resident } = await createTestFeeInvoice();
  await setTestBankgiro(admin, '');
  await setServerTime(time);

  await runScheduledJob(sendOverdueRemindersJob);
  await runScheduledJob(sendOverdueRemindersJob);

  const notifications = await listTestNotifications(resident);
  expect(notifications.filter(({ title }) => title.includes('reminder'))).toHaveLength(
    expectedCount,
  );
});

test('one reminder run covers more than one batch', async () => {
  const resident = await createTestResident();
  const draft = {
    kind: 'fee',
    householdId: resident.householdId,
    buyerMembershipId: null,
    description: 'Extra key',
    lines: [{ description: 'Extra key', amountOre: 25_000 }],
    dueDate: '2027-01-15',
  };
  const drafts = Array.from({ length: BATCH_SIZE + 1 }, () => draft);
  await callBilling(server, issueAssociationInvoices, resident.association.id, drafts);
  // Without a recipient, the run queues no e-mail.
  await resident.apiClient.callEndpoint(deleteAccountEndpoint, {});

  await runScheduledJob(sendOverdueRemindersJob);

  const remindedInvoices = await server.dependencies.database
    .selectFrom('invoices')
    .select('id')
    .where('associationId', '=', resident.association.id)
    .where('remindedAt', 'is not', null)
    .execute();
  expect(remindedInvoices).toHaveLength(drafts.length);
});
