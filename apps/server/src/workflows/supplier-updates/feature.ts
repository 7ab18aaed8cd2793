import type { FeatureDefinition } from '../../core/features/feature-definition.ts';
import { registerSupplierUpdatesJobs } from './jobs.ts';
import { registerSupplierUpdatesRoutes } from './routes.ts';

export const supplierUpdatesFeature: FeatureDefinition = {
  registerRoutes: registerSupplierUpdatesRoutes,
  registerJobs: registerSupplierUpdatesJobs,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: null,
};
