import type { FeatureDefinition } from '../features/feature-definition.ts';
import { bankIdPersonalDataRules } from './personal-data.ts';
import { registerBankIdRoutes } from './routes.ts';

export const bankIdFeature: FeatureDefinition = {
  registerRoutes: registerBankIdRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  personalDataRules: bankIdPersonalDataRules,
};
