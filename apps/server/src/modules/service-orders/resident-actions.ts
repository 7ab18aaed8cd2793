import { ApiError } from '@brf/contract/errors';
import { getDeductionDate } from '@brf/contract/values/tax-deduction';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { canResidentCancel, lockServiceOrder, updateServiceOrder } from './orders.ts';
import { repriceOrder } from './pricing.ts';
import { cancelSeries } from './series.ts';
import { enqueueSupplierMessage } from './supplier-messages.ts';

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
    const deductionDate = getDeductionDate(order.preferredDate, actor.today);
    const price = await repriceOrder(transaction, dependencies, order, deductionDate);
    if (price.payOre !== expectedPayOre) {
      throw new ApiError('SERVICE_PRICE_CHANGED', { ...price });
    }

    const { deductionOre, payOre } = price;
    await updateServiceOrder(transaction, order, {
      status: 'accepted',
      deductionOre,
      deductionDate,
    });
    await transaction
      .updateTable('serviceSeries')
      .set({ acceptedPayOre: payOre })
      .where('firstOrderId', '=', order.firstOrderId)
      .execute();
    await enqueueSupplierMessage(transaction, dependencies, orderId, 'accepted');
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
    await updateServiceOrder(transaction, order, { status: 'cancelled' });
    await enqueueSupplierMessage(transaction, dependencies, orderId, 'cancelled');
  });
}

export async function endServiceSeries(
  dependencies: Dependencies,
  actor: MemberActor,
  orderId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const visit = await lockServiceOrder(transaction, actor, orderId);
    await cancelSeries(transaction, dependencies, visit);
  });
}
