import { createI18n } from '../shell/create-i18n.ts';
import { createFormatters } from './formatters.ts';

const formatters = createFormatters(createI18n('sv').t, 'sv', 'Europe/Stockholm');

beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') }));
afterEach(() => void jest.useRealTimers());

test.each([
  ['2027-01-08T16:00:00Z', 'I\u00a0dag 17:00'],
  ['2027-01-08T23:30:00Z', 'I\u00a0morgon 00:30'],
  ['2027-07-03T10:00:00Z', 'Lör 3\u00a0juli 12:00'],
  ['2026-05-12T10:00:00Z', 'Tis 12\u00a0maj\u00a02026 12:00'],
])("shows %s as %s in the association's time zone", (timestamp, expected) => {
  expect(formatters.formatDayAndTime(timestamp)).toBe(expected);
});

test.each([
  ['2027-01-08T11:59:30Z', 'Nyss'],
  ['2027-01-08T11:48:00Z', '12\u00a0min'],
  ['2027-01-08T10:00:00Z', '2\u00a0tim'],
  ['2027-01-07T10:00:00Z', 'I\u00a0går'],
])('the age of %s is %s', (timestamp, expected) => {
  expect(formatters.formatAge(timestamp)).toBe(expected);
});

test.each([
  ['2027-01-08T23:00:00Z', 'I\u00a0dag 17:00–00:00'],
  ['2027-01-09T09:00:00Z', 'I\u00a0dag 17:00 – I\u00a0morgon 10:00'],
])('shows a period that ends at %s as %s', (endTimestamp, expected) => {
  expect(formatters.formatPeriod('2027-01-08T16:00:00Z', endTimestamp)).toBe(expected);
});
