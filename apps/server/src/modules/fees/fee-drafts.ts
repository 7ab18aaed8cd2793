import type { getFeeScheduleEndpoint } from '@brf/contract/modules/fees';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { formatRecurringTitle } from '../../core/billing/invoices/invoice-title.ts';
import type { InvoiceDraft } from '../../core/billing/invoices/issue-invoices.ts';
import { isOccupyingOn } from '../../core/households/occupancy.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { getFirstUninvoicedMonth, getNextMonth } from './fee-schedule.ts';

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
  const extraCount = sql`(
    select count(*) from fee_extras where household_id = households.id and start_month <= ${month}
  )`;
  return sql`apartments.association_id = ${associationId}
    and apartments.id not in ${invoicedApartmentIds}
    and ${isOccupyingOn(firstDay)}
    and (${selectFeeOre(month)} > 0 or ${extraCount} > 0)`;
}

/** Returns the invoices for `month` that are not issued yet. */
export async function listFeeDrafts(
  database: Database,
  associationId: string,
  month: string,
): Promise<InvoiceDraft[]> {
  const households = await database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select((builder) => [
      'households.id',
      selectFeeOre(month).as('feeOre'),
      jsonArrayFrom(
        builder
          .selectFrom('feeExtras')
          .select(['description', 'amountOre'])
          .whereRef('householdId', '=', 'households.id')
          .where('startMonth', '<=', month)
          .orderBy('description'),
      ).as('extras'),
    ])
    .where(isAwaitingFeeInvoice(associationId, month))
    .orderBy('apartments.normalisedNumber')
    .execute();

  const description = formatRecurringTitle('fee', month, 'sv');
  return households.map(({ id, feeOre, extras }): InvoiceDraft => ({
    kind: 'fee',
    householdId: id,
    buyerMembershipId: null,
    description,
    lines: [
      ...(feeOre ? [{ description, amountOre: feeOre, account: 'fees' as const }] : []),
      ...extras.map((extra) => ({ ...extra, account: 'extras' as const })),
    ],
    dueDate: addDays(`${month}-01`, -1),
    recurringMonth: month,
  }));
}

export async function getFeeSchedule(
  { database }: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof getFeeScheduleEndpoint>> {
  const nextMonth = getNextMonth(actor.today);
  const drafts = await listFeeDrafts(database, actor.associationId, nextMonth);
  return {
    nextMonth,
    pendingInvoiceCount: drafts.length,
    firstUninvoicedMonth: await getFirstUninvoicedMonth(database, actor),
  };
}
