import type { AffectedBooking } from '@brf/contract/modules/bookings/admin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { PhoneLink } from '../../../ui/content/contact-links.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';
import { useBookingFormatters } from '../use-booking-formatters.ts';

/** The phone numbers of a household without the app. */
export function HouseholdContacts({ booking }: { booking: AffectedBooking }): ReactNode {
  const { t } = useTranslation();
  const { hasApp, contacts } = booking;
  if (hasApp) {
    return null;
  }
  return (
    <>
      <Caption colour="warning">
        {t(contacts.length > 0 ? 'bookings.admin.phoneHousehold' : 'bookings.admin.visitHousehold')}
      </Caption>
      {contacts.map(({ name, phone }) => (
        <PhoneLink key={name + phone} name={name} phone={phone} />
      ))}
    </>
  );
}

/** Reports what the server has recorded for the bookings that the board cancelled or shortened. */
export function RevocationResultSheet({
  bookings,
  onClose,
}: {
  bookings: AffectedBooking[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRange, formatRepayment } = useBookingFormatters();
  return (
    <Sheet title={t('bookings.admin.result')} onClose={onClose}>
      {bookings.map((booking) => (
        <Column key={booking.id} gap="xs">
          <Text variant="label">
            {t('common.apartment', { apartmentNumber: booking.apartmentNumber })}
          </Text>
          <Text>{formatRange(booking)}</Text>
          <Text>
            {booking.status === 'confirmed' && booking.revocationReason !== null
              ? t('bookings.admin.chargedNights', { count: booking.nightCount ?? 0 })
              : t(getLabelKey(`bookings.statuses.${booking.status}`))}
          </Text>
          {booking.priceOre > 0 && (
            <Text>{formatRepayment(booking) ?? t('bookings.admin.nothingRepaid')}</Text>
          )}
          {booking.hasApp && <Caption>{t('bookings.admin.notifiedInApp')}</Caption>}
          <HouseholdContacts booking={booking} />
        </Column>
      ))}
      <Button label={t('bookings.admin.done')} onPress={onClose} />
    </Sheet>
  );
}
