import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { listFaultsBoardTasks } from './board-tasks.ts';
import { registerContractorMailJob } from './contractors/contractor-mail.ts';
import { endAllForwardings, endHouseholdConsents, releaseMemberFaults } from './end-steps.ts';
import { faultsPersonalDataRules } from './personal-data.ts';
import { registerFaultsRoutes } from './routes.ts';

export const faultsModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerFaultsRoutes,
  registerJobs: registerContractorMailJob,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: listFaultsBoardTasks,
  endHousehold: endHouseholdConsents,
  endMembership: releaseMemberFaults,
  disableModule: endAllForwardings,
  personalDataRules: faultsPersonalDataRules,
};
