import type { NotificationPreference } from '@brf/contract/core/notifications';
import { hasAccess, isPermission, type Access, type Role } from '@brf/contract/protocol/access';
import type { Language } from '@brf/contract/values/fields';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { matchAnyId } from '../../infrastructure/database/match-any-id.ts';
import { selectActiveMemberships } from '../accounts/active-memberships.ts';
import { selectLocalDate } from '../associations/local-date.ts';

export interface RecipientFilter {
  associationId: string;
  /**
   * `futureHouseholdId` selects the members of a household that has not moved in.
   * `partyMembershipIds` selects the parties to an order or a sale, also after they have left.
   */
  recipients:
    | { householdId: string }
    | { futureHouseholdId: string }
    | { membershipIds: string[] }
    | { partyMembershipIds: string[] }
    | { access: Access };
  /** Usually the user who caused the notification. */
  excludedUserId?: string;
}

export interface Recipient {
  membershipId: string;
  userId: string;
  associationId: string;
  householdId: string | null;
  role: Role;
  language: Language;
  preferences: NotificationPreference[];
  /** The number of the user's devices that have this membership open. */
  sessionCount: number;
}

interface RecipientIndex {
  byMembershipId: Map<string, Recipient[]>;
  byPartyMembershipId: Map<string, Recipient[]>;
  byHouseholdId: Map<string | null, Recipient[]>;
  byFutureHouseholdId: Map<string | null, Recipient[]>;
  byAssociationId: Map<string, Recipient[]>;
}

function listPartyMembershipIds(filters: RecipientFilter[]): string[] {
  return filters.flatMap(({ recipients }) =>
    'partyMembershipIds' in recipients ? recipients.partyMembershipIds : [],
  );
}

async function listActiveRecipients(
  transaction: Transaction,
  now: Date,
  filters: RecipientFilter[],
): Promise<Recipient[]> {
  const membershipIds = filters
    .flatMap(({ recipients }) => ('membershipIds' in recipients ? recipients.membershipIds : []))
    .concat(listPartyMembershipIds(filters));
  const householdIds = filters.flatMap(({ recipients }) =>
    'householdId' in recipients ? [recipients.householdId] : [],
  );
  const associationIds = filters.flatMap(({ recipients, associationId }) =>
    'access' in recipients && !isPermission(recipients.access) ? [associationId] : [],
  );
  // Only an assigned role has permissions, so the other members need not be loaded.
  const staffAssociationIds = filters.flatMap(({ recipients, associationId }) =>
    'access' in recipients && isPermission(recipients.access) ? [associationId] : [],
  );
  if ([membershipIds, householdIds, associationIds, staffAssociationIds].flat().length === 0) {
    return [];
  }
  return transaction
    .selectFrom(selectActiveMemberships(transaction, now))
    .innerJoin('users', 'users.id', 'activeMemberships.userId')
    .select(['membershipId', 'userId', 'associationId', 'householdId', 'role', 'users.language'])
    .select((builder) => [
      jsonArrayFrom(
        builder
          .selectFrom('notificationPreferences')
          .select(['category', 'isEnabled'])
          .whereRef('notificationPreferences.membershipId', '=', 'activeMemberships.membershipId'),
      ).as('preferences'),
      sql<number>`(
        select count(*) from sessions
        where user_id = users.id and membership_id = active_memberships.membership_id
      )`.as('sessionCount'),
    ])
    .where(
      'membershipId',
      '=',
      sql<string>`any(array(
        select id from memberships
        where id = ${matchAnyId(membershipIds)}
          or household_id = ${matchAnyId(householdIds)}
          or association_id = ${matchAnyId(associationIds)}
        union all
        select id from role_assignments join memberships using (association_id, user_id)
        where association_id = ${matchAnyId(staffAssociationIds)}
      ))`,
    )
    .execute();
}

