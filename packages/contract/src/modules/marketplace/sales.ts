import { z } from 'zod';
import { invoiceSchema, onboardingStatusSchema, proceedsSchema } from '../../core/billing.ts';
import { defineEndpoint } from '../../protocol/endpoint.ts';
import { defineLink } from '../../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../../protocol/pagination.ts';
import { allowUnknown } from '../../protocol/unknown-values.ts';
import { createTextSchema, idSchema, timestampSchema } from '../../values/fields.ts';
import { amountOreSchema } from '../../values/money.ts';

export const saleLink = defineLink('sales/:saleId');
export const sellerAccountLink = defineLink('seller-account');
export const saleDisputesLink = defineLink('admin/sale-disputes');
export const saleDisputeLink = defineLink('admin/sale-disputes/:saleId');

const saleSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  invoiceId: idSchema,
  /** `expired` and `cancelled` sales were never paid. `payoutStatus` and `refunds` hold the status of the transfers. */
  status: allowUnknown(
    z.enum(['reserved', 'expired', 'cancelled', 'paid', 'disputed', 'completed', 'refunded']),
  ),
  title: z.string(),
  priceOre: z.int(),
  sellerName: z.string(),
  buyerMembershipId: idSchema,
  buyerName: z.string(),
  reservedUntil: timestampSchema,
  /** The time of the automatic payout. It applies only while the status is `paid`. */
  payoutDueAt: timestampSchema.nullable(),
  /** The time of the automatic refund. It applies only while the status is `disputed`. */
  refundDueAt: timestampSchema.nullable(),
  /** Null until a payout is requested. */
  payoutStatus: invoiceSchema.shape.refunds.element.shape.status.nullable(),
  refunds: invoiceSchema.shape.refunds,
  problemDescription: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Sale = z.infer<typeof saleSchema>;

const saleDisputeSchema = saleSchema.extend({
  listingDescription: z.string(),
  /** The caller or their household is the buyer or the seller, so another admin must decide. */
  involvesCaller: z.boolean(),
});
export type SaleDispute = z.infer<typeof saleDisputeSchema>;

const saleRoleSchema = z.enum(['buyer', 'seller']);
export type SaleRole = z.infer<typeof saleRoleSchema>;

const saleIdInputSchema = z.object({ saleId: idSchema });

export const getSellerOnboardingEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/seller-onboarding',
  access: 'resident',
  module: 'marketplace',
  topics: ['payees'],
  input: z.object({}),
  output: z.object({ status: allowUnknown(onboardingStatusSchema) }),
});

export const startSellerOnboardingEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/seller-onboarding',
  access: 'resident',
  module: 'marketplace',
  topics: ['payees'],
  input: z.object({}),
  output: z.object({ onboardingUrl: z.url() }),
});

/** Reserves the listing and issues the invoice to pay. */
export const reserveListingEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/listings/:listingId/sales',
  access: 'resident',
  module: 'marketplace',
  topics: ['sales', 'listings', 'billing'],
  input: z.object({ id: idSchema, listingId: idSchema, expectedPriceOre: amountOreSchema }),
  output: saleSchema,
});

// The endpoints below name no module and accept a former resident, so that a paid sale can always end.

export const listSalesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/sales',
  access: 'payer',
  topics: ['sales'],
  input: z.object({ role: saleRoleSchema, cursor: cursorSchema }),
  output: createPageSchema(saleSchema),
});

export const getSaleEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/sales/:saleId',
  access: 'payer',
  topics: ['sales', 'billing'],
  input: saleIdInputSchema,
  output: saleSchema.extend({
    /** Null for the buyer, and unless the seller has something to receive. */
    proceeds: proceedsSchema.nullable(),
  }),
});

const saleAction = {
  method: 'POST',
  access: 'payer',
  topics: ['sales', 'listings', 'billing'],
  input: saleIdInputSchema,
  output: z.void(),
} as const;

/** For the buyer or the seller, before payment. */
export const cancelReservationEndpoint = defineEndpoint({
  ...saleAction,
  path: '/v1/sales/:saleId/cancel',
});

/** For the seller, before the payout. */
export const refundSaleEndpoint = defineEndpoint({
  ...saleAction,
  path: '/v1/sales/:saleId/refund',
});

/** For the buyer. It pays the seller out. */
export const confirmSaleDeliveryEndpoint = defineEndpoint({
  ...saleAction,
  path: '/v1/sales/:saleId/confirm-delivery',
});

/** For the buyer. It suspends the automatic payout. */
export const reportSaleProblemEndpoint = defineEndpoint({
  ...saleAction,
  path: '/v1/sales/:saleId/problem',
  input: saleIdInputSchema.extend({ problemDescription: createTextSchema(1000) }),
});

/** The undecided disputes, oldest sale first. */
export const listSaleDisputesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/sale-disputes',
  access: 'moderate_content',
  topics: ['sales'],
  input: z.object({ cursor: cursorSchema }),
  output: createPageSchema(saleSchema),
});

/** An admin sees a sale only if its buyer has reported a problem. */
export const getSaleDisputeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/sale-disputes/:saleId',
  access: 'moderate_content',
  topics: ['sales'],
  input: saleIdInputSchema,
  output: saleDisputeSchema,
});

export const decideSaleDisputeEndpoint = defineEndpoint({
  ...saleAction,
  path: '/v1/sale-disputes/:saleId/decision',
  access: 'moderate_content',
  input: saleIdInputSchema.extend({ decision: z.enum(['refund', 'payout']) }),
});
