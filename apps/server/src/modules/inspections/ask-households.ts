import { addDays } from '@brf/contract/values/dates';
import { sql, type Updateable } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import {
  deleteDeliveriesOfSources,
  deliverNotices,
  replaceNotices,
} from '../../core/delivery/deliver-notices.ts';
import { hasMovedOut } from '../../core/households/occupancy.ts';
import type { Dependencies } from '../../dependencies.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import {
  createCancelledNotice,
  createQuestionNotice,
  hasRequest,
  type VisitWithRequest,
} from './notices.ts';
import type { RoundDay } from './rounds.ts';
import { selectVisits, type VisitRow } from './visits.ts';

const REMINDER_DAY_COUNT = 2;

/** It keeps `membershipId`, so that the board cannot record a consent by first changing the window. */
export const NO_ANSWER = { answer: null, note: '', isRecordedByBoard: false };

export function listExpectedVisits(database: Database, day: RoundDay): Promise<VisitRow[]> {
  return selectVisits(database, day)
    .where('roundId', '=', day.roundId)
    .where('canAnswer', '=', true)
    .execute();
}

export async function updateRequests(
  transaction: Transaction,
  visits: VisitWithRequest[],
  fields: Updateable<DB['inspectionRequests']>,
): Promise<void> {
  await transaction
    .updateTable('inspectionRequests')
    .set(fields)
    .where('id', '=', matchAnyId(visits.map(({ requestId }) => requestId)))
    .execute();
}

/** Deletes the requests with their answers, and notifies the households that still live in the association. */
export async function withdrawRequests(
  transaction: Transaction,
  dependencies: Dependencies,
  { associationId, today }: AssociationDay,
  visits: VisitRow[],
  retainedRequestIds: string[] = [],
): Promise<void> {
  const requests = await transaction
    .deleteFrom('inspectionRequests')
    .where('visitId', '=', matchAnyId(visits.map(({ id }) => id)))
    .where((builder) => builder.not(builder('id', '=', matchAnyId(retainedRequestIds))))
    .returning(['id', 'visitId', 'householdId'])
    .returning(hasMovedOut(sql.ref('inspectionRequests.householdId'), today).as('hasMovedOut'))
    .execute();
  if (requests.length === 0) {
    return;
  }
  await deleteDeliveriesOfSources(
    transaction,
    associationId,
    requests.map(({ id }) => id),
  );
  const residentRequests = Map.groupBy(
    requests.filter((request) => !request.hasMovedOut),
    ({ visitId }) => visitId,
  );
  const notices = visits.flatMap((visit) =>
    (residentRequests.get(visit.id) ?? []).map((request) => createCancelledNotice(visit, request)),
  );
  await deliverNotices(transaction, dependencies, notices);
}

/** Asks each household that lives there on its visit's day and has not been asked. The caller has locked the round. */
export async function askHouseholds(
  transaction: Transaction,
  dependencies: Dependencies,
  day: RoundDay,
): Promise<void> {
  const { associationId, today } = day;
  const visits = await listExpectedVisits(transaction, day);
  const currentRequestIds = visits.filter(hasRequest).map(({ requestId }) => requestId);
  await withdrawRequests(transaction, dependencies, day, visits, currentRequestIds);

  const newRequests = visits.flatMap(({ id, householdId, requestId }) =>
    householdId !== null && requestId === null ? [{ associationId, visitId: id, householdId }] : [],
  );
  for (const batch of splitIntoBatches(newRequests)) {
    await transaction.insertInto('inspectionRequests').values(batch).execute();
  }

  const unnotifiedVisits = (await listExpectedVisits(transaction, day))
    .filter(hasRequest)
    .filter(({ notifiedOn }) => notifiedOn === null);
  if (unnotifiedVisits.length === 0) {
    return;
  }
  await updateRequests(transaction, unnotifiedVisits, { notifiedOn: today, isReminded: false });
  const notices = unnotifiedVisits.map((visit) => createQuestionNotice(visit, 'first'));
  await replaceNotices(transaction, dependencies, associationId, notices);
  await publishChange(transaction, { associationId, topic: 'inspections' });
}

/** Reminds once, but not on the day that the household was asked. The caller has locked the round. */
export async function remindHouseholds(
  transaction: Transaction,
  dependencies: Dependencies,
  day: RoundDay,
): Promise<void> {
  const visits = await selectVisits(transaction, day)
    .where((builder) => builder.and({ roundId: day.roundId, canAnswer: true, isReminded: false }))
    .where('answer', 'is', null)
    .where('result', 'is', null)
    .where('notifiedOn', '<', day.today)
    .where('date', '<=', addDays(day.today, REMINDER_DAY_COUNT))
    .execute();
  const visitsWithRequest = visits.filter(hasRequest);
  await updateRequests(transaction, visitsWithRequest, { isReminded: true });
  const notices = visitsWithRequest.map((visit) => createQuestionNotice(visit, 'reminder'));
  await replaceNotices(transaction, dependencies, day.associationId, notices);
}
