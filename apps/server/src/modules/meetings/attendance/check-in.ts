import { ApiError } from '@brf/contract/errors';
import { type setAttendanceEndpoint, type Vote } from '@brf/contract/modules/meetings/attendance';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { SelectQueryBuilder } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { assertMeetingStarted } from '../meeting-status.ts';
import { changeVote, loadVote, type VoteContext } from './change-vote.ts';

/** Selects the attendances of the vote's proxy, or of the context's owner. */
function selectAttendanceIds(
  { transaction, meeting, right, voter }: VoteContext,
  isProxy: boolean,
): SelectQueryBuilder<DB, 'meetingAttendances', { id: string }> {
  return transaction
    .selectFrom('meetingAttendances')
    .select('id')
    .where('meetingId', '=', meeting.id)
    .where('entryId', 'in', isProxy ? right.entryIds : voter.entryIds)
    .where('proxyName', isProxy ? 'is not' : 'is', null);
}

async function recordDeparture(context: VoteContext, isProxy: boolean): Promise<void> {
  await context.transaction
    .updateTable('meetingAttendances')
    .set({ leftAt: context.now })
    .where('id', 'in', selectAttendanceIds(context, isProxy))
    .where('leftAt', 'is', null)
    .execute();
}

async function deleteArrival(context: VoteContext, isProxy: boolean): Promise<void> {
  await context.transaction
    .deleteFrom('meetingAttendances')
    .where('id', 'in', selectAttendanceIds(context, isProxy))
    .where('leftAt', 'is', null)
    .execute();
}

/** Deletes the vote's authorisation, and records the departure of its holder. */
export async function endProxy(context: VoteContext): Promise<void> {
  await recordDeparture(context, true);
  await context.transaction
    .deleteFrom('meetingProxies')
    .where('meetingId', '=', context.meeting.id)
    .where('entryId', 'in', context.right.entryIds)
    .execute();
}

export function assertOwnersAbsent({ owners }: Vote): void {
  if (owners.some(({ isPresent }) => isPresent)) {
    throw new ApiError('OWNER_IS_PRESENT');
  }
}

async function checkInOwner(context: VoteContext): Promise<void> {
  const { transaction, key, now } = context;
  const openAttendance = await selectAttendanceIds(context, false)
    .where('leftAt', 'is', null)
    .executeTakeFirst();
  if (openAttendance === undefined) {
    await endProxy(context);
    await transaction
      .insertInto('meetingAttendances')
      .values({ ...key, arrivedAt: now })
      .execute();
  }
}

async function checkInProxy(context: VoteContext): Promise<void> {
  const { transaction, key, now } = context;
  const vote = await loadVote(context);
  assertOwnersAbsent(vote);
  if (vote.proxy === null) {
    throw new ApiError('NOT_FOUND', { entryId: key.entryId });
  }
  if (!vote.proxy.isPresent) {
    await transaction
      .insertInto('meetingAttendances')
      .values({ ...key, proxyName: vote.proxy.name, arrivedAt: now })
      .execute();
  }
}

export function setAttendance(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof setAttendanceEndpoint>,
): Promise<void> {
  return changeVote(dependencies, actor, input, (context) => {
    assertMeetingStarted(context.meeting, actor.today);
    switch (input.status) {
      case 'present':
        return input.isProxy ? checkInProxy(context) : checkInOwner(context);
      case 'left':
        return recordDeparture(context, input.isProxy);
      case 'absent':
        return deleteArrival(context, input.isProxy);
    }
  });
}
