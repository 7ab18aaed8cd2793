import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { versionSchema } from '../protocol/record-version.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import { dateSchema } from '../values/fields.ts';
import { ledgerAccountSchema } from './ledger.ts';

export const taxableAccountSchema = ledgerAccountSchema.extract([
  'electricity',
  'water',
  'parking',
  'extras',
  'charges',
  'gym',
  'bookings',
]);
export const VAT_PERCENTAGES = [0, 6, 12, 25] as const;

/** It applies to its type of line until a later rate starts. */
const vatRateSchema = z.object({
  account: taxableAccountSchema,
  startsOn: dateSchema,
  percent: z.literal(VAT_PERCENTAGES),
});

export const billingSettingsSchema = z.object({
  acceptsCardsForFees: z.boolean(),
  /** The days after the due date without a reminder. */
  graceDayCount: z.int().min(0).max(60),
  /** The law allows 60 kr. */
  reminderFeeOre: z.int().min(0).max(6000),
  /** Monthly fees that are due from this date bear statutory interest. */
  interestFrom: dateSchema.nullable(),
  vatRegisteredFrom: dateSchema.nullable(),
  vatRates: z.array(vatRateSchema).max(50),
  version: versionSchema,
});
export type BillingSettings = z.infer<typeof billingSettingsSchema>;

export const getBillingSettingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/billing-settings',
  access: 'manage_finance',
  topics: ['payees'],
  input: z.object({}),
  output: billingSettingsSchema.extend({
    vatRates: z.array(
      vatRateSchema.extend({ account: allowUnknown(taxableAccountSchema), percent: z.int() }),
    ),
  }),
});

export const updateBillingSettingsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/billing-settings',
  access: 'manage_finance',
  topics: ['payees'],
  input: billingSettingsSchema,
  output: z.void(),
});
