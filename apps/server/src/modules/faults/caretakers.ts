import { ApiError } from '@brf/contract/errors';
import { faultQueueLink } from '@brf/contract/modules/faults';
import type { Caretaker, inviteCaretakerEndpoint } from '@brf/contract/modules/faults/caretakers';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { SelectQueryBuilder } from 'kysely';
import { createCaretakerMembership } from '../../core/accounts/roles/assign-roles.ts';
import { findOrCreateUser } from '../../core/accounts/users.ts';
import { recordAuditEvent } from '../../core/audit-log/record-audit-event.ts';
import {
  sendNotifications,
  type NewNotification,
} from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordAttempt } from '../../infrastructure/attempt-limits.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { faultsTranslations } from './translations.ts';

const INVITES_PER_ASSOCIATION = { name: 'caretaker-invites', maxCountPerHour: 20 };

function selectCaretakers(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'caretakers' | 'memberships' | 'users', Caretaker> {
  return database
    .selectFrom('caretakers')
    .innerJoin('memberships', 'memberships.id', 'caretakers.membershipId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id', 'caretakers.name', 'users.email'])
    .where('caretakers.associationId', '=', associationId)
    .where(
      'memberships.userId',
      'in',
      database
        .selectFrom('roleAssignments')
        .select('userId')
        .where('associationId', '=', associationId)
        .where('role', '=', 'caretaker'),
    )
    .where('memberships.endedAt', 'is', null);
}

function createInviteNotification(
  associationId: string,
  { id, email }: Caretaker,
): NewNotification {
  return {
    associationId,
    recipients: { membershipIds: [id] },
    category: 'account',
    path: faultQueueLink.buildPath({}),
    sendsMail: true,
    getText: (language) => ({
      title: faultsTranslations[language].inviteTitle,
      body: faultsTranslations[language].formatInviteBody(email),
    }),
  };
}

export async function listCaretakers(
  { database }: Dependencies,
  actor: MemberActor,
  cursor: string | undefined,
): Promise<Page<Caretaker>> {
  return fetchPage(selectCaretakers(database, actor.associationId), {
    orderBy: ['caretakers.name', 'caretakers.membershipId'],
    direction: 'asc',
    cursor,
  });
}

export async function inviteCaretaker(
  dependencies: Dependencies,
  actor: MemberActor,
  { name, email }: ParsedInput<typeof inviteCaretakerEndpoint>,
): Promise<Caretaker> {
  const { database, clock } = dependencies;
  const { associationId } = actor;
  await recordAttempt(dependencies, INVITES_PER_ASSOCIATION, associationId);
  return database.transaction().execute(async (transaction) => {
    const userId = await findOrCreateUser(transaction, clock, email, name);
    const membershipId = await createCaretakerMembership(transaction, clock.now(), {
      associationId,
      userId,
    });
    if (membershipId === undefined) {
      // The user already has a membership without a household, as a caretaker or as an admin.
      return selectCaretakers(transaction, associationId)
        .where('users.id', '=', userId)
        .executeTakeFirstOrThrow(() => new ApiError('CARETAKER_IS_ADMIN'));
    }

    const caretaker = { id: membershipId, name, email };
    await transaction
      .insertInto('caretakers')
      .values({ associationId, membershipId, name })
      .execute();
    await sendNotifications(transaction, dependencies, [
      createInviteNotification(associationId, caretaker),
    ]);
    await recordAuditEvent(transaction, clock, actor, 'caretaker_invited', {
      membershipId,
      name,
    });
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'members' });
    await publishChange(transaction, { userId, topic: 'session' });
    return caretaker;
  });
}

export function getCaretaker(
  database: Database,
  actor: MemberActor,
  membershipId: string,
): Promise<Caretaker> {
  return selectCaretakers(database, actor.associationId)
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { membershipId }));
}
