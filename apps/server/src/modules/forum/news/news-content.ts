import type { Language } from '@brf/contract/values/fields';
import type { LetterContent, NoticeContent } from '../../../core/delivery/notice.ts';
import { formatDate, formatLocalPeriod, getLocalDate } from '../../../infrastructure/calendar.ts';
import { forumTranslations } from '../translations.ts';
import type { StoredNews } from './stored-news.ts';

function formatNewsPeriod(
  { startsAt, endsAt, timeZone }: StoredNews,
  language: Language,
): string | null {
  return startsAt && endsAt && formatLocalPeriod(startsAt, endsAt, timeZone, language);
}

function getNotificationTitle(news: StoredNews, language: Language): string {
  const texts = forumTranslations[language];
  if (news.correctedVersion !== null) {
    return texts.correctionTitle;
  }
  return news.isImportant ? texts.importantNewsTitle : texts.newsTitle;
}

/** The notification of important news has the full text, because it is also sent by e-mail. */
function getNewsText(news: StoredNews, language: Language): { title: string; body: string } {
  const paragraphs = [news.title, formatNewsPeriod(news, language), news.isImportant && news.body];
  return {
    title: getNotificationTitle(news, language),
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}

function getLetterContent(news: StoredNews): LetterContent {
  const { newsTitle, correctionTitle } = forumTranslations.sv;
  const label = news.correctedVersion === null ? newsTitle : correctionTitle;
  const date = formatDate(getLocalDate(news.publishesAt ?? news.createdAt, news.timeZone), 'sv');
  const period = formatNewsPeriod(news, 'sv');
  return {
    heading: news.title,
    subtitle: `${label} · ${date}`,
    action: period === null ? undefined : { text: period },
    blocks: [{ type: 'paragraph', text: news.body }],
  };
}

export function getNoticeContent(news: StoredNews): NoticeContent {
  const texts = { sv: getNewsText(news, 'sv'), en: getNewsText(news, 'en') };
  return {
    getText: (language) => texts[language],
    letter: getLetterContent(news),
    attachmentIds: [...news.attachments, ...news.photos].map(({ id }) => id),
  };
}
