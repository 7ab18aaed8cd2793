import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import {
  precompileQuery,
  type GetParameter,
} from '../../infrastructure/database/precompile-query.ts';
import type { Actor, MemberActor, UserActor } from '../../infrastructure/http/actor.ts';
import { hashToken } from '../../infrastructure/secrets.ts';
import { selectActiveMemberships } from './active-memberships.ts';
import { listFormerMemberships } from './former-memberships.ts';
import { SESSION_LIFETIME_MS } from './sessions.ts';

const sessionQuery = precompileQuery(
  (database, getParameter: GetParameter<{ tokenHash: Buffer; now: Date }>) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .leftJoin(
        selectActiveMemberships(database, getParameter('now')),
        'activeMemberships.membershipId',
        'sessions.membershipId',
      )
      .select([
        'sessions.id as sessionId',
        'sessions.userId',
        'sessions.membershipId',
        'sessions.expiresAt',
        'users.language',
        sql<Omit<MemberActor, keyof UserActor> | null>`to_json(active_memberships)`.as(
          'membership',
        ),
      ])
      .where('sessions.tokenHash', '=', getParameter('tokenHash'))
      .where('sessions.expiresAt', '>', getParameter('now')),
);

/** Loads the session's user and membership in one query, and extends the session at most once a day. */
export async function findActor(
  { database, clock }: Dependencies,
  token: string,
): Promise<Actor | null> {
  const now = clock.now();
  const [session] = await sessionQuery.execute(database, { tokenHash: hashToken(token), now });
  if (session === undefined) {
    return null;
  }

  const { expiresAt, membershipId, membership, ...user } = session;
  if (expiresAt < addMilliseconds(now, SESSION_LIFETIME_MS - DAY_MS)) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS) })
      .where('id', '=', user.sessionId)
      .execute();
  }
  if (membership === null && membershipId !== null) {
    const formerMemberships = await listFormerMemberships(database, now, user.userId);
    return { ...user, ...formerMemberships.find((former) => former.membershipId === membershipId) };
  }
  return { ...user, ...membership };
}
