import { ApiError } from '@brf/contract/errors';
import { sql } from 'kysely';
import { selectPostSubscriberIds } from '../../core/notifications/preferences.ts';
import { selectBlockerMembershipIds } from '../../core/user-blocks/block-conditions.ts';
import { addMilliseconds, HOUR_MS } from '../../infrastructure/clock.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

const MAX_COUNT_PER_HOUR = 120;
const MAX_STORED_COUNT = 20_000;

interface PostingContext {
  lastHourCount: number;
  storedCount: number;
  /** The memberships that are notified of every new post. */
  subscriberIds: string[];
  /** The memberships that have blocked the author. */
  blockerIds: string[];
}

/** Counts the author's rows except `id`, so that a repeated request does not count itself. */
export async function getPostingContext(
  database: Database,
  { associationId, membershipId, userId }: MemberActor,
  table: 'posts' | 'comments',
  { id, createdAt }: { id: string; createdAt: Date },
): Promise<PostingContext> {
  return database
    .selectFrom(table)
    .select([
      sql<number>`count(*)`.as('storedCount'),
      sql<number>`count(*) filter (where created_at > ${addMilliseconds(createdAt, -HOUR_MS)})`.as(
        'lastHourCount',
      ),
      selectPostSubscriberIds(associationId).as('subscriberIds'),
      selectBlockerMembershipIds(userId).as('blockerIds'),
    ])
    .where('authorMembershipId', '=', membershipId)
    .where('id', '<>', id)
    .executeTakeFirstOrThrow();
}

export function assertWithinPostingLimits({ lastHourCount, storedCount }: PostingContext): void {
  if (lastHourCount >= MAX_COUNT_PER_HOUR) {
    throw new ApiError('TOO_MANY_ATTEMPTS', { maxCountPerHour: MAX_COUNT_PER_HOUR });
  }
  if (storedCount >= MAX_STORED_COUNT) {
    throw new ApiError('TOO_MANY_POSTS', { maxCount: MAX_STORED_COUNT });
  }
}
