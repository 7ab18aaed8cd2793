import type { MembershipRow } from '../../core/accounts/memberships.ts';
import type { EndedHousehold } from '../../core/households/household-succession.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { OPEN_STATUSES } from './read-faults.ts';

export async function unassignOpenFaults(
  transaction: Transaction,
  _dependencies: Dependencies,
  { id, associationId }: MembershipRow,
): Promise<void> {
  await transaction
    .updateTable('faults')
    .set({ assigneeMembershipId: null })
    .where('associationId', '=', associationId)
    .where('status', 'in', OPEN_STATUSES)
    .where('assigneeMembershipId', '=', id)
    .execute();
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'faults' });
}

export async function withdrawServiceKeyPermissions(
  transaction: Transaction,
  _dependencies: Dependencies,
  { id, associationId }: EndedHousehold,
): Promise<void> {
  await transaction
    .updateTable('faults')
    .set({ allowsServiceKey: false })
    .where('householdId', '=', id)
    .execute();
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'faults' });
}
