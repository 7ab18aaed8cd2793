import { ApiError } from '@brf/contract/errors';
import type { setServiceKeyPermissionEndpoint } from '@brf/contract/modules/faults';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { lockCurrentHousehold } from '../../../core/households/current-households.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { enqueueContractorMail } from '../contractors/contractor-mail.ts';
import { notifyOfServiceKey } from '../notifications.ts';
import { getFault, getFaultForUpdate } from '../read-faults.ts';
import {
  addFaultEvent,
  createMemberChange,
  updateFault,
  type FaultChange,
} from '../timeline/fault-changes.ts';

/** Stores the permission, records its author, and notifies the household, the staff and the contractor. */
export async function changeServiceKeyPermission(
  change: FaultChange,
  allowsServiceKey: boolean,
): Promise<void> {
  await updateFault(change, { allowsServiceKey });
  await addFaultEvent(change, allowsServiceKey ? 'service_key_allowed' : 'service_key_withdrawn');
  await notifyOfServiceKey(change, allowsServiceKey);
  await enqueueContractorMail(change, 'serviceKey');
}

export async function setServiceKeyPermission(
  dependencies: Dependencies,
  actor: MemberActor,
  { faultId, allowsServiceKey }: ParsedInput<typeof setServiceKeyPermissionEndpoint>,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { householdId, isStaffReport } = await getFault(transaction, actor, faultId);
    if (householdId === null) {
      throw new ApiError('NOT_FOUND', { faultId });
    }
    if (allowsServiceKey && householdId !== actor.householdId) {
      // A household that made the report in the app gives its own permission there.
      if (!isStaffReport) {
        throw new ApiError('FORBIDDEN', { faultId });
      }
      await lockCurrentHousehold(transaction, actor, householdId);
    }

    const fault = await getFaultForUpdate(transaction, actor, faultId);
    if (fault.allowsServiceKey === allowsServiceKey) {
      return;
    }
    if (allowsServiceKey && fault.status === 'closed') {
      throw new ApiError('FAULT_CLOSED', { faultId });
    }
    const change = createMemberChange(transaction, dependencies, actor, fault);
    await changeServiceKeyPermission(change, allowsServiceKey);
  });
}
