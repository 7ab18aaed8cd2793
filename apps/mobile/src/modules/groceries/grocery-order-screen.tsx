import {
  cancelGroceryOrderEndpoint,
  getGroceryOrderEndpoint,
  isBeforePacking,
  type GroceryOrder,
} from '@brf/contract/modules/groceries';
import { getStoreEndpoint } from '@brf/contract/modules/groceries/store';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess, useIsModuleEnabled } from '../../api/session-context.ts';
import { OrderContact } from '../../core/suppliers/order-contact.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Text } from '../../ui/content/text.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { OrderProgress } from './order-progress.tsx';
import { OrderSummary } from './order-summary.tsx';
import { TotalsCard } from './totals-card.tsx';
import { useCart } from './use-cart.ts';

function OrderAgainButton({ order }: { order: GroceryOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLoaded, putItems } = useCart(order.supplierId);

  async function fillCart(): Promise<void> {
    await putItems(order.items);
    navigation.navigate('GroceryCart');
  }

  return (
    <Button
      variant="secondary"
      icon={Repeat}
      label={t('groceries.orderAgain')}
      onPress={fillCart}
      isDisabled={!isLoaded}
    />
  );
}

function ItemRow({ item }: { item: GroceryOrder['items'][number] }): ReactNode {
  const { t } = useTranslation();
  const { name, quantity, missingQuantity, priceOre } = item;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        `${quantity} × ${formatAmount(priceOre)}`,
        missingQuantity > 0 && t('groceries.missing', { quantity: missingQuantity }),
      )}
      trailing={<Text>{formatAmount(quantity * priceOre)}</Text>}
    />
  );
}

export function GroceryOrderScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderId } = useRouteParams<'GroceryOrder'>();
  const query = useEndpointQuery(getGroceryOrderEndpoint, { orderId });
  const isModuleEnabled = useIsModuleEnabled('groceries');
  const canOrder = useHasAccess('household') && isModuleEnabled;
  const store = useEndpointQuery(getStoreEndpoint, {}, { enabled: canOrder }).data?.store;
  const cancelOrder = useEndpointMutation(cancelGroceryOrderEndpoint);

  function renderFooter(order: GroceryOrder): ReactNode {
    if (order.status === 'unpaid') {
      return (
        <Button
          label={t('groceries.pay')}
          onPress={() => navigation.navigate('Payment', { invoiceId: order.invoiceId })}
        />
      );
    }
    // The association may have changed store since the order.
    return canOrder && order.supplierId === store?.supplierId && <OrderAgainButton order={order} />;
  }

  return (
    <QueryScreen query={query} renderFooter={renderFooter}>
      {(order) => (
        <>
          <ListGroup>
            <OrderSummary order={order} />
            {order.note !== '' && <ListRow title={t('groceries.note')} subtitle={order.note} />}
          </ListGroup>
          <OrderProgress order={order} />
          <Section title={order.storeName}>
            <ListGroup>
              {order.items.map((item) => (
                <ItemRow key={item.sku} item={item} />
              ))}
            </ListGroup>
          </Section>
          <TotalsCard {...order} />
          <OrderContact
            name={order.storeName}
            phone={order.storePhone}
            email={order.storeEmail}
            messages={order.messages}
          />
          {order.canDispute && (
            <Button
              variant="secondary"
              label={t('groceries.dispute')}
              onPress={() => navigation.navigate('GroceryDispute', { orderId })}
            />
          )}
          {isBeforePacking(order.status) && (
            <ConfirmationButton
              variant="danger"
              label={t('groceries.cancel')}
              question={t('groceries.cancelQuestion')}
              message={t('groceries.cancelHint')}
              onConfirm={() => cancelOrder({ orderId })}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}
