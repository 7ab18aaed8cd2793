import type { Vote, VotingList } from '@brf/contract/modules/meetings/attendance';
import type { Language } from '@brf/contract/values/fields';
import { formatClockTime } from '../../../infrastructure/calendar.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import type { Block } from '../../../infrastructure/pdf/printed-document.ts';
import { formatPersonName, renderMeetingReport } from '../describe-meeting.ts';
import { getMeetingRow } from '../read-meetings.ts';
import { meetingsTranslations } from '../translations.ts';
import { getVotingList } from './voting-list.ts';

function describeEntitlement({ isFlagged, isEntitled }: Vote, language: Language): string {
  const texts = meetingsTranslations[language];
  if (!isFlagged) {
    return '1';
  }
  if (isEntitled === null) {
    return texts.unruled;
  }
  return isEntitled ? texts.ruledIn : texts.ruledOut;
}

/** Lists the votes that have been represented at any time. */
export function createVotingListBlocks(
  votingList: VotingList,
  { language, timeZone }: MemberActor,
): Block[] {
  const texts = meetingsTranslations[language];
  const formatTime = (timestamp: string): string => formatClockTime(new Date(timestamp), timeZone);

  function describeAttendance({
    name,
    isProxy,
    arrivedAt,
    leftAt,
  }: Vote['attendances'][number]): string {
    const attendee = formatPersonName(name, language);
    const period = `${formatTime(arrivedAt)}–${leftAt === null ? '' : formatTime(leftAt)}`;
    return `${isProxy ? texts.formatProxy(attendee) : attendee} ${period}`;
  }

  return [
    { type: 'paragraph', text: texts.formatVoteSummary(votingList) },
    {
      type: 'table',
      columns: [
        { header: texts.apartment, width: 3 },
        { header: texts.member, width: 5 },
        { header: texts.attendance, width: 7 },
        { header: texts.vote, width: 3 },
      ],
      rows: votingList.votes
        .filter(({ attendances }) => attendances.length > 0)
        .map((vote) => [
          vote.apartmentNumbers.join(', '),
          vote.owners.map(({ name }) => formatPersonName(name, language)).join(', '),
          vote.attendances.map(describeAttendance).join('\n'),
          describeEntitlement(vote, language),
        ]),
    },
  ];
}

export async function downloadVotingList(
  database: Database,
  actor: MemberActor,
  meetingId: string,
): Promise<FileResponse> {
  const meeting = await getMeetingRow(database, actor, meetingId);
  return renderMeetingReport(database, actor, meeting, {
    heading: meetingsTranslations[actor.language].votingList,
    blocks: createVotingListBlocks(await getVotingList(database, meeting), actor),
  });
}
