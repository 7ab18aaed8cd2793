import { addDays } from '@brf/contract/dates';
import type { EndpointResult } from '@brf/contract/endpoint';
import type { getFeeScheduleEndpoint } from '@brf/contract/fees';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { formatRecurringTitle } from '../../core/billing/invoice-title.ts';
import type { InvoiceDraft } from '../../core/billing/issue-invoices.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { getFirstUninvoicedMonth, getNextMonth } from './fee-schedule.ts';

/** A void invoice counts only for its own household, so that the next household is invoiced after a move. */
function matchUninvoicedHouseholds(month: string): RawBuilder<boolean> {
  return sql`(
    select count(*) from households invoiced
    join invoices on invoices.household_id = invoiced.id
    where invoiced.apartment_id = households.apartment_id
      and invoices.kind = 'fee' and invoices.is_recurring and invoices.month = ${month}
      and (invoices.status <> 'void' or invoiced.id = households.id)
  ) = 0`;
}

/** Returns the invoices for `month` that are not issued yet. The household on the 1st owes each. */
export async function listFeeDrafts(
  database: Database,
  associationId: string,
  month: string,
): Promise<InvoiceDraft[]> {
  const firstDay = `${month}-01`;
  const households = await database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select((builder) => [
      'households.id',
      builder
        .selectFrom('feeRates')
        .select('amountOre')
        .whereRef('feeRates.apartmentId', '=', 'apartments.id')
        .where('startMonth', '<=', month)
        .orderBy('startMonth', 'desc')
        .limit(1)
        .as('feeOre'),
      jsonArrayFrom(
        builder
          .selectFrom('feeExtras')
          .select(['description', 'amountOre'])
          .whereRef('householdId', '=', 'households.id')
          .where('startMonth', '<=', month)
          .orderBy('description'),
      ).as('extras'),
    ])
    .where('apartments.associationId', '=', associationId)
    .where(sql`daterange(households.starts_on, households.ends_on)`, '@>', sql`${firstDay}::date`)
    .where(matchUninvoicedHouseholds(month))
    .orderBy('apartments.normalisedNumber')
    .execute();

  const description = formatRecurringTitle('fee', month, 'sv');
  return households
    .map(({ id, feeOre, extras }): InvoiceDraft => ({
      kind: 'fee',
      householdId: id,
      buyerMembershipId: null,
      description,
      lines: feeOre ? [{ description, amountOre: feeOre }, ...extras] : extras,
      dueDate: addDays(firstDay, -1),
      recurringMonth: month,
    }))
    .filter(({ lines }) => lines.length > 0);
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
