import type { FeatureDefinition } from '../features/feature-definition.ts';
import { registersPersonalDataRules } from './personal-data.ts';
import { registerRegistersRoutes } from './routes.ts';

export const registersFeature: FeatureDefinition = {
  registerRoutes: registerRegistersRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: registersPersonalDataRules,
};
