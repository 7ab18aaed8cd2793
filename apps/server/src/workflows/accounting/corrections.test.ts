import { randomUUID } from 'node:crypto';
import { downloadOwnStatementEndpoint, listOwnStatementEndpoint } from '@brf/contract/core/ledger';
import { createOneOffInvoiceEndpoint } from '@brf/contract/modules/fees';
import {
  getArrearsEndpoint,
  getReceivablesEndpoint,
  listHouseholdAccountsEndpoint,
} from '@brf/contract/workflows/accounting/household-accounts';
import {
  getPaymentEndpoint,
  listPaymentsEndpoint,
  reopenPaymentEndpoint,
  resolveReviewItemsEndpoint,
  undoPaymentEndpoint,
} from '@brf/contract/workflows/accounting/payments';
import { describe, expect, test } from 'vitest';
import type { BankFileTransaction } from '../../../dev/fakes/bank-file.ts';
import { setServerTime } from '../../../test/clients/control-client.ts';
import {
  importTestBankPayments,
  listTestReviewItems,
  recordTestPayment,
  voidTestInvoice,
} from '../../../test/factories/accounting.ts';
import { getTestInvoice } from '../../../test/factories/billing.ts';
import {
  createTestHousehold,
  listTestLetters,
  printTestLetters,
} from '../../../test/factories/delivery.ts';
import { createTestFeeInvoice, createTestOneOffInvoice } from '../../../test/factories/fees.ts';
import {
  creditTestInvoice,
  getTestAccount,
  moveTestPayment,
  recordTestHouseholdPayment,
  sumTestAccounts,
} from '../../../test/factories/ledger.ts';
import { createTestAssociation, createTestResident } from '../../../test/factories/members.ts';
import { sellTestApartment } from '../../../test/factories/move-out.ts';
import { listTestNotifications } from '../../../test/factories/notifications.ts';
import { readPdfPages } from '../../../test/read-pdf.ts';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';

await setUpTestServer();

/** The invoice is for 4,200 kr. */
async function createPaidInvoice(amountOre = 420_000) {
  const fixture = await createTestFeeInvoice();
  await importTestBankPayments(fixture.admin, [{ amountOre, references: fixture.ocr }]);
  const { payments } = await getTestInvoice(fixture.resident, fixture.invoiceId);
  return { ...fixture, paymentId: payments[0].id };
}

async function createUnknownPayment(transaction: Partial<BankFileTransaction> = {}) {
  const fixture = await createTestFeeInvoice();
  await importTestBankPayments(
    fixture.admin,
    [{ amountOre: 100_000, ...transaction }],
    '2027-01-28',
  );
  const [{ id: paymentId }] = await listTestReviewItems(fixture.admin);
  return { ...fixture, paymentId };
}

describe('credit', () => {
  test('settles the next invoice', async () => {
    const { resident } = await createPaidInvoice(840_000);

    const { id } = await createTestOneOffInvoice(resident);

    expect(await getTestInvoice(resident, id)).toMatchObject({ status: 'paid' });
  });

  test('is not inherited by the buyer', async () => {
    const { resident } = await createPaidInvoice(500_000);

    const buyer = await sellTestApartment(resident);

    expect(await getTestAccount(resident)).toMatchObject({ creditOre: 500_000 });
    expect(await getTestAccount(buyer)).toMatchObject({ balanceOre: 420_000 });
  });

  test('is cleared by a repayment', async () => {
    const { resident } = await createPaidInvoice(500_000);

    await recordTestHouseholdPayment(resident, 80_000, true);

    expect(await getTestAccount(resident)).toMatchObject({ balanceOre: 0, creditOre: 0 });
  });

  test('limits a repayment', async () => {
    const { resident } = await createPaidInvoice(500_000);

    await expect(recordTestHouseholdPayment(resident, 80_001, true)).rejects.toMatchObject({
      code: 'AMOUNT_EXCEEDS_AVAILABLE',
    });
  });
});

