import { OPEN_FAULT_STATUSES } from '@brf/contract/modules/faults';
import type { MembershipRow } from '../../core/accounts/memberships.ts';
import type { EndedHousehold } from '../../core/households/household-succession.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { endForwarding } from './contractors/forwarding.ts';
import { selectFaultRecords } from './read-faults.ts';
import { changeServiceKeyPermission } from './reports/service-key.ts';

/** Unassigns the member's open faults, and erases the phone number in the member's own reports. */
export async function releaseMemberFaults(
  transaction: Transaction,
  _dependencies: Dependencies,
  { id, associationId }: MembershipRow,
): Promise<void> {
  await transaction
    .updateTable('faults')
    .set({ assigneeMembershipId: null })
    .where('associationId', '=', associationId)
    .where('status', 'in', OPEN_FAULT_STATUSES)
    .where('assigneeMembershipId', '=', id)
    .execute();
  await transaction
    .updateTable('faults')
    .set({ contactPhone: '' })
    .where('reporterMembershipId', '=', id)
    .where('isStaffReport', '=', false)
    .execute();
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'faults' });
}

/** Withdraws the service key permissions, and erases the household's contact details. */
export async function endHouseholdConsents(
  transaction: Transaction,
  dependencies: Dependencies,
  { id, associationId }: EndedHousehold,
): Promise<void> {
  const activePermissions = await selectFaultRecords(transaction)
    .where('householdId', '=', id)
    .where('allowsServiceKey', '=', true)
    .where((builder) =>
      builder('status', 'in', OPEN_FAULT_STATUSES).or(
        'id',
        'in',
        builder.selectFrom('faultContractors').select('faultId').where('endedAt', 'is', null),
      ),
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const fault of activePermissions) {
    const change = { transaction, dependencies, fault, author: { isStaff: false } };
    await changeServiceKeyPermission(change, false);
  }
  // Nobody plans to enter for the other faults, so they need no notification.
  await transaction
    .updateTable('faults')
    .set({ allowsServiceKey: false, contactPhone: '', callerName: '' })
    .where('householdId', '=', id)
    .execute();
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'faults' });
}

export async function endAllForwardings(
  transaction: Transaction,
  dependencies: Dependencies,
  associationId: string,
): Promise<void> {
  const forwardedIds = transaction
    .selectFrom('faultContractors')
    .select('faultId')
    .where('associationId', '=', associationId)
    .where('endedAt', 'is', null);
  const faults = await selectFaultRecords(transaction)
    .where('id', 'in', forwardedIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const fault of faults) {
    await endForwarding({ transaction, dependencies, fault, author: { isStaff: false } });
  }
}
