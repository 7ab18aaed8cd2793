import { expect, test } from 'vitest';
import { z } from 'zod';
import { parseCell } from './cells.ts';

function parseIdentifier(value: string) {
  return parseCell({ rowNumber: 2, column: 'id', value }, z.string());
}

test.each([
  ['="0901"', '0901'],
  ["'0901", '0901'],
  ['1001.0', '1001'],
  ['1.01', '1.01'],
  ['1E10', '1E10'],
])('reads the identifier %s as %s', (value, expected) => {
  expect(parseIdentifier(value)).toBe(expected);
});

test.each(['1,79413E+11', '1.79413e+11', '2E+12'])('refuses the rounded identifier %s', (value) => {
  expect(() => parseIdentifier(value)).toThrow(expect.objectContaining({ code: 'CELL_INVALID' }));
});
