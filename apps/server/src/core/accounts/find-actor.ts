import { hasAccess } from '@brf/contract/protocol/access';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import { createBatchQuery } from '../../infrastructure/database/batch-query.ts';
import type { GetParameter } from '../../infrastructure/database/precompile-query.ts';
import type { Actor, MemberActor, UserActor } from '../../infrastructure/http/actor.ts';
import { hashToken } from '../../infrastructure/secrets.ts';
import { selectActiveMemberships } from './active-memberships.ts';
import { listFormerMemberships } from './former-memberships.ts';
import { SESSION_LIFETIME_MS } from './sessions.ts';

const loadSession = createBatchQuery(
  { tokenHash: 'text', now: 'timestamptz' },
  (database, getParameter: GetParameter<{ tokenHash: string; now: Date }>) =>
    jsonObjectFrom(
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
          sql<boolean>`not is_bank_id_verified and (select true from bank_id_links where user_id = users.id) is not null`.as(
            'lacksBankId',
          ),
          sql<Omit<MemberActor, keyof UserActor> | null>`to_json(active_memberships)`.as(
            'membership',
          ),
        ])
        .where('sessions.tokenHash', '=', sql<Buffer>`decode(${getParameter('tokenHash')}, 'hex')`)
        .where('sessions.expiresAt', '>', getParameter('now')),
    ),
);

/** Loads the session's user and membership in one query, and extends the session at most once a day. */
export async function findActorByTokenHash(
  { database, clock, identityProvider }: Dependencies,
  tokenHash: Buffer,
): Promise<Actor | null> {
  const now = clock.now();
  const session = await loadSession(database, {
    tokenHash: tokenHash.toString('hex'),
    now,
  });
  if (session === null) {
    return null;
  }

  const { expiresAt, membershipId, membership, lacksBankId, ...user } = session;
  if (new Date(expiresAt) < addMilliseconds(now, SESSION_LIFETIME_MS - DAY_MS)) {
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
  // Without a broker, nobody could regain their office.
  if (lacksBankId && identityProvider !== null && hasAccess('open_board_area', membership)) {
    return { ...user, ...membership, role: 'resident', needsBankId: true };
  }
  return { ...user, ...membership };
}

export function findActor(dependencies: Dependencies, token: string): Promise<Actor | null> {
  return findActorByTokenHash(dependencies, hashToken(token));
}
