import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, MAX_AMOUNT_ORE, parseAmount } from './money.ts';

test.each([
  [420_000, '4 200,00 kr'],
  [5, '0,05 kr'],
  [-50_000, '−500,00 kr'],
])('formats %i öre as %s', (amountOre, expected) => {
  expect(formatAmount(amountOre).replaceAll('\u00A0', ' ')).toBe(expected);
});

test.each([
  ['4 200', 420_000],
  ['4200,50', 420_050],
  ['4200.5', 420_050],
  ['4.200', null],
  ['-5', null],
  ['', null],
])('parses "%s" as %s', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test('parsing inverts formatting', async () => {
  await fc.assert(
    fc.property(fc.nat(MAX_AMOUNT_ORE), (amountOre) => {
      expect(parseAmount(formatAmount(amountOre))).toBe(amountOre);
    }),
    { seed: 1 },
  );
});
