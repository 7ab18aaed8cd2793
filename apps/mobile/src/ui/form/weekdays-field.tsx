import { WEEKDAYS } from '@brf/contract/values/dates';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Touchable } from '../buttons/touchable.tsx';
import { Icon } from '../content/icon.tsx';
import { Text } from '../content/text.tsx';
import { Row } from '../layout.tsx';
import { radii, spacing, useColours } from '../theme.ts';
import { FieldFrame, type FieldProps } from './field.tsx';

interface WeekdayCheckboxProps {
  weekday: number;
  isChecked: boolean;
  onPress: () => void;
}

function WeekdayCheckbox({ weekday, isChecked, onPress }: WeekdayCheckboxProps): ReactNode {
  const colours = useColours();
  const { formatWeekday } = useFormatters();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={formatWeekday(weekday, 'long')}
      onPress={onPress}
      style={[
        styles.checkbox,
        { backgroundColor: colours[isChecked ? 'primary' : 'surfaceMuted'] },
      ]}
    >
      {isChecked && <Icon icon={Check} colour="onPrimary" size={16} />}
      <Text variant="captionLabel" colour={isChecked ? 'onPrimary' : 'text'}>
        {formatWeekday(weekday, 'short')}
      </Text>
    </Touchable>
  );
}

/** Edits a list of ISO 8601 weekdays, where Monday is 1. */
export function WeekdaysField<Input extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Input, Output, number[]>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const weekdays: number[] = field.value;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    field.onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday]);
  }

  return (
    <FieldFrame name={name} label={label} errorMessage={fieldState.error?.message}>
      <Row canWrap gap="xs">
        {WEEKDAYS.map((weekday) => (
          <WeekdayCheckbox
            key={weekday}
            weekday={weekday}
            isChecked={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // Four equal columns, so that no checkbox moves when one is toggled.
    minWidth: '23.5%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
