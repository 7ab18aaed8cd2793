import { bookingLink } from '@brf/contract/modules/bookings';
import type { CalendarEntry, CalendarRange } from '../../core/features/calendar-entries.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectBookings } from './bookings.ts';

/** Lists the household's confirmed bookings. */
export async function listBookingsCalendarEntries(
  { database }: Dependencies,
  actor: MemberActor,
  range: CalendarRange,
): Promise<CalendarEntry[]> {
  const bookings = await selectBookings(database)
    .where('householdId', '=', actor.householdId)
    .where('status', '=', 'confirmed')
    .where('endsAt', '>', range.startsAt)
    .where('startsAt', '<', range.endsAt)
    .execute();
  return bookings.map(({ id, resourceName, startsAt, endsAt }) => ({
    id,
    kind: 'booking',
    title: resourceName,
    startsAt,
    endsAt,
    location: '',
    path: bookingLink.buildPath({ bookingId: id }),
  }));
}
