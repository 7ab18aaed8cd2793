import { hasAccess, roleSchema } from '@brf/contract/protocol/access';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectRole } from '../../core/accounts/roles/read-roles.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

const HANDLER_ROLES = roleSchema.options.filter((role) =>
  hasAccess('handle_messages', { role, householdId: null }),
);

/** `id` is a membership id. */
export interface ThreadHandler {
  id: string;
  userId: string;
  name: string;
}

export type AssociationDay = Pick<MemberActor, 'associationId' | 'today'>;

/** The memberships that may handle messages today. An assignment counts only while it is to one of them. */
export function selectHandlers(
  database: Database,
  { associationId, today }: AssociationDay,
): SelectQueryBuilder<DB, 'memberships' | 'users', ThreadHandler> {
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
    .where(selectRole(sql.val(today)), 'in', HANDLER_ROLES);
}

/** Lists the handlers who have never been members of the household, by name. */
export function listThreadHandlers(
  database: Database,
  day: AssociationDay,
  householdId: string,
): Promise<ThreadHandler[]> {
  return selectHandlers(database, day)
    .where(
      'userId',
      'not in',
      database.selectFrom('memberships').select('userId').where('householdId', '=', householdId),
    )
    .orderBy('users.name')
    .orderBy('memberships.createdAt', 'desc')
    .execute();
}
