import {
  getLeaderboardEndpoint,
  type Leaderboard,
  type LeaderboardRow,
} from '@brf/contract/modules/consumption';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { FilterChips } from '../../ui/inputs/chips.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { spacing, useColours } from '../../ui/theme.ts';
import { LeaderboardNameSwitch } from './leaderboard-name-switch.tsx';

const COLLAPSED_ROW_COUNT = 5;

function HouseholdRow({ rank, points, name, isOwn }: LeaderboardRow): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <Column accessible style={isOwn && { backgroundColor: colours.primaryMuted }}>
      <ListRow
        leading={
          <Text variant="label" style={{ minWidth: spacing.xl }}>
            {rank}
          </Text>
        }
        title={isOwn ? t('consumption.you') : (name ?? t('consumption.neighbour'))}
        subtitle={isOwn && name !== null ? t('consumption.shownAs', { name }) : undefined}
        trailing={<Text variant="label">{t('consumption.points', { points })}</Text>}
      />
    </Column>
  );
}

function LeaderboardRows({ year, hasReadings, rows }: Leaderboard): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!hasReadings) {
    return <Notice message={t('consumption.contestNotStarted', { year })} />;
  }
  const visibleRows = rows.filter(
    (row, index) => isExpanded || index < COLLAPSED_ROW_COUNT || row.isOwn,
  );
  return (
    <>
      <ListGroup>
        {visibleRows.map((row, index) => (
          <HouseholdRow key={index} {...row} />
        ))}
      </ListGroup>
      {visibleRows.length < rows.length && (
        <TextButton label={t('common.showMore')} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

export function LeaderboardSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentYear = Number(useFormatters().getToday().slice(0, 4));
  const [selectedYear, setSelectedYear] = useState<number>();
  // Until a year is selected, both queries share one request.
  const { data: defaultLeaderboard } = useEndpointQuery(getLeaderboardEndpoint, {});
  const query = useEndpointQuery(getLeaderboardEndpoint, { year: selectedYear });
  const year = selectedYear ?? defaultLeaderboard?.year ?? currentYear;
  const yearOptions = (defaultLeaderboard?.selectableYears ?? []).map((value) => ({
    value,
    label: String(value),
  }));
  return (
    <Section title={t('consumption.contest', { year })}>
      {yearOptions.length > 1 && (
        <FilterChips options={yearOptions} value={year} onChange={setSelectedYear} />
      )}
      <QueryView query={query}>{(leaderboard) => <LeaderboardRows {...leaderboard} />}</QueryView>
      <ListGroup>
        <ListRow
          title={t('consumption.yourPoints')}
          subtitle={t('consumption.yourPointsHint')}
          onPress={() => navigation.navigate('Points', { year })}
        />
        <LeaderboardNameSwitch />
      </ListGroup>
    </Section>
  );
}
