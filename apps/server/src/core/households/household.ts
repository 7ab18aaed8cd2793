import type { getHouseholdEndpoint } from '@brf/contract/core/households';
import type { EndpointResult } from '@brf/contract/protocol/endpoint';
import {
  expressionBuilder,
  type ExpressionWrapper,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { QueryValue } from '../../infrastructure/database/precompile-query.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { selectRole } from '../accounts/roles/read-roles.ts';
import { selectLocalDate } from '../associations/local-date.ts';

/** The number of members of the enclosing query's `households` row. */
export function selectMemberCount(): ExpressionWrapper<DB, 'households', number> {
  const builder = expressionBuilder<DB, 'households'>();
  return builder.parens(
    builder
      .selectFrom('memberships')
      .select((memberships) => memberships.fn.countAll<number>().as('memberCount'))
      .whereRef('memberships.householdId', '=', 'households.id')
      .where('memberships.endedAt', 'is', null)
      .$asScalar(),
  );
}

export function isInviteOpen(now: Date): ExpressionWrapper<DB, 'invites', SqlBool> {
  const builder = expressionBuilder<DB, 'invites'>();
  return builder.and([
    builder('invites.usedAt', 'is', null),
    builder('invites.revokedAt', 'is', null),
    builder('invites.expiresAt', '>', now),
  ]);
}

export function selectHouseholdForUpdate(
  database: Database,
  householdId: QueryValue<string>,
): SelectQueryBuilder<DB, 'households', { id: string }> {
  return database
    .selectFrom('households')
    .select('id')
    .where('id', '=', householdId)
    .forNoKeyUpdate();
}

/** Serialises changes that depend on a count within the household, such as its members. */
export async function lockHousehold(transaction: Transaction, householdId: string): Promise<void> {
  await selectHouseholdForUpdate(transaction, householdId).execute();
}

/** Returns the household's members and open invites. The caller has checked access to `householdId`. */
export async function getHousehold(
  database: Database,
  now: Date,
  householdId: string,
): Promise<EndpointResult<typeof getHouseholdEndpoint>> {
  const members = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('associations', 'associations.id', 'memberships.associationId')
    .select(['memberships.id', selectRole(selectLocalDate(now)).as('role'), 'users.name'])
    .where('memberships.householdId', '=', householdId)
    .where('memberships.endedAt', 'is', null)
    .orderBy('memberships.createdAt')
    .execute();
  const invites = await database
    .selectFrom('invites')
    .select(['id', 'createdAt', 'expiresAt'])
    .where('householdId', '=', householdId)
    .where(isInviteOpen(now))

    .orderBy('createdAt')
    .execute();
  const formerMember = await database
    .selectFrom('memberships')
    .select('id')
    .where('householdId', '=', householdId)
    .where('endedAt', 'is not', null)
    .executeTakeFirst();
  return { members, invites, isAbandoned: members.length === 0 && formerMember !== undefined };
}
