import type { PendingRecords, PendingScope } from '../../core/features/pending-records.ts';
import { getInstant } from '../../infrastructure/calendar.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { listOpenBookings } from './admin/disable-bookings.ts';
import { selectHouseholdBookings } from './bookings.ts';

export function listPendingBookingsRecords(
  database: Database,
  scope: PendingScope,
): PendingRecords[] {
  if (scope.subject === 'association') {
    return listOpenBookings(database, scope.now, scope.associationId);
  }
  if (scope.subject !== 'household') {
    return [];
  }
  const { now, householdId, endsOn, timeZone } = scope;
  const query = selectHouseholdBookings(database, now, householdId)
    .where('startsAt', '>', now)
    .where('startsAt', '>=', getInstant(endsOn, '00:00', timeZone));
  return [{ kind: 'booking', query }];
}
