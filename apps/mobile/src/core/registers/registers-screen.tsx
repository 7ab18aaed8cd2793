import {
  downloadApartmentRegisterEndpoint,
  downloadMemberRegisterEndpoint,
  getRegisterSummaryEndpoint,
  listOwnersEndpoint,
  mergePersonsEndpoint,
  type PersonSummary,
} from '@brf/contract/core/registers';
import BookUser from 'lucide-react-native/icons/book-user';
import FileText from 'lucide-react-native/icons/file-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { useOpenFile } from '../files/use-open-file.ts';

function PrintedRegisters(): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const summary = useEndpointQuery(getRegisterSummaryEndpoint, {});
  const openMemberRegister = useOpenFile(downloadMemberRegisterEndpoint);
  const openApartmentRegister = useOpenFile(downloadApartmentRegisterEndpoint);

  async function printMemberRegister(): Promise<void> {
    const { data } = await summary.refetch({ throwOnError: true });
    const warning = {
      title: t('registers.protectedWarningTitle'),
      message: t('registers.protectedWarning'),
      confirmLabel: t('common.continue'),
    };
    if (data?.hasProtectedOwner === false || (await confirmAction(warning))) {
      await openMemberRegister({}, `${t('registers.memberRegister')}.pdf`);
    }
  }

  return (
    <ListGroup>
      <ListRow
        icon={BookUser}
        title={t('registers.memberRegister')}
        subtitle={t('registers.memberRegisterHint')}
        onPress={printMemberRegister}
      />
      <ListRow
        icon={FileText}
        title={t('registers.apartmentRegister')}
        subtitle={t('registers.apartmentRegisterHint')}
        onPress={() => openApartmentRegister({}, `${t('registers.apartmentRegister')}.pdf`)}
      />
    </ListGroup>
  );
}

function OwnerRow({ id, name, apartmentNumbers, hasAccount, namesake }: PersonSummary): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const canManage = useHasAccess('manage_registers');
  const mergePersons = useEndpointMutation(mergePersonsEndpoint);

  async function confirmMerge(duplicate: NonNullable<PersonSummary['namesake']>): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('registers.mergeQuestion', {
        name,
        first: apartmentNumbers.join(', '),
        second: duplicate.apartmentNumbers.join(', '),
      }),
      message: t('registers.mergeHint'),
      confirmLabel: t('registers.merge'),
    });
    if (isConfirmed) {
      await mergePersons({ personId: id, duplicateId: duplicate.id });
    }
  }

  return (
    <ListRow
      title={name || t('registers.protectedIdentity')}
      subtitle={joinDetails(
        t('common.apartment', { apartmentNumber: apartmentNumbers.join(', ') }),
        t(hasAccount ? 'registers.hasAccount' : 'registers.hasNoAccount'),
      )}
      trailing={
        canManage &&
        namesake && (
          <TextButton label={t('registers.samePerson')} onPress={() => confirmMerge(namesake)} />
        )
      }
    />
  );
}

export function RegistersScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listOwnersEndpoint, { search });
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={
          <>
            <PrintedRegisters />
            <SearchInput onSearch={setSearch} />
          </>
        }
        renderItem={(owner) => <OwnerRow {...owner} />}
        isFiltered={search !== ''}
        empty={{
          icon: UsersRound,
          title: t('registers.noOwners'),
          message: t('registers.noOwnersHint'),
        }}
      />
    </Screen>
  );
}
