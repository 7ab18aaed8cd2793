import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';
import { runAsWorkload } from './driver/connection-pools.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, 'migrations');

interface MigrationFile extends Migration {
  name: string;
  checksum: string;
}

async function readMigrationFile(fileName: string): Promise<MigrationFile> {
  const statements = await readFile(path.join(MIGRATION_DIRECTORY, fileName), 'utf8');
  return {
    name: path.basename(fileName, '.sql'),
    // Git can check the file out with CRLF.
    checksum: hash('sha256', statements.replaceAll('\r\n', '\n')),
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

async function assertMigrationsUnchanged(
  database: Database,
  files: MigrationFile[],
): Promise<void> {
  const { hasChecksums } = await database
    .selectNoFrom(sql<boolean>`to_regclass('migration_checksums') is not null`.as('hasChecksums'))
    .executeTakeFirstOrThrow();
  if (!hasChecksums) {
    return;
  }

  for (const { name, checksum } of await database
    .selectFrom('migrationChecksums')
    .selectAll()
    .execute()) {
    const file = files.find((candidate) => candidate.name === name);
    if (file === undefined) {
      throw new Error(
        `The database has migration ${name}, which this release lacks. Run the release that applied it, or a later one`,
      );
    }
    if (file.checksum !== checksum) {
      throw new Error(
        `Migration ${name}.sql was edited after it was applied. Restore the file, and put the change in a new migration`,
      );
    }
  }
}

/** Applies pending migrations in one transaction, under a lock, and returns their names. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const files = await Promise.all((await readdir(MIGRATION_DIRECTORY)).map(readMigrationFile));
  const filesByName = Object.fromEntries(files.map((file) => [file.name, file]));

  return runAsWorkload('migration', async () => {
    await assertMigrationsUnchanged(database, files);
    const migrator = new Migrator({
      db: database,
      provider: { getMigrations: async () => filesByName },
    });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error !== undefined) {
      throw error;
    }

    await database
      .insertInto('migrationChecksums')
      .values(files.map(({ name, checksum }) => ({ name, checksum })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // A new or format 1 database had no checksums at the first check.
    await assertMigrationsUnchanged(database, files);

    return results.map((result) => result.migrationName);
  });
}
