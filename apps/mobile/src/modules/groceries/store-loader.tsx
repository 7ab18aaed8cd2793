import { getStoreEndpoint, type Store } from '@brf/contract/modules/groceries/store';
import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { ScreenLoader, ScrollScreen } from '../../ui/screens/scroll-screen.tsx';

function NoStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkAction = {
    label: t('groceries.admin.linkStore'),
    onPress: () => navigation.navigate('NewSupplier', { category: 'groceries' }),
  };
  return (
    <ScrollScreen>
      <EmptyState
        icon={ShoppingBasket}
        title={t('groceries.noStore')}
        message={t('groceries.noStoreHint')}
        action={useHasAccess('manage_facilities') ? linkAction : undefined}
      />
    </ScrollScreen>
  );
}

/** Renders `children`, which is a whole screen, if the association has a store. */
export function StoreLoader({ children }: { children: (store: Store) => ReactNode }): ReactNode {
  const query = useEndpointQuery(getStoreEndpoint, {});
  return (
    <ScreenLoader query={query}>
      {({ store }) => (store === null ? <NoStoreScreen /> : children(store))}
    </ScreenLoader>
  );
}
