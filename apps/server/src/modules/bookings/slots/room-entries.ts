import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { QueryValue } from '../../../infrastructure/database/precompile-query.ts';
import { isBookingActive } from '../bookings.ts';

export interface RoomEntry {
  type: 'own' | 'taken' | 'blocked' | 'waitlisted';
  bookingId: string | null;
  blockReason: string | null;
  startMs: number;
  endMs: number;
}

interface CalendarFilter {
  householdId: QueryValue<string | null>;
  membershipId: QueryValue<string | null>;
  now: QueryValue<Date>;
  startsAt: QueryValue<Date>;
  endsAt: QueryValue<Date>;
}

/**
 * For the enclosing query's `resources` row: the bookings, blocks and the member's waitlist entries
 * in the interval, and all of the household's active bookings.
 */
export function selectRoomEntries({
  householdId,
  membershipId,
  now,
  startsAt,
  endsAt,
}: CalendarFilter): RawBuilder<RoomEntry[]> {
  const isInInterval = sql`starts_at < ${endsAt} and ends_at > ${startsAt}`;
  const isOwn = sql`household_id = ${householdId}`;
  return jsonArrayFrom(sql<RoomEntry>`(
    select type, booking_id, block_reason,
      date_part('epoch', starts_at) * 1000 as start_ms, date_part('epoch', ends_at) * 1000 as end_ms
    from (
      select resource_id, starts_at, ends_at, id as booking_id, null as block_reason,
        case when ${isOwn} then 'own' else 'taken' end as type
      from bookings where ${isBookingActive(now)} and (${isOwn} or ${isInInterval})
      union all
      select resource_id, starts_at, ends_at, null, reason, 'blocked' from resource_blocks where ${isInInterval}
      union all
      select resource_id, starts_at, ends_at, null, null, 'waitlisted' from waitlist_entries
      where membership_id = ${membershipId} and ${isInInterval}
    ) entries
    where resource_id = resources.id
  )`);
}
