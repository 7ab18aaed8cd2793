import { cancelBookingEndpoint, getBookingEndpoint } from '@brf/contract/modules/bookings';
import type { EndpointOutput } from '@brf/contract/protocol/endpoint';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { AddToCalendarButton } from '../../core/calendar-entries/add-to-calendar.tsx';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { ConfirmationButton } from '../../ui/buttons/confirmation-button.tsx';
import { Badge } from '../../ui/content/badge.tsx';
import { IconTile } from '../../ui/content/icon.tsx';
import { Section } from '../../ui/content/section.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { Card, Row } from '../../ui/layout.tsx';
import { QueryScreen } from '../../ui/screens/scroll-screen.tsx';
import { BookingDetails, isBeforeDeadline } from './booking-details.tsx';
import { resourceIcons } from './resource-icons.ts';

const statusTones = {
  held: 'warning',
  confirmed: 'primary',
  unknown: 'neutral',
  cancelled: 'neutral',
} as const;

function BookingActions({
  booking,
}: {
  booking: EndpointOutput<typeof getBookingEndpoint>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();

  const { showSuccess } = useFeedback();
  const cancelBooking = useEndpointMutation(cancelBookingEndpoint);

  const { id: bookingId, status, invoiceId } = booking;

  async function cancelAndLeave(): Promise<void> {
    await cancelBooking({ bookingId });
    showSuccess(t('bookings.statuses.cancelled'));
    closeScreen();
  }

  return (
    <>
      {status === 'held' && invoiceId !== null && (
        <Button
          label={t('bookings.pay')}
          onPress={() => navigation.navigate('Payment', { invoiceId })}
        />
      )}
      {status === 'confirmed' && (
        <AddToCalendarButton
          entry={{
            title: booking.resourceName,
            startsAt: booking.startsAt,
            endsAt: booking.endsAt,
            notes: booking.houseRules,
          }}
        />
      )}
      {(status === 'held' || isBeforeDeadline(booking.cancelDeadline)) && (
        <ConfirmationButton
          variant="danger"
          label={t('bookings.cancel')}
          question={t('bookings.cancelQuestion')}
          message={invoiceId === null ? undefined : t('bookings.refundHint')}
          onConfirm={cancelAndLeave}
        />
      )}
    </>
  );
}

export function BookingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { bookingId } = useRouteParams<'Booking'>();
  const query = useEndpointQuery(getBookingEndpoint, { bookingId });
  return (
    <QueryScreen
      query={query}
      renderFooter={(booking) =>
        booking.status !== 'cancelled' && <BookingActions booking={booking} />
      }
    >
      {(booking) => (
        <>
          <Card>
            <Row gap="md">
              <IconTile icon={resourceIcons[booking.resourceKind]} />
              <Text variant="label" style={{ flex: 1 }}>
                {booking.resourceName}
              </Text>
              <Badge
                label={t(getLabelKey(`bookings.statuses.${booking.status}`))}
                tone={statusTones[booking.status]}
              />
            </Row>
            <BookingDetails booking={booking} />
          </Card>
          {booking.holdExpiresAt !== null && (
            <Notice
              tone="warning"
              message={t('bookings.holdHint', { time: formatTime(booking.holdExpiresAt) })}
            />
          )}
          {booking.houseRules !== '' && (
            <Section title={t('bookings.houseRules')}>
              <Text>{booking.houseRules}</Text>
            </Section>
          )}
        </>
      )}
    </QueryScreen>
  );
}
