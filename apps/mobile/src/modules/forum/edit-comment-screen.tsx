import { MAX_COMMENT_LENGTH, updateCommentEndpoint } from '@brf/contract/modules/forum';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useCloseAfterSave } from '../../ui/form/use-close-after-save.ts';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

export function EditCommentScreen(): ReactNode {
  const { t } = useTranslation();
  const closeAfterSave = useCloseAfterSave();
  const updateComment = useEndpointMutation(updateCommentEndpoint);
  const form = useZodForm(updateCommentEndpoint.input, useRouteParams<'EditComment'>());

  return (
    <FormScreen
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(values) => closeAfterSave(updateComment(values))}
    >
      <TextField
        control={form.control}
        name="body"
        label={t('forum.body')}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
