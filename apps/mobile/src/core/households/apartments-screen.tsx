import {
  createInviteLettersEndpoint,
  listApartmentsEndpoint,
  sendInviteMailsEndpoint,
} from '@brf/contract/core/households';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Mails from 'lucide-react-native/icons/mails';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { RequiresAccess } from '../../api/requires-access.tsx';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { useOpenFile } from '../files/use-open-file.ts';

const filters = ['all', 'joined', 'notJoined'] as const;

function InviteMailsRow(): ReactNode {
  const { t } = useTranslation();
  const { confirmAction, showSuccess } = useFeedback();
  const sendInviteMails = useEndpointMutation(sendInviteMailsEndpoint);

  async function confirmSend(): Promise<void> {
    if (
      await confirmAction({
        title: t('households.inviteMailsQuestion'),
        confirmLabel: t('common.send'),
      })
    ) {
      const { mailCount } = await sendInviteMails({});
      showSuccess(t('households.inviteMailsSent', { count: mailCount }));
    }
  }

  return (
    <ListRow
      icon={AtSign}
      title={t('households.inviteMails')}
      subtitle={t('households.inviteMailsHint')}
      onPress={confirmSend}
    />
  );
}

export function ApartmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const canManage = useHasAccess('manage_registers');
  const navigation = useNavigation();
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listApartmentsEndpoint, { filter, search });
  const openLetters = useOpenFile(createInviteLettersEndpoint);

  const addAction = {
    label: t('common.add'),
    icon: Plus,
    onPress: () => navigation.navigate('NewApartment'),
  };

  const header = (
    <>
      <RequiresAccess access="manage_registers">
        <ListGroup>
          <ListRow
            icon={FileSpreadsheet}
            title={t('households.importApartments')}
            onPress={() => navigation.navigate('ImportApartments')}
          />
          <InviteMailsRow />
          <ListRow
            icon={Mails}
            title={t('households.inviteLetters')}
            subtitle={t('households.inviteLettersHint')}
            onPress={() => openLetters({}, `${t('households.inviteLetters')}.pdf`)}
          />
        </ListGroup>
      </RequiresAccess>
      <SearchInput onSearch={setSearch} />
      <FilterChips
        options={filters.map((value) => ({ value, label: t(`households.filters.${value}`) }))}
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
        renderItem={({
          id,
          apartmentNumber,
          streetAddress,
          nationalApartmentNumber,
          memberCount,
        }) => (
          <ListRow
            title={t('common.apartment', { apartmentNumber })}
            subtitle={joinDetails(streetAddress, nationalApartmentNumber)}
            trailing={
              memberCount > 0 ? (
                <Badge label={t('households.filters.joined')} />
              ) : (
                <Badge tone="neutral" label={t('households.filters.notJoined')} />
              )
            }
            onPress={() => navigation.navigate('Apartment', { apartmentId: id })}
          />
        )}
        isFiltered={filter !== 'all' || search !== ''}
        empty={{
          icon: DoorClosed,
          title: t('households.noApartments'),
          message: t('households.noApartmentsHint'),
        }}
        floatingAction={canManage ? addAction : undefined}
      />
    </Screen>
  );
}
