import { ApiError } from '@brf/contract/errors';
import type { setVoteRulingEndpoint } from '@brf/contract/modules/meetings/attendance';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Dependencies } from '../../../dependencies.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { assertMeetingStarted } from '../meeting-status.ts';
import { changeVote } from './change-vote.ts';

export function setVoteRuling(
  dependencies: Dependencies,
  actor: MemberActor,
  input: ParsedInput<typeof setVoteRulingEndpoint>,
): Promise<void> {
  return changeVote(dependencies, actor, input, async ({ transaction, meeting, right, key }) => {
    assertMeetingStarted(meeting, actor.today);
    if (!right.isFlagged) {
      throw new ApiError('VOTE_NOT_FLAGGED');
    }
    await transaction
      .deleteFrom('meetingRulings')
      .where('meetingId', '=', meeting.id)
      .where('entryId', 'in', right.entryIds)
      .execute();
    await transaction
      .insertInto('meetingRulings')
      .values({ ...key, isEntitled: input.isEntitled })
      .execute();
  });
}
