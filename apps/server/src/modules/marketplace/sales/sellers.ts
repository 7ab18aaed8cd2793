import type { OnboardingStatus } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import { selectMemberName } from '../../../core/accounts/member-name.ts';
import { startPayeeOnboarding } from '../../../core/billing/payees/payee-accounts.ts';
import { refreshOnboardingStatus } from '../../../core/billing/payees/payee-status.ts';
import { createPayee, getOnboardingStatus } from '../../../core/billing/payees/payees.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';

async function findPayeeId(database: Database, membershipId: string): Promise<string | undefined> {
  const seller = await database
    .selectFrom('sellers')
    .select('payeeId')
    .where('membershipId', '=', membershipId)
    .executeTakeFirst();
  return seller?.payeeId;
}

export async function findOrCreateSellerPayeeId(
  { database }: Dependencies,
  { associationId, membershipId }: MemberActor,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    // The lock keeps concurrent requests from creating two payees.
    const { name } = await transaction
      .selectFrom('memberships')
      .select(selectMemberName('memberships.id').as('name'))
      .where('id', '=', membershipId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    const existingPayeeId = await findPayeeId(transaction, membershipId);
    if (existingPayeeId !== undefined) {
      return existingPayeeId;
    }
    const { id: payeeId } = await createPayee(transaction, { kind: 'seller', name });
    await transaction
      .insertInto('sellers')
      .values({ associationId, membershipId, payeeId })
      .execute();
    return payeeId;
  });
}

/** Throws unless the member can be paid. */
export async function getOnboardedPayeeId(
  database: Database,
  dependencies: Dependencies,
  membershipId: string,
): Promise<string> {
  if (dependencies.paymentProvider === null) {
    throw new ApiError('PAYMENT_PROVIDER_MISSING');
  }
  const payeeId = await findPayeeId(database, membershipId);
  if (
    payeeId === undefined ||
    (await getOnboardingStatus(database, dependencies, payeeId)) !== 'completed'
  ) {
    throw new ApiError('SELLER_NOT_ONBOARDED');
  }
  return payeeId;
}

export async function getSellerOnboarding(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<{ status: OnboardingStatus }> {
  const payeeId = await findPayeeId(dependencies.database, actor.membershipId);
  if (payeeId === undefined) {
    return { status: dependencies.paymentProvider === null ? 'providerMissing' : 'notStarted' };
  }
  return { status: await refreshOnboardingStatus(dependencies, payeeId) };
}

export async function startSellerOnboarding(
  dependencies: Dependencies,
  actor: MemberActor,
): Promise<{ onboardingUrl: string }> {
  return startPayeeOnboarding(dependencies, await findOrCreateSellerPayeeId(dependencies, actor));
}
