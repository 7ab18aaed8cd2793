import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ComponentType, ReactNode } from 'react';
import type { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

interface OrderListScreenProps<Order> {
  query: UseInfiniteQueryResult<Order[]>;
  OrderRow: ComponentType<{ order: Order; onPress: () => void }>;
  /** The screen that a row opens. */
  orderScreen: 'GroceryOrder' | 'ServiceOrder';
  empty: ComponentProps<typeof EmptyState>;
}

export function OrderListScreen<Order extends { id: string }>({
  query,
  OrderRow,
  orderScreen,
  empty,
}: OrderListScreenProps<Order>): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(order) => (
          <OrderRow
            order={order}
            onPress={() => navigation.navigate(orderScreen, { orderId: order.id })}
          />
        )}
        empty={empty}
      />
    </Screen>
  );
}
