import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { listFaultsBoardTasks } from './board-tasks.ts';
import { unassignOpenFaults, withdrawServiceKeyPermissions } from './end-membership.ts';
import { faultsPersonalDataRules } from './personal-data.ts';
import { registerFaultsRoutes } from './routes.ts';

export const faultsModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerFaultsRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: listFaultsBoardTasks,
  endHousehold: withdrawServiceKeyPermissions,
  endMembership: unassignOpenFaults,
  disableModule: null,
  personalDataRules: faultsPersonalDataRules,
};
