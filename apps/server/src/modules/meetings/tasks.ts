import {
  meetingLink,
  meetingNoticeLink,
  type MeetingDeadlines,
} from '@brf/contract/modules/meetings';
import { hasAccess } from '@brf/contract/protocol/access';
import type { Known } from '@brf/contract/protocol/unknown-values';
import type { Language } from '@brf/contract/values/fields';
import type { HomeTask } from '@brf/contract/workflows/home';
import {
  createBoardTask,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import { findOwnEntry } from '../../core/registers/read-entries.ts';
import { formatDate } from '../../infrastructure/calendar.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import {
  getMeetingDeadlines,
  listAgendaItems,
  selectMeetings,
  type ItemRow,
  type MeetingRow,
} from './read-meetings.ts';
import { meetingsTranslations } from './translations.ts';

type TaskName = keyof typeof meetingsTranslations.en.tasks;

/** Returns the date of each task that is still open, and null for the others. */
function getOpenTaskDates(
  meeting: MeetingRow,
  deadlines: MeetingDeadlines,
  items: ItemRow[],
  today: string,
): [TaskName, string | null][] {
  const isPlanned = meeting.status === 'planned';
  const isFinished = meeting.status === 'finished';
  const hasDocuments = items.some(({ documents }) => documents.length > 0);
  const hasUnansweredMotion = items.some(
    ({ proposerName, reply }) => proposerName !== '' && reply === '',
  );
  return [
    ['motions', isPlanned && today <= deadlines.motionsDueOn ? deadlines.motionsDueOn : null],
    ['replies', isPlanned && hasUnansweredMotion ? deadlines.noticeLastDay : null],
    ['notice', isPlanned ? deadlines.noticeLastDay : null],
    ['documents', isFinished || hasDocuments ? null : deadlines.documentsDueOn],
    ['meeting', meeting.status === 'notice_sent' ? meeting.date : null],
    ['minutes', meeting.minutesDocumentId === null ? deadlines.minutesDueOn : null],
    ['filing', meeting.isAnnualReportFiled ? null : deadlines.filingDueOn],
  ];
}

export async function listMeetingBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('manage_registers', context)) {
    return [];
  }
  const meetings = await selectMeetings(database, context)
    .where('status', '<>', 'cancelled')
    .where((builder) =>
      builder('minutesDocumentId', 'is', null).or(
        builder.and({ kind: 'ordinary', isAnnualReportFiled: false }),
      ),
    )
    .execute();

  const tasks: BoardTask[] = [];
  for (const meeting of meetings) {
    const deadlines = await getMeetingDeadlines(database, meeting);
    const items = await listAgendaItems(database, meeting.id);
    const dates = getOpenTaskDates(meeting, deadlines, items, context.today);
    for (const [name, dueOn] of dates.filter(([, date]) => date !== null)) {
      const getTitle = (language: Language): string => {
        const texts = meetingsTranslations[language];
        const title = texts.tasks[name];
        return name === 'notice'
          ? texts.formatEarliest(title, formatDate(deadlines.noticeFirstDay, language))
          : title;
      };
      const link = name === 'notice' ? meetingNoticeLink : meetingLink;
      tasks.push(
        createBoardTask({
          kind: 'meeting',
          getTitle,
          dueOn,
          path: link.buildPath({ meetingId: meeting.id }),
        }),
      );
    }
  }
  return tasks;
}

export async function listMeetingHomeTasks(
  database: Database,
  actor: MemberActor,
): Promise<Known<HomeTask>[]> {
  if (!hasAccess('owner_household', actor)) {
    return [];
  }
  const texts = meetingsTranslations[actor.language];
  const meetings = await selectMeetings(database, actor)
    .select((builder) =>
      builder
        .exists(
          builder
            .selectFrom('meetingAnswers')
            .select('isComing')
            .whereRef('meetingId', '=', 'meetings.id')
            .where('membershipId', '=', actor.membershipId),
        )
        .as('hasAnswered'),
    )
    .where('status', 'in', ['planned', 'notice_sent'])
    .where('date', '>=', actor.today)
    .execute();
  const isOwner = meetings.length > 0 && (await findOwnEntry(database, actor)) !== undefined;
  return meetings.map((meeting) => ({
    id: meeting.id,
    kind: 'meeting',
    title: texts.kinds[meeting.kind],
    subtitle: meeting.location,
    startTime: meeting.startTime,
    actionLabel:
      isOwner && meeting.status === 'notice_sent' && !meeting.hasAnswered ? texts.answer : null,
    dueOn: meeting.date,
    path: meetingLink.buildPath({ meetingId: meeting.id }),
  }));
}
