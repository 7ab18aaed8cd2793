import { undoPaymentEndpoint } from '@brf/contract/workflows/accounting/payments';
import { describe, expect, test } from 'vitest';
import { createBankFile, type BankFileEntry } from '../../../../dev/fakes/bank-file.ts';
import {
  importTestBankFile,
  importTestBankPayments,
  listTestReviewItems,
  recordTestPayment,
} from '../../../../test/factories/accounting.ts';
import { getTestInvoice, listTestInvoices } from '../../../../test/factories/billing.ts';
import { createTestFeeInvoice, createTestOneOffInvoice } from '../../../../test/factories/fees.ts';
import {
  getTestAccount,
  moveTestPayment,
  sumTestAccounts,
} from '../../../../test/factories/ledger.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';
import { createHouseholdOcr, createInvoiceOcr } from '../../../core/billing/invoices/ocr.ts';

await setUpTestServer();

function createStatement(entries: BankFileEntry[]) {
  return createBankFile(entries)
    .replaceAll('BkToCstmrDbtCdtNtfctn', 'BkToCstmrStmt')
    .replaceAll('Ntfctn', 'Stmt');
}

/** Each file reports two payments of 1,500 kr with `ocr`. */
const fileFactories = {
  notification: (ocr: string) =>
    createBankFile([
      {
        transactions: ['T1', 'T1'].map((bankReference) => ({
          amountOre: 150_000,
          references: ocr,
          bankReference,
        })),
      },
    ]),
  statement: (ocr: string) =>
    createStatement([
      { transactions: [1, 2].map(() => ({ amountOre: 150_000, references: ocr })) },
    ]),
  rows: (ocr: string) =>
    `Bokföringsdag;Text;Belopp\n2027-02-01;${ocr};1 500,00\n2027-02-01;${ocr};1 500,00`,
  lumpSum: () => 'Bokföringsdag;Text;Belopp\n2027-02-01;Bankgiro inbetalning;3 000,00',
};
const fileKinds = Object.entries(fileFactories);

test.each(
  fileKinds.flatMap((first) =>
    fileKinds
      .filter((second) => second !== first)
      .map((second) => [first[0], second[0], [first[1], second[1]]] as const),
  ),
)(
  'payments count once after %s and then %s, imported twice',
  async (_first, _second, factories) => {
    const { admin, resident, invoiceId, ocr } = await createTestFeeInvoice();

    for (const createFile of [...factories, ...factories]) {
      await importTestBankFile(admin, createFile(ocr));
    }

    expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ paidOre: 300_000 });
    expect(await sumTestAccounts(admin)).toMatchObject({ 1930: 300_000, 2890: 0 });
  },
);

test('equal payments in two notifications of one day both count', async () => {
  const { admin, resident, invoiceId, ocr } = await createTestFeeInvoice();

  await importTestBankPayments(admin, [
    { amountOre: 150_000, references: ocr, bankReference: 'T1' },
  ]);
  await importTestBankPayments(admin, [
    { amountOre: 150_000, references: ocr, bankReference: 'T2' },
  ]);

  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({ paidOre: 300_000 });
});

test.each([
  [
    'Swedbank',
    '* Rapport\nRadnr,Clnr,Kontonr,Produkt,Valuta,Bokfdag,Transdag,Valutadag,Referens,Text,Belopp,Saldo\n1,8000-1,5550001,Konto,SEK,2027-01-29,2027-01-29,2027-01-29,OCR,Insättning,4200.00,9000.00\n2,8000-1,5550001,Konto,SEK,2027-01-29,2027-01-29,2027-01-29,El,Betalning,-50.00,8950.00',
  ],
  [
    'SEB',
    'Bokförd;Valutadatum;Text;Typ;Insättningar;Uttag;Bokfört saldo\n2027-01-29;2027-01-29;OCR;Insättning;4200.000;;9000.000\n2027-01-29;2027-01-29;El;Betalning;;-50.000;8950.000',
  ],
  [
    'Handelsbanken',
    'Kontonummer;6000 5550001\n\nReskontradatum;Transaktionsdatum;Text;Belopp;Saldo\n;2027-01-30;Prel;100,00;\n2027-01-29;2027-01-29;OCR;4200,00;9000,00',
  ],
  [
    'Nordea',
    'Bokföringsdag;Belopp;Avsändare;Mottagare;Namn;Rubrik;Saldo;Valuta\n2027/01/29;4200,00;;;;Avgift OCR;9000,00;SEK\n2027/01/29;−50,00;;;;El;8950,00;SEK',
  ],
])('reads the booked credit in a statement from %s', async (_bank, content) => {
  const { admin, resident, invoiceId, ocr } = await createTestFeeInvoice();

  const result = await importTestBankFile(admin, content.replace('OCR', ocr));

  expect(result).toMatchObject({ paymentCount: 1 });
  expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
    status: 'paid',
    paidOn: '2027-01-29',
  });
});

