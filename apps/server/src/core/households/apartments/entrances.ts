import type { listEntrancesEndpoint } from '@brf/contract/core/entrances';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { DB } from '../../../infrastructure/database/schema.generated.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';

/** Joins each of the association's entrances to its apartments, ordered by street address. */
export function selectEntranceApartments(
  database: Database,
  associationId: string,
): SelectQueryBuilder<DB, 'entrances' | 'apartments', object> {
  return database
    .selectFrom('entrances')
    .innerJoin('apartments', 'apartments.streetAddress', 'entrances.streetAddress')
    .where('entrances.associationId', '=', associationId)
    .where('apartments.associationId', '=', associationId)
    .orderBy(sql`entrances.street_address collate swedish`);
}

export function listEntrances(
  { database }: Dependencies,
  actor: MemberActor,
): Promise<EndpointResult<typeof listEntrancesEndpoint>> {
  return selectEntranceApartments(database, actor.associationId)
    .select(({ fn }) => [
      'entrances.id',
      'entrances.streetAddress',
      fn.countAll<number>().as('apartmentCount'),
    ])
    .groupBy('entrances.id')
    .execute();
}
