import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { defineLink } from '../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { dateSchema, idSchema } from '../values/fields.ts';

export const statementLink = defineLink('statement');

/** The purposes that the journal posts to. The treasurer gives each an account number. */
export const ledgerAccountSchema = z.enum([
  'receivables',
  'bank',
  'provider_clearing',
  'unallocated',
  'prepaid',
  'fees',
  'extras',
  'parking',
  'water',
  'electricity',
  'reminder_fees',
  'interest',
  'vat_25',
  'vat_12',
  'vat_6',
  'charges',
  'gym',
  'bookings',
  'losses',
  'payment_costs',
  'other_income',
  'opening',
]);
export type LedgerAccount = z.infer<typeof ledgerAccountSchema>;

const entryTypeSchema = z.enum([
  'invoice',
  'void',
  'credit',
  'write_off',
  'accrual',
  'provider',
  'bank',
  'manual',
  'opening',
  'allocation',
  'move',
  'refund',
  'chargeback',
  'returned_refund',
  'returned_chargeback',
  'provider_fee',
  'reversal',
  'reversal_match',
  'repayment',
  'undo',
  'other_income',
  'provider_payout',
]);
export type EntryType = z.infer<typeof entryTypeSchema>;

const statementRowSchema = z.object({
  id: idSchema,
  date: dateSchema,
  /** In the reader's language. */
  title: z.string(),
  note: z.string(),
  /** Positive if it raises what the household owes. */
  amountOre: z.int(),
  balanceOre: z.int(),
  invoiceId: idSchema.nullable(),
  paymentId: idSchema.nullable(),
});
export type StatementRow = z.infer<typeof statementRowSchema>;

/** Newest first. */
export const statementPageSchema = createPageSchema(statementRowSchema);

export const balanceSchema = z.object({
  /** What the whole household owes the association. Negative if it has credit. */
  balanceOre: z.int(),
  /** The household's permanent reference. */
  ocr: z.string(),
  bankgiro: z.string(),
});
export type Balance = z.infer<typeof balanceSchema>;

export const getOwnBalanceEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/balance',
  access: 'payer',
  topics: ['billing', 'payees'],
  input: z.object({}),
  /** Null for a household that has never been invoiced. */
  output: z.object({ balance: balanceSchema.nullable() }),
});

export const listOwnStatementEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/statement',
  access: 'payer',
  topics: ['billing'],
  input: z.object({ cursor: cursorSchema }),
  output: statementPageSchema,
});

export const downloadOwnStatementEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/statement/pdf',
  access: 'payer',
  input: z.object({}),
  output: 'file',
});
