import { z } from 'zod';
import { recordBankPayout } from '../../core/billing/ledger/bank-payouts.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import { saveAccountCursor } from '../../core/billing/payees/payee-accounts.ts';
import { callProvider } from '../../core/billing/payees/payees.ts';
import { executeTransferJob } from '../../core/billing/transfers/transfers.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../infrastructure/clock.ts';
import { defineJob } from '../../infrastructure/jobs/job-queue.ts';
import { processConcurrently } from '../../infrastructure/jobs/process-concurrently.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import { settleChargeJob } from './settle-charge.ts';

/** Covers clock skew, and events that the provider lists late. */
const OVERLAP_MS = 5 * MINUTE_MS;
/** A bank can return a payout for several days after its arrival. */
const PAYOUT_OVERLAP_MS = 14 * DAY_MS;

export const reconcileAccountJob = defineJob(
  'reconcile-account',
  z.object({ accountId: z.string() }),
  { getGroupId: ({ accountId }) => accountId },
);

async function enqueueChangedCharges(
  dependencies: Dependencies,
  accountId: string | null,
  readUntil: Date | undefined,
): Promise<void> {
  const startTime = readUntil === undefined ? new Date(0) : addMilliseconds(readUntil, -OVERLAP_MS);
  const chargeReferences = await callProvider(dependencies, (provider) =>
    provider.listChangedCharges(accountId, startTime),
  );
  await dependencies.jobQueue.enqueueJobs(
    dependencies.database,
    settleChargeJob,
    chargeReferences.map((chargeReference) => ({ chargeReference, accountId })),
  );
}

async function recordBankPayouts(
  dependencies: Dependencies,
  associationId: string,
  accountId: string,
  readUntil: Date,
): Promise<void> {
  const payouts = await callProvider(dependencies, (provider) =>
    provider.listBankPayouts(accountId, addMilliseconds(readUntil, -PAYOUT_OVERLAP_MS)),
  );
  if (payouts.length === 0) {
    return;
  }
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, associationId);
    for (const payout of payouts) {
      await recordBankPayout(transaction, dependencies, associationId, payout);
    }
    await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'accounting' });
  });
}

/** Reads the changed charges of an account with direct charges, and an association's bank payouts. */
export async function reconcileAccount(
  dependencies: Dependencies,
  accountId: string,
): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const account = await database
    .selectFrom('payeeAccounts')
    .innerJoin('payees', 'payees.id', 'payeeAccounts.payeeId')
    .select(['payeeId', 'kind', 'readUntil'])
    .where('accountId', '=', accountId)
    .where('chargeType', '=', 'direct')
    .executeTakeFirst();
  if (account === undefined) {
    return;
  }
  await enqueueChangedCharges(dependencies, accountId, account.readUntil);
  if (account.kind === 'association') {
    await recordBankPayouts(dependencies, account.payeeId, accountId, account.readUntil);
  }
  await saveAccountCursor(database, accountId, now);
}

async function reconcilePlatformAccount(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const readUntil = clock.now();
  const cursor = await database.selectFrom('chargeEventCursor').selectAll().executeTakeFirst();
  await enqueueChangedCharges(dependencies, null, cursor?.readUntil);
  await database
    .insertInto('chargeEventCursor')
    .values({ readUntil })
    .onConflict((conflict) => conflict.column('isSingleton').doUpdateSet({ readUntil }))
    .execute();
}

/** The event of a pending refund's failure can arrive before the refund's reference is stored. */
async function enqueuePendingRefunds({ database, jobQueue }: Dependencies): Promise<void> {
  const refunds = await database
    .selectFrom('transfers')
    .select(['id as transferId', 'associationId'])
    .where('status', '=', 'pending')
    .where('providerReference', 'is not', null)
    .execute();
  await jobQueue.enqueueJobs(database, executeTransferJob, refunds);
}

/** Records the refunds, disputes and bank payouts since the last run, in case their webhooks were lost. */
export async function reconcileCharges(dependencies: Dependencies): Promise<void> {
  const { database, logger, paymentProvider } = dependencies;
  if (paymentProvider === null) {
    return;
  }
  await enqueuePendingRefunds(dependencies);
  await reconcilePlatformAccount(dependencies);
  const accounts = await database
    .selectFrom('payeeAccounts')
    .select('accountId')
    .where('chargeType', '=', 'direct')
    .orderBy('readUntil')
    .execute();
  await processConcurrently(accounts, ({ accountId }) =>
    // One failure must not block the other accounts. The next run retries it.
    reconcileAccount(dependencies, accountId).catch((error: unknown) =>
      logger.error({ err: error, accountId }, 'Account reconciliation failed'),
    ),
  );
}
