import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type Option } from '../inputs/chips.tsx';
import { FieldFrame, type FieldProps } from './field.tsx';

type ChoiceValue = string | number | boolean | null | undefined;

export function ChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FieldProps<Input, Output, ChoiceValue> & { options: Option<ChoiceValue>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      name={name}
      formatValue={(value) => options.find((option) => option.value === value)?.label}
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <Chips options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
