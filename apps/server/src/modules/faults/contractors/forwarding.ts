import { ApiError } from '@brf/contract/errors';
import { isFaultOpen } from '@brf/contract/modules/faults';
import type { forwardFaultEndpoint } from '@brf/contract/modules/faults/handling';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { recordAuditEvent } from '../../../core/audit-log/record-audit-event.ts';
import { deleteDeliveries } from '../../../core/delivery/deliver-notices.ts';
import { deletePageLinks } from '../../../core/page-links/page-links.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { recordAttempt } from '../../../infrastructure/attempt-limits.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { describeFault } from '../describe-fault.ts';
import { notifyOfForwarding } from '../notifications.ts';
import { getFaultForUpdate } from '../read-faults.ts';
import {
  addFaultEvent,
  createMemberChange,
  updateFault,
  type FaultChange,
} from '../timeline/fault-changes.ts';
import { enqueueContractorMail } from './contractor-mail.ts';

const FORWARDINGS_PER_ASSOCIATION = { name: 'fault-forwardings', maxCountPerHour: 60 };

/** Ends the access of the fault's contractor, if it has one. */
export async function endForwarding(change: FaultChange): Promise<void> {
  const { transaction, dependencies, fault } = change;
  const { associationId, contractor } = fault;
  if (contractor === null) {
    return;
  }
  await transaction
    .updateTable('faultContractors')
    .set({ endedAt: dependencies.clock.now() })
    .where('id', '=', contractor.id)
    .execute();
  await deletePageLinks(transaction, fault.id);
  // Withdraws an unsent notice of the visit.
  await deleteDeliveries(transaction, { associationId, sourceId: contractor.id });
  await addFaultEvent(change, 'forwarding_ended', { eventValue: contractor.name });
  if (isFaultOpen(fault)) {
    await enqueueContractorMail(change, 'ended');
  }
}

export async function forwardFault(
  dependencies: Dependencies,
  actor: MemberActor,
  { faultId, name, email }: ParsedInput<typeof forwardFaultEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { associationId } = actor;
  await recordAttempt(dependencies, FORWARDINGS_PER_ASSOCIATION, associationId);
  await database.transaction().execute(async (transaction) => {
    const fault = await getFaultForUpdate(transaction, actor, faultId);
    if (!isFaultOpen(fault)) {
      throw new ApiError('FAULT_NOT_OPEN', { faultId });
    }
    const change = createMemberChange(transaction, dependencies, actor, fault);
    if (fault.contractor?.email === email && fault.contractor.name === name) {
      await enqueueContractorMail(change, 'forwarded');
      return;
    }

    await endForwarding(change);
    const contractor = await transaction
      .insertInto('faultContractors')
      .values({ associationId, faultId, name, email, createdAt: clock.now() })
      .returningAll()
      .executeTakeFirstOrThrow();
    await updateFault(change);
    await addFaultEvent(change, 'forwarded', { eventValue: name });
    await enqueueContractorMail({ ...change, fault: { ...fault, contractor } }, 'forwarded');
    await notifyOfForwarding(change);
    const subject = `${describeFault(fault, actor.language)} · ${name}`;
    await recordAuditEvent(transaction, clock, actor, 'fault_forwarded', subject);
  });
}

export async function endFaultForwarding(
  dependencies: Dependencies,
  actor: MemberActor,
  faultId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  await database.transaction().execute(async (transaction) => {
    const fault = await getFaultForUpdate(transaction, actor, faultId);
    if (fault.contractor === null) {
      return;
    }
    await endForwarding(createMemberChange(transaction, dependencies, actor, fault));
    const subject = describeFault(fault, actor.language);
    await recordAuditEvent(transaction, clock, actor, 'fault_forwarding_ended', subject);
  });
}
