import type { PendingRecords } from '../../../core/features/pending-records.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import { isBookingActive, selectBookings, type BookingsQuery } from '../bookings.ts';
import { revokeBooking } from '../revoke-booking.ts';

function selectActiveBookings(database: Database, now: Date, associationId: string): BookingsQuery {
  return selectBookings(database)
    .where('bookings.associationId', '=', associationId)
    .where(isBookingActive(now));
}

function selectUnusedBookings(database: Database, now: Date, associationId: string): BookingsQuery {
  return selectActiveBookings(database, now, associationId).where((builder) =>
    builder('startsAt', '>', now).or('status', '=', 'held'),
  );
}

/** A slot in progress is not listed: it ends within a day, and needs nothing from the module. */
export function listOpenBookings(
  database: Database,
  now: Date,
  associationId: string,
): PendingRecords[] {
  const staysInProgress = selectActiveBookings(database, now, associationId)
    .where('status', '=', 'confirmed')
    .where('startsAt', '<=', now)
    .where('nightCount', 'is not', null);
  return [
    { kind: 'booking', query: selectUnusedBookings(database, now, associationId) },
    { kind: 'booking_in_progress', query: staysInProgress },
  ];
}

export async function disableBookings(
  transaction: Transaction,
  dependencies: Dependencies,
  associationId: string,
): Promise<void> {
  const now = dependencies.clock.now();
  // Otherwise the cancellations would announce free slots that nobody can book.
  await transaction
    .deleteFrom('waitlistEntries')
    .where('associationId', '=', associationId)
    .execute();
  for (const booking of await selectUnusedBookings(transaction, now, associationId)
    .orderBy('startsAt')
    .execute()) {
    await revokeBooking(transaction, dependencies, booking, { cutoff: now, reason: '' });
  }
}
