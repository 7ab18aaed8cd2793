import type { FeatureDefinition } from '../../core/features/feature-definition.ts';
import { listModerationBoardTasks } from './report-queue.ts';
import { registerModerationRoutes } from './routes.ts';

export const moderationFeature: FeatureDefinition = {
  registerRoutes: registerModerationRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: listModerationBoardTasks,
  endHousehold: null,
  endMembership: null,
  personalDataRules: null,
};
