import { formatAmount } from '@brf/contract/values/money';
import {
  listFailedTransfersEndpoint,
  retryTransferEndpoint,
  type FailedTransfer,
} from '@brf/contract/workflows/accounting';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { Card } from '../../ui/layout.tsx';
import { DetailRow } from '../../ui/lists/detail-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

function TransferCard({
  id,
  kind,
  amountOre,
  createdAt,
  invoiceNumber,
}: FailedTransfer): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const { showSuccess } = useFeedback();
  const retryTransfer = useEndpointMutation(retryTransferEndpoint);
  const subject =
    invoiceNumber === null
      ? t('accounting.transfers.privatePurchase')
      : `${t('billing.invoice')} ${invoiceNumber}`;

  async function startRetry(): Promise<void> {
    await retryTransfer({ transferId: id });
    showSuccess(t('accounting.transfers.retried'));
  }

  return (
    <Card>
      <DetailRow
        isTotal
        label={t(getLabelKey(`accounting.transfers.kinds.${kind}`))}
        value={formatAmount(amountOre)}
      />
      <Caption>{joinDetails(subject, formatDayAndTime(createdAt))}</Caption>
      <Button label={t('common.retry')} onPress={startRetry} requiresConnection />
    </Card>
  );
}

export function FailedTransfersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listFailedTransfersEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="cards"
        header={query.data?.length ? <Notice message={t('accounting.transfers.hint')} /> : null}
        renderItem={(transfer) => <TransferCard {...transfer} />}
        empty={{
          icon: CircleCheck,
          title: t('accounting.transfers.empty'),
          message: t('accounting.transfers.emptyHint'),
        }}
      />
    </Screen>
  );
}
