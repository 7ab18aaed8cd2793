import type { FeatureDefinition } from '../features/feature-definition.ts';
import { registerFilesJobs } from './jobs.ts';
import { filesPersonalDataRules } from './personal-data.ts';
import { registerFilesRoutes } from './routes.ts';

export const filesFeature: FeatureDefinition = {
  registerRoutes: registerFilesRoutes,
  registerJobs: registerFilesJobs,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: filesPersonalDataRules,
};
