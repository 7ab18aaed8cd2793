import { listGroceryOrdersEndpoint } from '@brf/contract/modules/groceries';
import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { OrderSummary } from './order-summary.tsx';

export function GroceryOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(listGroceryOrdersEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(order) => (
          <OrderSummary
            order={order}
            onPress={() => navigation.navigate('GroceryOrder', { orderId: order.id })}
          />
        )}
        empty={{
          icon: ShoppingBasket,
          title: t('groceries.noOrders'),
          message: t('groceries.noOrdersHint'),
        }}
      />
    </Screen>
  );
}
