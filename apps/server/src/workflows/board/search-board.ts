import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import { type BoardSearchResult, type searchBoardEndpoint } from '@brf/contract/workflows/board';
import { sql, type RawBuilder } from 'kysely';
import { selectMemberName } from '../../core/accounts/member-name.ts';
import { selectEntries } from '../../core/registers/read-entries.ts';
import type { Dependencies } from '../../dependencies.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import { matchSearch } from '../../infrastructure/database/search.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

/**
 * True if the account of the enclosing query's `memberships` row can belong to a protected person: it is
 * linked to one, or it is not linked and shares a household with one.
 */
function mayBeProtected(associationId: string): RawBuilder<boolean> {
  return sql`memberships.user_id in (
    select account.user_id
    from persons person
    join household_persons entry on entry.person_id = person.id
    join memberships account on account.household_id = entry.household_id
    where person.association_id = ${associationId} and person.is_protected
      and (account.person_id is null or account.person_id = person.id)
  )`;
}

export function searchBoard(
  { database }: Dependencies,
  { associationId, today }: MemberActor,
  { search, cursor }: ParsedInput<typeof searchBoardEndpoint>,
): Promise<Page<BoardSearchResult>> {
  const emptyText = sql<string>`''`;
  const apartments = database
    .selectFrom('apartments')
    .select([
      'id',
      'id as apartmentId',
      emptyText.as('name'),
      emptyText.as('postalAddress'),
      sql<string | null>`null::date`.as('exitDate'),
    ])
    .where('associationId', '=', associationId);
  const persons = selectEntries(database, associationId)
    .clearSelect()
    .select(['id', 'apartmentId', 'name', 'postalAddress', 'exitDate'])
    .where('isProtected', '=', false);
  const accounts = database
    .selectFrom('memberships')

    .innerJoin('households', 'households.id', 'memberships.householdId')
    .select([
      'memberships.id',
      'apartmentId',
      selectMemberName('memberships.id').as('name'),
      emptyText.as('postalAddress'),
      'households.endsOn as exitDate',
    ])
    .where('memberships.associationId', '=', associationId)
    .where('households.associationId', '=', associationId)
    .where('memberships.endedAt', 'is', null)
    .where(selectMemberName('memberships.id'), '<>', '')
    .where((builder) => builder.not(mayBeProtected(associationId)));

  // A person with an account, or with several periods in the apartment, is one result.
  const matches = database
    .selectFrom(apartments.unionAll(persons).unionAll(accounts).as('candidates'))
    .innerJoin('apartments', 'apartments.id', 'candidates.apartmentId')
    .distinctOn(['name', 'normalisedNumber'])
    .select([
      'candidates.id',
      'apartmentId',
      'apartmentNumber',
      'normalisedNumber',
      'streetAddress',
      'name',
    ])
    .select(sql<boolean>`coalesce(exit_date <= ${today}, false)`.as('hasMovedOut'))
    .where('apartments.associationId', '=', associationId)
    .where((builder) =>
      matchSearch(
        builder,
        ['name', 'postalAddress', 'apartmentNumber', 'nationalApartmentNumber', 'streetAddress'],
        search,
      ),
    )
    .orderBy('name')
    .orderBy('normalisedNumber')
    .orderBy('exitDate', 'desc');
  return fetchPage(database.selectFrom(matches.as('matches')).selectAll(), {
    orderBy: ['name', 'normalisedNumber'],
    direction: 'asc',
    cursor,
    pageSize: 50,
  });
}
