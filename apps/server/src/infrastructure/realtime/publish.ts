import type { Change } from '@brf/contract/protocol/changes';
import { notifyAfterCommit, notifyAtCommit, type Transaction } from '../database/database.ts';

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

function encodeMessage(message: RealtimeMessage): string {
  return JSON.stringify(message);
}

function encodeChange(
  audience: Audience,
  { topic, id, recordId, affectsAllRecords }: Change,
): string {
  return encodeMessage({
    room: getRoomName(audience),
    type: 'change',
    change: { topic, id, recordId, affectsAllRecords },
  });
}

/** Sends live updates to their audiences' sockets on every process after `transaction` commits. */
export async function publishChange(
  transaction: Transaction,
  ...changes: (Audience & Change)[]
): Promise<void> {
  await notifyAfterCommit(
    transaction,
    changes.map((change) => encodeChange(change, change)),
  );
}

/** Sends one live update to any number of audiences. */
export async function publishChangeToAudiences(
  transaction: Transaction,
  audiences: Audience[],
  change: Change,
): Promise<void> {
  await notifyAfterCommit(
    transaction,
    audiences.map((audience) => encodeChange(audience, change)),
  );
}

/** Closes the audience's sockets after a change of access. The app then authenticates again and refetches. */
export async function publishDisconnect(
  transaction: Transaction,
  audience: Audience,
): Promise<void> {
  // A crash after the commit must not leave the sockets open.
  await notifyAtCommit(transaction, [
    encodeMessage({ room: getRoomName(audience), type: 'disconnect' }),
  ]);
}
