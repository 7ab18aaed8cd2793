import { INTERVALS_WEEKS, type ServiceOrderSummary } from '@brf/contract/modules/service-orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';

const statusTones = {
  requested: 'neutral',
  quoted: 'warning',
  accepted: 'primary',
  done: 'warning',
  disputed: 'danger',
  paid: 'primary',
  cancelled: 'neutral',
  unknown: 'neutral',
} as const;

export function OrderSummary({
  order,
  onPress,
}: {
  order: ServiceOrderSummary;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { serviceName, supplierName, preferredDate, intervalWeeks, status } = order;
  const weekCount = INTERVALS_WEEKS.find((count) => count === intervalWeeks);
  const interval = weekCount && t(`serviceOrders.intervals.weeks${weekCount}`);
  return (
    <ListRow
      title={serviceName}
      subtitle={`${supplierName}\n${joinDetails(formatDay(preferredDate), interval)}`}
      trailing={
        <Badge
          label={t(getLabelKey(`serviceOrders.statuses.${status}`))}
          tone={statusTones[status]}
        />
      }
      onPress={onPress}
    />
  );
}
