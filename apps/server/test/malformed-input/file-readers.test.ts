import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { createBankFile } from '../../dev/fakes/bank-file.ts';
import { readSpreadsheet } from '../../src/infrastructure/spreadsheets/read-spreadsheet.ts';
import { readBankFile } from '../../src/workflows/accounting/bank-files/read-bank-file.ts';

const MAX_CPU_TIME_MS = 2000;
const HEADER_ROW = '<row r="1"><c r="A1" t="inlineStr"><is><t>number</t></is></c></row>';
const DATA_ROW = '<row r="2"><c r="A2"><v>1</v></c></row>';
const ENTITY_DECLARATIONS = Array.from(
  { length: 9 },
  (_value, index) => `<!ENTITY e${index + 1} "${`&e${index};`.repeat(10)}">`,
);
/** `&e9;` expands to a billion characters. */
const EXPANDING_DOCTYPE = `<!DOCTYPE d [<!ENTITY e0 "x">${ENTITY_DECLARATIONS.join('')}]>`;

const workbookEntries = unzipSync(await writeXlsxFile([['number']]).toBuffer());

function createWorkbook(rowsXml: string, doctype = '') {
  const sheetXml = `${doctype}<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
  return Buffer.from(
    zipSync({ ...workbookEntries, 'xl/worksheets/sheet1.xml': strToU8(sheetXml) }, { level: 1 }),
  );
}

async function readRows(content: Buffer) {
  const { rows } = await readSpreadsheet({ content }, [
    { name: 'number', aliases: [], isRequired: true },
  ]);
  return rows;
}

/** Measures CPU time in all threads, which other processes on the machine do not affect. */
async function measureRefusal(readFile: (content: Buffer) => unknown, content: Buffer | string) {
  const startUsage = process.cpuUsage();
  const error = await Promise.try(readFile, Buffer.from(content)).then(
    () => null,
    (reason) => reason,
  );
  return { code: error?.code, cpuTimeMs: process.cpuUsage(startUsage).user / 1000 };
}

test.each([
  {
    problem: 'an .xlsx of 51 MB uncompressed',
    content: createWorkbook(' '.repeat(51 * 1024 * 1024)),
    code: 'SPREADSHEET_CONTENT_TOO_LARGE',
  },
  {
    problem: 'an .xlsx with a value at XFD1048576',
    content: createWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    code: 'SPREADSHEET_CONTENT_TOO_LARGE',
  },
  {
    problem: 'an .xlsx with values at XFD1 and A50000',
    content: createWorkbook(
      `<row><c r='XFD1'><v>1</v></c></row><row><c r='A50000'><v>1</v></c></row>`,
    ),
    code: 'SPREADSHEET_CONTENT_TOO_LARGE',
  },
  {
    problem: 'an .xlsx with only a header and an empty row 1e9',
    content: createWorkbook(`${HEADER_ROW}<row r="1e9"/>`),
    code: 'SPREADSHEET_EMPTY',
  },

  {
    problem: 'a truncated .xlsx',
    content: createWorkbook(HEADER_ROW + DATA_ROW).subarray(0, 500),
    code: 'SPREADSHEET_UNREADABLE',
  },
  {
    problem: 'a CSV of 5 million empty rows',
    content: '\n'.repeat(5e6),
    code: 'SPREADSHEET_TOO_MANY_ROWS',
  },
  {
    problem: 'a CSV of 5 million empty cells',
    content: ';'.repeat(5e6),
    code: 'SPREADSHEET_CONTENT_TOO_LARGE',
  },
])('refuses $problem quickly', async ({ content, code }) => {
  const refusal = await measureRefusal(readRows, content);

  expect(refusal.code).toBe(code);
  expect(refusal.cpuTimeMs).toBeLessThan(MAX_CPU_TIME_MS);
});

test('does not expand entities in an .xlsx', async () => {
  const entityRow = '<row r="2"><c r="A2"><v>&e9;</v></c></row>';

  const [row] = await readRows(createWorkbook(HEADER_ROW + entityRow, EXPANDING_DOCTYPE));

  expect(row.getCell('number').value).toBe('&e9;');
});

test('reads an .xlsx whose last cell and last row are formatted but empty', async () => {
  const emptyRows = '<row r="500"><c r="XFD500" s="0"/></row><row r="1048576" ht="12.8"></row>';

  const rows = await readRows(createWorkbook(HEADER_ROW + DATA_ROW + emptyRows));

  expect(rows).toHaveLength(1);
});

test.each([
  {
    problem: 'expanding entities',
    content: createBankFile([{ transactions: [{ amountOre: 100, message: '&e9;' }] }]).replace(
      '<Document',
      `${EXPANDING_DOCTYPE}<Document`,
    ),
  },
  { problem: 'deep nesting', content: `${'<a>'.repeat(500_000)}${'</a>'.repeat(500_000)}` },
])('refuses a camt file with $problem quickly', async ({ content }) => {
  const refusal = await measureRefusal(readBankFile, content);

  expect(refusal.code).toBe('BANK_FILE_UNREADABLE');
  expect(refusal.cpuTimeMs).toBeLessThan(MAX_CPU_TIME_MS);
});