test('the statement has a running balance', async () => {
  const { resident } = await createPaidInvoice(500_000);

  expect((await resident.apiClient.callEndpoint(listOwnStatementEndpoint, {})).items).toMatchObject(
    [
      { title: 'Bank payment', amountOre: -500_000, balanceOre: -80_000 },
      { title: 'Monthly fee March 2027', amountOre: 420_000, balanceOre: 420_000 },
    ],
  );
});

test('the printed statement states the credit', async () => {
  const { resident } = await createPaidInvoice(500_000);

  const { content } = await resident.apiClient.downloadFile(downloadOwnStatementEndpoint, {});

  expect((await readPdfPages(content))[0]).toMatch(/In credit: 800,00\skr/);
});

test('a credit note on a paid invoice notifies the household of its credit', async () => {
  const { admin, resident, invoiceId } = await createPaidInvoice();

  await creditTestInvoice(admin, invoiceId, 20_000);

  expect((await listTestNotifications(resident)).map(({ body }) => body)).toContain(
    'Credit note. In credit: 200,00\u00A0kr.',
  );
});

describe('a household without the app', () => {
  async function createPaperInvoice() {
    const association = await createTestAssociation({ modules: ['fees'] });
    const { apartment } = await createTestHousehold(association, []);
    const invoiceId = randomUUID();
    await association.admin.apiClient.callEndpoint(createOneOffInvoiceEndpoint, {
      id: invoiceId,
      apartmentId: apartment.id,
      description: 'Extra key',
      amountOre: 25_000,
      dueDate: '2027-03-15',
    });
    return { association, invoiceId };
  }

  test('gets one letter, with the balance after the latest correction', async () => {
    const { association, invoiceId } = await createPaperInvoice();

    await creditTestInvoice(association.admin, invoiceId, 5000);
    await creditTestInvoice(association.admin, invoiceId, 2000);

    const pages = await readPdfPages(await printTestLetters(association));
    expect(pages.filter((page) => page.includes('Ditt saldo har ändrats'))).toEqual([
      expect.stringMatching(/1 februari 2027.*180,00\skr/s),
    ]);
  });

  test('gets a letter when its invoice is voided', async () => {
    const { association, invoiceId } = await createPaperInvoice();

    await voidTestInvoice(association.admin, invoiceId);

    expect(await listTestLetters(association)).toMatchObject([
      { heading: 'En faktura har makulerats' },
    ]);
  });
});

test('a write-off settles the invoice and posts a loss', async () => {
  const { admin, resident, invoiceId } = await createPaidInvoice(419_950);

  await creditTestInvoice(admin, invoiceId, 50, true);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ status: 'paid' });
  expect(await sumTestAccounts(admin)).toMatchObject({ 1510: 0, 6351: 50 });
});

test("a cancelled invoice's part payment goes to the corrected invoice, and is exported once", async () => {
  const { admin, resident, invoiceId } = await createPaidInvoice(20_000);

  await voidTestInvoice(admin, invoiceId);
  const { id } = await createTestOneOffInvoice(resident);

  expect(await getTestInvoice(resident, id)).toMatchObject({ paidOre: 20_000 });
  expect(await sumTestAccounts(admin)).toMatchObject({ 1930: 20_000 });
});

test('a part of an allocation can move to another household', async () => {
  const { admin, resident, invoiceId, paymentId } = await createPaidInvoice();
  const neighbour = await createTestResident(resident.association);

  await moveTestPayment(admin, {
    paymentId,
    amountOre: 100_000,
    fromInvoiceId: invoiceId,
    householdId: neighbour.householdId,
  });

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
    status: 'open',
    paidOre: 320_000,
    paidOn: null,
  });
  expect(await getTestAccount(neighbour)).toMatchObject({ creditOre: 100_000 });
});

test('undoing a manual payment reopens its invoice', async () => {
  const { admin, resident, invoiceId } = await createTestFeeInvoice();
  const { id: paymentId } = await recordTestPayment(admin, invoiceId, 420_000);

  await admin.apiClient.callEndpoint(undoPaymentEndpoint, { paymentId });

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ status: 'open', payments: [] });
});

