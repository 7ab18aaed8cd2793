import { sql } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import { getLocalDate } from '../../../infrastructure/calendar.ts';
import { BATCH_SIZE } from '../../../infrastructure/database/batches.ts';
import { sendNotifications } from '../../notifications/send-notifications.ts';
import { createAmountDueNotification } from './invoice-events.ts';
import { matchOverdueInvoices } from './read-invoices.ts';

/** Returns the number of invoices in the batch. */
async function sendReminderBatch(dependencies: Dependencies): Promise<number> {
  const now = dependencies.clock.now();
  return dependencies.database.transaction().execute(async (transaction) => {
    const overdueInvoiceIds = transaction
      .selectFrom('invoices')
      .innerJoin('associations', 'associations.id', 'invoices.associationId')
      .select('invoices.id')
      .where('remindedAt', 'is', null)
      // This bound holds in every time zone, and lets PostgreSQL use the index on due_date.
      .where('dueDate', '<=', getLocalDate(now, 'UTC'))
      .where(matchOverdueInvoices(sql`(${now}::timestamptz at time zone time_zone)::date`))
      .limit(BATCH_SIZE)
      // A locked invoice is probably being paid, and waiting for it can deadlock with a bank import.
      .forNoKeyUpdate('invoices')
      .skipLocked();
    const invoices = await transaction
      .updateTable('invoices')
      .set({ remindedAt: now })
      // With `in`, PostgreSQL overestimates the row count and scans every invoice.
      .where('id', '=', sql<string>`any(array(${overdueInvoiceIds}))`)
      .returningAll()
      .execute();
    await sendNotifications(
      transaction,
      dependencies,
      invoices.map((invoice) => ({
        ...createAmountDueNotification(invoice, 'overdueTitle'),
        sendsMail: true,
      })),
    );
    return invoices.length;
  });
}

/** Notifies the payer of each overdue invoice once. */
export async function sendOverdueReminders(dependencies: Dependencies): Promise<void> {
  let invoiceCount = BATCH_SIZE;
  while (invoiceCount === BATCH_SIZE) {
    invoiceCount = await sendReminderBatch(dependencies);
  }
}
