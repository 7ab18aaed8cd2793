import { sql, type RawBuilder } from 'kysely';
import { selectMemberName } from '../../core/accounts/member-name.ts';
import type { Database } from '../../infrastructure/database/database.ts';

/** The name under which a caretaker was invited, or an admin's own name. */
export function selectAssigneeName(
  membershipIdColumn: 'faults.assigneeMembershipId' | 'memberships.id',
): RawBuilder<string> {
  return sql`coalesce(
    (select name from caretakers where membership_id = ${sql.ref(membershipIdColumn)}),
    ${selectMemberName(membershipIdColumn)}
  )`;
}

export async function listAssignees(
  database: Database,
  associationId: string,
): Promise<{ id: string; name: string }[]> {
  return database
    .selectFrom('memberships')
    .select(['id', selectAssigneeName('memberships.id').as('name')])
    .where('associationId', '=', associationId)
    .where('role', '<>', 'resident')
    .where('endedAt', 'is', null)
    .orderBy('name')
    .execute();
}
