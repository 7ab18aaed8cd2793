import {
  createNewsEndpoint,
  getPostEndpoint,
  newsFieldsSchema,
  updateNewsEndpoint,
} from '@brf/contract/modules/forum';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { PhotosField } from '../../core/files/photos-field.tsx';
import { draftFilesSchema, useFileUploader } from '../../core/files/use-file-uploader.ts';
import { joinDetails } from '../../i18n/join-details.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { useFeedback } from '../../ui/feedback/use-feedback.ts';
import { VersionedFormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { SwitchField } from '../../ui/form/switch-field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useNewRecord, type FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { AttachmentsField } from './attachments-field.tsx';
import { usePostDraftFiles } from './use-post-draft-files.ts';

const formSchema = newsFieldsSchema
  .omit({ photoIds: true, attachmentIds: true })
  .extend({ photos: draftFilesSchema, attachments: draftFilesSchema });
type FormValues = z.infer<typeof formSchema>;

interface NewsFormProps {
  postId: string;
  firstAttempt?: FirstAttempt;
  defaultValues: FormValues;
  submitLabel: string;
  onSave: (fields: z.infer<typeof newsFieldsSchema>) => Promise<unknown>;
}

function NewsForm({
  postId,
  defaultValues,
  submitLabel,
  onSave,
  firstAttempt,
}: NewsFormProps): ReactNode {
  const { t } = useTranslation();
  const { closeScreen, replaceScreen } = useScreenExit();
  const { showSuccess } = useFeedback();
  const { uploadPhotos, uploadDocuments, uploadProgress } = useFileUploader();
  const form = useZodForm(formSchema, defaultValues);

  async function saveNews({ photos, attachments, ...fields }: FormValues): Promise<void> {
    await onSave({
      ...fields,
      photoIds: await uploadPhotos(photos, postId),
      attachmentIds: await uploadDocuments(attachments, postId),
    });
    if (fields.isImportant && !defaultValues.isImportant) {
      showSuccess(t('forum.importantNewsSent'));
      replaceScreen('PaperCopies', { postId });
    } else {
      closeScreen();
    }
  }

  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={submitLabel}
      onSubmit={saveNews}
      uploadProgress={uploadProgress}
    >
      <TextField control={form.control} name="title" label={t('forum.newsTitle')} />
      <TextField control={form.control} name="body" label={t('forum.body')} multiline />
      <PhotosField control={form.control} name="photos" />
      <AttachmentsField control={form.control} name="attachments" label={t('forum.attachments')} />
      <SwitchField
        control={form.control}
        name="isImportant"
        label={t('forum.markImportant')}
        hint={t('forum.markImportantHint')}
      />
      <SwitchField
        control={form.control}
        name="isPinned"
        label={t('forum.pin')}
        hint={t('forum.pinHint')}
      />
    </FormScreen>
  );
}

export function NewNewsScreen(): ReactNode {
  const { t } = useTranslation();

  const createNews = useEndpointMutation(createNewsEndpoint);
  const updateNews = useEndpointMutation(updateNewsEndpoint);
  const { id, submitRecord, firstAttempt } = useNewRecord<z.infer<typeof newsFieldsSchema>>({
    createRecord: (fields, postId) => createNews({ ...fields, id: postId }),
    editRecord: (fields, postId) => updateNews({ ...fields, postId, version: FIRST_VERSION }),
    describeRecord(storedFields) {
      const { title, body } = newsFieldsSchema.parse(storedFields);
      return joinDetails(title, body);
    },
  });

  return (
    <NewsForm
      defaultValues={{
        title: '',
        body: '',
        isPinned: false,
        isImportant: false,
        photos: [],
        attachments: [],
      }}
      submitLabel={t('forum.publish')}
      postId={id}
      onSave={submitRecord}
      firstAttempt={firstAttempt}
    />
  );
}

export function EditNewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useRouteParams<'EditNews'>();
  const query = useEndpointQuery(getPostEndpoint, { postId });
  const updateNews = useEndpointMutation(updateNewsEndpoint);
  const getDraftFiles = usePostDraftFiles(postId);
  return (
    <VersionedFormLoader query={query}>
      {({ title, body, isPinned, isImportant, photos, attachments, version }) => (
        <NewsForm
          defaultValues={{
            title: title ?? '',
            body,
            isPinned,
            isImportant,
            photos: getDraftFiles(photos),
            attachments: getDraftFiles(attachments),
          }}
          submitLabel={t('common.save')}
          postId={postId}
          onSave={(fields) => updateNews({ ...fields, postId, version })}
        />
      )}
    </VersionedFormLoader>
  );
}
