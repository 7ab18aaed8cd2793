import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { reissueLaterFees } from './end-household.ts';
import { registerFeesJobs } from './jobs.ts';
import { listPendingFeesRecords } from './pending-records.ts';
import { listFeesTasks } from './preview-fee-run.ts';
import { registerFeesRoutes } from './routes.ts';

export const feesModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerFeesRoutes,
  registerJobs: registerFeesJobs,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: listPendingFeesRecords,
  listBoardTasks: listFeesTasks,
  endHousehold: reissueLaterFees,
  endMembership: null,
  disableModule: null,
  personalDataRules: null,
};
