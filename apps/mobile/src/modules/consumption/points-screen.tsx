import {
  listPointsEntriesEndpoint,
  POINTS_BELOW_MEDIAN,
  type PointsEntry,
} from '@brf/contract/modules/consumption';
import Droplet from 'lucide-react-native/icons/droplet';
import Leaf from 'lucide-react-native/icons/leaf';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Section } from '../../ui/content/section.tsx';
import { Text } from '../../ui/content/text.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';

function PointsEntryRow({ kind, points, reason }: PointsEntry): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={kind === 'water' ? Droplet : Zap}
      tone={points > 0 ? 'primary' : 'neutral'}
      title={t(getLabelKey(`consumption.kinds.${kind}`))}
      subtitle={t(getLabelKey(`consumption.reasons.${reason}`))}
      trailing={<Text variant="label">{t('consumption.points', { points })}</Text>}
    />
  );
}

function PointsEntries({ entries }: { entries: PointsEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMonthAndYear } = useFormatters();
  const rule = t('consumption.pointsRule', { points: POINTS_BELOW_MEDIAN });
  if (entries.length === 0) {
    return <EmptyState icon={Leaf} title={t('consumption.noPoints')} message={rule} />;
  }
  const months = [...new Set(entries.map((entry) => entry.month))];
  return (
    <>
      <Text colour="textMuted">{rule}</Text>
      {months.map((month) => (
        <Section key={month} title={formatMonthAndYear(month)}>
          <ListGroup>
            {entries
              .filter((entry) => entry.month === month)
              .map((entry) => (
                <PointsEntryRow key={entry.kind} {...entry} />
              ))}
          </ListGroup>
        </Section>
      ))}
    </>
  );
}

export function PointsScreen(): ReactNode {
  const query = useEndpointQuery(listPointsEntriesEndpoint, useRouteParams<'Points'>());
  return (
    <QueryScreen query={query}>{(entries) => <PointsEntries entries={entries} />}</QueryScreen>
  );
}
