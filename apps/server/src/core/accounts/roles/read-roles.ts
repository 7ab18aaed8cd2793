import { hasAccess, roleSchema, type Permission, type Role } from '@brf/contract/protocol/access';
import { sql, type AliasedExpression, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { QueryValue } from '../../../infrastructure/database/precompile-query.ts';
import type { AssignedRole } from '../../../infrastructure/database/schema.generated.ts';
import { selectLocalDate } from '../../associations/local-date.ts';
import { hasMovedOut, isSublet } from '../../households/occupancy.ts';

/**
 * The role that is assigned to the enclosing query's `memberships` row on `date`, or null.
 * A caretaker has that role in the membership without a household. An office applies in all
 * others except a sublet's.
 */
export function selectAssignedRole(date: Expression<string>): RawBuilder<AssignedRole | null> {
  return sql`(
    select assignment.role from role_assignments assignment
    where assignment.user_id = memberships.user_id
      and assignment.association_id = memberships.association_id
      and (assignment.ends_on is null or assignment.ends_on > ${date})
      and (assignment.role <> 'caretaker' or memberships.household_id is null)
      and not ${isSublet(sql.ref('memberships.householdId'))}
    order by assignment.role = 'caretaker' desc
    limit 1
  )`;
}

/** The role of the enclosing query's `memberships` row on `date`, if the membership gives access. */
export function selectRole(date: Expression<string>): RawBuilder<Role> {
  return sql`coalesce(
    ${selectAssignedRole(date)}::text,
    case when ${isSublet(sql.ref('memberships.householdId'))} then 'subtenant' else 'resident' end
  )`;
}

/**
 * The admins without an end date who have neither left nor moved out at `now`, as a subquery named
 * `remainingAdmins`. An admin is the last one if it has no other user for the association.
 */
export function selectRemainingAdmins(
  database: Database,
  now: QueryValue<Date>,
): AliasedExpression<{ associationId: string; userId: string }, 'remainingAdmins'> {
  const today = selectLocalDate(now);
  return database
    .selectFrom('roleAssignments')
    .innerJoin('associations', 'associations.id', 'roleAssignments.associationId')
    .innerJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'roleAssignments.userId')
        .onRef('memberships.associationId', '=', 'roleAssignments.associationId'),
    )
    .select(['roleAssignments.associationId', 'roleAssignments.userId'])

    .where('roleAssignments.role', '=', sql.lit('admin'))
    .where('roleAssignments.endsOn', 'is', null)
    .where('memberships.endedAt', 'is', null)
    .where(selectAssignedRole(today), '=', sql.lit('admin'))
    .where((builder) => builder.not(hasMovedOut(builder.ref('memberships.householdId'), today)))
    .as('remainingAdmins');
}

export function listRolesWith(permission: Permission): Role[] {
  return roleSchema.options.filter((role) => hasAccess(permission, { role, householdId: null }));
}
