import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Database } from '../../src/infrastructure/database/database.ts';
import { hashToken } from '../../src/infrastructure/secrets.ts';

async function hasBlockedQuery(database: Database) {
  const { rows } = await sql`select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(database);
  return rows.length > 0;
}

/** Commits the session's deletion once the request is authenticated and waits for the session's row lock. */
export async function callDuringSignOut(
  database: Database,
  { token }: { token: string },
  sendRequest: () => Promise<unknown>,
) {
  const transaction = await database.startTransaction().execute();
  await transaction.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
  await Promise.all([
    sendRequest(),
    vi
      .waitUntil(() => hasBlockedQuery(database), { timeout: 10_000 })
      .finally(() => transaction.commit().execute()),
  ]);
}
