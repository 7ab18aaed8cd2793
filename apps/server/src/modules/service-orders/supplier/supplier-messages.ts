import type { ServiceOrderStatus } from '@brf/contract/modules/service-orders';
import { idSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import type { SupplierRow } from '../../../core/suppliers/read-suppliers.ts';
import { sendOrderToSupplier } from '../../../core/suppliers/send-order.ts';
import type { DatabaseDependencies, Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { defineJob, groupIdSchema } from '../../../infrastructure/jobs/job-queue.ts';
import { getStoredPrice } from '../billing/pricing.ts';
import { selectServiceOrders, type ServiceOrderRow } from '../orders.ts';
import {
  describeServiceOrder,
  loadOrderDetails,
  type MessageOptions,
  type SupplierNotice,
} from './describe-order.ts';

const queuedMessageSchema = z.object({
  orderId: idSchema,
  supplierId: groupIdSchema,
  /** Null if the message applies in every status. */
  status: z.string().nullable(),
  notice: z.enum(['resent', 'seriesEnded', 'uninvoiced', 'unpaid', 'chargedBack']).optional(),
});

export const sendServiceOrderJob = defineJob('send-service-order', queuedMessageSchema, {
  getGroupId: ({ supplierId }) => supplierId,
});

/** A person must read a dispute or a reminder, so it is an e-mail even if the supplier has a webhook. */
function isMailOnly({ status }: ServiceOrderRow, notice: SupplierNotice | undefined): boolean {
  return notice === undefined ? status === 'disputed' : notice !== 'seriesEnded';
}

export async function sendServiceOrder(
  dependencies: Dependencies,
  order: ServiceOrderRow,
  options: MessageOptions,
): Promise<void> {
  const details = await loadOrderDetails(dependencies.database, order);
  const { address, contact, organisationNumber } = details.customer;
  const payload = {
    status: order.status,
    // Differs per attempt, so that an order sent again after its withdrawal gets a new message id.
    createdAt: order.createdAt,
    service: order.serviceName,
    description: order.description,
    preferredDate: order.preferredDate,
    intervalWeeks: order.intervalWeeks,
    firstOrderId: order.firstOrderId,
    isSeriesEnded: options.notice === 'seriesEnded' ? true : undefined,
    deductionType: order.deductionType,
    price: getStoredPrice(order),
    paidOn: details.paidOn ?? undefined,
    personalIdNumber: options.personalIdNumber,
    organisationNumber: order.deductionType === 'rot' ? organisationNumber : undefined,
    address,
    contact,
  };
  await sendOrderToSupplier(dependencies, {
    type: 'service_order',
    orderId: order.id,
    supplierId: order.supplierId,
    dueAt: new Date(order.preferredDate),
    payload: isMailOnly(order, options.notice) ? null : payload,
    describeOrder: (language) => describeServiceOrder(details, language, options),
  });
}

export async function enqueueSupplierMessage(
  transaction: Transaction,
  { jobQueue }: DatabaseDependencies,
  { id: orderId, supplierId }: { id: string; supplierId: string },
  status: ServiceOrderStatus | null,
  notice?: SupplierNotice,
): Promise<void> {
  await jobQueue.enqueueJob(transaction, sendServiceOrderJob, {
    orderId,
    supplierId,
    status,
    notice,
  });
}

/** Sends nothing if the order has left `status`, so a late retry cannot undo a newer message. */
export async function sendQueuedServiceOrder(
  dependencies: Dependencies,
  { orderId, status, notice }: z.infer<typeof queuedMessageSchema>,
): Promise<void> {
  const order = await selectServiceOrders(dependencies.database)
    .where('serviceOrders.id', '=', orderId)
    .executeTakeFirst();
  if (order !== undefined && (status === null || order.status === status)) {
    await sendServiceOrder(dependencies, order, { notice });
  }
}

/** Sends a new link for each open order that the supplier has received by e-mail. */
export async function resendServiceOrders(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  supplier: SupplierRow,
): Promise<void> {
  const orders = await selectServiceOrders(transaction)
    .where('supplierId', '=', supplier.id)
    .where('isSent', '=', true)
    .where('status', 'not in', ['paid', 'cancelled'])
    // A quoted visit of a series reaches the supplier only once it is accepted.
    .where((builder) => builder('status', '<>', 'quoted').or('firstOrderId', 'is', null))
    .execute();
  for (const order of orders) {
    if (order.status === 'disputed') {
      await enqueueSupplierMessage(transaction, dependencies, order, order.status);
    } else if (!supplier.hasWebhook || order.supplierRemindedAt !== null) {
      await enqueueSupplierMessage(transaction, dependencies, order, order.status, 'resent');
    }
  }
}
