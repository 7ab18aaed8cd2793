import { addMilliseconds, DAY_MS } from '../../../infrastructure/clock.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { RoleHolder } from './assign-roles.ts';

/** An intruder can remove and appoint officers at once, so a change of office counts only after this time. */
const OFFICE_CHANGE_DELAY_MS = 7 * DAY_MS;

/** Lists the users who have held an office during the past week. */
export function listRecentOfficers(
  database: Database,
  now: Date,
  associationId: string,
): Promise<{ userId: string }[]> {
  return database
    .selectFrom('roleAssignments')
    .select('userId')
    .where('associationId', '=', associationId)
    .where('role', '<>', 'caretaker')
    .union(
      database
        .selectFrom('formerOfficers')
        .select('userId')
        .where('associationId', '=', associationId)
        .where('endedAt', '>', addMilliseconds(now, -OFFICE_CHANGE_DELAY_MS)),
    )
    .execute();
}

/** True if the user has been on the board for at least a week. */
export async function isEstablishedBoardMember(
  database: Database,
  now: Date,
  { associationId, userId }: RoleHolder,
): Promise<boolean> {
  const office = await database
    .selectFrom('roleAssignments')
    .select('role')
    .where((builder) => builder.and({ associationId, userId }))
    .where('role', 'not in', ['caretaker', 'auditor'])
    .where('createdAt', '<=', addMilliseconds(now, -OFFICE_CHANGE_DELAY_MS))
    .executeTakeFirst();
  return office !== undefined;
}

export async function deleteExpiredFormerOfficers(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('formerOfficers')
    .where('endedAt', '<=', addMilliseconds(now, -OFFICE_CHANGE_DELAY_MS))
    .execute();
}
