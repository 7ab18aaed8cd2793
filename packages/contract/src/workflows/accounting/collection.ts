import { z } from 'zod';
import { defineEndpoint } from '../../protocol/endpoint.ts';
import { defineLink } from '../../protocol/links.ts';
import { idSchema } from '../../values/fields.ts';

export const bankImportLink = defineLink('admin/accounting/import');
export const householdAccountLink = defineLink('admin/balances/:householdId');

const householdInputSchema = z.object({ householdId: idSchema });

/** Has no effect unless the invoice is overdue and was not reminded of today. */
export const sendReminderEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/invoices/:invoiceId/reminders',
  access: 'manage_finance',
  topics: ['accounting'],
  input: z.object({ invoiceId: idSchema }),
  output: z.void(),
});

export const getCollectionEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/households/:householdId/collection',
  access: 'read_finance',
  topics: ['accounting', 'registers'],
  input: householdInputSchema,
  output: z.object({ isPaused: z.boolean(), needsPledgeNotice: z.boolean() }),
});

export const setRemindersPausedEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/accounting/households/:householdId/reminders-paused',
  access: 'manage_finance',
  topics: ['accounting'],
  input: householdInputSchema.extend({ isPaused: z.boolean() }),
  output: z.void(),
});

/** One letter per pledge. */
export const downloadPledgeNoticesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/accounting/households/:householdId/pledge-notices',
  access: 'manage_finance',
  input: householdInputSchema,
  output: 'file',
});

export const markPledgeNoticesSentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/accounting/households/:householdId/pledge-notices',
  access: 'manage_finance',
  topics: ['accounting'],
  input: householdInputSchema,
  output: z.void(),
});
