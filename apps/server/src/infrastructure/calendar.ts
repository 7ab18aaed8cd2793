import type { Language } from '@brf/contract/fields';
import { Temporal } from 'temporal-polyfill';
import { LruMap } from 'toad-cache';

// A conversion takes about 25 µs, and slot grids repeat the same few times.
const epochMsByWallClock = new LruMap<number>(50_000);

/** Returns the calendar date, `YYYY-MM-DD`, of `time` in `timeZone`. */
export function getLocalDate(time: Date, timeZone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(time.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate()
    .toString();
}

/**
 * Returns the instant of a wall-clock `HH:mm`. A time that daylight saving repeats gives the first
 * instant, and a skipped time gives the instant of the change, so later times are never earlier.
 */
export function getInstant(date: string, time: string, timeZone: string): Date {
  const key = `${date}T${time} ${timeZone}`;
  const epochMs = epochMsByWallClock.get(key) ?? computeEpochMs(date, time, timeZone);
  epochMsByWallClock.set(key, epochMs);
  return new Date(epochMs);
}

function computeEpochMs(date: string, time: string, timeZone: string): number {
  const wallClockTime = Temporal.PlainDateTime.from(`${date}T${time}`);
  const zonedTime = wallClockTime.toZonedDateTime(timeZone, { disambiguation: 'earlier' });
  const transition = zonedTime.toPlainDateTime().equals(wallClockTime)
    ? null
    : zonedTime.getTimeZoneTransition('next');
  return (transition ?? zonedTime).epochMilliseconds;
}

/** Returns text such as `Sat 9 Jan, 17:00`, for a notification or a page. */
export function formatLocalTime(time: Date, timeZone: string, language: Language): string {
  return time.toLocaleString(language === 'sv' ? 'sv-SE' : 'en-GB', {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
  });
}
