import { listRoundsEndpoint } from '@brf/contract/modules/inspections';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/content/badge.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';

export function RoundsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateRange } = useFormatters();
  const canManage = useHasAccess('manage_facilities');
  const query = usePagedQuery(listRoundsEndpoint, {});
  const createAction = {
    icon: Plus,
    label: t('inspections.newRound'),
    onPress: () => navigation.navigate('NewRound'),
  };
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        renderItem={({ id, title, status, isRevisit, firstDate, lastDate }) => (
          <ListRow
            icon={Wind}
            title={title}
            subtitle={joinDetails(
              isRevisit && t('inspections.revisit'),
              formatDateRange(firstDate, lastDate),
            )}
            trailing={
              <Badge
                label={t(getLabelKey(`inspections.statuses.${status}`))}
                tone={status === 'open' ? 'primary' : 'neutral'}
              />
            }
            onPress={() => navigation.navigate('Round', { roundId: id })}
          />
        )}
        empty={{ icon: Wind, title: t('inspections.empty'), message: t('inspections.emptyHint') }}
        floatingAction={canManage ? createAction : undefined}
      />
    </Screen>
  );
}
