import { randomUUID } from 'node:crypto';
import { MAX_LISTED_ROW_COUNT } from '@brf/contract/core/spreadsheets';
import { ApiError } from '@brf/contract/errors';
import {
  spaceFieldsSchema,
  type importSpaceQueueEndpoint,
  type importSpacesEndpoint,
} from '@brf/contract/modules/spaces';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import type { Insertable, Selectable } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import { normaliseApartmentNumber } from '../../core/households/apartments/apartment-number.ts';
import { hasNotMovedOutBy } from '../../core/households/occupancy.ts';
import type { Dependencies } from '../../dependencies.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import type { SpreadsheetImport } from '../../infrastructure/spreadsheets/read-spreadsheet.ts';
import { defineWorkerTask } from '../../infrastructure/workers/worker-pool.ts';
import { changeSpaces } from './change-spaces.ts';
import { selectContracts } from './contract-billing.ts';
import { insertContracts, type NewContract } from './contracts.ts';
import { saveSpaceFields } from './edit-spaces.ts';
import { selectFeeExtras, type FeeExtra } from './fee-extras.ts';
import { closeOffers, selectOffers } from './offers.ts';
import { saveQueueEntries, selectQueuePositions, type QueueMember } from './queue-entries.ts';
import {
  getSpaceKey,
  type readQueueFile,
  type readSpaceFile,
  type SpaceFileRow,
} from './read-space-files.ts';
import { findSpaceType, isExtraForSpace } from './space-words.ts';

const READER_URL = new URL('read-space-files.ts', import.meta.url);
const readSpaceFileInWorker = defineWorkerTask<typeof readSpaceFile>(READER_URL, 'readSpaceFile');
const readQueueFileInWorker = defineWorkerTask<typeof readQueueFile>(READER_URL, 'readQueueFile');

const MAX_SPACE_ROW_COUNT = 5000;

type GetHouseholdId = (rowNumber: number, apartmentNumber: string) => string;

async function loadHouseholdIds(
  database: Database,
  { associationId, today }: MemberActor,
): Promise<GetHouseholdId> {
  const households = await database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select(['households.id', 'normalisedNumber'])
    .where('households.associationId', '=', associationId)
    .where(hasNotMovedOutBy(today))
    .orderBy('startsOn', 'desc')
    .execute();
  const idsByNumber = new Map(households.map(({ id, normalisedNumber }) => [normalisedNumber, id]));
  return (rowNumber, apartmentNumber) => {
    const id = idsByNumber.get(normaliseApartmentNumber(apartmentNumber));
    if (id === undefined) {
      throw new ApiError('ROW_SPACE_APARTMENT_UNKNOWN', { rowNumber, apartmentNumber });
    }
    return id;
  };
}

type IdentifiedRow = SpaceFileRow & { id: string };

/** Returns the contracts for the rows' new holders. Each replaces at most one of `extras`. */
async function planContracts(
  database: Database,
  actor: MemberActor,
  rows: IdentifiedRow[],
  extras: FeeExtra[],
): Promise<NewContract[]> {
  const { associationId, today } = actor;
  const getHouseholdId = await loadHouseholdIds(database, actor);
  const storedContracts = await selectContracts(database, associationId).execute();
  const contractsBySpaceId = Map.groupBy(storedContracts, ({ spaceId }) => spaceId);
  const extrasByHouseholdId = Map.groupBy(extras, ({ householdId }) => householdId);
  const replacedExtras = new Set<FeeExtra | undefined>();

  return rows.flatMap((row) => {
    // A start in the past keeps the invoiced months from being billed again.
    const { id: spaceId, rowNumber, apartmentNumber, startsOn = addDays(today, -1) } = row;
    if (apartmentNumber === undefined) {
      return [];
    }
    const householdId = getHouseholdId(rowNumber, apartmentNumber);
    const overlappingContracts = (contractsBySpaceId.get(spaceId) ?? []).filter(
      (contract) =>
        contract.endsOn === null ||
        (contract.endsOn > startsOn && contract.endsOn > contract.startsOn),
    );
    if (overlappingContracts.some((contract) => contract.householdId === householdId)) {
      return [];
    }
    if (overlappingContracts.length > 0) {
      throw new ApiError('ROW_SPACE_TAKEN', { rowNumber });
    }
    const extra = extrasByHouseholdId
      .get(householdId)
      ?.find(
        (candidate) =>
          !replacedExtras.has(candidate) && isExtraForSpace(candidate.description, row),
      );
    replacedExtras.add(extra);
    return [
      {
        id: randomUUID(),
        associationId,
        spaceId,
        householdId,
        startsOn,
        replacedItemId: extra?.id ?? null,
      },
    ];
  });
}

interface ImportPlan {
  newSpaces: Insertable<DB['spaces']>[];
  priceChanges: { space: Selectable<DB['spaces']>; monthlyPriceOre: number }[];
  contracts: NewContract[];
}

