import type { FeatureDefinition } from '../features/feature-definition.ts';
import { registerComputerTransfersJobs } from './jobs.ts';
import { computerTransfersPersonalDataRules } from './personal-data.ts';
import { registerComputerTransfersRoutes } from './routes.ts';

export const computerTransfersFeature: FeatureDefinition = {
  registerRoutes: registerComputerTransfersRoutes,
  registerJobs: registerComputerTransfersJobs,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: computerTransfersPersonalDataRules,
};
