import { sql } from 'kysely';
import type { Database } from '../../src/infrastructure/database/database.ts';

/** Searches every column of every table of the application for a regular expression. */
export async function listMatchingTables(database: Database, pattern: string) {
  const tables = await database.introspection.getTables();
  const queries = tables
    .filter(({ schema }) => schema === 'public')
    .map(
      ({ name }) =>
        sql`select ${sql.lit(name)} as name from ${sql.table(name)} record where record::text ~ ${pattern}`,
    );
  const { rows } = await sql<{ name: string }>`${sql.join(queries, sql` union `)}`.execute(
    database,
  );
  return rows.map(({ name }) => name);
}
