import type { HomeBookings } from '@brf/contract/modules/bookings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/content/badge.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { resourceIcons } from './resource-icons.ts';
import { useBookingFormatters } from './use-booking-formatters.ts';

export function BookingRow({ booking }: { booking: HomeBookings[number] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRange } = useBookingFormatters();
  return (
    <ListRow
      icon={resourceIcons[booking.resourceKind]}
      title={booking.resourceName}
      subtitle={formatRange(booking)}
      trailing={
        booking.status === 'held' ? (
          <Badge tone="warning" label={t('bookings.statuses.held')} />
        ) : undefined
      }
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    />
  );
}
