import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../inputs/switch-row.tsx';
import { Column } from '../layout.tsx';
import { ListGroup } from '../lists/list-row.tsx';
import { ConcurrentEditNotice } from './concurrent-edit-notice.tsx';
import type { FieldProps } from './field.tsx';

export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Input, Output, boolean | undefined>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Column gap="xs">
      <ListGroup>
        <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />
      </ListGroup>
      <ConcurrentEditNotice
        name={name}
        formatValue={(value) => t(value ? 'editConflict.on' : 'editConflict.off')}
      />
    </Column>
  );
}
