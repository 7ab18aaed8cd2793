import { z } from 'zod';
import { ledgerAccountSchema } from '../../core/ledger.ts';
import { defineEndpoint } from '../../protocol/endpoint.ts';
import { versionSchema } from '../../protocol/record-version.ts';
import { dateSchema } from '../../values/fields.ts';

export const accountNumberSchema = z.int().min(1000).max(9999);

export const exportAccountsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/export',
  access: 'read_finance',
  input: z.object({ startDate: dateSchema, endDate: dateSchema }),
  output: 'file',
});

export const exportSieEndpoint = defineEndpoint({
  ...exportAccountsEndpoint,
  path: '/v1/accounting/export/sie',
});

export const getLedgerSettingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/settings',
  access: 'read_finance',
  topics: ['accounting'],
  input: z.object({}),
  output: z.object({
    accountNumbers: z.record(z.string(), accountNumberSchema),
    version: versionSchema,
    closedThrough: dateSchema.nullable(),
  }),
});

/** An omitted account keeps its number. A closed period keeps the numbers that it was closed with. */
export const updateAccountNumbersEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/accounting/account-numbers',
  access: 'manage_finance',
  topics: ['accounting'],
  input: z.object({
    accountNumbers: z.partialRecord(ledgerAccountSchema, accountNumberSchema),
    version: versionSchema,
  }),
  output: z.void(),
});

/** Later events that are dated up to `endDate` are posted on the day after it. */
export const closePeriodEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/closed-periods',
  access: 'manage_finance',
  topics: ['accounting'],
  input: z.object({ endDate: dateSchema }),
  output: z.void(),
});
