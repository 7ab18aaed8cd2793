import { appointExternalAdmin, markMembershipEnded } from '../../core/accounts/memberships.ts';
import { hasOtherAdmin } from '../../core/accounts/remaining-admins.ts';
import { moveSessions } from '../../core/accounts/sessions.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange, publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { features } from '../features.ts';

/**
 * Ends the membership and everything that depends on it. Invoices and paid orders remain.
 * The last admin keeps the role, in a membership without a household. It is idempotent.
 */
export async function endMembership(
  transaction: Transaction,
  dependencies: Dependencies,
  membershipId: string,
): Promise<void> {
  const now = dependencies.clock.now();
  const membership = await markMembershipEnded(transaction, now, membershipId);
  if (membership === undefined) {
    return;
  }

  const { associationId, householdId, userId, role } = membership;
  if (role === 'admin' && !(await hasOtherAdmin(transaction, now, associationId, membershipId))) {
    const adminMembershipId = await appointExternalAdmin(transaction, now, membership);
    await moveSessions(transaction, membership, adminMembershipId);
  }
  for (const feature of features) {
    await feature.endMembership?.(transaction, dependencies, membership);
  }

  await publishDisconnect(transaction, { userId });
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'members' });
  if (householdId !== null) {
    await publishChange(transaction, { householdId, topic: 'members' });
  }
}
