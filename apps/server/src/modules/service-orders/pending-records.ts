import { selectLocalDate } from '../../core/associations/local-date.ts';
import type { PendingRecords, PendingScope } from '../../core/features/pending-records.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { selectServiceOrders } from './orders.ts';

export function listPendingServiceOrdersRecords(
  database: Database,
  scope: PendingScope,
): PendingRecords[] {
  if (scope.subject !== 'user') {
    return [];
  }
  // From its date, accepted work may have been carried out, and the supplier has yet to invoice it.
  const query = selectServiceOrders(database)
    .where('userId', '=', scope.user.userId)
    .where('status', '=', 'accepted')
    .where('preferredDate', '<=', selectLocalDate(scope.now));
  return [{ kind: 'open_trade', query }];
}
