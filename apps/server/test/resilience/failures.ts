import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Database } from '../../src/infrastructure/database/database.ts';
import type { KillableServer } from './killable-server.ts';

const KILL_COUNT = 20;
const KILLS_PER_DISCONNECTION = 4;
const JOB_RECOVERY_TIMEOUT_MS = 180_000;

/** Terminates the other connections of this database only. */
export async function terminateConnections(database: Database) {
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`.execute(
    database,
  );
}

/** Kills the servers in turn, 20 times in all, and terminates the database connections 5 times. */
export async function injectFailures(servers: KillableServer[], database: Database) {
  for (let killNumber = 1; killNumber <= KILL_COUNT; killNumber += 1) {
    await sleep(randomInt(500, 1500));
    await servers[killNumber % servers.length].restartProcess();
    if (killNumber % KILLS_PER_DISCONNECTION === 0) {
      await sleep(randomInt(500));
      await terminateConnections(database);
    }
  }
}

/** Waits until no job is due, running or awaiting a retry. */
export async function waitUntilJobsFinish(database: Database) {
  await vi.waitFor(
    async () => {
      const { rows } = await sql`select name, state, retry_count from pgboss.job
        where state in ('active', 'retry') or (state = 'created' and start_after <= now())`.execute(
        database,
      );
      if (rows.length > 0) {
        throw new Error(`Unfinished jobs: ${JSON.stringify(rows)}`);
      }
    },
    { timeout: JOB_RECOVERY_TIMEOUT_MS, interval: 1000 },
  );
}
