import { ApiError } from '@brf/contract/errors';
import {
  MAX_GUEST_DAYS_AHEAD,
  MAX_GUEST_DURATION_DAYS,
  type createGuestAccessEndpoint,
} from '@brf/contract/modules/locks';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { addDays } from '@brf/contract/values/dates';
import { getInstant } from '../../../infrastructure/calendar.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../../infrastructure/clock.ts';
import type { HouseholdActor } from '../../../infrastructure/http/actor.ts';

export function getGuestWindow(
  now: Date,
  { timeZone, today }: HouseholdActor,
  { start, end }: ParsedInput<typeof createGuestAccessEndpoint>,
): { validFrom: Date; validTo: Date } {
  const validFrom = start === null ? now : getInstant(start.date, start.time, timeZone);
  const validTo =
    'durationHours' in end
      ? addMilliseconds(validFrom, end.durationHours * HOUR_MS)
      : getInstant(end.date, end.time, timeZone);
  const latestEnd = addMilliseconds(validFrom, MAX_GUEST_DURATION_DAYS * DAY_MS);
  if (validTo <= validFrom || validTo > latestEnd) {
    throw new ApiError('GUEST_END_INVALID', { maxDayCount: MAX_GUEST_DURATION_DAYS });
  }
  if (validTo <= now || (start !== null && start.date > addDays(today, MAX_GUEST_DAYS_AHEAD))) {
    throw new ApiError('GUEST_WINDOW_INVALID', { maxDaysAhead: MAX_GUEST_DAYS_AHEAD });
  }
  return { validFrom, validTo };
}
