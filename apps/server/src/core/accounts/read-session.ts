import type { Session } from '@brf/contract/core/accounts';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { isMemberActor, type Actor } from '../../infrastructure/http/actor.ts';
import { selectLocalDate } from '../associations/local-date.ts';
import { selectActiveMemberships } from './active-memberships.ts';
import { listFormerMemberships } from './former-memberships.ts';
import { selectRole } from './roles/read-roles.ts';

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
