import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/server/set-up-test-server.ts';
import { createDataSubject } from '../../core/features/personal-data-rules.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { SnakeCaseQueryCompiler } from '../../infrastructure/database/driver/name-mapping.ts';
import { personalDataRules } from './personal-data-rules.ts';

const { dependencies } = await setUpTestServer();
const { database } = dependencies;
const user = createDataSubject(database, randomUUID());
const exportQueries = personalDataRules.flatMap((rules) =>
  Object.entries(rules.selectExportedRows(database, user)),
);

/** Returns the SQL of every export query and of every statement that a deletion executes. */
async function listRuleStatements() {
  const statements = exportQueries.map(([, query]) => sql`${query}`.compile(database).sql);
  const recordingDatabase = database.withPlugin({
    transformQuery({ node, queryId }) {
      statements.push(new SnakeCaseQueryCompiler().compileQuery(node, queryId).sql);
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  await recordingDatabase.transaction().execute(async (transaction) => {
    for (const rules of personalDataRules) {
      await rules.eraseRows?.(transaction, user, dependencies);
    }
  });
  return statements;
}

async function listReferringColumns(connection: Database, tableNames: string[]) {
  const { rows } = await sql<{ tableName: string; columnName: string }>`
    select conrelid::regclass::text as table_name, attname as column_name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid::regclass::text = any(${tableNames})
      and attname <> 'association_id'
      -- A session's membership always belongs to the session's user.
      and conname <> 'sessions_membership_id_fkey'
  `.execute(connection);
  return rows;
}

const ruleStatements = await listRuleStatements();

/** Lists the foreign key columns to a user or a membership that no statement filters by. */
async function listUncoveredColumns(connection: Database) {
  const columns = await listReferringColumns(connection, ['users', 'memberships']);
  return columns.filter(({ tableName, columnName }) => {
    const pattern = new RegExp(`(from|update) "${tableName}" [^(]*where "${columnName}" (=|in)`);
    return !ruleStatements.some((statement) => pattern.test(statement));
  });
}

test('every reference to a user or a membership has a rule for export or deletion', async () => {
  expect(await listUncoveredColumns(database)).toEqual([]);
});

test('a new table that refers to a user is reported as uncovered', async () => {
  const transaction = await database.startTransaction().execute();
  await sql`create table diaries (user_id uuid references users)`.execute(transaction);

  const uncoveredColumns = await listUncoveredColumns(transaction);
  await transaction.rollback().execute();

  expect(uncoveredColumns).toEqual([{ tableName: 'diaries', columnName: 'user_id' }]);
});

test('every table that refers to a file exports its files', async () => {
  const fileStatements = exportQueries
    .filter(([table]) => table === 'files')
    .map(([, query]) => sql`${query}`.compile(database).sql)
    .join();

  const columns = await listReferringColumns(database, ['files']);

  expect(columns).toContainEqual({ tableName: 'post_files', columnName: 'file_id' });
  expect(columns.filter(({ tableName }) => !fileStatements.includes(`"${tableName}"`))).toEqual([]);
});

test.each(exportQueries)('the export of %s has no hash, token or secret', async (_table, query) => {
  // The outer join returns one row of nulls, which has every column name.
  const { rows } = await sql<object>`
    select exported.* from (values (1)) as one left join ${query} as exported on true
  `.execute(database);

  expect(Object.keys(rows[0]).join()).not.toMatch(/hash|token|secret/i);
});

test('every binary column is named as a hash or a secret', async () => {
  const { rows } = await sql`
    select table_name, column_name from information_schema.columns
    where table_schema = 'public' and data_type = 'bytea' and column_name !~ 'hash|secret'
  `.execute(database);

  expect(rows).toEqual([]);
});
