import type { FeatureDefinition } from '../features/feature-definition.ts';
import { associationsPersonalDataRules } from './personal-data.ts';
import { registerAssociationsRoutes } from './routes.ts';

export const associationsFeature: FeatureDefinition = {
  registerRoutes: registerAssociationsRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: associationsPersonalDataRules,
};
