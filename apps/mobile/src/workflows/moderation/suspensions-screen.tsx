import {
  listPostingStatusesEndpoint,
  setPostingSuspendedEndpoint,
  type PostingStatus,
} from '@brf/contract/workflows/moderation';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Avatar } from '../../ui/content/avatar.tsx';
import { Text } from '../../ui/content/text.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { SearchInput } from '../../ui/inputs/search-input.tsx';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

const filters = listPostingStatusesEndpoint.input.shape.filter.options;

function MemberRow({ member }: { member: PostingStatus }): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const setSuspended = useEndpointMutation(setPostingSuspendedEndpoint);
  const { id: membershipId, name, apartmentNumber, isSuspended } = member;
  const label = t(`moderation.suspensions.${isSuspended ? 'restore' : 'suspend'}`);

  async function confirmChange(): Promise<void> {
    const title = t(`moderation.suspensions.${isSuspended ? 'restoreQuestion' : 'question'}`, {
      name,
    });
    if (await confirmAction({ title, confirmLabel: label })) {
      await setSuspended({ membershipId, isSuspended: !isSuspended });
    }
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(
        apartmentNumber && t('common.apartment', { apartmentNumber }),
        isSuspended && t('moderation.suspensions.suspended'),
      )}
      trailing={<TextButton label={label} onPress={confirmChange} />}
    />
  );
}

export function SuspensionsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const [search, setSearch] = useState('');
  const query = usePagedQuery(listPostingStatusesEndpoint, { filter, search });
  const options = filters.map((value) => ({
    value,
    label: t(`moderation.suspensions.filters.${value}`),
  }));
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={
          <>
            <Text colour="textMuted">{t('moderation.suspensions.hint')}</Text>
            <SegmentedControl options={options} value={filter} onChange={setFilter} />
            <SearchInput onSearch={setSearch} />
          </>
        }
        renderItem={(member) => <MemberRow member={member} />}
        isFiltered={search !== ''}
        empty={{
          icon: MessageSquareOff,
          title: t('moderation.suspensions.empty'),
          message: t('moderation.suspensions.emptyHint'),
        }}
      />
    </Screen>
  );
}
