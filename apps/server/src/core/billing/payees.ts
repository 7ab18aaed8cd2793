import type { OnboardingStatus } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { Selectable } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../infrastructure/clock.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { processConcurrently } from '../../infrastructure/jobs/process-concurrently.ts';
import type { PaymentProvider } from '../../integrations/payment-provider/payment-provider.ts';
import { getReturnUrl } from './return-page.ts';

const ONBOARDING_REVIEW_PERIOD_MS = 14 * DAY_MS;

type ProviderDependencies = Pick<Dependencies, 'paymentProvider'>;

export function getPaymentProvider({ paymentProvider }: ProviderDependencies): PaymentProvider {
  if (paymentProvider === null) {
    throw new ApiError('PAYMENT_PROVIDER_MISSING');
  }
  return paymentProvider;
}

/** Runs provider calls and converts their failure to PAYMENT_PROVIDER_UNAVAILABLE. */
export async function callProvider<Result>(
  dependencies: Dependencies,
  sendRequest: (provider: PaymentProvider) => Promise<Result>,
): Promise<Result> {
  return sendRequest(getPaymentProvider(dependencies)).catch((cause: unknown) => {
    dependencies.logger.warn({ err: cause }, 'Payment provider request failed');
    throw new ApiError('PAYMENT_PROVIDER_UNAVAILABLE', {}, { cause });
  });
}

/** `name` appears on invoices and receipts. */
export async function createPayee(
  transaction: Database,
  payee: { kind: 'seller' | 'supplier'; name: string },
): Promise<{ id: string }> {
  return transaction.insertInto('payees').values(payee).returning('id').executeTakeFirstOrThrow();
}

export async function renamePayee(
  transaction: Transaction,
  payeeId: string,
  name: string,
): Promise<void> {
  await transaction.updateTable('payees').set({ name }).where('id', '=', payeeId).execute();
}

/** Creates the association's payee on first use. */
export async function getAssociationPayeeId(
  transaction: Database,
  associationId: string,
): Promise<string> {
  await transaction
    .insertInto('payees')
    .values({ id: associationId, kind: 'association', name: '' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return associationId;
}

export function getPayee(database: Database, payeeId: string): Promise<Selectable<DB['payees']>> {
  return database
    .selectFrom('payees')
    .selectAll()
    .where('id', '=', payeeId)
    .executeTakeFirstOrThrow();
}

/** Reads the stored status, without a provider call. */
export async function getOnboardingStatus(
  database: Database,
  { paymentProvider }: ProviderDependencies,
  payeeId: string,
): Promise<OnboardingStatus> {
  if (paymentProvider === null) {
    return 'providerMissing';
  }
  const payee = await getPayee(database, payeeId);
  if (payee.isOnboarded) {
    return 'completed';
  }
  return payee.providerAccountId === null ? 'notStarted' : 'started';
}

export async function assertPayeeCanBePaid(
  database: Database,
  dependencies: ProviderDependencies,
  payeeId: string,
): Promise<void> {
  const status = await getOnboardingStatus(database, dependencies, payeeId);
  if (status !== 'completed') {
    throw new ApiError(
      status === 'providerMissing' ? 'PAYMENT_PROVIDER_MISSING' : 'PAYEE_NOT_ONBOARDED',
    );
  }
}

/** Returns a single-use link to the provider's onboarding. Call it outside a transaction. */
export async function startPayeeOnboarding(
  dependencies: Dependencies,
  payeeId: string,
  returnUrl = getReturnUrl(dependencies),
): Promise<{ onboardingUrl: string }> {
  const { database } = dependencies;
  const payee = await getPayee(database, payeeId);
  const providerAccountId =
    payee.providerAccountId ??
    (await callProvider(dependencies, (provider) =>
      provider.createPayeeAccount({ payeeId, isIndividual: payee.kind === 'seller' }),
    ));
  await database
    .updateTable('payees')
    .set({ providerAccountId, onboardingOpenedAt: dependencies.clock.now() })
    .where('id', '=', payeeId)
    .execute();
  const onboardingUrl = await callProvider(dependencies, (provider) =>
    provider.createOnboardingUrl(providerAccountId, returnUrl),
  );
  return { onboardingUrl };
}

/**
 * Fetches the status of a started onboarding from the provider, and returns the stored status if
 * that fails. Call it outside a transaction.
 */
export async function refreshOnboardingStatus(
  dependencies: Dependencies,
  payeeId: string,
): Promise<OnboardingStatus> {
  const { database, paymentProvider } = dependencies;
  const { providerAccountId, isOnboarded } = await getPayee(database, payeeId);
  if (paymentProvider !== null && providerAccountId !== null && !isOnboarded) {
    const isComplete = await callProvider(dependencies, (provider) =>
      provider.isPayeeOnboarded(providerAccountId),
    ).catch(() => false);
    if (isComplete) {
      await database
        .updateTable('payees')
        .set({ isOnboarded: true })
        .where('id', '=', payeeId)
        .execute();
    }
  }
  return getOnboardingStatus(database, dependencies, payeeId);
}

/** A provider can approve a payee days after the onboarding page was closed. */
export async function refreshRecentOnboardings(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const payees = await database
    .selectFrom('payees')
    .select('id')
    .where('isOnboarded', '=', false)
    .where('onboardingOpenedAt', '>', addMilliseconds(clock.now(), -ONBOARDING_REVIEW_PERIOD_MS))
    .execute();
  await processConcurrently(payees, ({ id }) => refreshOnboardingStatus(dependencies, id));
}
