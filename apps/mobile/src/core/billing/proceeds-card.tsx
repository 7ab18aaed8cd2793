import { estimateProceeds, type Proceeds } from '@brf/contract/core/billing';
import { formatAmount, MIN_PRICE_ORE, parseAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

/** Shows a seller the provider's fee, and what is left. */
export function ProceedsCard({ proceeds }: { proceeds: Proceeds }): ReactNode {
  const { t } = useTranslation();
  const { feeOre, netOre, isEstimate } = proceeds;
  const certainty = isEstimate ? 'estimate' : 'actual';
  return (
    <Card>
      <DetailRow label={t(`billing.proceeds.${certainty}.fee`)} value={formatAmount(feeOre)} />
      <DetailRow
        isTotal
        label={t(`billing.proceeds.${certainty}.net`)}
        value={formatAmount(netOre)}
      />
    </Card>
  );
}

/** Renders nothing until `priceText` is a valid price. */
export function EstimatedProceedsCard({ priceText }: { priceText: string }): ReactNode {
  const priceOre = parseAmount(priceText) ?? 0;
  return priceOre >= MIN_PRICE_ORE && <ProceedsCard proceeds={estimateProceeds(priceOre)} />;
}
