import type { Invoice } from '@brf/contract/core/billing';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLabelKey } from '../../i18n/label-key.ts';
import { DetailRow } from '../../ui/lists/detail-row.tsx';

/** The recorded state of each refund. */
export function RefundRows({ refunds }: Pick<Invoice, 'refunds'>): ReactNode {
  const { t } = useTranslation();
  return refunds.map(({ id, status, isChargeback, amountOre }) => (
    <DetailRow
      key={id}
      label={t(
        isChargeback ? 'billing.chargedBack' : getLabelKey(`billing.refundStatuses.${status}`),
      )}
      value={formatAmount(-amountOre)}
      valueColour={isChargeback ? 'danger' : 'primary'}
    />
  ));
}
