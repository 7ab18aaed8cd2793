import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { DateTimePickerProps } from '../../device/date-time-picker.tsx';
import { useDeviceServices } from '../../device/device-services.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SwitchRow } from '../inputs/switch-row.tsx';
import { ListGroup } from '../lists/list-row.tsx';
import { FieldFrame, type FieldProps } from './field.tsx';
import { PickerButton } from './picker-button.tsx';

type DateTimeFieldProps<Input extends FieldValues, Output> = FieldProps<
  Input,
  Output,
  string | null
> &
  Pick<DateTimePickerProps, 'mode' | 'minDate' | 'maxDate'>;

/** Edits a `YYYY-MM-DD` or `HH:mm` value with the platform's picker. The value must not be empty. */
export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  ...pickerProps
}: DateTimeFieldProps<Input, Output>): ReactNode {
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isDate = pickerProps.mode === 'date';
  const valueText: string = isDate ? formatDate(field.value) : field.value;
  return (
    <FieldFrame
      name={name}
      formatValue={(value) => (isDate ? formatDate(String(value)) : undefined)}
      label={label}
      hint={hint}
      errorMessage={fieldState.error?.message}
    >
      <PickerButton
        icon={isDate ? Calendar : Clock}
        label={label}
        valueText={valueText}
        hasError={fieldState.invalid}
        isOpen={isOpen}
        onOpenChange={setIsOpen}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          label={label}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

/** A switch with the title `switchLabel`. While it is off, the value is null. */
export function OptionalDateField<Input extends FieldValues, Output>({
  switchLabel,
  initialDate,
  ...props
}: FieldProps<Input, Output, string | null> & {
  switchLabel: string;
  initialDate?: string;
}): ReactNode {
  const { getToday } = useFormatters();
  const { field } = useController({ control: props.control, name: props.name });
  const hasDate = field.value !== null;
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={switchLabel}
          value={hasDate}
          onChange={(isOn) => field.onChange(isOn ? (initialDate ?? getToday()) : null)}
        />
      </ListGroup>
      {hasDate && <DateTimeField {...props} mode="date" />}
    </>
  );
}
