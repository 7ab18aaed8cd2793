import {
  blockFieldsSchema,
  createBlockEndpoint,
  previewBlockEndpoint,
  type AdminBooking,
} from '@brf/contract/modules/bookings/admin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useRecordId } from '../../../api/use-record-id.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { useScreenExit } from '../../../navigation/use-screen-exit.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';
import { useBookingFormatters } from '../use-booking-formatters.ts';

interface BlockPreview {
  fields: z.infer<typeof blockFieldsSchema>;
  bookings: AdminBooking[];
}

function BlockPreviewSheet({
  fields,
  bookings,
  onClose,
}: BlockPreview & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { formatRange } = useBookingFormatters();
  const [id] = useRecordId();
  const createBlock = useEndpointMutation(createBlockEndpoint);

  async function saveBlock(): Promise<void> {
    await createBlock({
      id,
      ...fields,
      confirmedBookingIds: bookings.map((booking) => booking.id),
    });
    onClose();
    closeScreen();
  }

  return (
    <Sheet title={t('bookings.admin.block')} onClose={onClose}>
      <Text>{t('bookings.admin.affected', { count: bookings.length })}</Text>
      {bookings.map((booking) => (
        <DetailRow
          key={booking.id}
          label={t('common.apartment', { apartmentNumber: booking.apartmentNumber })}
          value={formatRange(booking)}
        />
      ))}
      <Button
        variant={bookings.length > 0 ? 'danger' : 'primary'}
        label={t('bookings.admin.confirmBlock')}
        onPress={saveBlock}
        requiresConnection
      />
    </Sheet>
  );
}

export function NewBlockScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const { resourceId } = useRouteParams<'NewBlock'>();
  const previewBlock = useEndpointMutation(previewBlockEndpoint);
  const [preview, setPreview] = useState<BlockPreview | null>(null);
  const form = useZodForm(blockFieldsSchema, {
    resourceId,
    reason: '',
    startDate: today,
    startTime: '00:00',
    endDate: today,
    endTime: '23:59',
  });
  return (
    <FormScreen
      form={form}
      submitLabel={t('common.continue')}
      onSubmit={async (fields) => setPreview({ fields, bookings: await previewBlock(fields) })}
      canLeave={preview !== null}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('bookings.admin.reason')}
        hint={t('bookings.admin.reasonHint')}
      />
      <DateTimeField
        control={form.control}
        name="startDate"
        mode="date"
        minDate={today}
        label={t('bookings.admin.startDate')}
      />
      <DateTimeField
        control={form.control}
        name="startTime"
        mode="time"
        label={t('bookings.admin.from')}
      />
      <DateTimeField
        control={form.control}
        name="endDate"
        mode="date"
        minDate={today}
        label={t('bookings.admin.endDate')}
      />
      <DateTimeField
        control={form.control}
        name="endTime"
        mode="time"
        label={t('bookings.admin.to')}
      />
      {preview && <BlockPreviewSheet {...preview} onClose={() => setPreview(null)} />}
    </FormScreen>
  );
}
