import type { MembershipRow } from '../../../core/accounts/memberships.ts';
import type { EndedHousehold } from '../../../core/households/household-succession.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';

export async function revokeMemberDoorAccess(
  transaction: Transaction,
  _dependencies: Dependencies,
  { id: membershipId, householdId }: MembershipRow,
): Promise<void> {
  await transaction
    .deleteFrom('guestAccesses')
    .where('creatorMembershipId', '=', membershipId)
    .execute();
  await transaction
    .deleteFrom('approvedDevices')
    .where('membershipId', '=', membershipId)
    .execute();
  if (householdId !== null) {
    await publishChange(transaction, { householdId, topic: 'guest-accesses' });
  }
}

export async function revokeActivationCode(
  transaction: Transaction,
  _dependencies: Dependencies,
  { id: householdId }: EndedHousehold,
): Promise<void> {
  await transaction
    .deleteFrom('doorActivationCodes')
    .where('householdId', '=', householdId)
    .execute();
}
