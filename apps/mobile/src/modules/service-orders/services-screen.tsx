import {
  serviceCategorySchema,
  type ServiceCategory,
  type Supplier,
} from '@brf/contract/core/suppliers';
import { listServiceSuppliersEndpoint } from '@brf/contract/modules/service-orders';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { categoryIcons } from '../../core/suppliers/category-icons.ts';
import { ServiceRow } from '../../core/suppliers/service-row.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { Menu } from '../../navigation/menu.tsx';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

function SupplierCard({ supplier }: { supplier: Supplier }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: supplierId, name, category, description, services } = supplier;
  return (
    <ListGroup>
      <ListRow
        icon={categoryIcons[category]}
        title={name}
        subtitle={joinDetails(t(getLabelKey(`suppliers.categories.${category}`)), description)}
      />
      {services.map((service) => (
        <ServiceRow
          key={service.id}
          service={service}
          onPress={() =>
            navigation.navigate('NewServiceOrder', { supplierId, serviceId: service.id })
          }
        />
      ))}
    </ListGroup>
  );
}

/** Omits the categories for which the response has no supplier. */
function useOfferedCategories(): ServiceCategory[] {
  const { data: suppliers = [], hasNextPage } = usePagedQuery(listServiceSuppliersEndpoint, {});
  return serviceCategorySchema.options.filter(
    (value) => hasNextPage || suppliers.some(({ category }) => category === value),
  );
}

export function ServicesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_facilities');
  const [category, setCategory] = useState<ServiceCategory>();
  const query = usePagedQuery(listServiceSuppliersEndpoint, { category });
  const categoryOptions = useOfferedCategories().map((value) => ({
    value,
    label: t(`suppliers.categories.${value}`),
  }));
  const addAction = {
    label: t('suppliers.add'),
    onPress: () => navigation.navigate('NewSupplier', { category: 'cleaning' }),
  };
  return (
    <Screen>
      <PagedList
        query={query}
        layout="cards"
        header={
          <>
            <Menu
              items={[
                {
                  screen: 'ServiceOrders',
                  titleKey: 'serviceOrders.myOrders',
                  icon: ClipboardList,
                },
              ]}
            />
            <FilterChips
              options={[{ value: undefined, label: t('common.all') }, ...categoryOptions]}
              value={category}
              onChange={setCategory}
            />
          </>
        }
        renderItem={(supplier) => <SupplierCard supplier={supplier} />}
        isFiltered={category !== undefined}
        empty={{
          icon: Sparkles,
          title: t('suppliers.noSuppliers'),
          message: t('serviceOrders.noSuppliersHint'),
          action: canManage ? addAction : undefined,
        }}
      />
    </Screen>
  );
}
