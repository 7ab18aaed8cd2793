import type { MeterKind } from '@brf/contract/consumption';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database.ts';

export const THOUSANDTHS_PER_UNIT = 1000;

export interface Reading {
  apartmentId: string;
  kind: MeterKind;
  month: string;
  /** Null means no data. */
  valueThousandths: number | null;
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
        .selectFrom('meterReadings')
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

/** Inserts, replaces or deletes each reading, and recomputes the medians of their months. */
export async function saveReadings(
  transaction: Transaction,
  associationId: string,
  readings: Reading[],
): Promise<void> {
  const months = readings.map((reading) => reading.month);
  await sql`
    merge into meter_readings stored
    using unnest(
      ${readings.map((reading) => reading.apartmentId)}::uuid[],
      ${readings.map((reading) => reading.kind)}::meter_kind[],
      ${months}::text[],
      ${readings.map((reading) => reading.valueThousandths)}::integer[]
    ) as reading (apartment_id, kind, month, value)
    on stored.association_id = ${associationId}
      and stored.apartment_id = reading.apartment_id
      and stored.kind = reading.kind
      and stored.month = reading.month
    when matched and reading.value is null then delete
    when matched then update set value_thousandths = reading.value
    when not matched and reading.value is not null then
      insert (association_id, apartment_id, kind, month, value_thousandths)
      values (${associationId}, reading.apartment_id, reading.kind, reading.month, reading.value)
  `.execute(transaction);
  await updateMedians(transaction, associationId, [...new Set(months)]);
}
