import { apartmentNumberSchema } from '@brf/contract/core/households';
import type { ImportMode } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import { createTextSchema } from '@brf/contract/values/fields';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { normaliseApartmentNumber } from '../../core/households/apartment-number.ts';
import { APARTMENT_NUMBER_COLUMN } from '../../core/households/read-apartment-file.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import {
  acquireTransactionLock,
  type Transaction,
} from '../../infrastructure/database/database.ts';
import type { AdminOrOperator } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { parseCell } from '../../infrastructure/spreadsheets/cells.ts';
import { removeDuplicateRows } from '../../infrastructure/spreadsheets/duplicate-rows.ts';
import { readSpreadsheet } from '../../infrastructure/spreadsheets/read-spreadsheet.ts';
import {
  resetDoorAccess,
  selectHouseholdsWithLocks,
  type CodeDependencies,
  type IssuedActivationCode,
} from './activation-codes.ts';

const lockIdSchema = createTextSchema(100);
const lockNameSchema = createTextSchema(60);

interface LockFileRow {
  rowNumber: number;
  normalisedNumber: string;
  gatewayLockId: string;
  name: string;
}

interface LockChange {
  apartmentId: string;
  gatewayLockId: string;
  name: string;
}

interface LockImport {
  createdCount: number;
  renamedCount: number;
  unchangedCount: number;
  activationCodes: IssuedActivationCode[];
}

async function readLockFile(content: Buffer): Promise<LockFileRow[]> {
  const rows = await readSpreadsheet(content, [
    APARTMENT_NUMBER_COLUMN,
    { name: 'lockId', aliases: ['Lås-id'], isRequired: true },
    { name: 'name', aliases: ['Namn'], isRequired: true },
  ]);
  const locks = rows.map(({ rowNumber, getCell }) => ({
    rowNumber,
    normalisedNumber: normaliseApartmentNumber(
      parseCell(getCell('apartmentNumber'), apartmentNumberSchema),
    ),
    gatewayLockId: parseCell(getCell('lockId'), lockIdSchema),
    name: parseCell(getCell('name'), lockNameSchema),
  }));
  return removeDuplicateRows(locks, (lock) => lock.gatewayLockId);
}

/** Excel drops leading zeros. Importing the result as a new lock would reset the household's access. */
function getUnpaddedLockKey(lock: Omit<LockChange, 'name'>): string {
  return `${lock.apartmentId}:${lock.gatewayLockId.replace(/^0+/, '')}`;
}

async function planImport(
  transaction: Transaction,
  associationId: string,
  rows: LockFileRow[],
): Promise<{ created: LockChange[]; renamed: LockChange[] }> {
  const apartments = await transaction
    .selectFrom('apartments')
    .select(['id', 'normalisedNumber'])
    .where('associationId', '=', associationId)
    .execute();
  const gatewayLockIds = rows.map((row) => row.gatewayLockId);
  const storedLocks = await transaction
    .selectFrom('locks')
    .select(['gatewayLockId', 'apartmentId', 'name'])
    .where((builder) =>
      builder('gatewayLockId', 'in', gatewayLockIds).or('associationId', '=', associationId),
    )
    .execute();
  const apartmentIdsByNumber = new Map(apartments.map((row) => [row.normalisedNumber, row.id]));
  const storedLocksById = new Map(storedLocks.map((lock) => [lock.gatewayLockId, lock]));
  const unpaddedLockKeys = new Set(storedLocks.map(getUnpaddedLockKey));

  const created: LockChange[] = [];
  const renamed: LockChange[] = [];
  for (const { rowNumber, normalisedNumber, gatewayLockId, name } of rows) {
    const apartmentId = apartmentIdsByNumber.get(normalisedNumber);
    if (apartmentId === undefined) {
      throw new ApiError('ROW_LOCK_APARTMENT_UNKNOWN', { rowNumber, value: normalisedNumber });
    }
    const storedLock = storedLocksById.get(gatewayLockId);
    if (storedLock === undefined) {
      if (unpaddedLockKeys.has(getUnpaddedLockKey({ apartmentId, gatewayLockId }))) {
        throw new ApiError('ROW_LOCK_ZEROS_DIFFER', { rowNumber, value: gatewayLockId });
      }
      created.push({ apartmentId, gatewayLockId, name });
    } else if (storedLock.apartmentId !== apartmentId) {
      throw new ApiError('ROW_LOCK_TAKEN', { rowNumber, value: gatewayLockId });
    } else if (storedLock.name !== name) {
      renamed.push({ apartmentId, gatewayLockId, name });
    }
  }
  return { created, renamed };
}

async function saveLocks(
  transaction: Transaction,
  associationId: string,
  locks: LockChange[],
): Promise<void> {
  for (const batch of splitIntoBatches(locks)) {
    await transaction
      .insertInto('locks')
      .values(batch.map((lock) => ({ ...lock, associationId })))
      .onConflict((conflict) =>
        conflict
          .column('gatewayLockId')
          .doUpdateSet((builder) => ({ name: builder.ref('excluded.name') })),
      )
      .execute();
  }
  await publishChange(transaction, { associationId, topic: 'locks' });
}

export async function importLocks(
  { database, clock, secretKey }: CodeDependencies,
  operator: AdminOrOperator,
  content: Buffer,
  mode: ImportMode,
): Promise<LockImport> {
  const { associationId, today } = operator;
  const rows = await readLockFile(content);
  return database.transaction().execute(async (transaction) => {
    // Gateway lock ids are unique across associations, so all imports share one key.
    await acquireTransactionLock(transaction, 'import-locks');
    const { created, renamed } = await planImport(transaction, associationId, rows);
    const changes = [...created, ...renamed];
    const counts = {
      createdCount: created.length,
      renamedCount: renamed.length,
      unchangedCount: rows.length - changes.length,
    };
    if (mode === 'preview' || changes.length === 0) {
      return { ...counts, activationCodes: [] };
    }

    await saveLocks(transaction, associationId, changes);
    await recordAuditEvent(transaction, clock, operator, 'locks_imported', String(changes.length));
    // An admin can renumber apartments, so an earlier approval must never extend to a new lock.
    const apartmentIds = created.map((lock) => lock.apartmentId);
    const households = await selectHouseholdsWithLocks(transaction, associationId, today)
      .where((builder) => builder('apartments.id', '=', builder.fn.any(builder.val(apartmentIds))))
      .execute();
    return {
      ...counts,
      activationCodes: await resetDoorAccess(transaction, secretKey, households),
    };
  });
}
