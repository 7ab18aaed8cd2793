import { sumItemPrices } from '@brf/contract/groceries';
import {
  listProductsEndpoint,
  type ProductFields,
  type Store,
} from '@brf/contract/groceries-store';
import { formatAmount } from '@brf/contract/money';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { useIsAdmin } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { Menu } from '../../navigation/menu.tsx';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { Badge } from '../../ui/badge.tsx';
import { FilterChips } from '../../ui/chips.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { PagedList } from '../../ui/paged-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SearchInput } from '../../ui/search-input.tsx';
import { QuantityControl } from './quantity-control.tsx';
import { StoreLoader } from './store-loader.tsx';
import { useCart } from './use-cart.ts';

function ProductRow({
  supplierId,
  product,
}: {
  supplierId: string;
  product: ProductFields;
}): ReactNode {
  const { t } = useTranslation();
  const { name, priceOre, unitPriceOre, unit, isAvailable } = product;
  const unitPrice = unitPriceOre !== null && unit !== '' && `${formatAmount(unitPriceOre)}/${unit}`;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(formatAmount(priceOre), unitPrice)}
      trailing={
        isAvailable ? (
          <QuantityControl supplierId={supplierId} product={product} />
        ) : (
          <Badge label={t('groceries.soldOut')} tone="neutral" />
        )
      }
    />
  );
}

function Catalogue({ store }: { store: Store }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const { supplierId } = store;
  const { items } = useCart(supplierId);
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<string>();
  const query = usePagedQuery(listProductsEndpoint, { supplierId, category, search });
  const categoryOptions = store.categories.map((value) => ({ value, label: value }));
  const cartAction = {
    label: t('groceries.openCart', { amount: formatAmount(sumItemPrices(items)) }),
    icon: ShoppingBasket,
    onPress: () => navigation.navigate('GroceryCart'),
  };
  const setUpAction = {
    label: t('groceries.admin.setUp'),
    onPress: () => navigation.navigate('GroceryStore'),
  };
  return (
    <Screen>
      <ScreenHeader title={store.name} />
      <PagedList
        query={query}
        layout="rows"
        header={
          <>
            {!store.isOnboarded && <Notice tone="warning" message={t('groceries.notOpen')} />}
            <Menu
              items={[
                { screen: 'GroceryOrders', titleKey: 'groceries.myOrders', icon: ClipboardList },
              ]}
            />
            <SearchInput onSearch={setSearch} />
            <FilterChips
              options={[{ value: undefined, label: t('common.all') }, ...categoryOptions]}
              value={category}
              onChange={setCategory}
            />
          </>
        }
        hasStatelessItems
        renderItem={(product) => <ProductRow supplierId={supplierId} product={product} />}
        isFiltered={search !== '' || category !== undefined}
        empty={{
          icon: ShoppingBasket,
          title: t('groceries.noProducts'),
          message: t('groceries.noProductsHint'),
          action: isAdmin ? setUpAction : undefined,
        }}
        floatingAction={items.length > 0 ? cartAction : undefined}
      />
    </Screen>
  );
}

export function GroceriesScreen(): ReactNode {
  return <StoreLoader>{(store) => <Catalogue store={store} />}</StoreLoader>;
}
