import type { Session } from '@brf/contract/core/accounts';
import { ApiError } from '@brf/contract/errors';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { isMemberActor, type Actor } from '../../infrastructure/http/actor.ts';
import { publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { generateToken, hashToken } from '../../infrastructure/secrets.ts';
import { selectLocalDate } from '../associations/local-date.ts';
import { selectActiveMemberships } from './active-memberships.ts';
import { listFormerMemberships } from './former-memberships.ts';
import type { MembershipRow } from './memberships.ts';
import { selectRole } from './roles/read-roles.ts';

/** Counted from the session's last use. */
export const SESSION_LIFETIME_MS = 180 * DAY_MS;

export interface NewSession {
  sessionId: string;
  token: string;
  membershipId: string | null;
}

/** Lists the user's homes first. */
async function listActiveMembershipIds(
  transaction: Transaction,
  now: Date,
  userId: string,
): Promise<string[]> {
  const memberships = await transaction
    .selectFrom(selectActiveMemberships(transaction, now))
    .select('membershipId')
    .where('userId', '=', userId)
    .orderBy('householdId', (order) => order.asc().nullsLast())
    .execute();
  return memberships.map(({ membershipId }) => membershipId);
}

/** Lists the active memberships, then the former ones. */
async function listSelectableMembershipIds(
  transaction: Transaction,
  now: Date,
  userId: string,
): Promise<string[]> {
  const activeIds = await listActiveMembershipIds(transaction, now, userId);
  const formerMemberships = await listFormerMemberships(transaction, now, userId);
  return [...activeIds, ...formerMemberships.map(({ membershipId }) => membershipId)];
}

async function markMembershipOpened(
  transaction: Transaction,
  membershipId: string | null,
): Promise<void> {
  await transaction
    .updateTable('memberships')
    .set({ isPending: false })
    .where('id', '=', membershipId)
    .where('isPending', '=', true)
    .execute();
}

export async function createSession(
  transaction: Transaction,
  clock: Clock,
  session: { userId: string; deviceName: string; isBankIdVerified?: boolean },
): Promise<NewSession> {
  const now = clock.now();
  const [membershipId = null] = await listSelectableMembershipIds(transaction, now, session.userId);
  const token = generateToken();
  const { sessionId } = await transaction
    .insertInto('sessions')
    .values({
      ...session,
      membershipId,
      tokenHash: hashToken(token),
      createdAt: now,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    })
    .returning('id as sessionId')
    .executeTakeFirstOrThrow();
  await markMembershipOpened(transaction, membershipId);
  return { sessionId, token, membershipId };
}

/** Call it before inserting a row that references the session, which a concurrent sign-out can delete. */
export async function lockSession(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => new ApiError('UNAUTHENTICATED'));
}

async function listUserMemberships(
  { database, clock }: Dependencies,
  actor: Actor,
): Promise<Known<Session>['memberships']> {
  const memberships = await database
    .selectFrom('memberships')
    .innerJoin('associations', 'associations.id', 'memberships.associationId')
    .leftJoin('households', 'households.id', 'memberships.householdId')
    .leftJoin('apartments', 'apartments.id', 'households.apartmentId')
    .leftJoin(selectActiveMemberships(database, clock.now()), (join) =>
      join
        .onRef('activeMemberships.membershipId', '=', 'memberships.id')
        .on('activeMemberships.userId', '=', actor.userId),
    )
    .select((builder) => [
      'memberships.id',
      selectRole(selectLocalDate(clock.now())).as('role'),
      'memberships.endedAt',
      'associations.name as associationName',
      'apartments.apartmentNumber',
      'households.startsOn as moveInDate',
      builder.fn.coalesce('households.isCancelled', sql.lit(false)).as('isCancelled'),
      builder('activeMemberships.membershipId', 'is not', null).$castTo<boolean>().as('isActive'),
    ])
    .where('memberships.userId', '=', actor.userId)
    .orderBy('memberships.createdAt')
    .execute();
  const formerMemberships = await listFormerMemberships(database, clock.now(), actor.userId);
  return memberships.flatMap<Known<Session>['memberships'][number]>((membership) => {
    if (formerMemberships.some(({ membershipId }) => membershipId === membership.id)) {
      return { ...membership, role: 'former_resident' };
    }
    return membership.endedAt === null ? membership : [];
  });
}

export async function getSession(
  dependencies: Dependencies,
  actor: Actor,
): Promise<Known<Session>> {
  const { database } = dependencies;
  const user = await database
    .selectFrom('users')
    .select(['id', 'email', 'name', 'suggestedName', 'phone', 'language', 'hasChosenLanguage'])
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow();
  const memberships = await listUserMemberships(dependencies, actor);
  if (!isMemberActor(actor)) {
    return { user, memberships, membership: null };
  }

  const association = await database
    .selectFrom('associations')
    .select(['id', 'name', 'organisationNumber', 'timeZone', 'enabledModules', 'version'])
    .where('id', '=', actor.associationId)
    .executeTakeFirstOrThrow();
  const apartmentNumber =
    memberships.find(({ id }) => id === actor.membershipId)?.apartmentNumber ?? null;
  return {
    user,
    memberships,
    membership: {
      id: actor.membershipId,
      role: actor.role,
      householdId: actor.householdId,
      apartmentNumber,
      isPostingSuspended: actor.isPostingSuspended,
      needsBankId: actor.needsBankId ?? false,
      association,
    },
  };
}

export async function setSessionMembership(
  transaction: Transaction,
  actor: Actor,
  membershipId: string,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ membershipId })
    .where('id', '=', actor.sessionId)
    .execute();
  await markMembershipOpened(transaction, membershipId);
  await publishDisconnect(transaction, { userId: actor.userId });
}

export async function switchMembership(
  { database, clock }: Dependencies,
  actor: Actor,
  membershipId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const selectableIds = await listSelectableMembershipIds(transaction, clock.now(), actor.userId);
    if (!selectableIds.includes(membershipId)) {
      throw new ApiError('NOT_FOUND', { membershipId });
    }
    await setSessionMembership(transaction, actor, membershipId);
  });
}

/** Switches the sessions of an ended membership to another active one of the user, if there is one. */
export async function openRemainingMembership(
  transaction: Transaction,
  now: Date,
  { id, userId }: MembershipRow,
): Promise<void> {
  const [membershipId] = await listActiveMembershipIds(transaction, now, userId);
  if (membershipId !== undefined) {
    await transaction
      .updateTable('sessions')
      .set({ membershipId })
      .where('userId', '=', userId)
      .where('membershipId', '=', id)
      .execute();
  }
}

/** Opens the membership in each of the user's sessions that has none. */
export async function openFirstMembership(
  transaction: Transaction,
  userId: string,
  membershipId: string,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ membershipId })
    .where('userId', '=', userId)
    .where('membershipId', 'is', null)
    .execute();
  await publishDisconnect(transaction, { userId });
}

/** The sessions stay signed in, without a membership. */
export async function closeAssociationMemberships(
  transaction: Transaction,
  associationId: string,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ membershipId: null })
    .where(
      'membershipId',
      'in',
      transaction.selectFrom('memberships').select('id').where('associationId', '=', associationId),
    )
    .execute();
}
