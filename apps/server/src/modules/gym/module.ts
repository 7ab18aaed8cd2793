import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { endGymSubscription } from './end-subscription.ts';
import { registerGymJobs } from './jobs.ts';
import { gymPersonalDataRules } from './personal-data.ts';
import { registerGymRoutes } from './routes.ts';

export const gymModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerGymRoutes,
  registerJobs: registerGymJobs,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: endGymSubscription,
  disableModule: null,
  personalDataRules: gymPersonalDataRules,
};
