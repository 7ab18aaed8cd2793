import { callProvider } from '../../core/billing/payees.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../../infrastructure/clock.ts';
import { settleChargeJob } from './settle-charge.ts';

/** Covers clock skew, and events that the provider lists late. */
const OVERLAP_MS = 5 * MINUTE_MS;

/** Settles the charges that have changed since the last run, in case their webhooks were lost. */
export async function reconcileCharges(dependencies: Dependencies): Promise<void> {
  const { database, clock, jobQueue, paymentProvider } = dependencies;
  if (paymentProvider === null) {
    return;
  }
  const readUntil = clock.now();
  const cursor = await database.selectFrom('chargeEventCursor').selectAll().executeTakeFirst();
  const startTime =
    cursor === undefined ? new Date(0) : addMilliseconds(cursor.readUntil, -OVERLAP_MS);
  const chargeReferences = await callProvider(dependencies, (provider) =>
    provider.listChangedCharges(startTime),
  );
  await database.transaction().execute(async (transaction) => {
    const payloads = chargeReferences.map((chargeReference) => ({ chargeReference }));
    await jobQueue.enqueueJobs(transaction, settleChargeJob, payloads);
    await transaction
      .insertInto('chargeEventCursor')
      .values({ readUntil })
      .onConflict((conflict) => conflict.column('isSingleton').doUpdateSet({ readUntil }))
      .execute();
  });
}
