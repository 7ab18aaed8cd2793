import { listGroceryOrdersEndpoint } from '@brf/contract/modules/groceries';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { OrderListScreen } from '../../core/suppliers/order-list-screen.tsx';
import { OrderSummary } from './order-summary.tsx';

export function GroceryOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(listGroceryOrdersEndpoint, {});
  const empty = {
    icon: ShoppingBasket,
    title: t('groceries.noOrders'),
    message: t('groceries.noOrdersHint'),
  };
  return (
    <OrderListScreen
      query={query}
      OrderRow={OrderSummary}
      orderScreen="GroceryOrder"
      empty={empty}
    />
  );
}
