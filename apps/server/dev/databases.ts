import { randomBytes } from 'node:crypto';
import { DatabaseError, escapeIdentifier } from 'pg';
import { pino } from 'pino';
import {
  databaseEnvironmentSchema,
  loadEnvironment,
  parseEnvironment,
} from '../src/configuration.ts';
import { connectClient } from '../src/infrastructure/database/connect-client.ts';
import { connectDatabase } from '../src/infrastructure/database/database.ts';
import { migrateDatabase } from '../src/infrastructure/database/migrate.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/brf_development';
const DATABASE_MISSING_CODE = '3D000';

export function getDevelopmentDatabaseUrl(): string {
  return parseEnvironment(databaseEnvironmentSchema, {
    DATABASE_URL: loadEnvironment().DATABASE_URL || DEFAULT_DATABASE_URL,
  }).DATABASE_URL;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

async function executeMaintenanceStatement(statement: string): Promise<void> {
  const client = await connectClient(getDatabaseUrl('postgres'));
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDevelopmentDatabaseIfMissing(): Promise<void> {
  const databaseUrl = getDevelopmentDatabaseUrl();
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    const isMissing =
      error instanceof Error &&
      error.cause instanceof DatabaseError &&
      error.cause.code === DATABASE_MISSING_CODE;
    if (!isMissing) {
      throw error;
    }
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await executeMaintenanceStatement(
      `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  dropDatabase: () => Promise<void>;
}

/** Creates a migrated database on the server of `DATABASE_URL`. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `brf_test_${randomBytes(8).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await executeMaintenanceStatement(
    `create database ${name} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  const database = await connectDatabase(url, pino({ level: 'warn' }));
  await migrateDatabase(database).finally(() => database.destroy());
  return {
    name,
    url,
    dropDatabase: () => executeMaintenanceStatement(`drop database ${name} with (force)`),
  };
}
