import type { Slot } from '@brf/contract/modules/bookings';
import { addDays } from '@brf/contract/values/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { capitaliseText } from '../../i18n/formatters.ts';
import { getLabelKey } from '../../i18n/label-key.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Touchable } from '../../ui/buttons/touchable.tsx';
import { Icon } from '../../ui/content/icon.tsx';
import { Caption, Text } from '../../ui/content/text.tsx';
import { Notice } from '../../ui/feedback/notice.tsx';
import { Row } from '../../ui/layout.tsx';
import { radii, spacing, useColours } from '../../ui/theme.ts';
import { getSlotState, slotAppearances } from './slot-appearance.ts';
import { useBookingFormatters } from './use-booking-formatters.ts';

export interface DateSelectorProps {
  date: string;
  maxAdvanceDays: number;
  onChange: (date: string) => void;
}

export interface SlotGridProps {
  slots: Slot[];
  onSelect: (slot: Slot) => void;
}

export function DaySelector({ date, maxAdvanceDays, onChange }: DateSelectorProps): ReactNode {
  const colours = useColours();
  const { getToday, formatDateWith } = useFormatters();
  const today = getToday();
  return (
    <>
      <FlatList
        horizontal
        role="radiogroup"
        data={Array.from({ length: maxAdvanceDays + 1 }, (_value, index) => addDays(today, index))}
        keyExtractor={(day) => day}
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -spacing.lg, flexGrow: 0 }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, gap: spacing.sm }}
        renderItem={({ item: day }) => (
          <Touchable
            role="radio"
            aria-checked={day === date}
            onPress={() => onChange(day)}
            style={[
              styles.day,
              { backgroundColor: day === date ? colours.primary : colours.surface },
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

export function DayGrid({ slots, onSelect }: SlotGridProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { fontScale } = useWindowDimensions();
  const { formatHours } = useBookingFormatters();
  if (slots.length === 0) {
    return <Notice message={t('bookings.noSlots')} />;
  }
  return (
    <View style={styles.grid}>
      {slots.map((slot) => {
        const state = getSlotState(slot);
        const { foreground, background, border, icon } = slotAppearances[state];
        return (
          <View
            key={slot.startsAt}
            style={{ width: fontScale > 1.3 ? '100%' : '50%', padding: spacing.xs }}
          >
            <Touchable
              disabled={state === 'blocked'}
              onPress={() => onSelect(slot)}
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
                <Caption colour={foreground}>
                  {t(getLabelKey(`bookings.slotStatuses.${state}`))}
                </Caption>
              </Row>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 54, alignItems: 'center', padding: spacing.sm, borderRadius: radii.control },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  slot: {
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
