import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { getLocalDate } from '../../infrastructure/calendar.ts';
import { sendNotifications } from '../notifications/send-notifications.ts';
import { createAmountDueNotification } from './invoice-events.ts';
import { matchOverdueInvoices } from './read-invoices.ts';

/** Notifies the payer of each overdue invoice once. */
export async function sendOverdueReminders(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  await dependencies.database.transaction().execute(async (transaction) => {
    const overdueInvoiceIds = transaction
      .selectFrom('invoices')
      .innerJoin('associations', 'associations.id', 'invoices.associationId')
      .select('invoices.id')
      .where('remindedAt', 'is', null)
      // This bound holds in every time zone, and lets PostgreSQL use the index on due_date.
      .where('dueDate', '<=', getLocalDate(now, 'UTC'))
      .where(matchOverdueInvoices(sql`(${now}::timestamptz at time zone time_zone)::date`))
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
  });
}
