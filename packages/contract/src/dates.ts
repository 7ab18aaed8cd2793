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
