import { ApiError } from '@brf/contract/errors';
import type { setAnnualReportFiledEndpoint } from '@brf/contract/modules/meetings';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { getVotingList } from '../attendance/voting-list.ts';
import {
  assertMeetingStarted,
  assertMeetingStatus,
  changeMeeting,
  publishMeetingChange,
  saveMeetingStatus,
} from '../meeting-status.ts';

export function finishMeeting(
  dependencies: Dependencies,
  actor: MemberActor,
  meetingId: string,
): Promise<void> {
  return changeMeeting(dependencies, actor, meetingId, async (transaction, meeting) => {
    if (meeting.status === 'finished') {
      return;
    }
    assertMeetingStarted(meeting, actor.today);
    const votingList = await getVotingList(transaction, meeting);
    if (votingList.pendingRulingCount > 0) {
      throw new ApiError('VOTE_RULING_MISSING');
    }
    await saveMeetingStatus(transaction, meeting, 'finished', votingList);
    await recordAuditEvent(
      transaction,
      dependencies.clock,
      actor,
      'meeting_finished',
      meeting.date,
    );
  });
}

export function setAnnualReportFiled(
  dependencies: Dependencies,
  actor: MemberActor,
  { meetingId, isAnnualReportFiled }: ParsedInput<typeof setAnnualReportFiledEndpoint>,
): Promise<void> {
  return changeMeeting(dependencies, actor, meetingId, async (transaction, meeting) => {
    assertMeetingStatus(meeting, 'finished');
    await transaction
      .updateTable('meetings')
      .set({ isAnnualReportFiled })
      .where('id', '=', meetingId)
      .execute();
    await publishMeetingChange(transaction, actor.associationId);
  });
}
