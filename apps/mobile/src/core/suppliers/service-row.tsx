import type { Service } from '@brf/contract/core/suppliers';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { ListRow } from '../../ui/lists/list-row.tsx';

export function ServiceRow({
  service,
  onPress,
}: {
  service: Service;
  onPress?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { name, priceOre, deductionType } = service;

  function describePrice(): string {
    const deduction =
      deductionType !== 'none' && t(getLabelKey(`suppliers.deductionTypes.${deductionType}`));
    if (priceOre === null) {
      return joinDetails(t('suppliers.byQuote'), deduction);
    }
    const price = formatAmount(priceOre);
    return deduction ? t('suppliers.beforeDeduction', { price, deduction }) : price;
  }

  return <ListRow title={name} subtitle={describePrice()} onPress={onPress} />;
}
