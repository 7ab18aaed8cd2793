import { ApiError } from '@brf/contract/errors';
import {
  listingThreadLink,
  type openListingThreadEndpoint,
} from '@brf/contract/modules/marketplace/threads';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { selectMemberName } from '../../../core/accounts/member-name.ts';
import { hasUnreadNotification } from '../../../core/notifications/inbox.ts';
import { isNotBlockedBy } from '../../../core/user-blocks/block-conditions.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';

const EXCERPT_LENGTH = 80;

type ThreadRow = Selectable<DB['listingThreads']> & {
  listingTitle: string;
  counterpartName: string;
  lastMessageExcerpt: string | null;
  isUnread: boolean;
};

/** Selects the threads in which the actor is a participant. The admin role gives no further access. */
function selectThreads(
  database: Database,
  { membershipId, userId }: MemberActor,
): SelectQueryBuilder<DB, 'listingThreads', ThreadRow> {
  return database
    .selectFrom('listingThreads')
    .selectAll('listingThreads')
    .select([
      sql<string>`(select title from listings where listings.id = listing_id)`.as('listingTitle'),
      sql<string>`case
        when owner_membership_id = ${membershipId}
        then ${selectMemberName('listingThreads.neighbourMembershipId')}
        else ${selectMemberName('listingThreads.ownerMembershipId')}
      end`.as('counterpartName'),
      sql<string | null>`(
        select left(body, ${EXCERPT_LENGTH}) from listing_messages
        where thread_id = listing_threads.id
          and ${isNotBlockedBy(userId, 'listingMessages.authorMembershipId')}
        order by created_at desc, id desc
        limit 1
      )`.as('lastMessageExcerpt'),
      hasUnreadNotification(
        membershipId,
        sql`replace(${listingThreadLink.pattern}, ':threadId', listing_threads.id::text)`,
      ).as('isUnread'),
    ])
    .where((builder) =>
      builder.or({ ownerMembershipId: membershipId, neighbourMembershipId: membershipId }),
    );
}

export function getListingThread(
  database: Database,
  actor: MemberActor,
  threadId: string,
): Promise<ThreadRow> {
  return selectThreads(database, actor)
    .where('id', '=', threadId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { threadId }));
}

export function listListingThreads(
  { database }: Dependencies,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<Page<ThreadRow>> {
  const query = selectThreads(database, actor)
    .where('lastMessageAt', 'is not', null)
    .where(isNotBlockedBy(actor.userId, 'listingThreads.ownerMembershipId'))
    .where(isNotBlockedBy(actor.userId, 'listingThreads.neighbourMembershipId'));
  return fetchPage(query, { orderBy: ['lastMessageAt', 'id'], direction: 'desc', cursor });
}

async function hasSaleOrRequest(
  database: Database,
  listingId: string,
  membershipId: string,
): Promise<boolean> {
  const sales = database
    .selectFrom('sales')
    .select('id')
    .where('listingId', '=', listingId)
    .where('buyerMembershipId', '=', membershipId);
  const requests = database
    .selectFrom('listingRequests')
    .select('id')
    .where('listingId', '=', listingId)
    .where('requesterMembershipId', '=', membershipId);
  return (await sales.unionAll(requests).executeTakeFirst()) !== undefined;
}

export async function openListingThread(
  { database }: Dependencies,
  actor: MemberActor,
  { listingId, neighbourMembershipId }: ParsedInput<typeof openListingThreadEndpoint>,
): Promise<ThreadRow> {
  const { associationId, membershipId } = actor;
  const { ownerMembershipId, status } = await database
    .selectFrom('listings')
    .select(['ownerMembershipId', 'status'])
    .where('id', '=', listingId)
    .where('associationId', '=', associationId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { listingId }));
  const isOwner = membershipId === ownerMembershipId;
  const isNeighbour = membershipId === neighbourMembershipId;
  if (isOwner && isNeighbour) {
    throw new ApiError('LISTING_OWNED_BY_CALLER', { listingId });
  }
  const isEnquiry = isNeighbour && status !== 'removed';
  const isParty =
    (isOwner || isNeighbour) &&
    (await hasSaleOrRequest(database, listingId, neighbourMembershipId));
  if (!isEnquiry && !isParty) {
    throw new ApiError('NOT_FOUND', { listingId, neighbourMembershipId });
  }

  await database
    .insertInto('listingThreads')
    .values({ associationId, listingId, ownerMembershipId, neighbourMembershipId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return selectThreads(database, actor)
    .where('listingId', '=', listingId)
    .where('neighbourMembershipId', '=', neighbourMembershipId)
    .executeTakeFirstOrThrow();
}
