import type { GroceryOrder, GroceryOrderStatus } from '@brf/contract/modules/groceries';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Icon } from '../../ui/content/icon.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Card, Row } from '../../ui/layout.tsx';

function Step({ status, isDone }: { status: GroceryOrderStatus; isDone: boolean }): ReactNode {
  const { t } = useTranslation();
  const step = t(`groceries.statuses.${status}`);
  return (
    <Row
      accessible
      role="listitem"
      aria-label={t(isDone ? 'groceries.stepDone' : 'groceries.stepPending', { step })}
      gap="md"
    >
      <Icon icon={isDone ? CircleCheck : Circle} colour={isDone ? 'primary' : 'textMuted'} />
      <Text variant={isDone ? 'label' : 'body'} colour={isDone ? 'text' : 'textMuted'}>
        {step}
      </Text>
    </Row>
  );
}

export function OrderProgress({ order }: { order: GroceryOrder }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatLocalDate } = useFormatters();
  const { status, mode, cancelReason, holdExpiresAt, answerDueAt } = order;
  if (status === 'unknown' || mode === 'unknown' || cancelReason === 'unknown') {
    return null;
  }
  if (cancelReason !== null) {
    return <Notice message={t(`groceries.cancelReasons.${cancelReason}`)} />;
  }
  if (status === 'unpaid') {
    return (
      <Notice
        tone="warning"
        message={t('groceries.holdHint', { time: formatTime(holdExpiresAt) })}
      />
    );
  }
  if (answerDueAt !== null) {
    return (
      <Notice
        tone="warning"
        message={t('groceries.answerHint', { date: formatLocalDate(answerDueAt) })}
      />
    );
  }
  const handover = mode === 'delivery' ? 'out' : 'ready';
  const steps: GroceryOrderStatus[] = ['placed', 'packed', handover, 'completed'];
  const currentIndex = steps.indexOf(status === 'acknowledged' ? 'placed' : status);
  return (
    <Card role="list">
      {steps.map((step, index) => (
        <Step key={step} status={step} isDone={index <= currentIndex} />
      ))}
    </Card>
  );
}
