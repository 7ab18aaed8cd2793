import type {
  CurrentHousehold,
  listCurrentHouseholdsEndpoint,
} from '@brf/contract/core/current-households';
import { ApiError } from '@brf/contract/errors';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { matchSearch } from '../../infrastructure/database/search.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import type { AssociationDay } from '../associations/local-date.ts';
import { getApartmentRow } from './apartments/apartments.ts';
import { lockHousehold, selectMemberCount } from './household.ts';
import { hasAccessOn, hasNotMovedOutBy } from './occupancy.ts';

/** True if the enclosing query's `households` row has a member with an account. */
export function selectHasApp(): RawBuilder<boolean> {
  return sql`(${selectMemberCount()} > 0)`;
}

/** True if the enclosing query's `households` row is a sublet. */
export function selectIsSublet(): RawBuilder<boolean> {
  return sql`households.sublessor_id is not null`;
}

function selectCurrentHouseholds(
  database: Database,
  { associationId, today }: MemberActor,
): SelectQueryBuilder<DB, 'households' | 'apartments', CurrentHousehold> {
  return database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select([
      'households.id',
      'apartmentNumber',
      'streetAddress',
      selectIsSublet().as('isSublet'),
      selectHasApp().as('hasApp'),
    ])
    .where('apartments.associationId', '=', associationId)
    .where('households.associationId', '=', associationId)
    .where(hasAccessOn(today));
}

export async function listCurrentHouseholds(
  { database }: Dependencies,
  actor: MemberActor,
  { apartmentId, search, cursor }: ParsedInput<typeof listCurrentHouseholdsEndpoint>,
): Promise<Page<CurrentHousehold>> {
  let query = selectCurrentHouseholds(database, actor).where((builder) =>
    matchSearch(builder, ['apartmentNumber', 'streetAddress'], search),
  );
  if (apartmentId !== undefined) {
    await getApartmentRow(database, actor, apartmentId);
    query = query.where('apartmentId', '=', apartmentId);
  }
  return fetchPage(query, {
    orderBy: ['apartmentNumber', 'startsOn', 'households.id'],
    direction: 'asc',
    cursor,
  });
}

/** Throws unless the household lives in the association today. The lock delays a concurrent move-out. */
export async function lockCurrentHousehold(
  transaction: Transaction,
  actor: MemberActor,
  householdId: string,
): Promise<void> {
  await lockHousehold(transaction, householdId);
  await selectCurrentHouseholds(transaction, actor)
    .where('households.id', '=', householdId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { householdId }));
}

/** Returns the owner's household that has the apartment today, or the next one while it is vacant. */
export function getOwnerHousehold(
  database: Database,
  { associationId, today }: AssociationDay,
  apartmentId: string,
): Promise<{ id: string; startsOn: string; endsOn: string | null; apartmentNumber: string }> {
  return database
    .selectFrom('households')
    .innerJoin('apartments', 'apartments.id', 'households.apartmentId')
    .select(['households.id', 'startsOn', 'endsOn', 'apartmentNumber'])
    .where('households.associationId', '=', associationId)
    .where('apartmentId', '=', apartmentId)
    .where(hasNotMovedOutBy(today))
    .orderBy('startsOn')
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { apartmentId }));
}
