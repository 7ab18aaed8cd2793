import type {
  ApartmentDetails,
  ApartmentFields,
  getApartmentEndpoint,
  listApartmentsEndpoint,
} from '@brf/contract/core/households';
import { ApiError } from '@brf/contract/errors';
import type { EndpointResult, ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { SelectQueryBuilder } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import { fetchPage } from '../../../infrastructure/database/pagination.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import { matchSearch } from '../../../infrastructure/database/search.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { getHousehold, selectMemberCount } from '../household.ts';

export interface ApartmentRow extends ApartmentFields, ApartmentDetails {
  id: string;
  householdId: string;
  memberCount: number;
  version: number;
}

/** Each apartment with its latest household, which can have a future move-in date. */
export function selectApartments(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'apartments' | 'households', ApartmentRow> {
  return database
    .selectFrom('apartments')
    .innerJoin('households', 'households.apartmentId', 'apartments.id')
    .select([
      'apartments.id',
      'apartments.apartmentNumber',
      'apartments.streetAddress',
      'apartments.nationalApartmentNumber',
      'apartments.version',
      'apartments.floor',
      'apartments.roomCount',
      'apartments.areaSquareMetres',
      'apartments.participationShare',
      'apartments.contributionOre',
      'households.id as householdId',
      'households.startsOn as moveInDate',
      selectMemberCount().as('memberCount'),
    ])
    .where('apartments.associationId', '=', associationId)
    .where('households.associationId', '=', associationId)
    .where('households.endsOn', 'is', null);
}

export async function getApartmentRow(
  database: Database,
  actor: MemberActor,
  apartmentId: string,
): Promise<ApartmentRow> {
  return selectApartments(database, actor.associationId)
    .where('apartments.id', '=', apartmentId)
    .executeTakeFirstOrThrow(() => new ApiError('NOT_FOUND', { apartmentId }));
}

export async function listApartments(
  { database }: Dependencies,
  actor: MemberActor,
  { filter, search, cursor }: ParsedInput<typeof listApartmentsEndpoint>,
): Promise<Page<ApartmentRow>> {
  const query = selectApartments(database, actor.associationId)
    .where((builder) =>
      matchSearch(builder, ['apartmentNumber', 'streetAddress', 'nationalApartmentNumber'], search),
    )
    .$if(filter !== 'all', (apartments) =>
      apartments.where(selectMemberCount(), filter === 'joined' ? '>' : '=', 0),
    );
  return fetchPage(query, {
    orderBy: ['apartments.normalisedNumber'],
    direction: 'asc',
    cursor,
    pageSize: 50,
  });
}

export async function getApartment(
  { database, clock }: Dependencies,
  actor: MemberActor,
  apartmentId: string,
): Promise<EndpointResult<typeof getApartmentEndpoint>> {
  const apartment = await getApartmentRow(database, actor, apartmentId);
  return {
    ...apartment,
    household: await getHousehold(database, clock.now(), apartment.householdId),
  };
}
