import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { RadioList, type RadioOption } from '../inputs/radio-list.tsx';
import { FieldFrame, type FieldProps } from './field.tsx';

type RadioValue = string | null | undefined;

/** Like `ChoiceField`, for options that need a row each. */
export function RadioField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Input, Output, RadioValue> & { options: RadioOption<RadioValue>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <RadioList options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
