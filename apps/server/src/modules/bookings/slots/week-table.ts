import type { Resource } from '@brf/contract/modules/bookings';
import {
  buildWeekTable,
  DAYS_PER_WEEK,
  listClosures,
  type WeekCell,
  type WeekTable,
} from '@brf/contract/modules/bookings/week-table';
import type { Language } from '@brf/contract/values/fields';
import type { Dependencies } from '../../../dependencies.ts';
import { formatClockTime, getLocalDate } from '../../../infrastructure/calendar.ts';
import { bookingsTranslations, formatInterval } from '../translations.ts';
import { listSlots, type SlotRow, type SlotViewer } from './slots.ts';

type Room = Pick<Resource, 'id' | 'name'>;

export interface Week extends WeekTable<SlotRow> {
  /** One sentence per room and block reason. */
  closureTexts: string[];
}

/** Loads seven days from `firstDate` of `rooms`, which share one view, for a page or a sheet. */
export async function loadWeek(
  dependencies: Dependencies,
  viewer: SlotViewer & { language: Language },
  rooms: [Room, ...Room[]],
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
  const closureTexts = rooms.flatMap(({ id, name }) =>
    listClosures(slots.filter(({ resourceId }) => resourceId === id)).map((closure) =>
      bookingsTranslations[language].formatClosure(
        name,
        formatInterval(closure, timeZone, language),
        closure.reason,
      ),
    ),
  );
  return { ...table, closureTexts };
}

export function formatCell({ slot, freeCount }: WeekCell<SlotRow>, language: Language): string {
  const texts = bookingsTranslations[language];
  return slot.status === 'free' && freeCount > 1
    ? texts.formatFreeCount(freeCount)
    : texts.statuses[slot.status];
}

/** Returns `Mon 1` for `2027-02-01`, or `Mon 1 Feb` with `month`. */
export function formatDay(date: string, language: Language, month?: 'short'): string {
  const text = new Date(date).toLocaleDateString(language === 'sv' ? 'sv-SE' : 'en-GB', {
    weekday: 'short',
    day: 'numeric',
    month,
    timeZone: 'UTC',
  });
  return text.charAt(0).toUpperCase() + text.slice(1);
}
