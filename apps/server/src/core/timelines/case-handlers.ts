import { hasAccess, roleSchema, type Permission } from '@brf/contract/protocol/access';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectRole } from '../accounts/roles/read-roles.ts';

/** `id` is a membership id. */
export interface CaseHandler {
  id: string;
  userId: string;
  name: string;
}

export type AssociationDay = Pick<MemberActor, 'associationId' | 'today'>;

/** The memberships that have `permission` today. An assignment counts only while it is to one of them. */
export function selectHandlers(
  database: Database,
  { associationId, today }: AssociationDay,
  permission: Permission,
): SelectQueryBuilder<DB, 'memberships' | 'users', CaseHandler> {
  const roles = roleSchema.options.filter((role) =>
    hasAccess(permission, { role, householdId: null }),
  );
  return database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'userId', 'users.name'])
    .where('associationId', '=', associationId)
    .where(
      'userId',
      'in',
      database
        .selectFrom('roleAssignments')
        .select('userId')
        .where('associationId', '=', associationId),
    )
    .where('isPending', '=', false)
    .where('endedAt', 'is', null)
    .where(selectRole(sql.val(today)), 'in', roles);
}

/** Lists the handlers who have never been members of the household, by name. */
export function listImpartialHandlers(
  database: Database,
  day: AssociationDay,
  permission: Permission,
  householdId: string,
): Promise<CaseHandler[]> {
  return selectHandlers(database, day, permission)
    .where(
      'userId',
      'not in',
      database.selectFrom('memberships').select('userId').where('householdId', '=', householdId),
    )
    .orderBy('users.name')
    .orderBy('memberships.createdAt', 'desc')
    .execute();
}

/** True if `reader` has `permission`, and has never been a member of the household with `householdId`. */
export function isImpartialHandler(
  reader: Pick<MemberActor, 'userId' | 'role' | 'householdId'>,
  permission: Permission,
  householdId: Expression<string>,
): RawBuilder<boolean> {
  return hasAccess(permission, reader)
    ? sql`${householdId} <> all(array(
        select household_id from memberships where user_id = ${reader.userId} and household_id is not null
      ))`
    : sql`false`;
}
