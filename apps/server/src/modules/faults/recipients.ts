import { getAssociationDate } from '../../core/associations/read-association.ts';
import type { NewNotification } from '../../core/notifications/send-notifications.ts';
import { selectHandlers } from '../../core/timelines/case-handlers.ts';
import type { FaultRecord } from './read-faults.ts';
import type { FaultChange } from './timeline/fault-changes.ts';

export type Recipients = NewNotification['recipients'];

export function getToday({ transaction, dependencies, fault }: FaultChange): Promise<string> {
  return getAssociationDate(transaction, dependencies.clock, fault.associationId);
}

/** The household, or the resident who reported a common-area fault. */
export function getReporters(fault: FaultRecord): Recipients {
  if (fault.householdId !== null) {
    return { householdId: fault.householdId };
  }
  return { membershipIds: fault.isStaffReport ? [] : [fault.reporterMembershipId] };
}

/** Lists the staff's membership ids, except for users who are notified as reporters. */
export async function listStaffIds(change: FaultChange): Promise<string[]> {
  const { transaction, fault } = change;
  const reporterUserIds = transaction
    .selectFrom('memberships')
    .select('userId')
    .where((builder) =>
      fault.householdId === null
        ? builder('id', '=', fault.isStaffReport ? null : fault.reporterMembershipId)
        : builder('householdId', '=', fault.householdId),
    );
  const day = { associationId: fault.associationId, today: await getToday(change) };
  const staff = await selectHandlers(transaction, day, 'handle_faults')
    .where('userId', 'not in', reporterUserIds)
    .execute();
  return staff.map(({ id }) => id);
}

/** The assignee and the staff who have written on the report, or all staff if there is no assignee. */
export async function getHandlers(change: FaultChange): Promise<Recipients> {
  const { transaction, fault } = change;
  const staffIds = await listStaffIds(change);
  if (!staffIds.some((id) => id === fault.assigneeMembershipId)) {
    return { membershipIds: staffIds };
  }
  const texts = await transaction
    .selectFrom('timelineEntries')
    .select('authorMembershipId')
    .distinct()
    .where('timelineId', '=', fault.timelineId)
    .where('kind', '<>', 'event')
    .execute();
  const involvedIds = new Set([
    fault.assigneeMembershipId,
    ...texts.map(({ authorMembershipId }) => authorMembershipId),
  ]);
  return { membershipIds: staffIds.filter((id) => involvedIds.has(id)) };
}

/** It omits the reporter, who can follow the fault from a second home. */
export async function getFollowers({ transaction, fault }: FaultChange): Promise<Recipients> {
  const reporterUserId = transaction
    .selectFrom('memberships')
    .select('userId')
    .where('id', '=', fault.reporterMembershipId);
  const followers = await transaction
    .selectFrom('faultFollowers')
    .innerJoin('memberships', 'memberships.id', 'faultFollowers.membershipId')
    .select('membershipId')
    .where('faultId', '=', fault.id)
    .$if(!fault.isStaffReport, (query) => query.where('userId', '<>', reporterUserId))
    .execute();
  return { membershipIds: followers.map(({ membershipId }) => membershipId) };
}
