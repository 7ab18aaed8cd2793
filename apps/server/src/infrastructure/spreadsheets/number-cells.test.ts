import { expect, test } from 'vitest';
import { parsePriceCell } from './number-cells.ts';

function parsePrice(value: string) {
  return parsePriceCell({ rowNumber: 2, column: 'price', value });
}

test.each(['4200,5', '4200.50', '4 200,50 kr', '4.200,50', '4,200.50'])(
  'reads the price %s',
  (value) => {
    expect(parsePrice(value)).toBe(420_050);
  },
);

test.each([
  ['4.200', 'CELL_NUMBER_AMBIGUOUS'],
  ['2', 'CELL_PRICE_INVALID'],
  ['−5', 'CELL_PRICE_INVALID'],
  ['free', 'CELL_NOT_ACCEPTED'],
])('refuses the price %s with %s', (value, code) => {
  expect(() => parsePrice(value)).toThrow(expect.objectContaining({ code }));
});
