import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { registerDutiesJobs } from './jobs.ts';
import { registerDutiesRoutes } from './routes.ts';
import { listDutiesBoardTasks } from './tasks.ts';

export const dutiesModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerDutiesRoutes,
  registerJobs: registerDutiesJobs,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: listDutiesBoardTasks,
  endHousehold: null,
  endMembership: null,
  disableModule: null,
  personalDataRules: {
    selectExportedRows: (database, user) => ({
      duties: database
        .selectFrom('duties')
        .select(['id', 'title', 'dueOn'])
        .where('responsibleId', 'in', user.membershipIds),
    }),
    eraseRows: null,
    erasedTopics: [],
    deleteExpiredRows: null,
  },
};
