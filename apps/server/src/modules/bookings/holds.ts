import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { processSequentially } from '../../infrastructure/jobs/process-sequentially.ts';
import { publishBookingChange, selectBookings, type BookingRow } from './bookings.ts';
import { lockBooking, releaseBooking } from './cancel-booking.ts';
import { createBookingNotification } from './notifications.ts';

async function releaseHold(
  transaction: Transaction,
  dependencies: Dependencies,
  hold: BookingRow,
): Promise<void> {
  const booking = await lockBooking(transaction, hold);
  if (booking.status === 'held') {
    await releaseBooking(transaction, dependencies, booking);
    await sendNotifications(transaction, dependencies, [
      createBookingNotification(booking, 'holdExpiredTitle'),
    ]);
  }
}

/** The exclusion constraint cannot read the time, so a new booking releases expired holds first. */
export async function releaseExpiredHolds(
  transaction: Transaction,
  dependencies: Dependencies,
  resourceId: string,
): Promise<void> {
  const holds = await selectBookings(transaction)
    .where('resourceId', '=', resourceId)
    .where('holdExpiresAt', '<=', dependencies.clock.now())
    .orderBy('bookings.id')
    .execute();
  for (const hold of holds) {
    await releaseHold(transaction, dependencies, hold);
  }
}

export async function releaseAllExpiredHolds(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const holds = await selectBookings(database).where('holdExpiresAt', '<=', clock.now()).execute();
  await processSequentially(holds, (hold) =>
    database.transaction().execute((transaction) => releaseHold(transaction, dependencies, hold)),
  );
}

/** Called by settlement, which has locked the invoice. Returns false if the hold has been released. */
export async function confirmPaidBooking(
  transaction: Transaction,
  _dependencies: Dependencies,
  invoiceId: string,
): Promise<boolean> {
  const booking = await selectBookings(transaction)
    .where('invoiceId', '=', invoiceId)
    .where('status', '=', 'held')
    .forUpdate('bookings')
    .executeTakeFirst();
  if (booking === undefined) {
    return false;
  }
  await transaction
    .updateTable('bookings')
    .set({ status: 'confirmed', holdExpiresAt: null })
    .where('id', '=', booking.id)
    .execute();
  await publishBookingChange(transaction, booking);
  return true;
}
