import type { AuditAction } from '@brf/contract/audit-log';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { forumTranslations } from '../../modules/forum/translations.ts';
import { DELETED_USER_NAME, matchParent, matchUser } from './tables/table-rule.ts';

interface NamedUser {
  id: string;
  name: string;
}

const ACTIONS_WITH_MEMBER_NAME: AuditAction[] = [
  'admin_role_granted',
  'admin_role_revoked',
  'caretaker_invited',
  'caretaker_removed',
  'report_upheld',
  'report_dismissed',
  'posting_suspended',
  'posting_restored',
];

const matchAssociation = matchParent(
  'associationId',
  'memberships',
  matchUser('userId'),
  'associationId',
);
const matchHousehold = matchParent(
  'householdId',
  'memberships',
  matchUser('userId'),
  'householdId',
);

async function deleteForumNotifications(transaction: Transaction, user: NamedUser): Promise<void> {
  const bodies = Object.values(forumTranslations).flatMap((texts) => [
    texts.formatPostBody(user.name),
    texts.formatReplyBody(user.name),
  ]);
  await transaction
    .deleteFrom('notifications')
    .where(matchParent('membershipId', 'memberships', matchAssociation)(user.id))
    .where('body', 'in', bodies)
    .execute();
}

/** The notifications of a new household member and of an approved device start with the name. */
async function deleteHouseholdNotifications(
  transaction: Transaction,
  user: NamedUser,
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where(matchParent('membershipId', 'memberships', matchHousehold)(user.id))
    .where('path', 'in', ['household', 'door'])
    .where('body', '^@', `${user.name} `)
    .execute();
}

/** A subject is only text, so it stays if another member of the association has the same name. */
async function eraseAuditSubjects(transaction: Transaction, user: NamedUser): Promise<void> {
  const caretakers = await transaction
    .selectFrom('caretakers')
    .innerJoin('memberships', 'memberships.id', 'caretakers.membershipId')
    .select('name')
    .where('userId', '=', user.id)
    .execute();
  await transaction
    .updateTable('auditEvents')
    .set({ subject: DELETED_USER_NAME })
    .where(matchAssociation(user.id))
    .where('action', 'in', ACTIONS_WITH_MEMBER_NAME)
    .where('subject', 'in', [user.name, ...caretakers.map(({ name }) => name)])
    .where(
      sql<boolean>`not exists (
        select from memberships join users on users.id = memberships.user_id
        where memberships.association_id = audit_events.association_id
          and users.name = audit_events.subject and users.id <> ${user.id}
      )`,
    )
    .execute();
}

/** Erases the user's current name from other people's rows, which have no foreign key to the user. */
export async function eraseNameCopies(transaction: Transaction, user: NamedUser): Promise<void> {
  await deleteForumNotifications(transaction, user);
  await deleteHouseholdNotifications(transaction, user);
  await eraseAuditSubjects(transaction, user);
}
