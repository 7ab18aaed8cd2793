import { randomUUID } from 'node:crypto';
import { ApiError } from '@brf/contract/errors';
import type { createStaffFaultEndpoint } from '@brf/contract/modules/faults';
import type { FaultEventType } from '@brf/contract/modules/faults/timeline';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { createTimelineWithEvent } from '../../../core/timelines/write-timelines.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { assertSameContent } from '../../../infrastructure/write-conflicts.ts';
import { notifyOfReport } from '../notifications.ts';
import { getFault, isStaffView, listDerivedColumns, type FaultRow } from '../read-faults.ts';
import { createMemberChange, getWritableTimeline } from '../timeline/fault-changes.ts';

type NewFault = ParsedInput<typeof createStaffFaultEndpoint> & { isStaffReport: boolean };

/** Returns undefined if a fault with the id exists. `attachPhotos` runs only for a new fault. */
export async function insertFault(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  { photoIds, ...fields }: NewFault,
  attachPhotos?: () => Promise<void>,
): Promise<FaultRow | undefined> {
  const { associationId, membershipId } = actor;
  const faultId = fields.id;
  const now = dependencies.clock.now();
  const insertedFault = await transaction
    .insertInto('faults')
    .values({
      ...fields,
      associationId,
      timelineId: randomUUID(),
      reporterMembershipId: membershipId,
      createdAt: now,
      updatedAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .returning(listDerivedColumns())
    .returning(isStaffView(actor).as('isStaffView'))
    .executeTakeFirst();
  if (insertedFault === undefined) {
    return undefined;
  }
  let fault: FaultRow = { ...insertedFault, targetFault: null, duplicateIds: [] };
  if (photoIds.length > 0) {
    await attachPhotos?.();
    await transaction
      .insertInto('faultPhotos')
      .values(photoIds.map((fileId, sortIndex) => ({ associationId, faultId, fileId, sortIndex })))
      .execute();
    fault = await getFault(transaction, actor, faultId);
  }

  const change = createMemberChange(transaction, dependencies, actor, fault);
  await createTimelineWithEvent(transaction, now, getWritableTimeline(change), {
    authorMembershipId: membershipId,
    eventType: 'reported' satisfies FaultEventType,
    eventValue: fault.status,
  });
  await notifyOfReport(change);
  return fault;
}

/** Returns the fault that an earlier request with the same id and content created. */
export async function getRepeatedFault(
  transaction: Transaction,
  actor: MemberActor,
  input: { id: string } & Partial<NewFault & { location: string }>,
): Promise<FaultRow> {
  const fault = await getFault(transaction, actor, input.id);
  if (fault.reporterMembershipId !== actor.membershipId) {
    throw new ApiError('NOT_FOUND', { faultId: input.id });
  }
  if (fault.status === 'closed') {
    throw new ApiError('NO_LONGER_ACTIVE', { id: fault.id, status: fault.status });
  }
  const location = fault.householdId === null ? 'common' : 'apartment';
  assertSameContent({ ...fault, location, photoIds: fault.photos.map(({ id }) => id) }, input);
  return fault;
}
