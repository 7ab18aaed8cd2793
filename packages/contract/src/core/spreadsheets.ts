import { z } from 'zod';

export const MAX_SPREADSHEET_BYTES = 5 * 1024 * 1024;
export const MAX_SPREADSHEET_ROW_COUNT = 50_000;

/** `preview` returns the result of an import and saves nothing. */
export const importModeSchema = z.enum(['preview', 'save']);
export type ImportMode = z.infer<typeof importModeSchema>;

export const spreadsheetsErrors = {
  SPREADSHEET_UNREADABLE: [
    400,
    'The file is neither a valid .xlsx file nor UTF-8 text. Save it as .xlsx or CSV UTF-8',
  ],
  SPREADSHEET_TOO_MANY_ROWS: [413, 'The spreadsheet exceeds the row limit'],
  SPREADSHEET_CONTENT_TOO_LARGE: [413, 'The uncompressed .xlsx content exceeds the size limit'],
  SPREADSHEET_EMPTY: [400, 'The spreadsheet has no data rows'],
  SPREADSHEET_SHEET_AMBIGUOUS: [400, 'Several sheets have the required columns. Keep one'],
  COLUMN_MISSING: [400, 'The header row lacks a required column'],
  COLUMN_DUPLICATED: [400, 'The header row has the same column twice'],
  ROW_QUOTES_INVALID: [400, 'The row has an unmatched quotation mark'],
  ROW_TOO_LONG: [
    400,
    'The row has more cells than the header. Quote values that contain the delimiter',
  ],
  ROW_CONFLICT: [400, 'Two rows give different values for the same key'],
  CELL_REQUIRED: [400, 'A required cell is empty'],
  CELL_INVALID: [400, 'The cell value is invalid for its column'],
  CELL_NUMBER_AMBIGUOUS: [
    400,
    'The separator can mark thousands or decimals. Omit thousands separators',
  ],
  CELL_PRICE_INVALID: [400, 'A price must be 0, or from 3 to 1,000,000 kr'],
  CELL_DATE_INVALID: [400, 'The cell is not a valid date. Use YYYY-MM-DD'],
  CELL_DATE_AMBIGUOUS: [400, 'The order of day, month and year is ambiguous. Use YYYY-MM-DD'],
} as const;
