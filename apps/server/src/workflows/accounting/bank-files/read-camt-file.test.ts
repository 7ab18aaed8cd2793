import { expect, test } from 'vitest';
import { createBankFile, type BankFileEntry } from '../../../../dev/fakes/bank-file.ts';
import { readCamtFile } from './read-camt-file.ts';

const transactions = [
  { amountOre: 420_050, references: '0012345', payerName: 'Sj&#246;berg &amp; Co' },
];
const file = createBankFile([{ transactions }]);

async function readText(text: string) {
  return readCamtFile(Buffer.from(text));
}

test.each([
  { variant: 'camt.054', text: file },
  {
    variant: 'camt.053',
    text: file.replaceAll('DbtCdtNtfctn', 'Stmt').replaceAll('Ntfctn', 'Stmt'),
  },
  {
    variant: 'version 08',
    text: file.replace('BOOK', '<Cd>BOOK</Cd>').replace(/<Nm>.*<\/Nm>/, '<Pty>$&</Pty>'),
  },
  {
    variant: 'a namespace prefix',
    text: file.replaceAll(/<(\/?)(?=[A-Z])/g, '<$1ns:').replace('xmlns', 'xmlns:ns'),
  },
  { variant: 'a byte-order mark and CRLF', text: `\uFEFF${file.replaceAll('\n', '\r\n')}` },
  {
    variant: 'a booking time',
    text: file.replace(/<Dt>.*<\/Dt>/, '<DtTm>2027-02-01T10:00:00+01:00</DtTm>'),
  },
  {
    variant: 'a document number',
    text: file.replaceAll('CdtrRefInf', 'RfrdDocInf').replaceAll(/\bRef>/g, 'Nb>'),
  },
  { variant: 'an empty first line', text: `\n${file}` },
  { variant: 'three decimals', text: file.replaceAll('4200.50', '4200.500') },
])('reads $variant', async ({ text }) => {
  const { payments } = await readText(text);

  expect(payments).toMatchObject([
    {
      amountOre: 420_050,
      bookedOn: '2027-02-01',
      payerName: 'Sjöberg & Co',
      shares: [{ reference: '0012345', amountOre: 420_050 }],
    },
  ]);
});

test.each<Partial<BankFileEntry>>([{ direction: 'DBIT' }, { status: 'PDNG' }, { currency: 'EUR' }])(
  'counts an entry with %o as ignored',
  async (fields) => {
    expect(await readText(createBankFile([{ transactions, ...fields }]))).toMatchObject({
      payments: [],
      ignoredCount: 1,
      ignoredRows: [{ rowNumber: 1, text: expect.stringMatching(/^2027-02-01; -?4200.50/) }],
    });
  },
);

test('an entry whose details have another sum is one payment of the booked amount', async () => {
  const text = createBankFile([{ transactions: [{ amountOre: 100 }, { amountOre: 200 }] }]);

  const { payments } = await readText(text.replace('3.00', '5.00'));

  expect(payments).toMatchObject([{ amountOre: 500 }]);
});

test.each([
  { problem: 'is empty', text: '' },
  { problem: 'is CSV', text: 'Datum;Belopp\n2027-02-01;4200' },
  { problem: 'is another XML document', text: '<Document><CstmrCdtTrfInitn/></Document>' },
  { problem: 'is cut off after an entry', text: file.slice(0, file.indexOf('</Ntfctn>')) },
  {
    problem: 'declares entities',
    text: file.replace(
      '<Document',
      '<!DOCTYPE d [<!ENTITY a "x"><!ENTITY b "&a;&a;&a;">]><Document',
    ),
  },
])('refuses a file that $problem', async ({ text }) => {
  await expect(readText(text)).rejects.toMatchObject({ code: 'BANK_FILE_UNREADABLE' });
});

test('an invalid amount is reported with its entry and element', async () => {
  await expect(readText(file.replace('4200.50', '4200,50'))).rejects.toMatchObject({
    code: 'BANK_FILE_INVALID',
    details: { entryNumber: 1, element: 'Amt' },
  });
});

test.each([
  { declaredEncoding: 'ISO-8859-1', encoding: 'latin1', prefix: '' },
  { declaredEncoding: 'windows-1252', encoding: 'latin1', prefix: '' },
  { declaredEncoding: 'UTF-16', encoding: 'utf16le', prefix: '\uFEFF' },
] as const)(
  'reads a file that declares $declaredEncoding',
  ({ declaredEncoding, encoding, prefix }) => {
    const text = file.replace('UTF-8', declaredEncoding).replace('&#246;', 'ö');

    const { payments } = readCamtFile(Buffer.from(prefix + text, encoding));

    expect(payments).toMatchObject([{ payerName: 'Sjöberg & Co' }]);
  },
);
