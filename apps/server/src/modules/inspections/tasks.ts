import { ownVisitLink, roundLink } from '@brf/contract/modules/inspections';
import { hasAccess } from '@brf/contract/protocol/access';
import type { Known } from '@brf/contract/protocol/unknown-values';
import type { HomeTask } from '@brf/contract/workflows/home';
import {
  createBoardTask,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import type { CalendarEntry, CalendarRange } from '../../core/features/calendar-entries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getInstant } from '../../infrastructure/calendar.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectOwnVisits } from './own-visits.ts';
import { selectRounds } from './read-rounds.ts';
import { inspectionsTranslations } from './translations.ts';
import type { VisitRow } from './visits.ts';

async function listOwnExpectedVisits(database: Database, actor: MemberActor): Promise<VisitRow[]> {
  return actor.householdId === null
    ? []
    : selectOwnVisits(database, actor).where('canAnswer', '=', true).execute();
}

/** A caretaker has no Board tab, and reaches the open rounds from Home. */
async function listCaretakerTasks(
  database: Database,
  actor: MemberActor,
): Promise<Known<HomeTask>[]> {
  if (!hasAccess('handle_faults', actor) || hasAccess('open_board_area', actor)) {
    return [];
  }
  const rounds = await selectRounds(database, actor.associationId)
    .where('status', '=', 'open')
    .execute();
  return rounds.map(({ id, title, firstDate }) => ({
    id,
    kind: 'inspection',
    title,
    subtitle: inspectionsTranslations[actor.language].tasks.round,
    actionLabel: null,
    dueOn: firstDate,
    path: roundLink.buildPath({ roundId: id }),
  }));
}

export async function listInspectionsHomeTasks(
  database: Database,
  actor: MemberActor,
): Promise<Known<HomeTask>[]> {
  const { tasks, answers } = inspectionsTranslations[actor.language];
  const visits = await listOwnExpectedVisits(database, actor);
  const visitTasks = visits.map(({ id, title, answer, date, startTime }): Known<HomeTask> => ({
    id,
    kind: 'inspection',
    title,
    startTime,
    subtitle: answer === null ? tasks.question : answers[answer],
    actionLabel: answer === null ? tasks.answer : null,
    dueOn: date,
    path: ownVisitLink.buildPath({ visitId: id }),
  }));
  return [...visitTasks, ...(await listCaretakerTasks(database, actor))];
}

export async function listInspectionsBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('handle_faults', context)) {
    return [];
  }
  const rounds = await selectRounds(database, context.associationId)
    .where('status', '=', 'open')
    .execute();
  return rounds.map(({ id, title, firstDate, lastDate, linkStatus }) => {
    const task = createBoardTask({
      kind: 'inspection',
      getTitle: () => title,
      dueOn: firstDate < context.today ? lastDate : firstDate,
      path: roundLink.buildPath({ roundId: id }),
    });
    if (lastDate < context.today) {
      return {
        ...task,
        getTitle: (language) => inspectionsTranslations[language].tasks.formatFinish(title),
      };
    }
    if (linkStatus === 'none' || linkStatus === 'refused') {
      return {
        ...task,
        getTitle: (language) => inspectionsTranslations[language].tasks.formatLinkMissing(title),
      };
    }
    return task;
  });
}

export async function listInspectionsCalendarEntries(
  { database }: Dependencies,
  actor: MemberActor,
  range: CalendarRange,
): Promise<CalendarEntry[]> {
  const visits = await listOwnExpectedVisits(database, actor);
  return visits
    .map(({ id, title, date, startTime, endTime, streetAddress }): CalendarEntry => ({
      id,
      kind: 'inspection',
      title,
      startsAt: getInstant(date, startTime, actor.timeZone),
      endsAt: getInstant(date, endTime, actor.timeZone),
      location: streetAddress,
      path: ownVisitLink.buildPath({ visitId: id }),
    }))
    .filter(({ startsAt, endsAt }) => startsAt < range.endsAt && endsAt > range.startsAt);
}
