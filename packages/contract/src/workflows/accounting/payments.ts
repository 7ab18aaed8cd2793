import { z } from 'zod';
import { paymentMethodSchema } from '../../core/billing.ts';
import { defineEndpoint } from '../../protocol/endpoint.ts';
import { defineLink } from '../../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../../protocol/pagination.ts';
import { allowUnknown } from '../../protocol/unknown-values.ts';
import { dateSchema, idSchema, searchSchema } from '../../values/fields.ts';
import { householdAccountSchema } from './household-accounts.ts';

export const reviewItemsLink = defineLink('admin/accounting/review');

const paymentSummarySchema = z.object({
  id: idSchema,
  method: allowUnknown(paymentMethodSchema),
  /** Null unless the payment needs review. */
  reason: allowUnknown(
    z.enum([
      'unknown_reference',
      'unclear_split',
      'overpayment',
      'invoice_paid',
      'invoice_void',
      'reversal',
      'household_moved',
      'possible_duplicate',
      'unallocated',
    ]),
  ).nullable(),
  /** The part to review, or else the whole payment. */
  amountOre: z.int(),
  isOutgoing: z.boolean(),
  bookedOn: dateSchema,
  reference: z.string(),
  payerName: z.string(),
  invoiceId: idSchema.nullable(),
  apartmentNumber: z.string().nullable(),
});
export type PaymentSummary = z.infer<typeof paymentSummarySchema>;

const paymentSchema = paymentSummarySchema.extend({
  householdId: idSchema.nullable(),
  unallocatedOre: z.int(),
  /** Posted as other income or as the provider's payout. */
  otherIncomeOre: z.int(),
  canUndo: z.boolean(),
  note: z.string(),
  allocations: z.array(
    z.object({ invoiceId: idSchema, invoiceNumber: z.int(), amountOre: z.int() }),
  ),
  history: z.array(
    z.object({ id: idSchema, date: dateSchema, title: z.string(), amountOre: z.int() }),
  ),
  /** The likeliest payers of a payment that needs review. */
  suggestions: z.array(householdAccountSchema),
});
export type Payment = z.infer<typeof paymentSchema>;

const paymentInputSchema = z.object({ paymentId: idSchema });

/** Oldest first. `search` matches a name, a reference, an apartment or an amount. */
export const listReviewItemsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/review-items',
  access: 'read_finance',
  topics: ['accounting'],
  input: z.object({ search: searchSchema, cursor: cursorSchema }),
  output: createPageSchema(paymentSummarySchema),
});

/** Newest first. */
export const listPaymentsEndpoint = defineEndpoint({
  ...listReviewItemsEndpoint,
  path: '/v1/accounting/payments',
});

export const getPaymentEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/payments/:paymentId',
  access: 'read_finance',
  topics: ['accounting'],
  input: paymentInputSchema,
  output: paymentSchema,
});

/** The moved amount becomes the payment `id`. */
export const movePaymentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/payments/:paymentId/moves',
  access: 'manage_finance',
  topics: ['accounting', 'billing'],
  input: paymentInputSchema.extend({
    id: idSchema,
    amountOre: z.int().min(1),
    /** Null takes the amount from the unallocated part. */
    fromInvoiceId: idSchema.nullable(),
    /** Null moves the amount to the review list. */
    householdId: idSchema.nullable(),
    /** One of the household's invoices. Null pays its oldest debt first. */
    toInvoiceId: idSchema.nullable(),
  }),
  output: z.void(),
});

/** Removes a payment that did not happen or is recorded twice, with every part that was moved from it. */
export const undoPaymentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/payments/:paymentId/undo',
  access: 'manage_finance',
  topics: ['accounting', 'billing'],
  input: paymentInputSchema,
  output: z.void(),
});

/** Returns other income to the review list. */
export const reopenPaymentEndpoint = defineEndpoint({
  ...undoPaymentEndpoint,
  path: '/v1/accounting/payments/:paymentId/reopen',
});

export const resolutionSchema = z.enum(['other_income', 'provider_payout']);

/** For money that belongs to no household. */
export const resolveReviewItemsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/review-items/resolve',
  access: 'manage_finance',
  topics: ['accounting', 'billing'],
  input: z.object({ paymentIds: z.array(idSchema).min(1).max(200), resolution: resolutionSchema }),
  output: z.void(),
});
