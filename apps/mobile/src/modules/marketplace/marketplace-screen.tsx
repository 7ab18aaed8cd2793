import {
  listingTypeSchema,
  listListingsEndpoint,
  type ListingType,
} from '@brf/contract/modules/marketplace';
import { listListingThreadsEndpoint } from '@brf/contract/modules/marketplace/threads';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { ListingGrid } from './listings/listing-grid.tsx';

function HeaderActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threads = usePagedQuery(listListingThreadsEndpoint, {}).data ?? [];
  const unreadCount = threads.filter(({ isUnread }) => isUnread).length;
  return (
    <Row>
      <IconButton
        icon={MessageCircle}
        colour="primary"
        label={t('marketplace.threads.title')}
        count={unreadCount > 0 ? unreadCount : undefined}
        isFilled={unreadCount > 0}
        onPress={() => navigation.navigate('ListingThreads')}
      />
      <IconButton
        icon={ShoppingBag}
        colour="primary"
        label={t('marketplace.own.title')}
        onPress={() => navigation.navigate('OwnTrades')}
      />
    </Row>
  );
}

export function MarketplaceScreen(): ReactNode {
  const { t } = useTranslation();
  const [type, setType] = useState<ListingType>();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listListingsEndpoint, { type, search });
  const typeOptions = listingTypeSchema.options.map((value) => ({
    value,
    label: t(`marketplace.types.${value}`),
  }));
  return (
    <Screen>
      <ScreenHeader title={t('marketplace.title')} action={<HeaderActions />} />
      <Column gap="xs" style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.sm }}>
        <SearchInput onSearch={setSearch} />
        <FilterChips
          options={[{ value: undefined, label: t('common.all') }, ...typeOptions]}
          value={type}
          onChange={setType}
        />
      </Column>
      <ListingGrid key={type} query={query} isFiltered={type !== undefined || search !== ''} />
    </Screen>
  );
}
