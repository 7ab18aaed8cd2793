import { dutyLink } from '@brf/contract/modules/duties';
import { hasAccess } from '@brf/contract/protocol/access';
import { addDays } from '@brf/contract/values/dates';
import {
  createBoardTask,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { selectDuties } from './read-duties.ts';

const MAX_LEAD_DAY_COUNT = 180;
const LEAD_DAYS_PER_MONTH = 7;

/** A rare duty needs quotes and a contractor, so it is listed earlier: 84 days for a yearly one. */
function getLeadDayCount(intervalMonthCount: number): number {
  return Math.min(intervalMonthCount * LEAD_DAYS_PER_MONTH, MAX_LEAD_DAY_COUNT);
}

export async function listDutiesBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('manage_facilities', context)) {
    return [];
  }
  const duties = await selectDuties(database, context)
    .where('dueOn', '<=', addDays(context.today, MAX_LEAD_DAY_COUNT))
    .execute();
  return duties
    .filter(
      ({ dueOn, intervalMonthCount }) =>
        dueOn <= addDays(context.today, getLeadDayCount(intervalMonthCount)),
    )
    .map(({ id, title, dueOn, responsibleName }) =>
      createBoardTask({
        kind: 'other',
        getTitle: () => (responsibleName ? `${title} (${responsibleName})` : title),
        dueOn,
        path: dutyLink.buildPath({ dutyId: id }),
      }),
    );
}
