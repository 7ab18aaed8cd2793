import { MAX_SPREADSHEET_BYTES, MAX_SPREADSHEET_ROW_COUNT } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import { assertFileSize } from '@brf/contract/uploads';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import { ParseError, readOds, readXls, readXlsx, type CellValue, type Workbook } from 'hucre';
import Papa from 'papaparse';
import { MAX_CELL_LENGTH } from './cells.ts';

const MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024;
const MAX_CELL_COUNT = 2_000_000;
const MAX_CSV_LINE_COUNT = 4 * MAX_SPREADSHEET_ROW_COUNT;
const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const XLS_SIGNATURE = Buffer.from([0xd0, 0xcf, 0x11, 0xe0]);
const DELIMITERS = [';', '\t', ',', '|'];

export interface Table {
  format: 'csv' | 'workbook';
  /** Normalised cell text. Empty rows are included, so the row number is the index plus 1. */
  rows: string[][];
  /** The first row with an unmatched quotation mark. */
  malformedRowNumber?: number;
}

function normaliseCell(text: string): string {
  // Every cell of a workbook can share one long string. It is not copied, and is refused if it is read.
  if (text.length > MAX_CELL_LENGTH) {
    return text;
  }
  return text
    .normalize()
    .replaceAll('\u200B', '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Empty rows and cells cost one byte in the file, but an allocation each in the parser. */
function assertCsvSize(text: string): void {
  if (text.split('\n', MAX_CSV_LINE_COUNT + 1).length > MAX_CSV_LINE_COUNT) {
    throw new ApiError('SPREADSHEET_TOO_MANY_ROWS', { maxRowCount: MAX_SPREADSHEET_ROW_COUNT });
  }
  if (
    DELIMITERS.some(
      (delimiter) => text.split(delimiter, MAX_CELL_COUNT + 1).length > MAX_CELL_COUNT,
    )
  ) {
    throw new ApiError('SPREADSHEET_CONTENT_TOO_LARGE', { maxCellCount: MAX_CELL_COUNT });
  }
}

function readCsvTables(content: Uint8Array): Table[] {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(content).replace(/\r\n?/g, '\n');
  assertCsvSize(text);
  return DELIMITERS.map((delimiter) => {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, transform: normaliseCell });
    const malformedRowIndex = errors[0]?.row;
    return {
      format: 'csv',
      rows: data,
      malformedRowNumber: malformedRowIndex === undefined ? undefined : malformedRowIndex + 1,
    };
  });
}

/**
 * hucre limits each entry but not their sum, and their bytes are outside the worker's heap limit.
 * fflate never outputs more than an entry's declared size, even if that size is false.
 */
function decompressArchive(content: Uint8Array): Unzipped {
  let uncompressedBytes = 0;
  return unzipSync(content, {
    filter({ size, originalSize }) {
      uncompressedBytes += Math.max(size, originalSize);
      if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) {
        throw new ApiError('SPREADSHEET_CONTENT_TOO_LARGE', { maxBytes: MAX_UNCOMPRESSED_BYTES });
      }
      return true;
    },
  });
}

function readZippedWorkbook(content: Uint8Array): Promise<Workbook> {
  const entries = decompressArchive(content);
  const readWorkbook = 'content.xml' in entries ? readOds : readXlsx;
  return readWorkbook(zipSync(entries, { level: 0 }), { maxTotalCells: MAX_CELL_COUNT });
}

function formatWorkbookCell(value: CellValue): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  if (typeof value === 'number') {
    // Excel displays 15 significant digits. A decimal comma keeps 1.234 from being ambiguous.
    return String(Number(value.toPrecision(15))).replace('.', ',');
  }
  return normaliseCell(String(value ?? ''));
}

function listWorkbookTables({ sheets }: Workbook): Table[] {
  return sheets.map(({ rows }) => ({
    format: 'workbook',
    rows: rows.map((row) => row.map(formatWorkbookCell)),
  }));
}

async function parseTables(content: Uint8Array): Promise<Table[]> {
  const signature = content.subarray(0, 4);
  if (ZIP_SIGNATURE.equals(signature)) {
    return listWorkbookTables(await readZippedWorkbook(content));
  }
  if (XLS_SIGNATURE.equals(signature)) {
    return listWorkbookTables(await readXls(content, { maxTotalCells: MAX_CELL_COUNT }));
  }
  return readCsvTables(content);
}

/** Returns the candidate tables of a file: one per sheet, or one per CSV delimiter. */
export async function readTables(content: Uint8Array): Promise<Table[]> {
  assertFileSize(content.length, MAX_SPREADSHEET_BYTES);
  try {
    return await parseTables(content);
  } catch (cause) {
    // hucre has no error class or code for `maxTotalCells`.
    if (cause instanceof ParseError && cause.message.includes(`over the ${MAX_CELL_COUNT} limit`)) {
      throw new ApiError('SPREADSHEET_CONTENT_TOO_LARGE', { maxCellCount: MAX_CELL_COUNT });
    }
    throw cause instanceof ApiError ? cause : new ApiError('SPREADSHEET_UNREADABLE', {}, { cause });
  }
}
