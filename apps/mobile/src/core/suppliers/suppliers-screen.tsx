import { listSuppliersEndpoint } from '@brf/contract/core/suppliers';
import { useNavigation } from '@react-navigation/native';
import Hammer from 'lucide-react-native/icons/hammer';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { categoryIcons } from './category-icons.ts';

export function SuppliersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(listSuppliersEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={({ id, name, category, isOnboarded }) => (
          <ListRow
            icon={categoryIcons[category]}
            title={name}
            subtitle={t(getLabelKey(`suppliers.categories.${category}`))}
            trailing={
              isOnboarded ? undefined : <Badge label={t('suppliers.waiting')} tone="warning" />
            }
            onPress={() => navigation.navigate('Supplier', { supplierId: id })}
          />
        )}
        empty={{
          icon: Hammer,
          title: t('suppliers.noSuppliers'),
          message: t('suppliers.noSuppliersHint'),
        }}
        floatingAction={{
          label: t('suppliers.add'),
          icon: Plus,
          onPress: () => navigation.navigate('NewSupplier', { category: 'cleaning' }),
        }}
      />
    </Screen>
  );
}
