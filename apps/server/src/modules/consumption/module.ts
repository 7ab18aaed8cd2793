import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { listMissingReadingTasks } from './board-tasks.ts';
import { registerConsumptionJobs } from './jobs.ts';
import { syncMeterItems } from './meter-billing.ts';
import { consumptionPersonalDataRules } from './personal-data.ts';
import { registerConsumptionRoutes } from './routes.ts';

export const consumptionModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerConsumptionRoutes,
  registerJobs: registerConsumptionJobs,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: listMissingReadingTasks,
  endHousehold: (transaction, _dependencies, household) => syncMeterItems(transaction, household),
  endMembership: null,
  disableModule: null,
  personalDataRules: consumptionPersonalDataRules,
};
