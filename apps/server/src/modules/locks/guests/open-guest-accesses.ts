import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { selectActiveMemberships } from '../../../core/accounts/active-memberships.ts';
import { hasSubletWholeApartment } from '../../../core/households/sublets.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { DB, KeypadCodeStatus } from '../../../infrastructure/database/schema.generated.ts';

export interface OpenGuestAccess {
  id: string;
  associationId: string;
  householdId: string;
  lockId: string;
  lockName: string;
  guestName: string;
  timeZone: string;
  validFrom: Date;
  validTo: Date;
  /** False before `validFrom`. */
  isActive: boolean;
  keypadCodeStatus: KeypadCodeStatus | null;
}

/**
 * An access is open until its window ends, and only while its lock is connected and its creator is
 * a member of a household that occupies the apartment and has not sublet it.
 */
export function selectOpenGuestAccesses(
  database: Database,
  now: Date,
): SelectQueryBuilder<DB, 'guestAccesses' | 'locks', OpenGuestAccess> {
  return database
    .selectFrom('guestAccesses')
    .innerJoin('locks', 'locks.id', 'guestAccesses.lockId')
    .leftJoin('lockConnections', 'lockConnections.id', 'locks.connectionId')
    .innerJoin(selectActiveMemberships(database, now), (join) =>
      join
        .onRef('activeMemberships.membershipId', '=', 'guestAccesses.creatorMembershipId')
        .onRef('activeMemberships.householdId', '=', 'guestAccesses.householdId'),
    )
    .select((builder) => [
      'guestAccesses.id',
      'guestAccesses.associationId',
      'guestAccesses.householdId',
      'lockId',
      'locks.name as lockName',
      'guestName',
      'timeZone',
      'validFrom',
      'validTo',
      builder('validFrom', '<=', now).$castTo<boolean>().as('isActive'),
      builder
        .selectFrom('keypadCodes')
        .select('status')
        .whereRef('guestAccessId', '=', 'guestAccesses.id')
        .as('keypadCodeStatus'),
    ])
    .where('guestAccesses.validTo', '>', now)
    .where('lockConnections.endedAt', 'is', null)
    .where((builder) =>
      builder.not(
        hasSubletWholeApartment(
          builder.ref('guestAccesses.householdId'),
          builder.ref('activeMemberships.today'),
        ),
      ),
    )
    .orderBy('validFrom');
}

/** True if the guest access of the enclosing query's `keypadCodes` row is open. */
export function hasOpenGuestAccess(database: Database, now: Date): RawBuilder<boolean> {
  const access = selectOpenGuestAccesses(database, now).where(
    'guestAccesses.id',
    '=',
    sql.ref<string>('keypadCodes.guestAccessId'),
  );
  return sql`exists ${access}`;
}
