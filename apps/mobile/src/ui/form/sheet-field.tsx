import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { IconSource } from '../content/icon.tsx';
import { FieldFrame, type FieldProps } from './field.tsx';
import { PickerButton } from './picker-button.tsx';

interface SheetFieldProps<Input extends FieldValues, Output, Value> extends FieldProps<
  Input,
  Output,
  Value | undefined
> {
  icon: IconSource;
  /** Shown until a value is chosen. */
  placeholder: string;
  formatValue: (value: Value) => string;
  renderSheet: (props: { onChoose: (value: Value) => void; onClose: () => void }) => ReactNode;
}

/** A field whose value is chosen in a sheet. */
export function SheetField<Input extends FieldValues, Output, Value>({
  control,
  name,
  label,
  hint,
  icon,
  placeholder,
  formatValue,
  renderSheet,
}: SheetFieldProps<Input, Output, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PickerButton
        icon={icon}
        label={label}
        valueText={field.value === undefined ? placeholder : formatValue(field.value)}
        hasError={fieldState.invalid}
        isOpen={isOpen}
        onOpenChange={setIsOpen}
      />
      {isOpen && renderSheet({ onChoose: field.onChange, onClose: () => setIsOpen(false) })}
    </FieldFrame>
  );
}
