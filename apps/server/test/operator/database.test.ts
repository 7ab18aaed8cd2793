import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../../src/infrastructure/database/database.ts';
import { migrateDatabase } from '../../src/infrastructure/database/migrate.ts';
import { createEmptyDatabase } from '../databases/empty-database.ts';

async function createDatabaseUrl() {
  const { url, dropDatabase } = await createEmptyDatabase();
  onTestFinished(dropDatabase);
  return url;
}

test('of four concurrent migration runs, one applies the migrations', async () => {
  await using database = await connectDatabase(await createDatabaseUrl(), pino());

  const results = await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(database)));

  expect(results.filter((appliedNames) => appliedNames.length > 0)).toHaveLength(1);
});

test('the statement timeout applies again after a migration run', async () => {
  await using database = await connectDatabase(await createDatabaseUrl(), pino());

  await migrateDatabase(database);

  const { rows } = await sql`show statement_timeout`.execute(database);
  expect(rows).toEqual([{ statementTimeout: '30s' }]);
});
