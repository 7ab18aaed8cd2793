import type { Round, VisitPeriod } from '@brf/contract/modules/inspections';
import { addDays } from '@brf/contract/values/dates';

const WEEK_DAY_COUNT = 7;

/** Returns the weekday and hours of `period`, at least a week after both the round and `today`. */
export function proposeRevisitPeriod(
  period: VisitPeriod,
  { lastDate }: Pick<Round, 'lastDate'>,
  today: string,
): VisitPeriod {
  const earliestDate = addDays(lastDate > today ? lastDate : today, WEEK_DAY_COUNT);
  let { date } = period;
  while (date < earliestDate) {
    date = addDays(date, WEEK_DAY_COUNT);
  }
  return { date, startTime: period.startTime, endTime: period.endTime };
}
