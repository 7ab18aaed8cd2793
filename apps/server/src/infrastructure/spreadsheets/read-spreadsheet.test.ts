import * as fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readSpreadsheet } from './read-spreadsheet.ts';

const columns = [
  { name: 'apartmentNumber', aliases: ['Lägenhetsnummer'], isRequired: true },
  { name: 'note', aliases: [], isRequired: false },
];

async function readValues(content: string | Buffer) {
  const rows = await readSpreadsheet(Buffer.from(content), columns);
  return rows.map(({ getCell }) => [getCell('apartmentNumber').value, getCell('note').value]);
}

test.each([
  ['commas', 'apartmentNumber,note\n0901,"1,5"'],
  ['semicolons and a decimal comma', 'apartmentNumber;note\n0901;1,5'],
  ['tabs', 'apartmentNumber\tnote\n0901\t1,5'],
  ['a byte-order mark', '\uFEFFapartmentNumber;note\n0901;1,5'],
  ['CRLF', 'apartmentNumber;note\r\n0901;1,5\r\n'],
  ['other letter case', 'LÄGENHETSNUMMER;Note\n0901;1,5'],
  ['surrounding spaces', ' apartmentNumber ; note\n 0901\u00A0; 1,5 '],
  ['another column order', 'note;apartmentNumber\n1,5;0901'],
  ['extra columns', 'owner;apartmentNumber;note\nAlva;0901;1,5'],
  ['empty rows', '\napartmentNumber;note\n;\n0901;1,5\n\n'],
  ['a title', 'Brf Linden, register, 2027\n\napartmentNumber;note\n0901;1,5'],
  ['a total', 'apartmentNumber;note\n0901;1,5\nSumma;1,5'],
  ['a repeated header', 'apartmentNumber;note\n0901;1,5\napartmentNumber;note'],
])('reads a file with %s', async (_variant, content) => {
  expect(await readValues(content)).toEqual([['0901', '1,5']]);
});

test('reads text, numbers and dates from .xlsx', async () => {
  const date = { value: new Date('2019-03-01'), format: 'yyyy-mm-dd' };
  const content = await writeXlsxFile([
    ['Register'],
    ['Lägenhetsnummer', 'note'],
    ['0901', 1.5],
    [12, date],
  ]).toBuffer();

  expect(await readValues(content)).toEqual([
    ['0901', '1,5'],
    ['12', '2019-03-01'],
  ]);
});

test('row numbers count titles and empty rows', async () => {
  const rows = await readSpreadsheet(Buffer.from('Title\n\napartmentNumber\n\n1'), columns);

  expect(rows).toMatchObject([{ rowNumber: 5 }]);
});

test.each([
  ['SPREADSHEET_EMPTY', 'apartmentNumber;note\n'],
  ['SPREADSHEET_UNREADABLE', Buffer.from('Lägenhetsnummer\n1', 'latin1')],
  ['SPREADSHEET_TOO_MANY_ROWS', `apartmentNumber\n${'1\n'.repeat(50_001)}`],
  ['COLUMN_MISSING', 'note\nText'],
  ['COLUMN_DUPLICATED', 'apartmentNumber;Lägenhetsnummer\n1;2'],
  ['ROW_QUOTES_INVALID', 'apartmentNumber;note\n1;"open\n2;text'],
  ['ROW_TOO_LONG', 'apartmentNumber,note\n1,1,5'],
])('refuses a file with %s', async (code, content) => {
  await expect(readValues(content)).rejects.toMatchObject({ code });
});

test('any cell text round-trips with any delimiter', async () => {
  const textArbitrary = fc.stringMatching(/^[0-9a-zåäö;,"]{1,8}$/);
  const rowsArbitrary = fc.array(fc.tuple(textArbitrary, textArbitrary), { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(rowsArbitrary, fc.constantFrom(';', ',', '\t'), async (rows, delimiter) => {
      expect(
        await readValues(Papa.unparse([['apartmentNumber', 'note'], ...rows], { delimiter })),
      ).toEqual(rows);
    }),
    { seed: 1 },
  );
});
