import { sql } from 'kysely';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { selectCurrentAndFutureOwners, type EntryRow } from '../../registers/read-entries.ts';
import type { LetterApartment } from '../address-letter.ts';
import { selectStoredApartments } from '../apartments/move-in-date.ts';

export interface InviteRecipient {
  apartment: LetterApartment;
  /** Null for a household that has no owner on record. */
  owner: EntryRow | null;
  channel: 'mail' | 'letter';
}

/** Lists the owners without an account, and the households that have neither owners nor members. */
export async function listInviteRecipients(
  database: Database,
  { associationId, today }: MemberActor,
): Promise<InviteRecipient[]> {
  const apartments = await selectStoredApartments(database, associationId)
    .innerJoin('associations', 'associations.id', 'apartments.associationId')
    .select('associations.name as associationName')
    // Nobody new can join a household whose members have all left.
    .where(
      sql<boolean>`(select bool_or(ended_at is null) from memberships where household_id = households.id) is not false`,
    )
    .orderBy('apartments.normalisedNumber')
    .execute();
  const owners = await selectCurrentAndFutureOwners(database, associationId, today)
    .orderBy('name')
    .execute();
  const ownersByHouseholdId = Map.groupBy(owners, ({ householdId }) => householdId);

  return apartments.flatMap((apartment) => {
    const { householdId, memberCount, previousMoveOutDate } = apartment;
    const householdOwners =
      ownersByHouseholdId.get(householdId)?.filter(({ membershipId }) => membershipId === null) ??
      (memberCount === 0 ? [null] : []);
    const recipients = householdOwners.map((owner): InviteRecipient => ({
      apartment,
      owner,
      channel: owner?.email && !owner.prefersPaper ? 'mail' : 'letter',
    }));
    // Until the takeover, a letter to the apartment reaches the seller.
    const isSellerInApartment = previousMoveOutDate !== null && previousMoveOutDate > today;
    return recipients.filter(({ channel }) => channel === 'mail' || !isSellerInApartment);
  });
}
