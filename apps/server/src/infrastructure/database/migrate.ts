import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      async up(database) {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations in one transaction, under a lock, and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  return database.connection().execute(async (connection) => {
    // A migration, or the wait for another process's migration, can exceed the statement timeout.
    await sql`set statement_timeout = 0`.execute(connection);
    const migrator = new Migrator({ db: connection, provider: { getMigrations } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error !== undefined) {
      throw error;
    }
    await sql`reset statement_timeout`.execute(connection);
    return results.map((result) => result.migrationName);
  });
}
