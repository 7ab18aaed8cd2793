import { addDays } from '@brf/contract/values/dates';
import { getInvoiceForUpdate } from '../../core/billing/invoices/invoices.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getLocalDate } from '../../infrastructure/calendar.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { processSequentially } from '../../infrastructure/jobs/process-sequentially.ts';
import { cancelLockedOrder, updateServiceOrder } from './order-status.ts';
import { getAnswerDueAt, lockServiceOrder, type ServiceOrderRow } from './orders.ts';
import { enqueueSupplierMessage } from './supplier/supplier-messages.ts';

/** Counted from the date of the work, or from the invoice's due date. */
const REMINDER_DELAY_DAYS = 30;
/** Counted from the reminder. It equals the lifetime of the reminder's link. */
const INVOICING_PERIOD_MS = 30 * DAY_MS;

async function remindSupplier(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
  { dueDate, notice }: { dueDate: string; notice: 'uninvoiced' | 'unpaid' },
): Promise<void> {
  const now = dependencies.clock.now();
  const isDue = addDays(dueDate, REMINDER_DELAY_DAYS) <= getLocalDate(now, order.timeZone);
  if (isDue && order.supplierRemindedAt === null) {
    await updateServiceOrder(transaction, order, { supplierRemindedAt: now });
    await enqueueSupplierMessage(transaction, dependencies, order, order.status, notice);
  }
}

async function applyDeadline(
  transaction: Transaction,
  dependencies: Dependencies,
  order: ServiceOrderRow,
): Promise<void> {
  const now = dependencies.clock.now();
  const { status, preferredDate, supplierRemindedAt, invoiceId } = order;
  const hasDatePassed = preferredDate < getLocalDate(now, order.timeZone);
  const answerDueAt = getAnswerDueAt(order);

  if (status === 'requested' && hasDatePassed) {
    await cancelLockedOrder(transaction, dependencies, order, 'unquoted');
  } else if (status === 'quoted' && hasDatePassed) {
    await cancelLockedOrder(transaction, dependencies, order, 'quote_expired');
  } else if (status === 'accepted') {
    if (
      supplierRemindedAt !== null &&
      addMilliseconds(supplierRemindedAt, INVOICING_PERIOD_MS) <= now
    ) {
      await cancelLockedOrder(transaction, dependencies, order, 'uninvoiced');
    } else {
      await remindSupplier(transaction, dependencies, order, {
        dueDate: preferredDate,
        notice: 'uninvoiced',
      });
    }
  } else if (status === 'done' && invoiceId !== null) {
    // A debt does not expire. The supplier collects or credits it.
    const { dueDate } = await getInvoiceForUpdate(transaction, invoiceId);
    await remindSupplier(transaction, dependencies, order, { dueDate, notice: 'unpaid' });
  } else if (answerDueAt !== null && answerDueAt <= now) {
    await cancelLockedOrder(transaction, dependencies, order, 'dispute_unanswered');
  }
}

/** Ends each state that the other party has left unanswered. */
export async function endOverdueServiceOrders(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const today = getLocalDate(clock.now(), 'UTC');
  // These bounds hold in every time zone. `applyDeadline` decides on the locked order.
  const candidates = await database
    .selectFrom('serviceOrders')
    .select(['id', 'supplierId'])
    .where('isSent', '=', true)
    .where('status', 'not in', ['paid', 'cancelled'])
    .where((builder) =>
      builder.or([
        builder('status', 'in', ['requested', 'quoted']).and('preferredDate', '<=', today),
        builder('status', '=', 'disputed'),
        builder('status', '=', 'accepted').and('supplierRemindedAt', 'is not', null),
        builder('supplierRemindedAt', 'is', null).and(
          'preferredDate',
          '<=',
          addDays(today, 1 - REMINDER_DELAY_DAYS),
        ),
      ]),
    )
    .execute();
  await processSequentially(candidates, ({ id, supplierId }) =>
    database.transaction().execute(async (transaction) => {
      const order = await lockServiceOrder(transaction, { supplierId }, id);
      await applyDeadline(transaction, dependencies, order);
    }),
  );
}
