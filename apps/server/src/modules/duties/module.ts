import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { listDutiesBoardTasks } from './board-tasks.ts';
import { registerDutiesJobs } from './jobs.ts';
import { dutiesPersonalDataRules } from './personal-data.ts';
import { registerDutiesRoutes } from './routes.ts';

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
  personalDataRules: dutiesPersonalDataRules,
};
