import { randomUUID } from 'node:crypto';
import type { fileMinutesEndpoint } from '@brf/contract/modules/meetings';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import { fileDocument, withdrawDocument } from '../../../core/binder/save-documents.ts';
import { deleteDeliveries } from '../../../core/delivery/deliver-notices.ts';
import { createPlainContent } from '../../../core/delivery/notice.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { formatMeetingTitle } from '../describe-meeting.ts';
import { assertMeetingStatus, changeMeeting, publishMeetingChange } from '../meeting-status.ts';
import { deliverMeetingNotice, getMeetingAudience } from '../notices/owner-notices.ts';
import { findMinutesFile } from '../read-meetings.ts';
import { meetingsTranslations } from '../translations.ts';

export function fileMinutes(
  dependencies: Dependencies,
  actor: MemberActor,
  { meetingId, fileId }: ParsedInput<typeof fileMinutesEndpoint>,
): Promise<void> {
  const { clock } = dependencies;
  const { associationId } = actor;
  return changeMeeting(dependencies, actor, meetingId, async (transaction, meeting) => {
    assertMeetingStatus(meeting, 'finished');
    if ((await findMinutesFile(transaction, meeting))?.id === fileId) {
      return;
    }
    if (meeting.minutesDocumentId !== null) {
      await withdrawDocument(transaction, associationId, meeting.minutesDocumentId);
    }

    const minutesDocumentId = randomUUID();
    await fileDocument(transaction, clock, actor, {
      id: minutesDocumentId,
      fileId,
      title: formatMeetingTitle(meeting, 'sv'),
      folder: meetingsTranslations.sv.minutes,
      binder: 'association',
    });
    await transaction
      .updateTable('meetings')
      .set({ minutesDocumentId })
      .where('id', '=', meetingId)
      .execute();

    const { householdIds, to } = (await getMeetingAudience(transaction, actor)).addressees;
    await deleteDeliveries(transaction, { associationId, sourceId: meetingId });
    await deliverMeetingNotice(transaction, dependencies, meeting, {
      ...createPlainContent((language) => ({
        title: meetingsTranslations[language].minutesReady,
        body: formatMeetingTitle(meeting, language),
      })),
      attachmentIds: [fileId],
      // It is not a formal notice, so it needs no consent.
      addressees: { householdIds, to },
      sourceId: meetingId,
    });
    await recordAuditEvent(transaction, clock, actor, 'meeting_minutes_filed', meeting.date);
    await publishMeetingChange(transaction, associationId);
  });
}
