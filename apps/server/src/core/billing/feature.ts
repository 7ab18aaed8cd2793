import type { FeatureDefinition } from '../features/feature-definition.ts';
import { registerBillingJobs } from './jobs.ts';
import { listPendingBillingRecords } from './pending-records.ts';
import { billingPersonalDataRules } from './personal-data.ts';
import { registerBillingRoutes } from './routes.ts';

export const billingFeature: FeatureDefinition = {
  registerRoutes: registerBillingRoutes,
  registerJobs: registerBillingJobs,
  listCalendarEntries: null,
  listPendingRecords: listPendingBillingRecords,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: billingPersonalDataRules,
};
