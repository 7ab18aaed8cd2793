import { z } from 'zod';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { defineLink } from '../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import { dateSchema, idSchema, monthSchema, timestampSchema } from '../values/fields.ts';
import { hasValidLuhnDigit } from '../values/luhn.ts';
import { amountOreSchema, MIN_PRICE_ORE } from '../values/money.ts';

export const invoiceLink = defineLink('payments/:invoiceId');
export const associationInvoiceLink = defineLink('admin/invoices/:invoiceId');
export const paymentSettingsLink = defineLink('admin/payment-settings');
export const billingSettingsLink = defineLink('admin/billing-settings');
export const accountingLink = defineLink('admin/accounting');
export const failedTransfersLink = defineLink('admin/failed-transfers');

export const billingErrors = {
  PAYEE_NOT_ONBOARDED: [409, 'The payee has no active account at the payment provider'],
  PAYMENT_PROVIDER_UNAVAILABLE: [424, 'The payment provider failed or timed out'],
  PAYMENT_NOT_COMPLETED: [424, 'The payment provider did not start the payment'],
  PAYMENT_TOO_SMALL: [409, 'The remaining amount is below the provider’s minimum charge'],
  INVOICE_NOT_OPEN: [409, 'The invoice is paid, void or refunded'],
  INVOICE_EXPIRED: [409, 'The invoice is past expiresAt'],
  INVOICE_AMOUNT_INVALID: [400, 'An invoice total must be from 3 to 1,000,000 kr'],
} as const;

export const billingAuditActions = [
  'bankgiro_updated',
  'payee_onboarding_started',
  'payout_account_opened',
  'billing_settings_updated',
] as const;

/** An amount that can be invoiced. */
export const invoiceAmountOreSchema = amountOreSchema.min(MIN_PRICE_ORE);

const invoiceKindSchema = z.enum(['fee', 'gym', 'booking', 'market', 'service', 'grocery']);
export type InvoiceKind = z.infer<typeof invoiceKindSchema>;

interface InvoiceKindRules {
  /** The invoice has an OCR reference, and the treasurer can void it or record a payment. */
  isPayableByBank: boolean;
  /** If false, a chargeback counts as a refund, because the payment was made in advance. */
  reopensOnChargeback: boolean;
  /** On `delivery`, the owning module requests the payout. */
  payoutOn: 'payment' | 'delivery';
}

export const invoiceKindRules: Record<InvoiceKind, InvoiceKindRules> = {
  fee: { isPayableByBank: true, reopensOnChargeback: true, payoutOn: 'payment' },
  gym: { isPayableByBank: true, reopensOnChargeback: true, payoutOn: 'payment' },
  booking: { isPayableByBank: false, reopensOnChargeback: false, payoutOn: 'payment' },
  market: { isPayableByBank: false, reopensOnChargeback: false, payoutOn: 'delivery' },
  service: { isPayableByBank: false, reopensOnChargeback: true, payoutOn: 'payment' },
  grocery: { isPayableByBank: false, reopensOnChargeback: false, payoutOn: 'delivery' },
};

/** Stripe's list price for a standard European card is 1.5% and 1.80 kr. Other cards cost more. */
export function estimatePaymentFeeOre(amountOre: number): number {
  return Math.round(amountOre * 0.015) + 180;
}

/** Returns what a payout of `amountOre` leaves for the payee. */
export function getNetOre(amountOre: number, feeOre: number): number {
  return Math.max(0, amountOre - feeOre);
}

export const proceedsSchema = z.object({
  feeOre: z.int(),
  netOre: z.int(),
  /** The provider has not reported the fee. */
  isEstimate: z.boolean(),
});
export type Proceeds = z.infer<typeof proceedsSchema>;

export function estimateProceeds(priceOre: number): Proceeds {
  const feeOre = estimatePaymentFeeOre(priceOre);
  return { feeOre, netOre: getNetOre(priceOre, feeOre), isEstimate: true };
}

export function getRemainingOre(invoice: {
  amountOre: number;
  paidOre: number;
  creditedOre: number;
}): number {
  return invoice.amountOre - invoice.creditedOre - invoice.paidOre;
}

/** Returns the VAT and the net amount for each rate above zero. */
export function summariseVat(
  lines: { amountOre: number; vatPercent: number; vatOre: number }[],
): { percent: number; vatOre: number; netOre: number }[] {
  const percentages = new Set(
    lines.map(({ vatPercent }) => vatPercent).filter((percent) => percent > 0),
  );
  return [...percentages].map((percent) => {
    const rateLines = lines.filter(({ vatPercent }) => vatPercent === percent);
    return {
      percent,
      vatOre: rateLines.reduce((total, { vatOre }) => total + vatOre, 0),
      netOre: rateLines.reduce((total, { amountOre, vatOre }) => total + amountOre - vatOre, 0),
    };
  });
}

