import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { endMemberConsents } from './answers.ts';
import { endAllInspectorLinks } from './inspector/links.ts';
import { registerInspectionsJobs } from './jobs.ts';
import { inspectionsPersonalDataRules } from './personal-data.ts';
import { registerInspectionsRoutes } from './routes.ts';
import {
  listInspectionsBoardTasks,
  listInspectionsCalendarEntries,
  listInspectionsHomeTasks,
} from './tasks.ts';

export const inspectionsModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerInspectionsRoutes,
  registerJobs: registerInspectionsJobs,
  listCalendarEntries: listInspectionsCalendarEntries,
  listHomeTasks: listInspectionsHomeTasks,
  listPendingRecords: null,
  listBoardTasks: listInspectionsBoardTasks,
  // `selectVisits` ends a household's answers by its dates.
  endHousehold: null,
  endMembership: endMemberConsents,
  disableModule: endAllInspectorLinks,
  personalDataRules: inspectionsPersonalDataRules,
};
