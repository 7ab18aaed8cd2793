import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getVisibleData } from '../../api/visible-data.ts';
import { FloatingButton } from '../buttons/floating-button.tsx';
import type { LabelledAction } from '../buttons/text-button.tsx';
import { useAction } from '../buttons/use-action.ts';
import type { IconSource } from '../content/icon.tsx';
import { EmptyState, type EmptyStateProps } from '../feedback/empty-state.tsx';
import { QueryView, type QueryState } from '../feedback/query-view.tsx';
import { Column } from '../layout.tsx';
import { spacing } from '../theme.ts';
import { ListGroup } from './list-row.tsx';
import { MemoisedItem } from './memoised-item.tsx';
import { VirtualList } from './virtual-list.tsx';

const FLOATING_BUTTON_CLEARANCE = 88;
const CELL_PADDING = spacing.md / 2;

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  renderItem: (item: Item) => ReactElement;
  /** `rows` joins `ListRow` items into one card. `grid` has two columns. */
  layout: 'rows' | 'cards' | 'grid';
  empty: EmptyStateProps;
  /** With a search or filter in effect, an empty list shows the no-matches state. */
  isFiltered?: boolean;
  /**
   * Recycles item components, which makes scrolling faster. A recycled component keeps its state,
   * such as an open menu or an error message.
   */
  hasStatelessItems?: boolean;
  /** Scrolls with the list. */
  header?: ReactNode;
  floatingAction?: LabelledAction & { icon: IconSource };
}

/** A virtualised list with pagination, pull to refresh and every query state. Put it in a `Screen`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  layout,
  empty,
  isFiltered = false,
  hasStatelessItems = false,
  header,
  floatingAction,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const refresh = useAction(query.refetch);
  const items = getVisibleData(query) ?? [];
  const noMatches = {
    icon: SearchX,
    title: t('common.noMatches'),
    message: t('common.noMatchesHint'),
  };

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const key = hasStatelessItems ? undefined : item.id;
    if (layout !== 'rows') {
      return (
        <View key={key} style={{ paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md }}>
          <MemoisedItem>{renderItem(item)}</MemoisedItem>
        </View>
      );
    }
    return (
      <View key={key} style={{ paddingHorizontal: CELL_PADDING }}>
        <ListGroup isStart={index === 0} isEnd={index === items.length - 1}>
          <MemoisedItem>{renderItem(item)}</MemoisedItem>
        </ListGroup>
      </View>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <Column isFlexible>
      <VirtualList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderCell}
        numColumns={layout === 'grid' ? 2 : 1}
        ListHeaderComponent={
          <Column
            gap="md"
            style={{
              paddingHorizontal: CELL_PADDING,
              paddingTop: header ? spacing.lg : spacing.xs,
              paddingBottom: spacing.md,
            }}
          >
            {header}
          </Column>
        }
        ListEmptyComponent={
          <View style={{ paddingHorizontal: CELL_PADDING }}>
            <QueryView query={query}>
              {() => <EmptyState {...(isFiltered ? noMatches : empty)} />}
            </QueryView>
          </View>
        }
        ListFooterComponent={
          query.isFetchingNextPage ? <ActivityIndicator aria-label={t('common.loading')} /> : null
        }
        onEndReached={loadNextPage}
        refreshing={refresh.isPending}
        onRefresh={refresh.runAction}
        // Without the threshold, an item that arrives at the top stays hidden above the viewport.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: 100 }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: spacing.lg - CELL_PADDING,
          paddingBottom: floatingAction ? FLOATING_BUTTON_CLEARANCE : spacing.lg,
        }}
      />
      {floatingAction && <FloatingButton {...floatingAction} />}
    </Column>
  );
}
