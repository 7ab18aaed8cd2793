import { ApiError, type ErrorDetails } from '@brf/contract/errors';
import type { z } from 'zod';

export const MAX_CELL_LENGTH = 1000;
const MAX_REPORTED_TEXT_LENGTH = 60;

export interface Cell {
  rowNumber: number;
  /** The header as the file spells it. */
  column: string;
  value: string;
}

/** Shortens a file's text for a message or a result. */
export function truncateText(text: string): string {
  return text.slice(0, MAX_REPORTED_TEXT_LENGTH);
}

export function createCellError(
  code: ApiError['code'],
  cell: Cell,
  details: ErrorDetails = {},
): ApiError {
  return new ApiError(code, { ...cell, value: truncateText(cell.value), ...details });
}

/** `acceptedValues` is a list, a range or examples. It is shown untranslated. */
export function createValueError(cell: Cell, acceptedValues?: string): ApiError {
  if (cell.value === '') {
    return createCellError('CELL_REQUIRED', cell);
  }
  return acceptedValues === undefined
    ? createCellError('CELL_INVALID', cell)
    : createCellError('CELL_NOT_ACCEPTED', cell, { acceptedValues });
}

/** Validates a cell with the schema of the matching form field. */
export function parseCell<Value>(
  cell: Cell,
  schema: z.ZodType<Value>,
  acceptedValues?: string,
): Value {
  // Exports protect leading zeros from Excel as ="0901" or '0901, and can write 101 as 101.0.
  const text = cell.value
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=\d)/, '')
    .replace(/^(\d+)\.0$/, '$1');
  const result = schema.safeParse(text);
  const issue = result.error?.issues[0];
  if (issue?.code === 'too_big' && issue.origin === 'string') {
    throw createCellError('CELL_TOO_LONG', cell, { maxLength: issue.maximum });
  }
  const isFormulaError = /^#(N\/A|SAKNAS!?|[\p{Lu}/0]+[!?])$/u.test(text);
  // Excel saves a long identifier as 1,79413E+11, which has lost its last digits.
  const hasExponent = /^\d([.,]\d+)?E\+\d+$/i.test(text);
  if (!result.success || isFormulaError || hasExponent) {
    throw createValueError(cell, acceptedValues);
  }
  return result.data;
}
