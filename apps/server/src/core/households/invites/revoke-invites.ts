import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { matchAnyId } from '../../../infrastructure/database/match-any-id.ts';
import type { MembershipRow } from '../../accounts/memberships.ts';
import type { EndedHousehold } from '../household-succession.ts';

/** Ends every way to join the household. */
export async function revokeHouseholdInvites(
  transaction: Transaction,
  { clock }: Dependencies,
  { id }: EndedHousehold,
): Promise<void> {
  await transaction
    .updateTable('invites')
    .set({ revokedAt: clock.now() })
    .where('householdId', '=', id)
    .where('usedAt', 'is', null)
    .execute();
  await transaction.deleteFrom('joinRequests').where('householdId', '=', id).execute();
  await transaction.deleteFrom('lastHouseholdMembers').where('householdId', '=', id).execute();
}

export async function revokeMemberInvites(
  transaction: Transaction,
  { clock }: Dependencies,
  { id, householdId }: MembershipRow,
): Promise<void> {
  await transaction
    .updateTable('invites')
    .set({ revokedAt: clock.now() })
    .where('householdId', '=', householdId)
    .where('creatorMembershipId', '=', id)
    .where('usedAt', 'is', null)
    .execute();
}

export async function revokePersonalInvites(
  transaction: Transaction,
  now: Date,
  personIds: string[],
): Promise<void> {
  await transaction
    .updateTable('invites')
    .set({ revokedAt: now })
    .where('personId', '=', matchAnyId(personIds))
    .where('usedAt', 'is', null)
    .execute();
}
