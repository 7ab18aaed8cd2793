import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MAX_SPREADSHEET_BYTES } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import { assertFileSize } from '@brf/contract/uploads';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/node';
import { assertCsvSize, assertXlsxSize } from './cell-limits.ts';

const MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024;
const ZIP_SIGNATURE = Buffer.from([0x50, 0x4b, 0x03, 0x04]);
const DELIMITERS = [';', '\t', ',', '|'];

export interface Table {
  format: 'csv' | 'xlsx';
  /** Normalised cell text. Empty rows are included, so the row number is the index plus 1. */
  rows: string[][];
  /** The first row with an unmatched quotation mark. */
  malformedRowNumber?: number;
}

function normaliseCell(text: string): string {
  return text.normalize().replaceAll('\u200B', '').replace(/\s+/g, ' ').trim();
}

async function readCsvTables(content: Buffer): Promise<Table[]> {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(content).replace(/\r\n?/g, '\n');
  assertCsvSize(text, DELIMITERS);
  const tables: Table[] = [];
  for (const delimiter of DELIMITERS) {
    await yieldToEventLoop();
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, transform: normaliseCell });
    const malformedRowIndex = errors[0]?.row;
    tables.push({
      format: 'csv',
      rows: data,
      malformedRowNumber: malformedRowIndex === undefined ? undefined : malformedRowIndex + 1,
    });
  }
  return tables;
}

/**
 * Returns the archive without compression. fflate never outputs more than an entry's declared
 * size, so the result is within the limit even if the declared sizes are false.
 */
function decompressArchive(content: Buffer): Buffer {
  let uncompressedBytes = 0;
  const entries = unzipSync(content, {
    filter({ size, originalSize }) {
      uncompressedBytes += Math.max(size, originalSize);
      if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) {
        throw new ApiError('SPREADSHEET_CONTENT_TOO_LARGE', { maxBytes: MAX_UNCOMPRESSED_BYTES });
      }
      return true;
    },
  });
  assertXlsxSize(Object.values(entries));
  return Buffer.from(zipSync(entries, { level: 0 }));
}

function formatXlsxCell(value: unknown): string {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  if (typeof value === 'number') {
    // Excel displays 15 significant digits. A decimal comma keeps 1.234 from being ambiguous.
    return String(Number(value.toPrecision(15))).replace('.', ',');
  }
  return typeof value === 'string' || typeof value === 'boolean'
    ? normaliseCell(String(value))
    : '';
}

async function readXlsxTables(content: Buffer): Promise<Table[]> {
  const sheets = await readXlsxFile(decompressArchive(content));
  return sheets.map((sheet) => ({
    format: 'xlsx',
    rows: sheet.data.map((row) => row.map(formatXlsxCell)),
  }));
}

/** Returns the candidate tables of a file: one per .xlsx sheet, or one per CSV delimiter. */
export async function readTables(content: Buffer): Promise<Table[]> {
  assertFileSize(content.length, MAX_SPREADSHEET_BYTES);
  try {
    return content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE)
      ? await readXlsxTables(content)
      : await readCsvTables(content);
  } catch (cause) {
    throw cause instanceof ApiError ? cause : new ApiError('SPREADSHEET_UNREADABLE', {}, { cause });
  }
}
