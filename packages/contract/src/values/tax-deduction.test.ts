import { expect, test } from 'vitest';
import { computeServicePrice, DEFAULT_TAX_DEDUCTION_PERIODS } from './tax-deduction.ts';

const WORK = { grossOre: 1_200_000, labourOre: 1_000_000, date: '2027-02-01' };

test.each([
  ['rot', 300_000, 900_000],
  ['rut', 500_000, 700_000],
  ['none', 0, 1_200_000],
] as const)('%s deducts %i öre of 10,000 kr labour', (deductionType, deductionOre, payOre) => {
  const price = computeServicePrice(DEFAULT_TAX_DEDUCTION_PERIODS, { ...WORK, deductionType });

  expect(price).toMatchObject({ deductionOre, payOre });
});

test('rounds the deduction to the nearest öre', () => {
  const work = { ...WORK, deductionType: 'rut', labourOre: 10_001 } as const;

  expect(computeServicePrice(DEFAULT_TAX_DEDUCTION_PERIODS, work).deductionOre).toBe(5001);
});

test.each([
  ['rot', { rot: 4_900_000, rut: 0 }, 100_000],
  ['rot', { rot: 0, rut: 7_450_000 }, 50_000],
  ['rut', { rot: 5_000_000, rut: 0 }, 500_000],
  ['rut', { rot: 5_000_000, rut: 2_400_000 }, 100_000],
  ['rut', { rot: 0, rut: 8_000_000 }, 0],
] as const)(
  'the yearly limits cap %s after %o at %i öre',
  (deductionType, usedOre, expectedOre) => {
    const work = { ...WORK, deductionType };

    expect(computeServicePrice(DEFAULT_TAX_DEDUCTION_PERIODS, work, usedOre).deductionOre).toBe(
      expectedOre,
    );
  },
);

test.each([
  ['2027-05-11', 300_000],
  ['2027-05-12', 500_000],
])('work on %s uses the rate of its period', (date, expectedOre) => {
  const [period] = DEFAULT_TAX_DEDUCTION_PERIODS;
  const periods = [{ ...period, startsOn: '2027-05-12', rotPercent: 50 }, period];

  expect(computeServicePrice(periods, { ...WORK, deductionType: 'rot', date }).deductionOre).toBe(
    expectedOre,
  );
});
