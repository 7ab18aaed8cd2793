import {
  cancelGroceryOrderEndpoint,
  createGroceryOrderEndpoint,
  sumItemPrices,
} from '@brf/contract/modules/groceries';
import {
  groceryModeSchema,
  listCartProductsEndpoint,
  listGroceryWindowsEndpoint,
  type GroceryMode,
  type GroceryWindow,
  type ProductFields,
  type Store,
} from '@brf/contract/modules/groceries/store';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { refetchChanges, useEndpointQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Caption } from '../../ui/content/text.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { QueryView, type QueryState } from '../../ui/feedback/query-view.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { ScreenLoader, ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { CartLines } from './cart-lines.tsx';
import { StoreLoader } from './store-loader.tsx';
import { TotalsCard } from './totals-card.tsx';
import { useCart } from './use-cart.ts';
import { WindowPicker } from './window-picker.tsx';

const formSchema = createGroceryOrderEndpoint.input.pick({ note: true });

interface CheckoutProps {
  store: Store;
  products: ProductFields[];
  mode: GroceryMode;
  onModeChange: (mode: GroceryMode) => void;
  windowsQuery: QueryState<GroceryWindow[]>;
}

function listOfferedModes({ windowRules }: Store): GroceryMode[] {
  return groceryModeSchema.options.filter((mode) => windowRules.some((rule) => rule.mode === mode));
}

function Checkout({ store, products, mode, onModeChange, windowsQuery }: CheckoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { replaceScreen } = useScreenExit();
  const queryClient = useQueryClient();
  const { supplierId } = store;
  const cart = useCart(supplierId);
  const cancelOrder = useEndpointMutation(cancelGroceryOrderEndpoint);
  const [selectedStart, setSelectedStart] = useState<string>();
  const createOrder = useEndpointMutation(createGroceryOrderEndpoint);
  const form = useZodForm(formSchema, { note: '' });

  const lines = cart.items.map((item) => ({
    item,
    product: products.find(({ sku }) => sku === item.sku),
  }));
  const items = lines.flatMap(({ item, product }) =>
    product ? { ...item, priceOre: product.priceOre } : [],
  );
  const deliveryFeeOre = mode === 'delivery' ? store.deliveryFeeOre : 0;
  const window = windowsQuery.data?.find(({ windowStart }) => windowStart === selectedStart);

  async function submitOrder(
    { windowStart, note }: { windowStart: string; note: string },
    id: string,
  ): Promise<void> {
    const order = { id, supplierId, items, mode, windowStart, deliveryFeeOre, note };
    const { invoiceId } = await createOrder(order).catch(async (error: unknown) => {
      // A 4xx error means that a displayed price, fee or window is outdated.
      await refetchChanges(queryClient, [{ topic: 'suppliers' }]);
      throw error;
    });
    replaceScreen('GroceryOrder', { orderId: id });
    navigation.navigate('Payment', { invoiceId });
    await cart.clearCart();
  }

  const { submitRecord, firstAttempt } = useNewRecord({
    createRecord: submitOrder,
    cancelRecord: (orderId) => cancelOrder({ orderId }),
    describeRecord(storedFields) {
      const order = createGroceryOrderEndpoint.input.parse(storedFields);
      return joinDetails(
        t(`groceries.modes.${order.mode}`),
        formatAmount(sumItemPrices(order.items) + order.deliveryFeeOre),
        order.note,
      );
    },
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('groceries.pay')}
      onSubmit={async ({ note }) =>
        window && submitRecord({ windowStart: window.windowStart, note })
      }
      firstAttempt={firstAttempt}
      isSubmitDisabled={window === undefined || items.length === 0}
      footerNote={
        window === undefined && <Caption align="center">{t('groceries.chooseWindow')}</Caption>
      }
    >
      <CartLines supplierId={supplierId} lines={lines} />
      <SegmentedControl
        options={listOfferedModes(store).map((value) => ({
          value,
          label: t(`groceries.modes.${value}`),
        }))}
        value={mode}
        onChange={onModeChange}
      />
      <QueryView query={windowsQuery}>
        {(windows) => <WindowPicker windows={windows} value={window} onChange={setSelectedStart} />}
      </QueryView>
      <TextField
        control={form.control}
        name="note"
        label={t('groceries.note')}
        hint={t('groceries.sharingHint')}
      />
      <TotalsCard
        totalOre={sumItemPrices(items) + deliveryFeeOre}
        deliveryFeeOre={deliveryFeeOre}
      />
    </FormScreen>
  );
}

function PricedCart({ store }: { store: Store }): ReactNode {
  const { supplierId } = store;
  const { items } = useCart(supplierId);
  // The query keeps removed products, so that removing one does not reload the form.
  const [skus, setSkus] = useState<string[]>([]);
  if (items.some(({ sku }) => !skus.includes(sku))) {
    setSkus(items.map(({ sku }) => sku));
  }
  const query = useEndpointQuery(listCartProductsEndpoint, { supplierId, skus: skus.join(',') });
  const [mode, setMode] = useState(listOfferedModes(store)[0] ?? 'delivery');
  const windowsQuery = useEndpointQuery(listGroceryWindowsEndpoint, { supplierId, mode });
  return (
    <ScreenLoader query={query}>
      {(products) => (
        <Checkout
          store={store}
          products={products}
          mode={mode}
          onModeChange={setMode}
          windowsQuery={windowsQuery}
        />
      )}
    </ScreenLoader>
  );
}

function StoreCart({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const { items, isLoaded } = useCart(store.supplierId);
  if (items.length > 0) {
    return <PricedCart store={store} />;
  }
  return (
    <ScrollScreen>
      {isLoaded && (
        <EmptyState
          icon={ShoppingBasket}
          title={t('groceries.emptyCart')}
          message={t('groceries.emptyCartHint')}
        />
      )}
    </ScrollScreen>
  );
}

export function CartScreen(): ReactNode {
  return <StoreLoader>{(store) => <StoreCart store={store} />}</StoreLoader>;
}
