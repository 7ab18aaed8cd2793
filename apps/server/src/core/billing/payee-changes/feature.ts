import type { FeatureDefinition } from '../../features/feature-definition.ts';
import { registerPayeeChangesJobs } from './jobs.ts';
import { payeeChangesPersonalDataRules } from './personal-data.ts';
import { listPayeeChangeTasks } from './read-payee-changes.ts';
import { registerPayeeChangesRoutes } from './routes.ts';

export const payeeChangesFeature: FeatureDefinition = {
  registerRoutes: registerPayeeChangesRoutes,
  registerJobs: registerPayeeChangesJobs,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: listPayeeChangeTasks,
  endHousehold: null,
  endMembership: null,
  personalDataRules: payeeChangesPersonalDataRules,
};
