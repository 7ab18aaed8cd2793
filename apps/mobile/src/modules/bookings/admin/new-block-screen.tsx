import { timeRangeSchema } from '@brf/contract/modules/bookings';
import {
  blockFieldsSchema,
  createBlockEndpoint,
  deleteBlockEndpoint,
  previewBlockEndpoint,
  type AffectedBooking,
  type PreviewedBooking,
} from '@brf/contract/modules/bookings/admin';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { useScreenExit } from '../../../navigation/use-screen-exit.ts';
import { DateTimeField } from '../../../ui/form/date-time-field.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useFollowingEndDate } from '../../../ui/form/use-following-end-date.ts';
import { useNewRecord } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { useBookingFormatters } from '../use-booking-formatters.ts';
import { RevocationResultSheet } from './affected-bookings.tsx';
import { BlockPreviewSheet, type BookingSelection } from './block-preview-sheet.tsx';

type BlockFields = z.infer<typeof blockFieldsSchema>;

interface BlockPreview {
  fields: BlockFields;
  bookings: PreviewedBooking[];
}

export function NewBlockScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useFormatters().getToday();
  const { resourceId } = useRouteParams<'NewBlock'>();
  const previewBlock = useEndpointMutation(previewBlockEndpoint);
  const [preview, setPreview] = useState<BlockPreview | null>(null);
  const [affectedBookings, setAffectedBookings] = useState<AffectedBooking[]>([]);
  const { closeScreen } = useScreenExit();
  const { formatRange } = useBookingFormatters();
  const createBlock = useEndpointMutation(createBlockEndpoint);
  const deleteBlock = useEndpointMutation(deleteBlockEndpoint);
  const { submitRecord, firstAttempt } = useNewRecord<BlockFields & BookingSelection>({
    async createRecord(fields, id) {
      const bookings = await createBlock({ ...fields, id });
      setPreview(null);
      setAffectedBookings(bookings);
      if (bookings.length === 0) {
        closeScreen();
      }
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
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  useFollowingEndDate(form, 'startDate', 'endDate');

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.continue')}
      onSubmit={async (fields) => setPreview({ fields, bookings: await previewBlock(fields) })}
      canLeave={preview !== null || affectedBookings.length > 0}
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
        minDate={startDate}
        label={t('bookings.admin.endDate')}
      />
      <DateTimeField
        control={form.control}
        name="endTime"
        mode="time"
        label={t('bookings.admin.to')}
      />
      {preview && (
        <BlockPreviewSheet
          bookings={preview.bookings}
          firstAttempt={firstAttempt}
          onConfirm={(selection) => submitRecord({ ...preview.fields, ...selection })}
          onClose={() => setPreview(null)}
        />
      )}
      {affectedBookings.length > 0 && (
        <RevocationResultSheet bookings={affectedBookings} onClose={closeScreen} />
      )}
    </FormScreen>
  );
}
