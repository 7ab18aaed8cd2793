import { AsyncLocalStorage } from 'node:async_hooks';
import { Pool, TypeOverrides, types, type PoolClient, type PoolConfig } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the locks of a process that has stopped responding in a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;
// PostgreSQL overestimates the cost of a batch query. It would then compile the query or start
// parallel workers on every execution, and either takes longer than the query.
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0';

/** Each workload has its own pool, so it cannot take the connections of another. */
const POOL_OPTIONS = {
  interactive: {
    max: 10,
    statement_timeout: 8000,
    // A new connection plans each statement six times, which takes far longer than executing it.
    idleTimeoutMillis: 0,
    maxLifetimeSeconds: 3600,
    options: PLANNER_OPTIONS,
  },
  background: {
    max: 6,
    statement_timeout: 30_000,
    connectionTimeoutMillis: 30_000,
    options: PLANNER_OPTIONS,
  },
  // A migration, or the wait for another process's migration, can take any time.
  migration: { max: 1, statement_timeout: 0 },
} satisfies Record<string, PoolConfig>;

type Workload = keyof typeof POOL_OPTIONS;

const workloadStorage = new AsyncLocalStorage<Workload>();

/** Every query that `operation` starts uses the pool of `workload`. The default is `interactive`. */
export function runAsWorkload<Result>(workload: Workload, operation: () => Result): Result {
  return workloadStorage.run(workload, operation);
}

const typeParsers = new TypeOverrides();
typeParsers.setTypeParser(types.builtins.DATE, String);
typeParsers.setTypeParser(types.builtins.INT8, Number);

export interface AcquiredClient {
  client: PoolClient;
  /** Zero means no timeout. */
  statementTimeoutMs: number;
  preparesStatements: boolean;
}

export class ConnectionPools {
  readonly #poolsByWorkload = new Map<Workload, Pool>();
  readonly #clients = new Set<PoolClient>();
  readonly #databaseUrl: string;
  readonly #logger: Logger;

  constructor(databaseUrl: string, logger: Logger) {
    this.#databaseUrl = databaseUrl;
    this.#logger = logger;
  }

  async acquireClient(): Promise<AcquiredClient> {
    const workload = workloadStorage.getStore() ?? 'interactive';
    const pool = this.#poolsByWorkload.get(workload) ?? this.#createPool(workload);
    return {
      client: await pool.connect(),
      statementTimeoutMs: POOL_OPTIONS[workload].statement_timeout,
      // The best plan for a search or for bulk work depends on its parameters. The setting
      // force_custom_plan would also plan each foreign key check again for every inserted row.
      preparesStatements: workload === 'interactive',
    };
  }

  /** Fails every running query with `error`. The pools then open new connections. */
  destroyConnections(error: Error): void {
    for (const client of this.#clients) {
      client.connection.stream.destroy(error);
    }
  }

  async closePools(): Promise<void> {
    await Promise.all(this.#poolsByWorkload.values().map((pool) => pool.end()));
  }

  #createPool(workload: Workload): Pool {
    const pool = new Pool({
      connectionString: this.#databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
      pipeline: true,
      types: typeParsers,
      ...POOL_OPTIONS[workload],
    });
    // An `error` event without a listener terminates the process. The pool emits it for idle
    // clients only, so each client needs a listener too.
    pool.on('error', () => {});
    pool.on('connect', (client) => {
      this.#clients.add(client);
      client.on('end', () => this.#clients.delete(client));
      client.on('error', ({ message }) =>
        this.#logger.warn(`PostgreSQL connection lost: ${message}`),
      );
    });
    this.#poolsByWorkload.set(workload, pool);
    return pool;
  }
}
