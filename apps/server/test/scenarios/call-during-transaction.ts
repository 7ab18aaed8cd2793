import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Database, Transaction } from '../../src/infrastructure/database/database.ts';

async function hasBlockedQuery(database: Database) {
  const { rows } = await sql`select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
  return rows.length > 0;
}

/** Commits `applyChange` once `operation` waits for one of its locks. Fails if `operation` never waits. */
export async function callDuringTransaction(
  database: Database,
  applyChange: (transaction: Transaction) => Promise<unknown>,
  operation: () => Promise<unknown>,
) {
  const transaction = await database.startTransaction().execute();
  await applyChange(transaction);
  await Promise.all([
    operation(),
    vi
      .waitUntil(() => hasBlockedQuery(database), { timeout: 10_000 })
      .finally(() => transaction.commit().execute()),
  ]);
}
