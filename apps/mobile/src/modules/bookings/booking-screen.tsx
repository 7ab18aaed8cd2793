import {
  cancelBookingEndpoint,
  finishBookingEndpoint,
  getBookingEndpoint,
  type Booking,
} from '@brf/contract/modules/bookings';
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
import { BookingDetails, isInFuture } from './booking-details.tsx';
import { resourceIcons } from './resource-icons.ts';
import { useBookingFormatters } from './use-booking-formatters.ts';

const statusTones = {
  held: 'warning',
  confirmed: 'primary',
  unknown: 'neutral',
  cancelled: 'neutral',
} as const;

function isActive({ status, endsAt, isFinishedEarly }: Booking): boolean {
  return status !== 'cancelled' && !isFinishedEarly && isInFuture(endsAt);
}

/** Why the booking was cancelled or shortened, and what was returned. */
function BookingOutcome({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRepayment } = useBookingFormatters();
  const { status, revocationReason, invoiceId } = booking;
  const repaymentText = formatRepayment(booking);
  const revocationText = t(
    status === 'cancelled' ? 'bookings.cancelledByBoard' : 'bookings.shortenedByBoard',
  );
  return (
    <>
      {revocationReason !== null && (
        <Notice tone="warning" message={`${revocationText} ${revocationReason}`.trim()} />
      )}
      {repaymentText !== null && (
        <Notice
          message={repaymentText}
          action={
            invoiceId === null
              ? undefined
              : {
                  label: t('bookings.showInvoice'),
                  onPress: () => navigation.navigate('Payment', { invoiceId }),
                }
          }
        />
      )}
      {booking.isFinishedEarly && <Notice message={t('bookings.finished')} />}
    </>
  );
}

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
  const finishBooking = useEndpointMutation(finishBookingEndpoint);
  const { formatRepayment } = useBookingFormatters();

  const { id: bookingId, status, invoiceId } = booking;

  async function cancelAndLeave(): Promise<void> {
    const cancelledBooking = await cancelBooking({ bookingId });
    showSuccess(formatRepayment(cancelledBooking) ?? t('bookings.statuses.cancelled'));
    closeScreen();
  }

  async function finishAndLeave(): Promise<void> {
    await finishBooking({ bookingId });
    showSuccess(t('bookings.finished'));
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
      {status === 'confirmed' && !isInFuture(booking.startsAt) && (
        <ConfirmationButton
          label={t('bookings.finish')}
          question={t('bookings.finishQuestion')}
          message={booking.priceOre > 0 ? t('bookings.finishPriceHint') : undefined}
          onConfirm={finishAndLeave}
        />
      )}
      {status === 'confirmed' && isInFuture(booking.startsAt) && (
        <AddToCalendarButton
          entry={{
            title: booking.resourceName,
            startsAt: booking.startsAt,
            endsAt: booking.endsAt,
            notes: booking.houseRules,
          }}
        />
      )}
      {(status === 'held' || isInFuture(booking.cancelDeadline)) && (
        <ConfirmationButton
          variant="danger"
          label={t('bookings.cancel')}
          question={t('bookings.cancelQuestion')}
          message={
            invoiceId !== null || booking.isBilledOnNotice ? t('bookings.refundHint') : undefined
          }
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
      renderFooter={(booking) => isActive(booking) && <BookingActions booking={booking} />}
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
            <BookingDetails booking={booking} showsDeadline={isActive(booking)} />
          </Card>
          <BookingOutcome booking={booking} />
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
