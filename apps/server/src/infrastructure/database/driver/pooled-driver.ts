import { CompiledQuery, type Driver, type TransactionSettings } from 'kysely';
import type { Logger } from 'pino';
import { ConnectionPools, runAsWorkload } from './connection-pools.ts';
import { Connection, NOTIFY_STATEMENT } from './connection.ts';
import { NotifyBuffer } from './notify-buffer.ts';
import { getTransactionGuard } from './transaction-guard.ts';

/** Kysely's own driver has one pool, no prepared statements and no hook after a commit. */
export class PooledDriver implements Driver {
  readonly #pools: ConnectionPools;
  readonly #notifyBuffer: NotifyBuffer;

  constructor(databaseUrl: string, logger: Logger) {
    this.#pools = new ConnectionPools(databaseUrl, logger);
    this.#notifyBuffer = new NotifyBuffer((payloads) => this.#sendPayloads(payloads), logger);
  }

  /** The pools connect on first use. */
  async init(): Promise<void> {}

  async acquireConnection(): Promise<Connection> {
    return new Connection(this.#pools, await this.#pools.acquireClient());
  }

  async beginTransaction(connection: Connection, settings: TransactionSettings): Promise<void> {
    connection.beginTransaction();
    const { isolationLevel, accessMode } = settings;
    if (isolationLevel !== undefined) {
      await connection.executeQuery(
        CompiledQuery.raw(`set transaction isolation level ${isolationLevel}`),
      );
    }
    if (accessMode !== undefined) {
      await connection.executeQuery(CompiledQuery.raw(`set transaction ${accessMode}`));
    }
    try {
      await getTransactionGuard()?.(connection);
    } catch (error) {
      // Kysely does not roll back a transaction whose start failed.
      await connection.rollBackTransaction();
      throw error;
    }
  }

  async commitTransaction(connection: Connection): Promise<void> {
    this.#notifyBuffer.addPayloads(await connection.commitTransaction());
  }

  async rollbackTransaction(connection: Connection): Promise<void> {
    await connection.rollBackTransaction();
  }

  async releaseConnection(connection: Connection): Promise<void> {
    connection.releaseClient();
  }

  async destroy(): Promise<void> {
    await this.#notifyBuffer.close();
    await this.#pools.closePools();
  }

  async #sendPayloads(payloads: string[]): Promise<void> {
    const connection = await runAsWorkload('interactive', () => this.acquireConnection());
    try {
      await connection.executeQuery(CompiledQuery.raw(NOTIFY_STATEMENT, [payloads]));
    } finally {
      connection.releaseClient();
    }
  }
}
