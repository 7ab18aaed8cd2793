import { randomUUID } from 'node:crypto';
import type { getFeeScheduleEndpoint } from '@brf/contract/modules/fees';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { sumAmounts } from '../../core/billing/amounts.ts';
import { formatRecurringTitle } from '../../core/billing/invoices/invoice-title.ts';
import type { InvoiceDraft } from '../../core/billing/invoices/issue-invoices.ts';
import { isItemDue } from '../../core/billing/items/billing-items.ts';
import { isOccupyingOn } from '../../core/households/occupancy.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { getFirstUninvoicedMonth, getNextMonth } from './fee-schedule.ts';
import { feesTranslations } from './translations.ts';

/** The fee for `month` of the enclosing query's `apartments` row. */
function selectFeeOre(month: QueryValue<string>): RawBuilder<number | null> {
  return sql`(
    select amount_ore from fee_rates
    where apartment_id = apartments.id and start_month <= ${month}
    order by start_month desc limit 1
  )`;
}

/**
 * True if the enclosing query's `apartments` and `households` rows have an amount to pay for `month`
 * and no invoice for it. The household that lives in the apartment on the 1st owes the month.
 */
export function isAwaitingFeeInvoice(
  associationId: QueryValue<string>,
  month: QueryValue<string>,
): RawBuilder<boolean> {
  const firstDay = sql<string>`(${month} || '-01')::date`;
  // A void invoice counts only for its own household, so that the next household is invoiced after a move.
  const invoicedApartmentIds = sql`(
    select invoiced.apartment_id from invoices
    join households invoiced on invoiced.id = invoices.household_id
    where invoices.payee_id = ${associationId} and invoices.month = ${month}
      and invoices.kind = 'fee' and invoices.is_recurring
      and (invoices.status <> 'void' or daterange(invoiced.starts_on, invoiced.ends_on) @> ${firstDay})
  )`;
  const itemTotal = sql`(
    select sum(amount_ore) from billing_items where household_id = households.id and ${isItemDue(month)}
  )`;
  return sql`apartments.association_id = ${associationId}
    and apartments.id not in ${invoicedApartmentIds}
    and ${isOccupyingOn(firstDay)}
    and (${selectFeeOre(month)} > 0 or ${itemTotal} > 0)`;
}

const MIN_PAYMENT_TERM_DAYS = 10;

export interface FeeDraft extends InvoiceDraft {
  id: string;
  householdId: string;
  apartmentId: string;
  itemIds: string[];
}

type DueItem = Pick<
  Selectable<DB['billingItems']>,
  'id' | 'description' | 'amountOre' | 'account' | 'isRecurring'
>;

function selectDueItems(month: string): RawBuilder<DueItem[]> {
  return jsonArrayFrom(sql<DueItem>`(
    select id, description, amount_ore, account, is_recurring from billing_items
    where household_id = households.id and ${isItemDue(month)}
    order by is_recurring desc, source_key, description
  )`);
}

/** A fee is due on the last day before its month, but never sooner than the minimum term. */
export function getFeeDueDate(month: string, today: string): string {
  const dueDate = addDays(`${month}-01`, -1);
  const minDueDate = addDays(today, MIN_PAYMENT_TERM_DAYS);
  return dueDate > minDueDate ? dueDate : minDueDate;
}

/** An invoice must have a positive total, so this leaves larger credits to `creditRemainingItems`. */
function collectItems(
  items: DueItem[],
  feeOre: number,
  today: string,
): Pick<FeeDraft, 'lines' | 'itemIds'> {
  const collectedItems =
    feeOre + sumAmounts(items) > 0 ? items : items.filter(({ amountOre }) => amountOre > 0);
  return {
    lines: collectedItems.map((item) => ({
      ...item,
      supplyDate: item.isRecurring ? undefined : today,
    })),
    itemIds: collectedItems.map(({ id }) => id),
  };
}

/** Returns the invoices for `month` that are not issued yet. */
export async function listFeeDrafts(
  database: Database,
  { associationId, today }: AssociationDay,
  month: string,
): Promise<FeeDraft[]> {
  const households = await database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select([
      'households.id as householdId',
      'apartmentId',
      selectFeeOre(month).as('feeOre'),
      selectDueItems(month).as('items'),
    ])
    .where(isAwaitingFeeInvoice(associationId, month))
    .orderBy('apartments.normalisedNumber')
    .execute();
  const description = formatRecurringTitle('fee', month, 'sv');
  return households.map(({ feeOre, items, ...household }): FeeDraft => {
    const { lines, itemIds } = collectItems(items, feeOre ?? 0, today);
    return {
      ...household,
      id: randomUUID(),
      kind: 'fee',
      buyerMembershipId: null,
      description,
      itemIds,
      lines: feeOre ? [{ description, amountOre: feeOre, account: 'fees' }, ...lines] : lines,
      dueDate: getFeeDueDate(month, today),
      recurringMonth: month,
    };
  });
}

/** Returns an invoice for each household that has moved out and has unbilled one-off items. */
export async function listFinalDrafts(
  database: Database,
  { associationId, today }: AssociationDay,
): Promise<FeeDraft[]> {
  const month = getNextMonth(today);
  const households = await database
    .selectFrom('households')
    .select(['id as householdId', 'apartmentId', selectDueItems(month).as('items')])
    .where('associationId', '=', associationId)
    .where('endsOn', '<=', today)
    .execute();
  return households.flatMap(({ items, ...household }): FeeDraft[] => {
    const oneOffItems = items.filter(({ isRecurring }) => !isRecurring);
    const collectedItems = collectItems(oneOffItems, 0, today);
    return collectedItems.lines.length === 0
      ? []
      : [
          {
            ...household,
            ...collectedItems,
            id: randomUUID(),
            kind: 'fee',
            buyerMembershipId: null,
            description: feesTranslations.sv.finalInvoice,
            dueDate: getFeeDueDate(month, today),
          },
        ];
  });
}

export async function getFeeSchedule(
  { database }: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getFeeScheduleEndpoint>> {
  const nextMonth = getNextMonth(actor.today);
  const drafts = await listFeeDrafts(database, actor, nextMonth);
  return {
    nextMonth,
    pendingInvoiceCount: drafts.length,
    firstUninvoicedMonth: await getFirstUninvoicedMonth(database, actor),
  };
}
