import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/databases.ts';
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
  expect(rows).toEqual([{ statementTimeout: '8s' }]);
});

async function connectMigratedDatabase() {
  const { url, dropDatabase } = await createTemporaryDatabase(inject('templateDatabaseName'));
  onTestFinished(dropDatabase);
  return connectDatabase(url, pino());
}

test('a migration that differs from its stored checksum is refused by name', async () => {
  await using database = await connectMigratedDatabase();
  await database
    .updateTable('migrationChecksums')
    .set({ checksum: 'other' })
    .where('name', '=', '050-billing')
    .execute();

  await expect(migrateDatabase(database)).rejects.toThrow(
    'Migration 050-billing.sql was edited after it was applied',
  );
});

test('a database that a later release has migrated is refused', async () => {
  await using database = await connectMigratedDatabase();
  await database
    .insertInto('migrationChecksums')
    .values({ name: '999-later', checksum: 'other' })
    .execute();

  await expect(migrateDatabase(database)).rejects.toThrow(
    'The database has migration 999-later, which this release lacks',
  );
});
