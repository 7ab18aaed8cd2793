import { expect, test } from 'vitest';
import { getMajorityResult } from './majority.ts';

test.each([
  ['simple', 11, 10, 'reached'],
  ['simple', 10, 10, 'tie'],
  ['simple', 10, 11, 'not_reached'],
  ['simple', 0, 0, 'not_reached'],
  ['two_thirds', 20, 10, 'reached'],
  ['two_thirds', 19, 10, 'not_reached'],
  ['three_quarters', 30, 10, 'reached'],
  ['three_quarters', 29, 10, 'not_reached'],
  ['all_voters', 5, 0, 'reached'],
  ['all_voters', 39, 1, 'not_reached'],
  ['all_members', 40, 0, 'reached'],
  ['all_members', 39, 0, 'not_reached'],
] as const)(
  '%s with %i for and %i against, of 40 members, is %s',
  (majority, yesCount, noCount, expected) => {
    expect(getMajorityResult(majority, { yesCount, noCount, totalCount: 40 })).toBe(expected);
  },
);
