import { getAgendaEndpoint, type AgendaEntry } from '@brf/contract/workflows/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Gavel from 'lucide-react-native/icons/gavel';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useAddToCalendar } from '../../core/calendar-entries/add-to-calendar.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useOpenPath } from '../../navigation/path-guard.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import type { IconSource } from '../../ui/content/icon.tsx';
import { Section } from '../../ui/content/section.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { spacing } from '../../ui/theme.ts';

const kindIcons: Record<AgendaEntry['kind'], IconSource> = {
  event: UsersRound,
  meeting: Gavel,
  news: Megaphone,
  booking: CalendarDays,
  inspection: Wind,
  unknown: CalendarRange,
};

function AgendaRow({ entry }: { entry: AgendaEntry }): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate, formatTimeRange, formatPeriod } = useFormatters();
  const openPath = useOpenPath();
  const addToCalendar = useAddToCalendar();
  const { title, startsAt, endsAt, location } = entry;
  const formatTimes =
    getLocalDate(startsAt) === getLocalDate(endsAt) ? formatTimeRange : formatPeriod;

  return (
    <ListGroup>
      <Row style={{ paddingRight: spacing.xs }}>
        <Column isFlexible>
          <ListRow
            icon={kindIcons[entry.kind]}
            tone={entry.kind === 'news' ? 'warning' : 'primary'}
            title={title}
            subtitle={joinDetails(formatTimes(startsAt, endsAt), location)}
            trailing={false}
            onPress={() => openPath(entry.path)}
          />
        </Column>
        <IconButton
          icon={CalendarPlus}
          colour="primary"
          label={t('calendar.addEntry', { title })}
          onPress={() => addToCalendar({ title, startsAt, endsAt, location })}
        />
      </Row>
    </ListGroup>
  );
}

function Agenda({ entries }: { entries: AgendaEntry[] }): ReactNode {
  const { t } = useTranslation();
  const { getToday, getLocalDate, formatDay } = useFormatters();
  if (entries.length === 0) {
    return (
      <EmptyState
        icon={CalendarRange}
        title={t('calendar.empty')}
        message={t('calendar.emptyHint')}
      />
    );
  }

  const today = getToday();
  const entriesByDate = new Map<string, AgendaEntry[]>();
  for (const entry of entries) {
    const startDate = getLocalDate(entry.startsAt);
    const isOngoing = startDate < today && getLocalDate(entry.endsAt) >= today;
    const date = isOngoing ? today : startDate;
    entriesByDate.set(date, [...(entriesByDate.get(date) ?? []), entry]);
  }
  return [...entriesByDate].map(([date, dayEntries]) => (
    <Section key={date} title={formatDay(date)}>
      {dayEntries.map((entry) => (
        <AgendaRow key={entry.id} entry={entry} />
      ))}
    </Section>
  ));
}

export function CalendarScreen(): ReactNode {
  const query = useEndpointQuery(getAgendaEndpoint, {});
  return <QueryScreen query={query}>{(entries) => <Agenda entries={entries} />}</QueryScreen>;
}
