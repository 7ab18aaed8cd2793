import type { GroceryOrderSummary } from '@brf/contract/modules/groceries';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import type { Tone } from '../../ui/theme.ts';

const statusTones: Partial<Record<GroceryOrderSummary['status'], Tone>> = {
  unpaid: 'warning',
  disputed: 'danger',
  completed: 'neutral',
  cancelled: 'neutral',
  unknown: 'neutral',
};

export function OrderSummary({
  order,
  onPress,
}: {
  order: GroceryOrderSummary;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate, formatDay, formatTimeRange } = useFormatters();
  const { windowStart, windowEnd, mode, totalOre, status } = order;
  const details = joinDetails(t(getLabelKey(`groceries.modes.${mode}`)), formatAmount(totalOre));
  return (
    <ListRow
      title={formatDay(getLocalDate(windowStart))}
      subtitle={`${formatTimeRange(windowStart, windowEnd)}\n${details}`}
      trailing={
        <Badge label={t(getLabelKey(`groceries.statuses.${status}`))} tone={statusTones[status]} />
      }
      onPress={onPress}
    />
  );
}
