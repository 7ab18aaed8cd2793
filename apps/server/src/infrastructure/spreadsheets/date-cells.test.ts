import { expect, test } from 'vitest';
import { parseDateCell } from './date-cells.ts';

function parseDate(value: string) {
  return parseDateCell({ rowNumber: 2, column: 'moveInDate', value });
}

test.each([
  '2024-03-15',
  '2024/3/15',
  '20240315',
  '2024-03-15 00:00:00',
  '15/3/2024',
  '3/15/2024',
  '15.03.2024',
  '15 mars 2024',
  'Mar 15, 2024',
])('reads %s', (value) => {
  expect(parseDate(value)).toBe('2024-03-15');
});

test.each([
  ['01/02/2024', 'CELL_DATE_AMBIGUOUS'],
  ['24-03-15', 'CELL_DATE_AMBIGUOUS'],
  ['2023-02-29', 'CELL_DATE_INVALID'],
  ['45352', 'CELL_DATE_INVALID'],
])('refuses %s with %s', (value, code) => {
  expect(() => parseDate(value)).toThrow(expect.objectContaining({ code }));
});
