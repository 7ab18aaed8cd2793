import { z } from 'zod';
import { allowUnknown } from '../protocol/unknown-values.ts';

export const MAX_SPREADSHEET_BYTES = 5 * 1024 * 1024;
export const MAX_SPREADSHEET_ROW_COUNT = 50_000;

/** `preview` returns the result of an import and saves nothing. */
export const importModeSchema = z.enum(['preview', 'save']);
export type ImportMode = z.infer<typeof importModeSchema>;

/** For a column name, the header of the file's column that holds it, as `ignoredColumns` spells it. */
const columnAssignmentsSchema = z.record(z.string(), z.string());
export type ColumnAssignments = z.infer<typeof columnAssignmentsSchema>;

function parseJson(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Invalid JSON');
    return z.NEVER;
  }
}

export const spreadsheetImportInputSchema = z.object({
  mode: importModeSchema,
  /** JSON, because the input of an upload is a query string. */
  columnAssignments: z
    .string()
    .max(2000)
    .transform(parseJson)
    .pipe(columnAssignmentsSchema)
    .optional(),
});
export type SpreadsheetImportInput = z.input<typeof spreadsheetImportInputSchema>;

/** The columns of every spreadsheet that the app imports. The app translates them. */
export const columnNameSchema = z.enum([
  'apartmentNumber',
  'streetAddress',
  'nationalApartmentNumber',
  'moveInDate',
  'firstName',
  'lastName',
  'email',
  'phone',
  'postalAddress',
  'ownershipShare',
  'floor',
  'roomCount',
  'areaSquareMetres',
  'participationShare',
  'contribution',
  'balance',
  'dueDate',
  'monthlyFee',
  'parking',
  'garage',
  'storage',
  'broadband',
  'otherExtra',
  'spaceNumber',
  'spaceType',
  'startDate',
  'queueDate',
  'startMonth',
  'kind',
  'month',
  'periodEnd',
  'value',
  'unit',
  'sku',
  'name',
  'category',
  'price',
  'unitPrice',
  'available',
]);
export type ColumnName = z.infer<typeof columnNameSchema>;

/** Part of every import's result, and of the details of COLUMN_MISSING. */
export const unmatchedColumnsSchema = z.object({
  /** The headers of the file's columns that were not read. */
  ignoredColumns: z.array(z.string()),
  /** The import's columns that the file lacks. An ignored column can be assigned to each. */
  missingColumns: z.array(allowUnknown(columnNameSchema)),
});
export type UnmatchedColumns = z.infer<typeof unmatchedColumnsSchema>;

export const MAX_LISTED_ROW_COUNT = 100;

/** Every import's result extends this. */
export const importResultSchema = unmatchedColumnsSchema.extend({
  /** How many records the import saves or removes. With 0, it saves nothing. */
  changeCount: z.int(),
  /** The first `MAX_LISTED_ROW_COUNT` rows with content that were not imported. */
  ignoredRows: z.array(z.object({ rowNumber: z.int(), text: z.string() })),
  ignoredRowCount: z.int(),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const spreadsheetsErrors = {
  SPREADSHEET_UNREADABLE: [
    400,
    'The file is neither a valid workbook without a password nor UTF-8 text. Save it as .xlsx or CSV UTF-8',
  ],
  SPREADSHEET_TOO_MANY_ROWS: [413, 'The spreadsheet exceeds the row limit'],
  SPREADSHEET_CONTENT_TOO_LARGE: [413, 'The content exceeds the size limit'],
  SPREADSHEET_TOO_MANY_COLUMNS: [413, 'The spreadsheet exceeds the column limit'],
  SPREADSHEET_EMPTY: [400, 'The spreadsheet has no data rows'],
  SPREADSHEET_APARTMENTS_UNKNOWN: [
    400,
    'No row is for an apartment of the association, so nothing was saved',
  ],
  SPREADSHEET_SHEET_AMBIGUOUS: [400, 'Several sheets have the required columns. Keep one'],
  COLUMN_MISSING: [400, 'The header row lacks a required column'],
  COLUMN_ASSIGNMENT_INVALID: [400, 'A column assignment has an unknown name or header'],
  COLUMN_DUPLICATED: [400, 'The header row has the same column twice'],
  ROW_QUOTES_INVALID: [400, 'The row has an unmatched quotation mark'],
  ROW_TOO_LONG: [
    400,
    'The row has more cells than the header. Quote values that contain the delimiter',
  ],
  ROW_CONFLICT: [400, 'Two rows give different values for the same key'],
  CELL_REQUIRED: [400, 'A required cell is empty'],
  CELL_INVALID: [400, 'The cell value is invalid for its column'],
  CELL_NOT_ACCEPTED: [400, 'The cell value is not among the accepted values'],
  CELL_TOO_LONG: [400, 'The cell value exceeds the length limit'],
  CELL_NUMBER_AMBIGUOUS: [
    400,
    'The separator can mark thousands or decimals. Omit thousands separators',
  ],
  CELL_PRICE_INVALID: [400, 'A price must be 0, or from 3 to 1,000,000 kr'],
  CELL_DATE_INVALID: [400, 'The cell is not a valid date. Use YYYY-MM-DD'],
  CELL_DATE_AMBIGUOUS: [400, 'The order of day, month and year is ambiguous. Use YYYY-MM-DD'],
} as const;
