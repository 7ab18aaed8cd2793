import type { listMembersEndpoint, Member } from '@brf/contract/core/associations';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Dependencies } from '../../dependencies.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import { matchSearch } from '../../infrastructure/database/search.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';

export async function listMembers(
  { database }: Dependencies,
  actor: MemberActor,
  { search, cursor }: ParsedInput<typeof listMembersEndpoint>,
): Promise<Page<Member>> {
  const query = database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    // With the association's id, PostgreSQL reads each table once instead of once per member.
    .leftJoin('households', (join) =>
      join
        .onRef('households.id', '=', 'memberships.householdId')
        .on('households.associationId', '=', actor.associationId),
    )
    .leftJoin('apartments', (join) =>
      join
        .onRef('apartments.id', '=', 'households.apartmentId')
        .on('apartments.associationId', '=', actor.associationId),
    )
    .select(['memberships.id', 'memberships.role', 'users.name', 'apartments.apartmentNumber'])
    .where('memberships.associationId', '=', actor.associationId)
    .where('memberships.role', '<>', 'caretaker')
    .where('memberships.endedAt', 'is', null)
    .where((builder) => matchSearch(builder, ['users.name', 'apartments.apartmentNumber'], search));
  return fetchPage(query, {
    orderBy: ['users.name', 'memberships.id'],
    direction: 'asc',
    cursor,
    pageSize: 50,
  });
}
