import {
  listOwnThreadsEndpoint,
  listThreadQueueEndpoint,
  threadFilterSchema,
  type ThreadFilter,
} from '@brf/contract/modules/messages';
import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { ApartmentHeading } from '../../core/households/apartment-heading.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { MessageThreadRow } from './thread-row.tsx';

export function OwnThreadsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(listOwnThreadsEndpoint, {});
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={(thread) => <MessageThreadRow thread={thread} />}
        empty={{
          icon: MessageSquare,
          title: t('messages.empty'),
          message: t('messages.emptyHint'),
        }}
        floatingAction={{
          icon: SquarePen,
          label: t('messages.writeToBoard'),
          onPress: () => navigation.navigate('NewThreadToBoard'),
        }}
      />
    </Screen>
  );
}

/** With an apartment, it lists the threads of that apartment's current and former households. */
export function ThreadQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const apartmentId = useRouteParams<'ThreadQueue'>()?.apartmentId;
  const initialFilter = apartmentId === undefined ? 'open' : 'all';
  const [filter, setFilter] = useState<ThreadFilter>(initialFilter);
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listThreadQueueEndpoint, { filter, apartmentId, search });

  const header = (
    <>
      {apartmentId === undefined ? (
        <SearchInput onSearch={setSearch} />
      ) : (
        <ApartmentHeading apartmentId={apartmentId} />
      )}
      <FilterChips
        options={threadFilterSchema.options.map((value) => ({
          value,
          label: t(`messages.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={header}
        renderItem={(thread) => <MessageThreadRow thread={thread} />}
        isFiltered={filter !== initialFilter || search !== ''}
        empty={{
          icon: Inbox,
          title: t(filter === 'open' ? 'messages.emptyQueue' : 'messages.empty'),
          message: t('messages.emptyQueueHint'),
        }}
        floatingAction={{
          icon: SquarePen,
          label: t('messages.writeToHousehold'),
          onPress: () => navigation.navigate('NewThreadToHousehold', { apartmentId }),
        }}
      />
    </Screen>
  );
}
