import type { Change } from '@brf/contract/changes';
import { sql } from 'kysely';
import type { Transaction } from '../database/database.ts';
import { getRoomName, REALTIME_CHANNEL, type Audience, type RealtimeMessage } from './publish.ts';

/** Sends one live update to any number of audiences in one statement. */
export async function publishChangeToAudiences(
  transaction: Transaction,
  audiences: Audience[],
  change: Change,
): Promise<void> {
  const payloads = audiences.map((audience) => {
    const message: RealtimeMessage = { room: getRoomName(audience), type: 'change', change };
    return JSON.stringify(message);
  });
  await sql`select pg_notify(${REALTIME_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
    transaction,
  );
}
