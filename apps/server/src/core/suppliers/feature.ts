import type { FeatureDefinition } from '../features/feature-definition.ts';
import { registerSuppliersJobs } from './jobs.ts';
import { suppliersPersonalDataRules } from './personal-data.ts';
import { registerSuppliersRoutes } from './routes.ts';

export const suppliersFeature: FeatureDefinition = {
  registerRoutes: registerSuppliersRoutes,
  registerJobs: registerSuppliersJobs,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: suppliersPersonalDataRules,
};
