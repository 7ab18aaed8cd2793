import { ApiError } from '@brf/contract/errors';
import type { ServiceOrderStatus } from '@brf/contract/modules/service-orders';
import { computeLabourOre } from '@brf/contract/values/tax-deduction';
import type { ServiceOrderUpdate } from '@brf/contract/workflows/supplier-updates';
import { saveOrderMessage } from '../../../core/suppliers/order-messages.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { getLocalDate } from '../../../infrastructure/calendar.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { invoiceOrder } from '../billing/invoice-order.ts';
import { priceWork } from '../billing/pricing.ts';
import { notifyResident } from '../notifications.ts';
import { cancelLockedOrder, updateServiceOrder } from '../order-status.ts';
import { lockServiceOrder, publishServiceOrderChange, type ServiceOrderRow } from '../orders.ts';
import { cancelSeries } from '../series/series.ts';
import { markOrderSent } from './send-new-order.ts';

type Quote = Extract<ServiceOrderUpdate, { status: 'quoted' }>;
type SupplierAction = ServiceOrderUpdate['status'];

export function listSupplierActions(order: ServiceOrderRow, now: Date): SupplierAction[] {
  const today = getLocalDate(now, order.timeZone);
  // A visit of a series is `quoted` only because its deduction has changed. Its gross price is fixed.
  const canQuote = order.firstOrderId === null && today <= order.preferredDate;
  const quoteActions: SupplierAction[] = canQuote ? ['quoted', 'cancelled'] : ['cancelled'];
  const actions: Record<ServiceOrderStatus, SupplierAction[]> = {
    requested: quoteActions,
    quoted: quoteActions,
    accepted:
      today < order.preferredDate ? ['confirmed', 'cancelled'] : ['confirmed', 'done', 'cancelled'],
    done: ['credited'],
    disputed: ['upheld', 'credited'],
    paid: ['credited'],
    cancelled: [],
  };
  return actions[order.status];
}

function getQuotedLabourOre(order: ServiceOrderRow, quote: Quote): number {
  return quote.labourOre ?? computeLabourOre(quote.grossOre, order.labourPercent);
}

/** A repeated update can arrive after a later status change. */
function isRepeatedUpdate(order: ServiceOrderRow, update: ServiceOrderUpdate): boolean {
  switch (update.status) {
    case 'quoted':
      return (
        order.grossOre === update.grossOre && order.labourOre === getQuotedLabourOre(order, update)
      );
    case 'confirmed':
      return order.confirmedAt !== null;
    case 'done':
      return order.invoiceId !== null;
    case 'upheld':
      return order.disputedAt !== null && (order.status === 'done' || order.status === 'paid');
    case 'credited':
    case 'cancelled':
      return order.status === 'cancelled';
  }
}

async function saveQuote(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
  quote: Quote,
): Promise<void> {
  const { grossOre, labourOre, deductionOre } = await priceWork(transaction, dependencies, {
    ...order,
    grossOre: quote.grossOre,
    labourOre: getQuotedLabourOre(order, quote),
    date: order.preferredDate,
  });
  await updateServiceOrder(transaction, order, {
    status: 'quoted',
    grossOre,
    labourOre,
    deductionOre,
  });
  const event = order.status === 'quoted' ? 'quoteRevised' : 'quoted';
  await notifyResident(transaction, dependencies, order, event);
}

async function applyAction(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
  update: ServiceOrderUpdate,
): Promise<void> {
  switch (update.status) {
    case 'quoted':
      return saveQuote(transaction, dependencies, order, update);
    case 'confirmed':
      await updateServiceOrder(transaction, order, { confirmedAt: dependencies.clock.now() });
      return notifyResident(transaction, dependencies, order, 'confirmed');
    case 'done':
      return invoiceOrder(transaction, dependencies, order);
    case 'upheld':
      await updateServiceOrder(transaction, order, { status: 'done' });
      return notifyResident(transaction, dependencies, order, 'upheld');
    case 'credited':
      return cancelLockedOrder(transaction, dependencies, order, 'credited');
    case 'cancelled':
      return cancelLockedOrder(transaction, dependencies, order, 'declined');
  }
}

export async function applyServiceOrderUpdate(
  dependencies: Dependencies,
  supplierId: string,
  update: ServiceOrderUpdate,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const order = await lockServiceOrder(transaction, { supplierId }, update.orderId);
    const isRepeated = isRepeatedUpdate(order, update);
    const allowedStatuses = listSupplierActions(order, clock.now());
    const isAllowed = allowedStatuses.includes(update.status);
    if (!isRepeated && !isAllowed) {
      throw new ApiError('ORDER_TRANSITION_INVALID', { status: order.status, allowedStatuses });
    }

    if (isAllowed) {
      await markOrderSent(transaction, dependencies, order);
      const message = { author: 'supplier', body: update.message } as const;
      const hasNewMessage = await saveOrderMessage(transaction, clock, order, message);
      if (!isRepeated) {
        await applyAction(transaction, dependencies, order, update);
      } else if (hasNewMessage) {
        await notifyResident(transaction, dependencies, order, 'messageReceived');
        await publishServiceOrderChange(transaction, order);
      }
    }
    if (update.status === 'cancelled' && update.endsSeries) {
      await cancelSeries(transaction, dependencies, order, 'supplier');
    }
  });
}
