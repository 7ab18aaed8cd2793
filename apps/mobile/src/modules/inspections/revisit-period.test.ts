import { proposeRevisitPeriod } from './revisit-period.ts';

const MONDAY_PERIOD = { date: '2027-02-08', startTime: '13:00', endTime: '16:00' };

test.each([
  { today: '2027-02-01', lastDate: '2027-02-08', date: '2027-02-15' },
  { today: '2027-02-08', lastDate: '2027-02-08', date: '2027-02-15' },
  { today: '2027-02-09', lastDate: '2027-02-08', date: '2027-02-22' },
  { today: '2027-02-08', lastDate: '2027-02-10', date: '2027-02-22' },
])('proposes $date on $today for a round that ends on $lastDate', ({ today, lastDate, date }) => {
  expect(proposeRevisitPeriod(MONDAY_PERIOD, { lastDate }, today)).toEqual({
    ...MONDAY_PERIOD,
    date,
  });
});
