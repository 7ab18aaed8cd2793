import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { DateTimePickerProps } from '../../device/date-time-picker.tsx';
import { useDeviceServices } from '../../device/device-services.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Icon } from '../icon.tsx';
import { Row } from '../layout.tsx';
import { useInputStyle } from '../text-input.tsx';
import { Text } from '../text.tsx';
import { Touchable } from '../touchable.tsx';
import { FieldFrame, type FieldProps } from './field.tsx';

type DateTimeFieldProps<Input extends FieldValues, Output> = FieldProps<Input, Output, string> &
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
  const inputStyle = useInputStyle(fieldState.invalid);
  const [isOpen, setIsOpen] = useState(false);
  const isDate = pickerProps.mode === 'date';
  const valueText: string = isDate ? formatDate(field.value) : field.value;

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={`${label}, ${valueText}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={inputStyle}
      >
        <Row gap="md">
          <Icon icon={isDate ? Calendar : Clock} size={20} />
          <Text>{valueText}</Text>
        </Row>
      </Touchable>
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
