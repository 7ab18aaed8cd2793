import {
  completeDutyEndpoint,
  getDutyEndpoint,
  getNextDueDate,
  undoDutyCompletionEndpoint,
  type Duty,
} from '@brf/contract/modules/duties';
import { dateSchema } from '@brf/contract/values/fields';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { AttachmentsField } from '../../core/files/attachments-field.tsx';
import { draftFilesSchema, useFileUploader } from '../../core/files/use-file-uploader.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { Caption, Text } from '../../ui/content/text.tsx';
import { DateTimeField } from '../../ui/form/date-time-field.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

const formSchema = z.object({ doneOn: dateSchema, files: draftFilesSchema });
type FormValues = z.infer<typeof formSchema>;

function CompletionForm({ initialDuty }: { initialDuty: Duty }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormatters();
  // A live update must not change which occurrence the form completes.
  const [duty] = useState(initialDuty);
  const closeAfterSave = useCloseAfterSave();
  const completeDuty = useEndpointMutation(completeDutyEndpoint);
  const undoCompletion = useEndpointMutation(undoDutyCompletionEndpoint);
  const { uploadBoardFiles, uploadProgress } = useFileUploader();
  const form = useZodForm(formSchema, { doneOn: getToday(), files: [] });
  const { control } = form;
  const nextDueOn = getNextDueDate(duty, useWatch({ control, name: 'doneOn' }));
  const { submitRecord, firstAttempt } = useNewRecord<FormValues>({
    async createRecord({ doneOn, files }, id) {
      const [fileId = null] = await uploadBoardFiles(files, id);
      await completeDuty({ id, dutyId: duty.id, dueOn: duty.dueOn, doneOn, fileId });
    },
    cancelRecord: (completionId) => undoCompletion({ completionId }),
    describeRecord: (storedFields) =>
      t('duties.doneOnDate', {
        date: formatDate(completeDutyEndpoint.input.parse(storedFields).doneOn),
      }),
  });
  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      uploadProgress={uploadProgress}
      submitLabel={t('duties.complete')}
      onSubmit={(values) => closeAfterSave(submitRecord(values))}
    >
      <Text variant="heading">{duty.title}</Text>
      <DateTimeField
        control={control}
        name="doneOn"
        mode="date"
        maxDate={getToday()}
        label={t('duties.doneOn')}
        hint={t('duties.nextDateHint', { date: formatDate(nextDueOn) })}
      />
      <AttachmentsField control={control} name="files" maxCount={1} />
      <Caption>{t('duties.protocolHint')}</Caption>
    </FormScreen>
  );
}

export function CompleteDutyScreen(): ReactNode {
  const { dutyId } = useRouteParams<'CompleteDuty'>();
  const query = useEndpointQuery(getDutyEndpoint, { dutyId });
  return <FormLoader query={query}>{(duty) => <CompletionForm initialDuty={duty} />}</FormLoader>;
}
