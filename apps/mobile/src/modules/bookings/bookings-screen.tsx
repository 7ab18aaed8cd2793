import {
  getBookingOverviewEndpoint,
  type Resource,
  type TimeRange,
} from '@brf/contract/modules/bookings';
import { getViewName, groupByView } from '@brf/contract/modules/bookings/week-table';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import KeyRound from 'lucide-react-native/icons/key-round';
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
import { BookingRow } from './booking-row.tsx';
import { BookingSheet } from './booking-sheet.tsx';
import { resourceIcons } from './resource-icons.ts';
import { useBookingFormatters } from './use-booking-formatters.ts';
import { WaitlistSection } from './waitlist-section.tsx';

type Room = Resource & { nextFreeSlot: TimeRange | null; blockReason: string | null };

interface Offer {
  resource: Resource;
  slot: TimeRange;
}

function findEarliestOffer(rooms: Room[]): Offer | undefined {
  const offers = rooms.flatMap((resource) =>
    resource.nextFreeSlot === null ? [] : [{ resource, slot: resource.nextFreeSlot }],
  );
  return offers.find(({ slot }) => offers.every((other) => slot.startsAt <= other.slot.startsAt));
}

/** One resource, or the rooms of a group. */
function ResourceCard({ rooms }: { rooms: [Room, ...Room[]] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayAndTime } = useFormatters();
  const { formatResourcePrice } = useBookingFormatters();
  // The sheet keeps the slot that was tapped, even if a neighbour's booking changes the next free one.
  const [selectedOffer, setSelectedOffer] = useState<Offer | null>(null);
  const [resource] = rooms;
  const offer = findEarliestOffer(rooms);
  const unavailableText = rooms.every(({ blockReason }) => blockReason !== null)
    ? t('bookings.closed', { reason: resource.blockReason })
    : t('bookings.fullyBooked');
  return (
    <ListGroup>
      <ListRow
        icon={resourceIcons[resource.kind]}
        title={getViewName(rooms)}
        subtitle={joinDetails(
          formatResourcePrice(resource),
          offer ? t('bookings.allTimes') : unavailableText,
        )}
        onPress={() => navigation.navigate('Resource', { resourceId: resource.id })}
      />
      {offer && (
        <View style={{ padding: spacing.lg, paddingTop: 0 }}>
          <Button
            variant="secondary"
            label={t('bookings.bookNext', { time: formatDayAndTime(offer.slot.startsAt) })}
            onPress={() => setSelectedOffer(offer)}
          />
        </View>
      )}
      {selectedOffer && <BookingSheet {...selectedOffer} onClose={() => setSelectedOffer(null)} />}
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
  const navigation = useNavigation();
  const hasHousehold = useHasAccess('household');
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
        {({ bookings, resources, waitlistEntries, hasWallScreen }) => (
          <>
            {bookings.length > 0 && (
              <Section title={t('bookings.ownBookings')}>
                <ListGroup>
                  {bookings.map((booking) => (
                    <BookingRow key={booking.id} booking={booking} />
                  ))}
                </ListGroup>
              </Section>
            )}
            <WaitlistSection entries={waitlistEntries} />
            {resources.length === 0 ? (
              <NoResources />
            ) : (
              <Section title={t('bookings.newBooking')}>
                {groupByView(resources).map((rooms) => (
                  <ResourceCard key={rooms[0].id} rooms={rooms} />
                ))}
              </Section>
            )}
            {hasWallScreen && hasHousehold && (
              <ListGroup>
                <ListRow
                  icon={KeyRound}
                  title={t('bookings.pin.title')}
                  onPress={() => navigation.navigate('BookingPin')}
                />
              </ListGroup>
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
