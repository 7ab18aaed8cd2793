import { z } from 'zod';

export type BillingTopic = 'billing';

export const billingErrors = {} as const;

export const billingAuditActions = [] as const;

export const homeInvoicesSchema = z.null();
export type HomeInvoices = z.infer<typeof homeInvoicesSchema>;
