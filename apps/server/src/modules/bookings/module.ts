import type { ModuleDefinition } from '../../core/features/feature-definition.ts';
import { disableBookings } from './admin/disable-bookings.ts';
import { cancelHouseholdBookings, cancelLastMemberBookings } from './cancel-booking.ts';
import { listBookingsCalendarEntries } from './household-calendar.ts';
import { registerBookingsJobs } from './jobs.ts';
import { listPendingBookingsRecords } from './pending-records.ts';
import { bookingsPersonalDataRules } from './personal-data.ts';
import { registerBookingsRoutes } from './routes.ts';
import { deleteHouseholdPin, deleteMemberPin } from './wall-screen/pins.ts';

export const bookingsModule: ModuleDefinition = {
  requiredService: null,
  registerRoutes: registerBookingsRoutes,
  registerJobs: registerBookingsJobs,
  listCalendarEntries: listBookingsCalendarEntries,
  listHomeTasks: null,
  listPendingRecords: listPendingBookingsRecords,
  listBoardTasks: null,
  async endHousehold(transaction, dependencies, household) {
    await deleteHouseholdPin(transaction, household.id);
    await cancelHouseholdBookings(transaction, dependencies, household);
  },
  async endMembership(transaction, dependencies, membership) {
    await deleteMemberPin(transaction, membership.id);
    await cancelLastMemberBookings(transaction, dependencies, membership);
  },
  disableModule: disableBookings,
  personalDataRules: bookingsPersonalDataRules,
};