test("finds the reference in an entry's own text", async () => {
  const { admin, ocr } = await createTestFeeInvoice();
  const content = createStatement([{ transactions: [{ amountOre: 420_000 }] }]).replace(
    /<NtryDtls>.*<\/NtryDtls>/s,
    `<AddtlNtryInf>Avgift ${ocr}</AddtlNtryInf>`,
  );

  expect(await importTestBankFile(admin, content)).toMatchObject({ matchedCount: 1 });
});

test('flags a statement of another account', async () => {
  const { admin } = await createTestFeeInvoice();
  await importTestBankFile(admin, 'Kontonr;Bokfdag;Belopp\n5550001;2027-01-28;10,00');

  expect(
    await importTestBankFile(admin, 'Kontonr;Bokfdag;Belopp\n7770002;2027-01-29;10,00'),
  ).toMatchObject({ otherAccount: '7770002' });
});

test.each([
  { reference: "the household's permanent reference", createOcr: createHouseholdOcr },
  {
    reference: 'the reference of an invoice that a restore has lost',
    createOcr: (householdId: string) => createInvoiceOcr(householdId, 99),
  },
])('$reference pays the oldest debt', async ({ createOcr }) => {
  const { admin, resident } = await createTestFeeInvoice();
  await createTestOneOffInvoice(resident);

  await importTestBankPayments(admin, [
    { amountOre: 10_000, references: createOcr(resident.householdId) },
  ]);

  expect(await listTestInvoices(resident)).toMatchObject([{ paidOre: 10_000 }, { paidOre: 0 }]);
});

const PAYMENT = { direction: 'CRDT' } as const;
const REVERSAL = { direction: 'DBIT', isReversal: true } as const;

test.each([
  ['before', [REVERSAL, PAYMENT]],
  ['after', [PAYMENT, REVERSAL]],
])(
  'a reversal that is imported %s its payment leaves the invoice unpaid',
  async (_order, entries) => {
    const { admin, resident, invoiceId, ocr } = await createTestFeeInvoice();
    const transactions = [{ amountOre: 420_000, references: ocr }];

    for (const entry of entries) {
      await importTestBankFile(admin, createBankFile([{ ...entry, transactions }]));
    }

    expect(await getTestInvoice(resident, invoiceId)).toMatchObject({
      status: 'open',
      paidOre: 0,
      payments: [],
    });
    expect(await listTestReviewItems(admin)).toEqual([]);
  },
);

describe('a bank payment that equals a manual one', () => {
  async function importManualPayment() {
    const fixture = await createTestFeeInvoice();
    await recordTestPayment(fixture.admin, fixture.invoiceId, 150_000);
    await importTestBankPayments(fixture.admin, [{ amountOre: 150_000, references: fixture.ocr }]);
    const [{ id: paymentId }] = await listTestReviewItems(fixture.admin);
    return { ...fixture, paymentId };
  }

  test('is not counted', async () => {
    expect(await sumTestAccounts((await importManualPayment()).admin)).toMatchObject({
      1930: 150_000,
    });
  });

  test('counts once the treasurer allocates it', async () => {
    const { admin, resident, paymentId } = await importManualPayment();

    await moveTestPayment(admin, {
      paymentId,
      amountOre: 150_000,
      householdId: resident.householdId,
    });

    expect(await sumTestAccounts(admin)).toMatchObject({ 1930: 300_000, 1510: 120_000 });
  });

  test('leaves the manual payment in place when the treasurer dismisses it', async () => {
    const { admin, resident, paymentId } = await importManualPayment();

    await admin.apiClient.callEndpoint(undoPaymentEndpoint, { paymentId });

    expect(await listTestReviewItems(admin)).toEqual([]);
    expect(await getTestAccount(resident)).toMatchObject({ balanceOre: 270_000 });
  });
});

test('a control character in a statement is read as a space', async () => {
  const { admin } = await createTestFeeInvoice();

  await importTestBankFile(admin, 'Bokföringsdag;Text;Belopp\n2027-01-29;Bo Ek\0;10,00');

  expect(await listTestReviewItems(admin)).toMatchObject([{ reference: 'Bo Ek' }]);
});
