import { hasOtherAdmin } from '../../core/associations/members.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange, publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { endGymSubscription } from '../../modules/gym/end-subscription.ts';
import { revokeMemberDoorAccess } from '../../modules/locks/revoke-door-access.ts';
import { closeMemberListings } from '../../modules/marketplace/end-membership.ts';
import { cancelMemberSeries } from '../../modules/service-orders/end-membership.ts';

/** Gives the last admin a membership without a household, and moves their sessions to it. */
async function retainAdminRole(
  transaction: Transaction,
  now: Date,
  { id, associationId, userId }: { id: string; associationId: string; userId: string },
): Promise<void> {
  const { membershipId } = await transaction
    .insertInto('memberships')
    .values({ associationId, userId, role: 'admin', createdAt: now })
    // The user can already be a caretaker.
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'associationId', 'householdId'])
        .where('endedAt', 'is', null)
        .doUpdateSet({ role: 'admin' }),
    )
    .returning('id as membershipId')
    .executeTakeFirstOrThrow();
  await transaction
    .updateTable('sessions')
    .set({ membershipId })
    .where('userId', '=', userId)
    .where('membershipId', '=', id)
    .execute();
}

async function endMembership(
  transaction: Transaction,
  dependencies: Dependencies,
  membershipId: string,
): Promise<void> {
  const now = dependencies.clock.now();
  const membership = await transaction
    .updateTable('memberships')
    .set({ endedAt: now })
    .where('id', '=', membershipId)
    .where('endedAt', 'is', null)
    .returning(['id', 'associationId', 'householdId', 'userId', 'role'])
    .executeTakeFirst();
  if (membership === undefined) {
    return;
  }
  const { associationId, householdId, userId, role } = membership;
  if (role === 'admin' && !(await hasOtherAdmin(transaction, associationId, membershipId))) {
    await retainAdminRole(transaction, now, membership);
  }

  await transaction
    .updateTable('invites')
    .set({ revokedAt: now })
    .where('householdId', '=', householdId)
    .where('creatorMembershipId', '=', membershipId)
    .where('usedAt', 'is', null)
    .execute();
  await revokeMemberDoorAccess(transaction, membershipId);
  await closeMemberListings(transaction, dependencies, membershipId);
  await endGymSubscription(transaction, membershipId);
  await cancelMemberSeries(transaction, dependencies, membershipId);

  await publishDisconnect(transaction, { userId });
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'members' });
  if (householdId !== null) {
    await publishChange(
      transaction,
      { householdId, topic: 'members' },
      { householdId, topic: 'guest-accesses' },
    );
  }
}

/** Ends the memberships and everything that depends on them. Invoices and paid orders remain. */
export async function endMemberships(
  transaction: Transaction,
  dependencies: Dependencies,
  membershipIds: string[],
): Promise<void> {
  for (const membershipId of membershipIds) {
    await endMembership(transaction, dependencies, membershipId);
  }
}
