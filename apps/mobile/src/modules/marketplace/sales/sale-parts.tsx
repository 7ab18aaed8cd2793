import type { Sale } from '@brf/contract/modules/marketplace/sales';
import { formatAmount } from '@brf/contract/values/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundRows } from '../../../core/billing/refund-rows.tsx';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { translateName } from '../../../i18n/translate-name.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Badge } from '../../../ui/content/badge.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { Card, Divider, Row } from '../../../ui/layout.tsx';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { ListRow } from '../../../ui/lists/list-row.tsx';
import type { Tone } from '../../../ui/theme.ts';

const statusTones: Record<Sale['status'], Tone> = {
  reserved: 'warning',
  expired: 'neutral',
  cancelled: 'neutral',
  paid: 'warning',
  disputed: 'danger',
  completed: 'primary',
  refunded: 'neutral',
  unknown: 'neutral',
};

function SaleBadge({ status }: Pick<Sale, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      tone={statusTones[status]}
      label={t(getLabelKey(`marketplace.sales.statuses.${status}`))}
    />
  );
}

interface SaleRowProps {
  sale: Sale;
  partyName: string;
  onPress: () => void;
}

export function SaleRow({ sale, partyName, onPress }: SaleRowProps): ReactNode {
  return (
    <ListRow
      title={sale.title}
      subtitle={joinDetails(formatAmount(sale.priceOre), partyName)}
      trailing={<SaleBadge status={sale.status} />}
      onPress={onPress}
    />
  );
}

export function SaleSummary({ sale }: { sale: Sale }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatLocalDate } = useFormatters();
  const dueAt = sale.status === 'disputed' ? sale.refundDueAt : sale.payoutDueAt;
  const hint = t(
    sale.status === 'unknown' ? 'common.unknownRecord' : `marketplace.sales.hints.${sale.status}`,
    {
      time: formatTime(sale.reservedUntil),
      date: dueAt && formatLocalDate(dueAt),
    },
  );
  return (
    <>
      <Card>
        <Row gap="md" style={{ justifyContent: 'space-between' }}>
          <Text variant="heading">{sale.title}</Text>
          <SaleBadge status={sale.status} />
        </Row>
        <DetailRow
          label={t('marketplace.sales.seller')}
          value={translateName(t, sale.sellerName)}
        />
        <DetailRow label={t('marketplace.sales.buyer')} value={translateName(t, sale.buyerName)} />
        <Divider />
        <DetailRow
          isTotal
          label={t('marketplace.form.price')}
          value={formatAmount(sale.priceOre)}
        />
        <RefundRows refunds={sale.refunds} />
      </Card>
      {sale.payoutStatus === null ? (
        <Notice message={hint} />
      ) : (
        <Notice
          tone={sale.payoutStatus === 'failed' ? 'warning' : undefined}
          message={t(getLabelKey(`marketplace.sales.payoutStatuses.${sale.payoutStatus}`))}
        />
      )}
      {sale.problemDescription !== null && (
        <Card gap="xs">
          <Text variant="label">{t('marketplace.sales.problem')}</Text>
          <Text selectable>{sale.problemDescription}</Text>
        </Card>
      )}
    </>
  );
}
