import { markMembershipEnded, type MembershipRow } from '../../core/accounts/memberships.ts';
import {
  assignOffice,
  deleteCaretakerRole,
  deleteOffice,
  findOfficeMembershipId,
  hasRemainingAdmin,
  lockOffices,
} from '../../core/accounts/roles/assign-roles.ts';
import { openRemainingMembership } from '../../core/accounts/sessions.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange, publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { features } from '../features.ts';
import { announceRoleChange } from './announce-role-change.ts';

/** An office ends with its holder's last membership. The last admin gets one without a household instead. */
async function endRoles(
  transaction: Transaction,
  dependencies: Dependencies,
  membership: MembershipRow,
): Promise<void> {
  const { id: membershipId, associationId, householdId } = membership;
  const now = dependencies.clock.now();
  await lockOffices(transaction, associationId);
  if (householdId === null) {
    await deleteCaretakerRole(transaction, membership);
  }
  if ((await findOfficeMembershipId(transaction, now, membership)) !== undefined) {
    return;
  }

  const office = await deleteOffice(transaction, now, membership);
  if (office === 'admin' && !(await hasRemainingAdmin(transaction, now, associationId))) {
    await assignOffice(transaction, now, membership, { role: 'admin', endsOn: null });
  } else if (office !== undefined) {
    const { name } = await transaction
      .selectFrom('users')
      .select('name')
      .where('id', '=', membership.userId)
      .executeTakeFirstOrThrow();
    await announceRoleChange(transaction, dependencies, associationId, {
      membershipId,
      name,
      role: 'resident',
    });
  }
}

/** Ends the membership and everything that depends on it. Invoices and paid orders remain. It is idempotent. */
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

  const { associationId, householdId, userId } = membership;
  await endRoles(transaction, dependencies, membership);
  await openRemainingMembership(transaction, now, membership);
  for (const feature of features) {
    await feature.endMembership?.(transaction, dependencies, membership);
  }

  await publishDisconnect(transaction, { userId });
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'members' });
  if (householdId !== null) {
    await publishChange(transaction, { householdId, topic: 'members' });
  }
}
