import { ApiError } from '@brf/contract/errors';
import type { NotNull } from 'kysely';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import {
  acquireTransactionLock,
  type Transaction,
} from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import type { AdminOrOperator } from '../../../infrastructure/http/actor.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import type {
  SpreadsheetImport,
  SpreadsheetReport,
} from '../../../infrastructure/spreadsheets/read-spreadsheet.ts';
import { defineWorkerTask } from '../../../infrastructure/workers/worker-pool.ts';
import {
  resetDoorAccess,
  selectHouseholdsWithLocks,
  type CodeDependencies,
  type IssuedActivationCode,
} from '../access/activation-codes.ts';
import type { LockFileRow, readLockFile } from './read-lock-file.ts';

const readLockFileInWorker = defineWorkerTask<typeof readLockFile>(
  new URL('read-lock-file.ts', import.meta.url),
  'readLockFile',
);

interface LockChange {
  apartmentId: string;
  gatewayLockId: string;
  name: string;
}

interface LockImport extends SpreadsheetReport<string> {
  changeCount: number;
  createdCount: number;
  renamedCount: number;
  unchangedCount: number;
  activationCodes: IssuedActivationCode[];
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
    .where('gatewayLockId', 'is not', null)
    .$narrowType<{ gatewayLockId: NotNull }>()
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
  { mode, ...file }: SpreadsheetImport,
): Promise<LockImport> {
  const { associationId, today } = operator;
  const { rows, report } = await readLockFileInWorker(file);
  return database.transaction().execute(async (transaction) => {
    // Gateway lock ids are unique across associations, so all imports share one key.
    await acquireTransactionLock(transaction, 'import-locks');
    const { created, renamed } = await planImport(transaction, associationId, rows);
    const changes = [...created, ...renamed];
    const summary = {
      createdCount: created.length,
      renamedCount: renamed.length,
      unchangedCount: rows.length - changes.length,
      changeCount: changes.length,
      ...report,
    };
    if (mode === 'preview' || changes.length === 0) {
      return { ...summary, activationCodes: [] };
    }

    await saveLocks(transaction, associationId, changes);
    await recordAuditEvent(transaction, clock, operator, 'locks_imported', String(changes.length));
    // An admin can renumber apartments, so an earlier approval must never extend to a new lock.
    const apartmentIds = created.map((lock) => lock.apartmentId);
    const households = await selectHouseholdsWithLocks(transaction, associationId, today)
      .where('apartments.id', '=', matchAnyId(apartmentIds))
      .execute();
    return {
      ...summary,
      activationCodes: await resetDoorAccess(transaction, secretKey, households),
    };
  });
}
