import type { Resource } from '@brf/contract/modules/bookings';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../infrastructure/clock.ts';
import { splitIntoBatches } from '../../infrastructure/database/batches.ts';
import { selectBookings } from './bookings.ts';
import { createBookingNotification } from './notifications.ts';

/** One hour before a slot, or one day before a stay. Null if that time has passed. */
export function getReminderTime(
  { schedule }: Known<Resource>,
  startsAt: Date,
  now: Date,
): Date | null {
  const remindAt = addMilliseconds(startsAt, schedule.type === 'nights' ? -DAY_MS : -HOUR_MS);
  return remindAt > now ? remindAt : null;
}

export async function sendBookingReminders(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  await dependencies.database.transaction().execute(async (transaction) => {
    const dueBookings = await selectBookings(transaction)
      .where('remindAt', '<=', now)
      .where('status', '=', 'confirmed')
      .forUpdate('bookings')
      .skipLocked()
      .execute();
    for (const bookings of splitIntoBatches(dueBookings)) {
      await transaction
        .updateTable('bookings')
        .set({ remindAt: null })
        .where(
          'id',
          'in',
          bookings.map(({ id }) => id),
        )
        .execute();
      // After downtime, a booking can have ended before its reminder is sent.
      const reminders = bookings
        .filter(({ endsAt }) => endsAt > now)
        .map((booking) => createBookingNotification(booking, 'reminderTitle'));
      await sendNotifications(transaction, dependencies, reminders);
    }
  });
}
