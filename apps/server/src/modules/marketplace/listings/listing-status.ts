import { ApiError } from '@brf/contract/errors';
import type { ListingType } from '@brf/contract/modules/marketplace';
import { hasBlockBetween } from '../../../core/user-blocks/block-conditions.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { ListingStatus } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { selectListings, selectListingsOnOffer, type ListingRow } from './read-listings.ts';

export function getListingForUpdate(
  transaction: Transaction,
  actor: MemberActor,
  listingId: string,
): Promise<ListingRow> {
  return selectListings(transaction, actor)
    .where('id', '=', listingId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { listingId }));
}

/** Does nothing unless the status is `from`, so the end of a sale or a loan never restores a removed listing. */
export async function changeListingStatus(
  transaction: Transaction,
  listingId: string,
  { from, to }: { from: ListingStatus; to: ListingStatus },
): Promise<boolean> {
  const listing = await transaction
    .updateTable('listings')
    .set({ status: to })
    .where('id', '=', listingId)
    .where('status', '=', from)
    .returning('associationId')
    .executeTakeFirst();
  if (listing === undefined) {
    return false;
  }
  await publishChange(transaction, { associationId: listing.associationId, topic: 'listings' });
  return true;
}

/** Asserts that the locked `listing` is on offer to the actor, with the type `expectedType`. */
export async function assertOnOffer(
  transaction: Transaction,
  now: Date,
  actor: MemberActor,
  listing: ListingRow,
  expectedType: ListingType,
): Promise<void> {
  const listingId = listing.id;
  // A user with two apartments has two memberships.
  const owner = await transaction
    .selectFrom('memberships')
    .select('userId')
    .where('id', '=', listing.ownerMembershipId)
    .executeTakeFirstOrThrow();
  if (owner.userId === actor.userId) {
    throw new ApiError('LISTING_OWNED_BY_CALLER', { listingId });
  }
  if (await hasBlockBetween(transaction, actor.userId, listing.ownerMembershipId)) {
    throw new ApiError('LISTING_UNAVAILABLE', { listingId });
  }
  await selectListingsOnOffer(transaction, actor, now)
    .where('id', '=', listingId)
    .where('type', '=', expectedType)
    .executeTakeFirstOrThrow(() => new ApiError('LISTING_UNAVAILABLE', { listingId }));
}
