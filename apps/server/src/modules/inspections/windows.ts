import { ApiError } from '@brf/contract/errors';
import type { VisitPeriod, WindowFields } from '@brf/contract/modules/inspections';
import type { Expression, SelectQueryBuilder } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { replaceNotices } from '../../core/delivery/deliver-notices.ts';
import { selectEntranceApartments } from '../../core/households/apartments/entrances.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { askHouseholds, NO_ANSWER, updateRequests, withdrawRequests } from './ask-households.ts';
import { createNarrowedNotice, createQuestionNotice, hasRequest } from './notices.ts';
import { listWindows, type WindowRow } from './read-rounds.ts';
import { lockRound, type RoundDay } from './rounds.ts';
import { selectVisits } from './visits.ts';

export function isSamePeriod(first: VisitPeriod, second: VisitPeriod): boolean {
  return (
    first.date === second.date &&
    first.startTime === second.startTime &&
    first.endTime === second.endTime
  );
}

function isWithinPeriod(inner: VisitPeriod, outer: VisitPeriod): boolean {
  return (
    inner.date === outer.date &&
    inner.startTime >= outer.startTime &&
    inner.endTime <= outer.endTime
  );
}

function assertNotPast({ date }: VisitPeriod, today: string): void {
  if (date < today) {
    throw new ApiError('INSPECTION_DATE_PASSED', { date });
  }
}

/** Null stands for every apartment. A revisit gets the missed apartments that no other revisit has. */
async function listEligibleApartmentIds(
  transaction: Transaction,
  day: AssociationDay,
  previousRoundId: string | null,
): Promise<string[] | null> {
  if (previousRoundId === null) {
    return null;
  }
  await lockRound(transaction, day.associationId, previousRoundId);
  const visits = await selectVisits(transaction, day)
    .where((builder) =>
      builder.and({ roundId: previousRoundId, isMissed: true, isInRevisit: false }),
    )
    .execute();
  return visits.map(({ apartmentId }) => apartmentId);
}

/** Selects a visit for each apartment in an entrance whose day has not passed. */
function selectPossibleVisits(
  transaction: Transaction,
  { associationId, roundId, today }: RoundDay,
): SelectQueryBuilder<DB, 'entrances' | 'apartments' | 'inspectionWindows', object> {
  return selectEntranceApartments(transaction, associationId)
    .innerJoin('inspectionWindows', 'inspectionWindows.entranceId', 'entrances.id')
    .select(['apartments.associationId', 'roundId', 'inspectionWindows.id', 'apartments.id'])
    .where('roundId', '=', roundId)
    .where('date', '>=', today);
}

/** Skips an apartment that is in the round already, also under an address that was corrected later. */
async function insertVisits(transaction: Transaction, visits: Expression<object>): Promise<void> {
  await transaction
    .insertInto('inspectionVisits')
    .columns(['associationId', 'roundId', 'windowId', 'apartmentId'])
    .expression(visits)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Adds the apartments that were registered after their entrance was added to the locked round. */
export function addNewApartments(transaction: Transaction, day: RoundDay): Promise<void> {
  return insertVisits(transaction, selectPossibleVisits(transaction, day));
}

async function addWindow(
  transaction: Transaction,
  day: RoundDay,
  window: WindowFields,
  eligibleIds: string[] | null,
): Promise<void> {
  const { associationId, roundId, today } = day;
  const { entranceId } = window;
  const apartments = await selectEntranceApartments(transaction, associationId)
    .select('apartments.id')
    .where('entrances.id', '=', entranceId)
    .execute();
  if (apartments.length === 0) {
    throw new ApiError('NOT_FOUND', { entranceId });
  }
  assertNotPast(window, today);
  const apartmentIds = apartments
    .map(({ id }) => id)
    .filter((id) => eligibleIds?.includes(id) ?? true);
  if (apartmentIds.length === 0) {
    throw new ApiError('INSPECTION_NO_APARTMENTS', { entranceId });
  }

  await transaction
    .insertInto('inspectionWindows')
    .values({ ...window, associationId, roundId })
    .execute();
  await insertVisits(
    transaction,
    selectPossibleVisits(transaction, day).where('apartments.id', '=', matchAnyId(apartmentIds)),
  );
}

async function removeWindow(
  transaction: Transaction,
  dependencies: Dependencies,
  day: RoundDay,
  window: WindowRow,
): Promise<void> {
  const visits = await selectVisits(transaction, day).where('windowId', '=', window.id).execute();
  if (visits.some(({ result, faultId }) => result !== null || faultId !== null)) {
    throw new ApiError('INSPECTION_ENTRANCE_HAS_RESULTS', { streetAddress: window.streetAddress });
  }
  await withdrawRequests(transaction, dependencies, day, visits);
  await transaction.deleteFrom('inspectionVisits').where('windowId', '=', window.id).execute();
  await transaction.deleteFrom('inspectionWindows').where('id', '=', window.id).execute();
}

/** The apartments that have been inspected are not affected. */
async function moveWindow(
  transaction: Transaction,
  dependencies: Dependencies,
  day: RoundDay,
  window: WindowRow,
  period: VisitPeriod,
): Promise<void> {
  assertNotPast(period, day.today);
  await transaction
    .updateTable('inspectionWindows')
    .set(period)
    .where('id', '=', window.id)
    .execute();
  const visits = await selectVisits(transaction, day)
    .where((builder) => builder.and({ windowId: window.id, isInspected: false }))
    .execute();
  const visitsWithRequest = visits.filter(hasRequest);

  const keepsAnswers = isWithinPeriod(period, window);
  if (!keepsAnswers) {
    await updateRequests(transaction, visitsWithRequest, {
      ...NO_ANSWER,
      notifiedOn: day.today,
      isReminded: false,
    });
    await transaction
      .updateTable('inspectionVisits')
      .set({ result: null, resultOn: null, resultHouseholdId: null })
      .where((builder) => builder.and({ windowId: window.id, result: 'no_access' }))
      .execute();
  }
  const notices = visitsWithRequest.map((visit) =>
    keepsAnswers && visit.answer !== null
      ? createNarrowedNotice(visit)
      : createQuestionNotice(visit, 'moved'),
  );
  await replaceNotices(transaction, dependencies, day.associationId, notices);
}

/** Makes `windows` the locked round's windows, and notifies the households that this affects. */
export async function saveWindows(
  transaction: Transaction,
  dependencies: Dependencies,
  day: RoundDay,
  { windows, previousRoundId }: { windows: WindowFields[]; previousRoundId: string | null },
): Promise<void> {
  const storedWindows = await listWindows(transaction, day.roundId);
  for (const storedWindow of storedWindows) {
    const window = windows.find(({ entranceId }) => entranceId === storedWindow.entranceId);
    if (window === undefined) {
      await removeWindow(transaction, dependencies, day, storedWindow);
    } else if (!isSamePeriod(window, storedWindow)) {
      await moveWindow(transaction, dependencies, day, storedWindow, window);
    }
  }

  const storedEntranceIds = new Set(storedWindows.map(({ entranceId }) => entranceId));
  const eligibleIds = await listEligibleApartmentIds(transaction, day, previousRoundId);
  for (const window of windows.filter(({ entranceId }) => !storedEntranceIds.has(entranceId))) {
    await addWindow(transaction, day, window, eligibleIds);
  }
  await askHouseholds(transaction, dependencies, day);
}
