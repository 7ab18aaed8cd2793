import type { InvoiceRow } from '../../../core/billing/invoices/invoice-events.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { enqueueStoreMessage } from '../store/store-messages.ts';
import { lockWindows } from '../store/windows.ts';
import { cancelLockedOrder, updateGroceryOrder } from './order-status.ts';
import { getGroceryOrder } from './orders.ts';

/** Called by settlement, which has locked the invoice. Returns false if the hold has expired. */
export async function fulfilGroceryOrder(
  transaction: Transaction,
  dependencies: Dependencies,
  invoiceId: string,
): Promise<boolean> {
  const order = await transaction
    .selectFrom('groceryOrders')
    .select(['id', 'status', 'supplierId', 'membershipId', 'holdExpiresAt'])
    .where('invoiceId', '=', invoiceId)
    .where('status', '=', 'unpaid')
    .executeTakeFirst();
  if (order === undefined) {
    return false;
  }
  // Another order can take an expired hold's capacity, so the time is read under the lock.
  await lockWindows(transaction, order.supplierId);
  const now = dependencies.clock.now();
  if (order.holdExpiresAt <= now) {
    return false;
  }

  await updateGroceryOrder(transaction, order, { status: 'placed', placedAt: now });
  await enqueueStoreMessage(transaction, dependencies, order, 'placed');
  return true;
}

/** Cancels an uncompleted order whose payment is fully refunded or charged back, so that the store does not hand it over. */
export async function revertGroceryOrder(
  transaction: Transaction,
  dependencies: Dependencies,
  invoice: InvoiceRow,
): Promise<void> {
  const openOrder = await transaction
    .selectFrom('groceryOrders')
    .select(['id', 'membershipId'])
    .where('invoiceId', '=', invoice.id)
    .where('status', 'not in', ['completed', 'cancelled'])
    .executeTakeFirst();
  if (openOrder !== undefined && invoice.status === 'refunded') {
    const order = await getGroceryOrder(transaction, openOrder, openOrder.id);
    await cancelLockedOrder(transaction, dependencies, order, 'refunded');
  }
}
