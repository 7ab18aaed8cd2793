import { ApiError } from '@brf/contract/errors';
import type { Selectable } from 'kysely';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { isConstraintViolation } from '../../../infrastructure/database/constraints.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type {
  DB,
  ListingRequestStatus,
} from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import type { ListingRow } from '../listings/read-listings.ts';
import { createListingNotification } from '../notifications.ts';
import type { MarketplaceEvent } from '../translations.ts';

type RequestRow = Selectable<DB['listingRequests']>;

/** Only a loan leaves `approved`. */
const NEXT_STATUSES: Record<ListingRequestStatus, ListingRequestStatus[]> = {
  pending: ['approved', 'declined', 'withdrawn', 'expired'],
  approved: ['withdrawn', 'cancelled', 'returned', 'unreturned'],
  declined: [],
  withdrawn: [],
  cancelled: [],
  expired: [],
  returned: [],
  unreturned: [],
};

export interface LockedRequest {
  request: RequestRow;
  listing: Selectable<DB['listings']>;
}

/** Every change to a request first locks its listing, which serialises the changes. */
export async function lockRequest(
  transaction: Transaction,
  { id, listingId }: Pick<RequestRow, 'id' | 'listingId'>,
): Promise<LockedRequest> {
  const listing = await transaction
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listingId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const request = await transaction
    .selectFrom('listingRequests')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { request, listing };
}

export async function getRequestForUpdate(
  transaction: Transaction,
  actor: MemberActor,
  requestId: string,
  role: 'owner' | 'requester',
): Promise<LockedRequest> {
  const request = await transaction
    .selectFrom('listingRequests')
    .select(['id', 'listingId'])
    .where('id', '=', requestId)
    .where(`${role}MembershipId`, '=', actor.membershipId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { requestId }));
  return lockRequest(transaction, request);
}

export async function publishRequestChange(
  transaction: Transaction,
  membershipIds: string[],
): Promise<void> {
  await publishChange(
    transaction,
    ...membershipIds.map((membershipId) => ({ membershipId, topic: 'listingRequests' as const })),
  );
}

export function createRequestConflictError({ id, status }: RequestRow): ApiError {
  return new ApiError('LISTING_REQUEST_STATUS_CONFLICT', { requestId: id, status });
}

export async function updateRequest(
  transaction: Transaction,
  request: RequestRow,
  changes: { status: ListingRequestStatus; remindAt?: Date | null },
): Promise<void> {
  if (!NEXT_STATUSES[request.status].includes(changes.status)) {
    throw createRequestConflictError(request);
  }
  await transaction
    .updateTable('listingRequests')
    .set(changes)
    .where('id', '=', request.id)
    .execute()
    .catch((cause: unknown) => {
      throw isConstraintViolation(cause, 'listing_requests_one_approved')
        ? new ApiError('LOAN_ALREADY_APPROVED', { listingId: request.listingId }, { cause })
        : cause;
    });
  await publishRequestChange(transaction, [
    request.ownerMembershipId,
    request.requesterMembershipId,
  ]);
}

/** Declines the pending requests of a locked listing, and notifies their senders of `event`. */
export async function declinePendingRequests(
  transaction: Transaction,
  dependencies: Dependencies,
  listing: Pick<ListingRow, 'id' | 'associationId' | 'title'>,
  event: 'requestDeclined' | 'givenToAnother',
): Promise<void> {
  const requests = await transaction
    .selectFrom('listingRequests')
    .selectAll()
    .where('listingId', '=', listing.id)
    .where('status', '=', 'pending')
    .execute();
  for (const request of requests) {
    await updateRequest(transaction, request, { status: 'declined' });
  }
  const requesterIds = requests.map(({ requesterMembershipId }) => requesterMembershipId);
  await sendNotifications(transaction, dependencies, [
    createListingNotification(listing, event, requesterIds),
  ]);
}

export async function notifyRequester(
  transaction: Transaction,
  dependencies: Dependencies,
  { request, listing }: LockedRequest,
  event: MarketplaceEvent,
): Promise<void> {
  await sendNotifications(transaction, dependencies, [
    createListingNotification(listing, event, [request.requesterMembershipId]),
  ]);
}
