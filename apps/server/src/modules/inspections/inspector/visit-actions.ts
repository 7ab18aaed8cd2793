import { ApiError } from '@brf/contract/errors';
import { doorLink } from '@brf/contract/modules/locks';
import { deleteDeliveriesOfSources } from '../../../core/delivery/deliver-notices.ts';
import { replaceAttachedFiles } from '../../../core/files/files.ts';
import { deleteNotifications } from '../../../core/notifications/notification-sources.ts';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { recordAttempt } from '../../../infrastructure/attempt-limits.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { InspectionResult } from '../../../infrastructure/database/schema.generated.ts';
import { assertRoundOpen, type RoundDay } from '../rounds.ts';
import { inspectionsTranslations } from '../translations.ts';
import {
  getVisit,
  lockVisit,
  publishVisitChange,
  selectVisits,
  type VisitQuery,
  type VisitRow,
} from '../visits.ts';

const ARRIVALS_PER_VISIT = { name: 'inspection-arrivals', maxCountPerHour: 3 };

export interface ResultFields {
  /** Null removes a mistaken result. */
  result: InspectionResult | null;
  remark: string;
  /** The remark's photo. It is a new upload unless the visit has it already. */
  photoId: string | null;
}

export function selectRoundVisits(database: Database, day: RoundDay): VisitQuery {
  return selectVisits(database, day).where('roundId', '=', day.roundId);
}

export function canRecordResult(visit: VisitRow, today: string): boolean {
  return visit.date <= today || visit.result !== null;
}

export function canAnnounceArrival(visit: VisitRow, today: string): boolean {
  return visit.canAnswer && visit.date === today && visit.answer === 'phone_unlock';
}

export function recordResult(
  { database }: Dependencies,
  day: RoundDay,
  visitId: string,
  { result, remark, photoId }: ResultFields,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const visit = await lockVisit(transaction, selectRoundVisits(transaction, day), visitId);
    assertRoundOpen(visit.roundStatus);
    if (!canRecordResult(visit, day.today)) {
      throw new ApiError('INSPECTION_NOT_TODAY', { date: visit.date });
    }

    const visitor = { associationId: day.associationId, membershipId: null };
    await replaceAttachedFiles(transaction, visitor, visit.photo === null ? [] : [visit.photo.id], {
      photoIds: photoId === null ? [] : [photoId],
    });
    // A correction stays with the household whose apartment was inspected.
    const origin = visit.isInspected
      ? { resultOn: visit.resultOn, resultHouseholdId: visit.resultHouseholdId }
      : { resultOn: day.today, resultHouseholdId: visit.householdId };
    await transaction
      .updateTable('inspectionVisits')
      .set({ result, remark, photoId, isResultSent: false })
      .set(result === null ? { resultOn: null, resultHouseholdId: null } : origin)
      .where('id', '=', visitId)
      .execute();
    if (visit.isResultSent) {
      await deleteNotifications(transaction, visitId);
      await deleteDeliveriesOfSources(transaction, day.associationId, [visitId]);
    }
    await publishVisitChange(transaction, visit);
  });
}

/** Only sends a notification. The household opens its door itself, from an approved phone. */
export async function announceArrival(
  dependencies: Dependencies,
  day: RoundDay,
  visitId: string,
): Promise<void> {
  const { database } = dependencies;
  const visit = await getVisit(selectRoundVisits(database, day), visitId);
  const { householdId, title } = visit;
  if (householdId === null || !canAnnounceArrival(visit, day.today)) {
    throw new ApiError('INSPECTION_VISIT_CHANGED', { visitId });
  }
  await recordAttempt(dependencies, ARRIVALS_PER_VISIT, visitId);
  await database.transaction().execute((transaction) =>
    sendNotifications(transaction, dependencies, [
      {
        associationId: day.associationId,
        recipients: { householdId },
        category: 'locks',
        path: doorLink.buildPath({}),
        getText: (language) => inspectionsTranslations[language].formatArrival(title),
      },
    ]),
  );
}
