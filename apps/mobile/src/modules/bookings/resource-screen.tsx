import {
  listRoomsEndpoint,
  listSlotsEndpoint,
  type Resource,
} from '@brf/contract/modules/bookings';
import {
  DAYS_PER_WEEK,
  getViewName,
  type WeekCell,
} from '@brf/contract/modules/bookings/week-table';
import { addDays } from '@brf/contract/values/dates';
import { dateSchema } from '@brf/contract/values/fields';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeListener } from '../../api/live-updates.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Section } from '../../ui/content/section.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { Chips } from '../../ui/inputs/chips.tsx';
import { SegmentedControl } from '../../ui/inputs/segmented-control.tsx';
import { Column } from '../../ui/layout.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { BookingSheet } from './booking-sheet.tsx';
import { getFirstDate, SlotCalendar } from './calendar/slot-calendar.tsx';
import { WaitlistSheet } from './waitlist-sheet.tsx';

interface RoomSelectorProps {
  rooms: Resource[];
  /** Null for any room. */
  roomId: string | null;
  onChange: (roomId: string | null) => void;
}

function RoomSelector({ rooms, roomId, onChange }: RoomSelectorProps): ReactNode {
  const { t } = useTranslation();
  const Selector = rooms.length === 2 ? SegmentedControl : Chips;
  const options = [
    { value: null, label: t('bookings.anyRoom') },
    ...rooms.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return rooms.length > 1 && <Selector options={options} value={roomId} onChange={onChange} />;
}

function SlotSheet({
  rooms,
  cell,
  onClose,
}: {
  rooms: Resource[];
  cell: WeekCell;
  onClose: () => void;
}): ReactNode {
  const { apartmentId } = useRouteParams<'Resource'>();
  const { slot, slots } = cell;
  const resource = rooms.find(({ id }) => id === slot.resourceId);
  if (slot.status === 'taken') {
    return (
      <WaitlistSheet
        slots={slots.filter(({ status }) => status === 'taken')}
        range={slot}
        onClose={onClose}
      />
    );
  }
  return (
    slot.status === 'free' &&
    resource && (
      <BookingSheet resource={resource} slot={slot} apartmentId={apartmentId} onClose={onClose} />
    )
  );
}

/** Limits the date of a link to the booking window. */
function useSelectedDate(rooms: Resource[]): string {
  const today = useFormatters().getToday();
  const lastDate = addDays(
    today,
    Math.max(0, ...rooms.map(({ maxAdvanceDays }) => maxAdvanceDays)),
  );
  const date = dateSchema.safeParse(useRouteParams<'Resource'>().date).data ?? today;
  return date < today || date > lastDate ? today : date;
}

export function ResourceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday } = useFormatters();
  const params = useRouteParams<'Resource'>();
  const { resourceId, apartmentId, apartmentNumber } = params;
  const [roomId, setRoomId] = useState<string | null>(null);
  const [selectedCell, setSelectedCell] = useState<WeekCell | null>(null);

  const roomsQuery = useEndpointQuery(listRoomsEndpoint, { resourceId });
  const rooms = roomsQuery.data ?? [];
  const resource = rooms.find(({ id }) => id === resourceId);
  const date = useSelectedDate(rooms);
  const slotsQuery = useEndpointQuery(
    listSlotsEndpoint,
    resource?.schedule.type === 'nights'
      ? { resourceId, date }
      : { resourceId, date: getFirstDate(date, getToday()), dayCount: DAYS_PER_WEEK },
    { enabled: resource !== undefined },
  );
  // A live update names one room, and the query's input names only `resourceId`.
  useChangeListener(({ topic, id }) => {
    if (topic === 'slots' && id !== resourceId && rooms.some((room) => room.id === id)) {
      void slotsQuery.refetch();
    }
  });

  function selectCell(cell: WeekCell): void {
    if (cell.slot.bookingId === undefined) {
      setSelectedCell(cell);
    } else {
      navigation.navigate('Booking', { bookingId: cell.slot.bookingId });
    }
  }

  function renderRooms(mainRoom: Resource): ReactNode {
    const chosenRoom = rooms.find(({ id }) => id === roomId);
    const shownRooms = chosenRoom ? [chosenRoom] : rooms;
    const { houseRules, maxActivePerHousehold } = chosenRoom ?? mainRoom;
    return (
      <>
        <ScreenHeader
          title={getViewName([mainRoom, ...rooms.filter((room) => room !== mainRoom)])}
        />
        {apartmentNumber !== undefined && (
          <Notice tone="warning" message={t('bookings.admin.bookingFor', { apartmentNumber })} />
        )}
        <RoomSelector rooms={rooms} roomId={roomId} onChange={setRoomId} />
        <QueryView query={slotsQuery}>
          {({ slots, activeBookingCount }) => (
            <Column gap="md">
              <SlotCalendar
                rooms={shownRooms}
                slots={slots.filter((slot) => shownRooms.some(({ id }) => id === slot.resourceId))}
                date={date}
                onDateChange={(newDate) =>
                  navigation.navigate('Resource', { ...params, date: newDate })
                }
                onSelect={selectCell}
              />
              {apartmentId === undefined && (
                <Column gap="xs">
                  <Caption>
                    {t('bookings.activeCount', {
                      count: activeBookingCount,
                      limit: maxActivePerHousehold,
                    })}
                  </Caption>
                  <Caption>{t('bookings.waitlistTip')}</Caption>
                </Column>
              )}
            </Column>
          )}
        </QueryView>
        {houseRules !== '' && (
          <Section title={t('bookings.houseRules')}>
            <Text>{houseRules}</Text>
          </Section>
        )}
        {selectedCell && (
          <SlotSheet rooms={rooms} cell={selectedCell} onClose={() => setSelectedCell(null)} />
        )}
      </>
    );
  }

  return (
    <QueryScreen query={roomsQuery} onRefresh={slotsQuery.refetch}>
      {() => {
        if (resource === undefined || resource.schedule.type === 'unknown') {
          return <Notice message={t('common.unknownRecord')} />;
        }
        return resource.isArchived ? (
          <Notice message={t('bookings.archivedResource', { name: resource.name })} />
        ) : (
          renderRooms(resource)
        );
      }}
    </QueryScreen>
  );
}
