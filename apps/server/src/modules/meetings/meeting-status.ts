import { ApiError } from '@brf/contract/errors';
import type { MeetingStatus } from '@brf/contract/modules/meetings';
import type { VotingList } from '@brf/contract/modules/meetings/attendance';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { selectMeetings, type MeetingRow } from './read-meetings.ts';

const NEXT_STATUSES: Record<MeetingStatus, MeetingStatus[]> = {
  planned: ['notice_sent', 'cancelled'],
  // A withdrawn notice returns the meeting to `planned`.
  notice_sent: ['planned', 'finished', 'cancelled'],
  finished: [],
  cancelled: [],
};

/** Runs `applyChange` under the lock on the meeting's row, which serialises every write to a meeting. */
export function changeMeeting(
  { database }: Dependencies,
  actor: MemberActor,
  meetingId: string,
  applyChange: (transaction: Transaction, meeting: MeetingRow) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const meeting = await selectMeetings(transaction, actor)
      .where('id', '=', meetingId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { meetingId }));
    await applyChange(transaction, meeting);
  });
}

/** `recordId` is an agenda item or a file that was corrected or removed. */
export function publishMeetingChange(
  transaction: Transaction,
  associationId: string,
  recordId?: string,
): Promise<void> {
  return publishChange(transaction, { associationId, topic: 'meetings', recordId });
}

export function assertMeetingStatus(
  { status }: MeetingRow,
  ...allowedStatuses: MeetingStatus[]
): void {
  if (!allowedStatuses.includes(status)) {
    throw new ApiError('MEETING_STATUS_CONFLICT', { status });
  }
}

export function assertMeetingStarted({ date }: MeetingRow, today: string): void {
  if (today < date) {
    throw new ApiError('MEETING_NOT_STARTED', { date });
  }
}

/** `finished` requires `finalVotingList`. */
export async function saveMeetingStatus(
  transaction: Transaction,
  meeting: MeetingRow,
  status: MeetingStatus,
  finalVotingList?: VotingList,
): Promise<void> {
  if (!NEXT_STATUSES[meeting.status].includes(status)) {
    throw new ApiError('MEETING_STATUS_CONFLICT', { status: meeting.status });
  }
  await transaction
    .updateTable('meetings')
    .set({ status, finalVotingList: finalVotingList && JSON.stringify(finalVotingList) })
    .where('id', '=', meeting.id)
    .execute();
  await publishMeetingChange(transaction, meeting.associationId);
}
