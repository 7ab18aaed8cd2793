import { scheduleSchema, type Schedule } from '@brf/contract/modules/bookings/schedules';
import { addDays, WEEKDAYS } from '@brf/contract/values/dates';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeSlots } from './schedule.ts';

const timeZone = 'Europe/Stockholm';
const wallClockFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone,
  dateStyle: 'short',
  timeStyle: 'short',
});

function listUtcTimes(schedule: Schedule, date: string) {
  return computeSlots(schedule, date, timeZone).map(({ startsAt, endsAt }) =>
    [startsAt, endsAt].map((time) => time.toISOString().slice(11, 16)).join('-'),
  );
}

function createHourlySchedule(openFrom: string, openTo: string): Schedule {
  return {
    type: 'equalSlots',
    slotMinutes: 60,
    periods: [{ weekdays: WEEKDAYS, openFrom, openTo }],
  };
}

test('equal slots omit a remainder that is too short', () => {
  expect(listUtcTimes(createHourlySchedule('08:00', '10:30'), '2027-02-01')).toEqual([
    '07:00-08:00',
    '08:00-09:00',
  ]);
});

test.each([
  { date: '2027-02-05', expected: ['07:00-10:00'] },
  { date: '2027-02-06', expected: [] },
  { date: '2027-02-07', expected: ['19:00-23:00'] },
])('periods differ by weekday: $date has $expected', ({ date, expected }) => {
  const periods = [
    { weekdays: [5], openFrom: '08:00', openTo: '11:00' },
    { weekdays: [7], openFrom: '20:00', openTo: '00:00' },
  ];

  expect(listUtcTimes({ type: 'fixedPeriods', periods }, date)).toEqual(expected);
});

test.each([
  { date: '2027-03-28', expected: ['00:00-01:00', '01:00-02:00'] },
  { date: '2027-10-31', expected: ['23:00-00:00', '00:00-02:00', '02:00-03:00'] },
])(
  'slots follow the wall clock across the daylight saving change on $date',
  ({ date, expected }) => {
    expect(listUtcTimes(createHourlySchedule('01:00', '04:00'), date)).toEqual(expected);
  },
);

const FRIDAY_NIGHT = { weekdays: [5], openFrom: '17:00', openTo: '02:00' };

test('a period can end after midnight', () => {
  expect(
    computeSlots({ type: 'fixedPeriods', periods: [FRIDAY_NIGHT] }, '2027-02-05', timeZone),
  ).toEqual([{ startsAt: new Date('2027-02-05T16:00Z'), endsAt: new Date('2027-02-06T01:00Z') }]);
});

test('equal slots after midnight belong to the next date', () => {
  const schedule: Schedule = { type: 'equalSlots', slotMinutes: 60, periods: [FRIDAY_NIGHT] };

  expect(listUtcTimes(schedule, '2027-02-06')).toEqual(['23:00-00:00', '00:00-01:00']);
});

test.each([
  { openFrom: '01:00', isValid: false },
  { openFrom: '02:00', isValid: true },
])(
  "Sunday's night limits a Monday period from $openFrom: valid is $isValid",
  ({ openFrom, isValid }) => {
    const periods = [
      { ...FRIDAY_NIGHT, weekdays: [7] },
      { weekdays: [1], openFrom, openTo: '08:00' },
    ];

    expect(scheduleSchema.safeParse({ type: 'fixedPeriods', periods }).success).toBe(isValid);
  },
);

const timeArbitrary = fc
  .nat(287)
  .map((step) => new Date(step * 5 * 60_000).toISOString().slice(11, 16));
const periodsArbitrary = fc.array(
  fc.record({
    weekdays: fc.subarray(WEEKDAYS, { minLength: 3 }),
    openFrom: timeArbitrary,
    openTo: timeArbitrary,
  }),
  { minLength: 1, maxLength: 3 },
);
const scheduleArbitrary = fc
  .record({
    type: fc.constantFrom('equalSlots', 'fixedPeriods', 'nights'),
    periods: periodsArbitrary,
    slotMinutes: fc.integer({ min: 15, max: 200 }),
    checkIn: timeArbitrary,
    checkOut: timeArbitrary,
    maxNightCount: fc.constant(7),
  })
  .filter((schedule) => scheduleSchema.safeParse(schedule).success);
const dateArbitrary = fc.oneof(
  fc.constantFrom('2027-03-28', '2027-10-31'),
  fc.nat(730).map((dayCount) => addDays('2027-01-01', dayCount)),
);

test('slots never overlap', async () => {
  await fc.assert(
    fc.property(scheduleArbitrary, dateArbitrary, (schedule, date) => {
      const slots = [-1, 0, 1].flatMap((dayCount) =>
        computeSlots(schedule, addDays(date, dayCount), timeZone),
      );

      const boundaries = slots.flatMap(({ startsAt, endsAt }) => [
        startsAt.toISOString(),
        endsAt.toISOString(),
      ]);
      expect(boundaries).toEqual(boundaries.toSorted());
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('slots stay inside the opening hours', async () => {
  await fc.assert(
    fc.property(
      scheduleArbitrary.filter(({ type }) => type !== 'nights'),
      dateArbitrary,
      (schedule, date) => {
        const outsideSlots = computeSlots(schedule, date, timeZone).filter(
          ({ startsAt, endsAt }) =>
            !schedule.periods.some(({ openFrom, openTo }) =>
              [addDays(date, -1), date].some(
                (openDate) =>
                  wallClockFormat.format(startsAt) >= `${openDate} ${openFrom}` &&
                  wallClockFormat.format(endsAt.getTime() - 1) <
                    `${addDays(openDate, openTo > openFrom ? 0 : 1)} ${openTo}`,
              ),
            ),
        );

        expect(outsideSlots).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
