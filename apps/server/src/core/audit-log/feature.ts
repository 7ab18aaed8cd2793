import type { FeatureDefinition } from '../features/feature-definition.ts';
import { auditLogPersonalDataRules } from './personal-data.ts';
import { registerAuditLogRoutes } from './routes.ts';

export const auditLogFeature: FeatureDefinition = {
  registerRoutes: registerAuditLogRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: auditLogPersonalDataRules,
};
