import { z } from 'zod';
import { invoiceSummarySchema } from '../../core/billing.ts';
import { balanceSchema, statementPageSchema } from '../../core/ledger.ts';
import {
  importResultSchema,
  MAX_SPREADSHEET_BYTES,
  spreadsheetImportInputSchema,
} from '../../core/spreadsheets.ts';
import { defineEndpoint } from '../../protocol/endpoint.ts';
import { defineLink } from '../../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../../protocol/pagination.ts';
import { dateSchema, idSchema, searchSchema } from '../../values/fields.ts';
import { amountOreSchema } from '../../values/money.ts';

export const creditAccountsLink = defineLink('admin/credits');
export const overdueInvoicesLink = defineLink('admin/overdue');

export const householdAccountSchema = z.object({
  /** The household's id. */
  id: idSchema,
  apartmentNumber: z.string(),
  names: z.array(z.string()),
  startsOn: dateSchema,
  endsOn: dateSchema.nullable(),
  balanceOre: z.int(),
});
export type HouseholdAccount = z.infer<typeof householdAccountSchema>;

const householdInputSchema = z.object({ householdId: idSchema });

export const getArrearsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/arrears',
  access: 'read_finance',
  topics: ['accounting'],
  input: z.object({}),
  output: z.object({
    invoiceCount: z.int(),
    totalOre: z.int(),
    upTo30DaysOre: z.int(),
    upTo90DaysOre: z.int(),
    olderOre: z.int(),
  }),
});

/** The journal's balances at the end of `date`. */
export const getReceivablesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/receivables',
  access: 'read_finance',
  topics: ['accounting'],
  isHeavy: true,
  input: z.object({ date: dateSchema }),
  output: z.object({ receivablesOre: z.int(), unallocatedOre: z.int() }),
});

/** Lists current and former households. With `date`, it has their balances on that day. */
export const listHouseholdAccountsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/households',
  access: 'read_finance',
  topics: ['accounting'],
  input: z.object({
    apartmentId: idSchema.optional(),
    date: dateSchema.optional(),
    filter: z.enum(['all', 'debt', 'credit']).default('all'),
    search: searchSchema,
    cursor: cursorSchema,
  }),
  output: createPageSchema(householdAccountSchema),
});

export const getHouseholdAccountEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/households/:householdId',
  access: 'read_finance',
  topics: ['accounting'],
  input: householdInputSchema,
  output: householdAccountSchema.extend({
    ...balanceSchema.shape,
    creditOre: z.int(),
    openInvoices: z.array(invoiceSummarySchema),
  }),
});

export const listStatementEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/households/:householdId/statement',
  access: 'read_finance',
  topics: ['accounting'],
  input: householdInputSchema.extend({ cursor: cursorSchema }),
  output: statementPageSchema,
});

export const downloadStatementEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/households/:householdId/statement/pdf',
  access: 'read_finance',
  input: householdInputSchema,
  output: 'file',
});

export const recordHouseholdPaymentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/households/:householdId/payments',
  access: 'manage_finance',
  topics: ['accounting', 'billing'],
  input: householdInputSchema.extend({
    id: idSchema,
    amountOre: amountOreSchema.min(1),
    paidOn: dateSchema,
    /** The association has paid credit back. */
    isRepayment: z.boolean(),
  }),
  output: z.void(),
});

export const importOpeningBalancesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/opening-balances',
  access: 'manage_finance',
  topics: ['accounting', 'billing'],
  maxUploadBytes: MAX_SPREADSHEET_BYTES,
  input: spreadsheetImportInputSchema,
  output: importResultSchema.extend({ debtOre: z.int(), creditOre: z.int() }),
});
