import { meetingLink } from '@brf/contract/modules/meetings';
import { deliverNotices } from '../../../core/delivery/deliver-notices.ts';
import type { Addressees, Notice, NoticeContent } from '../../../core/delivery/notice.ts';
import { selectLegalMembers, type EntryRow } from '../../../core/registers/read-entries.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { MeetingRow } from '../read-meetings.ts';
import { getMeetingSettings } from '../settings.ts';

export interface MeetingAudience {
  owners: EntryRow[];
  /** For a formal notice to `owners`. */
  addressees: Addressees;
}

export async function getMeetingAudience(
  database: Database,
  { associationId, today }: MemberActor,
): Promise<MeetingAudience> {
  const { electronicNoticeResolvedOn } = await getMeetingSettings(database, associationId);
  const owners = await selectLegalMembers(database, associationId, today)
    .orderBy('apartmentNumber')
    .execute();
  return {
    owners,
    addressees: {
      householdIds: [...new Set(owners.map(({ householdId }) => householdId))],
      to: 'owners',
      formal: {
        allowsElectronic:
          electronicNoticeResolvedOn !== null && electronicNoticeResolvedOn <= today,
      },
    },
  };
}

export function deliverMeetingNotice(
  transaction: Transaction,
  dependencies: Dependencies,
  meeting: MeetingRow,
  notice: NoticeContent & Pick<Notice, 'sourceId' | 'addressees'>,
): Promise<void> {
  return deliverNotices(transaction, dependencies, [
    {
      ...notice,
      associationId: meeting.associationId,
      category: 'news',
      path: meetingLink.buildPath({ meetingId: meeting.id }),
      permission: 'manage_content',
    },
  ]);
}
