import { sql } from 'kysely';
import { MINUTE_MS, type Clock } from '../clock.ts';
import type { Database } from '../database/database.ts';

const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/** With a wrong clock, jobs would issue future invoices and delete records that have not expired. */
export async function assertClocksAgree(database: Database, clock: Clock): Promise<void> {
  const { databaseTime } = await database
    .selectNoFrom(sql<Date>`now()`.as('databaseTime'))
    .executeTakeFirstOrThrow();
  const processTime = clock.now();
  if (Math.abs(processTime.getTime() - databaseTime.getTime()) > MAX_CLOCK_SKEW_MS) {
    throw new Error(
      `Jobs do not run because the clocks disagree: process ${processTime.toISOString()}, database ${databaseTime.toISOString()}`,
    );
  }
}
