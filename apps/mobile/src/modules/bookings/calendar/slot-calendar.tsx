import type { Resource, Slot } from '@brf/contract/modules/bookings';
import {
  buildWeekTable,
  DAYS_PER_WEEK,
  listClosures,
  type WeekCell,
} from '@brf/contract/modules/bookings/week-table';
import { addDays } from '@brf/contract/values/dates';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters.ts';
import { Text } from '../../../ui/content/text.tsx';
import { Notice } from '../../../ui/feedback/notice.tsx';
import { useBookingFormatters } from '../use-booking-formatters.ts';
import { DayGrid, DaySelector } from './day-grid.tsx';
import { MonthGrid, MonthSelector } from './month-grid.tsx';
import { useMaxColumnCount, WeekGrid, WeekSelector } from './week-grid.tsx';

/** Weeks are counted from `today`, so that the first one has no past days. */
export function getFirstDate(date: string, today: string): string {
  let firstDate = today;
  while (addDays(firstDate, DAYS_PER_WEEK) <= date) {
    firstDate = addDays(firstDate, DAYS_PER_WEEK);
  }
  return firstDate;
}

interface SlotCalendarProps {
  rooms: Resource[];
  /** The week that contains `date`, or the month for a schedule of nights. */
  slots: Slot[];
  date: string;
  onDateChange: (date: string) => void;
  onSelect: (cell: WeekCell) => void;
}

function Closures({ rooms, slots }: Pick<SlotCalendarProps, 'rooms' | 'slots'>): ReactNode {
  const { t } = useTranslation();
  const { formatRange } = useBookingFormatters();
  return rooms.map(({ id, name }) =>
    listClosures(slots.filter(({ resourceId }) => resourceId === id)).map((closure) => (
      <Notice
        key={closure.startsAt}
        tone="warning"
        icon={Wrench}
        message={t('bookings.closure', {
          name,
          time: formatRange(closure),
          reason: closure.reason,
        })}
      />
    )),
  );
}

/** Shows a month of nights, a week if its columns fit, or else one day. */
export function SlotCalendar({
  rooms,
  slots,
  date,
  onDateChange,
  onSelect,
}: SlotCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { getToday, getLocalDate } = useFormatters();
  const { formatHours } = useBookingFormatters();
  const maxColumnCount = useMaxColumnCount();
  const selectorProps = {
    maxAdvanceDays: Math.max(...rooms.map(({ maxAdvanceDays }) => maxAdvanceDays)),
    onChange: onDateChange,
  };

  if (rooms.some(({ schedule }) => schedule.type === 'nights')) {
    return (
      <>
        <MonthSelector {...selectorProps} date={date} />
        <Text colour="textMuted">{t('bookings.chooseFirstNight')}</Text>
        <MonthGrid
          month={date.slice(0, 7)}
          slots={slots}
          onSelect={(slot) => onSelect({ slot, slots: [slot], freeCount: 0 })}
        />
        <Closures rooms={rooms} slots={slots} />
      </>
    );
  }

  const firstDate = getFirstDate(date, getToday());
  const table = buildWeekTable(slots, firstDate, (slot) => ({
    date: getLocalDate(slot.startsAt),
    hours: formatHours(slot),
  }));
  if (table.hours.length > 0 && table.hours.length <= maxColumnCount) {
    return (
      <>
        <WeekSelector {...selectorProps} date={firstDate} />
        <WeekGrid table={table} onSelect={onSelect} />
        <Closures rooms={rooms} slots={slots} />
      </>
    );
  }

  const cells =
    table.days.find((day) => day.date === date)?.cells.filter((cell) => cell !== null) ?? [];
  return (
    <>
      <DaySelector {...selectorProps} date={date} />
      <DayGrid cells={cells} onSelect={onSelect} />
      <Closures rooms={rooms} slots={cells.flatMap((cell) => cell.slots)} />
    </>
  );
}
