import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { DatabaseDependencies, Dependencies } from '../../../dependencies.ts';
import { getLocalDate } from '../../../infrastructure/calendar.ts';
import { BATCH_SIZE } from '../../../infrastructure/database/batches.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import type { QueryValue } from '../../../infrastructure/database/precompile-query.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { selectLocalDate } from '../../associations/local-date.ts';
import { DEFAULT_BILLING_SETTINGS, getBillingSettings } from '../billing-settings.ts';
import { addBillingItems, type NewBillingItem } from '../items/billing-items.ts';
import { getDebtorHouseholdId } from '../ledger/revenue-entries.ts';
import { billingTranslations } from '../translations.ts';
import { isAwaitingBankImport } from './awaiting-bank-import.ts';
import { deliverInvoices } from './deliver-invoices.ts';
import type { InvoiceRow } from './invoice-events.ts';

/** True if the enclosing query's invoice is past its grace period, unreminded, undisputed and not paused. Only invoices with an OCR reference have those rules. */
export function isReminderDue(today: QueryValue<string>): RawBuilder<boolean> {
  return sql`(reminded_at is null and not is_disputed and invoices.status = 'open' and expires_at is null and due_date < ${today} and (ocr is null or (
    due_date + coalesce(
      (select grace_day_count from billing_settings where association_id = invoices.association_id),
      ${DEFAULT_BILLING_SETTINGS.graceDayCount}
    ) < ${today}
    and (select is_paused from household_collections where household_id = invoices.household_id) is not true
  )))`;
}

/** A disputed invoice stays payable, but gets no reminder. The invoice is locked. */
export async function setInvoiceDisputed(
  transaction: Transaction,
  invoiceId: string,
  isDisputed: boolean,
): Promise<void> {
  await transaction
    .updateTable('invoices')
    .set({ isDisputed })
    .where('id', '=', invoiceId)
    .execute();
}

/** An invoice gets at most one fee. */
async function addReminderFees(
  transaction: Transaction,
  associationId: string,
  invoices: InvoiceRow[],
): Promise<void> {
  const { reminderFeeOre } = await getBillingSettings(transaction, associationId);
  const items = invoices.flatMap((invoice): NewBillingItem[] => {
    const householdId = getDebtorHouseholdId(invoice);
    return reminderFeeOre === 0 || householdId === null || invoice.remindedAt !== null
      ? []
      : [
          {
            id: randomUUID(),
            associationId,
            householdId,
            account: 'reminder_fees',
            amountOre: reminderFeeOre,
            isRecurring: false,
            description: billingTranslations.sv.formatReminderFee(invoice.invoiceNumber),
            startMonth: invoice.dueDate.slice(0, 7),
          },
        ];
  });
  await addBillingItems(transaction, items);
}

/** The invoices are locked. */
export async function sendReminders(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  invoices: InvoiceRow[],
): Promise<void> {
  await transaction
    .updateTable('invoices')
    .set({ remindedAt: dependencies.clock.now() })
    .where('id', '=', matchAnyId(invoices.map(({ id }) => id)))
    .execute();
  for (const [associationId, group] of Map.groupBy(invoices, (invoice) => invoice.associationId)) {
    await addReminderFees(transaction, associationId, group);
    await deliverInvoices(transaction, dependencies, group, 'overdueTitle');
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'accounting' });
  }
}

/** Returns the number of invoices in the batch. */
async function sendReminderBatch(dependencies: Dependencies): Promise<number> {
  const now = dependencies.clock.now();
  return dependencies.database.transaction().execute(async (transaction) => {
    const invoices = await transaction
      .selectFrom('invoices')
      .innerJoin('associations', 'associations.id', 'invoices.associationId')
      .selectAll('invoices')
      // This bound holds in every time zone, and lets PostgreSQL use the index on due_date.
      .where('dueDate', '<=', getLocalDate(now, 'UTC'))
      .where(isReminderDue(selectLocalDate(now)))
      .where((builder) => builder.not(isAwaitingBankImport()))
      .limit(BATCH_SIZE)
      // A locked invoice is probably being paid, and waiting for it can deadlock with a bank import.
      .forNoKeyUpdate('invoices')
      .skipLocked()
      .execute();
    await sendReminders(transaction, dependencies, invoices);
    return invoices.length;
  });
}

/** Reminds the payer of each overdue invoice once. */
export async function sendOverdueReminders(dependencies: Dependencies): Promise<void> {
  let invoiceCount = BATCH_SIZE;
  while (invoiceCount === BATCH_SIZE) {
    invoiceCount = await sendReminderBatch(dependencies);
  }
}
