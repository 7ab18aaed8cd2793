import { ApiError } from '@brf/contract/errors';
import type { GroceryOrderStatus } from '@brf/contract/modules/groceries';
import type { GroceryOrderUpdate } from '@brf/contract/workflows/supplier-updates';
import { refundInvoice, requestPayout } from '../../../core/billing/invoices/invoices.ts';
import { saveOrderMessage } from '../../../core/suppliers/order-messages.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { notifyResident } from '../notifications.ts';
import { cancelLockedOrder, updateGroceryOrder } from '../orders/order-status.ts';
import {
  lockGroceryOrder,
  publishGroceryOrderChange,
  type GroceryOrderRow,
} from '../orders/orders.ts';

type StoreStatus = GroceryOrderUpdate['status'];

function getHandoverStatus({ mode }: GroceryOrderRow): StoreStatus {
  return mode === 'delivery' ? 'out' : 'ready';
}

export function listStoreTransitions(order: GroceryOrderRow): StoreStatus[] {
  const transitions: Record<GroceryOrderStatus, StoreStatus[]> = {
    unpaid: [],
    placed: ['acknowledged', 'packed', 'cancelled'],
    acknowledged: ['packed', 'cancelled'],
    packed: [getHandoverStatus(order), 'cancelled'],
    out: ['completed', 'cancelled'],
    ready: ['completed', 'cancelled'],
    disputed: ['completed', 'cancelled'],
    completed: [],
    cancelled: [],
  };
  return transitions[order.status];
}

/** A repeated update can arrive after a later status change. */
function hasReachedStatus(order: GroceryOrderRow, status: StoreStatus): boolean {
  const steps: GroceryOrderStatus[] = [
    'acknowledged',
    'packed',
    getHandoverStatus(order),
    'disputed',
    'completed',
  ];
  return (
    order.status === status || steps.slice(0, steps.indexOf(order.status) + 1).includes(status)
  );
}

/** Returns the order's items with the reported quantities. A refund is final, so none decreases. */
function mergeMissingItems(
  order: GroceryOrderRow,
  missingItems: GroceryOrderUpdate['missingItems'],
): GroceryOrderRow['items'] {
  const invalidItem = missingItems.find(
    ({ sku, qty }) => !order.items.some((item) => item.sku === sku && qty <= item.quantity),
  );
  if (invalidItem !== undefined) {
    throw new ApiError('GROCERY_ITEM_INVALID', invalidItem);
  }
  return order.items.map((item) => {
    const reportedQuantity = missingItems.find(({ sku }) => sku === item.sku)?.qty ?? 0;
    return { ...item, missingQuantity: Math.max(item.missingQuantity, reportedQuantity) };
  });
}

function sumMissingOre(items: GroceryOrderRow['items']): number {
  return items.reduce((totalOre, item) => totalOre + item.missingQuantity * item.priceOre, 0);
}

async function refundMissingItems(
  transaction: Transaction,
  dependencies: Dependencies,
  order: GroceryOrderRow,
  items: GroceryOrderRow['items'],
): Promise<void> {
  const refundOre = sumMissingOre(items) - sumMissingOre(order.items);
  if (refundOre === 0) {
    return;
  }
  await transaction
    .insertInto('groceryOrderItems')
    .values(
      items.map((item) => ({ ...item, associationId: order.associationId, orderId: order.id })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['orderId', 'sku'])
        .doUpdateSet((builder) => ({ missingQuantity: builder.ref('excluded.missingQuantity') })),
    )
    .execute();
  await refundInvoice(transaction, dependencies, order.invoiceId, refundOre);
  await notifyResident(transaction, dependencies, order, 'itemsMissing');
  await publishGroceryOrderChange(transaction, order);
}

export async function applyGroceryOrderUpdate(
  dependencies: Dependencies,
  supplierId: string,
  { orderId, status, missingItems, message }: GroceryOrderUpdate,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const order = await lockGroceryOrder(transaction, { supplierId }, orderId);
    const allowedStatuses = listStoreTransitions(order);
    const isNewStatus = allowedStatuses.includes(status);
    if (!isNewStatus && !hasReachedStatus(order, status)) {
      throw new ApiError('ORDER_TRANSITION_INVALID', { status: order.status, allowedStatuses });
    }
    if (order.status === 'cancelled') {
      return;
    }

    const items = mergeMissingItems(order, missingItems);
    if (isNewStatus) {
      await saveOrderMessage(transaction, dependencies.clock, order, {
        author: 'supplier',
        body: message,
      });
    }
    if (status === 'cancelled' || items.every((item) => item.missingQuantity === item.quantity)) {
      await cancelLockedOrder(transaction, dependencies, order, 'rejected');
      return;
    }
    await refundMissingItems(transaction, dependencies, order, items);
    if (isNewStatus) {
      await updateGroceryOrder(transaction, order, { status });
      await notifyResident(transaction, dependencies, order, status);
    }
    if (status === 'completed') {
      await requestPayout(transaction, dependencies, order.invoiceId);
    }
  });
}
