import { hasAccess, type Permission } from '@brf/contract/protocol/access';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { listRolesWith, selectRole } from '../accounts/roles/read-roles.ts';
import type { AssociationDay } from '../associations/local-date.ts';
import type { WritableTimeline } from './write-timelines.ts';

/** `id` is a membership id. */
export interface CaseHandler {
  id: string;
  userId: string;
  name: string;
}

/** The memberships that have `permission` today. An assignment counts only while it is to one of them. */
export function selectHandlers(
  database: Database,
  { associationId, today }: AssociationDay,
  permission: Permission,
): SelectQueryBuilder<DB, 'memberships' | 'users', CaseHandler> {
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
    .where(selectRole(sql.val(today)), 'in', listRolesWith(permission));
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

/** A user with two homes has two memberships. Keeps each user's last one in `handlers`. */
export function deduplicateHandlers(handlers: CaseHandler[]): CaseHandler[] {
  return [...new Map(handlers.map((handler) => [handler.userId, handler])).values()];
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

/** The audiences of a household's case. The staff's room is none, because it can include a member of the household. */
export async function getCaseAudiences(
  database: Database,
  day: AssociationDay,
  permission: Permission,
  householdId: string,
): Promise<Pick<WritableTimeline, 'boardAudiences' | 'residentAudiences'>> {
  const handlers = await listImpartialHandlers(database, day, permission, householdId);
  return {
    boardAudiences: handlers.map(({ id }) => ({ membershipId: id })),
    residentAudiences: [{ householdId }],
  };
}
