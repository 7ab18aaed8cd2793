import {
  eventFilterSchema,
  listEventsEndpoint,
  type AssociationEvent,
  type EventFilter,
} from '@brf/contract/modules/events';
import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../api/queries.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { ListRow } from '../../ui/lists/list-row.tsx';
import { PagedList } from '../../ui/lists/paged-list.tsx';
import { Screen } from '../../ui/screens/screen.tsx';
import { formatParticipants } from './event-status.ts';

function EventListRow({ event }: { event: AssociationEvent }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPeriod } = useFormatters();
  const status = event.isCancelled
    ? t('events.cancelled')
    : event.hasSignUp && formatParticipants(t, event);
  return (
    <ListRow
      icon={UsersRound}
      tone={event.isCancelled ? 'neutral' : 'primary'}
      title={event.title}
      subtitle={joinDetails(formatPeriod(event.startsAt, event.endsAt), status)}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<EventFilter>('upcoming');
  const query = usePagedQuery(listEventsEndpoint, { filter });
  const options = eventFilterSchema.options.map((value) => ({
    value,
    label: t(`events.filters.${value}`),
  }));
  return (
    <Screen>
      <PagedList
        query={query}
        layout="rows"
        header={<SegmentedControl options={options} value={filter} onChange={setFilter} />}
        renderItem={(event) => <EventListRow event={event} />}
        empty={{ icon: CalendarRange, title: t('events.empty'), message: t('events.emptyHint') }}
        floatingAction={{
          icon: Plus,
          label: t('events.new'),
          onPress: () => navigation.navigate('NewEvent'),
        }}
      />
    </Screen>
  );
}
