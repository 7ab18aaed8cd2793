import {
  createNewsEndpoint,
  newsFieldsSchema,
  updateNewsEndpoint,
} from '@brf/contract/modules/forum';
import { getNewsDetailsEndpoint } from '@brf/contract/modules/forum/news-delivery';
import { FIRST_VERSION } from '@brf/contract/protocol/record-version';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useEndpointMutation } from '../../../api/mutations.ts';
import { useEndpointQuery } from '../../../api/queries.ts';
import { AttachmentsField } from '../../../core/files/attachments-field.tsx';
import { PhotosField } from '../../../core/files/photos-field.tsx';
import { useFileUploader } from '../../../core/files/use-file-uploader.ts';
import { joinDetails } from '../../../i18n/join-details.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { useRouteParams } from '../../../navigation/use-route-params.ts';
import { useScreenExit } from '../../../navigation/use-screen-exit.ts';
import { VersionedFormLoader } from '../../../ui/form/form-loader.tsx';
import { FormScreen } from '../../../ui/form/form-screen.tsx';
import { SwitchField } from '../../../ui/form/switch-field.tsx';
import { TextField } from '../../../ui/form/text-field.tsx';
import { useNewRecord, type FirstAttempt } from '../../../ui/form/use-new-record.ts';
import { useZodForm } from '../../../ui/form/use-zod-form.ts';
import { usePostDraftFiles } from '../use-post-draft-files.ts';
import { AudienceField } from './audience-field.tsx';
import { DeliveryPreview } from './audience-preview.tsx';
import {
  createEmptyNewsValues,
  createNewsFormSchema,
  getAudience,
  getNewsFormValues,
  type NewsFormValues,
} from './news-form-values.ts';
import { PeriodField, PublicationTimeField } from './news-time-fields.tsx';
import { WallScreenField } from './wall-screen-field.tsx';

type NewsFields = z.infer<typeof newsFieldsSchema>;

interface NewsFormProps {
  postId: string;
  firstAttempt?: FirstAttempt;
  defaultValues: NewsFormValues;
  /** The audience and the publication time of published news cannot change. */
  isPublished: boolean;
  onSave: (fields: NewsFields, isCorrection: boolean) => Promise<unknown>;
}

function NewsForm({
  postId,
  defaultValues,
  isPublished,
  onSave,
  firstAttempt,
}: NewsFormProps): ReactNode {
  const { t } = useTranslation();
  const { closeScreen, replaceScreen } = useScreenExit();
  const { uploadPhotos, uploadDocuments, uploadProgress } = useFileUploader();
  const form = useZodForm(createNewsFormSchema(t, isPublished), defaultValues);
  const { control } = form;
  const [isImportant, isCorrection, isScheduled] = useWatch({
    control,
    name: ['isImportant', 'isCorrection', 'isScheduled'],
  });
  const startsDelivery =
    isImportant && (!isPublished || isCorrection || !defaultValues.isImportant);
  const publishLabel = t(isScheduled ? 'forum.schedule.submit' : 'forum.publish');
  const saveLabel = t(isCorrection ? 'forum.sendCorrection' : 'common.save');

  async function saveNews(values: NewsFormValues): Promise<void> {
    const publication = {
      audience: getAudience(values),
      publicationTime: isScheduled ? values.publicationTime : null,
    };
    const fields = {
      title: values.title,
      body: values.body,
      isPinned: values.isPinned,
      isImportant,
      isOnWallScreen: values.isOnWallScreen,
      period: values.hasPeriod ? values.period : null,
      photoIds: await uploadPhotos(values.photos, postId),
      attachmentIds: await uploadDocuments(values.attachments, postId),
    };
    await onSave(isPublished ? fields : { ...fields, ...publication }, isCorrection);
    if (startsDelivery && !isScheduled) {
      replaceScreen('NewsDelivery', { postId });
    } else {
      closeScreen();
    }
  }

  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={isPublished ? saveLabel : publishLabel}
      onSubmit={saveNews}
      uploadProgress={uploadProgress}
    >
      <TextField control={control} name="title" label={t('forum.newsTitle')} />
      <TextField control={control} name="body" label={t('forum.body')} multiline />
      <PhotosField control={control} name="photos" />
      <AttachmentsField control={control} name="attachments" />
      {!isPublished && <AudienceField control={control} />}
      <SwitchField
        control={control}
        name="isImportant"
        label={t('forum.markImportant')}
        hint={t('forum.markImportantHint')}
      />
      {isPublished && (
        <SwitchField
          control={control}
          name="isCorrection"
          label={t('forum.correction')}
          hint={t('forum.correctionHint')}
        />
      )}
      {startsDelivery && <DeliveryPreview control={control} />}
      <SwitchField
        control={control}
        name="isPinned"
        label={t('forum.pin')}
        hint={t('forum.pinHint')}
      />
      <WallScreenField control={control} />
      <PeriodField form={form} />
      {!isPublished && <PublicationTimeField control={control} />}
    </FormScreen>
  );
}

export function NewNewsScreen(): ReactNode {
  const formatters = useFormatters();
  const createNews = useEndpointMutation(createNewsEndpoint);
  const updateNews = useEndpointMutation(updateNewsEndpoint);
  const { id, submitRecord, firstAttempt } = useNewRecord<NewsFields>({
    createRecord: (fields, postId) => createNews({ ...fields, id: postId }),
    editRecord: (fields, postId) => updateNews({ ...fields, postId, version: FIRST_VERSION }),
    describeRecord(storedFields) {
      const { title, body } = newsFieldsSchema.parse(storedFields);
      return joinDetails(title, body);
    },
  });

  return (
    <NewsForm
      defaultValues={createEmptyNewsValues(formatters)}
      isPublished={false}
      postId={id}
      onSave={submitRecord}
      firstAttempt={firstAttempt}
    />
  );
}

export function EditNewsScreen(): ReactNode {
  const formatters = useFormatters();
  const { postId } = useRouteParams<'EditNews'>();
  const query = useEndpointQuery(getNewsDetailsEndpoint, { postId });
  const updateNews = useEndpointMutation(updateNewsEndpoint);
  const getDraftFiles = usePostDraftFiles(postId);
  return (
    <VersionedFormLoader query={query}>
      {(news) => (
        <NewsForm
          defaultValues={{
            ...getNewsFormValues(news, formatters),
            photos: getDraftFiles(news.photos),
            attachments: getDraftFiles(news.attachments),
          }}
          isPublished={news.scheduledAt === null}
          postId={postId}
          onSave={(fields, isCorrection) =>
            updateNews({ ...fields, isCorrection, postId, version: news.version })
          }
        />
      )}
    </VersionedFormLoader>
  );
}
