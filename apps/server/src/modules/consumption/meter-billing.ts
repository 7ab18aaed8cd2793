import { METER_UNITS, type ReadingKind } from '@brf/contract/modules/consumption';
import { addMonths } from '@brf/contract/values/dates';
import { formatAmount } from '@brf/contract/values/money';
import { formatNumber } from '@brf/contract/values/numbers';
import { sql } from 'kysely';
import { selectLocalDate, type AssociationDay } from '../../core/associations/local-date.ts';
import { syncComputedItems, type ComputedItem } from '../../core/billing/items/billing-items.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatMonth } from '../../infrastructure/calendar.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import { processSequentially } from '../../infrastructure/jobs/process-sequentially.ts';
import { THOUSANDTHS_PER_UNIT } from './readings.ts';
import { findTariff, getUnitPriceOre, listTariffs, type Tariff } from './tariffs.ts';
import { consumptionTranslations } from './translations.ts';

/** Earlier months are no longer billed or adjusted. */
const BILLED_MONTH_COUNT = 24;

interface HouseholdUse {
  householdId: string;
  kind: ReadingKind;
  month: string;
  valueThousandths: number;
  dayCount: number;
  monthDayCount: number;
}

/** Has a row for each of `months`, kind and household of the apartment, so that a removed reading or a changed move is adjusted too. */
async function listHouseholdUse(
  database: Database,
  associationId: string,
  months: string[],
): Promise<HouseholdUse[]> {
  const { rows } = await sql<HouseholdUse>`
    select households.id as household_id, kinds.kind, months.month, coalesce(value_thousandths, 0) as value_thousandths,
      greatest(least(ends_on, end_day) - greatest(starts_on, first_day), 0) as day_count, end_day - first_day as month_day_count
    from households
    cross join unnest(${months}::text[]) as months (month)
    cross join unnest(enum_range(null::meter_kind)) as kinds (kind)
    cross join lateral (select (month || '-01')::date as first_day, ((month || '-01')::date + interval '1 month')::date as end_day) days
    left join meter_readings readings
      on readings.apartment_id = households.apartment_id and readings.month = months.month and readings.kind = kinds.kind
    where households.association_id = ${associationId} and sublessor_id is null
  `.execute(database);
  return rows;
}

function createItem(
  { householdId, kind, month, valueThousandths, dayCount, monthDayCount }: HouseholdUse,
  priceOre: number,
): ComputedItem {
  const texts = consumptionTranslations.sv;
  const quantity = Math.round((valueThousandths * dayCount) / monthDayCount);
  const period =
    dayCount === monthDayCount
      ? formatMonth(month, 'sv')
      : texts.formatPartOfMonth(formatMonth(month, 'sv'), dayCount, monthDayCount);
  return {
    householdId,
    sourceKey: `${month} ${kind}`,
    account: kind === 'electricity' ? kind : 'water',
    amountOre: Math.round((quantity * priceOre) / THOUSANDTHS_PER_UNIT),
    description: `${texts.kinds[kind]} ${period}: ${formatNumber(quantity / THOUSANDTHS_PER_UNIT)} ${METER_UNITS[kind]} à ${formatAmount(priceOre)}`,
  };
}

/** The finished months whose tariff is billed, the latest first. */
function listBilledMonths(tariffs: Tariff[], today: string): string[] {
  return Array.from({ length: BILLED_MONTH_COUNT }, (_month, index) =>
    addMonths(today.slice(0, 7), -1 - index),
  ).filter((month) => findTariff(tariffs, month)?.isBilled);
}

/** Makes the billing items match the readings, the tariffs and the households' dates. */
export async function syncMeterItems(
  transaction: Transaction,
  context: AssociationDay,
): Promise<void> {
  await lockLedger(transaction, context.associationId);
  const tariffs = await listTariffs(transaction, context.associationId);
  const uses = await listHouseholdUse(
    transaction,
    context.associationId,
    listBilledMonths(tariffs, context.today),
  );
  const items = uses.flatMap((use) => {
    const priceOre = getUnitPriceOre(findTariff(tariffs, use.month), use.kind);
    return priceOre === null ? [] : createItem(use, priceOre);
  });
  await syncComputedItems(transaction, context, 'meter', items);
}

export async function syncAllMeterItems({ database, clock }: Dependencies): Promise<void> {
  const billingAssociationIds = database
    .selectFrom('consumptionTariffs')
    .select('associationId')
    .where('isBilled', '=', true);
  const days = await database
    .selectFrom('associations')
    .select(['id as associationId', selectLocalDate(clock.now()).as('today')])
    .where('id', 'in', billingAssociationIds)
    .execute();
  await processSequentially(days, (day) =>
    database.transaction().execute((transaction) => syncMeterItems(transaction, day)),
  );
}
