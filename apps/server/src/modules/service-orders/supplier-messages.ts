import type { ServiceOrderStatus } from '@brf/contract/modules/service-orders';
import { idSchema, type Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import { z } from 'zod';
import { getCustomer, listCustomerFacts, type Customer } from '../../core/suppliers/customer.ts';
import {
  sendOrderToSupplier,
  type OrderDescription,
  type OrderFact,
} from '../../core/suppliers/send-order.ts';
import type { DatabaseDependencies, Dependencies } from '../../dependencies.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { defineJob, groupIdSchema } from '../../infrastructure/jobs/job-queue.ts';
import { selectServiceOrders, type ServiceOrderRow } from './orders.ts';
import { getStoredPrice } from './pricing.ts';
import { serviceOrdersTranslations } from './translations.ts';

export const sendServiceOrderJob = defineJob(
  'send-service-order',
  z.object({ orderId: idSchema, supplierId: groupIdSchema, status: z.string() }),
  { getGroupId: ({ supplierId }) => supplierId },
);

function listPriceFacts(order: ServiceOrderRow, language: Language): OrderFact[] {
  const { labels } = serviceOrdersTranslations[language];
  const price = getStoredPrice(order);
  if (price === null) {
    return [];
  }
  return [
    [labels.gross, formatAmount(price.grossOre)],
    [labels.labour, formatAmount(price.labourOre)],
    [labels.deduction, order.deductionType === 'none' ? '' : formatAmount(price.deductionOre)],
    [labels.pay, formatAmount(price.payOre)],
  ];
}

export function describeServiceOrder(
  order: ServiceOrderRow,
  customer: Customer,
  language: Language,
  personalIdNumber = '',
): OrderDescription {
  const { labels, statuses, formatInterval } = serviceOrdersTranslations[language];
  const { id, deductionType, intervalWeeks, firstOrderId } = order;
  return {
    title: `${statuses[order.status]}: ${order.serviceName}`,
    facts: [
      [labels.preferredDate, formatDate(order.preferredDate, language)],
      [labels.interval, intervalWeeks === null ? '' : formatInterval(intervalWeeks)],
      [labels.description, order.description],
      ...listCustomerFacts(customer, language),
      [labels.deductionType, deductionType === 'none' ? '' : deductionType.toUpperCase()],
      [labels.personalIdNumber, personalIdNumber],
      [labels.organisationNumber, deductionType === 'rot' ? customer.organisationNumber : ''],
      ...listPriceFacts(order, language),
      [labels.orderId, id],
      [labels.firstOrderId, firstOrderId === id ? '' : (firstOrderId ?? '')],
    ],
  };
}

export async function sendServiceOrder(
  dependencies: Dependencies,
  order: ServiceOrderRow,
  personalIdNumber?: string,
): Promise<void> {
  const customer = await getCustomer(dependencies.database, order);
  const { address, contact, organisationNumber } = customer;
  await sendOrderToSupplier(dependencies, {
    type: 'service_order',
    orderId: order.id,
    supplierId: order.supplierId,
    dueAt: new Date(order.preferredDate),
    payload: {
      status: order.status,
      // Differs per attempt, so that an order sent again after its withdrawal gets a new message id.
      createdAt: order.createdAt,
      service: order.serviceName,
      description: order.description,
      preferredDate: order.preferredDate,
      intervalWeeks: order.intervalWeeks,
      firstOrderId: order.firstOrderId,
      deductionType: order.deductionType,
      price: getStoredPrice(order),
      personalIdNumber,
      organisationNumber: order.deductionType === 'rot' ? organisationNumber : undefined,
      address,
      contact,
    },
    describeOrder: (language) => describeServiceOrder(order, customer, language, personalIdNumber),
  });
}

export async function enqueueSupplierMessage(
  transaction: Transaction,
  { jobQueue }: DatabaseDependencies,
  orderId: string,
  status: ServiceOrderStatus,
): Promise<void> {
  const { supplierId } = await transaction
    .selectFrom('serviceOrders')
    .select('supplierId')
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow();
  await jobQueue.enqueueJob(transaction, sendServiceOrderJob, { orderId, supplierId, status });
}

/** Sends nothing if the order has left `status`, so a late retry cannot undo a newer message. */
export async function sendQueuedServiceOrder(
  dependencies: Dependencies,
  { orderId, status }: { orderId: string; status: string },
): Promise<void> {
  const order = await selectServiceOrders(dependencies.database)
    .where('serviceOrders.id', '=', orderId)
    .executeTakeFirst();
  if (order?.status === status) {
    await sendServiceOrder(dependencies, order);
  }
}
