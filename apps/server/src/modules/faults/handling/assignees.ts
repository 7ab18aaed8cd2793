import { hasAccess } from '@brf/contract/protocol/access';
import { sql } from 'kysely';
import { selectRole } from '../../../core/accounts/roles/read-roles.ts';
import { selectParticipantName } from '../../../core/timelines/participant-name.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';

/** Lists one membership for each user who handles faults. */
export async function listAssignees(
  database: Database,
  { associationId, today }: MemberActor,
): Promise<{ id: string; name: string }[]> {
  const members = await database
    .selectFrom('memberships')
    .select([
      'id',
      'userId',
      'householdId',
      selectRole(sql.val(today)).as('role'),
      selectParticipantName('memberships.id').as('name'),
    ])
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
    .orderBy('name')
    .orderBy('createdAt', 'desc')
    .execute();
  const assignees = members.filter((member) => hasAccess('handle_faults', member));
  return [...new Map(assignees.map((assignee) => [assignee.userId, assignee])).values()];
}
