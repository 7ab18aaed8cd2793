import type { Session } from '@brf/contract/accounts';
import { ApiError } from '@brf/contract/errors';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { isMemberActor, type Actor } from '../../infrastructure/http/actor.ts';
import { publishDisconnect } from '../../infrastructure/realtime/publish.ts';
import { generateToken, hashToken } from '../../infrastructure/secrets.ts';
import { selectActiveMemberships } from './active-memberships.ts';

/** Counted from the session's last use. */
export const SESSION_LIFETIME_MS = 180 * DAY_MS;

export interface NewSession {
  token: string;
  membershipId: string | null;
}

export async function createSession(
  transaction: Transaction,
  clock: Clock,
  { userId, deviceName }: { userId: string; deviceName: string },
): Promise<NewSession> {
  const now = clock.now();
  const membership = await transaction
    .selectFrom(selectActiveMemberships(transaction, now))
    .select('membershipId')
    .where('userId', '=', userId)
    .orderBy('householdId', (order) => order.asc().nullsLast())
    .executeTakeFirst();
  const membershipId = membership?.membershipId ?? null;
  const token = generateToken();
  await transaction
    .insertInto('sessions')
    .values({
      userId,
      membershipId,
      deviceName,
      tokenHash: hashToken(token),
      createdAt: now,
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    })
    .execute();
  return { token, membershipId };
}

export async function getSession(
  { database, clock }: Dependencies,
  actor: Actor,
): Promise<Session> {
  const user = await database
    .selectFrom('users')
    .select(['id', 'email', 'name', 'phone', 'language', 'hasChosenLanguage'])
    .where('id', '=', actor.userId)
    .executeTakeFirstOrThrow();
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
      'memberships.role',
      'associations.name as associationName',
      'apartments.apartmentNumber',
      'households.startsOn as moveInDate',
      builder('activeMemberships.membershipId', 'is not', null).$castTo<boolean>().as('isActive'),
    ])
    .where('memberships.userId', '=', actor.userId)
    .where('memberships.endedAt', 'is', null)
    .orderBy('memberships.createdAt')
    .execute();
  if (!isMemberActor(actor)) {
    return { user, memberships, membership: null };
  }

  const association = await database
    .selectFrom('associations')
    .select(['id', 'name', 'organisationNumber', 'timeZone', 'enabledModules'])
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
  await publishDisconnect(transaction, { userId: actor.userId });
}

export async function switchMembership(
  { database, clock }: Dependencies,
  actor: Actor,
  membershipId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom(selectActiveMemberships(transaction, clock.now()))
      .select('membershipId')
      .where('membershipId', '=', membershipId)
      .where('userId', '=', actor.userId)
      .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { membershipId }));
    await setSessionMembership(transaction, actor, membershipId);
  });
}
