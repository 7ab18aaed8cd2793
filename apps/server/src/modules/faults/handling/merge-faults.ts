import { ApiError } from '@brf/contract/errors';
import { isFaultOpen } from '@brf/contract/modules/faults';
import type { mergeFaultEndpoint } from '@brf/contract/modules/faults/handling';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { describeFault } from '../describe-fault.ts';
import { getFault, lockFaults, type FaultRecord } from '../read-faults.ts';
import { addFaultEvent, createMemberChange, updateFault } from '../timeline/fault-changes.ts';
import { changeFaultStatus } from './fault-status.ts';

/** The duplicate's reporter and followers become followers. For a staff report, the household does. */
async function addFollowers(
  transaction: Transaction,
  duplicate: FaultRecord,
  targetFaultId: string,
): Promise<void> {
  const followerIds = transaction
    .selectFrom('faultFollowers')
    .select('membershipId')
    .where('faultId', '=', duplicate.id);
  const members = await transaction
    .selectFrom('memberships')
    .select('id')
    .where('associationId', '=', duplicate.associationId)
    .where('endedAt', 'is', null)
    .where((builder) =>
      builder('id', 'in', followerIds).or(
        duplicate.isStaffReport
          ? builder('householdId', '=', duplicate.householdId)
          : builder('id', '=', duplicate.reporterMembershipId),
      ),
    )
    .execute();
  if (members.length === 0) {
    return;
  }
  await transaction
    .insertInto('faultFollowers')
    .values(
      members.map(({ id }) => ({
        associationId: duplicate.associationId,
        faultId: targetFaultId,
        membershipId: id,
        mergedFromId: duplicate.id,
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** It copies no text, photo or phone number, so each stays visible only to its own reporters. */
export async function mergeFault(
  dependencies: Dependencies,
  actor: MemberActor,
  { faultId, targetFaultId }: ParsedInput<typeof mergeFaultEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    await lockFaults(transaction, actor.associationId, [faultId, targetFaultId]);
    const duplicate = await getFault(transaction, actor, faultId);
    const targetFault = await getFault(transaction, actor, targetFaultId);
    if (faultId === targetFaultId) {
      throw new ApiError('INVALID_INPUT', { issues: ['targetFaultId: Must differ from faultId'] });
    }
    if (duplicate.mergedIntoId === targetFaultId) {
      return;
    }
    if (!isFaultOpen(duplicate) || !isFaultOpen(targetFault)) {
      throw new ApiError('FAULT_NOT_OPEN', { faultId, targetFaultId });
    }

    const duplicateChange = createMemberChange(transaction, dependencies, actor, duplicate);
    await changeFaultStatus(duplicateChange, 'closed', targetFaultId);
    const targetChange = createMemberChange(transaction, dependencies, actor, targetFault);
    await updateFault(targetChange, { isUrgent: targetFault.isUrgent || duplicate.isUrgent });
    await addFaultEvent(targetChange, 'duplicate_added');
    if (targetFault.householdId === null) {
      await addFollowers(transaction, duplicate, targetFaultId);
    }
    const subject = describeFault(duplicate, actor.language);
    await recordAuditEvent(transaction, clock, actor, 'fault_merged', subject);
  });
}

export async function undoFaultMerge(
  dependencies: Dependencies,
  actor: MemberActor,
  faultId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const { mergedIntoId: targetFaultId } = await getFault(transaction, actor, faultId);
    if (targetFaultId === null) {
      return;
    }
    await lockFaults(transaction, actor.associationId, [faultId, targetFaultId]);
    const duplicate = await getFault(transaction, actor, faultId);
    // A concurrent request undid the merge before the lock was taken.
    if (duplicate.mergedIntoId !== targetFaultId) {
      return;
    }

    await changeFaultStatus(createMemberChange(transaction, dependencies, actor, duplicate), 'new');
    const targetFault = await getFault(transaction, actor, targetFaultId);
    const targetChange = createMemberChange(transaction, dependencies, actor, targetFault);
    await addFaultEvent(targetChange, 'duplicate_removed');
    await transaction
      .deleteFrom('faultFollowers')
      .where('faultId', '=', targetFaultId)
      .where('mergedFromId', '=', faultId)
      .execute();
    const subject = describeFault(duplicate, actor.language);
    await recordAuditEvent(transaction, clock, actor, 'fault_merge_undone', subject);
  });
}
