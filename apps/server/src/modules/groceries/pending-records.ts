import type { PendingRecords, PendingScope } from '../../core/features/pending-records.ts';
import type { Database } from '../../infrastructure/database/database.ts';

export function listPendingGroceriesRecords(
  database: Database,
  scope: PendingScope,
): PendingRecords[] {
  if (scope.subject !== 'user') {
    return [];
  }
  const query = database
    .selectFrom('groceryOrders')
    .select('id')
    .where('membershipId', 'in', scope.user.membershipIds)
    .where('status', 'not in', ['unpaid', 'completed', 'cancelled']);
  return [{ kind: 'open_trade', query }];
}
