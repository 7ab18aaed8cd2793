import { addDays } from '@brf/contract/values/dates';
import type { TFunction } from 'i18next';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const NO_BREAK_SPACE = '\u00a0';
const REFERENCE_SUNDAY = '2027-01-03';

/** `date` is `YYYY-MM-DD`. `timestamp` is ISO 8601, and is shown in the association's time zone. */
export interface Formatters {
  getToday: () => string;
  /** `HH:mm` */
  getCurrentTime: () => string;
  getLocalDate: (timestamp: string) => string;
  /** `9 Jan`, with the year unless it is the current one. It stays on one line. */
  formatDate: (date: string) => string;
  /** `9 Jan – 12 Jan`, or one date if both are the same. */
  formatDateRange: (firstDate: string, lastDate: string) => string;
  /** `formatDate` for the day of a timestamp. */
  formatLocalDate: (timestamp: string) => string;
  /** `December 2026` for `2026-12`. */
  formatMonthAndYear: (month: string) => string;
  /** `Today`, `Tomorrow`, `Yesterday` or `Sat 9 Jan`. */
  formatDay: (date: string) => string;
  /** `17:00` */
  formatTime: (timestamp: string) => string;
  /** `17:00–22:00` */
  formatTimeRange: (startTimestamp: string, endTimestamp: string) => string;
  /** `Today 17:00` */
  formatDayAndTime: (timestamp: string) => string;
  /** `Today 17:00–22:00`, or both days if they differ. */
  formatPeriod: (startTimestamp: string, endTimestamp: string) => string;
  /** `12 min`, `2 h` or `6 days`. */
  formatElapsedTime: (timestamp: string) => string;
  /** `12 min`, `2 h` or the day. */
  formatAge: (timestamp: string) => string;
  /** `weekday` is 1 for Monday. */
  formatWeekday: (weekday: number, style: 'short' | 'long') => string;
  /** Any other format of a calendar date, such as a month name. */
  formatDateWith: (date: string, options: Intl.DateTimeFormatOptions) => string;
}

// Creating an Intl.DateTimeFormat is slow on Hermes.
const formatsByKey = new Map<string, Intl.DateTimeFormat>();

function formatInstant(
  locale: string,
  isoText: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = JSON.stringify([locale, options]);
  const format = formatsByKey.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatsByKey.set(key, format);
  return format.format(new Date(isoText));
}

export function capitaliseText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatters(t: TFunction, language: string, timeZone: string): Formatters {
  const locale = language === 'sv' ? 'sv-SE' : 'en-GB';

  function formatDateWith(date: string, options: Intl.DateTimeFormatOptions): string {
    return formatInstant(locale, date, { ...options, timeZone: 'UTC' });
  }

  function getLocalDate(timestamp: string): string {
    // The Swedish numeric date format is YYYY-MM-DD.
    return formatInstant('sv-SE', timestamp, {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      timeZone,
    });
  }

  function getToday(): string {
    return getLocalDate(new Date().toISOString());
  }

  function formatDate(date: string): string {
    const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
    return formatDateWith(date, {
      day: 'numeric',
      month: 'short',
      year: isCurrentYear ? undefined : 'numeric',
    }).replaceAll(' ', NO_BREAK_SPACE);
  }

  function formatDay(date: string): string {
    switch ((Date.parse(date) - Date.parse(getToday())) / DAY_MS) {
      case -1:
        return t('time.yesterday');
      case 0:
        return t('time.today');
      case 1:
        return t('time.tomorrow');
      default:
        return `${capitaliseText(formatDateWith(date, { weekday: 'short' }))} ${formatDate(date)}`;
    }
  }

  function formatTime(timestamp: string): string {
    return formatInstant('sv-SE', timestamp, {
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
      timeZone,
    });
  }

  function formatDayAndTime(timestamp: string): string {
    return `${formatDay(getLocalDate(timestamp))} ${formatTime(timestamp)}`;
  }

  function formatElapsedTime(timestamp: string): string {
    const minuteCount = Math.floor((Date.now() - Date.parse(timestamp)) / MINUTE_MS);
    if (minuteCount < 1) {
      return t('time.now');
    }
    if (minuteCount < 60) {
      return t('time.minutes', { count: minuteCount });
    }
    return minuteCount < 24 * 60
      ? t('time.hours', { count: Math.floor(minuteCount / 60) })
      : t('time.days', { count: Math.floor(minuteCount / (24 * 60)) });
  }

  function formatPeriod(startTimestamp: string, endTimestamp: string): string {
    const start = formatDayAndTime(startTimestamp);
    // A period that ends at midnight belongs to one day.
    const lastInstant = new Date(Date.parse(endTimestamp) - 1).toISOString();
    return getLocalDate(startTimestamp) === getLocalDate(lastInstant)
      ? `${start}–${formatTime(endTimestamp)}`
      : `${start} – ${formatDayAndTime(endTimestamp)}`;
  }

  function formatAge(timestamp: string): string {
    return Date.now() - Date.parse(timestamp) < DAY_MS
      ? formatElapsedTime(timestamp)
      : formatDay(getLocalDate(timestamp));
  }

  return {
    getToday,
    getCurrentTime: () => formatTime(new Date().toISOString()),
    getLocalDate,
    formatDate,
    formatDateRange: (firstDate, lastDate) =>
      [...new Set([firstDate, lastDate])].map(formatDate).join(' – '),
    formatLocalDate: (timestamp) => formatDate(getLocalDate(timestamp)),
    formatMonthAndYear: (month) =>
      capitaliseText(formatDateWith(`${month}-01`, { month: 'long', year: 'numeric' })),
    formatDay,
    formatTime,
    formatTimeRange: (startTimestamp, endTimestamp) =>
      `${formatTime(startTimestamp)}–${formatTime(endTimestamp)}`,
    formatDayAndTime,
    formatPeriod,
    formatElapsedTime,
    formatAge,
    formatWeekday: (weekday, style) =>
      formatDateWith(addDays(REFERENCE_SUNDAY, weekday), { weekday: style }),
    formatDateWith,
  };
}
