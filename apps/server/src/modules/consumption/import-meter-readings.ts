import { ApiError } from '@brf/contract/errors';
import {
  METER_UNITS,
  meterKindSchema,
  type MeterImport,
  type ReadingKind,
} from '@brf/contract/modules/consumption';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { DatabaseDependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { AdminOrOperator } from '../../infrastructure/http/actor.ts';
import { iterateWithoutBlocking } from '../../infrastructure/iterate-without-blocking.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import type { SpreadsheetImport } from '../../infrastructure/spreadsheets/read-spreadsheet.ts';
import { defineWorkerTask } from '../../infrastructure/workers/worker-pool.ts';
import { includesMonth, listCurrentPeriods, type HouseholdPeriod } from './household-periods.ts';
import { sendLeakAlerts } from './leaks.ts';
import { syncMeterItems } from './meter-billing.ts';
import type { FileReading, readMeterFile } from './read-meter-file.ts';
import { lockReadings, saveReadings, THOUSANDTHS_PER_UNIT, type Reading } from './readings.ts';

const readMeterFileInWorker = defineWorkerTask<typeof readMeterFile>(
  new URL('read-meter-file.ts', import.meta.url),
  'readMeterFile',
);

interface ImportedReading {
  apartmentNumber: string;
  kind: ReadingKind;
  month: string;
  value: number;
}

type ImportPlan = Record<'created' | 'replaced' | 'removed' | 'unchanged', Reading[]>;

function getReadingKey({ apartmentId, kind, month }: Reading): string {
  return `${apartmentId} ${kind} ${month}`;
}

async function planImport(
  transaction: Transaction,
  associationId: string,
  readings: Reading[],
): Promise<ImportPlan> {
  const months = [...new Set(readings.map((reading) => reading.month))];
  const storedReadings = await transaction
    .selectFrom('meterReadings')
    .select(['apartmentId', 'kind', 'month', 'valueThousandths'])
    .where('associationId', '=', associationId)
    .where((builder) => builder('month', '=', builder.fn.any(builder.val(months))))
    .execute();
  const storedValuesByKey = new Map(
    storedReadings.map((reading) => [getReadingKey(reading), reading.valueThousandths]),
  );

  const plan: ImportPlan = { created: [], replaced: [], removed: [], unchanged: [] };
  for await (const reading of iterateWithoutBlocking(readings)) {
    const storedValue = storedValuesByKey.get(getReadingKey(reading)) ?? null;
    if (storedValue === reading.valueThousandths) {
      plan.unchanged.push(reading);
    } else if (storedValue === null) {
      plan.created.push(reading);
    } else if (reading.valueThousandths === null) {
      plan.removed.push(reading);
    } else {
      plan.replaced.push(reading);
    }
  }
  return plan;
}

function sumValues(readings: ImportedReading[]): number {
  return Number(readings.reduce((total, { value }) => total + value, 0).toFixed(3));
}

function getTotals(readings: ImportedReading[]): Known<MeterImport>['totals'] {
  return meterKindSchema.options.flatMap((kind) => {
    const kindReadings = readings.filter(
      (reading) => METER_UNITS[reading.kind] === METER_UNITS[kind],
    );
    const months = kindReadings.map((reading) => reading.month).toSorted();
    const firstMonth = months.at(0);
    const lastMonth = months.at(-1);
    if (firstMonth === undefined || lastMonth === undefined) {
      return [];
    }

    const apartmentCount = new Set(kindReadings.map((reading) => reading.apartmentNumber)).size;
    return {
      kind,
      value: sumValues(kindReadings),
      hotValue: sumValues(kindReadings.filter((reading) => reading.kind === 'hot_water')),
      apartmentCount,
      firstMonth,
      lastMonth,
    };
  });
}

function listApartmentsWithHiddenMonths(
  readings: FileReading[],
  periods: HouseholdPeriod[],
): string[] {
  const periodsByApartment = Map.groupBy(periods, (period) => period.apartmentId);
  const hiddenReadings = readings.filter(
    ({ apartmentId, month, valueThousandths }) =>
      valueThousandths !== null &&
      !periodsByApartment.get(apartmentId)?.some((period) => includesMonth(period, month)),
  );
  return [...new Set(hiddenReadings.map((reading) => reading.apartmentNumber))];
}

function listImportedReadings(readings: FileReading[]): ImportedReading[] {
  return readings.flatMap(({ apartmentNumber, kind, month, valueThousandths }) =>
    valueThousandths === null
      ? []
      : { apartmentNumber, kind, month, value: valueThousandths / THOUSANDTHS_PER_UNIT },
  );
}

export async function importMeterReadings(
  dependencies: DatabaseDependencies,
  actor: AdminOrOperator,
  { mode, ...spreadsheetFile }: SpreadsheetImport,
): Promise<Known<MeterImport> & { readings: ImportedReading[] }> {
  const { database, clock } = dependencies;
  const { associationId, today } = actor;
  const apartments = await database
    .selectFrom('apartments')
    .select(['id', 'apartmentNumber', 'normalisedNumber'])
    .where('associationId', '=', associationId)
    .execute();
  const periods = await listCurrentPeriods(database, associationId, today);
  const file = await readMeterFileInWorker(spreadsheetFile, apartments, today);
  if (mode === 'save' && file.readings.length === 0) {
    throw new ApiError('SPREADSHEET_APARTMENTS_UNKNOWN', {
      apartmentNumber: file.skippedApartments[0],
    });
  }

  const { created, replaced, removed, unchanged } = await database
    .transaction()
    .execute(async (transaction) => {
      await lockReadings(transaction, associationId);
      const plan = await planImport(transaction, associationId, file.readings);
      const changes = [...plan.created, ...plan.replaced, ...plan.removed];
      if (mode === 'save' && changes.length > 0) {
        await saveReadings(transaction, associationId, changes);
        await syncMeterItems(transaction, actor);
        await sendLeakAlerts(transaction, dependencies, actor, periods, changes);
        await recordAuditEvent(
          transaction,
          clock,
          actor,
          'meter_readings_imported',
          String(changes.length),
        );
        await publishChange(transaction, { associationId, topic: 'consumption' });
      }
      return plan;
    });

  const readings = listImportedReadings(file.readings);
  return {
    createdCount: created.length,
    replacedCount: replaced.length,
    removedCount: removed.length,
    unchangedCount: unchanged.length,
    changeCount: created.length + replaced.length + removed.length,
    ...file.report,
    totals: getTotals(readings),
    skippedApartments: file.skippedApartments,
    apartmentsWithHiddenMonths: listApartmentsWithHiddenMonths(file.readings, periods),
    readings,
  };
}
