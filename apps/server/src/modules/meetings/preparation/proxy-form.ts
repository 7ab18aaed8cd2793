import { ApiError } from '@brf/contract/errors';
import { getOwnEntry } from '../../../core/registers/read-entries.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../../infrastructure/http/router.ts';
import { loadVotingRights } from '../attendance/voting-list.ts';
import { formatPersonName, renderMeetingReport } from '../describe-meeting.ts';
import { getMeetingRow } from '../read-meetings.ts';
import { getMeetingSettings } from '../settings.ts';
import { meetingsTranslations } from '../translations.ts';

export async function downloadProxyForm(
  database: Database,
  actor: MemberActor,
  meetingId: string,
): Promise<FileResponse> {
  const { associationId, language } = actor;
  const texts = meetingsTranslations[language];
  const meeting = await getMeetingRow(database, actor, meetingId);
  const ownEntry = await getOwnEntry(database, actor);
  const rights = await loadVotingRights(database, meeting);
  const right = rights.find(({ entryIds }) => entryIds.includes(ownEntry.id));
  if (right === undefined) {
    throw new ApiError('NOT_REGISTERED_OWNER');
  }
  const { proxyEligibility, maxProxyCount } = await getMeetingSettings(database, associationId);
  const ownerNames = right.owners.map(({ name }) => formatPersonName(name, language));

  return renderMeetingReport(database, actor, meeting, {
    heading: texts.proxyForm,
    action: { text: texts.proxyAction },
    blocks: [
      {
        type: 'fields',
        fields: [
          { label: texts.member, value: ownerNames.join(', ') },
          { label: texts.apartment, value: right.apartmentNumbers.join(', ') },
        ],
      },
      { type: 'paragraph', text: texts.authorisation },
      {
        type: 'blankLines',
        labels: [
          texts.proxyName,
          texts.proxyRelation,
          texts.signingDate,
          ...ownerNames.map(texts.formatSignature),
        ],
      },
      {
        type: 'paragraph',
        text: `${texts.proxyRules[proxyEligibility]} ${texts.formatProxyLimit(maxProxyCount)}`,
      },
    ],
  });
}
