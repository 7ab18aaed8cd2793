import { listServiceOrdersEndpoint } from '@brf/contract/modules/service-orders';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { OrderListScreen } from '../../core/suppliers/order-list-screen.tsx';
import { OrderSummary } from './order-summary.tsx';

export function ServiceOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listServiceOrdersEndpoint, {});
  const empty = {
    icon: ClipboardList,
    title: t('serviceOrders.noOrders'),
    message: t('serviceOrders.noOrdersHint'),
  };
  return (
    <OrderListScreen
      query={query}
      OrderRow={OrderSummary}
      orderScreen="ServiceOrder"
      empty={empty}
    />
  );
}
