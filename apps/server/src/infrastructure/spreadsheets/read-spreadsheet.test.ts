import { readFile } from 'node:fs/promises';
import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeOds, writeXlsx } from 'hucre';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { getProjectPath } from '../../../test/project-path.ts';
import { readSpreadsheet } from './read-spreadsheet.ts';

const columns = [
  { name: 'apartmentNumber', aliases: ['Lägenhetsnummer'], isRequired: true },
  { name: 'note', aliases: [], fallbackAliases: ['Comment'], isRequired: false },
];

const workbookRows = [
  ['Lägenhetsnummer', 'note'],
  ['0901', 1.5],
  [12, new Date('2019-03-01')],
];
const expectedWorkbookValues = [
  ['0901', '1,5'],
  ['12', '2019-03-01'],
];

function readContent(content: string | Uint8Array, columnAssignments = {}) {
  return readSpreadsheet({ content: Buffer.from(content), columnAssignments }, columns);
}

async function readReport(content: string, columnAssignments = {}) {
  const { rows, createReport } = await readContent(content, columnAssignments);
  return createReport(rows);
}

async function readValues(content: string | Uint8Array, columnAssignments = {}) {
  const { rows } = await readContent(content, columnAssignments);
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
  ['a count', 'apartmentNumber;note\n0901;1,5\nAntal: 1'],
  ['a footer', 'apartmentNumber;note\n0901;1,5\n\nKälla: förvaltaren\nUtskriven 2027-01-08\n'],
  ['a fallback header', 'apartmentNumber;Comment\n0901;1,5'],
  ['a fallback header beside the preferred one', 'apartmentNumber;Comment;note\n0901;x;1,5'],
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

test('reads an .xlsx file that declares date1904="true"', async () => {
  const entries = unzipSync(
    await writeXlsx({ dateSystem: '1904', sheets: [{ name: 'Register', rows: workbookRows }] }),
  );
  const workbookXml = strFromU8(entries['xl/workbook.xml']).replace(
    'date1904="1"',
    'date1904="true"',
  );

  const values = await readValues(zipSync({ ...entries, 'xl/workbook.xml': strToU8(workbookXml) }));

  expect(values).toEqual(expectedWorkbookValues);
});

test('reads an .xls file in the 1904 date system', async () => {
  const content = await readFile(getProjectPath('apps/server/test/fixtures/dates-1904.xls'));

  expect(await readValues(content)).toEqual(expectedWorkbookValues);
});

test('reads an .ods file', async () => {
  const content = await writeOds({ sheets: [{ name: 'Register', rows: workbookRows }] });

  expect(await readValues(content)).toEqual(expectedWorkbookValues);
});

test('reads a workbook whose 49,000 rows share a long string in an ignored column', async () => {
  const text = 'word '.repeat(6400);
  const rows = [['apartmentNumber', 'other'], ...Array.from({ length: 49_000 }, () => [1, text])];

  const values = await readValues(await writeXlsx({ sheets: [{ name: 'Register', rows }] }));

  expect(values).toHaveLength(49_000);
});

test('an identifier after an empty row is not a footer', async () => {
  expect(await readValues('apartmentNumber;note\n1;a\n\nLokal 1')).toEqual([
    ['1', 'a'],
    ['Lokal 1', ''],
  ]);
});

test('reports the number and text of each ignored row', async () => {
  expect(await readReport('Register\napartmentNumber;note\n1;5\n\nSumma;5')).toMatchObject({
    ignoredRows: [
      { rowNumber: 1, text: 'Register' },
      { rowNumber: 5, text: 'Summa; 5' },
    ],
    ignoredRowCount: 2,
  });
});

test('lists at most 100 ignored rows and counts all', async () => {
  const report = await readReport(`apartmentNumber\n1${'\nSumma'.repeat(150)}`);

  expect(report.ignoredRows).toHaveLength(100);
  expect(report.ignoredRowCount).toBe(150);
});

test('reports ignored and missing columns', async () => {
  expect(await readReport('apartmentNumber;Balkong;\n1;ja;')).toMatchObject({
    ignoredColumns: ['Balkong'],
    missingColumns: ['note'],
  });
});

test('identifies a column with an empty or repeated header by its number', async () => {
  const report = await readReport('apartmentNumber;;Yta;Yta\n1;a;b;c');

  expect(report.ignoredColumns).toEqual(['#2', 'Yta #3', 'Yta #4']);
});

test('reads a file in which every column is assigned', async () => {
  const assignments = { apartmentNumber: 'Objekt', note: 'Text' };

  expect(await readValues('Register;\nText;Objekt\na;1', assignments)).toEqual([['1', 'a']]);
});

test('an assignment makes the recognised column an ignored one', async () => {
  const report = await readReport('apartmentNumber;Objekt\n1;2', { apartmentNumber: 'Objekt' });

  expect(report.ignoredColumns).toEqual(['apartmentNumber']);
});

test.each([{ note: 'Unknown' }, { unknown: 'Text' }, { note: 'Text', apartmentNumber: 'Text' }])(
  'refuses the assignment %o',
  async (assignments) => {
    await expect(readValues('apartmentNumber;Text\n1;a', assignments)).rejects.toMatchObject({
      code: 'COLUMN_ASSIGNMENT_INVALID',
      details: {
        acceptedNames: ['apartmentNumber', 'note'],
        acceptedHeaders: ['apartmentNumber', 'Text'],
      },
    });
  },
);

test('row numbers count titles and empty rows', async () => {
  const { rows } = await readContent('Title\n\napartmentNumber\n\n1');

  expect(rows).toMatchObject([{ rowNumber: 5 }]);
});

test.each([
  ['SPREADSHEET_EMPTY', 'apartmentNumber;note\n'],
  ['SPREADSHEET_UNREADABLE', Buffer.from('Lägenhetsnummer\n1', 'latin1')],
  ['SPREADSHEET_TOO_MANY_ROWS', `apartmentNumber\n${'1\n'.repeat(50_001)}`],
  ['SPREADSHEET_TOO_MANY_COLUMNS', `apartmentNumber${';x'.repeat(100_000)}\n1`],
  ['CELL_TOO_LONG', `apartmentNumber\n${'1'.repeat(1001)}`],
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
