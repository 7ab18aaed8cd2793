import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MembershipRow } from '../accounts/memberships.ts';
import type { EndedHousehold } from './household-succession.ts';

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
