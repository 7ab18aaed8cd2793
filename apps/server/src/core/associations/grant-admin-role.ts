import type { DatabaseDependencies } from '../../dependencies.ts';
import { publishChange, publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { appointExternalAdmin, updateMembership } from '../accounts/memberships.ts';
import { findOrCreateUser } from '../accounts/users.ts';
import { recordAuditEvent } from '../audit-log/record-audit-event.ts';
import { getOperatorActor } from './operator.ts';

/** Promotes the user's newest membership. A user who has none gets one without a household. */
export async function grantAdminRole(
  dependencies: DatabaseDependencies,
  associationId: string,
  email: string,
): Promise<{ membershipId: string }> {
  const { database, clock } = dependencies;
  const operator = await getOperatorActor(dependencies, associationId);
  return database.transaction().execute(async (transaction) => {
    const userId = await findOrCreateUser(transaction, clock, email);
    const currentMembership = await transaction
      .selectFrom('memberships')
      .select('id')
      .where('associationId', '=', associationId)
      .where('userId', '=', userId)
      .where('endedAt', 'is', null)
      .orderBy('createdAt', 'desc')
      .executeTakeFirst();
    const membershipId =
      currentMembership?.id ??
      (await appointExternalAdmin(transaction, clock.now(), { associationId, userId }));
    await updateMembership(transaction, membershipId, { role: 'admin' });

    const { name } = await transaction
      .selectFrom('users')
      .select('name')
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();

    await recordAuditEvent(transaction, clock, operator, 'admin_role_granted', {
      membershipId,
      name: name || email,
    });
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'members' });
    await publishChange(transaction, { userId, topic: 'session' });
    await publishDisconnect(transaction, { membershipId });
    return { membershipId };
  });
}
