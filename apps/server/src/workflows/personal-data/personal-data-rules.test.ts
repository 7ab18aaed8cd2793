import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { tableRules } from './tables/table-rules.ts';

const { database } = (await setUpTestServer()).dependencies;

const compiledRules = tableRules.map((rule) => ({
  ...rule,
  tableName: sql.table(rule.table).compile(database).sql.replaceAll('"', ''),
  conditionSql: rule.rows('user-id').compile(database).sql,
}));

/** Lists the foreign key columns to a user or a membership that no rule's condition reads. */
async function listUncoveredColumns(connection: Database) {
  const { rows } = await sql<{ tableName: string; columnName: string }>`
    select conrelid::regclass::text as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid::regclass::text in ('users', 'memberships')
      and attname <> 'association_id'
      -- A session's membership always belongs to the session's user.
      and conname <> 'sessions_membership_id_fkey'
  `.execute(connection);
  return rows.filter(
    ({ tableName, columnName }) =>
      !compiledRules.some(
        (rule) => rule.tableName === tableName && rule.conditionSql.includes(`"${columnName}"`),
      ),
  );
}

test('every reference to a user or a membership has a rule for export and deletion', async () => {
  expect(await listUncoveredColumns(database)).toEqual([]);
});

test('a new table that refers to a user is reported as uncovered', async () => {
  const transaction = await database.startTransaction().execute();
  await sql`create table diaries (user_id uuid references users)`.execute(transaction);

  const uncoveredColumns = await listUncoveredColumns(transaction);
  await transaction.rollback().execute();

  expect(uncoveredColumns).toEqual([{ tableName: 'diaries', columnName: 'user_id' }]);
});

test('no rule exports a hash or a token', async () => {
  const { rows: secretColumns } = await sql<{ tableName: string; columnName: string }>`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and (data_type = 'bytea' or column_name ~ 'hash|token|secret')
  `.execute(database);

  const exportedColumns = secretColumns.filter(({ tableName, columnName }) =>
    compiledRules.some(
      (rule) =>
        rule.tableName === tableName &&
        rule.isExported !== false &&
        !rule.omittedColumns?.includes(columnName),
    ),
  );

  expect(secretColumns).toContainEqual({ tableName: 'sessions', columnName: 'token_hash' });
  expect(exportedColumns).toEqual([]);
});
