import type { Language } from '@brf/contract/values/fields';
import { getAssociation } from '../../core/associations/read-association.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { FileResponse } from '../../infrastructure/http/router.ts';
import type { Report } from '../../infrastructure/pdf/printed-document.ts';
import { renderPdf } from '../../infrastructure/pdf/render-pdf.ts';
import type { MeetingRow } from './read-meetings.ts';
import { meetingsTranslations } from './translations.ts';

/** Returns text such as `Annual meeting 18 May 2027`. */
export function formatMeetingTitle({ kind, date }: MeetingRow, language: Language): string {
  return `${meetingsTranslations[language].kinds[kind]} ${formatDate(date, language)}`;
}

export function formatTimeAndLocation(
  { date, startTime, location }: MeetingRow,
  language: Language,
): string {
  return `${formatDate(date, language)}, ${startTime}, ${location}`;
}

/** An empty `name` is a protected identity. */
export function formatPersonName(name: string, language: Language): string {
  return name || meetingsTranslations[language].protectedIdentity;
}

export async function renderMeetingReport(
  database: Database,
  { associationId, language }: MemberActor,
  meeting: MeetingRow,
  content: Pick<Report, 'heading' | 'action' | 'blocks'>,
): Promise<FileResponse> {
  const { name } = await getAssociation(database, associationId);
  const kindLabel = meetingsTranslations[language].kinds[meeting.kind];
  const subtitle = `${kindLabel}, ${formatTimeAndLocation(meeting, language)}`;
  return renderPdf(content.heading, [
    { ...content, language, subtitle, sender: { name, lines: [] } },
  ]);
}
