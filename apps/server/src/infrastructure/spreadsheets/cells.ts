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
  // Exports protect leading zeros from Excel as ="0901" or '0901.
  const text = cell.value.replace(/^="(.*)"$/, '$1').replace(/^'(?=\d)/, '');
  const result = schema.safeParse(text);
  const isFormulaError = /^#(N\/A|SAKNAS!?|[\p{Lu}/0]+[!?])$/u.test(text);
  if (!result.success || isFormulaError) {
    throw createCellError(text === '' ? 'CELL_REQUIRED' : 'CELL_INVALID', cell);
  }
  return result.data;
}
