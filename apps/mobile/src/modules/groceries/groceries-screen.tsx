import { sumItemPrices } from '@brf/contract/modules/groceries';
import {
  listProductsEndpoint,
  type ProductFields,
  type Store,
} from '@brf/contract/modules/groceries/store';
import { formatAmount } from '@brf/contract/values/money';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { Menu } from '../../navigation/menu.tsx';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { Badge } from '../../ui/content/badge.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList, type PagedQueryState } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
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

interface ProductFilter {
  search: string;
  category?: string;
}

interface CatalogueProps {
  store: Store;
  query: PagedQueryState<ProductFields & { id: string }>;
  filter: ProductFilter;
  onFilterChange: (filter: ProductFilter) => void;
}

function Catalogue({ store, query, filter, onFilterChange }: CatalogueProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_facilities');
  const { supplierId } = store;
  const { items } = useCart(supplierId);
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
            <SearchInput onSearch={(search) => onFilterChange({ ...filter, search })} />
            <FilterChips
              options={[{ value: undefined, label: t('common.all') }, ...categoryOptions]}
              value={filter.category}
              onChange={(category) => onFilterChange({ ...filter, category })}
            />
          </>
        }
        hasStatelessItems
        renderItem={(product) => <ProductRow supplierId={supplierId} product={product} />}
        isFiltered={filter.search !== '' || filter.category !== undefined}
        empty={{
          icon: ShoppingBasket,
          title: t('groceries.noProducts'),
          message: t('groceries.noProductsHint'),
          action: canManage ? setUpAction : undefined,
        }}
        floatingAction={items.length > 0 ? cartAction : undefined}
      />
    </Screen>
  );
}

export function GroceriesScreen(): ReactNode {
  const [filter, setFilter] = useState<ProductFilter>({ search: '' });
  const query = usePagedQuery(listProductsEndpoint, filter);
  return (
    <StoreLoader>
      {(store) => (
        <Catalogue store={store} query={query} filter={filter} onFilterChange={setFilter} />
      )}
    </StoreLoader>
  );
}
