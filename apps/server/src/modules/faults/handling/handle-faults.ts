import { ApiError } from '@brf/contract/errors';
import type { assignFaultEndpoint, setFaultStatusEndpoint } from '@brf/contract/modules/faults';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { endForwarding } from '../contractors/forwarding.ts';
import { describeFault } from '../describe-fault.ts';
import { notifyOfAssignment } from '../notifications.ts';
import { getFaultForUpdate } from '../read-faults.ts';
import { addFaultEvent, createMemberChange, updateFault } from '../timeline/fault-changes.ts';
import { listAssignees } from './assignees.ts';
import { changeFaultStatus } from './fault-status.ts';

export async function setFaultStatus(
  dependencies: Dependencies,
  actor: MemberActor,
  { faultId, status }: ParsedInput<typeof setFaultStatusEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const fault = await getFaultForUpdate(transaction, actor, faultId);
    if (fault.status === status) {
      return;
    }
    if (fault.isMerged) {
      throw new ApiError('FAULT_MERGED', { faultId });
    }

    await changeFaultStatus(createMemberChange(transaction, dependencies, actor, fault), status);
    const subject = describeFault(fault, actor.language);
    await recordAuditEvent(transaction, clock, actor, 'fault_status_changed', subject);
  });
}

export async function assignFault(
  dependencies: Dependencies,
  actor: MemberActor,
  { faultId, assigneeMembershipId }: ParsedInput<typeof assignFaultEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const fault = await getFaultForUpdate(transaction, actor, faultId);
    if (fault.assigneeMembershipId === assigneeMembershipId) {
      return;
    }
    const assignees = await listAssignees(transaction, actor);
    if (assigneeMembershipId !== null && !assignees.some(({ id }) => id === assigneeMembershipId)) {
      throw new ApiError('NOT_FOUND', { assigneeMembershipId });
    }

    const change = createMemberChange(transaction, dependencies, actor, fault);
    await updateFault(change, { assigneeMembershipId });
    await endForwarding(change);
    if (assigneeMembershipId === null) {
      await addFaultEvent(change, 'unassigned');
    } else {
      await addFaultEvent(change, 'assigned', { subjectMembershipId: assigneeMembershipId });
      await notifyOfAssignment(change, assigneeMembershipId);
    }
    const subject = describeFault(fault, actor.language);
    await recordAuditEvent(transaction, clock, actor, 'fault_assigned', subject);
  });
}
