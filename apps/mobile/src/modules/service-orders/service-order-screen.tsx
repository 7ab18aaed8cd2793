import {
  acceptQuoteEndpoint,
  cancelServiceOrderEndpoint,
  endServiceSeriesEndpoint,
  getServiceOrderEndpoint,
  type ServiceOrder,
} from '@brf/contract/modules/service-orders';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { PhoneLink } from '../../ui/content/contact-links.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { OrderSummary } from './order-summary.tsx';
import { PriceCard } from './price-card.tsx';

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
      // The yearly limit may have changed the price since it was read.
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
          label={t(status === 'paid' ? 'billing.showReceipt' : 'serviceOrders.pay')}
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
            {order.supplierMessage !== '' && (
              <ListRow
                title={t('serviceOrders.supplierMessage')}
                subtitle={order.supplierMessage}
              />
            )}
          </ListGroup>
          {order.status !== 'cancelled' && (
            <PriceCard price={order.price} deductionType={order.deductionType} />
          )}
          {order.supplierPhone !== '' && <PhoneLink phone={order.supplierPhone} />}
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
