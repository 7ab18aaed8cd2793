import { bookingLink } from '@brf/contract/modules/bookings';
import type { Language } from '@brf/contract/values/fields';
import type { NewNotification } from '../../core/notifications/send-notifications.ts';
import type { BookingRow } from './bookings.ts';
import { bookingsTranslations, describeSlot } from './translations.ts';

/** Builds a notification to the booking's household. `getNotes` adds lines to its body. */
export function createBookingNotification(
  booking: BookingRow,
  titleKey: keyof typeof bookingsTranslations.en,
  getNotes: (language: Language) => string[] = () => [],
): NewNotification {
  return {
    associationId: booking.associationId,
    recipients: { householdId: booking.householdId },
    category: 'bookings',
    path: bookingLink.buildPath({ bookingId: booking.id }),
    getText: (language) => ({
      title: bookingsTranslations[language][titleKey],
      body: [describeSlot(booking, language), ...getNotes(language)].join('\n'),
    }),
  };
}
