import type { FeatureDefinition } from '../features/feature-definition.ts';
import { timelinesPersonalDataRules } from './personal-data.ts';

export const timelinesFeature: FeatureDefinition = {
  registerRoutes: null,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: timelinesPersonalDataRules,
};
