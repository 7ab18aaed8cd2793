import type { Service } from '@brf/contract/core/suppliers';
import { formatAmount } from '@brf/contract/values/money';
import type { ServicePrice } from '@brf/contract/values/tax-deduction';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelKey } from '../../i18n/label-key.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card, Divider } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

interface PriceCardProps {
  /** Null until the supplier has quoted. */
  price: ServicePrice | null;
  deductionType: Service['deductionType'];
}

export function PriceCard({ price, deductionType }: PriceCardProps): ReactNode {
  const { t } = useTranslation();
  if (price === null) {
    return <Notice message={t('serviceOrders.quoteHint')} />;
  }
  const deduction = t(getLabelKey(`suppliers.deductionTypes.${deductionType}`));
  return (
    <Card>
      {deductionType !== 'none' && (
        <>
          <DetailRow label={t('serviceOrders.gross')} value={formatAmount(price.grossOre)} />
          <DetailRow
            label={t('serviceOrders.deduction', { deduction })}
            value={formatAmount(-price.deductionOre)}
            valueColour="primary"
          />
          <Divider />
        </>
      )}
      <DetailRow isTotal label={t('serviceOrders.toPay')} value={formatAmount(price.payOre)} />
    </Card>
  );
}
