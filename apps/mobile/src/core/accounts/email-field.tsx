import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import type { FieldProps } from '../../ui/form/field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';

export function EmailField<Input extends FieldValues, Output>(
  props: Pick<FieldProps<Input, Output, string | undefined>, 'control' | 'name'> &
    Pick<TextInputProps, 'autoComplete' | 'autoFocus'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('accounts.email')}
      invalidMessage={t('accounts.emailInvalid')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
