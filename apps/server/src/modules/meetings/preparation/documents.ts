import { MAX_ATTACHMENT_COUNT } from '@brf/contract/core/files';
import { ApiError } from '@brf/contract/errors';
import type {
  addMeetingDocumentEndpoint,
  deleteMeetingDocumentEndpoint,
} from '@brf/contract/modules/meetings';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { attachFiles, detachFiles } from '../../../core/files/files.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { assertMeetingStatus, changeMeeting, publishMeetingChange } from '../meeting-status.ts';
import { getAgendaItem } from '../read-meetings.ts';

export function addMeetingDocument(
  dependencies: Dependencies,
  actor: MemberActor,
  { meetingId, itemId, fileId }: ParsedInput<typeof addMeetingDocumentEndpoint>,
): Promise<void> {
  const { associationId } = actor;
  return changeMeeting(dependencies, actor, meetingId, async (transaction, meeting) => {
    const { documents } = await getAgendaItem(transaction, meetingId, itemId);
    if (documents.some(({ id }) => id === fileId)) {
      return;
    }
    assertMeetingStatus(meeting, 'planned', 'notice_sent');
    if (documents.length >= MAX_ATTACHMENT_COUNT) {
      throw new ApiError('AGENDA_FULL');
    }
    await attachFiles(transaction, actor, 'document', [fileId]);
    await transaction
      .insertInto('meetingDocuments')
      .values({ associationId, itemId, fileId })
      .execute();
    await publishMeetingChange(transaction, associationId);
  });
}

export function deleteMeetingDocument(
  dependencies: Dependencies,
  actor: MemberActor,
  { meetingId, fileId }: ParsedInput<typeof deleteMeetingDocumentEndpoint>,
): Promise<void> {
  return changeMeeting(dependencies, actor, meetingId, async (transaction, meeting) => {
    assertMeetingStatus(meeting, 'planned', 'notice_sent');
    await transaction
      .deleteFrom('meetingDocuments')
      .where('fileId', '=', fileId)
      .where(
        'itemId',
        'in',
        transaction.selectFrom('meetingItems').select('id').where('meetingId', '=', meetingId),
      )
      .returning('fileId')
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { fileId }));
    await detachFiles(transaction, [fileId]);
    await publishMeetingChange(transaction, actor.associationId, fileId);
  });
}
