import { UNPACKED_STATUSES } from '@brf/contract/modules/groceries';
import type { PendingRecords, PendingScope } from '../../core/features/pending-records.ts';
import { getInstant } from '../../infrastructure/calendar.ts';
import type { Database } from '../../infrastructure/database/database.ts';

export function listPendingGroceriesRecords(
  database: Database,
  scope: PendingScope,
): PendingRecords[] {
  const openOrders = database
    .selectFrom('groceryOrders')
    .select('id')
    .where('status', 'not in', ['completed', 'cancelled']);
  switch (scope.subject) {
    case 'user': {
      const query = openOrders
        .where('membershipId', 'in', scope.user.membershipIds)
        .where('status', '<>', 'unpaid');
      return [{ kind: 'open_trade', query }];
    }
    case 'household': {
      const query = openOrders
        .where('householdId', '=', scope.householdId)
        .where('status', 'in', UNPACKED_STATUSES)
        .where('windowStart', '>=', getInstant(scope.endsOn, '00:00', scope.timeZone));
      return [{ kind: 'grocery_order', query }];
    }
    case 'association': {
      const orders = openOrders.where('associationId', '=', scope.associationId);
      return [
        { kind: 'grocery_order', query: orders.where('status', 'in', UNPACKED_STATUSES) },
        {
          kind: 'grocery_order_in_progress',
          query: orders.where('status', 'not in', UNPACKED_STATUSES),
        },
      ];
    }
  }
}
