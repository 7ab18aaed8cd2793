import { setTimeout as sleep } from 'node:timers/promises';
import type { Client } from 'pg';
import type { Logger } from 'pino';
import { connectClient } from '../database/connect-client.ts';
import { REALTIME_CHANNEL, type RealtimeMessage } from './publish.ts';

const RECONNECT_DELAY_MS = 250;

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
    const newClient = await connectClient(databaseUrl);
    newClient.on('error', (error) => logger.warn(`LISTEN connection lost: ${error.message}`));
    newClient.on('notification', ({ payload = '' }) => onMessage(JSON.parse(payload)));
    await newClient.query(`listen ${REALTIME_CHANNEL}`);
    newClient.once('end', () => {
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
