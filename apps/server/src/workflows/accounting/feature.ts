import type { FeatureDefinition } from '../../core/features/feature-definition.ts';
import { listAccountingTasks } from './board-tasks.ts';
import { registerAccountingRoutes } from './routes.ts';

export const accountingFeature: FeatureDefinition = {
  registerRoutes: registerAccountingRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: listAccountingTasks,
  endHousehold: null,
  endMembership: null,
  personalDataRules: null,
};
