import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishGroceryOrderChange } from './orders.ts';
import { enqueueStoreMessage } from './store-messages.ts';
import { lockWindows } from './windows.ts';

/** Called by settlement, which has locked the invoice. Returns false if the hold has expired. */
export async function fulfilGroceryOrder(
  transaction: Transaction,
  dependencies: Dependencies,
  invoiceId: string,
): Promise<boolean> {
  const order = await transaction
    .selectFrom('groceryOrders')
    .select(['id', 'supplierId', 'membershipId', 'holdExpiresAt'])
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

  await transaction
    .updateTable('groceryOrders')
    .set({ status: 'placed', placedAt: now })
    .where('id', '=', order.id)
    .execute();
  await enqueueStoreMessage(transaction, dependencies, order, 'placed');
  await publishGroceryOrderChange(transaction, order);
  return true;
}
