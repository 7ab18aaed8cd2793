import type { Booking, TimeRange } from '@brf/contract/modules/bookings';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { useBookingFormatters } from './use-booking-formatters.ts';

export function isInFuture(timestamp: string): boolean {
  return Date.now() < Date.parse(timestamp);
}

interface BookingDetailsProps {
  booking: TimeRange & Pick<Booking, 'priceOre' | 'isBilledOnNotice' | 'cancelDeadline'>;
  /** False for a booking that is cancelled or has ended. */
  showsDeadline?: boolean;
}

export function BookingDetails({ booking, showsDeadline = true }: BookingDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { formatRange } = useBookingFormatters();
  const { priceOre, isBilledOnNotice, cancelDeadline } = booking;
  return (
    <>
      <DetailRow label={t('bookings.time')} value={formatRange(booking)} />
      <DetailRow
        label={t('bookings.price')}
        value={priceOre === 0 ? t('common.free') : formatAmount(priceOre)}
      />
      {priceOre > 0 && isBilledOnNotice && (
        <DetailRow label={t('bookings.payment')} value={t('bookings.onNotice')} />
      )}
      {showsDeadline && (
        <DetailRow
          label={t('bookings.cancelBy')}
          value={
            isInFuture(cancelDeadline)
              ? formatDayAndTime(cancelDeadline)
              : t('bookings.cannotCancel')
          }
        />
      )}
    </>
  );
}
