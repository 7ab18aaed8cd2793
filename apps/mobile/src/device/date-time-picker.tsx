import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

// The values are wall-clock text. They are converted to and from `Date` in the phone's own time
// zone, so the zone cancels out.
function parseDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

function formatWallClock(time: Date): string {
  return new Date(time.getTime() - time.getTimezoneOffset() * 60_000).toISOString();
}

/** A dialog on Android, and an inline picker on iOS. */
export function ExpoDateTimePicker({
  mode,
  label,
  value,
  minDate,
  maxDate,
  onChange,
  onClose,
}: DateTimePickerProps): ReactNode {
  const { i18n } = useTranslation();
  const isDate = mode === 'date';

  function handleChange(_event: unknown, time: Date): void {
    if (Platform.OS === 'android') {
      onClose();
    }
    const wallClock = formatWallClock(time);
    onChange(isDate ? wallClock.slice(0, 10) : wallClock.slice(11, 16));
  }

  const sharedProps = {
    accessibilityLabel: label,
    mode,
    value: isDate ? parseDate(value) : new Date(`2000-01-01T${value}:00`),
    minimumDate: minDate === undefined ? undefined : parseDate(minDate),
    maximumDate: maxDate === undefined ? undefined : parseDate(maxDate),
    onValueChange: handleChange,
  };
  return Platform.OS === 'android' ? (
    <NativeDateTimePicker {...sharedProps} is24Hour firstDayOfWeek={1} onDismiss={onClose} />
  ) : (
    <NativeDateTimePicker
      {...sharedProps}
      display={isDate ? 'inline' : 'spinner'}
      locale={`${i18n.language}-SE`}
    />
  );
}
