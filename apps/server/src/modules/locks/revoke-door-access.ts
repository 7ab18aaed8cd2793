import type { Transaction } from '../../infrastructure/database/database.ts';

export async function revokeMemberDoorAccess(
  transaction: Transaction,
  membershipId: string,
): Promise<void> {
  await transaction
    .deleteFrom('guestAccesses')
    .where('creatorMembershipId', '=', membershipId)
    .execute();
  await transaction
    .deleteFrom('approvedDevices')
    .where('membershipId', '=', membershipId)
    .execute();
}

export async function revokeActivationCode(
  transaction: Transaction,
  householdId: string,
): Promise<void> {
  await transaction
    .deleteFrom('doorActivationCodes')
    .where('householdId', '=', householdId)
    .execute();
}
