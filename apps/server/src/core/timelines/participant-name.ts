import { sql, type AnyColumnWithTable, type RawBuilder } from 'kysely';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { selectMemberName } from '../accounts/member-name.ts';

/** The name under which a member takes part in a case. A caretaker has the name in the invite. */
export function selectParticipantName(
  membershipIdColumn: AnyColumnWithTable<DB, keyof DB>,
): RawBuilder<string> {
  return sql`coalesce(
    (select name from caretakers where membership_id = ${sql.ref(membershipIdColumn)}),
    ${selectMemberName(membershipIdColumn)}
  )`;
}
