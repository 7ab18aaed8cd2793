import { ApiError } from '@brf/contract/errors';
import type { ApplicationEventType, ApplicationStatus } from '@brf/contract/modules/applications';
import type { Updateable } from 'kysely';
import type { AssociationDay } from '../../../core/associations/local-date.ts';
import { getCaseAudiences } from '../../../core/timelines/case-handlers.ts';
import type { TimelineAccess } from '../../../core/timelines/read-timelines.ts';
import {
  addTimelineEvent,
  type WritableTimeline,
} from '../../../core/timelines/write-timelines.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { ApplicationRow } from './read-applications.ts';

/** A decision returns to `submitted` when the board revokes it. */
const NEXT_STATUSES: Record<ApplicationStatus, ApplicationStatus[]> = {
  submitted: ['needs_information', 'approved', 'refused', 'withdrawn'],
  needs_information: ['submitted', 'approved', 'refused', 'withdrawn'],
  approved: ['submitted'],
  refused: ['submitted'],
  withdrawn: [],
};

type ApplicationReference = Pick<
  ApplicationRow,
  'id' | 'associationId' | 'householdId' | 'timelineId' | 'status' | 'isBoardView'
>;

/** The member who acts, or null for a move-out. */
type Author = AssociationDay & { membershipId: string | null };

export function getApplicationAccess({
  timelineId,
  isBoardView,
}: ApplicationReference): TimelineAccess {
  return { timelineId, includesNotes: isBoardView };
}

export async function getApplicationTimeline(
  database: Database,
  day: AssociationDay,
  application: ApplicationReference,
): Promise<WritableTimeline> {
  return {
    ...getApplicationAccess(application),
    ...(await getCaseAudiences(database, day, 'manage_registers', application.householdId)),
    associationId: application.associationId,
    topic: 'applications',
  };
}

export async function addApplicationEvent(
  transaction: Transaction,
  clock: Clock,
  author: Author,
  application: ApplicationReference,
  event: { eventType: ApplicationEventType; eventValue: string },
): Promise<void> {
  const timeline = await getApplicationTimeline(transaction, author, application);
  await addTimelineEvent(transaction, clock.now(), timeline, {
    ...event,
    authorMembershipId: author.membershipId,
  });
}

export function assertNextStatus(
  { id, status }: ApplicationReference,
  nextStatus: ApplicationStatus,
): void {
  if (!NEXT_STATUSES[status].includes(nextStatus)) {
    throw new ApiError('APPLICATION_STATUS_CONFLICT', { applicationId: id, status });
  }
}

/** The caller has locked `application`. */
export async function saveApplicationStatus(
  transaction: Transaction,
  clock: Clock,
  author: Author,
  application: ApplicationReference,
  changes: Updateable<DB['applications']> & { status: ApplicationStatus },
): Promise<void> {
  assertNextStatus(application, changes.status);
  await transaction
    .updateTable('applications')
    .set({ ...changes, waitingSince: clock.now() })
    .where('id', '=', application.id)
    .execute();
  await addApplicationEvent(transaction, clock, author, application, {
    eventType: 'status',
    eventValue: changes.status,
  });
}
