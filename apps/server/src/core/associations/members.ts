import type { listMembersEndpoint, Member } from '@brf/contract/core/associations';
import type { ParsedInput } from '@brf/contract/protocol/endpoint';
import type { Page } from '@brf/contract/protocol/pagination';
import type { Known } from '@brf/contract/protocol/unknown-values';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { fetchPage } from '../../infrastructure/database/pagination.ts';
import { matchSearch } from '../../infrastructure/database/search.ts';
import type { MemberActor } from '../../infrastructure/http/actor.ts';
import { selectRole } from '../accounts/roles/read-roles.ts';

export async function listMembers(
  { database }: Dependencies,
  actor: MemberActor,
  { search, cursor }: ParsedInput<typeof listMembersEndpoint>,
): Promise<Page<Known<Member>>> {
  const members = database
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
    .leftJoin('roleAssignments', (join) =>
      join
        .onRef('roleAssignments.userId', '=', 'memberships.userId')
        .on('roleAssignments.associationId', '=', actor.associationId)
        .on('roleAssignments.role', '<>', sql.lit('caretaker')),
    )
    .select([
      'memberships.id',
      'apartments.apartmentNumber',
      'roleAssignments.endsOn as roleEndsOn',
      selectRole(sql.val(actor.today)).as('role'),
      sql<string>`case when is_pending then '' else users.name end`.as('name'),
      sql<string | null>`case when is_pending or users.name = '' then users.email end`.as('email'),
    ])
    .where('memberships.associationId', '=', actor.associationId)
    .where('memberships.endedAt', 'is', null);
  const query = database
    .selectFrom(members.as('members'))
    .select(['id', 'name', 'email', 'role', 'roleEndsOn', 'apartmentNumber'])
    .where('role', '<>', 'caretaker')
    .where((builder) => matchSearch(builder, ['name', 'email', 'apartmentNumber'], search));
  return fetchPage(query, {
    orderBy: ['name', 'id'],
    direction: 'asc',
    cursor,
    pageSize: 50,
  });
}
