import { expect, test } from 'vitest';
import { formatAmount } from './money.ts';
import { formatNumber } from './numbers.ts';

test('uses the separators and the minus sign of an amount', () => {
  expect(`${formatNumber(-1234.56)}\u00A0kr`).toBe(formatAmount(-123_456));
});

test('rounds to maximumFractionDigits', () => {
  expect(formatNumber(100 / 3, 2)).toBe('33,33');
});
