import {
  createThreadToBoardEndpoint,
  createThreadToHouseholdEndpoint,
} from '@brf/contract/modules/messages';
import type { EndpointInput } from '@brf/contract/protocol/endpoint';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { AttachmentsField } from '../../core/files/attachments-field.tsx';
import { PhotosField } from '../../core/files/photos-field.tsx';
import { draftFilesSchema, useFileUploader } from '../../core/files/use-file-uploader.ts';
import {
  householdChoiceSchema,
  HouseholdField,
  type HouseholdChoice,
} from '../../core/households/household-field.tsx';
import { joinDetails } from '../../i18n/join-details.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { Notice } from '../../ui/feedback/notice.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useNewRecord } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

type NewThread = EndpointInput<typeof createThreadToBoardEndpoint>;

const textSchema = createThreadToBoardEndpoint.input.pick({ subject: true, body: true });
const toBoardSchema = textSchema.extend({
  photos: draftFilesSchema,
  attachments: draftFilesSchema,
  household: householdChoiceSchema.optional(),
});
const toHouseholdSchema = toBoardSchema.required({ household: true });
type FormValues = z.infer<typeof toBoardSchema>;

interface ThreadFormProps {
  recipient: 'board' | 'household';
  /** Limits the choice of household. */
  apartmentId?: string;
  onCreate: (thread: NewThread, household: HouseholdChoice | undefined) => Promise<unknown>;
}

function ThreadForm({ recipient, apartmentId, onCreate }: ThreadFormProps): ReactNode {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const { uploadPhotos, uploadDocuments, uploadProgress } = useFileUploader();
  const form = useZodForm<FormValues, FormValues>(
    recipient === 'board' ? toBoardSchema : toHouseholdSchema,
    { subject: '', body: '', photos: [], attachments: [] },
  );
  const { control } = form;
  const hasApp = useWatch({ control, name: 'household' })?.hasApp ?? true;

  const { submitRecord, firstAttempt } = useNewRecord<FormValues>({
    async createRecord({ photos, attachments, household, ...text }, id) {
      const photoIds = await uploadPhotos(photos, id);
      const attachmentIds = await uploadDocuments(attachments, id);
      await onCreate({ ...text, id, photoIds, attachmentIds }, household);
      replaceScreen('MessageThread', { threadId: id });
    },
    describeRecord(storedFields) {
      const { subject, body } = textSchema.parse(storedFields);
      return joinDetails(subject, body);
    },
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.send')}
      onSubmit={submitRecord}
      firstAttempt={firstAttempt}
      uploadProgress={uploadProgress}
    >
      {recipient === 'board' ? (
        <Notice message={t('messages.privacyHint')} />
      ) : (
        <HouseholdField
          control={control}
          name="household"
          label={t('messages.recipient')}
          apartmentId={apartmentId}
        />
      )}
      {!hasApp && <Notice tone="warning" message={t('messages.withoutAppHint')} />}
      <TextField control={control} name="subject" label={t('messages.subject')} />
      <TextField control={control} name="body" label={t('timelines.kinds.message')} multiline />
      <PhotosField control={control} name="photos" />
      <AttachmentsField control={control} name="attachments" />
    </FormScreen>
  );
}

export function NewThreadToBoardScreen(): ReactNode {
  const createThread = useEndpointMutation(createThreadToBoardEndpoint);
  return <ThreadForm recipient="board" onCreate={(thread) => createThread(thread)} />;
}

export function NewThreadToHouseholdScreen(): ReactNode {
  const apartmentId = useRouteParams<'NewThreadToHousehold'>()?.apartmentId;
  const createThread = useEndpointMutation(createThreadToHouseholdEndpoint);
  return (
    <ThreadForm
      recipient="household"
      apartmentId={apartmentId}
      onCreate={(thread, household) =>
        createThread({ ...thread, householdId: householdChoiceSchema.parse(household).id })
      }
    />
  );
}
