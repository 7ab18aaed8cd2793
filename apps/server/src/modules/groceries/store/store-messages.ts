import { idSchema, type Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import { z } from 'zod';
import {
  getCustomer,
  listCustomerFacts,
  listMessageFacts,
  type Customer,
} from '../../../core/suppliers/customer.ts';
import { listOrderMessages, type OrderMessageRow } from '../../../core/suppliers/order-messages.ts';
import type { SupplierRow } from '../../../core/suppliers/read-suppliers.ts';
import {
  sendOrderToSupplier,
  type OrderDescription,
  type OrderFact,
} from '../../../core/suppliers/send-order.ts';
import type { DatabaseDependencies, Dependencies } from '../../../dependencies.ts';
import { formatLocalTime } from '../../../infrastructure/calendar.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { defineJob } from '../../../infrastructure/jobs/job-queue.ts';
import { getGroceryOrder, type GroceryOrderRow } from '../orders/orders.ts';
import { groceriesTranslations } from '../translations.ts';

const storeMessageSchema = z.object({
  orderId: idSchema,
  supplierId: idSchema,
  /** `open` is an e-mail with a new link, in any status that waits for the store. */
  status: z.enum(['placed', 'cancelled', 'open']),
});
type StoreMessage = z.infer<typeof storeMessageSchema>;

export const sendGroceryOrderJob = defineJob('send-grocery-order', storeMessageSchema, {
  getGroupId: ({ supplierId }) => supplierId,
});

export async function enqueueStoreMessage(
  transaction: Transaction,
  { jobQueue }: DatabaseDependencies,
  { id: orderId, supplierId }: { id: string; supplierId: string },
  status: StoreMessage['status'],
): Promise<void> {
  await jobQueue.enqueueJob(transaction, sendGroceryOrderJob, { orderId, supplierId, status });
}

function getInstruction(order: GroceryOrderRow, language: Language): string {
  const { formatAnswerInstruction, cancelReasons } = groceriesTranslations[language];
  if (order.answerDueAt !== null) {
    return formatAnswerInstruction(formatLocalTime(order.answerDueAt, order.timeZone, language));
  }
  return order.cancelReason === null ? '' : cancelReasons[order.cancelReason];
}

export function describeGroceryOrder(
  order: GroceryOrderRow,
  customer: Customer,
  messages: OrderMessageRow[],
  language: Language,
): OrderDescription {
  const { labels, modes, statuses } = groceriesTranslations[language];
  const startTime = formatLocalTime(order.windowStart, order.timeZone, language);
  const endTime = formatLocalTime(order.windowEnd, order.timeZone, language);
  return {
    title: `${statuses[order.status]}: ${modes[order.mode]} ${startTime}`,
    instruction: getInstruction(order, language),
    facts: [
      [labels.window, `${startTime} – ${endTime}`],
      ...order.items.map(({ sku, name, quantity, priceOre }): OrderFact => [
        `${name} (${sku})`,
        `${quantity} × ${formatAmount(priceOre)}`,
      ]),
      [labels.deliveryFee, order.deliveryFeeOre === 0 ? '' : formatAmount(order.deliveryFeeOre)],
      [labels.total, formatAmount(order.totalOre)],
      [labels.credited, order.refundedOre === 0 ? '' : formatAmount(order.refundedOre)],
      [labels.note, order.note],
      ...listMessageFacts(messages, language),
      ...listCustomerFacts(customer, language),
      [labels.orderId, order.id],
    ],
  };
}

/** Sends nothing if the order has left `status`, so a late retry cannot undo a cancellation. */
export async function sendGroceryOrder(
  dependencies: Dependencies,
  { orderId, supplierId, status }: StoreMessage,
): Promise<void> {
  const order = await getGroceryOrder(dependencies.database, { supplierId }, orderId);
  const isOpen = order.status !== 'completed' && order.status !== 'cancelled';
  if (status === 'open' ? !isOpen : order.status !== status) {
    return;
  }
  const customer = await getCustomer(dependencies.database, order);
  const messages = await listOrderMessages(dependencies.database, order);
  await sendOrderToSupplier(dependencies, {
    type: 'grocery_order',
    orderId,
    supplierId,
    dueAt: order.windowEnd,
    payload:
      status === 'open'
        ? null
        : {
            status,
            items: order.items.map(({ sku, name, quantity: qty, priceOre }) => ({
              sku,
              name,
              qty,
              priceOre,
            })),
            mode: order.mode,
            windowStart: order.windowStart,
            windowEnd: order.windowEnd,
            deliveryFeeOre: order.deliveryFeeOre,
            totalOre: order.totalOre,
            note: order.note,
            address: customer.address,
            contact: customer.contact,
          },
    describeOrder: (language) => describeGroceryOrder(order, customer, messages, language),
  });
}

/** Sends a new link for each open order that the store has received by e-mail. */
export async function resendGroceryOrders(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  store: SupplierRow,
): Promise<void> {
  const orders = await transaction
    .selectFrom('groceryOrders')
    .select(['id', 'supplierId', 'answerDueAt'])
    .where('supplierId', '=', store.id)
    .where('status', 'not in', ['unpaid', 'completed', 'cancelled'])
    .execute();
  for (const order of orders.filter(
    ({ answerDueAt }) => !store.hasWebhook || answerDueAt !== null,
  )) {
    await enqueueStoreMessage(transaction, dependencies, order, 'open');
  }
}
