import { ApiError } from '@brf/contract/errors';
import { idSchema } from '@brf/contract/values/fields';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { defineJob } from '../../../infrastructure/jobs/job-queue.ts';
import { cancelLockedOrder, updateServiceOrder } from '../order-status.ts';
import { lockServiceOrder, type ServiceOrderRow } from '../orders.ts';
import { startSeries } from '../series/visits.ts';
import { enqueueSupplierMessage, sendServiceOrder } from './supplier-messages.ts';

const UNSENT_ORDER_TIMEOUT_MS = 5 * MINUTE_MS;

export const withdrawUnsentOrderJob = defineJob(
  'withdraw-unsent-service-order',
  z.object({ orderId: idSchema }),
  { getGroupId: ({ orderId }) => orderId, workerCount: 2 },
);

export async function scheduleUnsentOrderCheck(
  transaction: Transaction,
  { jobQueue, clock }: Dependencies,
  orderId: string,
): Promise<void> {
  const startAfter = addMilliseconds(clock.now(), UNSENT_ORDER_TIMEOUT_MS);
  await jobQueue.enqueueJob(transaction, withdrawUnsentOrderJob, { orderId }, { startAfter });
}

async function cancelUnsentOrder(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
): Promise<void> {
  if (order.status !== 'cancelled') {
    await cancelLockedOrder(transaction, dependencies, order, 'unsent');
  }
}

/** After a timeout or a crash, the supplier may have received an order whose request failed. */
export async function withdrawUnsentOrder(
  dependencies: Dependencies,
  orderId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const unsentOrder = await transaction
      .selectFrom('serviceOrders')
      .select('supplierId')
      .where('id', '=', orderId)
      .where('isSent', '=', false)
      .executeTakeFirst();
    if (unsentOrder === undefined) {
      return;
    }
    const order = await lockServiceOrder(transaction, unsentOrder, orderId);
    if (!order.isSent && addMilliseconds(order.createdAt, UNSENT_ORDER_TIMEOUT_MS) <= clock.now()) {
      await cancelUnsentOrder(transaction, dependencies, order);
      await enqueueSupplierMessage(transaction, dependencies, order, 'cancelled');
    }
  });
}

/** Shows the order to the resident and starts its series. The caller holds the order's lock. */
export async function markOrderSent(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
): Promise<void> {
  if (!order.isSent) {
    await updateServiceOrder(transaction, order, { isSent: true });
    await startSeries(transaction, dependencies, order);
  }
}

async function trySendOrder(
  dependencies: Dependencies,
  order: ServiceOrderRow,
  personalIdNumber: string | undefined,
): Promise<boolean> {
  try {
    await sendServiceOrder(dependencies, order, { personalIdNumber });
    return true;
  } catch (error) {
    // A mail server's rejection can quote the message, so the error object is not logged.
    const reason = String(error).replace(/\d{6,}/g, '[redacted]');
    dependencies.logger.warn({ supplierId: order.supplierId, reason }, 'Sending an order failed');
    return false;
  }
}

/** Sends the order during the request, because a job's payload would store `personalIdNumber`. */
export async function sendNewOrder(
  dependencies: Dependencies,
  newOrder: ServiceOrderRow,
  personalIdNumber: string | undefined,
): Promise<void> {
  const { id: orderId, supplierId } = newOrder;
  const isConfirmed = await trySendOrder(dependencies, newOrder, personalIdNumber);
  const isSent = await dependencies.database.transaction().execute(async (transaction) => {
    const order = await lockServiceOrder(transaction, { supplierId }, orderId);
    // An update from the supplier marks the order sent, even if its response is then lost.
    if (isConfirmed || order.isSent) {
      await markOrderSent(transaction, dependencies, order);
      return true;
    }
    await cancelUnsentOrder(transaction, dependencies, order);
    return false;
  });
  if (!isSent) {
    throw new ApiError('SUPPLIER_UNREACHABLE', { supplierId });
  }
}
