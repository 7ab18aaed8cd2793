import {
  CompiledQuery,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  sql,
  type Transaction as KyselyTransaction,
} from 'kysely';
import type { Logger } from 'pino';
import { connectClient } from './connect-client.ts';
import { NOTIFY_STATEMENT, type DeferredNotifyQuery } from './driver/connection.ts';
import { camelCaseResultPlugin, SnakeCaseQueryCompiler } from './driver/name-mapping.ts';
import { PooledDriver } from './driver/pooled-driver.ts';
import type { DB } from './schema.generated.ts';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

/** Fails at once if PostgreSQL is unreachable. The pools themselves connect on first use. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const probeClient = await connectClient(databaseUrl);
  await probeClient.end();

  return new Kysely<DB>({
    dialect: {
      createDriver: () => new PooledDriver(databaseUrl, logger),
      createQueryCompiler: () => new SnakeCaseQueryCompiler(),
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: (database) => new PostgresIntrospector(database),
    },
    plugins: [camelCaseResultPlugin],
  });
}

/** Serialises the transactions that use the same `key`, where there is no row to lock. */
export async function acquireTransactionLock(transaction: Transaction, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}

/** Sends `payloads` atomically with the commit. PostgreSQL serialises all such commits. */
export async function notifyAtCommit(transaction: Transaction, payloads: string[]): Promise<void> {
  await transaction.executeQuery(CompiledQuery.raw(NOTIFY_STATEMENT, [payloads]));
}

/** Sends `payloads` after the commit, together with those of other transactions. A crash can lose them. */
export async function notifyAfterCommit(
  transaction: Transaction,
  payloads: string[],
): Promise<void> {
  const query: DeferredNotifyQuery = {
    ...CompiledQuery.raw(NOTIFY_STATEMENT, [payloads]),
    deferredPayloads: payloads,
  };
  await transaction.executeQuery(query);
}
