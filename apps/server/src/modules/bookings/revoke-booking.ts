import { addDays } from '@brf/contract/values/dates';
import type { InvoiceRow } from '../../core/billing/invoices/invoice-events.ts';
import { getCreditableOre } from '../../core/billing/ledger/credit-notes.ts';
import type { Dependencies } from '../../dependencies.ts';
import { formatClockTime, getInstant, getLocalDate } from '../../infrastructure/calendar.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { repayBooking } from './billing.ts';
import { isBookingActive, selectBookings, type BookingRow } from './bookings.ts';
import { lockBooking, releaseBooking, saveRelease } from './cancel-booking.ts';
import { deliverBookingNotice } from './notifications.ts';

/** A night counts as used if the guest can stay until this time on its morning. */
const NIGHT_END_TIME = '06:00';

interface RevocationPlan {
  chargedNightCount: number;
  /** The end of the kept nights. */
  chargedUntil: Date;
  repayableOre: number;
}

/** Computes what remains of `booking` if the resource is unavailable from `cutoff`. */
export function planRevocation(booking: BookingRow, cutoff: Date): RevocationPlan {
  const { status, nightCount, priceOre, timeZone } = booking;
  const firstDate = getLocalDate(booking.startsAt, timeZone);
  const chargedNightCount = Array.from(
    { length: status === 'confirmed' ? (nightCount ?? 0) : 0 },
    (_value, nightIndex) =>
      getInstant(addDays(firstDate, nightIndex + 1), NIGHT_END_TIME, timeZone),
  ).filter((nightEnd) => nightEnd <= cutoff).length;
  const checkOut = getInstant(
    addDays(firstDate, chargedNightCount),
    formatClockTime(booking.endsAt, timeZone),
    timeZone,
  );
  const isBilled =
    status === 'confirmed' && (booking.invoiceId !== null || booking.isBilledOnNotice);
  const retainedOre = (priceOre / (nightCount ?? 1)) * chargedNightCount;
  return {
    chargedNightCount,
    chargedUntil: checkOut < cutoff ? checkOut : cutoff,
    repayableOre: isBilled ? priceOre - retainedOre : 0,
  };
}

/**
 * Cancels a booking, or shortens a stay to its nights before `cutoff`, and notifies the household.
 * Returns false if the booking was already cancelled or has ended.
 */
export async function revokeBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  unlockedBooking: BookingRow,
  { cutoff, reason }: { cutoff: Date; reason: string },
): Promise<boolean> {
  const booking = await lockBooking(transaction, unlockedBooking);
  if (booking.status === 'cancelled' || booking.endsAt <= dependencies.clock.now()) {
    return false;
  }
  const { chargedNightCount, chargedUntil, repayableOre } = planRevocation(booking, cutoff);
  if (chargedNightCount === 0) {
    const cancelledBooking = await releaseBooking(transaction, dependencies, booking, reason);
    await deliverBookingNotice(transaction, dependencies, cancelledBooking, 'cancelledTitle');
    return true;
  }
  const shortenedBooking = await saveRelease(transaction, dependencies, booking, {
    ...(await repayBooking(transaction, dependencies, booking, repayableOre)),
    endsAt: chargedUntil,
    nightCount: chargedNightCount,
    priceOre: (booking.priceOre / (booking.nightCount ?? 1)) * chargedNightCount,
    revocationReason: reason,
  });
  await deliverBookingNotice(transaction, dependencies, shortenedBooking, 'shortenedTitle');
  return true;
}

/** Cancels an active booking whose payment is fully refunded or charged back. A partial refund is a discount. */
export async function revertBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  invoice: InvoiceRow,
): Promise<void> {
  const booking = await selectBookings(transaction)
    .where('invoiceId', '=', invoice.id)
    .where(isBookingActive(dependencies.clock.now()))
    .forUpdate('bookings')
    .executeTakeFirst();
  if (booking !== undefined && getCreditableOre(invoice) <= 0) {
    const cancelledBooking = await releaseBooking(transaction, dependencies, booking);
    await deliverBookingNotice(transaction, dependencies, cancelledBooking, 'paymentReturnedTitle');
  }
}
