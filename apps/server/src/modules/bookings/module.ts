import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { cancelHouseholdBookings, cancelLastMemberBookings } from './cancel-booking.ts';
import { listBookingsCalendarEntries } from './household-calendar.ts';
import { registerBookingsJobs } from './jobs.ts';
import { listPendingBookingsRecords } from './pending-records.ts';
import { bookingsPersonalDataRules } from './personal-data.ts';
import { registerBookingsRoutes } from './routes.ts';

export const bookingsModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerBookingsRoutes,
  registerJobs: registerBookingsJobs,
  listCalendarEntries: listBookingsCalendarEntries,
  listHomeTasks: null,
  listPendingRecords: listPendingBookingsRecords,
  listBoardTasks: null,
  endHousehold: cancelHouseholdBookings,
  endMembership: cancelLastMemberBookings,
  disableModule: null,
  personalDataRules: bookingsPersonalDataRules,
};
