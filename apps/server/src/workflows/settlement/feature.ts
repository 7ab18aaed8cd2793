import type { FeatureDefinition } from '../../core/features/feature-definition.ts';
import { registerSettlementJobs } from './jobs.ts';
import { registerSettlementRoutes } from './routes.ts';

export const settlementFeature: FeatureDefinition = {
  registerRoutes: registerSettlementRoutes,
  registerJobs: registerSettlementJobs,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: null,
};
