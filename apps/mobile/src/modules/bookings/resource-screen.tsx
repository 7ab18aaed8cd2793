import { getResourceEndpoint, listSlotsEndpoint, type Slot } from '@brf/contract/modules/bookings';
import { dateSchema } from '@brf/contract/values/fields';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointQuery } from '../../api/queries.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { ScreenHeader } from '../../navigation/screen-header.tsx';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Section } from '../../ui/content/section.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { QueryView } from '../../ui/feedback/query-view.tsx';
import { Column } from '../../ui/layout.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { BookingSheet } from './booking-sheet.tsx';
import { DayGrid, DaySelector } from './day-grid.tsx';
import { MonthGrid, MonthSelector } from './month-grid.tsx';
import { WaitlistSheet } from './waitlist-sheet.tsx';

export function ResourceScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday } = useFormatters();
  const params = useRouteParams<'Resource'>();
  const { resourceId, apartmentId, apartmentNumber } = params;
  const date = dateSchema.safeParse(params.date).data ?? getToday();
  const resourceQuery = useEndpointQuery(getResourceEndpoint, { resourceId });
  const slotsQuery = useEndpointQuery(listSlotsEndpoint, { resourceId, date });
  const [selectedSlot, setSelectedSlot] = useState<Slot | null>(null);

  function selectSlot(slot: Slot): void {
    if (slot.bookingId === undefined) {
      setSelectedSlot(slot);
    } else {
      navigation.navigate('Booking', { bookingId: slot.bookingId });
    }
  }

  return (
    <QueryScreen query={resourceQuery} onRefresh={slotsQuery.refetch}>
      {(resource) => {
        if (resource.schedule.type === 'unknown') {
          return <Notice message={t('common.unknownRecord')} />;
        }
        const isNightly = resource.schedule.type === 'nights';
        const DateSelector = isNightly ? MonthSelector : DaySelector;
        return (
          <>
            <ScreenHeader title={resource.name} />
            {apartmentNumber !== undefined && (
              <Notice
                tone="warning"
                message={t('bookings.admin.bookingFor', { apartmentNumber })}
              />
            )}
            <DateSelector
              date={date}
              maxAdvanceDays={resource.maxAdvanceDays}
              onChange={(newDate) => navigation.navigate('Resource', { ...params, date: newDate })}
            />
            <QueryView query={slotsQuery}>
              {({ slots, activeBookingCount }) => (
                <Column gap="md">
                  {isNightly && <Text colour="textMuted">{t('bookings.chooseFirstNight')}</Text>}
                  {isNightly ? (
                    <MonthGrid month={date.slice(0, 7)} slots={slots} onSelect={selectSlot} />
                  ) : (
                    <DayGrid slots={slots} onSelect={selectSlot} />
                  )}
                  {apartmentId === undefined && (
                    <Caption>
                      {t('bookings.activeCount', {
                        count: activeBookingCount,
                        limit: resource.maxActivePerHousehold,
                      })}
                    </Caption>
                  )}
                </Column>
              )}
            </QueryView>
            {resource.houseRules !== '' && (
              <Section title={t('bookings.houseRules')}>
                <Text>{resource.houseRules}</Text>
              </Section>
            )}
            {selectedSlot?.status === 'free' && (
              <BookingSheet
                resource={resource}
                slot={selectedSlot}
                apartmentId={apartmentId}
                onClose={() => setSelectedSlot(null)}
              />
            )}
            {selectedSlot?.status === 'taken' && (
              <WaitlistSheet
                resourceId={resourceId}
                slot={selectedSlot}
                onClose={() => setSelectedSlot(null)}
              />
            )}
          </>
        );
      }}
    </QueryScreen>
  );
}
