import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type Transaction as KyselyTransaction,
} from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';
import { connectClient } from './connect-client.ts';
import { enablePreparedStatements } from './prepared-statements.ts';
import type { DB } from './schema.generated.ts';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;
// Releases the locks of a process that has stopped responding in a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Fails at once if PostgreSQL is unreachable. The pool itself connects on first use. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const probeClient = await connectClient(databaseUrl);
  await probeClient.end();

  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.DATE, String);
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // PostgreSQL overestimates the cost of a batch query, and would compile it on every execution.
    options: '-c jit=off',
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });
  // An `error` event without a listener terminates the process. The pool emits it for idle
  // clients only, so each client needs a listener too.
  pool.on('error', () => {});
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn(`PostgreSQL connection lost: ${error.message}`));
  });
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}

/** Serialises the transactions that use the same `key`, where there is no row to lock. */
export async function acquireTransactionLock(transaction: Transaction, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
