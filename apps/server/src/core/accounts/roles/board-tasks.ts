import { membersLink } from '@brf/contract/core/accounts';
import { hasAccess } from '@brf/contract/protocol/access';
import type { Database } from '../../../infrastructure/database/database.ts';
import {
  createBoardTask,
  type BoardTask,
  type BoardTaskContext,
} from '../../features/board-tasks.ts';
import { accountsTranslations } from '../translations.ts';

/** One task per date, because the offices from one election end together. */
export async function listOfficesBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('manage_roles', context)) {
    return [];
  }
  const endDates = await database
    .selectFrom('roleAssignments')
    .select((builder) => ['endsOn', builder.fn.countAll<number>().as('officeCount')])
    .where('associationId', '=', context.associationId)
    .where('endsOn', '>', context.today)
    .groupBy('endsOn')
    .$narrowType<{ endsOn: string }>()
    .execute();
  return endDates.map(({ endsOn, officeCount }) =>
    createBoardTask({
      kind: 'office',
      getTitle: (language) => accountsTranslations[language].officesEndTask,
      count: officeCount,
      dueOn: endsOn,
      path: membersLink.buildPath({}),
    }),
  );
}