async function listFutureRecipients(
  transaction: Transaction,
  now: Date,
  filters: RecipientFilter[],
): Promise<Recipient[]> {
  const householdIds = filters.flatMap(({ recipients }) =>
    'futureHouseholdId' in recipients ? [recipients.futureHouseholdId] : [],
  );
  if (householdIds.length === 0) {
    return [];
  }
  const members = await transaction
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('households', 'households.id', 'memberships.householdId')
    .innerJoin('associations', 'associations.id', 'memberships.associationId')
    .select([
      'memberships.id as membershipId',
      'userId',
      'memberships.associationId',
      'householdId',
      'language',
    ])
    .where('householdId', 'in', householdIds)
    .where('startsOn', '>', selectLocalDate(now))
    .where('endedAt', 'is', null)
    .execute();
  return members.map((member) => ({
    ...member,
    role: 'resident',
    preferences: [],
    sessionCount: 0,
  }));
}

async function listFormerRecipients(
  transaction: Transaction,
  filters: RecipientFilter[],
  activeRecipients: Recipient[],
): Promise<Recipient[]> {
  const activeIds = new Set(activeRecipients.map(({ membershipId }) => membershipId));
  const formerIds = listPartyMembershipIds(filters).filter((id) => !activeIds.has(id));
  if (formerIds.length === 0) {
    return [];
  }
  const members = await transaction
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['memberships.id as membershipId', 'userId', 'associationId', 'language'])
    .where('memberships.id', 'in', formerIds)
    // A deleted account has no address.
    .where('email', 'like', '%@%')
    .execute();
  return members.map((member) => ({
    ...member,
    householdId: null,
    role: 'former_resident',
    preferences: [],
    sessionCount: 0,
  }));
}

/** Loads the memberships that `filters` can match. */
export async function loadRecipientIndex(
  transaction: Transaction,
  now: Date,
  filters: RecipientFilter[],
): Promise<RecipientIndex> {
  const recipients = await listActiveRecipients(transaction, now, filters);
  const futureRecipients = await listFutureRecipients(transaction, now, filters);
  const formerRecipients = await listFormerRecipients(transaction, filters, recipients);
  return {
    byPartyMembershipId: Map.groupBy(
      [...recipients, ...formerRecipients],
      ({ membershipId }) => membershipId,
    ),
    byFutureHouseholdId: Map.groupBy(futureRecipients, ({ householdId }) => householdId),
    byMembershipId: Map.groupBy(recipients, ({ membershipId }) => membershipId),
    byHouseholdId: Map.groupBy(recipients, ({ householdId }) => householdId),
    byAssociationId: Map.groupBy(recipients, ({ associationId }) => associationId),
  };
}

function listCandidates(
  index: RecipientIndex,
  { associationId, recipients }: RecipientFilter,
): Recipient[] {
  if ('householdId' in recipients) {
    return index.byHouseholdId.get(recipients.householdId) ?? [];
  }
  if ('futureHouseholdId' in recipients) {
    return index.byFutureHouseholdId.get(recipients.futureHouseholdId) ?? [];
  }
  if ('membershipIds' in recipients) {
    return recipients.membershipIds.flatMap((id) => index.byMembershipId.get(id) ?? []);
  }
  if ('partyMembershipIds' in recipients) {
    return recipients.partyMembershipIds.flatMap((id) => index.byPartyMembershipId.get(id) ?? []);
  }
  const members = index.byAssociationId.get(associationId) ?? [];
  return members.filter((member) => hasAccess(recipients.access, member));
}

export function findRecipients(index: RecipientIndex, filter: RecipientFilter): Recipient[] {
  return [...new Set(listCandidates(index, filter))].filter(
    ({ associationId, userId }) =>
      associationId === filter.associationId && userId !== filter.excludedUserId,
  );
}

/** It prefers the membership that the user has open, because a tap on a push switches to it. */
export function pickOneRecipientPerUser(recipients: Recipient[]): Set<Recipient> {
  const recipientsByUserId = new Map<string, Recipient>();
  for (const recipient of recipients) {
    const pickedRecipient = recipientsByUserId.get(recipient.userId);
    if (pickedRecipient === undefined || recipient.sessionCount > pickedRecipient.sessionCount) {
      recipientsByUserId.set(recipient.userId, recipient);
    }
  }
  return new Set(recipientsByUserId.values());
}
