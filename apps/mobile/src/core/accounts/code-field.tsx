import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../ui/form/field.tsx';
import { TextField } from '../../ui/form/text-field.tsx';

export function CodeField<Input extends FieldValues, Output>(
  props: Pick<FieldProps<Input, Output, string | undefined>, 'control' | 'name'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('accounts.code')}
      inputMode="numeric"
      autoComplete="one-time-code"

      autoFocus
    />
  );
}
