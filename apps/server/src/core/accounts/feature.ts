import type { FeatureDefinition } from '../features/feature-definition.ts';
import { listPendingAccountsRecords } from './pending-records.ts';
import { accountsPersonalDataRules } from './personal-data.ts';
import { listOfficesBoardTasks } from './roles/board-tasks.ts';
import { registerAccountsRoutes } from './routes.ts';

export const accountsFeature: FeatureDefinition = {
  registerRoutes: registerAccountsRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listPendingRecords: listPendingAccountsRecords,
  listBoardTasks: listOfficesBoardTasks,
  endHousehold: null,
  endMembership: null,
  personalDataRules: accountsPersonalDataRules,
};
