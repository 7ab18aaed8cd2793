import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../inputs/switch-row.tsx';
import { ListGroup } from '../lists/list-row.tsx';
import type { FieldProps } from './field.tsx';

export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output, boolean | undefined>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <ListGroup>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
    </ListGroup>
  );
}
