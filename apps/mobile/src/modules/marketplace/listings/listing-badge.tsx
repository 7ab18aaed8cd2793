import type { ListingSummary } from '@brf/contract/modules/marketplace';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Badge } from '../../../ui/content/badge.tsx';

export function ListingBadge({ listing }: { listing: ListingSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, reservedFrom } = listing;
  const label =
    status === 'lent' && reservedFrom !== null
      ? t('marketplace.reservedFrom', { date: formatDate(reservedFrom) })
      : t(getLabelKey(`marketplace.statuses.${status}`));
  return <Badge tone="warning" label={label} />;
}
