import type { MembershipRow } from '../../core/accounts/memberships.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { selectServiceOrders } from './orders.ts';
import { cancelSeries } from './series.ts';

export async function cancelMemberSeries(
  transaction: Transaction,
  dependencies: Dependencies,
  { id: membershipId }: MembershipRow,
): Promise<void> {
  const firstVisits = await selectServiceOrders(transaction)
    .where('serviceOrders.membershipId', '=', membershipId)
    .whereRef('serviceOrders.firstOrderId', '=', 'serviceOrders.id')
    .execute();
  for (const visit of firstVisits) {
    await cancelSeries(transaction, dependencies, visit);
  }
}
