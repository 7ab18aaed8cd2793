import { ApiError } from '@brf/contract/errors';
import type {
  createFaultEntryEndpoint,
  downloadFaultEntryFileEndpoint,
  listFaultEntriesEndpoint,
  removeFaultEntryEndpoint,
} from '@brf/contract/modules/faults/timeline';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { deleteNotifications } from '../../../core/notifications/notification-sources.ts';
import {
  listTimelineEntries,
  openTimelineFile,
  type TimelineAccess,
  type TimelineEntryRow,
} from '../../../core/timelines/read-timelines.ts';
import {
  addTimelineText,
  isRepeatedTimelineText,
  removeTimelineText,
} from '../../../core/timelines/write-timelines.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { recordAttempt } from '../../../infrastructure/attempt-limits.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import { enqueueContractorMail } from '../contractors/contractor-mail.ts';
import { changeFaultStatus } from '../handling/fault-status.ts';
import { notifyOfMessage, notifyOfNote } from '../notifications.ts';
import { getFault, getFaultForUpdate, type FaultRow } from '../read-faults.ts';
import { createMemberChange, getWritableTimeline, updateFault } from './fault-changes.ts';

const FAULT_ENTRIES_PER_USER = { name: 'fault-entries', maxCountPerHour: 120 };

function getTimelineAccess({ timelineId, isStaffView }: FaultRow): TimelineAccess {
  return { timelineId, includesNotes: isStaffView };
}

export async function listFaultEntries(
  { database }: Dependencies,
  actor: MemberActor,
  { faultId, cursor }: ParsedInput<typeof listFaultEntriesEndpoint>,
): Promise<Page<TimelineEntryRow>> {
  const fault = await getFault(database, actor, faultId);
  return listTimelineEntries(database, actor, getTimelineAccess(fault), cursor);
}

export async function downloadFaultEntryFile(
  dependencies: Dependencies,
  actor: MemberActor,
  { faultId, ...file }: ParsedInput<typeof downloadFaultEntryFileEndpoint>,
): Promise<FileResponse> {
  const fault = await getFault(dependencies.database, actor, faultId);
  return openTimelineFile(dependencies, actor, getTimelineAccess(fault), file);
}

export async function createFaultEntry(
  dependencies: Dependencies,
  actor: MemberActor,
  { faultId, ...text }: ParsedInput<typeof createFaultEntryEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  await recordAttempt(dependencies, FAULT_ENTRIES_PER_USER, actor.userId);
  await database.transaction().execute(async (transaction) => {
    const fault = await getFaultForUpdate(transaction, actor, faultId);
    if (await isRepeatedTimelineText(transaction, actor, getTimelineAccess(fault), text)) {
      return;
    }
    if (text.kind === 'message' && fault.status === 'closed') {
      throw new ApiError('FAULT_CLOSED', { faultId });
    }

    const change = createMemberChange(transaction, dependencies, actor, fault);
    await addTimelineText(transaction, clock.now(), actor, getWritableTimeline(change), text);
    if (text.kind === 'note') {
      await notifyOfNote(change, text.id);
      return;
    }
    await updateFault(change);
    if (fault.status === 'resolved' && !fault.isStaffView) {
      await changeFaultStatus(change, 'new');
    } else {
      await enqueueContractorMail(change, 'message');
    }
    await notifyOfMessage(change, text.id);
  });
}

export async function removeFaultEntry(
  dependencies: Dependencies,
  actor: MemberActor,
  { faultId, entryId }: ParsedInput<typeof removeFaultEntryEndpoint>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const fault = await getFaultForUpdate(transaction, actor, faultId);
    const change = createMemberChange(transaction, dependencies, actor, fault);
    await removeTimelineText(transaction, actor, getWritableTimeline(change), entryId);
    await deleteNotifications(transaction, entryId);
  });
}
