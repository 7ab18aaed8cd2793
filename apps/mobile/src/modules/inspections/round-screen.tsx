import {
  getRoundEndpoint,
  listRoundVisitsEndpoint,
  visitFilterSchema,
  type RoundVisit,
  type VisitFilter,
} from '@brf/contract/modules/inspections';
import { useNavigation } from '@react-navigation/native';
import Wind from 'lucide-react-native/icons/wind';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery, usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { ScreenLoader } from '../../ui/screens/scroll-screen.tsx';
import { RoundOverview } from './round-overview.tsx';
import { ResultBadge } from './visit-parts.tsx';

function VisitRow({ visit }: { visit: RoundVisit }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('common.apartment', visit)}
      subtitle={joinDetails(
        visit.streetAddress,
        t(getLabelKey(`inspections.answerLabels.${visit.answer ?? 'none'}`)),
      )}
      trailing={visit.result === null ? undefined : <ResultBadge result={visit.result} />}
      onPress={() => navigation.navigate('RoundVisit', { visitId: visit.id })}
    />
  );
}

export function RoundScreen(): ReactNode {
  const { t } = useTranslation();
  const { roundId } = useRouteParams<'Round'>();
  const [filter, setFilter] = useState<VisitFilter>('all');
  const roundQuery = useEndpointQuery(getRoundEndpoint, { roundId });
  const visitsQuery = usePagedQuery(listRoundVisitsEndpoint, { roundId, filter });
  const refetchQueries = (): Promise<unknown> =>
    Promise.all([roundQuery.refetch(), visitsQuery.refetch()]);
  const filterOptions = visitFilterSchema.options.map((value) => ({
    value,
    label: t(`inspections.filters.${value}`),
  }));
  return (
    <ScreenLoader query={roundQuery}>
      {(round) => (
        <Screen>
          <PagedList
            query={{ ...visitsQuery, refetch: refetchQueries }}
            layout="rows"
            header={
              <>
                <RoundOverview round={round} />
                <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
              </>
            }
            isFiltered={filter !== 'all'}
            renderItem={(visit) => <VisitRow visit={visit} />}
            empty={{
              icon: Wind,
              title: t('inspections.empty'),
              message: t('inspections.emptyHint'),
            }}
          />
        </Screen>
      )}
    </ScreenLoader>
  );
}
