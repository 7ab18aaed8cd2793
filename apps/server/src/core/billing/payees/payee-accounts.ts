import { ApiError } from '@brf/contract/errors';
import { sql } from 'kysely';
import type { DatabaseDependencies, Dependencies } from '../../../dependencies.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import { ProviderRefusalError } from '../../../integrations/payment-provider/payment-provider.ts';
import { cancelPendingPayments } from '../payments.ts';
import { getReturnUrl } from '../return-page.ts';
import { callProvider, getPayee, type PayeeRow } from './payees.ts';

/** Returns the account that the payee's payments are charged on, or null for the platform's. */
export async function getChargedAccountId(
  database: Database,
  payeeId: string,
): Promise<string | null> {
  const { accountId, chargeType } = await database
    .selectFrom('payees')
    .innerJoin('payeeAccounts', 'payeeAccounts.accountId', 'payees.providerAccountId')
    .select(['accountId', 'chargeType'])
    .where('payees.id', '=', payeeId)
    .executeTakeFirstOrThrow(() => new ApiError('PAYEE_NOT_ONBOARDED'));
  return chargeType === 'direct' ? accountId : null;
}

/** Returns the account that receives the payouts of payments on the platform's account. */
export async function getHeldAccountId(database: Database, payeeId: string): Promise<string> {
  const { accountId } = await database
    .selectFrom('payeeAccounts')
    .select('accountId')
    .where('payeeId', '=', payeeId)
    .where('chargeType', '=', 'held')
    .orderBy('createdAt', 'desc')
    .executeTakeFirstOrThrow();
  return accountId;
}

/** Returns the address of a supplier or a seller. An association has none. */
async function findContactEmail(database: Database, payeeId: string): Promise<string | null> {
  const contact = await database
    .selectFrom('suppliers')
    .select('email')
    .where('payeeId', '=', payeeId)
    .unionAll(
      database
        .selectFrom('sellers')
        .innerJoin('memberships', 'memberships.id', 'sellers.membershipId')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select('users.email')
        .where('payeeId', '=', payeeId),
    )
    .executeTakeFirst();
  return contact?.email ?? null;
}

/** Returns the stored account, which is that of a concurrent call if that finished first. */
async function createAccount(
  dependencies: Dependencies,
  { id: payeeId, kind, accountAttempt: attempt }: PayeeRow,
  contactEmail: string | null,
): Promise<string> {
  const { database, clock } = dependencies;
  const chargeType = kind === 'seller' ? 'held' : 'direct';
  const accountId = await callProvider(dependencies, (provider) =>
    provider
      .createPayeeAccount({ payeeId, attempt, chargeType, contactEmail })
      .catch(async (error: unknown) => {
        if (error instanceof ProviderRefusalError) {
          await database
            .updateTable('payees')
            .set({ accountAttempt: attempt + 1 })
            .where('id', '=', payeeId)
            .where('accountAttempt', '=', attempt)
            .execute();
        }
        throw error;
      }),
  );
  return database.transaction().execute(async (transaction) => {
    const { providerAccountId, status } = await transaction
      .selectFrom('payees')
      .select(['providerAccountId', 'status'])
      .where('id', '=', payeeId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    if (providerAccountId !== null) {
      return providerAccountId;
    }
    const now = clock.now();
    await transaction
      .insertInto('payeeAccounts')
      .values({ accountId, payeeId, chargeType, createdAt: now, readUntil: now })
      .execute();
    await transaction
      .updateTable('payees')
      .set({ providerAccountId: accountId, status: status === 'restricted' ? status : 'started' })
      .where('id', '=', payeeId)
      .execute();
    return accountId;
  });
}

/** Returns a single-use link to the provider's onboarding. Call it outside a transaction. */
export async function startPayeeOnboarding(
  dependencies: Dependencies,
  payeeId: string,
  returnUrl = getReturnUrl(dependencies),
  contactEmail?: string,
): Promise<{ onboardingUrl: string }> {
  const { database, clock } = dependencies;
  const payee = await getPayee(database, payeeId);
  const accountId =
    payee.providerAccountId ??
    (await createAccount(
      dependencies,
      payee,
      contactEmail ?? (await findContactEmail(database, payeeId)),
    ));
  await database
    .updateTable('payees')
    .set({ onboardingOpenedAt: clock.now() })
    .where('id', '=', payeeId)
    .execute();
  const onboardingUrl = await callProvider(dependencies, (provider) =>
    provider.createOnboardingUrl(accountId, returnUrl),
  );
  return { onboardingUrl };
}

/** Returns a single-use link to the payee's account at the provider. Call it outside a transaction. */
export async function createDashboardUrl(
  dependencies: Dependencies,
  payeeId: string,
): Promise<string> {
  const { providerAccountId } = await getPayee(dependencies.database, payeeId);
  if (providerAccountId === null) {
    throw new ApiError('PAYEE_NOT_ONBOARDED');
  }
  return callProvider(dependencies, (provider) =>
    provider.createDashboardUrl(providerAccountId, getReturnUrl(dependencies)),
  );
}

/**
 * The only function that replaces a payout account. Payments stop until the next onboarding has
 * created a new one, and completed payments stay on the old one.
 */
export async function replacePayoutAccount(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  payeeId: string,
): Promise<void> {
  const pendingInvoices = await transaction
    .selectFrom('payments')
    .innerJoin('invoices', 'invoices.id', 'payments.invoiceId')
    .select('invoices.id')
    .where('payeeId', '=', payeeId)
    .where('payments.status', '=', 'pending')
    .execute();
  await cancelPendingPayments(
    transaction,
    dependencies,
    pendingInvoices.map(({ id }) => id),
  );
  await transaction
    .updateTable('payees')
    .set({
      providerAccountId: null,
      status: 'not_started',
      accountAttempt: sql`account_attempt + 1`,
    })
    .where('id', '=', payeeId)
    .where('providerAccountId', 'is not', null)
    .execute();
}

export async function saveAccountCursor(
  database: Database,
  accountId: string,
  readUntil: Date,
): Promise<void> {
  await database
    .updateTable('payeeAccounts')
    .set({ readUntil })
    .where('accountId', '=', accountId)
    .execute();
}
