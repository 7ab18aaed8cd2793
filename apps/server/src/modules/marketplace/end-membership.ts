import { isRequestWithdrawable } from '@brf/contract/modules/marketplace/requests';
import type { MembershipRow } from '../../core/accounts/memberships.ts';
import { selectLocalDate } from '../../core/associations/local-date.ts';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { OPEN_LISTING_STATUSES } from './listings/read-listings.ts';
import { createListingNotification } from './notifications.ts';
import { cancelLockedLoan, withdrawLockedRequest } from './requests/handle-requests.ts';
import { declinePendingRequests, lockRequest } from './requests/request-status.ts';

/** Withdraws the member's requests, and cancels the loans from them that have not started. */
async function endUnstartedRequests(
  transaction: Transaction,
  dependencies: Dependencies,
  { id: membershipId }: MembershipRow,
): Promise<void> {
  const openRequests = await transaction
    .selectFrom('listingRequests')
    .innerJoin('associations', 'associations.id', 'listingRequests.associationId')
    .select([
      'listingRequests.id',
      'listingId',
      selectLocalDate(dependencies.clock.now()).as('today'),
    ])
    .where((builder) =>
      builder.or({ ownerMembershipId: membershipId, requesterMembershipId: membershipId }),
    )
    .where('status', 'in', ['pending', 'approved'])
    .orderBy('listingId')
    .execute();
  for (const openRequest of openRequests) {
    const { request, listing } = await lockRequest(transaction, openRequest);
    if (!isRequestWithdrawable(request, openRequest.today)) {
      continue;
    }
    if (request.requesterMembershipId === membershipId) {
      await withdrawLockedRequest(transaction, { request, listing });
      if (request.status === 'approved') {
        await sendNotifications(transaction, dependencies, [
          createListingNotification(listing, 'requestWithdrawn', [request.ownerMembershipId]),
        ]);
      }
    } else if (request.status === 'approved') {
      await cancelLockedLoan(transaction, dependencies, { request, listing });
    }
  }
}

/** Closes the member's listings and withdraws their requests. A paid sale continues, and a payment for a closed listing is refunded. */
export async function closeMemberListings(
  transaction: Transaction,
  dependencies: Dependencies,
  membership: MembershipRow,
): Promise<void> {
  const listings = await transaction
    .updateTable('listings')
    .set({ status: 'closed' })
    .where('ownerMembershipId', '=', membership.id)
    .where('status', 'in', OPEN_LISTING_STATUSES)
    .returning(['id', 'associationId', 'title'])
    .execute();
  for (const listing of listings) {
    await declinePendingRequests(transaction, dependencies, listing, 'requestDeclined');
    await publishChange(transaction, { associationId: listing.associationId, topic: 'listings' });
  }
  await endUnstartedRequests(transaction, dependencies, membership);
}
