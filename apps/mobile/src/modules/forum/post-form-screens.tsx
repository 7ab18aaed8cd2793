import {
  createPostEndpoint,
  getPostEndpoint,
  MAX_POST_LENGTH,
  postFieldsSchema,
  updatePostEndpoint,
} from '@brf/contract/modules/forum';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useEndpointQuery } from '../../api/queries.ts';
import { useRecordId } from '../../api/use-record-id.ts';
import { useStoredValue } from '../../api/use-stored-value.ts';
import { PhotosField } from '../../core/files/photos-field.tsx';
import { draftFilesSchema, useFileUploader } from '../../core/files/use-file-uploader.ts';
import { useDeviceServices } from '../../device/device-services.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { useScreenExit } from '../../navigation/use-screen-exit.ts';
import { ChoiceField } from '../../ui/form/choice-field.tsx';
import { FormLoader } from '../../ui/form/form-loader.tsx';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useZodForm } from '../../ui/form/use-zod-form.ts';
import { usePostDraftFiles } from './use-post-draft-files.ts';

const formSchema = postFieldsSchema.omit({ photoIds: true }).extend({ photos: draftFilesSchema });
const draftSchema = formSchema.extend({ body: z.string() });
type FormValues = z.infer<typeof formSchema>;

interface PostFormProps {
  defaultValues: FormValues;
  submitLabel: string;
  onSave: (fields: z.infer<typeof postFieldsSchema>) => Promise<unknown>;
  storeDraft?: (values: FormValues | null) => Promise<void>;
}

function PostForm({ defaultValues, submitLabel, onSave, storeDraft }: PostFormProps): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { uploadPhotos, uploadProgress } = useFileUploader();
  const form = useZodForm(formSchema, defaultValues);
  const [category, body, photos] = useWatch({
    control: form.control,
    name: ['category', 'body', 'photos'],
  });
  useEffect(
    () => void storeDraft?.({ category, body, photos }),
    [storeDraft, category, body, photos],
  );

  async function savePost(values: FormValues): Promise<void> {
    await onSave({
      category: values.category,
      body: values.body,
      photoIds: await uploadPhotos(values.photos),
    });
    await storeDraft?.(null);
    closeScreen();
  }

  return (
    <FormScreen
      form={form}
      submitLabel={submitLabel}
      onSubmit={savePost}
      uploadProgress={uploadProgress}
      canLeave={storeDraft !== undefined}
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
        hint={`${body.length} / ${MAX_POST_LENGTH}`}
        multiline
        autoFocus
      />
      <PhotosField control={form.control} name="photos" />
    </FormScreen>
  );
}

export function NewPostScreen(): ReactNode {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const [id] = useRecordId();
  const draft = useStoredValue('post-draft', draftSchema);
  const createPost = useEndpointMutation(createPostEndpoint);
  if (draft.value === undefined) {
    return null;
  }
  const { category, body, photos } = draft.value ?? { category: 'general', body: '', photos: [] };
  return (
    <PostForm
      defaultValues={{ category, body, photos: photos.filter(({ uri }) => files.hasFile(uri)) }}
      submitLabel={t('forum.publish')}
      onSave={(fields) => createPost({ id, ...fields })}
      storeDraft={draft.storeValue}
    />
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
        category !== 'news' && (
          <PostForm
            defaultValues={{ category, body, photos: getDraftFiles(photos) }}
            submitLabel={t('common.save')}
            onSave={(fields) => updatePost({ postId, ...fields })}
          />
        )
      }
    </FormLoader>
  );
}
