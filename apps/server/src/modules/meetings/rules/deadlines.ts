import type {
  MeetingDeadlines,
  MeetingFields,
  MeetingSettings,
} from '@brf/contract/modules/meetings';
import { addDays } from '@brf/contract/values/dates';
import { Temporal } from 'temporal-polyfill';

const DAYS_PER_WEEK = 7;

type MeetingTiming = Pick<MeetingFields, 'kind' | 'date' | 'changesBylaws'>;

/** Returns the last day of the latest financial year that ended before `date`. */
function getFinancialYearEnd(date: string, endMonth: number): Temporal.PlainDate {
  const { year, month } = Temporal.PlainDate.from(date);
  // Temporal constrains day 31 to the month's last day.
  return Temporal.PlainDate.from({
    year: month > endMonth ? year : year - 1,
    month: endMonth,
    day: 31,
  });
}

export function computeDeadlines(
  { kind, date, changesBylaws }: MeetingTiming,
  settings: MeetingSettings,
): MeetingDeadlines {
  const minNoticeWeeks =
    kind === 'ordinary' || changesBylaws
      ? settings.minOrdinaryNoticeWeeks
      : settings.minExtraNoticeWeeks;
  const noticeLastDay = addDays(date, -minNoticeWeeks * DAYS_PER_WEEK);
  const commonDeadlines = {
    motionsDueOn: noticeLastDay,
    noticeFirstDay: addDays(date, -settings.maxNoticeWeeks * DAYS_PER_WEEK),
    noticeLastDay,
    minutesDueOn: addDays(date, 3 * DAYS_PER_WEEK),
  };
  if (kind === 'extra') {
    return { ...commonDeadlines, documentsDueOn: null, meetingDueOn: null, filingDueOn: null };
  }

  const yearEnd = getFinancialYearEnd(date, settings.financialYearEndMonth);
  const bylawsMotionsDueOn =
    settings.motionDeadlineDays === null
      ? noticeLastDay
      : addDays(yearEnd.toString(), settings.motionDeadlineDays);
  return {
    ...commonDeadlines,
    motionsDueOn: bylawsMotionsDueOn < noticeLastDay ? bylawsMotionsDueOn : noticeLastDay,
    documentsDueOn: addDays(date, -2 * DAYS_PER_WEEK),
    meetingDueOn: yearEnd.add({ months: 6 }).with({ day: 31 }).toString(),
    filingDueOn: Temporal.PlainDate.from(date).add({ months: 1 }).toString(),
  };
}

export function isWithinNoticeWindow(deadlines: MeetingDeadlines, date: string): boolean {
  return date >= deadlines.noticeFirstDay && date <= deadlines.noticeLastDay;
}
