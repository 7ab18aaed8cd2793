import { addMonths } from '@brf/contract/values/dates';
import { sql, type RawBuilder } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';

export function getNextMonth(today: string): string {
  return addMonths(today.slice(0, 7), 1);
}

/** Creates the schedule on first use, and returns the first month that the next run invoices. */
export async function lockFeeSchedule(
  transaction: Transaction,
  { associationId, today }: AssociationDay,
): Promise<string> {
  await lockLedger(transaction, associationId);
  await transaction
    .insertInto('feeSchedules')
    .values({ associationId, nextMonth: getNextMonth(today) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { nextMonth } = await transaction
    .selectFrom('feeSchedules')
    .select('nextMonth')
    .where('associationId', '=', associationId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  return nextMonth;
}

/** The latest month that the apartment in the enclosing query is invoiced for. */
export function selectLastInvoicedMonth(): RawBuilder<string | null> {
  return sql`(
    select max(invoices.month) from households
    join invoices on invoices.household_id = households.id
    where households.apartment_id = apartments.id and invoices.kind = 'fee' and invoices.is_recurring
  )`;
}

export function computeFirstUninvoicedMonth(
  lastInvoicedMonth: string | null,
  today: string,
): string {
  const nextMonth = getNextMonth(today);
  return lastInvoicedMonth === nextMonth ? addMonths(nextMonth, 1) : nextMonth;
}

/** Returns the first month that no apartment of the association is invoiced for. */
export async function getFirstUninvoicedMonth(
  database: Database,
  { associationId, today }: AssociationDay,
): Promise<string> {
  const { month } = await database
    .selectFrom('apartments')
    .select(sql<string | null>`max(${selectLastInvoicedMonth()})`.as('month'))
    .where('associationId', '=', associationId)
    .executeTakeFirstOrThrow();
  return computeFirstUninvoicedMonth(month, today);
}
