import { ApiError } from '@brf/contract/errors';
import type { importFeesEndpoint } from '@brf/contract/modules/fees';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { normaliseApartmentNumber } from '../../core/households/apartments/apartment-number.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { SpreadsheetImport } from '../../infrastructure/spreadsheets/read-spreadsheet.ts';
import { defineWorkerTask } from '../../infrastructure/workers/worker-pool.ts';
import { applyFeeRates } from './fee-rates.ts';
import { getFirstUninvoicedMonth, lockFeeSchedule } from './fee-schedule.ts';
import { importExtras, type ImportedRate } from './import-extras.ts';
import type { FeeFileRow, readFeeFile } from './read-fee-file.ts';
import { selectFeeApartments, type FeeApartment } from './read-fees.ts';

const readFeeFileInWorker = defineWorkerTask<typeof readFeeFile>(
  new URL('read-fee-file.ts', import.meta.url),
  'readFeeFile',
);

function matchApartments(
  rows: FeeFileRow[],
  apartments: FeeApartment[],
  defaultMonth: string,
): ImportedRate[] {
  const apartmentsByNumber = new Map(
    apartments.map((apartment) => [apartment.normalisedNumber, apartment]),
  );
  return rows.map(
    ({ rowNumber, apartmentNumber, amountOre, extras, startMonth = defaultMonth }) => {
      const apartment = apartmentsByNumber.get(normaliseApartmentNumber(apartmentNumber));
      if (apartment === undefined) {
        throw new ApiError('FEE_APARTMENT_UNKNOWN', { rowNumber, apartmentNumber });
      }
      return { apartment, startMonth, amountOre, extras };
    },
  );
}

export async function importFees(
  dependencies: Dependencies,
  actor: MemberActor,
  { mode, ...file }: SpreadsheetImport,
): Promise<EndpointResult<typeof importFeesEndpoint>> {
  const { database, clock } = dependencies;
  const { rows, report } = await readFeeFileInWorker(file);
  return database.transaction().execute(async (transaction) => {
    await lockFeeSchedule(transaction, actor);
    const apartments = await selectFeeApartments(transaction, actor.associationId).execute();
    const rates = matchApartments(
      rows,
      apartments,
      await getFirstUninvoicedMonth(transaction, actor),
    );
    const result = await applyFeeRates(transaction, dependencies, actor.associationId, rates, mode);
    const changedExtraCount = await importExtras(transaction, actor.associationId, rates, mode);
    const changeCount = result.changedCount + changedExtraCount;
    if (mode === 'save' && changeCount > 0) {
      await recordAuditEvent(transaction, clock, actor, 'fees_imported', String(changeCount));
    }
    return { ...result, ...report, changeCount, changedExtraCount };
  });
}
