import { type listOwnersEndpoint, type PersonSummary } from '@brf/contract/core/registers';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import { matchSearch } from '../../infrastructure/database/search.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectEntries, selectOwners } from './read-entries.ts';

/** Masks a protected identity before it searches or compares names. */
export function listOwners(
  { database }: Dependencies,
  { associationId, today }: MemberActor,
  { search, cursor }: ParsedInput<typeof listOwnersEndpoint>,
): Promise<Page<PersonSummary>> {
  const name = sql<string>`case when is_protected then '' else name end`;
  const query = database
    .with('owners', () =>
      selectOwners(database, associationId, today)
        .clearSelect()
        .select([
          'personId as id',
          name.as('name'),
          sql<string[]>`array_agg(apartment_number order by apartment_number)`.as(
            'apartmentNumbers',
          ),
          sql<string>`string_agg(apartment_number, ' ')`.as('apartmentText'),
          sql<boolean>`count(membership_id) > 0`.as('hasAccount'),
        ])
        .groupBy(['personId', 'name', 'isProtected']),
    )
    .with('summaries', (creator) =>
      creator
        .selectFrom('owners')
        .selectAll()
        .select(
          sql<PersonSummary['namesake']>`case when name <> '' then
        lag(json_build_object('id', id, 'apartmentNumbers', apartment_numbers))
          over (partition by lower(name) order by id)
      end`.as('namesake'),
        ),
    )
    .selectFrom('summaries')
    .select(['id', 'name', 'apartmentNumbers', 'hasAccount', 'namesake'])
    .where((builder) => matchSearch(builder, ['name', 'apartmentText'], search));
  return fetchPage(query, { orderBy: ['name', 'id'], direction: 'asc', cursor, pageSize: 50 });
}

export async function getRegisterSummary(
  { database }: Dependencies,
  actor: MemberActor,
): Promise<{ hasProtectedOwner: boolean }> {
  const owner = await selectEntries(database, actor.associationId)
    .where('relation', '=', 'owner')
    .where('isProtected', '=', true)
    .limit(1)
    .executeTakeFirst();
  return { hasProtectedOwner: owner !== undefined };
}
