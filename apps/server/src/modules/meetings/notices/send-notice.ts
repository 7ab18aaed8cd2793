import { randomUUID } from 'node:crypto';
import { ApiError } from '@brf/contract/errors';
import type { getMeetingNoticesEndpoint } from '@brf/contract/modules/meetings/notices';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import { deleteDeliveries } from '../../../core/delivery/deliver-notices.ts';
import { previewDelivery } from '../../../core/delivery/delivery-report.ts';
import { selectOwners } from '../../../core/registers/read-entries.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { changeMeeting, saveMeetingStatus } from '../meeting-status.ts';
import {
  getMeetingDeadlines,
  getMeetingRow,
  listAgendaItems,
  type MeetingRow,
} from '../read-meetings.ts';
import { computeDeadlines, isWithinNoticeWindow } from '../rules/deadlines.ts';
import { getMeetingSettings } from '../settings.ts';
import { hasSentNotice, insertRecipients, listSentNotices } from './delivery-record.ts';
import { createNoticeContent } from './notice-content.ts';
import { deliverMeetingNotice, getMeetingAudience } from './owner-notices.ts';

/** Below the length that `renderPdf` accepts, so that the letter cannot fail its print batch. */
const MAX_LETTER_JSON_LENGTH = 180_000;

type MeetingNotices = EndpointResult<typeof getMeetingNoticesEndpoint>;

async function listOwnerlessApartmentNumbers(
  database: Database,
  { associationId, today }: MemberActor,
): Promise<string[]> {
  const owners = await selectOwners(database, associationId, today).execute();
  const ownedIds = new Set(owners.map(({ apartmentId }) => apartmentId));
  const apartments = await database
    .selectFrom('apartments')
    .select(['id', 'apartmentNumber'])
    .where('associationId', '=', associationId)
    .orderBy('apartmentNumber')
    .execute();
  return apartments
    .filter(({ id }) => !ownedIds.has(id))
    .map(({ apartmentNumber }) => apartmentNumber);
}

async function previewNotice(
  dependencies: Dependencies,
  actor: MemberActor,
  meeting: MeetingRow,
): Promise<MeetingNotices['draft']> {
  const { database } = dependencies;
  const { associationId, today } = actor;
  const deadlines = await getMeetingDeadlines(database, meeting);
  const { addressees } = await getMeetingAudience(database, actor);
  return {
    ...deadlines,
    isWithinWindow: isWithinNoticeWindow(deadlines, today),
    allowsElectronic: addressees.formal?.allowsElectronic === true,
    ownerlessApartmentNumbers: await listOwnerlessApartmentNumbers(database, actor),
    preview: await previewDelivery(dependencies, { associationId, addressees }),
  };
}

export async function getMeetingNotices(
  dependencies: Dependencies,
  actor: MemberActor,
  meetingId: string,
): Promise<MeetingNotices> {
  const meeting = await getMeetingRow(dependencies.database, actor, meetingId);
  return {
    draft: meeting.status === 'planned' ? await previewNotice(dependencies, actor, meeting) : null,
    notices: await listSentNotices(dependencies.database, meetingId),
  };
}

export function sendMeetingNotice(
  dependencies: Dependencies,
  actor: MemberActor,
  meetingId: string,
): Promise<void> {
  const { clock } = dependencies;
  const { associationId, today } = actor;
  return changeMeeting(dependencies, actor, meetingId, async (transaction, meeting) => {
    if (meeting.status === 'notice_sent') {
      return;
    }
    await saveMeetingStatus(transaction, meeting, 'notice_sent');
    const settings = await getMeetingSettings(transaction, associationId);
    const deadlines = computeDeadlines(meeting, settings);
    if (!isWithinNoticeWindow(deadlines, today)) {
      const { noticeFirstDay, noticeLastDay } = deadlines;
      throw new ApiError('NOTICE_OUTSIDE_WINDOW', { noticeFirstDay, noticeLastDay });
    }
    const { owners, addressees } = await getMeetingAudience(transaction, actor);
    const [apartmentNumber] = await listOwnerlessApartmentNumbers(transaction, actor);
    if (apartmentNumber !== undefined) {
      throw new ApiError('APARTMENT_WITHOUT_OWNER', { apartmentNumber });
    }

    const items = await listAgendaItems(transaction, meetingId);
    const content = createNoticeContent(
      meeting,
      items,
      settings,
      await hasSentNotice(transaction, meetingId),
    );
    if (JSON.stringify(content.letter).length > MAX_LETTER_JSON_LENGTH) {
      throw new ApiError('AGENDA_FULL');
    }
    const noticeId = randomUUID();
    await transaction
      .insertInto('meetingNotices')
      .values({ id: noticeId, associationId, meetingId, sentAt: clock.now() })
      .execute();
    // The new notice makes the undelivered letters about a withdrawal obsolete.
    await deleteDeliveries(transaction, { associationId, sourceId: meetingId });
    await deliverMeetingNotice(transaction, dependencies, meeting, {
      ...content,
      addressees,
      sourceId: noticeId,
    });
    await insertRecipients(transaction, associationId, noticeId, owners);
    await recordAuditEvent(transaction, clock, actor, 'meeting_notice_sent', meeting.date);
  });
}
