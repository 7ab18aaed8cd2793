import type { FeatureDefinition } from '../features/feature-definition.ts';
import { contentReportsPersonalDataRules } from './personal-data.ts';

export const contentReportsFeature: FeatureDefinition = {
  registerRoutes: null,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: contentReportsPersonalDataRules,
};
