import { listPostsEndpoint, postFilterSchema, type PostFilter } from '@brf/contract/modules/forum';
import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Search from 'lucide-react-native/icons/search';
import SquarePen from 'lucide-react-native/icons/square-pen';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { PostCard } from './post-card.tsx';

export function ForumScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<PostFilter>('all');
  const [search, setSearch] = useState<string>();
  const query = usePagedQuery(listPostsEndpoint, { filter, search: search ?? '' });
  const isSearchOpen = search !== undefined;
  return (
    <Screen>
      <Column gap="xs" style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.sm }}>
        <Row style={{ justifyContent: 'space-between', marginRight: -spacing.md }}>
          <Text variant="title">{t('forum.title')}</Text>
          <IconButton
            icon={isSearchOpen ? X : Search}
            colour="text"
            label={t(isSearchOpen ? 'forum.closeSearch' : 'common.search')}
            onPress={() => setSearch(isSearchOpen ? undefined : '')}
          />
        </Row>
        {isSearchOpen && <SearchInput onSearch={setSearch} autoFocus />}
        <FilterChips
          options={postFilterSchema.options.map((value) => ({
            value,
            label: t(`forum.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </Column>
      <PagedList
        key={filter}
        query={query}
        layout="cards"
        hasStatelessItems
        renderItem={(post) => <PostCard post={post} />}
        isFiltered={filter !== 'all' || Boolean(search)}
        empty={{ icon: MessagesSquare, title: t('forum.noPosts'), message: t('forum.noPostsHint') }}
        floatingAction={{
          label: t('forum.write'),
          icon: SquarePen,
          onPress: () => navigation.navigate('NewPost'),
        }}
      />
    </Screen>
  );
}
