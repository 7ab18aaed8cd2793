import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishServiceOrderChange } from './orders.ts';

/** Called by settlement, which has locked the invoice. An invoiced order cannot be cancelled, so it returns true. */
export async function fulfilServiceOrder(
  transaction: Transaction,
  invoiceId: string,
): Promise<boolean> {
  const order = await transaction
    .updateTable('serviceOrders')
    .set({ status: 'paid' })
    .where('invoiceId', '=', invoiceId)
    .returning('membershipId')
    .executeTakeFirst();
  if (order !== undefined) {
    await publishServiceOrderChange(transaction, order);
  }
  return true;
}
