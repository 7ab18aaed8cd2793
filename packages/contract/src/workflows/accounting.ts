import { z } from 'zod';
import { invoiceSchema, invoiceSummarySchema } from '../core/billing.ts';
import { importModeSchema, importResultSchema } from '../core/spreadsheets.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  monthSchema,
  searchSchema,
  timestampSchema,
} from '../values/fields.ts';
import { amountOreSchema } from '../values/money.ts';

export const accountingErrors = {
  BANK_FILE_UNREADABLE: [400, 'The XML file is not a camt.054 or camt.053 document'],
  BANK_FILE_INVALID: [400, 'An element of the bank file is missing or invalid'],
  INVOICE_NOT_PAYABLE_BY_BANK: [
    409,
    'Only an invoice with an OCR reference can be voided or paid manually',
  ],
  PAYMENT_EXCEEDS_REMAINDER: [409, 'amountOre exceeds what remains to be paid'],
  AMOUNT_EXCEEDS_AVAILABLE: [409, 'amountOre exceeds what can be credited, moved or repaid'],
  PAYMENT_CHANGED: [409, "The payment's state does not allow the correction"],
  ROW_OPENING_BALANCE_EXISTS: [400, "The row's household already has another opening balance"],
  NO_PLEDGE_NOTICE_DUE: [409, "The household's arrears require no notice to a pledge holder"],
  NO_UNPAID_INVOICES: [409, 'The month has no unpaid invoice with an OCR reference'],
  EXPORT_PERIOD_INVALID: [400, 'endDate must be from 0 to 731 days after startDate'],
} as const;

export const accountingAuditActions = [
  'payment_recorded',
  'invoice_voided',
  'bank_file_imported',
  'review_item_resolved',
  'transfer_retried',
  'invoice_credited',
  'invoice_written_off',
  'payment_moved',
  'payment_undone',
  'payment_reopened',
  'repayment_recorded',
  'opening_balances_imported',
  'ledger_accounts_updated',
  'period_closed',
  'reminder_sent',
  'reminders_paused',
  'reminders_resumed',
  'pledge_holders_notified',
] as const;

const monthOverviewSchema = z.object({
  /** Without void invoices, and net of refunds. */
  invoicedOre: z.int(),
  paidOre: z.int(),
  overdueOre: z.int(),
  invoiceCount: z.int(),
  paidCount: z.int(),
  /** These two counts cover every month. */
  reviewItemCount: z.int(),
  failedTransferCount: z.int(),
});
export type MonthOverview = z.infer<typeof monthOverviewSchema>;

export const getMonthOverviewEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/months/:month',
  access: 'read_finance',
  topics: ['accounting'],
  input: z.object({ month: monthSchema }),
  output: monthOverviewSchema,
});

export const downloadNoticesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/months/:month/notices',
  access: 'read_finance',
  input: z.object({ month: monthSchema }),
  output: 'file',
});

export const invoiceFilterSchema = z.enum(['all', 'open', 'overdue', 'paid']);
export type InvoiceFilter = z.infer<typeof invoiceFilterSchema>;

export const listAssociationInvoicesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/invoices',
  access: 'read_finance',
  topics: ['accounting'],
  input: z.object({
    month: monthSchema.optional(),
    filter: invoiceFilterSchema,
    search: searchSchema,
    cursor: cursorSchema,
  }),
  output: createPageSchema(invoiceSummarySchema.extend({ apartmentNumber: z.string().nullable() })),
});

export const getAssociationInvoiceEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/invoices/:invoiceId',
  access: 'read_finance',
  topics: ['accounting'],
  input: z.object({ invoiceId: idSchema }),
  output: invoiceSchema,
});

export const recordPaymentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/invoices/:invoiceId/payments',
  access: 'manage_finance',
  topics: ['accounting', 'billing'],
  input: z.object({
    id: idSchema,
    invoiceId: idSchema,
    amountOre: amountOreSchema.min(1),
    paidOn: dateSchema,
  }),
  output: z.void(),
});

export const voidInvoiceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/invoices/:invoiceId/void',
  access: 'manage_finance',
  topics: ['accounting', 'billing'],
  input: z.object({ invoiceId: idSchema, reason: createTextSchema(200) }),
  output: z.void(),
});

/** What the household has paid beyond the new total becomes its credit. */
export const creditInvoiceEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/invoices/:invoiceId/credit-notes',
  access: 'manage_finance',
  topics: ['accounting', 'billing'],
  input: z.object({
    id: idSchema,
    invoiceId: idSchema,
    amountOre: amountOreSchema.min(1),
    reason: createTextSchema(200),
    /** The amount is posted as a loss, and must be unpaid. */
    isWriteOff: z.boolean(),
  }),
  output: z.void(),
});

const bankImportSchema = importResultSchema.extend({
  /** The booked SEK credits. Each is matched, unmatched or a duplicate. */
  paymentCount: z.int(),
  totalOre: z.int(),
  matchedCount: z.int(),
  /** Payments of which all or part is on the review list. */
  unmatchedCount: z.int(),
  duplicateCount: z.int(),
  /** Reversals that no earlier file has reported. */
  reversalCount: z.int(),
  /** Entries that are debits, not booked or not in SEK. They are the `ignoredRows`. */
  ignoredCount: z.int(),
  /** The file's account, if it differs from the bankgiro number or from those of earlier files. */
  otherAccount: z.string().nullable(),
});
export type BankImport = z.infer<typeof bankImportSchema>;

export const importBankFileEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/bank-files',
  access: 'manage_finance',
  topics: ['accounting', 'billing'],
  maxUploadBytes: 5 * 1024 * 1024,
  input: z.object({ mode: importModeSchema }),
  output: bankImportSchema,
});

const failedTransferSchema = z.object({
  id: idSchema,
  kind: allowUnknown(z.enum(['refund', 'payout', 'payout_reversal', 'payout_restoration'])),
  amountOre: z.int(),
  createdAt: timestampSchema,
  /** Null for a resident's purchase or order. */
  invoiceNumber: z.int().nullable(),
});
export type FailedTransfer = z.infer<typeof failedTransferSchema>;

export const listFailedTransfersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/failed-transfers',
  access: 'manage_finance',
  topics: ['accounting'],
  input: z.object({ cursor: cursorSchema }),
  output: createPageSchema(failedTransferSchema),
});

export const retryTransferEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/failed-transfers/:transferId/retry',
  access: 'manage_finance',
  topics: ['accounting'],
  input: z.object({ transferId: idSchema }),
  output: z.void(),
});
