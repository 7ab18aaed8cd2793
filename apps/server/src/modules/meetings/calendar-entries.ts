import { meetingLink } from '@brf/contract/modules/meetings';
import type { CalendarEntry, CalendarRange } from '../../core/features/calendar-entries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getInstant, getLocalDate } from '../../infrastructure/calendar.ts';
import { addMilliseconds, HOUR_MS } from '../../infrastructure/clock.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectMeetings } from './read-meetings.ts';
import { meetingsTranslations } from './translations.ts';

/** A meeting has no end time, but a calendar entry needs one. */
const ASSUMED_DURATION_MS = 2 * HOUR_MS;

export async function listMeetingCalendarEntries(
  { database }: Dependencies,
  actor: MemberActor,
  range: CalendarRange,
): Promise<CalendarEntry[]> {
  const meetings = await selectMeetings(database, actor)
    .where('status', '<>', 'cancelled')
    .where('date', '>=', getLocalDate(range.startsAt, actor.timeZone))
    .where('date', '<=', getLocalDate(range.endsAt, actor.timeZone))
    .execute();
  return meetings
    .map(({ id, kind, date, startTime, location }): CalendarEntry => {
      const startsAt = getInstant(date, startTime, actor.timeZone);
      return {
        id,
        kind: 'meeting',
        title: meetingsTranslations[actor.language].kinds[kind],
        startsAt,
        endsAt: addMilliseconds(startsAt, ASSUMED_DURATION_MS),
        location,
        path: meetingLink.buildPath({ meetingId: id }),
      };
    })
    .filter(({ startsAt, endsAt }) => endsAt > range.startsAt && startsAt < range.endsAt);
}
