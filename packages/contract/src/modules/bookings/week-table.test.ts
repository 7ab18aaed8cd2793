import { expect, test } from 'vitest';
import { listClosures } from './week-table.ts';

test('consecutive slots with the same block reason are one closure', () => {
  const closures = listClosures([
    { startsAt: '08:00', endsAt: '11:00', blockReason: 'Service' },
    { startsAt: '11:00', endsAt: '14:00', blockReason: 'Service' },
  ]);

  expect(closures).toEqual([{ startsAt: '08:00', endsAt: '14:00', reason: 'Service' }]);
});

test('an open slot separates two closures with the same reason', () => {
  const closures = listClosures([
    { startsAt: '08:00', endsAt: '11:00', blockReason: 'Service' },
    { startsAt: '11:00', endsAt: '14:00' },
    { startsAt: '14:00', endsAt: '17:00', blockReason: 'Service' },
  ]);

  expect(closures).toEqual([
    { startsAt: '08:00', endsAt: '11:00', reason: 'Service' },
    { startsAt: '14:00', endsAt: '17:00', reason: 'Service' },
  ]);
});
