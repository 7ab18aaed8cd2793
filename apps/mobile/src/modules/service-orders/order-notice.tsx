import type { ServiceOrder } from '@brf/contract/modules/service-orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Notice } from '../../ui/feedback/notice.tsx';

/** What the order waits for, or why it has ended. */
export function OrderNotice({ order }: { order: ServiceOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatLocalDate } = useFormatters();
  const { status, cancelReason, answerDueAt, confirmedAt } = order;

  function getMessage(): string | null {
    if (cancelReason !== null && cancelReason !== 'unknown') {
      return t(`serviceOrders.cancelReasons.${cancelReason}`);
    }
    if (answerDueAt !== null) {
      return t('serviceOrders.hints.disputed', { date: formatLocalDate(answerDueAt) });
    }
    if (status === 'quoted') {
      return t('serviceOrders.hints.quoted', { date: formatDate(order.preferredDate) });
    }
    if (status === 'accepted') {
      return t(`serviceOrders.hints.${confirmedAt === null ? 'unconfirmed' : 'confirmed'}`);
    }
    return status === 'done' && !order.canDispute ? t('serviceOrders.hints.upheld') : null;
  }

  const message = getMessage();
  return message !== null && <Notice message={message} />;
}
