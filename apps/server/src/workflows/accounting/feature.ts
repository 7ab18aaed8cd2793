import type { FeatureDefinition } from '../../core/features/feature-definition.ts';
import { registerAccountingRoutes } from './routes.ts';

export const accountingFeature: FeatureDefinition = {
  registerRoutes: registerAccountingRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: null,
};
