import type { Booking, TimeRange } from '@brf/contract/modules/bookings';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { useBookingFormatters } from './use-booking-formatters.ts';

export function isBeforeDeadline(cancelDeadline: string): boolean {
  return Date.now() < Date.parse(cancelDeadline);
}

export function BookingDetails({
  booking,
}: {
  booking: TimeRange & Pick<Booking, 'priceOre' | 'cancelDeadline'>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { formatRange } = useBookingFormatters();
  const { priceOre, cancelDeadline } = booking;
  return (
    <>
      <DetailRow label={t('bookings.time')} value={formatRange(booking)} />
      <DetailRow
        label={t('bookings.price')}
        value={priceOre === 0 ? t('common.free') : formatAmount(priceOre)}
      />
      <DetailRow
        label={t('bookings.cancelBy')}
        value={
          isBeforeDeadline(cancelDeadline)
            ? formatDayAndTime(cancelDeadline)
            : t('bookings.cannotCancel')
        }
      />
    </>
  );
}
