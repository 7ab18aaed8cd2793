import type { OnboardingStatus } from '@brf/contract/core/billing';
import { ApiError } from '@brf/contract/errors';
import type { Selectable } from 'kysely';
import type { Dependencies } from '../../../dependencies.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { DB, PayeeStatus } from '../../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import type { PaymentProvider } from '../../../integrations/payment-provider/payment-provider.ts';

const onboardingStatuses: Record<PayeeStatus, OnboardingStatus> = {
  not_started: 'notStarted',
  started: 'started',
  active: 'completed',
  restricted: 'restricted',
};

export type PayeeRow = Selectable<DB['payees']>;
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

/** The association's payee has the association's id. */
export async function saveBankgiro(
  transaction: Transaction,
  associationId: string,
  bankgiro: string,
): Promise<void> {
  await transaction
    .updateTable('payees')
    .set({ bankgiro })
    .where('id', '=', associationId)
    .execute();
  await publishChange(transaction, { associationId, topic: 'payees' });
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

export function getPayee(database: Database, payeeId: string): Promise<PayeeRow> {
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
  return onboardingStatuses[(await getPayee(database, payeeId)).status];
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
