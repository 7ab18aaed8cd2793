import { ApiError } from '@brf/contract/errors';
import type { createFaultEndpoint } from '@brf/contract/modules/faults';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { attachFiles } from '../../../core/files/files.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { assertAccess, type MemberActor } from '../../../infrastructure/http/actor.ts';
import { changeFaultStatus } from '../handling/fault-status.ts';
import { getFaultForUpdate, type FaultRow } from '../read-faults.ts';
import { createMemberChange } from '../timeline/fault-changes.ts';
import { getRepeatedFault, insertFault } from './insert-fault.ts';

export async function createFault(
  dependencies: Dependencies,
  actor: MemberActor,
  { location, ...input }: ParsedInput<typeof createFaultEndpoint>,
): Promise<FaultRow> {
  const isInApartment = location === 'apartment';
  if (isInApartment) {
    assertAccess(actor, 'household');
  }
  const fields = { ...input, allowsServiceKey: isInApartment && input.allowsServiceKey };
  const householdId = isInApartment ? actor.householdId : null;

  return dependencies.database.transaction().execute(async (transaction) => {
    const fault = await insertFault(
      transaction,
      dependencies,
      actor,
      { ...fields, householdId, callerName: '', isStaffReport: false },
      () => attachFiles(transaction, actor, 'photo', fields.photoIds),
    );
    return fault ?? getRepeatedFault(transaction, actor, { ...fields, location });
  });
}

export async function withdrawFault(
  dependencies: Dependencies,
  actor: MemberActor,
  faultId: string,
): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const fault = await getFaultForUpdate(transaction, actor, faultId);
    if (fault.reporterMembershipId !== actor.membershipId) {
      throw new ApiError('NOT_FOUND', { faultId });
    }
    if (fault.status !== 'closed') {
      await changeFaultStatus(
        createMemberChange(transaction, dependencies, actor, fault),
        'closed',
      );
    }
  });
}
