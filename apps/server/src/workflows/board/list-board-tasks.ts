import type { Language } from '@brf/contract/values/fields';
import type { BoardTask, BoardTaskContext } from '../../core/features/board-tasks.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { listEnabledFeatures } from '../features.ts';

const MAX_UPCOMING_TASK_COUNT = 50;

export type TitledTask = BoardTask & { title: string };

export interface BoardTaskLists {
  waitingTasks: TitledTask[];
  upcomingTasks: TitledTask[];
}

export async function listBoardTasks(
  database: Database,
  context: BoardTaskContext,
  language: Language,
): Promise<BoardTaskLists> {
  const tasks: TitledTask[] = [];
  // One feature at a time, so that a request uses one connection.
  for (const feature of listEnabledFeatures(context)) {
    const featureTasks = (await feature.listBoardTasks?.(database, context)) ?? [];
    tasks.push(...featureTasks.map((task) => ({ ...task, title: task.getTitle(language) })));
  }

  const isUpcoming = ({ dueOn }: BoardTask): boolean => dueOn !== null && dueOn >= context.today;
  const getTimeMs = ({ dueOn, waitingSince }: BoardTask): number =>
    new Date(dueOn ?? waitingSince ?? context.now).getTime();
  const tasksByTime = tasks.toSorted((first, second) => getTimeMs(first) - getTimeMs(second));
  return {
    waitingTasks: tasksByTime
      .filter((task) => !isUpcoming(task))
      .toSorted((first, second) => Number(second.isUrgent) - Number(first.isUrgent)),
    upcomingTasks: tasksByTime.filter(isUpcoming).slice(0, MAX_UPCOMING_TASK_COUNT),
  };
}
