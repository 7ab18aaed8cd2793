import { sql, type RawBuilder } from 'kysely';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';

/** Shown wherever a record that remains had the user's name. */
export const DELETED_USER_NAME = 'Raderat konto';

export type RowCondition = (userId: string) => RawBuilder<boolean>;

/** What the export and the account deletion do with a user's rows in one table. */
export interface TableRule {
  table: keyof DB;
  rows: RowCondition;
  /** False if the rows are another person's private data. */
  isExported?: false;
  /** Columns that hold a secret or another person's data, by their names in PostgreSQL. */
  omittedColumns?: string[];
  /** `deleteWithFile` also deletes the file in `file_id`. `set` is the assignments of an UPDATE. */
  onDeletion: 'keep' | 'delete' | 'deleteWithFile' | { set: RawBuilder<unknown> };
}

export function matchUser(column: string): RowCondition {
  return (userId) => sql`${sql.ref(column)} = ${userId}`;
}

/** Matches a column that refers to one of the user's memberships, including ended ones. */
export function matchMember(column = 'membershipId'): RowCondition {
  return (userId) =>
    sql`(association_id, ${sql.ref(column)}) in (select association_id, id from memberships where user_id = ${userId})`;
}

/** Matches the rows whose `column` equals `parentColumn` in a matching row of `parentTable`. */
export function matchParent(
  column: string,
  parentTable: keyof DB,
  parentRows: RowCondition,
  parentColumn = 'id',
): RowCondition {
  return (userId) =>
    sql`${sql.ref(column)} = any(array(select ${sql.ref(parentColumn)} from ${sql.table(parentTable)} where ${parentRows(userId)}))`;
}

export function matchEither(first: RowCondition, second: RowCondition): RowCondition {
  return (userId) => sql`(${first(userId)} or ${second(userId)})`;
}

export function restrictRows(rows: RowCondition, condition: RawBuilder<unknown>): RowCondition {
  return (userId) => sql`(${rows(userId)} and (${condition}))`;
}
