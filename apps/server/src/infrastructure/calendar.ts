import { Temporal } from 'temporal-polyfill';

/** Returns the calendar date, `YYYY-MM-DD`, of `time` in `timeZone`. */
export function getLocalDate(time: Date, timeZone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(time.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate()
    .toString();
}
