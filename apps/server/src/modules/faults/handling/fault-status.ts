import { ApiError } from '@brf/contract/errors';
import { isFaultOpen, NEXT_FAULT_STATUSES, type FaultStatus } from '@brf/contract/modules/faults';
import { deleteDeliveries } from '../../../core/delivery/deliver-notices.ts';
import { enqueueContractorMail } from '../contractors/contractor-mail.ts';
import { endForwarding } from '../contractors/forwarding.ts';
import { notifyOfStatus } from '../notifications.ts';
import { addFaultEvent, updateFault, type FaultChange } from '../timeline/fault-changes.ts';

/** Every change of status goes through this function. `mergedIntoId` closes the fault as a duplicate. */
export async function changeFaultStatus(
  change: FaultChange,
  status: FaultStatus,
  mergedIntoId: string | null = null,
): Promise<void> {
  const { transaction, fault } = change;
  if (!NEXT_FAULT_STATUSES[fault.status].includes(status)) {
    throw new ApiError('FAULT_TRANSITION_INVALID', { from: fault.status, to: status });
  }

  await updateFault(change, { status, mergedIntoId });
  if (mergedIntoId !== null) {
    await addFaultEvent(change, 'merged');
    await notifyOfStatus(change, 'merged');
  } else if (!isFaultOpen(fault) && isFaultOpen({ status })) {
    await addFaultEvent(change, 'reopened', { eventValue: status });
    // Withdraws an unsent notice that the fault is fixed.
    await deleteDeliveries(transaction, { associationId: fault.associationId, sourceId: fault.id });
    await notifyOfStatus(change, 'reopened');
    await enqueueContractorMail(change, 'reopened');
  } else {
    await addFaultEvent(change, 'status', { eventValue: status });
    await notifyOfStatus(change, status);
  }
  if (status === 'closed') {
    await endForwarding(change);
  }
}
