import { z } from 'zod';
import { defineEndpoint } from '../../protocol/endpoint.ts';
import { createPageSchema, cursorSchema } from '../../protocol/pagination.ts';
import { allowUnknown } from '../../protocol/unknown-values.ts';
import { dateSchema, idSchema } from '../../values/fields.ts';
import { createIssueParams } from '../../values/issue-causes.ts';

/** A request to borrow an item, or, without dates, to be given it. */
export const listingRequestSchema = z.object({
  id: idSchema,
  listingId: idSchema,
  listingTitle: z.string(),
  status: allowUnknown(
    z.enum([
      'pending',
      'approved',
      'declined',
      'withdrawn',
      'cancelled',
      'expired',
      'returned',
      'unreturned',
    ]),
  ),
  ownerName: z.string(),
  requesterMembershipId: idSchema,
  requesterName: z.string(),
  startsOn: dateSchema.nullable(),
  endsOn: dateSchema.nullable(),
});
export type ListingRequest = z.infer<typeof listingRequestSchema>;

/** The borrower cannot end a loan that has started. */
export function isRequestWithdrawable(
  { status, startsOn }: Pick<ListingRequest, 'status' | 'startsOn'>,
  today: string,
): boolean {
  return status === 'pending' || (status === 'approved' && startsOn !== null && today < startsOn);
}

/** The owner can cancel an approved loan up to and including its first day. */
export function isLoanCancellable(
  { status, startsOn }: Pick<ListingRequest, 'status' | 'startsOn'>,
  today: string,
): boolean {
  return status === 'approved' && startsOn !== null && today <= startsOn;
}

/** Both dates are inclusive. */
export const loanPeriodSchema = z
  .object({ startsOn: dateSchema, endsOn: dateSchema })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, {
    path: ['endsOn'],
    params: createIssueParams('endsTooEarly'),
  });
export type LoanPeriod = z.infer<typeof loanPeriodSchema>;

/** The requests that the caller has sent or received, newest first. */
export const listListingRequestsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/v1/listing-requests',
  access: 'resident',
  module: 'marketplace',
  topics: ['listingRequests'],
  input: z.object({ cursor: cursorSchema }),
  output: createPageSchema(listingRequestSchema),
});

export const createListingRequestEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/listings/:listingId/requests',
  access: 'resident',
  module: 'marketplace',
  topics: ['listingRequests'],
  input: z.object({
    id: idSchema,
    listingId: idSchema,
    /** Null for a listing of the type `give`. */
    loanPeriod: loanPeriodSchema.nullable(),
  }),
  output: listingRequestSchema,
});

const requestAction = {
  method: 'POST',
  access: 'resident',
  module: 'marketplace',
  topics: ['listingRequests', 'listings'],
  input: z.object({ requestId: idSchema }),
  output: z.void(),
} as const;

/** Approving a request for a gift declines the others. */
export const approveListingRequestEndpoint = defineEndpoint({
  ...requestAction,
  path: '/v1/listing-requests/:requestId/approve',
});

export const declineListingRequestEndpoint = defineEndpoint({
  ...requestAction,
  path: '/v1/listing-requests/:requestId/decline',
});

export const withdrawListingRequestEndpoint = defineEndpoint({
  ...requestAction,
  path: '/v1/listing-requests/:requestId/withdraw',
});

export const cancelLoanEndpoint = defineEndpoint({
  ...requestAction,
  path: '/v1/listing-requests/:requestId/cancel',
});

export const markLoanReturnedEndpoint = defineEndpoint({
  ...requestAction,
  path: '/v1/listing-requests/:requestId/return',
});
