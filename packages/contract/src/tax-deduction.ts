import { z } from 'zod';

export const taxDeductionPeriodsSchema = z.array(z.object({}));
export type TaxDeductionPeriods = z.infer<typeof taxDeductionPeriodsSchema>;

export const DEFAULT_TAX_DEDUCTION_PERIODS: TaxDeductionPeriods = [];
