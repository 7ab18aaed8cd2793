import type { ListingRequest } from '@brf/contract/modules/marketplace/requests';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectMemberName } from '../../../core/accounts/member-name.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';

/** Selects the requests that the actor has sent or received. */
export function selectRequests(
  database: Database,
  { membershipId }: MemberActor,
): SelectQueryBuilder<DB, 'listingRequests', Known<ListingRequest>> {
  return database
    .selectFrom('listingRequests')
    .select([
      'id',
      'listingId',
      'status',
      'requesterMembershipId',
      'startsOn',
      'endsOn',
      sql<string>`(select title from listings where listings.id = listing_id)`.as('listingTitle'),
      selectMemberName('listingRequests.ownerMembershipId').as('ownerName'),
      selectMemberName('listingRequests.requesterMembershipId').as('requesterName'),
    ])
    .where((builder) =>
      builder.or({ ownerMembershipId: membershipId, requesterMembershipId: membershipId }),
    );
}

export function listOpenRequests(
  database: Database,
  actor: MemberActor,
  listingId: string,
): Promise<Known<ListingRequest>[]> {
  return selectRequests(database, actor)
    .where('listingId', '=', listingId)
    .where('status', 'in', ['pending', 'approved'])
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export function listListingRequests(
  { database }: Dependencies,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<Page<Known<ListingRequest>>> {
  return fetchPage(selectRequests(database, actor), {
    orderBy: ['createdAt', 'id'],
    direction: 'desc',
    cursor,
  });
}
