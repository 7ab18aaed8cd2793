import {
  acceptQuoteEndpoint,
  cancelServiceOrderEndpoint,
  endServiceSeriesEndpoint,
  getServiceOrderEndpoint,
  type ServiceOrder,
} from '@brf/contract/modules/service-orders';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { RefundRows } from '../../core/billing/refund-rows.tsx';
import { OrderContact } from '../../core/suppliers/order-contact.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { Card } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { OrderNotice } from './order-notice.tsx';
import { OrderSummary } from './order-summary.tsx';
import { PriceCard } from './price-card.tsx';

const invoiceLabelKeys: Partial<Record<ServiceOrder['status'], ParseKeys>> = {
  done: 'serviceOrders.pay',
  paid: 'billing.showReceipt',
};

function getCancelAction({ status, intervalWeeks }: ServiceOrder): 'skip' | 'decline' | 'cancel' {
  if (intervalWeeks !== null) {
    return 'skip';
  }
  return status === 'quoted' ? 'decline' : 'cancel';
}

function CancelButton({ order }: { order: ServiceOrder }): ReactNode {
  const { t } = useTranslation();
  const cancelOrder = useEndpointMutation(cancelServiceOrderEndpoint);
  const action = getCancelAction(order);
  return (
    <ConfirmationButton
      variant="danger"
      label={t(`serviceOrders.${action}`)}
      question={t(`serviceOrders.${action}Question`)}
      onConfirm={() => cancelOrder({ orderId: order.id })}
    />
  );
}

function SeriesNotice({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const { confirmAction, showSuccess } = useFeedback();
  const endSeries = useEndpointMutation(endServiceSeriesEndpoint);
  const label = t('serviceOrders.endSeries');

  async function confirmEnd(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('serviceOrders.endSeriesQuestion'),
      message: t('serviceOrders.endSeriesHint'),
      confirmLabel: label,
    });
    if (isConfirmed) {
      await endSeries({ orderId });
      showSuccess(t('serviceOrders.seriesEnded'));
    }
  }

  return (
    <Notice
      icon={Repeat}
      message={t('serviceOrders.seriesHint')}
      action={{ label, onPress: confirmEnd }}
    />
  );
}

export function ServiceOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { orderId } = useRouteParams<'ServiceOrder'>();
  const query = useEndpointQuery(getServiceOrderEndpoint, { orderId });
  const acceptQuote = useEndpointMutation(acceptQuoteEndpoint);

  async function acceptPrice(expectedPayOre: number): Promise<void> {
    try {
      await acceptQuote({ orderId, expectedPayOre });
    } catch (error) {
      // A revised quote or the yearly limit may have changed the price since it was read.
      await query.refetch();
      throw error;
    }
    showSuccess(t('serviceOrders.accepted'));
  }

  function renderFooter({ status, price, invoiceId }: ServiceOrder): ReactNode {
    if (status === 'quoted' && price !== null) {
      const label = t('serviceOrders.accept', { amount: formatAmount(price.payOre) });
      return <Button label={label} onPress={() => acceptPrice(price.payOre)} requiresConnection />;
    }
    return (
      invoiceId !== null && (
        <Button
          variant={status === 'done' || status === 'paid' ? 'primary' : 'secondary'}
          label={t(invoiceLabelKeys[status] ?? 'serviceOrders.showInvoice')}
          onPress={() => navigation.navigate('Payment', { invoiceId })}
        />
      )
    );
  }

  return (
    <QueryScreen query={query} renderFooter={renderFooter}>
      {(order) => (
        <>
          <ListGroup>
            <OrderSummary order={order} />
            {order.description !== '' && (
              <ListRow title={t('serviceOrders.description')} subtitle={order.description} />
            )}
          </ListGroup>
          <OrderNotice order={order} />
          {order.status !== 'cancelled' && (
            <PriceCard price={order.price} deductionType={order.deductionType} />
          )}
          {order.refunds.length > 0 && (
            <Card>
              <RefundRows refunds={order.refunds} />
            </Card>
          )}
          <OrderContact
            name={order.supplierName}
            phone={order.supplierPhone}
            email={order.supplierEmail}
            messages={order.messages}
          />
          {order.canDispute && (
            <Button
              variant="secondary"
              label={t('serviceOrders.dispute')}
              onPress={() => navigation.navigate('ServiceDispute', { orderId })}
            />
          )}
          {order.isSeriesActive && <SeriesNotice orderId={orderId} />}
          {order.canCancel && <CancelButton order={order} />}
          {order.status === 'accepted' && !order.canCancel && (
            <Caption>{t('serviceOrders.lateCancellationHint')}</Caption>
          )}
        </>
      )}
    </QueryScreen>
  );
}
