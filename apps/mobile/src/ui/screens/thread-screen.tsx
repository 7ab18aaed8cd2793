import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getVisibleData } from '../../api/visible-data.ts';
import { TextButton } from '../buttons/text-button.tsx';
import { useAction } from '../buttons/use-action.ts';
import { Text } from '../content/text.tsx';
import { QueryView } from '../feedback/query-view.tsx';
import { MessageComposer, type MessageComposerProps } from '../inputs/message-composer.tsx';
import { Column } from '../layout.tsx';
import { MemoisedItem } from '../lists/memoised-item.tsx';
import type { PagedQueryState } from '../lists/paged-list.tsx';
import { VirtualList } from '../lists/virtual-list.tsx';
import { spacing } from '../theme.ts';
import { Screen } from './screen.tsx';

interface ThreadScreenProps<Item> {
  /** Lists the newest item first. The screen shows it last. */
  query: PagedQueryState<Item>;
  header: ReactNode;
  renderItem: (item: Item) => ReactElement;
  emptyMessage: string;
  /** The list scrolls to this item once it is loaded. */
  focusedItemId?: string;
  /** Undefined if the thread is closed. */
  composer: MessageComposerProps | undefined;
}

/** A subject, its messages in chronological order, and an input for the next one. */
export function ThreadScreen<Item extends { id: string }>({
  query,
  header,
  renderItem,
  emptyMessage,
  focusedItemId,
  composer,
}: ThreadScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Item>>(null);
  const refresh = useAction(query.refetch);
  const items = [...(getVisibleData(query) ?? [])];
  items.reverse();

  const [hasLayout, setHasLayout] = useState(false);
  const scrolledItemIdRef = useRef<string>(undefined);
  const focusedIndex = items.findIndex(({ id }) => id === focusedItemId);
  useEffect(() => {
    if (hasLayout && focusedIndex !== -1 && scrolledItemIdRef.current !== focusedItemId) {
      scrolledItemIdRef.current = focusedItemId;
      void listRef.current?.scrollToIndex({ index: focusedIndex });
    }
  }, [hasLayout, focusedIndex, focusedItemId]);

  async function sendMessage(message: { id: string; body: string }): Promise<void> {
    await composer?.onSend(message);
    requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: true }));
  }

  return (
    <Screen>
      <VirtualList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          // The key resets the state of a recycled cell, such as an open menu.
          <View key={item.id} style={{ paddingBottom: spacing.sm }}>
            <MemoisedItem>{renderItem(item)}</MemoisedItem>
          </View>
        )}
        ListHeaderComponent={
          <Column gap="lg" style={{ paddingBottom: spacing.sm }}>
            {header}
            {query.hasNextPage && (
              <TextButton
                label={t('common.showEarlier')}
                onPress={() => query.fetchNextPage({ cancelRefetch: false })}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => <Text colour="textMuted">{emptyMessage}</Text>}
          </QueryView>
        }
        onLoad={() => setHasLayout(true)}
        refreshing={refresh.isPending}
        onRefresh={refresh.runAction}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ padding: spacing.lg }}
      />
      {composer && <MessageComposer {...composer} onSend={sendMessage} />}
    </Screen>
  );
}
