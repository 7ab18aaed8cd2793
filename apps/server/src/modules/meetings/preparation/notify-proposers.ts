import { meetingLink } from '@brf/contract/modules/meetings';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { formatMeetingTitle } from '../describe-meeting.ts';
import type { ItemRow, MeetingRow } from '../read-meetings.ts';
import { meetingsTranslations } from '../translations.ts';

/** Notifies the owners who submitted one of `items` in the app. */
export function notifyProposers(
  transaction: Transaction,
  dependencies: Dependencies,
  meeting: MeetingRow,
  items: ItemRow[],
  event: 'replied' | 'removed' | 'cancelled',
): Promise<void> {
  return sendNotifications(transaction, dependencies, [
    {
      associationId: meeting.associationId,
      recipients: {
        membershipIds: items.flatMap(({ proposerMembershipId }) => proposerMembershipId ?? []),
      },
      category: 'news',
      path: meetingLink.buildPath({ meetingId: meeting.id }),
      getText: (language) => ({
        title: meetingsTranslations[language].motionEvents[event],
        body: formatMeetingTitle(meeting, language),
      }),
    },
  ]);
}
