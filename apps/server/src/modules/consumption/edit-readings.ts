import { ApiError } from '@brf/contract/errors';
import type {
  ApartmentReadings,
  listMeterReadingsEndpoint,
  ReadingKind,
  setMeterReadingEndpoint,
} from '@brf/contract/modules/consumption';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { getApartmentRow } from '../../core/households/apartments/apartments.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatMonth } from '../../infrastructure/calendar.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { listCurrentPeriods } from './household-periods.ts';
import { sendLeakAlerts } from './leaks.ts';
import { syncMeterItems } from './meter-billing.ts';
import { lockReadings, saveReadings, THOUSANDTHS_PER_UNIT } from './readings.ts';

type ReadingsRow = ApartmentReadings & { normalisedNumber: string };

export function selectApartmentReadings(
  database: Database,
  associationId: string,
  month: string,
): SelectQueryBuilder<DB & { readings: ReadingsRow }, 'readings', ReadingsRow> {
  const selectValue = (kind: ReadingKind): RawBuilder<number> =>
    sql`sum(value_thousandths) filter (where kind = ${kind}) / ${THOUSANDTHS_PER_UNIT}::float`;
  const readings = sql<ReadingsRow>`(
    select id, apartment_number, normalised_number,
      ${selectValue('water')} as water, ${selectValue('hot_water')} as hot_water, ${selectValue('electricity')} as electricity,
      count(kind) < (
        select greatest(count(distinct kind), 1) from meter_readings where association_id = ${associationId} and month = ${month}
      ) as is_missing
    from apartments left join meter_readings
      on apartment_id = id and meter_readings.association_id = ${associationId} and month = ${month}
    where apartments.association_id = ${associationId}
    group by id
  )`;
  return database.selectFrom(readings.as('readings')).selectAll();
}

export function listMeterReadings(
  database: Database,
  actor: MemberActor,
  { month, filter, cursor }: ParsedInput<typeof listMeterReadingsEndpoint>,
): Promise<Page<ApartmentReadings>> {
  const query = selectApartmentReadings(database, actor.associationId, month);
  return fetchPage(filter === 'missing' ? query.where('isMissing', '=', true) : query, {
    orderBy: ['normalisedNumber'],
    direction: 'asc',
    cursor,
  });
}

export async function setMeterReading(
  dependencies: Dependencies,
  actor: MemberActor,
  { value, ...reading }: ParsedInput<typeof setMeterReadingEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { associationId, today } = actor;
  if (reading.month > today.slice(0, 7)) {
    throw new ApiError('INVALID_INPUT', { month: reading.month, today });
  }
  await database.transaction().execute(async (transaction) => {
    await lockReadings(transaction, associationId);
    const { apartmentNumber } = await getApartmentRow(transaction, actor, reading.apartmentId);
    const changes = [
      {
        ...reading,
        valueThousandths: value === null ? null : Math.round(value * THOUSANDTHS_PER_UNIT),
      },
    ];
    await saveReadings(transaction, associationId, changes);
    await syncMeterItems(transaction, actor);
    const periods = await listCurrentPeriods(transaction, associationId, today);
    await sendLeakAlerts(transaction, dependencies, actor, periods, changes);
    await recordAuditEvent(
      transaction,
      clock,
      actor,
      'meter_reading_corrected',
      `${apartmentNumber}, ${formatMonth(reading.month, actor.language)}`,
    );
    await publishChange(transaction, { associationId, topic: 'consumption' });
  });
}
