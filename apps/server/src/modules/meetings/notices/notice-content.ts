import type { MeetingSettings } from '@brf/contract/modules/meetings';
import type { Language } from '@brf/contract/values/fields';
import type { NoticeContent } from '../../../core/delivery/notice.ts';
import type { Block } from '../../../infrastructure/pdf/printed-document.ts';
import { formatTimeAndLocation } from '../describe-meeting.ts';
import type { ItemRow, MeetingRow } from '../read-meetings.ts';
import { meetingsTranslations } from '../translations.ts';

function describeItem(
  { title, description, proposerName, reply }: ItemRow,
  index: number,
): Block[] {
  const texts = meetingsTranslations.sv;
  const paragraphs = [
    proposerName && texts.formatMotionFrom(proposerName),
    description,
    reply && `${texts.boardReply}: ${reply}`,
  ].filter((text) => text !== '');
  if (paragraphs.length === 0) {
    return [];
  }
  return [
    { type: 'subheading', text: `${index + 1}. ${title}` },
    { type: 'paragraph', text: paragraphs.join('\n\n') },
  ];
}

/** Has the time, the location and every item, which EFL 6:22 requires. */
export function createNoticeContent(
  meeting: MeetingRow,
  items: ItemRow[],
  { proxyEligibility, maxProxyCount }: MeetingSettings,
  isReplacement: boolean,
): NoticeContent {
  const texts = meetingsTranslations.sv;
  const formatInvitation = (language: Language): string => {
    const { formatWelcome, replacesNotice } = meetingsTranslations[language];
    const welcome = formatWelcome(formatTimeAndLocation(meeting, language));
    return isReplacement ? `${welcome} ${replacesNotice}` : welcome;
  };
  return {
    getText: (language) => ({
      title: meetingsTranslations[language].noticeTitles[meeting.kind],
      body: formatInvitation(language),
    }),
    letter: {
      heading: texts.noticeTitles[meeting.kind],
      action: { text: formatInvitation('sv') },
      blocks: [
        { type: 'subheading', text: texts.agenda },
        { type: 'steps', steps: items.map(({ title }) => title) },
        ...items.flatMap(describeItem),
        { type: 'subheading', text: texts.votingHeading },
        {
          type: 'paragraph',
          text: [
            texts.votingRules,
            texts.proxyRules[proxyEligibility],
            texts.formatProxyLimit(maxProxyCount),
          ].join(' '),
        },
      ],
    },
    attachmentIds: items.flatMap(({ documents }) => documents.map(({ id }) => id)),
    attachesLetter: true,
  };
}