describe('an unknown payment', () => {
  test('is suggested for the household with its payer', async () => {
    const { admin, resident, paymentId } = await createUnknownPayment({
      payerName: 'SJOBERG, ALVA',
    });
    await createTestResident(resident.association, { name: 'Bo Ek' });

    expect(
      (await admin.apiClient.callEndpoint(getPaymentEndpoint, { paymentId })).suggestions,
    ).toMatchObject([{ id: resident.householdId }]);
  });

  test('is allocated with its own amount and date, and leaves the review list', async () => {
    const { admin, resident, invoiceId, paymentId } = await createUnknownPayment();

    await moveTestPayment(admin, {
      paymentId,
      amountOre: 100_000,
      householdId: resident.householdId,
    });

    expect((await getTestInvoice(resident, invoiceId)).payments).toMatchObject([
      { amountOre: 100_000, paidOn: '2027-01-28' },
    ]);
    expect(await listTestReviewItems(admin)).toEqual([]);
  });

  test('is in the export', async () => {
    expect(await sumTestAccounts((await createUnknownPayment()).admin)).toMatchObject({
      1930: 100_000,
      2890: -100_000,
    });
  });

  test('is found by its amount', async () => {
    const { admin } = await createUnknownPayment();
    await importTestBankPayments(admin, [{ amountOre: 5000 }]);

    expect(
      (await admin.apiClient.callEndpoint(listPaymentsEndpoint, { search: '1 000' })).items,
    ).toMatchObject([{ amountOre: 100_000 }]);
  });

  test('can return to review after it was marked as other income', async () => {
    const { admin, paymentId } = await createUnknownPayment();
    await admin.apiClient.callEndpoint(resolveReviewItemsEndpoint, {
      paymentIds: [paymentId],
      resolution: 'other_income',
    });
    expect(await listTestReviewItems(admin)).toEqual([]);

    await admin.apiClient.callEndpoint(reopenPaymentEndpoint, { paymentId });

    expect(await listTestReviewItems(admin)).toMatchObject([{ amountOre: 100_000 }]);
  });
});

test('arrears are grouped by age, net of part payments', async () => {
  const { admin } = await createPaidInvoice(20_000);

  await setServerTime('2027-04-05T08:00:00Z');

  expect(await admin.apiClient.callEndpoint(getArrearsEndpoint, {})).toEqual({
    invoiceCount: 1,
    totalOre: 400_000,
    upTo30DaysOre: 0,
    upTo90DaysOre: 400_000,
    olderOre: 0,
  });
});

test('receivables at an earlier date ignore a later payment', async () => {
  const { admin, ocr } = await createTestFeeInvoice();
  await setServerTime('2027-02-20T08:00:00Z');
  await importTestBankPayments(admin, [{ amountOre: 420_000, references: ocr }], '2027-02-15');

  const totals = await Promise.all(
    ['2027-02-14', '2027-02-15'].map((date) =>
      admin.apiClient.callEndpoint(getReceivablesEndpoint, { date }),
    ),
  );

  expect(totals).toMatchObject([{ receivablesOre: 420_000 }, { receivablesOre: 0 }]);
});

test('the debtors at an earlier date include a household that paid later', async () => {
  const { admin, ocr } = await createTestFeeInvoice();
  await setServerTime('2027-02-20T08:00:00Z');
  await importTestBankPayments(admin, [{ amountOre: 420_000, references: ocr }], '2027-02-15');

  const pages = await Promise.all(
    ['2027-02-14', '2027-02-15', undefined].map((date) =>
      admin.apiClient.callEndpoint(listHouseholdAccountsEndpoint, { date, filter: 'debt' }),
    ),
  );

  expect(pages.map(({ items }) => items)).toMatchObject([[{ balanceOre: 420_000 }], [], []]);
});
