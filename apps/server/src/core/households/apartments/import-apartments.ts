import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  MAX_PREVIEW_CHANGE_COUNT,
  type ApartmentFields,
  type ApartmentImport,
} from '@brf/contract/core/households';
import { ApiError } from '@brf/contract/errors';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { AdminOrOperator } from '../../../infrastructure/http/actor.ts';
import { iterateWithoutBlocking } from '../../../infrastructure/iterate-without-blocking.ts';
import type { SpreadsheetImport } from '../../../infrastructure/spreadsheets/read-spreadsheet.ts';
import { defineWorkerTask } from '../../../infrastructure/workers/worker-pool.ts';
import { recordAuditEvent } from '../../audit-log/record-audit-event.ts';
import { planOwnerImport, type OwnerImportPlan } from '../../registers/import-owners.ts';
import { selectCurrentAndFutureOwners } from '../../registers/read-entries.ts';
import { saveOwnerImport } from '../../registers/save-owner-import.ts';
import { normaliseApartmentNumber } from './apartment-number.ts';
import type { ApartmentRow } from './apartments.ts';
import { requiresMoveOut, selectStoredApartments, type StoredApartment } from './move-in-date.ts';
import type { ApartmentFileRow, readApartmentFile } from './read-apartment-file.ts';
import {
  insertApartments,
  lockApartments,
  updateApartments,
  type NewApartment,
} from './save-apartments.ts';

const readApartmentFileInWorker = defineWorkerTask<typeof readApartmentFile>(
  new URL('read-apartment-file.ts', import.meta.url),
  'readApartmentFile',
);

interface ImportPlan {
  created: (NewApartment & { rowNumber: number })[];
  updated: (ApartmentRow & { rowNumber: number })[];
}

/** An empty cell keeps the value in `apartment`. */
function applyRow<Apartment extends ApartmentFields>(
  apartment: Apartment,
  row: ApartmentFileRow,
): Apartment {
  return {
    ...apartment,
    ...row.details,
    streetAddress: row.streetAddress ?? apartment.streetAddress,
    nationalApartmentNumber: row.nationalApartmentNumber ?? apartment.nationalApartmentNumber,
    moveInDate: row.moveInDate ?? apartment.moveInDate,
  };
}

async function planImport(
  rows: ApartmentFileRow[],
  storedApartments: StoredApartment[],
  ownerPlan: OwnerImportPlan,
  today: string,
): Promise<ImportPlan> {
  const apartmentsByNumber = new Map(
    storedApartments.map((apartment) => [
      normaliseApartmentNumber(apartment.apartmentNumber),
      apartment,
    ]),
  );
  const plan: ImportPlan = { created: [], updated: [] };
  for await (const row of iterateWithoutBlocking(rows)) {
    const { rowNumber, apartmentNumber } = row;
    const storedApartment = apartmentsByNumber.get(normaliseApartmentNumber(apartmentNumber));
    if (storedApartment === undefined) {
      const defaults = { streetAddress: '', nationalApartmentNumber: '', moveInDate: today };
      plan.created.push(
        applyRow({ id: randomUUID(), rowNumber, apartmentNumber, ...defaults }, row),
      );
      continue;
    }
    const apartment = applyRow(storedApartment, row);
    if (
      apartment.previousMoveOutDate !== null &&
      apartment.moveInDate < apartment.previousMoveOutDate
    ) {
      throw new ApiError('ROW_MOVE_IN_DATE_CONFLICT', { rowNumber, value: apartment.moveInDate });
    }
    if (requiresMoveOut(storedApartment, apartment.moveInDate, today)) {
      throw new ApiError('ROW_MOVE_IN_DATE_FIXED', { rowNumber, value: apartment.moveInDate });
    }
    const hasOwnerChange = ownerPlan.changedApartmentKeys.has(
      normaliseApartmentNumber(apartmentNumber),
    );
    if (hasOwnerChange || !isDeepStrictEqual(apartment, storedApartment)) {
      plan.updated.push({ ...apartment, rowNumber });
    }
  }
  return plan;
}

/** The database enforces the same rule, but cannot name the row or check a preview. */
function assertUniqueNationalNumbers(
  { created, updated }: ImportPlan,
  storedApartments: StoredApartment[],
): void {
  const updatedIds = new Set(updated.map(({ id }) => id));
  const usedKeys = new Set(
    storedApartments.filter(({ id }) => !updatedIds.has(id)).map(getNationalNumberKey),
  );
  for (const apartment of [...updated, ...created]) {
    const key = getNationalNumberKey(apartment);
    if (key !== null && usedKeys.has(key)) {
      throw new ApiError('ROW_NATIONAL_NUMBER_TAKEN', {
        rowNumber: apartment.rowNumber,
        value: apartment.nationalApartmentNumber,
      });
    }
    usedKeys.add(key);
  }
}

function getNationalNumberKey({
  streetAddress,
  nationalApartmentNumber,
}: ApartmentFields): string | null {
  return streetAddress === '' || nationalApartmentNumber === ''
    ? null
    : `${nationalApartmentNumber} ${streetAddress}`;
}

async function savePlan(
  transaction: Transaction,
  associationId: string,
  { created, updated }: ImportPlan,
): Promise<void> {
  await sql`set constraints apartments_national_number_unique deferred`.execute(transaction);
  for (const batch of splitIntoBatches(updated)) {
    await updateApartments(transaction, associationId, batch);
  }
  for (const batch of splitIntoBatches(created)) {
    await insertApartments(transaction, associationId, batch);
  }
}

export async function importApartments(
  { database, clock }: DatabaseDependencies,
  actor: AdminOrOperator,
  { mode, ...file }: SpreadsheetImport,
): Promise<Known<ApartmentImport>> {
  const { rows, report } = await readApartmentFileInWorker(file);
  return database.transaction().execute(async (transaction) => {
    await lockApartments(transaction, actor.associationId);
    const storedApartments = await selectStoredApartments(
      transaction,
      actor.associationId,
    ).execute();
    const ownerPlan = planOwnerImport(
      rows.flatMap(({ apartmentNumber, owners }) =>
        owners.map((owner) => ({
          ...owner,
          apartmentKey: normaliseApartmentNumber(apartmentNumber),
        })),
      ),
      await selectCurrentAndFutureOwners(transaction, actor.associationId, actor.today).execute(),
    );
    const plan = await planImport(rows, storedApartments, ownerPlan, actor.today);
    assertUniqueNationalNumbers(plan, storedApartments);

    const changes = [
      ...plan.updated.map((apartment) => ({ ...apartment, action: 'update' as const })),
      ...plan.created.map((apartment) => ({ ...apartment, action: 'create' as const })),
    ];
    if (mode === 'save' && changes.length > 0) {
      await savePlan(transaction, actor.associationId, plan);
      await saveOwnerImport(transaction, clock.now(), actor.associationId, ownerPlan);
      await recordAuditEvent(
        transaction,
        clock,
        actor,
        'apartments_imported',
        String(changes.length),
      );
    }
    return {
      createdCount: plan.created.length,
      updatedCount: plan.updated.length,
      unchangedCount: rows.length - changes.length,
      changeCount: changes.length,
      ...ownerPlan.summary,
      ...report,
      changes: changes.slice(0, MAX_PREVIEW_CHANGE_COUNT),
    };
  });
}
