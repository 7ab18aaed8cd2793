import { sql, type AnyColumnWithTable, type RawBuilder } from 'kysely';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

/** The name of the member that a column of the enclosing query refers to. */
export function selectMemberName(
  membershipIdColumn: AnyColumnWithTable<DB, keyof DB>,
): RawBuilder<string> {
  return sql`(
    select users.name from memberships named_membership
    join users on users.id = named_membership.user_id
    where named_membership.id = ${sql.ref(membershipIdColumn)}
  )`;
}
