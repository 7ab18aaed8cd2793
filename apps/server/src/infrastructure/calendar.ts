import type { Language } from '@brf/contract/values/fields';
import { Temporal } from 'temporal-polyfill';
import { LruMap } from 'toad-cache';

const LOCALES: Record<Language, string> = { sv: 'sv-SE', en: 'en-GB' };

// Creating a format takes far longer than using it, and a fee run formats a date per invoice.
const dateFormats = createCalendarFormats({ day: 'numeric', month: 'long', year: 'numeric' });
const monthFormats = createCalendarFormats({ month: 'long', year: 'numeric' });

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
  return time.toLocaleString(LOCALES[language], {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
  });
}

/** Returns text such as `Tuesday 9 February, 09:00–12:00`. */
export function formatLocalPeriod(
  startsAt: Date,
  endsAt: Date,
  timeZone: string,
  language: Language,
): string {
  const text = new Intl.DateTimeFormat(LOCALES[language], {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: '2-digit',
    minute: '2-digit',
    timeZone,
  }).formatRange(startsAt, endsAt);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createCalendarFormats(
  options: Intl.DateTimeFormatOptions,
): Record<Language, Intl.DateTimeFormat> {
  return {
    sv: new Intl.DateTimeFormat(LOCALES.sv, { ...options, timeZone: 'UTC' }),
    en: new Intl.DateTimeFormat(LOCALES.en, { ...options, timeZone: 'UTC' }),
  };
}

/** Returns `26 January 2027` for `2027-01-26`. */
export function formatDate(date: string, language: Language): string {
  return dateFormats[language].format(new Date(date));
}

/** Returns `January 2027` for `2027-01`. */
export function formatMonth(month: string, language: Language): string {
  return monthFormats[language].format(new Date(`${month}-01`));
}

const clockFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns `HH:mm`. */
export function formatClockTime(time: Date, timeZone: string): string {
  const format =
    clockFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('sv-SE', { timeStyle: 'short', timeZone });
  clockFormatsByTimeZone.set(timeZone, format);
  return format.format(time);
}
