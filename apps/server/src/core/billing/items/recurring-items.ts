import { randomUUID } from 'node:crypto';
import type { LedgerAccount } from '@brf/contract/core/ledger';
import { addMonths } from '@brf/contract/values/dates';
import { sql } from 'kysely';
import { formatMonth } from '../../../infrastructure/calendar.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import { addBillingItems, endBillingItems, type NewBillingItem } from './billing-items.ts';

// A notice is issued before its month, so a change can concern months that are already invoiced.
// These functions correct such months with one-off items. The caller has locked the ledger.

export interface RecurringItem {
  associationId: string;
  householdId: string;
  source: 'space';
  sourceKey: string;
  account: LedgerAccount;
  description: string;
  amountOre: number;
  startMonth: string;
  endMonth: string | null;
}

type ItemSource = Pick<RecurringItem, 'associationId' | 'source' | 'sourceKey'>;

async function listInvoicedMonths(
  database: Database,
  householdIds: string[],
  firstMonth: string,
): Promise<Map<string | null, { month: string }[]>> {
  const invoices = await database
    .selectFrom('invoices')
    .select(['householdId', 'month'])
    .distinct()
    .where('householdId', '=', matchAnyId(householdIds))
    .where('kind', '=', 'fee')
    .where('isRecurring', '=', true)
    .where('status', '<>', 'void')
    .where('month', '>=', firstMonth)
    .execute();
  return Map.groupBy(invoices, ({ householdId }) => householdId);
}

/** Returns a function that gives the month of a household's first notice that is not issued. */
export async function loadFirstUninvoicedMonths(
  database: Database,
  householdIds: string[],
  today: string,
): Promise<(householdId: string) => string> {
  const nextMonth = addMonths(today.slice(0, 7), 1);
  const invoicedMonths = await listInvoicedMonths(database, householdIds, nextMonth);
  return (householdId) => addMonths(nextMonth, invoicedMonths.get(householdId)?.length ?? 0);
}

function createCorrections(
  item: Omit<NewBillingItem, 'id'> & Pick<RecurringItem, 'startMonth' | 'endMonth'>,
  invoicedMonths: { month: string }[] = [],
): NewBillingItem[] {
  return invoicedMonths
    .filter(({ month }) => month >= item.startMonth && month <= (item.endMonth ?? month))
    .map(({ month }) => ({
      ...item,
      id: randomUUID(),
      description: `${item.description}, ${formatMonth(month, 'sv')}`,
      isRecurring: false,
      startMonth: month,
      endMonth: null,
    }));
}

export async function startRecurringItems(
  transaction: Transaction,
  items: RecurringItem[],
): Promise<void> {
  const [firstMonth] = items.map(({ startMonth }) => startMonth).toSorted();
  if (firstMonth === undefined) {
    return;
  }
  const householdIds = items.map(({ householdId }) => householdId);
  const invoicedMonths = await listInvoicedMonths(transaction, householdIds, firstMonth);
  await addBillingItems(
    transaction,
    items
      .filter(({ amountOre }) => amountOre > 0)
      .flatMap((item) => [
        { ...item, id: randomUUID() },
        ...createCorrections(item, invoicedMonths.get(item.householdId)),
      ]),
  );
}

/** `endMonth` is the last month that is owed. */
export async function endRecurringItems(
  transaction: Transaction,
  { associationId, source, sourceKey }: ItemSource,
  endMonth: string,
): Promise<void> {
  const items = await transaction
    .selectFrom('billingItems')
    .selectAll()
    .where((builder) => builder.and({ associationId, source, sourceKey, isRecurring: true }))
    .where((builder) => builder('endMonth', 'is', null).or('endMonth', '>', endMonth))
    .execute();
  const invoicedMonths = await listInvoicedMonths(
    transaction,
    items.map(({ householdId }) => householdId),
    addMonths(endMonth, 1),
  );
  await endBillingItems(
    transaction,
    items.map(({ id }) => id),
    endMonth,
  );
  await addBillingItems(
    transaction,
    items.flatMap((item) =>
      createCorrections(
        { ...item, amountOre: -item.amountOre },
        invoicedMonths.get(item.householdId),
      ),
    ),
  );
}

/** Ends the treasurer's own extra where `item` starts, and makes it part of that item's source. */
export async function replaceFeeExtra(
  transaction: Transaction,
  extraId: string,
  { source, sourceKey, startMonth }: RecurringItem,
): Promise<void> {
  await transaction
    .updateTable('billingItems')
    .set({ source, sourceKey, endMonth: sql`least(end_month, ${addMonths(startMonth, -1)})` })
    .where('id', '=', extraId)
    .execute();
}
