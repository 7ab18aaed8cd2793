import {
  cancelBookingAsAdminEndpoint,
  type AdminBooking,
  type AffectedBooking,
} from '@brf/contract/modules/bookings/admin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';
import { useBookingFormatters } from '../use-booking-formatters.ts';
import { RevocationResultSheet } from './affected-bookings.tsx';

export function CancelBookingSheet({
  booking,
  onClose,
}: {
  booking: AdminBooking;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useBookingFormatters();
  const cancelBooking = useEndpointMutation(cancelBookingAsAdminEndpoint);
  const form = useZodForm(cancelBookingAsAdminEndpoint.input, {
    bookingId: booking.id,
    reason: '',
  });
  const [result, setResult] = useState<AffectedBooking>();
  const submitForm = form.handleSubmit(async (fields) => setResult(await cancelBooking(fields)));

  if (result !== undefined) {
    return <RevocationResultSheet bookings={[result]} onClose={onClose} />;
  }
  return (
    <Sheet title={t('bookings.cancelQuestion')} onClose={onClose}>
      <DetailRow
        label={t('common.apartment', { apartmentNumber: booking.apartmentNumber })}
        value={formatRange(booking)}
      />
      {booking.nightCount !== null && (
        <Text colour="textMuted">{t('bookings.admin.usedNightsHint')}</Text>
      )}
      <TextField control={form.control} name="reason" label={t('bookings.admin.optionalReason')} />
      <Button
        variant="danger"
        label={t('bookings.cancel')}
        onPress={() => submitForm()}
        requiresConnection
      />
    </Sheet>
  );
}
