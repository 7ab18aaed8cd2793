import type {
  MeetingDeadlines,
  MeetingFields,
  MeetingSettings,
} from '@brf/contract/modules/meetings';
import { expect, test } from 'vitest';
import { STATUTORY_SETTINGS } from '../settings.ts';
import { computeDeadlines, isWithinNoticeWindow } from './deadlines.ts';

const ORDINARY_MEETING = { kind: 'ordinary', date: '2027-05-18', changesBylaws: false } as const;

test('computes the statutory deadlines of an ordinary meeting', () => {
  expect(computeDeadlines(ORDINARY_MEETING, STATUTORY_SETTINGS)).toEqual({
    motionsDueOn: '2027-04-20',
    noticeFirstDay: '2027-04-06',
    noticeLastDay: '2027-04-20',
    documentsDueOn: '2027-05-04',
    meetingDueOn: '2027-06-30',
    minutesDueOn: '2027-06-08',
    filingDueOn: '2027-06-18',
  });
});

test.each<[string, Partial<MeetingFields>, Partial<MeetingSettings>, Partial<MeetingDeadlines>]>([
  ['an extra meeting needs two weeks', { kind: 'extra' }, {}, { noticeLastDay: '2027-05-04' }],
  [
    'an extra meeting has no annual report',
    { kind: 'extra' },
    {},
    { documentsDueOn: null, filingDueOn: null },
  ],
  [
    'a change of the bylaws needs four weeks',
    { kind: 'extra', changesBylaws: true },
    {},
    { noticeLastDay: '2027-04-20' },
  ],
  [
    'the bylaws move the window',
    {},
    { maxNoticeWeeks: 4, minOrdinaryNoticeWeeks: 2 },
    { noticeFirstDay: '2027-04-20', noticeLastDay: '2027-05-04' },
  ],
  [
    'the bylaws set a motion deadline',
    {},
    { motionDeadlineDays: 31 },
    { motionsDueOn: '2027-01-31' },
  ],
  [
    'a motion must precede the notice',
    {},
    { motionDeadlineDays: 180 },
    { motionsDueOn: '2027-04-20' },
  ],
  [
    'a financial year ends in June',
    { date: '2027-11-10' },
    { financialYearEndMonth: 6 },
    { meetingDueOn: '2027-12-31' },
  ],
  [
    'a financial year ends in August',
    { date: '2028-01-20' },
    { financialYearEndMonth: 8 },
    { meetingDueOn: '2028-02-29' },
  ],
  ['the filing month is shorter', { date: '2027-05-31' }, {}, { filingDueOn: '2027-06-30' }],
])('%s', (_title, fields, settings, expected) => {
  expect(
    computeDeadlines({ ...ORDINARY_MEETING, ...fields }, { ...STATUTORY_SETTINGS, ...settings }),
  ).toMatchObject(expected);
});

test.each([
  ['2027-04-05', false],
  ['2027-04-06', true],
  ['2027-04-20', true],
  ['2027-04-21', false],
])('%s is within the notice window: %s', (date, expected) => {
  expect(isWithinNoticeWindow(computeDeadlines(ORDINARY_MEETING, STATUTORY_SETTINGS), date)).toBe(
    expected,
  );
});
