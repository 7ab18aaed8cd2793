import type { FaultCategory } from '@brf/contract/modules/faults';
import { lockCurrentHousehold } from '../../../core/households/current-households.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { insertStatusEvent, publishFaultChange } from '../fault-changes.ts';
import { notifyOfReport } from '../notifications.ts';
import { getFault, type FaultRow } from '../read-faults.ts';

export interface StaffReport {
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
  { photoIds, ...fields }: StaffReport,
): Promise<FaultRow> {
  const { associationId } = actor;
  const faultId = fields.id;
  const now = dependencies.clock.now();
  if (fields.householdId !== null) {
    await lockCurrentHousehold(transaction, actor, fields.householdId);
  }
  await transaction
    .insertInto('faults')
    .values({
      ...fields,
      associationId,
      reporterMembershipId: actor.membershipId,
      allowsServiceKey: false,
      createdAt: now,
      updatedAt: now,
    })
    .execute();
  if (photoIds.length > 0) {
    await transaction
      .insertInto('faultPhotos')
      .values(photoIds.map((fileId, sortIndex) => ({ associationId, faultId, fileId, sortIndex })))
      .execute();
  }
  await insertStatusEvent(transaction, dependencies.clock, actor, { faultId, status: 'new' });
  const fault = await getFault(transaction, actor, faultId);
  await notifyOfReport(transaction, dependencies, actor, fault);
  await publishFaultChange(transaction, fault);
  return fault;
}
