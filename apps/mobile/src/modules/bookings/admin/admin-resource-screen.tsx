import { getResourceEndpoint, type Resource } from '@brf/contract/modules/bookings';
import {
  deleteBlockEndpoint,
  downloadWeekSheetEndpoint,
  listBlocksEndpoint,
  listResourceBookingsEndpoint,
  type AdminBooking,
} from '@brf/contract/modules/bookings/admin';
import { DAYS_PER_WEEK } from '@brf/contract/modules/bookings/week-table';
import { addDays } from '@brf/contract/values/dates';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Printer from 'lucide-react-native/icons/printer';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery, usePagedQuery } from '../../../api/queries.ts';
import { useOpenFile } from '../../../core/files/use-open-file.ts';
import { ApartmentSheet } from '../../../core/households/apartment-field.tsx';
import { joinDetails } from '../../../i18n/join-details.ts';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { ScreenHeader } from '../../../navigation/screen-header.tsx';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { IconButton } from '../../../ui/buttons/icon-button.tsx';
import { TextButton } from '../../../ui/buttons/text-button.tsx';
import { Section } from '../../../ui/content/section.tsx';
import { useFeedback } from '../../../ui/feedback/use-feedback.ts';
import { ListGroup, ListRow } from '../../../ui/lists/list-row.tsx';
import { PagedList } from '../../../ui/lists/paged-list.tsx';
import { Screen } from '../../../ui/screens/screen.tsx';
import { useBookingFormatters } from '../use-booking-formatters.ts';
import { CancelBookingSheet } from './cancel-booking-sheet.tsx';

function WeekSheetRows({ resource }: { resource: Resource }): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const openSheet = useOpenFile(downloadWeekSheetEndpoint);
  if (resource.isArchived || resource.schedule.type === 'nights') {
    return null;
  }
  const weeks = [
    { title: t('bookings.admin.printThisWeek'), date: today },
    { title: t('bookings.admin.printNextWeek'), date: addDays(today, DAYS_PER_WEEK) },
  ];
  return (
    <ListGroup>
      {weeks.map(({ title, date }) => (
        <ListRow
          key={date}
          icon={Printer}
          title={title}
          onPress={() => openSheet({ resourceId: resource.id, date }, `${resource.name}.pdf`)}
        />
      ))}
    </ListGroup>
  );
}

function ResourceActions({ resourceId }: { resourceId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingApartment, setIsChoosingApartment] = useState(false);
  return (
    <ListGroup>
      <ListRow
        icon={Settings}
        title={t('bookings.admin.settings')}
        onPress={() => navigation.navigate('EditResource', { resourceId })}
      />
      <ListRow
        icon={CalendarPlus}
        title={t('bookings.admin.bookForApartment')}
        onPress={() => setIsChoosingApartment(true)}
      />
      <ListRow
        icon={Ban}
        title={t('bookings.admin.block')}
        onPress={() => navigation.navigate('NewBlock', { resourceId })}
      />
      {isChoosingApartment && (
        <ApartmentSheet
          onChoose={({ id, apartmentNumber }) =>
            navigation.navigate('Resource', { resourceId, apartmentId: id, apartmentNumber })
          }
          onClose={() => setIsChoosingApartment(false)}
        />
      )}
    </ListGroup>
  );
}

function BlockList({ resourceId }: { resourceId: string }): ReactNode {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const { formatRange } = useBookingFormatters();
  const {
    data: blocks = [],
    hasNextPage,
    fetchNextPage,
  } = usePagedQuery(listBlocksEndpoint, { resourceId });
  const deleteBlock = useEndpointMutation(deleteBlockEndpoint);

  async function confirmReopening(blockId: string): Promise<void> {
    if (
      await confirmAction({
        title: t('bookings.admin.reopenQuestion'),
        confirmLabel: t('bookings.admin.reopen'),
      })
    ) {
      await deleteBlock({ blockId });
    }
  }

  if (blocks.length === 0) {
    return null;
  }
  return (
    <Section title={t('bookings.admin.blocks')}>
      <ListGroup>
        {blocks.map((block) => (
          <ListRow
            key={block.id}
            title={block.reason}
            subtitle={formatRange(block)}
            trailing={
              <TextButton
                label={t('bookings.admin.reopen')}
                onPress={() => confirmReopening(block.id)}
              />
            }
          />
        ))}
      </ListGroup>
      {hasNextPage && <TextButton label={t('common.showMore')} onPress={() => fetchNextPage()} />}
    </Section>
  );
}

function AdminBookingRow({
  booking,
  onCancel,
}: {
  booking: AdminBooking;
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useBookingFormatters();
  return (
    <ListRow
      title={formatRange(booking)}
      subtitle={joinDetails(
        t('common.apartment', { apartmentNumber: booking.apartmentNumber }),
        t(getLabelKey(`bookings.statuses.${booking.status}`)),
      )}
      trailing={<IconButton icon={CalendarX} label={t('bookings.cancel')} onPress={onCancel} />}
    />
  );
}

export function AdminResourceScreen(): ReactNode {
  const { t } = useTranslation();
  const { resourceId } = useRouteParams<'AdminResource'>();
  const { data: resource } = useEndpointQuery(getResourceEndpoint, { resourceId });
  const query = usePagedQuery(listResourceBookingsEndpoint, { resourceId });
  // The sheet outlives the row, which the cancellation removes.
  const [bookingToCancel, setBookingToCancel] = useState<AdminBooking | null>(null);
  return (
    <Screen>
      {resource && <ScreenHeader title={resource.name} />}
      <PagedList
        query={query}
        layout="rows"
        header={
          <>
            <ResourceActions resourceId={resourceId} />
            {resource && <WeekSheetRows resource={resource} />}
            <BlockList resourceId={resourceId} />
            <Section title={t('bookings.admin.upcomingBookings')} />
          </>
        }
        renderItem={(booking) => (
          <AdminBookingRow booking={booking} onCancel={() => setBookingToCancel(booking)} />
        )}
        empty={{
          icon: CalendarDays,
          title: t('bookings.admin.noBookings'),
          message: t('bookings.admin.noBookingsHint'),
        }}
      />
      {bookingToCancel && (
        <CancelBookingSheet booking={bookingToCancel} onClose={() => setBookingToCancel(null)} />
      )}
    </Screen>
  );
}
