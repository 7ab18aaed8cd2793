import type { OnboardingStatus } from '@brf/contract/core/billing';
import { hasErrorCode } from '@brf/contract/errors';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../../infrastructure/clock.ts';
import { defineJob } from '../../../infrastructure/jobs/job-queue.ts';
import { processConcurrently } from '../../../infrastructure/jobs/process-concurrently.ts';
import { notifyPayeeJob } from './payee-notices.ts';
import { callProvider, getOnboardingStatus, getPayee } from './payees.ts';

const ONBOARDING_REVIEW_PERIOD_MS = 14 * DAY_MS;
const CHECK_INTERVAL_MS = DAY_MS;

export const checkAccountJob = defineJob(
  'check-payee-account',
  z.object({ accountId: z.string() }),
  { getGroupId: ({ accountId }) => accountId },
);

/** Stores the provider's status of an account, unless the account has been replaced. */
export async function checkAccount(dependencies: Dependencies, accountId: string): Promise<void> {
  const { database, clock, jobQueue } = dependencies;
  const isActive = await callProvider(dependencies, (provider) =>
    provider.isAccountActive(accountId),
  );
  await database.transaction().execute(async (transaction) => {
    const payee = await transaction
      .selectFrom('payees')
      .select(['id', 'status'])
      .where('providerAccountId', '=', accountId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (payee === undefined) {
      return;
    }
    const inactiveStatus = payee.status === 'active' ? 'restricted' : payee.status;
    const status = isActive ? 'active' : inactiveStatus;
    await transaction
      .updateTable('payees')
      .set({ status, statusCheckedAt: clock.now() })
      .where('id', '=', payee.id)
      .execute();
    if (status !== payee.status) {
      await jobQueue.enqueueJob(transaction, notifyPayeeJob, {
        payeeId: payee.id,
        type: isActive ? 'activated' : 'restricted',
      });
    }
  });
}

/** Leaves the stored status if the provider is unavailable. */
async function tryCheckAccount(
  dependencies: Dependencies,
  accountId: string | null,
): Promise<void> {
  if (dependencies.paymentProvider === null || accountId === null) {
    return;
  }
  await checkAccount(dependencies, accountId).catch((error: unknown) => {
    if (!hasErrorCode(error, 'PAYMENT_PROVIDER_UNAVAILABLE')) {
      throw error;
    }
  });
}

/** Fetches the status of a payee that is not active from the provider. Call it outside a transaction. */
export async function refreshOnboardingStatus(
  dependencies: Dependencies,
  payeeId: string,
): Promise<OnboardingStatus> {
  const { providerAccountId, status } = await getPayee(dependencies.database, payeeId);
  if (status !== 'active') {
    await tryCheckAccount(dependencies, providerAccountId);
  }
  return getOnboardingStatus(dependencies.database, dependencies, payeeId);
}

/** Covers lost account events. A provider can approve a payee days after the onboarding page was closed. */
export async function refreshPayeeStatuses(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const payees = await dependencies.database
    .selectFrom('payees')
    .select('providerAccountId')
    .where('providerAccountId', 'is not', null)
    .where((builder) =>
      builder.or([
        builder('statusCheckedAt', 'is', null),
        builder('statusCheckedAt', '<', addMilliseconds(now, -CHECK_INTERVAL_MS)),
        builder.and([
          builder('status', '<>', 'active'),
          builder('onboardingOpenedAt', '>', addMilliseconds(now, -ONBOARDING_REVIEW_PERIOD_MS)),
        ]),
      ]),
    )
    .orderBy('statusCheckedAt', (order) => order.asc().nullsFirst())
    .execute();
  await processConcurrently(payees, ({ providerAccountId }) =>
    tryCheckAccount(dependencies, providerAccountId),
  );
}
