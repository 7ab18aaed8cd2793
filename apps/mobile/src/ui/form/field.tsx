import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { Caption, Text } from '../content/text.tsx';
import { ErrorText } from '../feedback/error-text.tsx';
import { Column } from '../layout.tsx';
import { ConcurrentEditNotice, type ConcurrentEditNoticeProps } from './concurrent-edit-notice.tsx';

/** The props of a form field whose value has the type `Value`. */
export interface FieldProps<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
  label: string;
  hint?: string;
}

interface FieldFrameProps extends Partial<ConcurrentEditNoticeProps> {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hint,
  errorMessage,
  name,
  formatValue,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {name !== undefined && <ConcurrentEditNotice name={name} formatValue={formatValue} />}
      <ErrorText message={errorMessage} />
      {hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}
