import { type Selectable } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database.ts';
import {
  precompileQuery,
  type GetParameter,
} from '../../infrastructure/database/precompile-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';

export type NewBooking = Omit<
  Selectable<DB['bookings']>,
  'invoiceId' | 'isFinishedEarly' | 'revocationReason' | 'repaymentKind' | 'repaidOre'
>;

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
      isBilledOnNotice: getParameter('isBilledOnNotice'),
      nightCount: getParameter('nightCount'),
      cancelDeadline: getParameter('cancelDeadline'),
      holdExpiresAt: getParameter('holdExpiresAt'),
      remindAt: getParameter('remindAt'),
      createdAt: getParameter('createdAt'),
    })
    // DO NOTHING avoids the deadlock that concurrent inserts cause on an exclusion constraint.
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

/** Returns false if the id or the interval is in use. */
export async function insertBooking(
  transaction: Transaction,
  booking: NewBooking,
): Promise<boolean> {
  const insertedRows = await insertQuery.execute(transaction, booking);
  return insertedRows.length > 0;
}
