import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { documentsPersonalDataRules } from './personal-data.ts';
import { registerDocumentsRoutes } from './routes.ts';

export const documentsModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerDocumentsRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  disableModule: null,
  personalDataRules: documentsPersonalDataRules,
};
