import { z } from 'zod';
import { dateSchema } from './fields.ts';
import { amountOreSchema } from './money.ts';

export const deductionTypeSchema = z.enum(['rot', 'rut', 'none']);
type DeductionType = z.infer<typeof deductionTypeSchema>;

const ratePercentSchema = z.int().min(0).max(90);

/** At least 30 kr, so that the provider's minimum charge remains after the highest rate. */
export const grossOreSchema = amountOreSchema.min(3000);

/** A period applies from `startsOn` until the next one starts. The limits are per person and year. */
export const taxDeductionPeriodsSchema = z
  .array(
    z.object({
      startsOn: dateSchema,
      rotPercent: ratePercentSchema,
      rutPercent: ratePercentSchema,
      totalLimitOre: amountOreSchema,
      rotLimitOre: amountOreSchema,
    }),
  )
  .min(1)
  .max(100);
export type TaxDeductionPeriods = z.infer<typeof taxDeductionPeriodsSchema>;

export const DEFAULT_TAX_DEDUCTION_PERIODS: TaxDeductionPeriods = [
  {
    startsOn: '2026-01-01',
    rotPercent: 30,
    rutPercent: 50,
    totalLimitOre: 7_500_000,
    rotLimitOre: 5_000_000,
  },
];

export const servicePriceSchema = z.object({
  grossOre: z.int(),
  labourOre: z.int(),
  deductionOre: z.int(),
  payOre: z.int(),
});
export type ServicePrice = z.infer<typeof servicePriceSchema>;

export interface PricedWork {
  deductionType: DeductionType;
  grossOre: number;
  labourOre: number;
  /** The day of the work. It is the best estimate of the payment date, which decides the rate and the year. */
  date: string;
}

export function computeLabourOre(grossOre: number, labourPercent: number): number {
  return Math.round((grossOre * labourPercent) / 100);
}

function computeDeductionOre(
  periods: TaxDeductionPeriods,
  { deductionType, labourOre, date }: PricedWork,
  usedOre: { rot: number; rut: number },
): number {
  const startedPeriods = periods.filter(({ startsOn }) => startsOn <= date);
  if (deductionType === 'none' || startedPeriods.length === 0) {
    return 0;
  }
  const period = startedPeriods.reduce((latest, other) =>
    other.startsOn > latest.startsOn ? other : latest,
  );
  const ratePercent = deductionType === 'rot' ? period.rotPercent : period.rutPercent;
  const remainingOre = Math.min(
    period.totalLimitOre - usedOre.rot - usedOre.rut,
    deductionType === 'rot' ? period.rotLimitOre - usedOre.rot : Infinity,
  );
  return Math.min(Math.round((labourOre * ratePercent) / 100), Math.max(remainingOre, 0));
}

/** `usedOre` is what the person has already deducted in the year of `work.date`. */
export function computeServicePrice(
  periods: TaxDeductionPeriods,
  work: PricedWork,
  usedOre = { rot: 0, rut: 0 },
): ServicePrice {
  const { grossOre, labourOre } = work;
  const deductionOre = computeDeductionOre(periods, work, usedOre);
  return { grossOre, labourOre, deductionOre, payOre: grossOre - deductionOre };
}

const MIN_DEDUCTION_AGE = 18;

/** The buyer must turn 18 by the end of the year of `date`. `personalIdNumber` has twelve digits. */
export function hasDeductionAge(personalIdNumber: string, date: string): boolean {
  return Number(date.slice(0, 4)) - Number(personalIdNumber.slice(0, 4)) >= MIN_DEDUCTION_AGE;
}
