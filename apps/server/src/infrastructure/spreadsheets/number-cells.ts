import { priceOreSchema } from '@brf/contract/values/money';
import { createCellError, createValueError, type Cell } from './cells.ts';

/** The ways to write a number, each with its thousands separator. A lone comma is a decimal comma. */
const NUMBER_FORMATS = [
  { pattern: /^[-+]?(\d+|\d{1,3}( \d{3})+)([.,]\d+)?$/, thousandsSeparator: ' ' },
  { pattern: /^[-+]?\d{1,3}(\.\d{3})+(,\d+)?$/, thousandsSeparator: '.' },
  { pattern: /^[-+]?\d{1,3}(,\d{3})+(\.\d+)?$/, thousandsSeparator: ',' },
];

/** Reads `1 234,5`, `1234.5`, `1.234,5` or `1,234.5`. */
export function parseNumberCell(cell: Cell): number {
  const text = cell.value.replace(/^\p{Dash}/u, '-');
  const format = NUMBER_FORMATS.find(({ pattern }) => pattern.test(text));
  if (format === undefined) {
    throw createValueError(cell, '1234 / 1 234,50 / 1234.50');
  }
  return Number(text.replaceAll(format.thousandsSeparator, '').replace(',', '.'));
}

/** Reads a signed amount in kronor and returns öre. */
export function parseKronorCell(cell: Cell): number {
  const value = cell.value.replace(/^(kr|sek) ?| ?(kr|sek|:-)$/i, '');
  // Kronor have at most two decimals, so the point in 4.200 can be a thousands separator.
  if (/^\D?\d{1,3}[.,]\d{3}$/.test(value)) {
    throw createCellError('CELL_NUMBER_AMBIGUOUS', cell);
  }
  return Math.round(parseNumberCell({ ...cell, value }) * 100);
}

export function parsePriceCell(cell: Cell): number {
  const result = priceOreSchema.safeParse(parseKronorCell(cell));
  if (!result.success) {
    throw createCellError('CELL_PRICE_INVALID', cell);
  }
  return result.data;
}
