import { createHmac } from 'node:crypto';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { MembershipRow } from '../accounts/memberships.ts';
import { selectLocalDate } from '../associations/local-date.ts';
import { selectMemberCount } from './household.ts';
import { hasMovedOut } from './occupancy.ts';

async function hashUserEmail(
  transaction: Transaction,
  secretKey: string,
  householdId: string,
  userId: string,
): Promise<Buffer> {
  const { email } = await transaction
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return createHmac('sha256', secretKey).update(`${householdId}:${email}`).digest();
}

/** Records who can return, if the household continues without members. */
export async function recordLastMember(
  transaction: Transaction,
  { clock, secretKey }: Dependencies,
  { householdId, userId }: MembershipRow,
): Promise<void> {
  const household = await transaction
    .selectFrom('households')
    .innerJoin('associations', 'associations.id', 'households.associationId')
    .select('households.id')
    .where('households.id', '=', householdId)
    .where(selectMemberCount(), '=', 0)
    .where((builder) =>
      builder.not(hasMovedOut(builder.ref('households.id'), selectLocalDate(clock.now()))),
    )
    .executeTakeFirst();
  if (household !== undefined) {
    const emailHash = await hashUserEmail(transaction, secretKey, household.id, userId);
    await transaction
      .insertInto('lastHouseholdMembers')
      .values({ householdId: household.id, emailHash })
      .onConflict((conflict) => conflict.column('householdId').doUpdateSet({ emailHash }))
      .execute();
  }
}

/** True if the household's last member had this account, or a deleted one with the same address. */
export async function isLastMember(
  transaction: Transaction,
  secretKey: string,
  householdId: string,
  userId: string,
): Promise<boolean> {
  const lastMembership = await transaction
    .selectFrom('memberships')
    .select('userId')
    .where('householdId', '=', householdId)
    .orderBy('endedAt', 'desc')
    .executeTakeFirst();
  const emailHash = await hashUserEmail(transaction, secretKey, householdId, userId);
  const recordedMember = await transaction
    .selectFrom('lastHouseholdMembers')
    .select('householdId')
    .where('householdId', '=', householdId)
    .where('emailHash', '=', emailHash)
    .executeTakeFirst();
  return lastMembership?.userId === userId || recordedMember !== undefined;
}
