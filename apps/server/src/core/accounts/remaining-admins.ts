import { sql, type AliasedExpression } from 'kysely';
import {
  acquireTransactionLock,
  type Database,
  type Transaction,
} from '../../infrastructure/database/database.ts';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';
import { selectLocalDate } from '../associations/local-date.ts';
import { hasMovedOut } from '../households/occupancy.ts';

/**
 * The admins who have neither left nor moved out at `now`, as a subquery named `remainingAdmins`.
 * An admin is the last one if it has no other row for the association.
 */
export function selectRemainingAdmins(
  database: Database,
  now: QueryValue<Date>,
): AliasedExpression<
  { associationId: string; membershipId: string; userId: string },
  'remainingAdmins'
> {
  return (
    database
      .selectFrom('memberships')
      .innerJoin('associations', 'associations.id', 'memberships.associationId')
      .select(['memberships.associationId', 'memberships.id as membershipId', 'memberships.userId'])
      // A literal lets a prepared statement use the partial index.
      .where('memberships.role', '=', sql.lit('admin'))
      .where('memberships.endedAt', 'is', null)
      .where((builder) =>
        builder.not(hasMovedOut(builder.ref('memberships.householdId'), selectLocalDate(now))),
      )
      .as('remainingAdmins')
  );
}

/** Holds a lock until the transaction ends, so that two admins cannot remove each other concurrently. */
export async function hasOtherAdmin(
  transaction: Transaction,
  now: Date,
  associationId: string,
  membershipId: string,
): Promise<boolean> {
  await acquireTransactionLock(transaction, `admins:${associationId}`);
  const otherAdmin = await transaction
    .selectFrom(selectRemainingAdmins(transaction, now))
    .select('membershipId')
    .where('associationId', '=', associationId)
    .where('membershipId', '<>', membershipId)
    .executeTakeFirst();
  return otherAdmin !== undefined;
}
