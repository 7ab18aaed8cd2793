import type { DatabaseDependencies } from '../../dependencies.ts';
import { publishChange, publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { assignOffice, lockOffices } from '../accounts/roles/assign-roles.ts';
import { findOrCreateUser } from '../accounts/users.ts';
import { recordAuditEvent } from '../audit-log/record-audit-event.ts';
import { getOperatorActor } from './operator.ts';

export async function grantAdminRole(
  dependencies: DatabaseDependencies,
  associationId: string,
  email: string,
): Promise<{ membershipId: string }> {
  const { database, clock } = dependencies;
  const operator = await getOperatorActor(dependencies, associationId);
  return database.transaction().execute(async (transaction) => {
    const userId = await findOrCreateUser(transaction, clock, email);
    await lockOffices(transaction, associationId);
    const membershipId = await assignOffice(
      transaction,
      clock.now(),
      { associationId, userId },
      { role: 'admin', endsOn: null },
    );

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
    await publishDisconnect(transaction, { userId });
    return { membershipId };
  });
}
