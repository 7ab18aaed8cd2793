import { z } from 'zod';
import { invoiceAmountOreSchema } from '../core/billing.ts';
import {
  createFileIdsSchema,
  fileVariantSchema,
  MAX_PHOTO_COUNT,
  photoSchema,
} from '../core/files.ts';
import { defineEndpoint } from '../protocol/endpoint.ts';
import { defineLink } from '../protocol/links.ts';
import { createPageSchema, cursorSchema } from '../protocol/pagination.ts';
import { allowUnknown } from '../protocol/unknown-values.ts';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  searchSchema,
  timestampSchema,
} from '../values/fields.ts';
import { listingRequestSchema } from './marketplace/requests.ts';

export const listingLink = defineLink('listings/:listingId');

export const marketplaceErrors = {
  SELLER_NOT_ONBOARDED: [409, 'The seller has not completed the payment provider’s onboarding'],
  LISTING_OWNED_BY_CALLER: [409, 'The caller owns the listing'],
  LISTING_RESERVED: [409, 'Another buyer has reserved the listing'],
  LISTING_UNAVAILABLE: [409, 'The listing is not on offer in the requested way'],
  LISTING_PRICE_CHANGED: [409, 'expectedPriceOre differs from the price of the listing'],
  LISTING_STATUS_CONFLICT: [409, 'The status of the listing does not allow the change'],
  LENDING_PERIOD_ENDED: [400, 'lendUntil is before today'],
  LOAN_DATES_INVALID: [400, 'The loan period is not between today and lendUntil'],
  LOAN_ALREADY_APPROVED: [409, 'The listing already has an approved request'],
  LISTING_REQUEST_EXISTS: [409, 'The caller already has an open request for the listing'],
  LISTING_REQUEST_STATUS_CONFLICT: [409, 'The status of the request does not allow the change'],
  SALE_STATUS_CONFLICT: [409, 'The status of the sale does not allow the change'],
  SALE_DISPUTE_INVOLVES_CALLER: [403, 'The caller or their household is the buyer or the seller'],
} as const;

export const marketplaceAuditActions = [
  'listing_removed',
  'listing_message_removed',
  'sale_dispute_refunded',
  'sale_dispute_paid_out',
] as const;

export const listingTypeSchema = z.enum(['sell', 'lend', 'give', 'purchase_request']);
export type ListingType = z.infer<typeof listingTypeSchema>;

const listingSummarySchema = z.object({
  id: idSchema,
  type: allowUnknown(listingTypeSchema),
  status: allowUnknown(
    z.enum(['active', 'reserved', 'sold', 'lent', 'given', 'closed', 'removed']),
  ),
  title: z.string(),
  /** 0 unless the type is `sell`. */
  priceOre: z.int(),
  /** The last day of the lending period. Null unless the type is `lend`. */
  lendUntil: dateSchema.nullable(),
  /** The first day of the approved loan, until that day. */
  reservedFrom: dateSchema.nullable(),
  photos: z.array(photoSchema),
});
export type ListingSummary = z.infer<typeof listingSummarySchema>;

const listingSchema = listingSummarySchema.extend({
  description: z.string(),
  ownerMembershipId: idSchema,
  ownerName: z.string(),
  createdAt: timestampSchema,
  /** The current sale, if the caller is its buyer or seller. */
  saleId: idSchema.nullable(),
  /** Pending and approved requests: all of them for the owner, otherwise the caller's own. */
  openRequests: z.array(listingRequestSchema),
});
export type Listing = z.infer<typeof listingSchema>;

export function isListingEditable({ status }: Pick<Listing, 'status'>): boolean {
  return status === 'active' || status === 'lent' || status === 'closed';
}

export const sellTermsSchema = z.object({
  type: z.literal('sell'),
  priceOre: invoiceAmountOreSchema,
});

export const unpricedTermsSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('lend'), lendUntil: dateSchema }),
  z.object({ type: z.enum(['give', 'purchase_request']) }),
]);

export const listingFieldsSchema = z.object({
  title: createTextSchema(80),
  description: createOptionalTextSchema(2000),
  terms: z.discriminatedUnion('type', [sellTermsSchema, unpricedTermsSchema]),
  photoIds: createFileIdsSchema(MAX_PHOTO_COUNT),
});
export type ListingFields = z.infer<typeof listingFieldsSchema>;

const listingIdInputSchema = z.object({ listingId: idSchema });

/** The listings that are on offer, newest first. */
export const listListingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/listings',
  access: 'resident',
  module: 'marketplace',
  topics: ['listings'],
  input: z.object({
    type: listingTypeSchema.optional(),
    search: searchSchema,
    cursor: cursorSchema,
  }),
  output: createPageSchema(listingSummarySchema),
});

/** The caller's listings in every status, newest first. */
export const listOwnListingsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/own-listings',
  access: 'resident',
  module: 'marketplace',
  topics: ['listings'],
  input: z.object({ cursor: cursorSchema }),
  output: createPageSchema(listingSummarySchema),
});

export const getListingEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/listings/:listingId',
  access: 'resident',
  module: 'marketplace',
  topics: ['listings', 'listingRequests'],
  input: listingIdInputSchema,
  output: listingSchema,
});

export const downloadListingPhotoEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/listings/:listingId/photos/:fileId',
  access: 'resident',
  module: 'marketplace',
  input: listingIdInputSchema.extend({ fileId: idSchema, variant: fileVariantSchema }),
  output: 'file',
});

export const createListingEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/listings',
  access: 'resident',
  module: 'marketplace',
  topics: ['listings'],
  input: listingFieldsSchema.extend({ id: idSchema }),
  output: listingSchema,
});

/** `terms.type` cannot change. */
export const updateListingEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/listings/:listingId',
  access: 'resident',
  module: 'marketplace',
  topics: ['listings'],
  input: listingFieldsSchema.extend({ listingId: idSchema }),
  output: listingSchema,
});

/** Closing declines the pending requests. */
export const setListingClosedEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/v1/listings/:listingId/closed',
  access: 'resident',
  module: 'marketplace',
  topics: ['listings', 'listingRequests'],
  input: listingIdInputSchema.extend({ isClosed: z.boolean() }),
  output: z.void(),
});

export const removeListingEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/listings/:listingId/remove',
  access: 'moderate_content',
  module: 'marketplace',
  topics: ['listings'],
  input: listingIdInputSchema,
  output: z.void(),
});