export const invoiceSummarySchema = z.object({
  id: idSchema,
  invoiceNumber: z.int(),
  kind: allowUnknown(invoiceKindSchema),
  /** A partly paid invoice is `open`, and a partly refunded one is `paid`. */
  status: allowUnknown(z.enum(['open', 'paid', 'void', 'refunded'])),
  description: z.string(),
  /** The month that a recurring invoice covers, otherwise the month of `dueDate`. */
  month: monthSchema,
  isRecurring: z.boolean(),
  amountOre: z.int(),
  paidOre: z.int(),
  refundedOre: z.int(),
  /** Credited in part, or written off. */
  creditedOre: z.int(),
  dueDate: dateSchema,
  isOverdue: z.boolean(),
  /** The latest reminder. */
  remindedAt: timestampSchema.nullable(),
  paidOn: dateSchema.nullable(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

export const paymentMethodSchema = z.enum(['provider', 'bank', 'manual', 'opening']);

const invoiceLineSchema = z.object({ description: z.string(), amountOre: z.int() });
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

export const invoiceSchema = invoiceSummarySchema.extend({
  payeeName: z.string(),
  apartmentNumber: z.string().nullable(),
  /** The member, if the invoice is not the whole household's. */
  buyerName: z.string().nullable(),
  /** The amounts include VAT. */
  lines: z.array(invoiceLineSchema.extend({ vatPercent: z.int(), vatOre: z.int() })),
  ocr: z.string().nullable(),
  /** Empty if the payee has none. */
  bankgiro: z.string(),
  isPayableInApp: z.boolean(),
  hasPendingPayment: z.boolean(),
  expiresAt: timestampSchema.nullable(),
  voidReason: z.string().nullable(),
  credits: z.array(
    z.object({ id: idSchema, amountOre: z.int(), reason: z.string(), isWriteOff: z.boolean() }),
  ),
  payments: z.array(
    z.object({
      id: idSchema,
      method: allowUnknown(paymentMethodSchema),
      amountOre: z.int(),
      paidOn: dateSchema,
    }),
  ),
  refunds: z.array(
    z.object({
      id: idSchema,
      status: allowUnknown(z.enum(['pending', 'succeeded', 'failed'])),
      /** The payer's bank enforced the refund in a dispute. */
      isChargeback: z.boolean(),
      amountOre: z.int(),
    }),
  ),
});
export type Invoice = z.infer<typeof invoiceSchema>;

/** The open invoices that are due first. */
export const homeInvoicesSchema = z.array(invoiceSummarySchema);
export type HomeInvoices = z.infer<typeof homeInvoicesSchema>;

export const listInvoicesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/invoices',
  access: 'payer',
  topics: ['billing'],
  input: z.object({ filter: z.enum(['open', 'history']), cursor: cursorSchema }),
  output: createPageSchema(invoiceSchema),
});

export const getInvoiceEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/invoices/:invoiceId',
  access: 'payer',
  topics: ['billing', 'payees'],
  input: z.object({ invoiceId: idSchema }),
  output: invoiceSchema,
});

/** The receipt of a paid invoice, or the notice of an unpaid one. */
export const downloadInvoiceEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/invoices/:invoiceId/pdf',
  access: 'payer',
  input: z.object({ invoiceId: idSchema }),
  output: 'file',
});

export const startPaymentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/invoices/:invoiceId/payment',
  access: 'payer',
  topics: ['billing'],
  input: z.object({ invoiceId: idSchema }),
  /** The URL is null if the invoice is paid, or an earlier attempt is being processed. */
  output: z.object({ authorisationUrl: z.url().nullable() }),
});

/** Reads the pending payment's result from the provider. */
export const confirmPaymentEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/invoices/:invoiceId/payment/confirm',
  access: 'payer',
  topics: ['billing'],
  input: z.object({ invoiceId: idSchema }),
  output: invoiceSchema,
});

export const onboardingStatusSchema = z.enum([
  'providerMissing',
  'notStarted',
  'started',
  'completed',
  /** The provider has stopped an account that was active. */
  'restricted',
]);
export type OnboardingStatus = z.infer<typeof onboardingStatusSchema>;

export const getPaymentSettingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/payment-settings',
  access: 'manage_finance',
  topics: ['payees'],
  input: z.object({}),
  output: z.object({
    bankgiro: z.string(),
    hasPayoutAccount: z.boolean(),
    /** False if the caller must first request a payout account, and wait for that to take effect. */
    canStartOnboarding: z.boolean(),
    onboardingStatus: allowUnknown(onboardingStatusSchema),
  }),
});

/** Empty, or seven or eight digits normalised to `NNN-NNNN` or `NNNN-NNNN`. */
const bankgiroSchema = z
  .string()
  .max(20)
  .overwrite((text) => text.replace(/[\s–-]/g, '').replace(/^(\d{3,4})(\d{4})$/, '$1-$2'))
  .refine(
    (text) =>
      text === '' || (/^\d{3,4}-\d{4}$/.test(text) && hasValidLuhnDigit(text.replace('-', ''))),
  );

/** Only an association's first way to be paid takes effect at once. Any other becomes a pending change. */
export const updateBankgiroEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/payment-settings/bankgiro',
  access: 'manage_finance',
  topics: ['payees'],
  input: z.object({ bankgiro: bankgiroSchema }),
  output: z.object({ isPending: z.boolean() }),
});

export const startAssociationOnboardingEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/payment-settings/onboarding',
  access: 'manage_finance',
  topics: ['payees'],
  input: z.object({}),
  output: z.object({ onboardingUrl: z.url() }),
});

export const openPayoutAccountEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/payment-settings/payout-account/link',
  access: 'manage_finance',
  topics: ['payees'],
  input: z.object({}),
  output: z.object({ dashboardUrl: z.url() }),
});

/** Requests a new account. Once that takes effect, payments in the app stop until the caller has completed its onboarding. */
export const replacePayoutAccountEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/payment-settings/payout-account/replacement',
  access: 'manage_finance',
  topics: ['payees'],
  input: z.object({}),
  output: z.void(),
});
