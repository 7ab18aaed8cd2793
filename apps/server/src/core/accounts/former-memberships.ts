import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor, UserActor } from '../../infrastructure/http/actor.ts';
import { selectLocalDate } from '../associations/local-date.ts';
import { selectActiveMemberships } from './active-memberships.ts';

type FormerMembership = Omit<MemberActor, keyof UserActor>;

/** Lists the memberships whose household the user has left or moved out with, latest first. */
export async function listFormerMemberships(
  database: Database,
  now: Date,
  userId: string,
): Promise<FormerMembership[]> {
  const today = selectLocalDate(now);
  const rows = await database
    .selectFrom('memberships')
    .innerJoin('associations', 'associations.id', 'memberships.associationId')
    .innerJoin('households', 'households.id', 'memberships.householdId')
    .select([
      'memberships.id as membershipId',
      'memberships.associationId',
      'households.id as householdId',
      'timeZone',
      today.as('today'),
      sql<Date | null>`case when (ended_at at time zone time_zone)::date >= ends_on
        then null else ended_at end`.as('leftAt'),
    ])
    .where('userId', '=', userId)
    .where((builder) => builder('endedAt', 'is not', null).or('endsOn', '<=', today))
    .where(
      'memberships.id',
      'not in',
      database
        .selectFrom(selectActiveMemberships(database, now))
        .select('membershipId')
        .where('userId', '=', userId),
    )
    .orderBy('memberships.createdAt', 'desc')
    .execute();
  return rows.map(({ householdId, leftAt, ...membership }) => ({
    ...membership,
    role: 'former_resident',
    isPostingSuspended: true,
    enabledModules: [],
    householdId: null,
    apartmentId: null,
    formerHousehold: { id: householdId, leftAt },
  }));
}
