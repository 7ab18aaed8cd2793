import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../buttons/text-button.tsx';
import { QueryView } from '../feedback/query-view.tsx';
import { SearchInput } from '../inputs/search-input.tsx';
import { ListGroup, ListRow, type ListRowProps } from '../lists/list-row.tsx';
import type { PagedQueryState } from '../lists/paged-list.tsx';
import { Sheet } from './sheet.tsx';

interface SearchSheetProps<Item> {
  title: string;
  query: PagedQueryState<Item>;
  describeItem: (item: Item) => Omit<ListRowProps, 'onPress'>;
  onSearch: (search: string) => void;
  onChoose: (item: NoInfer<Item>) => void;
  onClose: () => void;
}

/** Lets the user search for one item. Choosing one also closes the sheet. */
export function SearchSheet<Item extends { id: string }>({
  title,
  query,
  describeItem,
  onSearch,
  onChoose,
  onClose,
}: SearchSheetProps<Item>): ReactNode {
  const { t } = useTranslation();

  function chooseItem(item: Item): void {
    onClose();
    onChoose(item);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <SearchInput onSearch={onSearch} />
      <QueryView query={query}>
        {(items) => (
          <ListGroup>
            {items.length === 0 && <ListRow title={t('common.noMatches')} />}
            {items.map((item) => (
              <ListRow key={item.id} {...describeItem(item)} onPress={() => chooseItem(item)} />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {query.hasNextPage && (
        <TextButton
          label={t('common.showMore')}
          onPress={() => query.fetchNextPage({ cancelRefetch: false })}
        />
      )}
    </Sheet>
  );
}
