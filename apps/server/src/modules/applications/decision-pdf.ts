import type { Language } from '@brf/contract/values/fields';
import { getLetterSender } from '../../core/associations/letter-sender.ts';
import type { LetterContent } from '../../core/delivery/notice.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { Block } from '../../infrastructure/pdf/printed-document.ts';
import { renderPdf } from '../../infrastructure/pdf/render-pdf.ts';
import { applicationsTranslations } from './translations.ts';

export function formatDayRange(
  { firstDay, lastDay }: { firstDay: string; lastDay: string },
  language: Language,
): string {
  return [...new Set([firstDay, lastDay])].map((day) => formatDate(day, language)).join(' – ');
}

/** Omits the sections without text. */
export function createSectionBlocks(sections: { title: string; text: string }[]): Block[] {
  return sections
    .filter(({ text }) => text !== '')
    .flatMap(({ title, text }): Block[] => [
      { type: 'subheading', text: title },
      { type: 'paragraph', text },
    ]);
}

export async function renderDecision(
  database: Database,
  { associationId, language }: Pick<MemberActor, 'associationId' | 'language'>,
  content: LetterContent,
): ReturnType<typeof renderPdf> {
  const sender = await getLetterSender(database, associationId);
  return renderPdf(applicationsTranslations[language].decision, [{ ...content, language, sender }]);
}
