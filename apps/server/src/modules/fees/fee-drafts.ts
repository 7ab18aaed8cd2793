import { addDays } from '@brf/contract/dates';
import type { EndpointResult } from '@brf/contract/endpoint';
import type { getFeeScheduleEndpoint } from '@brf/contract/fees';
import { type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { formatRecurringTitle } from '../../core/billing/invoice-title.ts';
import type { InvoiceDraft } from '../../core/billing/issue-invoices.ts';
import { isOccupyingOn } from '../../core/households/occupancy.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { getFirstUninvoicedMonth, getNextMonth } from './fee-schedule.ts';

/** The household that lives in the apartment on the 1st owes the month. */
function matchOwingHouseholds(month: string): RawBuilder<boolean> {
  return isOccupyingOn(`${month}-01`);
}

/** A void invoice counts only for its own household, so that the next household is invoiced after a move. */
async function findInvoicedApartmentIds(
  database: Database,
  associationId: string,
  month: string,
): Promise<Set<string>> {
  const invoices = await database
    .selectFrom('invoices')
    .innerJoin('households', 'households.id', 'invoices.householdId')
    .select('apartmentId')
    .where('payeeId', '=', associationId)
    .where('month', '=', month)
    .where('kind', '=', 'fee')
    .where('isRecurring', '=', true)
    .where((builder) => builder('status', '<>', 'void').or(matchOwingHouseholds(month)))
    .execute();
  return new Set(invoices.map(({ apartmentId }) => apartmentId));
}

/** Returns the invoices for `month` that are not issued yet. */
export async function listFeeDrafts(
  database: Database,
  associationId: string,
  month: string,
): Promise<InvoiceDraft[]> {
  const invoicedApartmentIds = await findInvoicedApartmentIds(database, associationId, month);
  const households = await database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select((builder) => [
      'households.id',
      'households.apartmentId',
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
    .where(matchOwingHouseholds(month))
    .orderBy('apartments.normalisedNumber')
    .execute();

  const description = formatRecurringTitle('fee', month, 'sv');
  return households
    .filter(({ apartmentId }) => !invoicedApartmentIds.has(apartmentId))
    .map(({ id, feeOre, extras }): InvoiceDraft => ({
      kind: 'fee',
      householdId: id,
      buyerMembershipId: null,
      description,
      lines: feeOre ? [{ description, amountOre: feeOre }, ...extras] : extras,
      dueDate: addDays(`${month}-01`, -1),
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
