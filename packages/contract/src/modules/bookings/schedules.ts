import { z } from 'zod';
import { timeSchema } from '../../values/fields.ts';
import { createIssueParams } from '../../values/issue-causes.ts';

export const MINUTES_PER_DAY = 24 * 60;
export const MAX_PERIOD_COUNT = 50;

function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Returns minutes since midnight. An `openTo` that is not after `openFrom` is on the next day. */
export function getMinuteRange(period: { openFrom: string; openTo: string }): {
  startMinute: number;
  endMinute: number;
} {
  const startMinute = parseMinuteOfDay(period.openFrom);
  const endMinute = parseMinuteOfDay(period.openTo);
  return {
    startMinute,
    endMinute: endMinute > startMinute ? endMinute : endMinute + MINUTES_PER_DAY,
  };
}

const periodSchema = z.object({
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  openFrom: timeSchema,
  openTo: timeSchema,
});
export type Period = z.infer<typeof periodSchema>;

/** True if `second` starts during `first`, on the same day or after its midnight. */
function startsDuring(first: Period, second: Period): boolean {
  const { startMinute, endMinute } = getMinuteRange(first);
  return [0, 1].some((dayCount) => {
    const minute = getMinuteRange(second).startMinute + dayCount * MINUTES_PER_DAY;
    return (
      startMinute <= minute &&
      minute < endMinute &&
      first.weekdays.some((weekday) => second.weekdays.includes(((weekday - 1 + dayCount) % 7) + 1))
    );
  });
}

function arePeriodsOverlapping(first: Period, second: Period): boolean {
  return startsDuring(first, second) || startsDuring(second, first);
}

const periodsSchema = z
  .array(periodSchema)
  .min(1)
  .max(MAX_PERIOD_COUNT, { abort: true })
  .refine((periods) =>
    periods.every(
      (period, index) =>
        !periods.slice(0, index).some((other) => arePeriodsOverlapping(period, other)),
    ),
  );

/** Each period is divided into slots of `slotMinutes`. */
export const equalSlotsScheduleSchema = z.object({
  type: z.literal('equalSlots'),
  periods: periodsSchema,
  slotMinutes: z.int().min(15).max(MINUTES_PER_DAY),
});

/** Each period is one slot. */
export const fixedPeriodsScheduleSchema = z.object({
  type: z.literal('fixedPeriods'),
  periods: periodsSchema,
});

export const nightsScheduleSchema = z.object({
  type: z.literal('nights'),
  checkIn: timeSchema,
  checkOut: timeSchema,
  maxNightCount: z.int().min(1).max(28),
});

export const scheduleSchema = z.discriminatedUnion('type', [
  equalSlotsScheduleSchema.refine(
    ({ periods, slotMinutes }) =>
      periods
        .map(getMinuteRange)
        .every(({ startMinute, endMinute }) => endMinute - startMinute >= slotMinutes),
    { path: ['slotMinutes'], params: createIssueParams('slotTooLong') },
  ),
  fixedPeriodsScheduleSchema,
  nightsScheduleSchema.refine(({ checkIn, checkOut }) => checkOut <= checkIn, {
    path: ['checkOut'],
    params: createIssueParams('checkOutTooLate'),
  }),
]);
export type Schedule = z.infer<typeof scheduleSchema>;

const scheduleTypes = scheduleSchema.options.map(({ shape }) => shape.type.value);

/** A schedule of a type that a later server adds decodes as `{ type: 'unknown' }`. */
export const scheduleOutputSchema: z.ZodType<Schedule | { type: 'unknown' }, Schedule> =
  z.preprocess(
    (schedule: Schedule) =>
      scheduleTypes.includes(schedule.type) ? schedule : { type: 'unknown' },
    z.discriminatedUnion('type', [scheduleSchema, z.object({ type: z.literal('unknown') })]),
  );

/** Counts elapsed hours, also across a daylight saving change. */
export function getCancelDeadline(startsAt: Date, cancelHours: number): Date {
  return new Date(startsAt.getTime() - cancelHours * 3_600_000);
}
