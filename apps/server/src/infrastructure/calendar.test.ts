import { expect, test } from 'vitest';
import { formatDate, formatMonth } from './calendar.ts';

test.each([
  { language: 'sv', expected: '1 januari 2027' },
  { language: 'en', expected: '1 January 2027' },
] as const)('formats a date in $language', ({ language, expected }) => {
  expect(formatDate('2027-01-01', language)).toBe(expected);
});

test.each([
  { language: 'sv', expected: 'mars 2027' },
  { language: 'en', expected: 'March 2027' },
] as const)('formats a month in $language', ({ language, expected }) => {
  expect(formatMonth('2027-03', language)).toBe(expected);
});
