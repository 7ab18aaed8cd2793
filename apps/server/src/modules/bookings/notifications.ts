import { bookingLink } from '@brf/contract/modules/bookings';
import type { Language } from '@brf/contract/values/fields';
import { formatAmount } from '@brf/contract/values/money';
import { replaceNotices } from '../../core/delivery/deliver-notices.ts';
import type { NewNotification } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { BookingRow } from './bookings.ts';
import { bookingsTranslations, describeSlot } from './translations.ts';

type TitleKey = keyof typeof bookingsTranslations.en.titles;

export function createBookingNotification(
  booking: BookingRow,
  titleKey: TitleKey,
): NewNotification {
  return {
    associationId: booking.associationId,
    recipients: { householdId: booking.householdId },
    category: 'bookings',
    path: bookingLink.buildPath({ bookingId: booking.id }),
    getText: (language) => ({
      title: bookingsTranslations[language].titles[titleKey],
      body: [describeSlot(booking, language), ...listNotes(booking, language)].join('\n'),
    }),
  };
}

function listNotes(booking: BookingRow, language: Language): string[] {
  const texts = bookingsTranslations[language];
  const { revocationReason, repaymentKind } = booking;
  const notes = revocationReason ? [revocationReason] : [];
  if (repaymentKind !== null) {
    notes.push(texts.formatRepayment[repaymentKind](formatAmount(booking.repaidOre)));
  } else if (booking.isBilledOnNotice && booking.status === 'confirmed') {
    notes.push(texts.formatPriceOnNotice(formatAmount(booking.priceOre)));
  }
  return notes;
}

/** Also reaches a household without the app. It replaces a waiting letter about the same booking. */
export async function deliverBookingNotice(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  titleKey: TitleKey,
): Promise<void> {
  await replaceNotices(transaction, dependencies, booking.associationId, [
    {
      ...createBookingNotification(booking, titleKey),
      sourceId: booking.id,
      addressees: { householdIds: [booking.householdId], to: 'residents' },
      permission: 'manage_content',
      attachmentIds: [],
      letter: {
        heading: bookingsTranslations.sv.titles[titleKey],
        action: { text: describeSlot(booking, 'sv') },
        blocks: listNotes(booking, 'sv').map((text) => ({ type: 'paragraph', text })),
      },
    },
  ]);
}
