import type { FeatureDefinition } from '../features/feature-definition.ts';
import { userBlocksPersonalDataRules } from './personal-data.ts';
import { registerUserBlocksRoutes } from './routes.ts';

export const userBlocksFeature: FeatureDefinition = {
  registerRoutes: registerUserBlocksRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: userBlocksPersonalDataRules,
};
