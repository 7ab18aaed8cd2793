import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { consumptionPersonalDataRules } from './personal-data.ts';
import { registerConsumptionRoutes } from './routes.ts';

export const consumptionModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerConsumptionRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  disableModule: null,
  personalDataRules: consumptionPersonalDataRules,
};
