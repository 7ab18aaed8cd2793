import type { ListingSummary } from '@brf/contract/modules/marketplace';
import { formatAmount } from '@brf/contract/values/money';
import { useTranslation } from 'react-i18next';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';

/** Returns the price of an item for sale, and otherwise the type with any lending period. */
export function useListingTerms({ type, priceOre, lendUntil }: ListingSummary): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  if (type === 'sell') {
    return formatAmount(priceOre);
  }
  const typeLabel = t(getLabelKey(`marketplace.types.${type}`));
  return lendUntil === null
    ? typeLabel
    : `${typeLabel} ${t('marketplace.until', { date: formatDate(lendUntil) })}`;
}
