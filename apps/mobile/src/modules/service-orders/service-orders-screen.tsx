import { listServiceOrdersEndpoint } from '@brf/contract/modules/service-orders';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { OrderSummary } from './order-summary.tsx';

export function ServiceOrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(listServiceOrdersEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(order) => (
          <OrderSummary
            order={order}
            onPress={() => navigation.navigate('ServiceOrder', { orderId: order.id })}
          />
        )}
        empty={{
          icon: ClipboardList,
          title: t('serviceOrders.noOrders'),
          message: t('serviceOrders.noOrdersHint'),
        }}
      />
    </Screen>
  );
}
