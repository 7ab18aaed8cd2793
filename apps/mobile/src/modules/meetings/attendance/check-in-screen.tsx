import { getMeetingEndpoint } from '@brf/contract/modules/meetings';
import {
  downloadVotingListEndpoint,
  getVotingListEndpoint,
  type Vote,
  type VotingList,
} from '@brf/contract/modules/meetings/attendance';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../../api/queries.ts';
import { useOpenFile } from '../../../core/files/use-open-file.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Badge } from '../../../ui/content/badge.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { ProgressBar } from '../../../ui/feedback/progress-bar.tsx';
import { SearchInput } from '../../../ui/inputs/search-input.tsx';
import { Card } from '../../../ui/layout.tsx';
import { ListRow } from '../../../ui/lists/list-row.tsx';
import { PagedList } from '../../../ui/lists/paged-list.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';
import type { Tone } from '../../../ui/theme.ts';
import {
  formatApartments,
  formatMemberName,
  formatOwnerNames,
  matchesSearch,
} from '../member-texts.ts';
import { useLocalPages } from '../use-local-pages.ts';
import { VoteSheet } from './vote-sheet.tsx';

function getVoteState({ owners, proxy, attendances, isEntitled }: Vote): {
  state: 'present' | 'proxy' | 'unclear' | 'excluded' | 'left' | 'absent';
  tone: Tone;
} {
  if (isEntitled !== true) {
    return isEntitled === null
      ? { state: 'unclear', tone: 'warning' }
      : { state: 'excluded', tone: 'neutral' };
  }
  if (owners.some(({ isPresent }) => isPresent)) {
    return { state: 'present', tone: 'primary' };
  }
  if (proxy?.isPresent) {
    return { state: 'proxy', tone: 'primary' };
  }
  return { state: attendances.length > 0 ? 'left' : 'absent', tone: 'neutral' };
}

function VoteRow({ vote, onOpen }: { vote: Vote; onOpen: (voteId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { owners, apartmentNumbers, proxy } = vote;
  const { state, tone } = getVoteState(vote);
  return (
    <ListRow
      title={formatOwnerNames(t, vote)}
      subtitle={joinDetails(
        formatApartments(t, apartmentNumbers),
        (owners.length > 1 || apartmentNumbers.length > 1) && t('meetings.checkIn.oneVote'),
        proxy && t('meetings.proxy.holder', { name: formatMemberName(t, proxy.name) }),
      )}
      trailing={<Badge tone={tone} label={t(`meetings.checkIn.states.${state}`)} />}
      onPress={() => onOpen(vote.id)}
    />
  );
}

function VoteSummary({ votingList }: { votingList: VotingList }): ReactNode {
  const { t } = useTranslation();
  const { totalCount, presentCount, proxyCount, pendingRulingCount } = votingList;
  return (
    <>
      <Card gap="xs">
        <Caption>{t('meetings.checkIn.total', { count: totalCount })}</Caption>
        <Text variant="title">{t('meetings.checkIn.present', { count: presentCount })}</Text>
        <ProgressBar
          label={t('meetings.checkIn.breakdown', {
            inPersonCount: presentCount - proxyCount,
            proxyCount,
          })}
          fraction={totalCount === 0 ? 0 : presentCount / totalCount}
        />
      </Card>
      {pendingRulingCount > 0 && (
        <Notice tone="warning" message={t('errors.VOTE_RULING_MISSING')} />
      )}
    </>
  );
}

export function CheckInScreen(): ReactNode {
  const { t } = useTranslation();
  const { meetingId } = useRouteParams<'MeetingCheckIn'>();
  const [search, setSearch] = useState('');
  const [openVoteId, setOpenVoteId] = useState<string | null>(null);
  const query = useEndpointQuery(getVotingListEndpoint, { meetingId });
  const { data: meeting } = useEndpointQuery(getMeetingEndpoint, { meetingId });
  const openVotingList = useOpenFile(downloadVotingListEndpoint);
  const openVote = query.data?.votes.find(({ id }) => id === openVoteId);
  const votes = query.data?.votes.filter(({ owners, apartmentNumbers, proxy }) =>
    matchesSearch(
      [...apartmentNumbers, ...owners.map(({ name }) => name), proxy?.name ?? ''],
      search,
    ),
  );
  const pagedQuery = useLocalPages(query, votes);
  return (
    <Screen>
      <PagedList
        query={pagedQuery}
        layout="rows"
        isFiltered={search !== ''}
        header={
          <>
            {query.data && <VoteSummary votingList={query.data} />}
            <Button
              variant="secondary"
              label={t('meetings.checkIn.showList')}
              onPress={() => openVotingList({ meetingId }, `${t('meetings.votingList')}.pdf`)}
              requiresConnection
            />
            <SearchInput onSearch={setSearch} />
          </>
        }
        renderItem={(vote) => <VoteRow vote={vote} onOpen={setOpenVoteId} />}
        empty={{
          icon: UsersRound,
          title: t('meetings.checkIn.empty'),
          message: t('meetings.checkIn.emptyHint'),
        }}
      />
      {meeting && openVote && (
        <VoteSheet meeting={meeting} vote={openVote} onClose={() => setOpenVoteId(null)} />
      )}
    </Screen>
  );
}
