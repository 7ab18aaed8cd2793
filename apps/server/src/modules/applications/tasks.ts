import { applicationLink, applicationQueueLink } from '@brf/contract/modules/applications';
import { apartmentTransferLink } from '@brf/contract/modules/applications/apartment-transfers';
import { hasAccess } from '@brf/contract/protocol/access';
import type { Known } from '@brf/contract/protocol/unknown-values';
import type { HomeTask } from '@brf/contract/workflows/home';
import {
  createBoardTask,
  summariseWaitingRecords,
  type BoardTask,
  type BoardTaskContext,
} from '../../core/features/board-tasks.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectApartmentTransfers } from './apartment-transfers/read-transfers.ts';
import { selectApplications } from './requests/read-applications.ts';
import { applicationsTranslations } from './translations.ts';

export async function listApplicationsBoardTasks(
  database: Database,
  context: BoardTaskContext,
): Promise<BoardTask[]> {
  if (!hasAccess('manage_registers', context)) {
    return [];
  }
  const waitingTasks = await summariseWaitingRecords(
    database,
    selectApplications(database, context)
      .where('isBoardView', 'is', true)
      .where('status', '=', 'submitted'),
    {
      kind: 'application',
      getTitle: (language) => applicationsTranslations[language].waitingTask,
      path: applicationQueueLink.buildPath({}),
    },
  );
  // An approved sale has a move-out, which `listHouseholdsBoardTasks` lists.
  const transfers = await selectApartmentTransfers(database, context)
    .where((builder) =>
      builder
        .and({ status: 'pending', canDecide: true })
        .or(
          builder('status', '=', 'approved')
            .and('kind', '<>', 'sale')
            .and('takeoverDate', '>=', context.today),
        ),
    )
    .execute();
  return [
    ...waitingTasks,
    ...transfers.map(({ id, status, apartmentNumber, createdAt, takeoverDate }) =>
      createBoardTask({
        kind: 'application',
        path: apartmentTransferLink.buildPath({ transferId: id }),
        getTitle: (language) =>
          applicationsTranslations[language].formatTransferTask(
            apartmentNumber,
            status === 'approved',
          ),
        ...(status === 'approved' ? { dueOn: takeoverDate } : { waitingSince: createdAt }),
      }),
    ),
  ];
}

export async function listApplicationsHomeTasks(
  database: Database,
  { householdId, language, today }: MemberActor,
): Promise<Known<HomeTask>[]> {
  const texts = applicationsTranslations[language];
  const applications = await database
    .selectFrom('applications')
    .select(['id', 'kind'])
    .where('householdId', '=', householdId)
    .where('status', '=', 'needs_information')
    .execute();
  return applications.map(({ id, kind }) => ({
    id,
    kind: 'application',
    title: texts.kinds[kind],
    subtitle: texts.needsInformationTitle,
    actionLabel: texts.answer,
    dueOn: today,
    path: applicationLink.buildPath({ applicationId: id }),
  }));
}
