import type { MembershipRow } from '../../core/accounts/memberships.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';

export async function endGymSubscription(
  transaction: Transaction,
  _dependencies: Dependencies,
  { id: membershipId }: MembershipRow,
): Promise<void> {
  await transaction
    .deleteFrom('gymSubscriptions')
    .where('membershipId', '=', membershipId)
    .execute();
}
