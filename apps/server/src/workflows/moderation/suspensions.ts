import { meLink } from '@brf/contract/core/accounts';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type {
  listPostingStatusesEndpoint,
  PostingStatus,
  setPostingSuspendedEndpoint,
} from '@brf/contract/workflows/moderation';
import { selectActiveMemberships } from '../../core/accounts/active-memberships.ts';
import { savePostingSuspension } from '../../core/accounts/memberships.ts';
import { getOtherMember } from '../../core/accounts/other-member.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import { matchSearch } from '../../infrastructure/database/search.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { moderationTranslations } from './translations.ts';

export function listPostingStatuses(
  { database, clock }: Dependencies,
  actor: MemberActor,
  { filter, search, cursor }: ParsedInput<typeof listPostingStatusesEndpoint>,
): Promise<Page<PostingStatus>> {
  const query = database
    .selectFrom(selectActiveMemberships(database, clock.now()))
    .innerJoin('memberships', 'memberships.id', 'activeMemberships.membershipId')
    .innerJoin('users', 'users.id', 'activeMemberships.userId')
    .leftJoin('apartments', 'apartments.id', 'activeMemberships.apartmentId')
    .select([
      'membershipId as id',
      'name',
      'apartmentNumber',
      'memberships.isPostingSuspended as isSuspended',
    ])
    .where('activeMemberships.associationId', '=', actor.associationId)
    .where('role', '<>', 'caretaker')
    .where('isPending', '=', false)
    .where('users.id', '<>', actor.userId)
    .where((builder) => matchSearch(builder, ['name', 'apartmentNumber'], search));
  return fetchPage(
    filter === 'all' ? query : query.where('memberships.isPostingSuspended', '=', true),
    {
      orderBy: ['name', 'membershipId'],
      direction: 'asc',
      cursor,
      pageSize: 50,
    },
  );
}

export async function setPostingSuspended(
  dependencies: Dependencies,
  actor: MemberActor,
  { membershipId, isSuspended }: ParsedInput<typeof setPostingSuspendedEndpoint>,
): Promise<void> {
  const { database, clock } = dependencies;
  const { associationId } = actor;
  await database.transaction().execute(async (transaction) => {
    const { userId, name } = await getOtherMember(transaction, actor, membershipId);

    const membershipIds = await savePostingSuspension(
      transaction,
      { associationId, userId },
      isSuspended,
    );
    if (membershipIds.length === 0) {
      return;
    }
    const action = isSuspended ? 'posting_suspended' : 'posting_restored';
    await recordAuditEvent(transaction, clock, actor, action, { membershipId, name });
    await sendNotifications(transaction, dependencies, [
      {
        associationId,
        recipients: { membershipIds },
        category: 'account',
        path: meLink.buildPath({}),
        getText: (language) =>
          moderationTranslations[language][isSuspended ? 'postingSuspended' : 'postingRestored'],
      },
    ]);
    await publishChange(
      transaction,
      { staffOfAssociationId: associationId, topic: 'members' },
      { userId, topic: 'session' },
    );
  });
}
