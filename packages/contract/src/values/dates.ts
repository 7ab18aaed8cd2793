const DAY_MS = 86_400_000;

/** Calendar arithmetic on `YYYY-MM-DD`, which needs no time zone. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Calendar arithmetic on `YYYY-MM`. */
export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** A day that the resulting month lacks becomes its last day. */
export function addMonthsToDate(date: string, monthCount: number): string {
  const month = addMonths(date.slice(0, 7), monthCount);
  const lastDate = addDays(`${addMonths(month, 1)}-01`, -1);
  const sameDayDate = `${month}${date.slice(7)}`;
  return sameDayDate < lastDate ? sameDayDate : lastDate;
}

export function listMonthDates(month: string): string[] {
  return Array.from({ length: 31 }, (_value, index) => addDays(`${month}-01`, index)).filter(
    (date) => date.startsWith(month),
  );
}

/** ISO 8601 numbering: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}
