import { disputeServiceOrderEndpoint } from '@brf/contract/modules/service-orders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { OrderDisputeForm } from '../../core/suppliers/order-dispute-form.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';

export function ServiceDisputeScreen(): ReactNode {
  const { t } = useTranslation();
  const { orderId } = useRouteParams<'ServiceDispute'>();
  const disputeOrder = useEndpointMutation(disputeServiceOrderEndpoint);
  return (
    <OrderDisputeForm
      orderId={orderId}
      hint={t('serviceOrders.disputeHint')}
      onSubmit={disputeOrder}
    />
  );
}
