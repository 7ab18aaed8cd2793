import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

interface TotalsCardProps {
  totalOre: number;
  deliveryFeeOre: number;
  refundedOre?: number;
}

export function TotalsCard({
  totalOre,
  deliveryFeeOre,
  refundedOre = 0,
}: TotalsCardProps): ReactNode {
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
      {refundedOre > 0 && (
        <DetailRow
          label={t('groceries.refunded')}
          value={formatAmount(-refundedOre)}
          valueColour="primary"
        />
      )}
    </Card>
  );
}
