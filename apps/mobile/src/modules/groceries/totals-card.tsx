import type { Invoice } from '@brf/contract/core/billing';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundRows } from '../../core/billing/refund-rows.tsx';
import { Card, Divider } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

interface TotalsCardProps {
  totalOre: number;
  deliveryFeeOre: number;
  refunds?: Invoice['refunds'];
}

export function TotalsCard({ totalOre, deliveryFeeOre, refunds = [] }: TotalsCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {deliveryFeeOre > 0 && (
        <>
          <DetailRow
            label={t('groceries.products')}
            value={formatAmount(totalOre - deliveryFeeOre)}
          />
          <DetailRow label={t('groceries.deliveryFee')} value={formatAmount(deliveryFeeOre)} />
          <Divider />
        </>
      )}
      <DetailRow isTotal label={t('groceries.total')} value={formatAmount(totalOre)} />
      <RefundRows refunds={refunds} />
    </Card>
  );
}
