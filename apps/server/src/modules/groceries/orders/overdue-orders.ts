import type { DatabaseDependencies } from '../../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { processSequentially } from '../../../infrastructure/jobs/process-sequentially.ts';
import { enqueueStoreMessage } from '../store/store-messages.ts';
import { ANSWER_PERIOD_MS, cancelLockedOrder, updateGroceryOrder } from './order-status.ts';
import { lockGroceryOrder, type GroceryOrderRow } from './orders.ts';

/** Counted from the end of the window. */
const REMINDER_DELAY_MS = DAY_MS;

/** A store may have handed over an order without recording it, so it is reminded before the refund. */
async function endOverdueOrder(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  order: GroceryOrderRow,
): Promise<void> {
  const now = dependencies.clock.now();
  if (order.status === 'unpaid') {
    await cancelLockedOrder(transaction, dependencies, order, 'expired');
  } else if (order.status === 'placed') {
    await cancelLockedOrder(transaction, dependencies, order, 'unacknowledged');
  } else if (order.answerDueAt === null) {
    await updateGroceryOrder(transaction, order, {
      answerDueAt: addMilliseconds(now, ANSWER_PERIOD_MS),
    });
    await enqueueStoreMessage(transaction, dependencies, order, 'open');
  } else if (order.answerDueAt <= now) {
    await cancelLockedOrder(transaction, dependencies, order, 'undelivered');
  }
}

/** Ends each state that the other party has left unanswered. */
export async function cancelOverdueOrders(dependencies: DatabaseDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const overdueOrders = await database
    .selectFrom('groceryOrders')
    .select(['id', 'membershipId', 'status'])
    .where('status', 'not in', ['completed', 'cancelled'])
    .where((builder) =>
      builder.or([
        builder('status', '=', 'unpaid').and('holdExpiresAt', '<=', now),
        builder('status', '=', 'placed').and('windowStart', '<=', now),
        builder('answerDueAt', 'is', null).and(
          'windowEnd',
          '<=',
          addMilliseconds(now, -REMINDER_DELAY_MS),
        ),
        builder('answerDueAt', '<=', now),
      ]),
    )
    .execute();
  await processSequentially(overdueOrders, ({ id, membershipId, status }) =>
    database.transaction().execute(async (transaction) => {
      const order = await lockGroceryOrder(transaction, { membershipId }, id);
      if (order.status === status) {
        await endOverdueOrder(transaction, dependencies, order);
      }
    }),
  );
}
