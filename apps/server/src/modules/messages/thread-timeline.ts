import { ApiError } from '@brf/contract/errors';
import type { ThreadEventType, ThreadStatus } from '@brf/contract/modules/messages';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { getCaseAudiences } from '../../core/timelines/case-handlers.ts';
import type { TimelineAccess } from '../../core/timelines/read-timelines.ts';
import { addTimelineEvent, type WritableTimeline } from '../../core/timelines/write-timelines.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { MessageThreadRow } from './read-threads.ts';

export type ThreadReference = Pick<MessageThreadRow, 'householdId' | 'timelineId' | 'isBoardView'>;

export function getTimelineAccess({ timelineId, isBoardView }: ThreadReference): TimelineAccess {
  return { timelineId, includesNotes: isBoardView };
}

export async function getWritableTimeline(
  database: Database,
  day: AssociationDay,
  thread: ThreadReference,
): Promise<WritableTimeline> {
  return {
    ...getTimelineAccess(thread),
    ...(await getCaseAudiences(database, day, 'handle_messages', thread.householdId)),
    associationId: day.associationId,
    topic: 'messages',
  };
}

/** Does nothing if the locked `thread` already has `status`. */
export async function saveThreadStatus(
  transaction: Transaction,
  now: Date,
  actor: MemberActor,
  thread: MessageThreadRow,
  status: ThreadStatus,
): Promise<void> {
  if (thread.status === status) {
    return;
  }
  await transaction
    .updateTable('messageThreads')
    .set({ status, waitingSince: null })
    .where('id', '=', thread.id)
    .execute();
  await addTimelineEvent(transaction, now, await getWritableTimeline(transaction, actor, thread), {
    authorMembershipId: actor.membershipId,
    eventType: 'status' satisfies ThreadEventType,
    eventValue: status,
  });
}

export function assertHouseholdRemains({ id, hasHouseholdEnded }: MessageThreadRow): void {
  if (hasHouseholdEnded) {
    throw new ApiError('THREAD_HOUSEHOLD_ENDED', { threadId: id });
  }
}