async function planImport(
  database: Database,
  actor: MemberActor,
  fileRows: SpaceFileRow[],
  extras: FeeExtra[],
): Promise<ImportPlan> {
  const { associationId } = actor;
  const storedSpaces = await database
    .selectFrom('spaces')
    .selectAll()
    .where('associationId', '=', associationId)
    .execute();
  const spacesByKey = new Map(storedSpaces.map((space) => [getSpaceKey(space), space]));
  const rows = fileRows.map((row) => {
    const space = spacesByKey.get(getSpaceKey(row));
    return { ...row, space, id: space?.id ?? randomUUID() };
  });
  return {
    newSpaces: rows
      .filter(({ space }) => space === undefined)
      .map(({ id, type, spaceNumber, monthlyPriceOre }) => ({
        id,
        associationId,
        type,
        spaceNumber,
        monthlyPriceOre,
      })),
    priceChanges: rows.flatMap(({ space, monthlyPriceOre }) =>
      space === undefined || space.monthlyPriceOre === monthlyPriceOre
        ? []
        : [{ space, monthlyPriceOre }],
    ),
    contracts: await planContracts(database, actor, rows, extras),
  };
}

async function savePlan(
  transaction: Transaction,
  dependencies: Dependencies,
  day: AssociationDay,
  { newSpaces, priceChanges, contracts }: ImportPlan,
): Promise<void> {
  for (const batch of splitIntoBatches(newSpaces)) {
    await transaction.insertInto('spaces').values(batch).execute();
  }
  for (const { space, monthlyPriceOre } of priceChanges) {
    const fields = spaceFieldsSchema.parse({ ...space, monthlyPriceOre });
    await saveSpaceFields(transaction, dependencies, day, space, fields);
  }
  const heldSpaceIds = new Set(contracts.map(({ spaceId }) => spaceId));
  const offers = await selectOffers(transaction, day).where('status', '=', 'pending').execute();
  const obsoleteOffers = offers.filter(({ spaceId }) => heldSpaceIds.has(spaceId));
  await closeOffers(transaction, dependencies, obsoleteOffers, 'withdrawn');
  await insertContracts(transaction, day, contracts);
}

/** It makes no offer at once, so that the board can import the queues first. */
export async function importSpaces(
  dependencies: Dependencies,
  actor: MemberActor,
  { mode, ...file }: SpreadsheetImport,
): Promise<EndpointResult<typeof importSpacesEndpoint>> {
  const { database, clock } = dependencies;
  const { associationId } = actor;
  const { rows, report } = await readSpaceFileInWorker(file);
  if (rows.length > MAX_SPACE_ROW_COUNT) {
    throw new ApiError('SPREADSHEET_TOO_MANY_ROWS', { maxRowCount: MAX_SPACE_ROW_COUNT });
  }

  return database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    const extras = await selectFeeExtras(transaction, actor).execute();
    const plan = await planImport(transaction, actor, rows, extras);
    const { newSpaces, priceChanges, contracts } = plan;
    const changeCount = newSpaces.length + priceChanges.length + contracts.length;
    if (mode === 'save' && changeCount > 0) {
      await savePlan(transaction, dependencies, actor, plan);
      await recordAuditEvent(transaction, clock, actor, 'spaces_imported', String(changeCount));
      await publishChange(transaction, { associationId, topic: 'spaces' });
    }

    const replacedIds = new Set(contracts.flatMap(({ replacedItemId }) => replacedItemId ?? []));
    return {
      ...report,
      changeCount,
      newSpaceCount: newSpaces.length,
      newHolderCount: contracts.length,
      changedPriceCount: priceChanges.length,
      convertedExtraCount: replacedIds.size,
      remainingExtras: extras
        .filter(
          ({ id, description }) => !replacedIds.has(id) && findSpaceType(description) !== undefined,
        )
        .slice(0, MAX_LISTED_ROW_COUNT),
    };
  });
}

export async function importSpaceQueue(
  dependencies: Dependencies,
  actor: MemberActor,
  { mode, ...file }: SpreadsheetImport,
): Promise<EndpointResult<typeof importSpaceQueueEndpoint>> {
  const { associationId } = actor;
  const { rows, report } = await readQueueFileInWorker(file);
  const getHouseholdId = await loadHouseholdIds(dependencies.database, actor);
  const storedEntries = await selectQueuePositions(dependencies.database, associationId).execute();
  const getKey = ({ householdId, type, joinedOn }: QueueMember & { joinedOn: string }): string =>
    [householdId, type, joinedOn].join();
  const storedKeys = new Set(storedEntries.map(getKey));
  const entries = rows
    .map((row) => ({ ...row, householdId: getHouseholdId(row.rowNumber, row.apartmentNumber) }))
    .filter((entry) => !storedKeys.has(getKey(entry)));

  if (mode === 'save' && entries.length > 0) {
    await changeSpaces(dependencies, actor, async (transaction) => {
      await saveQueueEntries(transaction, associationId, entries);
      await recordAuditEvent(
        transaction,
        dependencies.clock,
        actor,
        'space_queue_imported',
        String(entries.length),
      );
    });
  }
  return { ...report, changeCount: entries.length };
}
