import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Database, Transaction } from '../../src/infrastructure/database/database.ts';

async function countBlockedQueries(database: Database) {
  const { rows } = await sql`select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
  return rows.length;
}

function waitForBlockedQueries(database: Database, queryCount: number) {
  return vi.waitUntil(async () => (await countBlockedQueries(database)) >= queryCount, {
    timeout: 10_000,
  });
}

/**
 * Starts each of `operations` when the previous one waits for a lock, and commits `applyChange` when all wait.
 * Fails if an operation never waits.
 */
export async function callDuringTransaction(
  database: Database,
  applyChange: (transaction: Transaction) => Promise<unknown>,
  ...operations: (() => Promise<unknown>)[]
) {
  const transaction = await database.startTransaction().execute();
  await applyChange(transaction);
  await Promise.all([
    ...operations.map((operation, index) =>
      waitForBlockedQueries(database, index).then(() => operation()),
    ),
    waitForBlockedQueries(database, operations.length).finally(() =>
      transaction.commit().execute(),
    ),
  ]);
}
