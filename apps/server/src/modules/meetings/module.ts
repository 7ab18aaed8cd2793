import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { listMeetingCalendarEntries } from './calendar-entries.ts';
import { registerMeetingsJobs } from './jobs.ts';
import { meetingsPersonalDataRules } from './personal-data.ts';
import { deleteMembershipAnswers } from './preparation/answers.ts';
import { registerMeetingsRoutes } from './routes.ts';
import { listMeetingBoardTasks, listMeetingHomeTasks } from './tasks.ts';

export const meetingsModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerMeetingsRoutes,
  registerJobs: registerMeetingsJobs,
  listCalendarEntries: listMeetingCalendarEntries,
  listHomeTasks: listMeetingHomeTasks,
  listPendingRecords: null,
  listBoardTasks: listMeetingBoardTasks,
  // The voting list follows the register's dates.
  endHousehold: null,
  endMembership: (transaction, _dependencies, { id }) => deleteMembershipAnswers(transaction, id),
  disableModule: null,
  personalDataRules: meetingsPersonalDataRules,
};
