import { searchBoardEndpoint, type BoardSearchResult } from '@brf/contract/workflows/board';
import { useNavigation } from '@react-navigation/native';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Caption } from '../../ui/content/text.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

function ResultRow({ result }: { result: BoardSearchResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apartmentId, apartmentNumber, streetAddress, name, hasMovedOut } = result;
  const apartmentTitle = t('common.apartment', { apartmentNumber });
  const openApartment = (): void => navigation.navigate('Apartment', { apartmentId });
  if (name === '') {
    return (
      <ListRow
        icon={DoorClosed}
        title={apartmentTitle}
        subtitle={streetAddress}
        onPress={openApartment}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(apartmentTitle, hasMovedOut ? t('board.movedOut') : streetAddress)}
      onPress={openApartment}
    />
  );
}

export function BoardSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(searchBoardEndpoint, { search });
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={
          <>
            <SearchInput onSearch={setSearch} autoFocus />
            <Caption>{t('board.searchHint')}</Caption>
          </>
        }
        renderItem={(result) => <ResultRow result={result} />}
        isFiltered={search !== ''}
        empty={{
          icon: DoorClosed,
          title: t('households.noApartments'),
          message: t('households.noApartmentsHint'),
        }}
      />
    </Screen>
  );
}
