import type { FeatureDefinition } from '../features/feature-definition.ts';
import { registerNotificationsJobs } from './jobs.ts';
import { notificationsPersonalDataRules } from './personal-data.ts';
import { registerNotificationsRoutes } from './routes.ts';

export const notificationsFeature: FeatureDefinition = {
  registerRoutes: registerNotificationsRoutes,
  registerJobs: registerNotificationsJobs,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: notificationsPersonalDataRules,
};
