import { ApiError } from '@brf/contract/errors';
import type { assignFaultEndpoint, setFaultStatusEndpoint } from '@brf/contract/modules/faults';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { listAssignees } from './assignees.ts';
import { insertStatusEvent, updateFault } from './fault-changes.ts';
import { describeFault, notifyOfAssignment, notifyOfStatus } from './notifications.ts';
import { getFaultForUpdate } from './read-faults.ts';

/** Every transition is allowed, so that a mistake can be undone and a report reopened. */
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

    await updateFault(transaction, clock, fault, { status });
    await insertStatusEvent(transaction, clock, actor, { faultId, status });
    const subject = describeFault(fault, actor.language);
    await recordAuditEvent(transaction, clock, actor, 'fault_status_changed', subject);
    await notifyOfStatus(transaction, dependencies, actor, { ...fault, status });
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

    await updateFault(transaction, clock, fault, { assigneeMembershipId });
    const subject = describeFault(fault, actor.language);
    await recordAuditEvent(transaction, clock, actor, 'fault_assigned', subject);
    if (assigneeMembershipId !== null) {
      await notifyOfAssignment(transaction, dependencies, actor, {
        ...fault,
        assigneeMembershipId,
      });
    }
  });
}
