import {
  buildWeekTable,
  DAYS_PER_WEEK,
  listClosures,
  type WeekCell,
  type WeekTable,
} from '@brf/contract/modules/bookings/week-table';
import type { Language } from '@brf/contract/values/fields';
import type { Dependencies } from '../../../dependencies.ts';
import { getLocalDate } from '../../../infrastructure/calendar.ts';
import { bookingsTranslations, formatClockTime, formatInterval } from '../translations.ts';
import { listSlots, type SlotRow, type SlotViewer } from './slots.ts';

export interface Week extends WeekTable<SlotRow> {
  /** One sentence per block reason. */
  closureTexts: string[];
}

/** Loads seven days from `firstDate` of `rooms`, which share one view, for a page or a sheet. */
export async function loadWeek(
  dependencies: Dependencies,
  viewer: SlotViewer & { language: Language },
  rooms: [{ id: string }, ...{ id: string }[]],
  firstDate: string,
): Promise<Week> {
  const { timeZone, language } = viewer;
  const { slots } = await listSlots(dependencies, viewer, {
    resourceId: rooms[0].id,
    date: firstDate,
    dayCount: DAYS_PER_WEEK,
  });
  const roomSlots = slots.filter(({ resourceId }) => rooms.some(({ id }) => id === resourceId));
  const table = buildWeekTable(roomSlots, firstDate, ({ startsAt, endsAt }) => ({
    date: getLocalDate(startsAt, timeZone),
    hours: `${formatClockTime(startsAt, timeZone)}–${formatClockTime(endsAt, timeZone)}`,
  }));
  const closureTexts = listClosures(roomSlots).map(
    (closure) =>
      `${bookingsTranslations[language].statuses.blocked} ${formatInterval(closure, timeZone, language)}: ${closure.reason}`,
  );
  return { ...table, closureTexts };
}

export function formatCell({ slot, freeCount }: WeekCell<SlotRow>, language: Language): string {
  const texts = bookingsTranslations[language];
  return slot.status === 'free' && freeCount > 1
    ? texts.formatFreeCount(freeCount)
    : texts.statuses[slot.status];
}

/** Returns `Mon 1 Feb` for `2027-02-01`. */
export function formatDay(date: string, language: Language): string {
  return new Date(date).toLocaleDateString(language === 'sv' ? 'sv-SE' : 'en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
}
