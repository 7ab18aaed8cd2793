import { ApiError } from '@brf/contract/errors';
import type { createStaffFaultEndpoint, FaultCategory } from '@brf/contract/modules/faults';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { attachFiles } from '../../../core/files/files.ts';
import { lockCurrentHousehold } from '../../../core/households/current-households.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import type { FaultRow } from '../read-faults.ts';
import { createMemberChange } from '../timeline/fault-changes.ts';
import { getRepeatedFault, insertFault } from './insert-fault.ts';
import { changeServiceKeyPermission } from './service-key.ts';

interface StaffReport {
  id: string;
  /** Null for a common area. */
  householdId: string | null;
  locationDetail: string;
  category: FaultCategory;
  description: string;
  isUrgent: boolean;
  /** Photos that the caller has already attached. */
  photoIds: string[];
}

/** Reports a fault in the caller's transaction. `actor` must have `handle_faults`. */
export async function reportFaultAsStaff(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  report: StaffReport,
): Promise<FaultRow> {
  if (report.householdId !== null) {
    await lockCurrentHousehold(transaction, actor, report.householdId);
  }
  const fault = await insertFault(transaction, dependencies, actor, {
    ...report,
    isStaffReport: true,
    allowsServiceKey: false,
    callerName: '',
    contactPhone: '',
  });
  if (fault === undefined) {
    throw new ApiError('NOT_FOUND', { faultId: report.id });
  }
  return fault;
}

export function createStaffFault(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof createStaffFaultEndpoint>,
): Promise<FaultRow> {
  const { householdId, photoIds } = input;
  const fields = { ...input, allowsServiceKey: householdId !== null && input.allowsServiceKey };
  return dependencies.database.transaction().execute(async (transaction) => {
    if (householdId !== null) {
      await lockCurrentHousehold(transaction, actor, householdId);
    }
    const fault = await insertFault(
      transaction,
      dependencies,
      actor,
      { ...fields, isStaffReport: true },
      () => attachFiles(transaction, actor, 'photo', photoIds),
    );
    if (fault === undefined) {
      return getRepeatedFault(transaction, actor, fields);
    }
    if (fault.allowsServiceKey) {
      const change = createMemberChange(transaction, dependencies, actor, fault);
      await changeServiceKeyPermission(change, true);
    }
    return fault;
  });
}
