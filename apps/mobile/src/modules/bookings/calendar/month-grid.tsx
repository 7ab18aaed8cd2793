import type { Slot } from '@brf/contract/modules/bookings';
import { addDays, getWeekday, listMonthDates, WEEKDAYS } from '@brf/contract/values/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLabelKey } from '../../../i18n/label-key.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Touchable } from '../../../ui/buttons/touchable.tsx';
import { Icon } from '../../../ui/content/icon.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { MonthStepper } from '../../../ui/inputs/month-stepper.tsx';
import { Row } from '../../../ui/layout.tsx';
import { MIN_TARGET_SIZE, radii, spacing, useColours } from '../../../ui/theme.ts';
import type { DateSelectorProps } from './day-grid.tsx';
import { getSlotState, slotAppearances } from './slot-appearance.ts';

// Seven columns are too narrow for a larger font scale.
const MAX_FONT_SCALE = 1.3;

export function MonthSelector({ date, maxAdvanceDays, onChange }: DateSelectorProps): ReactNode {
  const today = useFormatters().getToday();
  return (
    <MonthStepper
      month={date.slice(0, 7)}
      minMonth={today.slice(0, 7)}
      maxMonth={addDays(today, maxAdvanceDays).slice(0, 7)}
      onChange={(month) => onChange(`${month}-01`)}
    />
  );
}

interface NightCellProps {
  date: string;
  /** Undefined if the night is outside the booking window. */
  slot: Slot | undefined;
  onSelect: (slot: Slot) => void;
}

function NightCell({ date, slot, onSelect }: NightCellProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { formatDate } = useFormatters();
  const dayNumber = Number(date.slice(8));
  if (slot === undefined) {
    return (
      <View style={[styles.cell, { minHeight: MIN_TARGET_SIZE }]}>
        <Caption align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {dayNumber}
        </Caption>
      </View>
    );
  }
  const state = getSlotState(slot);
  const { foreground, background, border, icon } = slotAppearances[state];
  return (
    <Touchable
      aria-label={`${formatDate(date)}, ${t(getLabelKey(`bookings.slotStatuses.${state}`))}`}
      disabled={state === 'blocked'}
      onPress={() => onSelect(slot)}
      style={styles.cell}
    >
      <View
        style={[
          styles.night,
          { backgroundColor: colours[background], borderColor: colours[border] },
        ]}
      >
        <Text variant="label" colour={foreground} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {dayNumber}
        </Text>
        {icon && <Icon icon={icon} colour={foreground} size={12} />}
      </View>
    </Touchable>
  );
}

export function MonthGrid({
  month,
  slots,
  onSelect,
}: {
  month: string;
  slots: Slot[];
  onSelect: (slot: Slot) => void;
}): ReactNode {
  const { getLocalDate, formatWeekday } = useFormatters();
  const slotsByDate = new Map(slots.map((slot) => [getLocalDate(slot.startsAt), slot]));
  const leadingWeekdays = WEEKDAYS.filter((weekday) => weekday < getWeekday(`${month}-01`));
  return (
    <Row canWrap style={{ marginHorizontal: -spacing.xs }}>
      {WEEKDAYS.map((weekday) => (
        <Caption
          key={weekday}
          aria-hidden
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.cell}
        >
          {formatWeekday(weekday, 'short')}
        </Caption>
      ))}
      {leadingWeekdays.map((weekday) => (
        <View key={weekday} style={styles.cell} />
      ))}
      {listMonthDates(month).map((date) => (
        <NightCell key={date} date={date} slot={slotsByDate.get(date)} onSelect={onSelect} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: '14.28%', minWidth: 0, padding: 2, justifyContent: 'center' },
  night: {
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
