import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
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

function formatValue(mode: DateTimePickerProps['mode'], time: Date): string {
  const wallClock = new Date(time.getTime() - time.getTimezoneOffset() * 60_000).toISOString();
  return mode === 'date' ? wallClock.slice(0, 10) : wallClock.slice(11, 16);
}

interface NativePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
}

function getNativeProps({ mode, value, minDate, maxDate }: DateTimePickerProps): NativePickerProps {
  return {
    mode,
    value: mode === 'date' ? parseDate(value) : new Date(`2000-01-01T${value}:00`),
    minimumDate: minDate === undefined ? undefined : parseDate(minDate),
    maximumDate: maxDate === undefined ? undefined : parseDate(maxDate),
  };
}

function AndroidDialog(props: DateTimePickerProps): null {
  const { mode, onChange, onClose } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeProps(props),
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange(_event, time) {
        onClose();
        onChange(formatValue(mode, time));
      },
      onDismiss: onClose,
    }),
  );
  // The library's component reopens the dialog on every render, which resets the user's selection.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosInlinePicker(props: DateTimePickerProps): ReactNode {
  const { mode, label, onChange } = props;
  const { i18n } = useTranslation();
  return (
    <NativeDateTimePicker
      {...getNativeProps(props)}
      accessibilityLabel={label}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={`${i18n.language}-SE`}
      onValueChange={(_event, time) => onChange(formatValue(mode, time))}
    />
  );
}

export function ExpoDateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidDialog {...props} /> : <IosInlinePicker {...props} />;
}
