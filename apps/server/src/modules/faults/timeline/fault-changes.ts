import type { FaultEventType } from '@brf/contract/modules/faults/timeline';
import type { Updateable } from 'kysely';
import {
  addTimelineEvent,
  type WritableTimeline,
} from '../../../core/timelines/write-timelines.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { publishChangeToAudiences } from '../../../infrastructure/realtime/publish.ts';
import type { FaultRecord, FaultRow } from '../read-faults.ts';

/** A member, a contractor, or nobody if a move-out or a setting causes the change. */
interface FaultAuthor {
  isStaff: boolean;
  member?: Pick<MemberActor, 'membershipId' | 'userId'>;
  contractorName?: string;
}

/** One author's change of one locked fault. `fault` is the state before the change. */
export interface FaultChange {
  transaction: Transaction;
  dependencies: Dependencies;
  fault: FaultRecord;
  author: FaultAuthor;
}

export function createMemberChange(
  transaction: Transaction,
  dependencies: Dependencies,
  actor: MemberActor,
  fault: FaultRow,
): FaultChange {
  return {
    transaction,
    dependencies,
    fault,
    author: { isStaff: fault.isStaffView, member: actor },
  };
}

export function getWritableTimeline({ fault, author }: FaultChange): WritableTimeline {
  const { associationId, householdId, timelineId } = fault;
  return {
    associationId,
    timelineId,
    includesNotes: author.isStaff,
    topic: 'faults',
    boardAudiences: [{ staffOfAssociationId: associationId }],
    residentAudiences: [householdId === null ? { associationId } : { householdId }],
  };
}

/** Writes `values` and the time of the update, and publishes the change. */
export async function updateFault(
  change: FaultChange,
  values: Updateable<DB['faults']> = {},
): Promise<void> {
  const { transaction, dependencies, fault } = change;
  await transaction
    .updateTable('faults')
    .set({ ...values, updatedAt: dependencies.clock.now() })
    .where('id', '=', fault.id)
    .execute();
  const { boardAudiences, residentAudiences, topic } = getWritableTimeline(change);
  await publishChangeToAudiences(transaction, [...boardAudiences, ...residentAudiences], { topic });
}

export function addFaultEvent(
  change: FaultChange,
  eventType: FaultEventType,
  details: { eventValue?: string; subjectMembershipId?: string } = {},
): Promise<void> {
  const { transaction, dependencies, author } = change;
  return addTimelineEvent(transaction, dependencies.clock.now(), getWritableTimeline(change), {
    authorMembershipId: author.member?.membershipId ?? null,
    externalAuthorName: author.contractorName,
    eventType,
    eventValue: null,
    ...details,
  });
}
