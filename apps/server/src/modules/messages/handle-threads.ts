import { ApiError } from '@brf/contract/errors';
import type {
  assignThreadEndpoint,
  setThreadStatusEndpoint,
  ThreadEventType,
} from '@brf/contract/modules/messages';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { EndedHousehold } from '../../core/households/household-succession.ts';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import {
  deduplicateHandlers,
  listImpartialHandlers,
  type CaseHandler,
} from '../../core/timelines/case-handlers.ts';
import { addTimelineEvent } from '../../core/timelines/write-timelines.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChangeToAudiences } from '../../infrastructure/realtime/publish.ts';
import { createHandlerNotification } from './notifications.ts';
import {
  getMessageThread,
  getMessageThreadForUpdate,
  type MessageThreadRow,
} from './read-threads.ts';
import {
  assertHouseholdRemains,
  getWritableTimeline,
  saveThreadStatus,
} from './thread-timeline.ts';

function assertBoardView({ id, isBoardView }: MessageThreadRow): void {
  if (!isBoardView) {
    throw new ApiError('THREAD_HOUSEHOLD_IS_OWN', { threadId: id });
  }
}

export async function setThreadStatus(
  { database, clock }: Dependencies,
  actor: MemberActor,
  { threadId, status }: ParsedInput<typeof setThreadStatusEndpoint>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const thread = await getMessageThreadForUpdate(transaction, actor, threadId);
    assertBoardView(thread);
    if (status === 'open') {
      assertHouseholdRemains(thread);
    }
    await saveThreadStatus(transaction, clock.now(), actor, thread, status);
  });
}

export async function listThreadAssignees(
  { database }: Dependencies,
  actor: MemberActor,
  threadId: string,
): Promise<CaseHandler[]> {
  const thread = await getMessageThread(database, actor, threadId);
  const handlers = await listImpartialHandlers(
    database,
    actor,
    'handle_messages',
    thread.householdId,
  );
  return deduplicateHandlers(handlers);
}

export async function assignThread(
  dependencies: Dependencies,
  actor: MemberActor,
  { threadId, assigneeMembershipId }: ParsedInput<typeof assignThreadEndpoint>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const thread = await getMessageThreadForUpdate(transaction, actor, threadId);
    assertBoardView(thread);
    const handlers = await listImpartialHandlers(
      transaction,
      actor,
      'handle_messages',
      thread.householdId,
    );
    if (assigneeMembershipId !== null && !handlers.some(({ id }) => id === assigneeMembershipId)) {
      throw new ApiError('NOT_FOUND', { assigneeMembershipId });
    }

    await transaction
      .updateTable('messageThreads')
      .set({ assigneeMembershipId })
      .where('id', '=', threadId)
      .execute();
    if (assigneeMembershipId !== null && assigneeMembershipId !== thread.assigneeMembershipId) {
      await sendNotifications(transaction, dependencies, [
        createHandlerNotification(actor, thread, [assigneeMembershipId], 'assignmentTitle'),
      ]);
    }
    await publishChangeToAudiences(
      transaction,
      handlers.map(({ id }) => ({ membershipId: id })),
      { topic: 'messages' },
    );
  });
}

export async function closeHouseholdThreads(
  transaction: Transaction,
  { clock }: Dependencies,
  household: EndedHousehold,
): Promise<void> {
  const threads = await transaction
    .updateTable('messageThreads')
    .set({ status: 'closed', waitingSince: null })
    .where('householdId', '=', household.id)
    .where('status', '=', 'open')
    .returning(['householdId', 'timelineId'])
    .execute();
  for (const thread of threads) {
    const timeline = await getWritableTimeline(transaction, household, {
      ...thread,
      isBoardView: true,
    });
    await addTimelineEvent(transaction, clock.now(), timeline, {
      authorMembershipId: null,
      eventType: 'household_ended' satisfies ThreadEventType,
      eventValue: null,
    });
  }
}
