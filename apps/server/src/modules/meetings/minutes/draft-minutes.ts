import { getMajorityResult } from '@brf/contract/modules/meetings/majority';
import type { Language } from '@brf/contract/values/fields';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import type { Block } from '../../../infrastructure/pdf/printed-document.ts';
import { createVotingListBlocks } from '../attendance/voting-list-pdf.ts';
import { getVotingList } from '../attendance/voting-list.ts';
import { renderMeetingReport } from '../describe-meeting.ts';
import { getMeetingRow, listAgendaItems, type ItemRow } from '../read-meetings.ts';
import { meetingsTranslations } from '../translations.ts';

function describeDecision(decision: ItemRow['decision'], language: Language): string[] {
  const texts = meetingsTranslations[language];
  if (decision === null) {
    return [texts.noDecision];
  }
  if (!decision.isCounted) {
    return [decision.text, `${texts.byAcclamation}.`];
  }
  const requirement = `${texts.requiredMajority}: ${texts.majorities[decision.majority]}.`;
  const result = texts.results[getMajorityResult(decision.majority, decision)];
  return [decision.text, `${texts.formatCounts(decision)} ${requirement} ${result}`];
}

function createItemBlocks(
  { title, proposerName, decision }: ItemRow,
  index: number,
  language: Language,
): Block[] {
  const origin =
    proposerName === '' ? [] : [meetingsTranslations[language].formatMotionFrom(proposerName)];
  return [
    { type: 'subheading', text: `§ ${index + 1} ${title}` },
    { type: 'paragraph', text: [...origin, ...describeDecision(decision, language)].join('\n') },
  ];
}

export async function downloadDraftMinutes(
  database: Database,
  actor: MemberActor,
  meetingId: string,
): Promise<FileResponse> {
  const texts = meetingsTranslations[actor.language];
  const meeting = await getMeetingRow(database, actor, meetingId);
  const items = await listAgendaItems(database, meetingId);
  return renderMeetingReport(database, actor, meeting, {
    // A finished meeting's copy is the one that is signed.
    heading: meeting.status === 'finished' ? texts.minutes : texts.draftMinutes,
    blocks: [
      ...items.flatMap((item, index) => createItemBlocks(item, index, actor.language)),
      { type: 'blankLines', labels: texts.signatories },
      { type: 'subheading', text: texts.votingListAppendix },
      ...createVotingListBlocks(await getVotingList(database, meeting), actor),
    ],
  });
}
