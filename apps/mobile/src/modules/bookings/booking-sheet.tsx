import {
  cancelBookingEndpoint,
  createBookingEndpoint,
  timeRangeSchema,
  type Resource,
  type TimeRange,
} from '@brf/contract/modules/bookings';
import {
  cancelBookingAsAdminEndpoint,
  createApartmentBookingEndpoint,
} from '@brf/contract/modules/bookings/admin';
import { getCancelDeadline } from '@brf/contract/modules/bookings/schedules';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useIsModuleEnabled, useMembership } from '../../api/session-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { FirstAttemptNotice } from '../../ui/form/first-attempt-notice.tsx';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { Stepper } from '../../ui/inputs/stepper.tsx';
import { Row } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/screens/sheet.tsx';
import { BookingDetails } from './booking-details.tsx';
import { useBookingFormatters } from './use-booking-formatters.ts';
import { useFollowingNights } from './use-following-nights.ts';

interface BookingSheetProps {
  resource: Resource;
  slot: TimeRange;
  /** Set when an admin books on an apartment's behalf. */
  apartmentId?: string;
  onClose: () => void;
}

export function BookingSheet({
  resource,
  slot,
  apartmentId,
  onClose,
}: BookingSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { householdId } = useMembership();
  const hasNotices = useIsModuleEnabled('fees');
  const { formatRange } = useBookingFormatters();
  const cancelBooking = useEndpointMutation(
    apartmentId === undefined ? cancelBookingEndpoint : cancelBookingAsAdminEndpoint,
  );
  const createBooking = useEndpointMutation(createBookingEndpoint);
  const createApartmentBooking = useEndpointMutation(createApartmentBookingEndpoint);
  const followingNights = useFollowingNights(resource, slot);
  const [extraNights, setExtraNights] = useState<TimeRange[]>([]);

  const slotCount = extraNights.length + 1;
  const input = {
    resourceId: resource.id,
    startsAt: slot.startsAt,
    endsAt: (extraNights.at(-1) ?? slot).endsAt,
  };
  const priceOre = resource.priceOre * slotCount;
  const cancelDeadline = getCancelDeadline(
    new Date(slot.startsAt),
    resource.cancelHours,
  ).toISOString();
  const isOwnBooking = apartmentId === undefined;
  const isBilledOnNotice = isOwnBooking ? resource.isBilledOnNotice : hasNotices;

  async function bookSlot(id: string): Promise<void> {
    const { status, invoiceId } = isOwnBooking
      ? await createBooking({ ...input, id })
      : await createApartmentBooking({ ...input, id, apartmentId });
    onClose();
    if (status === 'held' && invoiceId !== null) {
      navigation.navigate('Payment', { invoiceId });
    } else {
      showSuccess(t('bookings.booked'));
    }
  }

  const { submitRecord, firstAttempt } = useNewRecord({
    createRecord: (_values, id) => bookSlot(id),
    cancelRecord: (bookingId) => cancelBooking({ bookingId }),
    describeRecord: (storedFields) => formatRange(timeRangeSchema.parse(storedFields)),
  });
  const bookKey =
    isOwnBooking && priceOre > 0 && !isBilledOnNotice ? 'bookings.bookAndPay' : 'bookings.book';

  return (
    <Sheet title={t('bookings.bookTitle', { name: resource.name })} onClose={onClose}>
      {resource.schedule.type === 'nights' && (
        <Row style={{ justifyContent: 'space-between' }}>
          <Text colour="textMuted">{t('bookings.nightCount')}</Text>
          <Stepper
            label={t('bookings.nightCount')}
            value={slotCount}
            min={1}
            max={followingNights.length + 1}
            onChange={(count) => setExtraNights(followingNights.slice(0, count - 1))}
          />
        </Row>
      )}
      <BookingDetails booking={{ ...input, priceOre, isBilledOnNotice, cancelDeadline }} />
      {!isOwnBooking && priceOre > 0 && !isBilledOnNotice && (
        <Notice tone="warning" message={t('bookings.admin.noInvoiceHint')} />
      )}
      {firstAttempt && <FirstAttemptNotice {...firstAttempt} />}
      {isOwnBooking && householdId === null ? (
        <Notice message={t('bookings.needsApartment')} />
      ) : (
        <Button
          label={t(firstAttempt ? 'firstAttempt.replace' : bookKey)}
          onPress={submitRecord}
          requiresConnection
        />
      )}
    </Sheet>
  );
}
