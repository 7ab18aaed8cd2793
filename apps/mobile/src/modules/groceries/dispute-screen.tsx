import { disputeGroceryOrderEndpoint } from '@brf/contract/modules/groceries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { OrderDisputeForm } from '../../core/suppliers/order-dispute-form.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';

export function GroceryDisputeScreen(): ReactNode {
  const { t } = useTranslation();
  const { orderId } = useRouteParams<'GroceryDispute'>();
  const disputeOrder = useEndpointMutation(disputeGroceryOrderEndpoint);
  return (
    <OrderDisputeForm orderId={orderId} hint={t('groceries.disputeHint')} onSubmit={disputeOrder} />
  );
}
