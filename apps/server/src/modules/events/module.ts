import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { registerEventsJobs } from './jobs.ts';
import { eventsPersonalDataRules } from './personal-data.ts';
import { listEventsBoardTasks, listEventsCalendarEntries } from './read-events.ts';
import { registerEventsRoutes } from './routes.ts';
import { deleteHouseholdSignUps } from './sign-ups.ts';

export const eventsModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerEventsRoutes,
  registerJobs: registerEventsJobs,
  listCalendarEntries: listEventsCalendarEntries,
  listHomeTasks: null,
  listPendingRecords: null,
  listBoardTasks: listEventsBoardTasks,
  endHousehold: deleteHouseholdSignUps,
  endMembership: null,
  disableModule: null,
  personalDataRules: eventsPersonalDataRules,
};
