import { sql } from 'kysely';
import { connectClient } from '../../src/infrastructure/database/connect-client.ts';
import type { Database } from '../../src/infrastructure/database/database.ts';

/** The offset is stored beside the data that depends on it, in a schema that production lacks. */
export async function loadOffsetMs(databaseUrl: string): Promise<number> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query(`
      create schema if not exists development;
      create table if not exists development.clock as select 0::bigint as offset_ms
    `);
    const { rows } = await client.query('select offset_ms from development.clock');
    return Number(rows[0].offset_ms);
  } finally {
    await client.end();
  }
}

export async function saveOffsetMs(database: Database, offsetMs: number): Promise<void> {
  await sql`update development.clock set offset_ms = ${offsetMs}`.execute(database);
}
