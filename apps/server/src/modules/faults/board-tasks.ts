import { faultLink, faultQueueLink, OPEN_FAULT_STATUSES } from '@brf/contract/modules/faults';
import { hasAccess } from '@brf/contract/protocol/access';
import { sql } from 'kysely';
import {
  createBoardTask,
  summariseWaitingRecords,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { describeFault } from './describe-fault.ts';
import { selectFaults } from './read-faults.ts';
import { faultsTranslations } from './translations.ts';

/** Further urgent faults are counted with the others. */
const MAX_NAMED_FAULT_COUNT = 10;

export async function listFaultsBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('handle_faults', context)) {
    return [];
  }
  const urgentFaults = await selectFaults(database, context)
    .where('status', 'in', OPEN_FAULT_STATUSES)
    .where('isUrgent', '=', true)
    .orderBy('createdAt', 'desc')
    .limit(MAX_NAMED_FAULT_COUNT)
    .execute();
  const urgentTasks = urgentFaults.map((fault) =>
    createBoardTask({
      kind: 'fault',
      getTitle: (language) => describeFault(fault, language),
      waitingSince: fault.createdAt,
      isUrgent: true,
      path: faultLink.buildPath({ faultId: fault.id }),
    }),
  );

  const otherFaults = database
    .selectFrom('faults')
    .select('createdAt as waitingSince')
    .where('associationId', '=', context.associationId)
    .where('id', '<>', sql<string>`all(${urgentFaults.map(({ id }) => id)}::uuid[])`);
  const newTasks = await summariseWaitingRecords(
    database,
    otherFaults.where('status', '=', 'new'),
    {
      kind: 'fault',
      getTitle: (language) => faultsTranslations[language].newFaultsTask,
      path: faultQueueLink.buildPath({}),
    },
  );
  // A fault that someone else has started on waits for that person.
  const startedFaults = otherFaults
    .where('status', '=', 'in_progress')
    .where((builder) =>
      builder('assigneeMembershipId', 'is', null).or(
        'assigneeMembershipId',
        '=',
        context.membershipId,
      ),
    );
  const startedTasks = await summariseWaitingRecords(database, startedFaults, {
    kind: 'fault',
    getTitle: (language) => faultsTranslations[language].startedFaultsTask,
    path: faultQueueLink.buildPath({}),
  });
  return [...urgentTasks, ...newTasks, ...startedTasks];
}
