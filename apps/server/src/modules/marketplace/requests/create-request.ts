import { ApiError } from '@brf/contract/errors';
import type {
  createListingRequestEndpoint,
  ListingRequest,
  LoanPeriod,
} from '@brf/contract/modules/marketplace/requests';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { assertSameContent } from '../../../infrastructure/write-conflicts.ts';
import { assertOnOffer, getListingForUpdate } from '../listings/listing-status.ts';
import type { ListingRow } from '../listings/read-listings.ts';
import { createListingNotification } from '../notifications.ts';
import { listOpenRequests, selectRequests } from './read-requests.ts';
import { publishRequestChange } from './request-status.ts';

function assertWithinLendingPeriod(
  { startsOn, endsOn }: LoanPeriod,
  { lendUntil }: ListingRow,
  today: string,
): void {
  if (lendUntil === null || startsOn < today || endsOn > lendUntil) {
    throw new ApiError('LOAN_DATES_INVALID', { startsOn, endsOn, lendUntil });
  }
}

export async function createListingRequest(
  dependencies: Dependencies,
  actor: MemberActor,
  { id, listingId, loanPeriod }: ParsedInput<typeof createListingRequestEndpoint>,
): Promise<Known<ListingRequest>> {
  const { database, clock } = dependencies;
  const isLoan = loanPeriod !== null;
  return database.transaction().execute(async (transaction) => {
    const listing = await getListingForUpdate(transaction, actor, listingId);
    const { associationId, ownerMembershipId } = listing;
    const requestQuery = selectRequests(transaction, actor)
      .where('id', '=', id)
      .where('requesterMembershipId', '=', actor.membershipId);
    const existingRequest = await requestQuery.executeTakeFirst();
    if (existingRequest !== undefined) {
      const { status } = existingRequest;
      if (status !== 'pending' && status !== 'approved') {
        throw new ApiError('NO_LONGER_ACTIVE', { id, status });
      }
      assertSameContent(existingRequest, {
        listingId,
        startsOn: null,
        endsOn: null,
        ...loanPeriod,
      });
      return existingRequest;
    }
    await assertOnOffer(transaction, clock.now(), actor, listing, isLoan ? 'lend' : 'give');
    if (isLoan) {
      assertWithinLendingPeriod(loanPeriod, listing, actor.today);
    }
    const openRequests = await listOpenRequests(transaction, actor, listingId);
    if (openRequests.length > 0) {
      throw new ApiError('LISTING_REQUEST_EXISTS', { listingId });
    }

    await transaction
      .insertInto('listingRequests')
      .values({
        ...loanPeriod,
        id,
        associationId,
        listingId,
        ownerMembershipId,
        requesterMembershipId: actor.membershipId,
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await sendNotifications(transaction, dependencies, [
      createListingNotification(listing, isLoan ? 'loanRequested' : 'giftRequested', [
        ownerMembershipId,
      ]),
    ]);
    await publishRequestChange(transaction, [ownerMembershipId, actor.membershipId]);
    return requestQuery.executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { requestId: id }));
  });
}
