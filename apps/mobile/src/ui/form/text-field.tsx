import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from '../inputs/text-input.tsx';
import { FieldFrame, type FieldProps } from './field.tsx';

type TextFieldProps<Input extends FieldValues, Output> = FieldProps<
  Input,
  Output,
  string | undefined
> &
  TextInputProps & {
    /** Replaces the generic message for a value that is present but invalid. */
    invalidMessage?: string;
  };

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  invalidMessage,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const errorMessage = error && value !== '' ? (invalidMessage ?? error.message) : error?.message;
  return (
    <FieldFrame name={name} label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        ref={ref}
        label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={error !== undefined}
        style={inputProps.multiline && { minHeight: 128, textAlignVertical: 'top' }}
        {...inputProps}
      />
    </FieldFrame>
  );
}
