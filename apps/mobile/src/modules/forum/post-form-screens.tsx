import {
  createPostEndpoint,
  getPostEndpoint,
  MAX_POST_LENGTH,
  postFieldsSchema,
  updatePostEndpoint,
} from '@brf/contract/modules/forum';
import { formatNumber } from '@brf/contract/values/numbers';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { DraftLoader, useDraftAutosave, type Draft } from '../../core/files/form-draft.tsx';
import { PhotosField } from '../../core/files/photos-field.tsx';
import { draftFilesSchema, useFileUploader } from '../../core/files/use-file-uploader.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useNewRecord, type FirstAttempt } from '../../ui/form/use-new-record.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { UnknownRecordScreen } from '../../ui/screens/unknown-record-screen.tsx';
import { usePostDraftFiles } from './use-post-draft-files.ts';

const formSchema = postFieldsSchema.omit({ photoIds: true }).extend({ photos: draftFilesSchema });
const draftSchema = formSchema.extend({ body: z.string() });
type FormValues = z.infer<typeof formSchema>;

interface PostFormProps {
  postId: string;
  firstAttempt?: FirstAttempt;
  defaultValues: FormValues;
  submitLabel: string;
  onSave: (fields: z.infer<typeof postFieldsSchema>) => Promise<unknown>;
  draft?: Draft<FormValues>;
}

function PostForm({
  postId,
  defaultValues,
  submitLabel,
  onSave,
  draft,
  firstAttempt,
}: PostFormProps): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { uploadPhotos, uploadProgress } = useFileUploader();
  const form = useZodForm(formSchema, defaultValues);
  const body = useWatch({ control: form.control, name: 'body' });
  useDraftAutosave(form, postId, draft);

  async function savePost(values: FormValues): Promise<void> {
    await onSave({
      category: values.category,
      body: values.body,
      photoIds: await uploadPhotos(values.photos, postId),
    });

    closeScreen();
  }

  return (
    <FormScreen
      form={form}
      firstAttempt={firstAttempt}
      submitLabel={submitLabel}
      onSubmit={savePost}
      uploadProgress={uploadProgress}
      canLeave={draft !== undefined}
    >
      <ChoiceField
        control={form.control}
        name="category"
        label={t('forum.category')}
        options={formSchema.shape.category.options.map((value) => ({
          value,
          label: t(`forum.categories.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="body"
        label={t('forum.body')}
        hint={`${formatNumber(body.length)} / ${formatNumber(MAX_POST_LENGTH)}`}
        multiline
        autoFocus
      />
      <PhotosField control={form.control} name="photos" />
    </FormScreen>
  );
}

function NewPostForm({ draft }: { draft: Draft<FormValues> }): ReactNode {
  const { t } = useTranslation();
  const createPost = useEndpointMutation(createPostEndpoint);
  const updatePost = useEndpointMutation(updatePostEndpoint);
  const { id, submitRecord, firstAttempt } = useNewRecord<z.infer<typeof postFieldsSchema>>({
    initialId: draft.restored?.id,
    createRecord: (fields, postId) => createPost({ ...fields, id: postId }).then(draft.closeDraft),
    editRecord: (fields, postId) => updatePost({ ...fields, postId }).then(draft.closeDraft),
    describeRecord: (storedFields) => postFieldsSchema.parse(storedFields).body,
  });
  return (
    <PostForm
      postId={id}
      defaultValues={draft.restored?.values ?? { category: 'general', body: '', photos: [] }}
      submitLabel={t('forum.publish')}
      onSave={submitRecord}
      draft={draft}
      firstAttempt={firstAttempt}
    />
  );
}

export function NewPostScreen(): ReactNode {
  return (
    <DraftLoader name="post-draft" schema={draftSchema}>
      {(draft) => <NewPostForm draft={draft} />}
    </DraftLoader>
  );
}

export function EditPostScreen(): ReactNode {
  const { t } = useTranslation();
  const { postId } = useRouteParams<'EditPost'>();
  const query = useEndpointQuery(getPostEndpoint, { postId });
  const updatePost = useEndpointMutation(updatePostEndpoint);
  const getDraftFiles = usePostDraftFiles(postId);
  return (
    <FormLoader query={query}>
      {({ category, body, photos }) =>
        category === 'news' || category === 'unknown' ? (
          <UnknownRecordScreen />
        ) : (
          <PostForm
            postId={postId}
            defaultValues={{ category, body, photos: getDraftFiles(photos) }}
            submitLabel={t('common.save')}
            onSave={(fields) => updatePost({ postId, ...fields })}
          />
        )
      }
    </FormLoader>
  );
}
