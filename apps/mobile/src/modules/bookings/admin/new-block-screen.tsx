import { timeRangeSchema } from '@brf/contract/modules/bookings';
import {
  blockFieldsSchema,
  createBlockEndpoint,
  deleteBlockEndpoint,
  previewBlockEndpoint,
  type AdminBooking,
} from '@brf/contract/modules/bookings/admin';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { useScreenExit } from '../../../navigation/use-screen-exit.ts';
import { Button } from '../../../ui/buttons/button.tsx';
import { Text } from '../../../ui/content/text.tsx';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { FirstAttemptNotice } from '../../../ui/form/first-attempt-notice.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useNewRecord, type NewRecord } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { DetailRow } from '../../../ui/lists/detail-row.tsx';
import { Sheet } from '../../../ui/screens/sheet.tsx';
import { useBookingFormatters } from '../use-booking-formatters.ts';

interface BlockPreview {
  fields: z.infer<typeof blockFieldsSchema>;
  bookings: AdminBooking[];
}

interface BlockPreviewSheetProps {
  preview: BlockPreview;
  newBlock: NewRecord<BlockPreview>;
  onClose: () => void;
}

function BlockPreviewSheet({
  preview,
  newBlock: { submitRecord, firstAttempt },
  onClose,
}: BlockPreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useBookingFormatters();
  const { bookings } = preview;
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
      {firstAttempt && <FirstAttemptNotice {...firstAttempt} />}
      <Button
        variant={bookings.length > 0 ? 'danger' : 'primary'}
        label={t(firstAttempt ? 'firstAttempt.replace' : 'bookings.admin.confirmBlock')}
        onPress={() => submitRecord(preview)}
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
  const { closeScreen } = useScreenExit();
  const { formatRange } = useBookingFormatters();
  const createBlock = useEndpointMutation(createBlockEndpoint);
  const deleteBlock = useEndpointMutation(deleteBlockEndpoint);
  const newBlock = useNewRecord<BlockPreview>({
    async createRecord({ fields, bookings }, id) {
      await createBlock({
        ...fields,
        id,
        confirmedBookingIds: bookings.map((booking) => booking.id),
      });
      setPreview(null);
      closeScreen();
    },
    cancelRecord: (blockId) => deleteBlock({ blockId }),
    describeRecord: (storedFields) => formatRange(timeRangeSchema.parse(storedFields)),
  });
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
      {preview && (
        <BlockPreviewSheet preview={preview} newBlock={newBlock} onClose={() => setPreview(null)} />
      )}
    </FormScreen>
  );
}
