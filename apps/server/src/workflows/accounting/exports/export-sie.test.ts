import { readFile } from 'node:fs/promises';
import { voidInvoiceEndpoint } from '@brf/contract/workflows/accounting';
import {
  closePeriodEndpoint,
  getLedgerSettingsEndpoint,
  updateAccountNumbersEndpoint,
} from '@brf/contract/workflows/accounting/exports';
import { expect, test } from 'vitest';
import { createBankFile } from '../../../../dev/fakes/bank-file.ts';
import { runCli, writeTemporaryFile } from '../../../../test/clients/run-cli.ts';
import {
  importTestBankFile,
  importTestBankPayments,
} from '../../../../test/factories/accounting.ts';
import { createTestFeeInvoice } from '../../../../test/factories/fees.ts';
import { exportTestSie, sumTestAccounts } from '../../../../test/factories/ledger.ts';
import { setUpTestServer } from '../../../../test/server/set-up-test-server.ts';

await setUpTestServer();

test("a later month's fee is prepaid until that month", async () => {
  const { admin, resident } = await createTestFeeInvoice();
  const text = `"" "Faktura 1, Lgh ${resident.apartment.apartmentNumber}, Månadsavgift mars 2027"`;

  expect((await exportTestSie(admin)).split('\r\n')).toEqual([
    '#FLAGGA 0',
    '#PROGRAM "Min BRF" 2',
    '#FORMAT PC8',
    '#GEN 20270201',
    '#SIETYP 4',
    '#FNAMN "Brf Test"',
    '#VER "" "" 20270201 "Faktura"',
    '{',
    `   #TRANS 1510 {} 4200.00 ${text}`,
    `   #TRANS 2970 {} -4200.00 ${text}`,
    '}',
    '#VER "" "" 20270301 "Periodisering"',
    '{',
    `   #TRANS 2970 {} 4200.00 ${text}`,
    `   #TRANS 3020 {} -4200.00 ${text}`,
    '}',
    '',
  ]);
});

test("a user's text stays inside its field", async () => {
  const { admin, invoiceId } = await createTestFeeInvoice();

  await admin.apiClient.callEndpoint(voidInvoiceEndpoint, { invoiceId, reason: 'a"\n}\n#VER b\\' });

  expect(await exportTestSie(admin)).toContain(String.raw`, a\" } #VER b/"`);
});

test('a payment that is dated in a closed period is posted on the first open day', async () => {
  const { admin } = await createTestFeeInvoice();
  await admin.apiClient.callEndpoint(closePeriodEndpoint, { endDate: '2027-01-15' });

  await importTestBankPayments(admin, [{ amountOre: 100 }], '2027-01-10');

  expect(await exportTestSie(admin)).toContain('#VER "" "" 20270116 "Bankbetalning"');
});

test('a changed account number applies only to open periods', async () => {
  const { admin } = await createTestFeeInvoice();
  await importTestBankFile(
    admin,
    createBankFile([
      { bookedOn: '2027-01-10', transactions: [{ amountOre: 100 }] },
      { transactions: [{ amountOre: 200 }] },
    ]),
  );
  await admin.apiClient.callEndpoint(closePeriodEndpoint, { endDate: '2027-01-15' });
  const { accountNumbers, version } = await admin.apiClient.callEndpoint(
    getLedgerSettingsEndpoint,
    {},
  );

  await admin.apiClient.callEndpoint(updateAccountNumbersEndpoint, {
    accountNumbers: { ...accountNumbers, bank: 1940 },
    version,
  });

  expect(await sumTestAccounts(admin)).toMatchObject({ 1930: 100, 1940: 200 });
});

test('the CLI writes the file in CP437', async () => {
  const { resident } = await createTestFeeInvoice();
  const filePath = writeTemporaryFile('books.si', '');

  await runCli([
    'export-sie',
    `--association=${resident.association.id}`,
    '--from=2027-02-01',
    '--to=2027-02-28',
    filePath,
  ]);

  expect(await readFile(filePath, 'latin1')).toContain('M\u0086nadsavgift');
});
