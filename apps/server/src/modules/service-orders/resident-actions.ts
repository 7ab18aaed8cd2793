import { ApiError } from '@brf/contract/errors';
import { DISPUTES_PER_USER, saveOrderMessage } from '../../core/suppliers/order-messages.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { repriceOrder } from './billing/pricing.ts';
import { cancelLockedOrder, updateServiceOrder } from './order-status.ts';
import { canResidentCancel, canResidentDispute, lockServiceOrder } from './orders.ts';
import { cancelSeries } from './series/series.ts';
import { enqueueSupplierMessage } from './supplier/supplier-messages.ts';

export async function acceptQuote(
  dependencies: Dependencies,
  actor: MemberActor,
  { orderId, expectedPayOre }: { orderId: string; expectedPayOre: number },
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const order = await lockServiceOrder(transaction, actor, orderId);
    if (order.status === 'requested' || order.status === 'cancelled') {
      throw new ApiError('ORDER_TRANSITION_INVALID', { status: order.status });
    }
    if (order.status !== 'quoted') {
      return;
    }
    if (order.preferredDate < actor.today) {
      throw new ApiError('ORDER_TRANSITION_INVALID', { status: order.status });
    }
    const price = await repriceOrder(transaction, dependencies, order, order.preferredDate);
    if (price.payOre !== expectedPayOre) {
      throw new ApiError('SERVICE_PRICE_CHANGED', { ...price });
    }

    const { deductionOre, payOre } = price;
    await updateServiceOrder(transaction, order, {
      status: 'accepted',
      deductionOre,
    });
    await transaction
      .updateTable('serviceSeries')
      .set({ acceptedPayOre: payOre })
      .where('firstOrderId', '=', order.firstOrderId)
      .execute();
    await enqueueSupplierMessage(transaction, dependencies, order, 'accepted');
  });
}

export async function cancelServiceOrder(
  dependencies: Dependencies,
  actor: MemberActor,
  orderId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const order = await lockServiceOrder(transaction, actor, orderId);
    if (order.status === 'cancelled') {
      return;
    }
    if (!canResidentCancel(order, actor.today)) {
      throw new ApiError('ORDER_TRANSITION_INVALID', { status: order.status });
    }
    await cancelLockedOrder(transaction, dependencies, order, 'resident');
  });
}

export async function endServiceSeries(
  dependencies: Dependencies,
  actor: MemberActor,
  orderId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const visit = await lockServiceOrder(transaction, actor, orderId);
    await cancelSeries(transaction, dependencies, visit, 'resident');
  });
}

export async function disputeServiceOrder(
  dependencies: Dependencies,
  actor: MemberActor,
  { orderId, message }: { orderId: string; message: string },
): Promise<void> {
  const { database, clock } = dependencies;
  await recordAttempt(dependencies, DISPUTES_PER_USER, actor.userId);
  await database.transaction().execute(async (transaction) => {
    const order = await lockServiceOrder(transaction, actor, orderId);
    if (canResidentDispute(order)) {
      await updateServiceOrder(transaction, order, { status: 'disputed', disputedAt: clock.now() });
    } else if (order.status !== 'disputed') {
      throw new ApiError('ORDER_TRANSITION_INVALID', { status: order.status });
    }
    // A repeated request with another text adds a message.
    if (await saveOrderMessage(transaction, clock, order, { author: 'resident', body: message })) {
      await enqueueSupplierMessage(transaction, dependencies, order, 'disputed');
    }
  });
}
