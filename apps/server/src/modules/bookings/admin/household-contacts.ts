import type { AffectedBooking } from '@brf/contract/modules/bookings/admin';
import { hasNotExitedBy, selectEntries } from '../../../core/registers/read-entries.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';

export type Contacts = Pick<AffectedBooking, 'hasApp' | 'contacts'>;

/** Adds the phone numbers of each household without the app. It omits protected persons. */
export async function addContacts<Row extends { householdId: string }>(
  database: Database,
  { associationId, today }: MemberActor,
  rows: Row[],
): Promise<(Row & Contacts)[]> {
  const householdIds = rows.map(({ householdId }) => householdId);
  const members = await database
    .selectFrom('memberships')
    .select('householdId')
    .where('householdId', '=', matchAnyId(householdIds))
    .where('endedAt', 'is', null)
    .execute();
  const persons = await selectEntries(database, associationId)
    .where('householdId', '=', matchAnyId(householdIds))
    .where(hasNotExitedBy(today))
    .where('isProtected', '=', false)
    .where('phone', '<>', '')
    .orderBy('name')
    .execute();
  return rows.map((row) => {
    const isInHousehold = (other: { householdId: string | null }): boolean =>
      other.householdId === row.householdId;
    const hasApp = members.some(isInHousehold);
    return { ...row, hasApp, contacts: hasApp ? [] : persons.filter(isInHousehold) };
  });
}
