import { ApiError } from '@brf/contract/errors';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { Actor } from '../../infrastructure/http/actor.ts';
import { publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { generateToken, hashToken } from '../../infrastructure/secrets.ts';
import { selectActiveMemberships } from './active-memberships.ts';
import { listFormerMemberships } from './former-memberships.ts';
import type { MembershipRow } from './memberships.ts';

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
