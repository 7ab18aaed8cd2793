import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { listMessagesBoardTasks } from './board-tasks.ts';
import { closeHouseholdThreads } from './handle-threads.ts';
import { messagesPersonalDataRules } from './personal-data.ts';
import { registerMessagesRoutes } from './routes.ts';

export const messagesModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerMessagesRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: listMessagesBoardTasks,
  endHousehold: closeHouseholdThreads,
  // `selectHandlers` ends an assignment with the membership or the office.
  endMembership: null,
  disableModule: null,
  personalDataRules: messagesPersonalDataRules,
};
