import type { PendingRecords, PendingScope } from '../../core/features/pending-records.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { selectOpenGuestAccesses } from './guests/open-guest-accesses.ts';

/** An ended connection counts until the vendor has deleted its account. */
export function listPendingDoorRecords(database: Database, scope: PendingScope): PendingRecords[] {
  if (scope.subject !== 'association') {
    return [];
  }
  const { associationId, now } = scope;
  return [
    {
      kind: 'lock_connection',
      query: database
        .selectFrom('lockConnections')
        .select('id')
        .where('associationId', '=', associationId),
    },
    {
      kind: 'guest_access',
      query: selectOpenGuestAccesses(database, now).where(
        'guestAccesses.associationId',
        '=',
        associationId,
      ),
    },
  ];
}
