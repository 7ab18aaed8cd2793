import type { Booking, Resource, TimeRange } from '@brf/contract/modules/bookings';
import { formatAmount } from '@brf/contract/values/money';
import { useTranslation } from 'react-i18next';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';

interface BookingFormatters {
  /** `17:00–22:00` */
  formatHours: (range: TimeRange) => string;
  /** `Today 17:00–22:00`, or both days for a stay. */
  formatRange: (range: TimeRange) => string;
  formatResourcePrice: (resource: Resource) => string;
  /** What is recorded as returned, or null. */
  formatRepayment: (booking: Booking) => string | null;
}

export function useBookingFormatters(): BookingFormatters {
  const { t } = useTranslation();
  const { formatPeriod, formatTimeRange } = useFormatters();

  function formatHours({ startsAt, endsAt }: TimeRange): string {
    return formatTimeRange(startsAt, endsAt);
  }

  return {
    formatHours,
    formatRange: ({ startsAt, endsAt }) => formatPeriod(startsAt, endsAt),
    formatRepayment({ repaymentKind, repaidOre }) {
      return repaymentKind === null
        ? null
        : t(getLabelKey(`bookings.repayments.${repaymentKind}`), {
            amount: formatAmount(repaidOre),
          });
    },
    formatResourcePrice({ priceOre, schedule }) {
      if (priceOre === 0) {
        return t('common.free');
      }
      const price = formatAmount(priceOre);
      return schedule.type === 'nights' ? t('bookings.perNight', { price }) : price;
    },
  };
}
