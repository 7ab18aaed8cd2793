import type { answerMeetingEndpoint } from '@brf/contract/modules/meetings';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import { getOwnEntry } from '../../../core/registers/read-entries.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { publishChangeToAudiences } from '../../../infrastructure/realtime/publish.ts';
import { assertMeetingStatus, changeMeeting } from '../meeting-status.ts';

export function answerMeeting(
  dependencies: Dependencies,
  actor: MemberActor,
  { meetingId, isComing }: ParsedInput<typeof answerMeetingEndpoint>,
): Promise<void> {
  const { associationId, membershipId } = actor;
  return changeMeeting(dependencies, actor, meetingId, async (transaction, meeting) => {
    await getOwnEntry(transaction, actor);
    assertMeetingStatus(meeting, 'notice_sent');
    await transaction
      .insertInto('meetingAnswers')
      .values({ associationId, meetingId, membershipId, isComing })
      .onConflict((conflict) =>
        conflict.columns(['meetingId', 'membershipId']).doUpdateSet({ isComing }),
      )
      .execute();
    await publishChangeToAudiences(
      transaction,
      [{ staffOfAssociationId: associationId }, { membershipId }],
      { topic: 'meetings' },
    );
  });
}

export async function deleteMembershipAnswers(
  transaction: Transaction,
  membershipId: string,
): Promise<void> {
  await transaction.deleteFrom('meetingAnswers').where('membershipId', '=', membershipId).execute();
}
