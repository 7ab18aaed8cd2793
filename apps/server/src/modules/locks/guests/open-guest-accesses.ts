import { selectActiveMemberships } from '../../../core/accounts/active-memberships.ts';
import { hasSubletWholeApartment } from '../../../core/households/sublets.ts';
import type { Database } from '../../../infrastructure/database/database.ts';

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
}

/**
 * Returns the accesses where `column` equals `value`. An access is open until its window ends,
 * and only while its creator is a member of a household that occupies the apartment and has not sublet it.
 */
export function findOpenGuestAccesses(
  database: Database,
  now: Date,
  column: 'householdId' | 'codeHash' | 'tokenHash',
  value: string | Buffer,
): Promise<OpenGuestAccess[]> {
  return database
    .selectFrom('guestAccesses')
    .innerJoin('locks', 'locks.id', 'guestAccesses.lockId')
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
    ])
    .where(`guestAccesses.${column}`, '=', value)
    .where('validTo', '>', now)
    .where((builder) =>
      builder.not(
        hasSubletWholeApartment(
          builder.ref('guestAccesses.householdId'),
          builder.ref('activeMemberships.today'),
        ),
      ),
    )
    .orderBy('validFrom')
    .execute();
}
