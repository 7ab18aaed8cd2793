import { OPEN_SERVICE_STATUSES } from '@brf/contract/modules/service-orders';
import type { MembershipRow } from '../../core/accounts/memberships.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getLocalDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { cancelLockedOrder } from './order-status.ts';
import { canResidentCancel, lockServiceOrder, selectServiceOrders } from './orders.ts';
import { endSeries } from './series/series.ts';

/** Ends the series and cancels the orders whose `column` is `id`, except work that may have been carried out. */
async function cancelOpenOrders(
  transaction: Transaction,
  dependencies: Dependencies,
  { column, id }: { column: 'membershipId' | 'associationId'; id: string },
  reason: 'membership_ended' | 'module_disabled',
): Promise<void> {
  const firstOrderIds = transaction.selectFrom('serviceSeries').select('firstOrderId');
  const candidates = await selectServiceOrders(transaction)
    .where(`serviceOrders.${column}`, '=', id)
    .where('isSent', '=', true)
    .where((builder) =>
      builder('status', 'in', OPEN_SERVICE_STATUSES).or('serviceOrders.id', 'in', firstOrderIds),
    )
    .orderBy('userId')
    .execute();
  for (const { id: orderId, supplierId } of candidates) {
    const order = await lockServiceOrder(transaction, { supplierId }, orderId);
    if (canResidentCancel(order, getLocalDate(dependencies.clock.now(), order.timeZone))) {
      await cancelLockedOrder(transaction, dependencies, order, reason);
    }
    await endSeries(transaction, dependencies, order, 'association');
  }
}

export function cancelMemberOrders(
  transaction: Transaction,
  dependencies: Dependencies,
  { id }: MembershipRow,
): Promise<void> {
  return cancelOpenOrders(
    transaction,
    dependencies,
    { column: 'membershipId', id },
    'membership_ended',
  );
}

export function cancelAssociationOrders(
  transaction: Transaction,
  dependencies: Dependencies,
  id: string,
): Promise<void> {
  return cancelOpenOrders(
    transaction,
    dependencies,
    { column: 'associationId', id },
    'module_disabled',
  );
}
