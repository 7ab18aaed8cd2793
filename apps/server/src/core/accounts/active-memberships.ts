import { sql, type AliasedExpression, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { isOccupyingOn } from '../households/occupancy.ts';

type ActiveMembershipRow = Omit<MemberActor, 'sessionId' | 'language' | 'formerHousehold'>;

/** The date at `now` in the time zone of the enclosing query's `associations` row. */
export function selectLocalDate(now: QueryValue<Date>): RawBuilder<string> {
  return sql`(${now}::timestamptz at time zone associations.time_zone)::date`;
}

/**
 * The memberships that give access at `now`, as a subquery named `activeMemberships`.
 * A resident has access only while the household occupies its apartment. An admin who has moved
 * out has access only while there is no other admin.
 */
export function selectActiveMemberships(
  database: Database,
  now: QueryValue<Date>,
): AliasedExpression<ActiveMembershipRow, 'activeMemberships'> {
  const today = selectLocalDate(now);
  const isPastMoveOut = sql`(select ends_on from households where id = household_id) <= ${today}`;
  const hasRemainingAdmin = sql`0 < (
    select count(*) from memberships other
    where other.association_id = associations.id and other.role = 'admin' and other.ended_at is null
      and (${isPastMoveOut}) is not true
  )`;
  const hasStaffAccess = sql<boolean>`memberships.role <> 'resident'
    and ((${isPastMoveOut}) is not true or not ${hasRemainingAdmin})`;
  return database
    .selectFrom('memberships')
    .innerJoin('associations', 'associations.id', 'memberships.associationId')
    .leftJoinLateral(
      (builder) =>
        builder
          .selectFrom('households')
          .select(['households.id', 'households.apartmentId'])
          .whereRef('households.id', '=', 'memberships.householdId')
          .where(isOccupyingOn(today))
          // The limit forces a lookup by id. Without it, PostgreSQL hashes every household.
          .limit(sql.lit(1))
          .as('households'),
      (join) => join.onTrue(),
    )
    .where('memberships.endedAt', 'is', null)
    .where((builder) => builder('households.id', 'is not', null).or(hasStaffAccess))
    .select([
      'memberships.id as membershipId',
      'memberships.userId',
      'memberships.associationId',
      'memberships.role',
      'memberships.isPostingSuspended',
      'associations.enabledModules',
      'associations.timeZone',
      today.as('today'),
      'households.id as householdId',
      'households.apartmentId',
    ])
    .as('activeMemberships');
}
