import type { Change } from '@brf/contract/protocol/changes';
import { sql } from 'kysely';
import type { Transaction } from '../database/database.ts';
import { precompileQuery, type GetParameter } from '../database/precompile-query.ts';

export const REALTIME_CHANNEL = 'realtime';

/** `staffOfAssociationId` selects the association's admins and caretakers. */
export type Audience =
  | { associationId: string }
  | { staffOfAssociationId: string }
  | { householdId: string }
  | { membershipId: string }
  | { userId: string };

export type RealtimeMessage =
  { room: string; type: 'change'; change: Change } | { room: string; type: 'disconnect' };

export function getRoomName(audience: Audience): string {
  if ('userId' in audience) {
    return `user:${audience.userId}`;
  }
  if ('membershipId' in audience) {
    return `membership:${audience.membershipId}`;
  }
  if ('householdId' in audience) {
    return `household:${audience.householdId}`;
  }
  if ('staffOfAssociationId' in audience) {
    return `staff:${audience.staffOfAssociationId}`;
  }
  return `association:${audience.associationId}`;
}

const notifyQuery = precompileQuery(
  (database, getParameter: GetParameter<{ payloads: string[] }>) =>
    database.selectNoFrom(
      sql`pg_notify(${REALTIME_CHANNEL}, unnest(${getParameter('payloads')}::text[]))`.as('result'),
    ),
);

async function publishMessages(
  transaction: Transaction,
  messages: RealtimeMessage[],
): Promise<void> {
  const payloads = messages.map((message) => JSON.stringify(message));
  await notifyQuery.execute(transaction, { payloads });
}

/** Sends live updates to their audiences' sockets on every process when `transaction` commits. */
export async function publishChange(
  transaction: Transaction,
  ...changes: (Audience & Change)[]
): Promise<void> {
  await publishMessages(
    transaction,
    changes.map((change) => ({
      room: getRoomName(change),
      type: 'change',
      change: { topic: change.topic, id: change.id },
    })),
  );
}

/** Sends one live update to any number of audiences. */
export async function publishChangeToAudiences(
  transaction: Transaction,
  audiences: Audience[],
  change: Change,
): Promise<void> {
  await publishMessages(
    transaction,
    audiences.map((audience) => ({ room: getRoomName(audience), type: 'change', change })),
  );
}

/** Closes the audience's sockets after a change of access. The app then authenticates again and refetches. */
export async function publishDisconnect(
  transaction: Transaction,
  audience: Audience,
): Promise<void> {
  await publishMessages(transaction, [{ room: getRoomName(audience), type: 'disconnect' }]);
}
