import { setTimeout as sleep } from 'node:timers/promises';
import type { Client } from 'pg';
import type { Logger } from 'pino';
import { connectClient } from '../database/connect-client.ts';
import { NOTIFY_CHANNEL } from '../database/driver/connection.ts';
import type { RealtimeMessage } from './publish.ts';

const RECONNECT_DELAY_MS = 250;
const HEARTBEAT_INTERVAL_MS = 5000;
const QUERY_TIMEOUT_MS = 5000;

interface ListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onMessage: (message: RealtimeMessage) => void;
  /** Messages published while the connection was down are lost. */
  onReconnect: () => void;
}

/** Holds the process's LISTEN connection and returns a function that closes it. */
export async function startListener({
  databaseUrl,
  logger,
  onMessage,
  onReconnect,
}: ListenerOptions): Promise<() => Promise<void>> {
  let isStopped = false;
  let reconnection = Promise.resolve();
  let client = await openConnection();

  async function openConnection(): Promise<Client> {
    const newClient = await connectClient(databaseUrl, { query_timeout: QUERY_TIMEOUT_MS });
    newClient.on('error', (error) => logger.warn(`LISTEN connection lost: ${error.message}`));
    newClient.on('notification', ({ payload = '' }) => onMessage(JSON.parse(payload)));
    const sendListen = (): Promise<unknown> => newClient.query(`listen ${NOTIFY_CHANNEL}`);
    await sendListen();
    // A connection that only receives would never detect an unreachable server. LISTEN is idempotent.
    const heartbeat = setInterval(
      () => void sendListen().catch(() => newClient.end()),
      HEARTBEAT_INTERVAL_MS,
    );
    newClient.once('end', () => {
      clearInterval(heartbeat);
      reconnection = restoreConnection();
    });
    return newClient;
  }

  async function restoreConnection(): Promise<void> {
    if (isStopped) {
      return;
    }
    try {
      client = await openConnection();
      onReconnect();
    } catch (error) {
      logger.warn({ err: error }, 'LISTEN reconnection failed');
      await sleep(RECONNECT_DELAY_MS);
      reconnection = restoreConnection();
    }
  }

  return async () => {
    isStopped = true;
    await reconnection;
    await client.end();
  };
}
