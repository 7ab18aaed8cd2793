import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database.ts';
import {
  precompileQuery,
  type GetParameter,
} from '../../infrastructure/database/precompile-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { isBookingActive } from './bookings.ts';

export type NewBooking = Omit<Selectable<DB['bookings']>, 'invoiceId'>;

interface InsertResult {
  isBlocked: boolean;
  /** An expired hold is not counted, so it must be released before a late payment confirms it. */
  hasExpiredHolds: boolean;
  /** The household's other bookings of the resource that have not ended. */
  activeBookingCount: number;
}

const insertQuery = precompileQuery((database, getParameter: GetParameter<NewBooking>) =>
  database
    .insertInto('bookings')
    .values({
      id: getParameter('id'),
      associationId: getParameter('associationId'),
      resourceId: getParameter('resourceId'),
      householdId: getParameter('householdId'),
      creatorMembershipId: getParameter('creatorMembershipId'),
      status: getParameter('status'),
      startsAt: getParameter('startsAt'),
      endsAt: getParameter('endsAt'),
      priceOre: getParameter('priceOre'),
      cancelDeadline: getParameter('cancelDeadline'),
      holdExpiresAt: getParameter('holdExpiresAt'),
      remindAt: getParameter('remindAt'),
      createdAt: getParameter('createdAt'),
    })
    // DO NOTHING avoids the deadlock that concurrent inserts cause on an exclusion constraint.
    .onConflict((conflict) => conflict.doNothing())
    .returning([
      sql<boolean>`exists (select from resource_blocks where resource_id = bookings.resource_id
        and starts_at < bookings.ends_at and ends_at > bookings.starts_at)`.as('isBlocked'),
      // PostgreSQL plans EXISTS as a sequential scan here.
      sql<boolean>`(select count(*) > 0 from bookings hold where household_id = bookings.household_id
        and resource_id = bookings.resource_id and hold_expires_at <= bookings.created_at)`.as(
        'hasExpiredHolds',
      ),
      database
        .selectFrom('bookings')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('householdId', '=', getParameter('householdId'))
        .where('resourceId', '=', getParameter('resourceId'))
        .where(isBookingActive(getParameter('createdAt')))
        .$asScalar()
        .as('activeBookingCount'),
    ]),
);

/**
 * Returns undefined if the id or the interval is in use. The rules' inputs come with the insert to
 * save a round trip, so the caller rolls back if they forbid the booking.
 */
export async function insertBooking(
  transaction: Transaction,
  booking: NewBooking,
): Promise<InsertResult | undefined> {
  const [result] = await insertQuery.execute(transaction, booking);
  return result;
}
