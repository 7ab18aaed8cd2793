import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import { isBookingActive } from './bookings.ts';
import { selectGroupIds } from './resources.ts';

interface SlotRequest {
  id: string;
  householdId: string;
  resourceId: string;
  startsAt: string;
  endsAt: string;
}

interface SlotState {
  /** A booking has the request's id. */
  isRepeat: boolean;
  isBlocked: boolean;
  /** An expired hold is not counted, so it must be released before a late payment confirms it. */
  hasExpiredHolds: boolean;
  /** The household's bookings in the resource's group that have not ended. */
  activeBookingCount: number;
}

/** Loads the inputs of the booking rules in one round trip. The caller has locked the household. */
export function getSlotState(
  database: Database,
  now: Date,
  { id, householdId, resourceId, startsAt, endsAt }: SlotRequest,
): Promise<SlotState> {
  return database
    .selectFrom('bookings')
    .select([
      sql<number>`count(*)`.as('activeBookingCount'),
      // PostgreSQL can plan EXISTS as a sequential scan.
      sql<boolean>`(select count(*) > 0 from bookings where id = ${id})`.as('isRepeat'),
      sql<boolean>`(select count(*) > 0 from bookings
        where resource_id = ${resourceId} and hold_expires_at <= ${now})`.as('hasExpiredHolds'),
      sql<boolean>`(select count(*) > 0 from resource_blocks
        where resource_id = ${resourceId} and starts_at < ${endsAt} and ends_at > ${startsAt})`.as(
        'isBlocked',
      ),
    ])
    .where('householdId', '=', householdId)
    .where('resourceId', 'in', selectGroupIds(resourceId))
    .where(isBookingActive(now))
    .executeTakeFirstOrThrow();
}
