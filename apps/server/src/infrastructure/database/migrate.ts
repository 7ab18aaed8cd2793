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
  const migrator = new Migrator({ db: database, provider: { getMigrations } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error !== undefined) {
    throw error;
  }
  return results.map((result) => result.migrationName);
}
