import { hasAccess } from '@brf/contract/protocol/access';
import { sql, type RawBuilder } from 'kysely';
import { selectMemberName } from '../../core/accounts/member-name.ts';
import { selectRole } from '../../core/accounts/roles/read-roles.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

/** The name under which a caretaker was invited, or an admin's own name. */
export function selectAssigneeName(
  membershipIdColumn: 'faults.assigneeMembershipId' | 'memberships.id',
): RawBuilder<string> {
  return sql`coalesce(
    (select name from caretakers where membership_id = ${sql.ref(membershipIdColumn)}),
    ${selectMemberName(membershipIdColumn)}
  )`;
}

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
      selectAssigneeName('memberships.id').as('name'),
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
