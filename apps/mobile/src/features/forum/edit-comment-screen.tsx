import type { ParsedInput } from '@brf/contract/endpoint';
import { MAX_COMMENT_LENGTH, updateCommentEndpoint } from '@brf/contract/forum';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpointMutation } from '../../api/mutations.ts';
import { useRouteParams } from '../../navigation/use-route-params.ts';
import { FormScreen } from '../../ui/form/form-screen.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import { useZodForm } from '../../ui/form/use-zod-form.ts';

export function EditCommentScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateComment = useEndpointMutation(updateCommentEndpoint);
  const form = useZodForm(updateCommentEndpoint.input, useRouteParams<'EditComment'>());

  async function saveComment(values: ParsedInput<typeof updateCommentEndpoint>): Promise<void> {
    await updateComment(values);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} submitLabel={t('common.save')} onSubmit={saveComment}>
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
