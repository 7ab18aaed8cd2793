import { MAX_SPREADSHEET_ROW_COUNT } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';

const MAX_CELL_COUNT = 2_000_000;
const MAX_CSV_LINE_COUNT = 4 * MAX_SPREADSHEET_ROW_COUNT;
const MAX_XLSX_ROW_NUMBER = 1_048_576;

/** The `r` attribute of a row or a cell. `emptyEnd` is set if the element has no content. */
const ADDRESS_ATTRIBUTE_PATTERN =
  /(?<!xmlns:)\br\s*=\s*["'](?<address>[^"']*)(?=(?<emptyEnd>"(?: [\w:]+="[\w.:]*"){0,20} ?(?:\/>|><\/))?)/g;

function assertCellCount(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT) {
    throw new ApiError('SPREADSHEET_CONTENT_TOO_LARGE', { maxCellCount: MAX_CELL_COUNT });
  }
}

/** Parses `B7`, or `7` for a row, whose column number is then 0. */
function parseAddress(address: string): { rowNumber: number; columnNumber: number } {
  const [, letters = '', digits] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
  if (digits === undefined || Number(digits) > MAX_XLSX_ROW_NUMBER) {
    throw new Error(`Invalid cell address ${address.slice(0, 20)}`);
  }
  return {
    rowNumber: Number(digits),
    columnNumber: Buffer.from(letters).reduce((number, code) => number * 26 + code - 64, 0),
  };
}

/** Returns the size of the rectangle from A1 to the last row and column that have content. */
function countSheetCells(sheetXml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const { groups } of sheetXml.matchAll(ADDRESS_ATTRIBUTE_PATTERN)) {
    const { rowNumber, columnNumber } = parseAddress(groups?.address ?? '');
    if (groups?.emptyEnd === undefined) {
      rowCount = Math.max(rowCount, rowNumber);
      columnCount = Math.max(columnCount, columnNumber);
    }
  }
  return rowCount * columnCount;
}

/** The .xlsx reader allocates every cell up to the last one, so one value at XFD1048576 exhausts memory. */
export function assertXlsxSize(archiveEntries: Uint8Array[]): void {
  const cellCounts = archiveEntries
    .map((entry) => new TextDecoder().decode(entry))
    .filter((text) => text.includes('sheetData'))
    .map(countSheetCells);
  assertCellCount(cellCounts.reduce((sum, cellCount) => sum + cellCount, 0));
}

/** Empty rows and cells cost one byte in the file, but an allocation each in the parser. */
export function assertCsvSize(text: string, delimiters: string[]): void {
  if (text.split('\n', MAX_CSV_LINE_COUNT + 1).length > MAX_CSV_LINE_COUNT) {
    throw new ApiError('SPREADSHEET_TOO_MANY_ROWS', { maxRowCount: MAX_SPREADSHEET_ROW_COUNT });
  }
  for (const delimiter of delimiters) {
    assertCellCount(text.split(delimiter, MAX_CELL_COUNT + 1).length);
  }
}
