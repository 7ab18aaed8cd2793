import {
  getBookingOverviewEndpoint,
  type Resource,
  type TimeRange,
} from '@brf/contract/modules/bookings';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChangeListener } from '../../api/live-updates.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useHasAccess } from '../../api/session-context.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Text } from '../../ui/content/text.tsx';
import { EmptyState } from '../../ui/feedback/empty-state.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { ListGroup, ListRow } from '../../ui/lists/list-row.tsx';
import { ScrollScreen } from '../../ui/screens/scroll-screen.tsx';
import { spacing } from '../../ui/theme.ts';
import { BookingRows } from './booking-rows.tsx';
import { BookingSheet } from './booking-sheet.tsx';
import { resourceIcons } from './resource-icons.ts';
import { useBookingFormatters } from './use-booking-formatters.ts';

function ResourceCard({
  resource,
}: {
  resource: Resource & { nextFreeSlot: TimeRange | null };
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const { formatResourcePrice } = useBookingFormatters();
  // The sheet keeps the slot that was tapped, even if a neighbour's booking changes the next free one.
  const [selectedSlot, setSelectedSlot] = useState<TimeRange | null>(null);
  const { nextFreeSlot } = resource;
  return (
    <ListGroup>
      <ListRow
        icon={resourceIcons[resource.kind]}
        title={resource.name}
        subtitle={joinDetails(
          formatResourcePrice(resource),
          t(nextFreeSlot ? 'bookings.allTimes' : 'bookings.fullyBooked'),
        )}
        onPress={() => navigation.navigate('Resource', { resourceId: resource.id })}
      />
      {nextFreeSlot && (
        <View style={{ padding: spacing.lg, paddingTop: 0 }}>
          <Button
            variant="secondary"
            label={t('bookings.bookNext', { time: formatDayAndTime(nextFreeSlot.startsAt) })}
            onPress={() => setSelectedSlot(nextFreeSlot)}
          />
        </View>
      )}
      {selectedSlot && (
        <BookingSheet
          resource={resource}
          slot={selectedSlot}
          onClose={() => setSelectedSlot(null)}
        />
      )}
    </ListGroup>
  );
}

function NoResources(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canManage = useHasAccess('manage_facilities');
  const addAction = {
    label: t('bookings.addResource'),
    onPress: () => navigation.navigate('ResourcePresets'),
  };
  return (
    <EmptyState
      icon={CalendarDays}
      title={t('bookings.noResources')}
      message={t(canManage ? 'bookings.noResourcesAdminHint' : 'bookings.noResourcesHint')}
      action={canManage ? addAction : undefined}
    />
  );
}

export function BookingsScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // The next free slots depend on the time and on every neighbour, so they load only while visible.
  const query = useEndpointQuery(getBookingOverviewEndpoint, {}, { enabled: isFocused });
  useChangeListener(({ topic }) => {
    if (topic === 'slots' && isFocused) {
      void query.refetch();
    }
  });
  return (
    <ScrollScreen onRefresh={query.refetch}>
      <Text variant="title">{t('bookings.title')}</Text>
      <QueryView query={query}>
        {({ bookings, resources }) => (
          <>
            {bookings.length > 0 && (
              <Section title={t('bookings.ownBookings')}>
                <ListGroup>
                  <BookingRows bookings={bookings} />
                </ListGroup>
              </Section>
            )}
            {resources.length === 0 ? (
              <NoResources />
            ) : (
              <Section title={t('bookings.newBooking')}>
                {resources.map((resource) => (
                  <ResourceCard key={resource.id} resource={resource} />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
