import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { forumPersonalDataRules } from './personal-data.ts';
import { registerForumRoutes } from './routes.ts';

export const forumModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerForumRoutes,
  registerJobs: null,
  listCalendarEntries: null,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: null,
  endHousehold: null,
  endMembership: null,
  disableModule: null,
  personalDataRules: forumPersonalDataRules,
};
