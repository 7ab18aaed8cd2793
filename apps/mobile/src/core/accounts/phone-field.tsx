import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../ui/form/field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';
import type { TextInputProps } from '../../ui/inputs/text-input.tsx';

export function PhoneField<Input extends FieldValues, Output>(
  props: Omit<FieldProps<Input, Output, string | undefined>, 'label'> &
    Pick<TextInputProps, 'autoComplete'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('accounts.phone')}
      invalidMessage={t('accounts.phoneInvalid')}
      inputMode="tel"
    />
  );
}
