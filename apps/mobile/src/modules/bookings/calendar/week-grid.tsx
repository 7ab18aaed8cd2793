import {
  DAYS_PER_WEEK,
  shortenHours,
  type WeekCell,
  type WeekTable,
} from '@brf/contract/modules/bookings/week-table';
import { addDays } from '@brf/contract/values/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { capitaliseText } from '../../../i18n/formatters.ts';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { IconButton } from '../../../ui/buttons/icon-button.tsx';
import { Touchable } from '../../../ui/buttons/touchable.tsx';
import { Icon } from '../../../ui/content/icon.tsx';
import { Caption, Text } from '../../../ui/content/text.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { MIN_TARGET_SIZE, radii, spacing, useColours } from '../../../ui/theme.ts';
import type { DateSelectorProps } from './day-grid.tsx';
import { getCellLabel, getCellState, slotAppearances } from './slot-appearance.ts';

const MAX_FONT_SCALE = 1.3;
/** At font scale 1. Both include the gap. */
const DAY_LABEL_WIDTH = 56;
const MIN_COLUMN_WIDTH = 56;

/** The number of slots a day that fit the week view. It is 0 for large text. */
export function useMaxColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = (width - 2 * spacing.lg) / Math.max(1, fontScale) - DAY_LABEL_WIDTH;
  return fontScale > MAX_FONT_SCALE ? 0 : Math.floor(availableWidth / MIN_COLUMN_WIDTH);
}

/** `date` is the first of the seven days. */
export function WeekSelector({ date, maxAdvanceDays, onChange }: DateSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { getToday, formatDateRange } = useFormatters();
  const nextDate = addDays(date, DAYS_PER_WEEK);
  const hasPrevious = date > getToday();
  const hasNext = nextDate <= addDays(getToday(), maxAdvanceDays);
  return (
    <Row>
      <Text variant="label" aria-live="polite" style={{ flex: 1 }}>
        {formatDateRange(date, addDays(nextDate, -1))}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label={t('bookings.previousWeek')}
        colour="primary"
        isDisabled={!hasPrevious}
        onPress={() => onChange(addDays(date, -DAYS_PER_WEEK))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('bookings.nextWeek')}
        colour="primary"
        isDisabled={!hasNext}
        onPress={() => onChange(nextDate)}
      />
    </Row>
  );
}

interface WeekGridProps {
  table: WeekTable;
  onSelect: (cell: WeekCell) => void;
}

function SlotCell({
  cell,
  onSelect,
}: { cell: WeekCell } & Pick<WeekGridProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { formatDay, getLocalDate, formatTimeRange } = useFormatters();
  const { startsAt, endsAt } = cell.slot;
  const state = getCellState(cell);
  const label = getCellLabel(t, cell);
  const { foreground, background, border, icon } = slotAppearances[state];
  return (
    <Touchable
      aria-label={`${formatDay(getLocalDate(startsAt))} ${formatTimeRange(startsAt, endsAt)} ${label}`}
      disabled={state === 'blocked'}
      onPress={() => onSelect(cell)}
      style={[
        styles.column,
        styles.cell,
        { backgroundColor: colours[background], borderColor: colours[border] },
      ]}
    >
      {icon && <Icon icon={icon} colour={foreground} size={16} />}
      {(state === 'free' || state === 'own') && (
        <Text variant="captionLabel" colour={foreground} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

export function WeekGrid({ table: { hours, days }, onSelect }: WeekGridProps): ReactNode {
  const { formatDateWith } = useFormatters();
  const labelStyle = {
    width: (DAY_LABEL_WIDTH - spacing.xs) * Math.max(1, useWindowDimensions().fontScale),
  };
  return (
    <Column gap="xs">
      <Row gap="xs" aria-hidden>
        <View style={labelStyle} />
        {hours.map((columnHours) => (
          <Caption key={columnHours} align="center" style={styles.column}>
            {shortenHours(columnHours)}
          </Caption>
        ))}
      </Row>
      {days.map(({ date, cells }) => (
        <Row key={date} gap="xs" style={{ minHeight: MIN_TARGET_SIZE }}>
          <Text variant="captionLabel" style={labelStyle}>
            {`${capitaliseText(formatDateWith(date, { weekday: 'short' }))} ${Number(date.slice(8))}`}
          </Text>
          {cells.map((cell, index) =>
            cell === null ? (
              <View key={hours[index]} style={[styles.column, styles.emptyCell]} />
            ) : (
              <SlotCell key={hours[index]} cell={cell} onSelect={onSelect} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0 },
  cell: {
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  emptyCell: { borderWidth: 1, borderColor: 'transparent' },
});
