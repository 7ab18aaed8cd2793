import {
  AbortedTransactionError,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import type { QueryResult as ClientResult, PoolClient, QueryConfig } from 'pg';
import type { AcquiredClient, ConnectionPools } from './connection-pools.ts';
import {
  discardStatementNames,
  getStatementName,
  isOutdatedStatementError,
} from './prepared-statements.ts';

/** The time that PostgreSQL gets to report its own statement timeout. */
const RESPONSE_MARGIN_MS = 2000;

export const NOTIFY_CHANNEL = 'realtime';
/** Its parameter is the array of payloads. */
export const NOTIFY_STATEMENT = `select pg_notify('${NOTIFY_CHANNEL}', unnest($1::text[]))`;

/** A connection does not execute this query. It collects the payloads until the commit. */
export interface DeferredNotifyQuery extends CompiledQuery {
  deferredPayloads: string[];
}

/** One use of a pooled client: a single query or a transaction. */
export class Connection implements DatabaseConnection {
  readonly #pools: ConnectionPools;
  readonly #client: PoolClient;
  readonly #statementTimeoutMs: number;
  readonly #preparesStatements: boolean;
  #transactionState: 'none' | 'requested' | 'open' = 'none';
  #deferredPayloads: string[] = [];

  constructor(
    pools: ConnectionPools,
    { client, statementTimeoutMs, preparesStatements }: AcquiredClient,
  ) {
    this.#pools = pools;
    this.#client = client;
    this.#statementTimeoutMs = statementTimeoutMs;
    this.#preparesStatements = preparesStatements;
  }

  async executeQuery<Row>(query: CompiledQuery | DeferredNotifyQuery): Promise<QueryResult<Row>> {
    if ('deferredPayloads' in query) {
      this.#deferredPayloads = this.#deferredPayloads.concat(query.deferredPayloads);
      return { rows: [] };
    }
    const { rows, rowCount } = await this.#executeStatement(query.sql, [...query.parameters]);
    // A migration file has several statements, and its result has neither field.
    return { rows: rows ?? [], numAffectedRows: BigInt(rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection does not support cursors');
  }

  /** BEGIN is sent with the first statement, which saves a round trip. */
  beginTransaction(): void {
    this.#transactionState = 'requested';
  }

  /** Returns the payloads that the transaction has deferred. */
  async commitTransaction(): Promise<string[]> {
    const payloads = this.#deferredPayloads;
    const result = await this.#endTransaction('commit');
    // PostgreSQL converts the commit of a failed transaction to a rollback, without an error.
    if (result?.command === 'ROLLBACK') {
      throw new AbortedTransactionError();
    }
    return payloads;
  }

  async rollBackTransaction(): Promise<void> {
    await this.#endTransaction('rollback');
  }

  /** Closes the client if its transaction could not be ended. */
  releaseClient(): void {
    this.#client.release(this.#transactionState === 'open');
  }

  async #endTransaction(text: 'commit' | 'rollback'): Promise<ClientResult | null> {
    const result = this.#transactionState === 'open' ? await this.#sendQuery({ text }) : null;
    this.#transactionState = 'none';
    this.#deferredPayloads = [];
    return result;
  }

  async #executeStatement(text: string, values: unknown[]): Promise<ClientResult> {
    const name = this.#preparesStatements
      ? getStatementName(this.#client, text, values.length)
      : undefined;
    const query = { name, text, values };
    try {
      return await (this.#transactionState === 'requested'
        ? this.#sendWithBegin(query)
        : this.#sendQuery(query));
    } catch (error) {
      if (isOutdatedStatementError(error)) {
        discardStatementNames();
        // A transaction is aborted by the error, so it cannot continue.
        if (this.#transactionState === 'none') {
          return this.#sendQuery({ text, values });
        }
      }
      throw error;
    }
  }

  async #sendWithBegin(query: QueryConfig): Promise<ClientResult> {
    this.#transactionState = 'open';
    const socket = this.#client.connection.stream;
    socket.cork();
    const results = Promise.all([this.#sendQuery({ text: 'begin' }), this.#sendQuery(query)]);
    socket.uncork();
    const [, result] = await results;
    return result;
  }

  async #sendQuery(query: QueryConfig): Promise<ClientResult> {
    if (this.#statementTimeoutMs === 0) {
      return this.#client.query(query);
    }
    // A server that does not even report the timeout is unreachable, as after a failover. The other
    // connections lead to the same server, so they are closed too.
    const timeoutMs = this.#statementTimeoutMs + RESPONSE_MARGIN_MS;
    const timer = setTimeout(() => {
      this.#pools.destroyConnections(new Error(`PostgreSQL did not respond in ${timeoutMs} ms`));
    }, timeoutMs);
    try {
      return await this.#client.query(query);
    } finally {
      clearTimeout(timer);
    }
  }
}
