import { ApiError } from '@brf/contract/errors';
import type { z } from 'zod';

const MAX_REPORTED_VALUE_LENGTH = 60;

export interface Cell {
  rowNumber: number;
  /** The header as the file spells it. */
  column: string;
  value: string;
}

export function createCellError(code: ApiError['code'], cell: Cell): ApiError {
  return new ApiError(code, { ...cell, value: cell.value.slice(0, MAX_REPORTED_VALUE_LENGTH) });
}

/** Validates a cell with the schema of the matching form field. */
export function parseCell<Value>(cell: Cell, schema: z.ZodType<Value>): Value {
  // Exports protect leading zeros from Excel as ="0901" or '0901, and can write 101 as 101.0.
  const text = cell.value
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=\d)/, '')
    .replace(/^(\d+)\.0$/, '$1');
  const result = schema.safeParse(text);
  const isFormulaError = /^#(N\/A|SAKNAS!?|[\p{Lu}/0]+[!?])$/u.test(text);
  // Excel saves a long identifier as 1,79413E+11, which has lost its last digits.
  const hasExponent = /^\d([.,]\d+)?E\+\d+$/i.test(text);
  if (!result.success || isFormulaError || hasExponent) {
    throw createCellError(text === '' ? 'CELL_REQUIRED' : 'CELL_INVALID', cell);
  }
  return result.data;
}
