import { ApiError } from '@brf/contract/errors';
import type { Resource } from '@brf/contract/modules/bookings';
import {
  getMinuteRange,
  MINUTES_PER_DAY,
  type Schedule,
} from '@brf/contract/modules/bookings/schedules';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { addDays, getWeekday } from '@brf/contract/values/dates';
import { getInstant, getLocalDate } from '../../../infrastructure/calendar.ts';

export interface Interval {
  startsAt: Date;
  endsAt: Date;
}

export interface LocalTime {
  now: Date;
  today: string;
  timeZone: string;
}

function getInstantAtMinute(date: string, minuteOfDay: number, timeZone: string): Date {
  if (minuteOfDay >= MINUTES_PER_DAY) {
    return getInstantAtMinute(addDays(date, 1), minuteOfDay - MINUTES_PER_DAY, timeZone);
  }
  const time = [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return getInstant(date, time, timeZone);
}

/** Lists the slots of the periods that open on `weekday`, in minutes from that day's midnight. */
function listMinuteRanges(
  schedule: Exclude<Schedule, { type: 'nights' }>,
  weekday: number,
): [number, number][] {
  const ranges: [number, number][] = [];
  for (const period of schedule.periods.filter(({ weekdays }) => weekdays.includes(weekday))) {
    const { startMinute, endMinute } = getMinuteRange(period);
    const slotMinutes =
      schedule.type === 'equalSlots' ? schedule.slotMinutes : endMinute - startMinute;
    for (let minute = startMinute; minute + slotMinutes <= endMinute; minute += slotMinutes) {
      ranges.push([minute, minute + slotMinutes]);
    }
  }
  return ranges;
}

/** Returns the slots that start on `date`, in order. They follow the wall clock across daylight saving changes. */
export function computeSlots(schedule: Schedule, date: string, timeZone: string): Interval[] {
  if (schedule.type === 'nights') {
    return [
      {
        startsAt: getInstant(date, schedule.checkIn, timeZone),
        endsAt: getInstant(addDays(date, 1), schedule.checkOut, timeZone),
      },
    ];
  }

  const weekday = getWeekday(date);
  const previousDayRanges = listMinuteRanges(schedule, weekday === 1 ? 7 : weekday - 1).map(
    ([start, end]): [number, number] => [start - MINUTES_PER_DAY, end - MINUTES_PER_DAY],
  );
  const slots = [...previousDayRanges, ...listMinuteRanges(schedule, weekday)]
    .filter(([startMinute]) => startMinute >= 0 && startMinute < MINUTES_PER_DAY)
    .map(([startMinute, endMinute]) => ({
      startsAt: getInstantAtMinute(date, startMinute, timeZone),
      endsAt: getInstantAtMinute(date, endMinute, timeZone),
    }));
  // A slot inside the hour that daylight saving skips has no duration.
  return slots
    .filter(({ startsAt, endsAt }) => startsAt < endsAt)
    .toSorted((first, second) => first.startsAt.getTime() - second.startsAt.getTime());
}

/** Returns the slots of `date` that are within the booking window. A slot is bookable until it ends. */
export function listOfferedSlots(
  resource: Known<Resource>,
  date: string,
  { now, today, timeZone }: LocalTime,
): Interval[] {
  if (resource.isArchived || date < today || date > addDays(today, resource.maxAdvanceDays)) {
    return [];
  }
  return computeSlots(resource.schedule, date, timeZone).filter(({ endsAt }) => endsAt > now);
}

/** Accepts exactly one offered slot, or consecutive nights up to the maximum stay. */
export function getOfferedInterval(
  resource: Known<Resource>,
  request: { startsAt: string; endsAt: string },
  localTime: LocalTime,
): Interval & { slotCount: number } {
  const startsAt = new Date(request.startsAt);
  const endsAt = new Date(request.endsAt);
  const date = getLocalDate(startsAt, localTime.timeZone);
  const slots = listOfferedSlots(resource, date, localTime).filter(
    (slot) => slot.startsAt.getTime() === startsAt.getTime(),
  );
  if (resource.schedule.type === 'nights' && slots.length > 0) {
    for (let nightIndex = 1; nightIndex < resource.schedule.maxNightCount; nightIndex += 1) {
      slots.push(...listOfferedSlots(resource, addDays(date, nightIndex), localTime));
    }
  }

  const slotCount = slots.findIndex((slot) => slot.endsAt.getTime() === endsAt.getTime()) + 1;
  if (slotCount === 0) {
    throw new ApiError('SLOT_NOT_OFFERED', { startsAt, endsAt });
  }
  return { startsAt, endsAt, slotCount };
}
