import { addDays } from '@brf/contract/values/dates';
import type { Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import { formatDate, getLocalDate } from '../../infrastructure/calendar.ts';
import type { Mail } from '../../integrations/mail/mailer.ts';
import type { BoardTaskLists, TitledTask } from './list-board-tasks.ts';
import { boardTranslations } from './translations.ts';

const UPCOMING_DAY_COUNT = 14;

export interface SummaryRecipient {
  email: string;
  language: Language;
  associationName: string;
  timeZone: string;
  today: string;
}

/** Returns a line such as `- New fault reports (2), since 1 February 2027`. */
function formatTask(
  { title, count, amountOre, waitingSince, dueOn, isUrgent }: TitledTask,
  { language, timeZone }: SummaryRecipient,
): string {
  const texts = boardTranslations[language];
  const parts = [
    count === null ? title : `${title} (${count})`,
    isUrgent && texts.urgent,
    amountOre !== null && formatAmount(amountOre),
    waitingSince && texts.formatSince(formatDate(getLocalDate(waitingSince, timeZone), language)),
    dueOn && formatDate(dueOn, language),
  ];
  return `- ${parts.filter(Boolean).join(', ')}`;
}

export function createSummaryMail(
  recipient: SummaryRecipient,
  { waitingTasks, upcomingTasks }: BoardTaskLists,
): Mail {
  const texts = boardTranslations[recipient.language];
  const lastDate = addDays(recipient.today, UPCOMING_DAY_COUNT);
  const sections = [
    { heading: texts.waitingHeading, tasks: waitingTasks },
    {
      heading: texts.upcomingHeading,
      tasks: upcomingTasks.filter(({ dueOn }) => dueOn !== null && dueOn <= lastDate),
    },
  ];
  const paragraphs = sections
    .filter(({ tasks }) => tasks.length > 0)
    .map(({ heading, tasks }) =>
      [heading, ...tasks.map((task) => formatTask(task, recipient))].join('\n'),
    );
  return {
    to: recipient.email,
    subject: `${recipient.associationName}: ${texts.summarySubject}`,
    text: [...paragraphs, texts.summaryFooter].join('\n\n'),
  };
}
