import { importBankFileEndpoint } from '@brf/contract/workflows/accounting';
import { expect, test } from 'vitest';
import { createBankFile } from '../../../../dev/fakes/bank-file.ts';
import { runJobs } from '../../../../test/clients/control-client.ts';
import { runCli, writeTemporaryFile } from '../../../../test/clients/run-cli.ts';
import {
  importTestBankFile,
  importTestBankPayments,
  listTestReviewItems,
  voidTestInvoice,
} from '../../../../test/factories/accounting.ts';
import {
  getTestInvoice,
  listTestInvoices,
  listTestLedgerEntries,
  startTestPayment,
  submitTestCard,
} from '../../../../test/factories/billing.ts';
import { createTestFeeInvoice, createTestOneOffInvoice } from '../../../../test/factories/fees.ts';
import { getTestAccount } from '../../../../test/factories/ledger.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test('a payment with the OCR reference pays the invoice', async () => {
  const { resident, admin, invoiceId, ocr } = await createTestFeeInvoice();

  await importTestBankPayments(admin, [{ amountOre: 420_000, references: ocr }]);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
    status: 'paid',
    payments: [{ method: 'bank', paidOn: '2027-02-01' }],
  });
});

test('an OCR reference in a message matches', async () => {
  const { admin, ocr } = await createTestFeeInvoice();

  const result = await importTestBankPayments(admin, [
    { amountOre: 420_000, message: `Lgh 1102 OCR ${ocr}` },
  ]);

  expect(result.matchedCount).toBe(1);
});

test('a partial payment leaves the remainder open', async () => {
  const { resident, admin, invoiceId, ocr } = await createTestFeeInvoice();

  await importTestBankPayments(admin, [{ amountOre: 400_000, references: ocr }]);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
    status: 'open',
    paidOre: 400_000,
  });
});

test('one payment can pay several invoices', async () => {
  const { resident, admin, ocr } = await createTestFeeInvoice();
  const oneOffInvoice = await createTestOneOffInvoice(resident);

  const result = await importTestBankPayments(admin, [
    { amountOre: 445_000, references: { [ocr]: 420_000, [oneOffInvoice.ocr]: 25_000 } },
  ]);

  expect(result).toMatchObject({ paymentCount: 1, matchedCount: 1 });
  expect(await listTestInvoices(resident)).toEqual([]);
});

test('a split whose sum differs from the payment creates a review item', async () => {
  const { admin, ocr } = await createTestFeeInvoice();

  await importTestBankPayments(admin, [
    { amountOre: 420_000, references: { [ocr]: 420_000, 123: 25_000 } },
  ]);

  expect(await listTestReviewItems(admin)).toMatchObject([
    { reason: 'unclear_split', amountOre: 420_000 },
  ]);
});

test('an overpayment pays the invoice, and the excess is credit', async () => {
  const { resident, admin, invoiceId, ocr } = await createTestFeeInvoice();

  await importTestBankPayments(admin, [{ amountOre: 430_000, references: ocr }]);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ status: 'paid' });
  expect(await getTestAccount(resident)).toMatchObject({ creditOre: 10_000 });
});

test('the second of two equal payments is credit', async () => {
  const { resident, admin, ocr } = await createTestFeeInvoice();
  const payment = { amountOre: 420_000, references: ocr };

  await importTestBankPayments(admin, [payment, payment]);

  expect(await getTestAccount(resident)).toMatchObject({ creditOre: 420_000 });
});

test('a payment for a void invoice is credit', async () => {
  const { resident, admin, invoiceId, ocr } = await createTestFeeInvoice();
  await voidTestInvoice(admin, invoiceId);

  await importTestBankPayments(admin, [{ amountOre: 420_000, references: ocr }]);

  expect(await getTestAccount(resident)).toMatchObject({ creditOre: 420_000 });
});

test('another association’s OCR reference is unknown', async () => {
  const { admin } = await createTestFeeInvoice();
  const { ocr } = await createTestFeeInvoice();

  await importTestBankPayments(admin, [{ amountOre: 420_000, references: ocr }]);

  expect(await listTestReviewItems(admin)).toMatchObject([
    { reason: 'unknown_reference', reference: ocr },
  ]);
});

test('records a reversal as a review item and not as a payment', async () => {
  const { admin, invoiceId, ocr } = await createTestFeeInvoice();
  const transactions = [{ amountOre: 420_000, references: ocr }];

  const result = await importTestBankFile(
    admin,
    createBankFile([{ transactions, direction: 'DBIT', isReversal: true }]),
  );

  expect(result).toMatchObject({ paymentCount: 0, totalOre: 0, reversalCount: 1 });
  expect(await listTestReviewItems(admin)).toMatchObject([{ reason: 'reversal', invoiceId }]);
});

test('concurrent imports of one payment record it once', async () => {
  const { resident, admin, invoiceId, ocr } = await createTestFeeInvoice();
  const payments = [{ amountOre: 100_000, references: ocr }];

  await Promise.all([
    importTestBankPayments(admin, payments),
    importTestBankPayments(admin, payments),
  ]);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ paidOre: 100_000 });
});

test('an overlapping file adds only its new payments', async () => {
  const { admin, ocr } = await createTestFeeInvoice();
  const payment = { amountOre: 100_000, references: ocr, bankReference: 'A1' };
  await importTestBankPayments(admin, [payment]);

  const result = await importTestBankPayments(admin, [
    { ...payment, bankReference: 'A2' },
    payment,
  ]);

  expect(result).toMatchObject({ paymentCount: 2, matchedCount: 1, duplicateCount: 1 });
});

test('a bank payment cancels the pending provider payment', async () => {
  const { resident, admin, invoiceId, ocr } = await createTestFeeInvoice();
  const url = await startTestPayment(resident, invoiceId);

  await importTestBankPayments(admin, [{ amountOre: 420_000, references: ocr }]);
  await runJobs();
  await submitTestCard(url);

  expect(await listTestLedgerEntries(url)).toEqual([]);
});

test('a preview saves nothing', async () => {
  const { admin, ocr } = await createTestFeeInvoice();
  const content = createBankFile([{ transactions: [{ amountOre: 420_000, references: ocr }] }]);

  const preview = await admin.apiClient.uploadFile(
    importBankFileEndpoint,
    { mode: 'preview' },
    content,
  );

  expect(await importTestBankFile(admin, content)).toEqual(preview);
});

test('the CLI imports a file and prints its counts', async () => {
  const { resident, ocr } = await createTestFeeInvoice();
  const transactions = [{ amountOre: 420_000, references: ocr }, { amountOre: 9_000_000_000 }];
  const filePath = writeTemporaryFile('bank.xml', createBankFile([{ transactions }]));

  const result = await runCli([
    'import-bank-file',
    '--association',
    resident.association.id,
    filePath,
  ]);

  expect(result).toMatchObject({
    paymentCount: 2,
    totalOre: 9_000_420_000,
    matchedCount: 1,
    unmatchedCount: 1,
    duplicateCount: 0,
  });
});
