import type { Transaction } from '../../infrastructure/database/database.ts';

export async function endGymSubscription(
  transaction: Transaction,
  membershipId: string,
): Promise<void> {
  await transaction
    .deleteFrom('gymSubscriptions')
    .where('membershipId', '=', membershipId)
    .execute();
}
