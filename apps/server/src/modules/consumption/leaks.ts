import { randomUUID } from 'node:crypto';
import { consumptionLink } from '@brf/contract/modules/consumption';
import { addMonths } from '@brf/contract/values/dates';
import type { NotNull } from 'kysely';
import { deliverNotices } from '../../core/delivery/deliver-notices.ts';
import { createPlainContent } from '../../core/delivery/notice.ts';
import type { DatabaseDependencies } from '../../dependencies.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { AdminOrOperator } from '../../infrastructure/http/actor.ts';
import { includesMonth, type HouseholdPeriod } from './household-periods.ts';
import type { Reading } from './readings.ts';
import { consumptionTranslations } from './translations.ts';

const BASELINE_MONTH_COUNT = 6;
const MIN_BASELINE_READING_COUNT = 3;
const MIN_EXCESS_LITRES = 3000;
/** Files arrive weeks after their month has ended. A month older than this creates no alert. */
const MAX_AGE_MONTHS = 2;

interface WaterReading {
  month: string;
  valueThousandths: number;
}

function getMedian(values: number[]): number {
  const middleIndex = (values.length - 1) / 2;
  const middleValues = values
    .toSorted((first, second) => first - second)
    .slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return middleValues.reduce((sum, value) => sum + value) / middleValues.length;
}

/** Returns the month of a household's latest water reading if it is recent and suggests a leak. */
export function findLeakMonth(readings: WaterReading[], today: string): string | null {
  const [latest, ...earlier] = readings.toSorted((first, second) =>
    second.month.localeCompare(first.month),
  );
  if (latest === undefined || latest.month < addMonths(today.slice(0, 7), -MAX_AGE_MONTHS)) {
    return null;
  }
  const firstBaselineMonth = addMonths(latest.month, -BASELINE_MONTH_COUNT);
  const baseline = earlier.filter(({ month }) => month >= firstBaselineMonth);
  if (baseline.length < MIN_BASELINE_READING_COUNT) {
    return null;
  }
  const medianLitres = getMedian(baseline.map((reading) => reading.valueThousandths));
  const litres = latest.valueThousandths;
  const isLeak = litres > 2 * medianLitres && litres - medianLitres >= MIN_EXCESS_LITRES;
  return isLeak ? latest.month : null;
}

/** The leaks whose reading is among `changes`. */
async function findLeaks(
  transaction: Transaction,
  { associationId, today }: AdminOrOperator,
  periods: HouseholdPeriod[],
  changes: Reading[],
): Promise<{ householdId: string; month: string }[]> {
  const readings = await transaction
    .selectFrom('meterTotals')
    .select(['apartmentId', 'month', 'valueThousandths'])
    .where('associationId', '=', associationId)
    .where('kind', '=', 'water')
    .where('month', '>=', addMonths(today.slice(0, 7), -MAX_AGE_MONTHS - BASELINE_MONTH_COUNT))
    .$narrowType<{ apartmentId: NotNull; month: NotNull; valueThousandths: NotNull }>()
    .execute();
  const readingsByApartment = Map.groupBy(readings, (reading) => reading.apartmentId);
  const changesByApartment = Map.groupBy(changes, (reading) => reading.apartmentId);

  return periods.flatMap((period) => {
    const apartmentReadings = readingsByApartment.get(period.apartmentId) ?? [];
    const leakMonth = findLeakMonth(
      apartmentReadings.filter(({ month }) => includesMonth(period, month)),
      today,
    );
    return (changesByApartment.get(period.apartmentId) ?? [])
      .filter(({ kind, month }) => kind !== 'electricity' && month === leakMonth)
      .map(({ month }) => ({ householdId: period.householdId, month }));
  });
}

/** Notifies a household at most once for a month, however often it is imported. */
export async function sendLeakAlerts(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  actor: AdminOrOperator,
  periods: HouseholdPeriod[],
  changes: Reading[],
): Promise<void> {
  const { associationId } = actor;
  for (const leaks of splitIntoBatches(await findLeaks(transaction, actor, periods, changes))) {
    const newAlerts = await transaction
      .insertInto('leakAlerts')
      .values(leaks.map((leak) => ({ ...leak, associationId })))
      .onConflict((conflict) => conflict.doNothing())
      .returning('householdId')
      .execute();
    await deliverNotices(
      transaction,
      dependencies,
      newAlerts.map(({ householdId }) => ({
        associationId,
        sourceId: randomUUID(),
        addressees: { householdIds: [householdId], to: 'residents' },
        permission: 'manage_content',
        category: 'consumption',
        path: consumptionLink.buildPath({}),
        ...createPlainContent((language) => ({
          title: consumptionTranslations[language].possibleLeak,
          body: consumptionTranslations[language].possibleLeakBody,
        })),
      })),
    );
  }
}
