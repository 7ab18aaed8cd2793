import type { WeekCell } from '@brf/contract/modules/bookings/week-table';
import { addDays } from '@brf/contract/values/dates';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { capitaliseText } from '../../../i18n/formatters.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Touchable } from '../../../ui/buttons/touchable.tsx';
import { Icon } from '../../../ui/content/icon.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { Row } from '../../../ui/layout.tsx';
import { radii, spacing, useColours } from '../../../ui/theme.ts';
import { useBookingFormatters } from '../use-booking-formatters.ts';
import { getCellLabel, getCellState, slotAppearances } from './slot-appearance.ts';

export interface DateSelectorProps {
  date: string;
  maxAdvanceDays: number;
  onChange: (date: string) => void;
}

interface DayGridProps {
  cells: WeekCell[];
  onSelect: (cell: WeekCell) => void;
}

/** At font scale 1. */
const DAY_WIDTH = 56;

export function DaySelector({ date, maxAdvanceDays, onChange }: DateSelectorProps): ReactNode {
  const colours = useColours();
  const { getToday, formatDateWith } = useFormatters();
  const today = getToday();
  const dayWidth = DAY_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  const days = Array.from({ length: maxAdvanceDays + 1 }, (_value, index) => addDays(today, index));
  const length = dayWidth + spacing.sm;
  // Two earlier days stay visible before `date`.
  const firstIndex = Math.max(0, days.indexOf(date) - 2);
  const listRef = useRef<FlatList<string>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: firstIndex * length });
  }, [firstIndex, length]);
  return (
    <>
      <FlatList
        horizontal
        role="radiogroup"
        data={days}
        ref={listRef}
        initialScrollIndex={firstIndex}
        getItemLayout={(_days, index) => ({ length, offset: length * index, index })}
        keyExtractor={(day) => day}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -spacing.lg, flexGrow: 0 }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg }}
        renderItem={({ item: day }) => (
          <Touchable
            role="radio"
            aria-checked={day === date}
            onPress={() => onChange(day)}
            style={[
              styles.day,
              {
                width: dayWidth,
                backgroundColor: day === date ? colours.primary : colours.surface,
              },
            ]}
          >
            <Caption colour={day === date ? 'onPrimary' : 'textMuted'}>
              {formatDateWith(day, { weekday: 'short' })}
            </Caption>
            <Text variant="label" colour={day === date ? 'onPrimary' : 'text'}>
              {formatDateWith(day, { day: 'numeric' })}
            </Text>
          </Touchable>
        )}
      />
      <Text variant="heading">
        {capitaliseText(formatDateWith(date, { weekday: 'long', day: 'numeric', month: 'long' }))}
      </Text>
    </>
  );
}

export function DayGrid({ cells, onSelect }: DayGridProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { fontScale } = useWindowDimensions();
  const { formatHours } = useBookingFormatters();
  if (cells.length === 0) {
    return <Notice message={t('bookings.noSlots')} />;
  }
  return (
    <View style={styles.grid}>
      {cells.map((cell) => {
        const { slot } = cell;
        const state = getCellState(cell);
        const { foreground, background, border, icon } = slotAppearances[state];
        return (
          <View
            key={slot.startsAt + slot.endsAt}
            style={{ width: fontScale > 1.3 ? '100%' : '50%', padding: spacing.xs }}
          >
            <Touchable
              disabled={state === 'blocked'}
              onPress={() => onSelect(cell)}
              style={[
                styles.slot,
                { backgroundColor: colours[background], borderColor: colours[border] },
              ]}
            >
              <Text variant="label" colour={state === 'free' ? 'text' : foreground}>
                {formatHours(slot)}
              </Text>
              <Row gap="xs">
                {icon && <Icon icon={icon} colour={foreground} size={16} />}
                <Caption colour={foreground}>{getCellLabel(t, cell)}</Caption>
              </Row>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    marginRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  slot: {
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
