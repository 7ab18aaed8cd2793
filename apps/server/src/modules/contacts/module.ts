import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { registerContactsRoutes } from './routes.ts';

export const contactsModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerContactsRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  disableModule: null,
  personalDataRules: null,
};
