import type { ReadingKind } from '@brf/contract/modules/consumption';
import { sql, type RawBuilder } from 'kysely';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import {
  acquireTransactionLock,
  type Transaction,
} from '../../infrastructure/database/database.ts';

export const THOUSANDTHS_PER_UNIT = 1000;

export interface Reading {
  apartmentId: string;
  kind: ReadingKind;
  month: string;
  /** Null means no data. */
  valueThousandths: number | null;
}

/** Serialises changes to an association's readings. */
export async function lockReadings(transaction: Transaction, associationId: string): Promise<void> {
  await acquireTransactionLock(transaction, `meter-import:${associationId}`);
}

async function updateMedians(
  transaction: Transaction,
  associationId: string,
  months: string[],
): Promise<void> {
  await transaction
    .deleteFrom('meterMedians')
    .where('associationId', '=', associationId)
    .where('month', 'in', months)
    .execute();
  await transaction
    .insertInto('meterMedians')
    .columns(['associationId', 'kind', 'month', 'medianThousandths', 'apartmentCount'])
    .expression(
      transaction
        .selectFrom('meterTotals')
        .select((builder) => [
          'associationId',
          'kind',
          'month',
          sql`percentile_cont(0.5) within group (order by value_thousandths)`.as('median'),
          builder.fn.countAll().as('apartmentCount'),
        ])
        .where('associationId', '=', associationId)
        .where('month', 'in', months)
        .groupBy(['associationId', 'kind', 'month']),
    )
    .execute();
}

/** Passes `readings` as four arrays, which is faster than one parameter per value. */
function createReadingsTable(readings: Reading[]): RawBuilder<unknown> {
  return sql`unnest(
    ${readings.map((reading) => reading.apartmentId)}::uuid[],
    ${readings.map((reading) => reading.month)}::text[],
    ${readings.map((reading) => reading.kind)}::meter_kind[],
    ${readings.map((reading) => reading.valueThousandths)}::integer[]
  ) as readings (apartment_id, month, kind, value_thousandths)`;
}

/** Inserts, replaces or deletes each reading, and recomputes the medians of their months. */
export async function saveReadings(
  transaction: Transaction,
  associationId: string,
  readings: Reading[],
): Promise<void> {
  const emptyReadings = readings.filter((reading) => reading.valueThousandths === null);
  const readingsWithValue = readings.filter((reading) => reading.valueThousandths !== null);
  await sql`
    delete from meter_readings where (apartment_id, month, kind) in
      (select apartment_id, month, kind from ${createReadingsTable(emptyReadings)})
  `.execute(transaction);
  for (const batch of splitIntoBatches(readingsWithValue)) {
    await sql`
      insert into meter_readings (association_id, apartment_id, month, kind, value_thousandths)
      select ${associationId}, * from ${createReadingsTable(batch)}
      on conflict (apartment_id, month, kind)
      do update set value_thousandths = excluded.value_thousandths
    `.execute(transaction);
  }

  const months = new Set(readings.map((reading) => reading.month));
  await updateMedians(transaction, associationId, [...months]);
}
