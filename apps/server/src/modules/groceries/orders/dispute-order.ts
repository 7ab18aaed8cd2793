import { ApiError } from '@brf/contract/errors';
import { DISPUTES_PER_USER, saveOrderMessage } from '../../../core/suppliers/order-messages.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { recordAttempt } from '../../../infrastructure/attempt-limits.ts';
import { addMilliseconds, DAY_MS } from '../../../infrastructure/clock.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { enqueueStoreMessage } from '../store/store-messages.ts';
import { ANSWER_PERIOD_MS, canChangeStatus, updateGroceryOrder } from './order-status.ts';
import { lockGroceryOrder, type GroceryOrderRow } from './orders.ts';

/** Counted from the end of the window. */
const DISPUTE_PERIOD_MS = 7 * DAY_MS;

/** An order can be disputed once, after its window. */
export function canResidentDispute(order: GroceryOrderRow, now: Date): boolean {
  const { status, disputedAt, windowEnd } = order;
  return (
    canChangeStatus(status, 'disputed') &&
    disputedAt === null &&
    windowEnd <= now &&
    now < addMilliseconds(windowEnd, DISPUTE_PERIOD_MS)
  );
}

export async function disputeGroceryOrder(
  dependencies: Dependencies,
  actor: MemberActor,
  { orderId, message }: { orderId: string; message: string },
): Promise<void> {
  const { database, clock } = dependencies;
  await recordAttempt(dependencies, DISPUTES_PER_USER, actor.userId);
  await database.transaction().execute(async (transaction) => {
    const order = await lockGroceryOrder(transaction, actor, orderId);
    const now = clock.now();
    if (canResidentDispute(order, now)) {
      await updateGroceryOrder(transaction, order, {
        status: 'disputed',
        disputedAt: now,
        answerDueAt: order.answerDueAt ?? addMilliseconds(now, ANSWER_PERIOD_MS),
      });
    } else if (order.status !== 'disputed') {
      throw new ApiError('ORDER_TRANSITION_INVALID', { status: order.status });
    }
    // A repeated request with another text adds a message.
    if (await saveOrderMessage(transaction, clock, order, { author: 'resident', body: message })) {
      await enqueueStoreMessage(transaction, dependencies, order, 'open');
    }
  });
}
