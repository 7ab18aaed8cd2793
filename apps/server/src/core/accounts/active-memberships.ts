import { sql, type AliasedExpression } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectLocalDate } from '../associations/local-date.ts';
import { hasAccessOn, hasMovedOut } from '../households/occupancy.ts';
import { selectAssignedRole, selectRemainingAdmins, selectRole } from './roles/read-roles.ts';

type ActiveMembershipRow = Omit<
  MemberActor,
  'sessionId' | 'language' | 'formerHousehold' | 'needsBankId'
>;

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
  const assignedRole = selectAssignedRole(today);

  return database
    .selectFrom('memberships')
    .innerJoin('associations', 'associations.id', 'memberships.associationId')
    .leftJoinLateral(
      (builder) =>
        builder
          .selectFrom('households')
          .select(['households.id', 'households.apartmentId'])
          .whereRef('households.id', '=', 'memberships.householdId')
          .where(hasAccessOn(today))
          // The limit forces a lookup by id. Without it, PostgreSQL hashes every household.
          .limit(sql.lit(1))
          .as('households'),
      (join) => join.onTrue(),
    )
    .where('memberships.endedAt', 'is', null)
    .where((builder) => {
      const isOccupant = builder('households.id', 'is not', null);
      const isStaff = builder(assignedRole, 'is not', null);
      const hasNotMovedOut = builder.not(
        hasMovedOut(builder.ref('memberships.householdId'), today),
      );
      const remainingAdminCount = builder
        .selectFrom(selectRemainingAdmins(database, now))
        .select(builder.fn.countAll().as('count'))
        .whereRef('remainingAdmins.associationId', '=', 'associations.id');
      const isLastAdmin = builder(assignedRole, '=', sql.lit('admin')).and(
        remainingAdminCount,
        '=',
        sql.lit(0),
      );
      return isOccupant.or(isStaff.and(hasNotMovedOut.or(isLastAdmin)));
    })
    .select([
      'memberships.id as membershipId',
      'memberships.userId',
      'memberships.associationId',
      selectRole(today).as('role'),
      'memberships.isPostingSuspended',
      'associations.enabledModules',
      'associations.timeZone',
      today.as('today'),
      'households.id as householdId',
      'households.apartmentId',
    ])
    .as('activeMemberships');
}
