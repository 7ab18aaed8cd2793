import type { MembershipRow } from '../../core/accounts/memberships.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { declinePendingRequests, publishRequestChange } from './requests/request-status.ts';

export const OPEN_LISTING_STATUSES = ['active', 'reserved', 'lent'] as const;

/** Closes the member's listings and withdraws their requests. A paid sale continues, and a payment for a closed listing is refunded. */
export async function closeMemberListings(
  transaction: Transaction,
  dependencies: Dependencies,
  { id: membershipId }: MembershipRow,
): Promise<void> {
  const listings = await transaction
    .updateTable('listings')
    .set({ status: 'closed' })
    .where('ownerMembershipId', '=', membershipId)
    .where('status', 'in', OPEN_LISTING_STATUSES)
    .returning(['id', 'associationId', 'ownerMembershipId', 'title'])
    .execute();
  for (const listing of listings) {
    await declinePendingRequests(transaction, dependencies, listing, 'requestDeclined');
    await publishChange(transaction, { associationId: listing.associationId, topic: 'listings' });
  }

  const requests = await transaction
    .updateTable('listingRequests')
    .set({ status: 'withdrawn' })
    .where('requesterMembershipId', '=', membershipId)
    .where('status', '=', 'pending')
    .returning('ownerMembershipId')
    .execute();
  await publishRequestChange(
    transaction,
    requests.map(({ ownerMembershipId }) => ownerMembershipId),
  );
}
