import type { TimelineText } from '@brf/contract/core/timelines';
import type {
  createThreadEntryEndpoint,
  downloadThreadFileEndpoint,
  listThreadEntriesEndpoint,
  removeThreadEntryEndpoint,
} from '@brf/contract/modules/messages';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { deleteDeliveries } from '../../core/delivery/deliver-notices.ts';
import { deleteNotifications } from '../../core/notifications/notification-sources.ts';
import {
  listTimelineEntries,
  openTimelineFile,
  type TimelineEntryRow,
} from '../../core/timelines/read-timelines.ts';
import {
  addTimelineText,
  isRepeatedTimelineText,
  removeTimelineText,
} from '../../core/timelines/write-timelines.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import { deliverMessageToHousehold, notifyBoardOfMessage } from './notifications.ts';
import {
  getMessageThread,
  getMessageThreadForUpdate,
  type MessageThreadRow,
} from './read-threads.ts';
import {
  assertHouseholdRemains,
  getTimelineAccess,
  getWritableTimeline,
  saveThreadStatus,
} from './thread-timeline.ts';

export const THREAD_ENTRIES_PER_USER = { name: 'thread-entries', maxCountPerHour: 120 };

export async function listThreadEntries(
  { database }: Dependencies,
  actor: MemberActor,
  { threadId, cursor }: ParsedInput<typeof listThreadEntriesEndpoint>,
): Promise<Page<TimelineEntryRow>> {
  const thread = await getMessageThread(database, actor, threadId);
  return listTimelineEntries(database, actor, getTimelineAccess(thread), cursor);
}

export async function downloadThreadFile(
  dependencies: Dependencies,
  actor: MemberActor,
  { threadId, ...file }: ParsedInput<typeof downloadThreadFileEndpoint>,
): Promise<FileResponse> {
  const thread = await getMessageThread(dependencies.database, actor, threadId);
  return openTimelineFile(dependencies, actor, getTimelineAccess(thread), file);
}

/** A message also reopens the locked `thread` and notifies the other side. */
export async function addThreadText(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  thread: MessageThreadRow,
  text: TimelineText,
): Promise<void> {
  const now = dependencies.clock.now();
  const timeline = await getWritableTimeline(transaction, actor, thread);
  if (text.kind === 'note') {
    await addTimelineText(transaction, now, actor, timeline, text);
    return;
  }

  assertHouseholdRemains(thread);
  await saveThreadStatus(transaction, now, actor, thread, 'open');
  await addTimelineText(transaction, now, actor, timeline, text);
  await transaction
    .updateTable('messageThreads')
    .set({ waitingSince: thread.isBoardView ? null : (thread.waitingSince ?? now) })
    .where('id', '=', thread.id)
    .execute();
  const notifyOtherSide = thread.isBoardView ? deliverMessageToHousehold : notifyBoardOfMessage;
  await notifyOtherSide(transaction, dependencies, actor, thread, text);
}

export async function createThreadEntry(
  dependencies: Dependencies,
  actor: MemberActor,
  { threadId, ...text }: ParsedInput<typeof createThreadEntryEndpoint>,
): Promise<void> {
  await recordAttempt(dependencies, THREAD_ENTRIES_PER_USER, actor.userId);
  await dependencies.database.transaction().execute(async (transaction) => {
    const thread = await getMessageThreadForUpdate(transaction, actor, threadId);
    if (!(await isRepeatedTimelineText(transaction, actor, getTimelineAccess(thread), text))) {
      await addThreadText(transaction, dependencies, actor, thread, text);
    }
  });
}

export async function removeThreadEntry(
  { database }: Dependencies,
  actor: MemberActor,
  { threadId, entryId }: ParsedInput<typeof removeThreadEntryEndpoint>,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const thread = await getMessageThreadForUpdate(transaction, actor, threadId);
    const timeline = await getWritableTimeline(transaction, actor, thread);
    await removeTimelineText(transaction, actor, timeline, entryId);
    await deleteNotifications(transaction, entryId);
    await deleteDeliveries(transaction, { associationId: actor.associationId, sourceId: entryId });
  });
}
