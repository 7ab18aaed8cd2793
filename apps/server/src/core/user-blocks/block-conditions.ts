import { sql, type AnyColumnWithTable, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

// PostgreSQL evaluates an uncorrelated array subquery once per statement, not once per row.
function selectBlockedMembershipIds(userId: QueryValue<string>): RawBuilder<string[]> {
  return sql`array(
    select memberships.id from user_blocks
    join memberships on memberships.user_id = blocked_user_id
    where blocker_user_id = ${userId}
  )`;
}

export function hasBlockedAnyone(userId: QueryValue<string>): RawBuilder<boolean> {
  return sql`cardinality(${selectBlockedMembershipIds(userId)}) > 0`;
}

/** The memberships of the users who have blocked `userId`. */
export function selectBlockerMembershipIds(userId: QueryValue<string>): RawBuilder<string[]> {
  return sql`array(
    select memberships.id from user_blocks
    join memberships on memberships.user_id = blocker_user_id
    where blocked_user_id = ${userId}
  )`;
}

/** True unless `userId` has blocked the member that a column of the enclosing query refers to. */
export function isNotBlockedBy(
  userId: QueryValue<string>,
  membershipIdColumn: AnyColumnWithTable<DB, keyof DB>,
): RawBuilder<boolean> {
  return sql`${sql.ref(membershipIdColumn)} <> all(${selectBlockedMembershipIds(userId)})`;
}

/** True if the user has blocked the member, or the member has blocked the user. */
export async function hasBlockBetween(
  database: Database,
  userId: string,
  membershipId: string,
): Promise<boolean> {
  const { blockedIds, blockerIds } = await database
    .selectNoFrom([
      selectBlockedMembershipIds(userId).as('blockedIds'),
      selectBlockerMembershipIds(userId).as('blockerIds'),
    ])
    .executeTakeFirstOrThrow();
  return blockedIds.includes(membershipId) || blockerIds.includes(membershipId);
}
