import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { ProviderRefund } from '../../../integrations/payment-provider/payment-provider.ts';
import { postRefund } from '../ledger/provider-entries.ts';
import { listRefunds, reportFailedTransfer, type TransferRow } from './transfers.ts';

/** The payer is still owed the refund, so the invoice and the payout are unchanged. */
async function recordReturnedRefund(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  { id, associationId, paymentId, amountOre }: TransferRow,
): Promise<void> {
  const now = dependencies.clock.now();
  await transaction
    .updateTable('transfers')
    .set({ returnedAt: now })
    .where('id', '=', id)
    .execute();
  await transaction
    .insertInto('transfers')
    .values({
      associationId,
      paymentId,
      amountOre,
      kind: 'refund',
      status: 'failed',
      createdAt: now,
      completedAt: now,
    })
    .execute();
  await postRefund(transaction, dependencies.clock, { paymentId, amountOre }, 'returned_refund');
  await reportFailedTransfer(transaction, dependencies, associationId);
}

/** Records that the provider has failed the refund of `attempt`, unless that is recorded already. */
export async function recordFailedRefund(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  { id, associationId, attempt }: Pick<TransferRow, 'id' | 'associationId' | 'attempt'>,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('transfers')
    .set({
      status: 'failed',
      attempt: attempt + 1,
      providerReference: null,
      completedAt: dependencies.clock.now(),
    })
    .where('id', '=', id)
    .where('attempt', '=', attempt)
    .where('status', '<>', 'succeeded')
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await reportFailedTransfer(transaction, dependencies, associationId);
  }
}

/**
 * Applies the provider's results to the recorded refunds of a payment whose invoice is locked. An
 * attempt ends as failed, or as succeeded and then returned, so outdated results change nothing.
 */
export async function saveRefundResults(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  paymentId: string,
  providerRefunds: ProviderRefund[],
): Promise<void> {
  const { succeeded = [], failed = [] } = Object.groupBy(providerRefunds, ({ status }) => status);
  for (const refund of await listRefunds(transaction, paymentId)) {
    const success = succeeded.find(({ transferId }) => transferId === refund.id);
    if (success !== undefined && refund.status !== 'succeeded') {
      await transaction
        .updateTable('transfers')
        .set({
          status: 'succeeded',
          providerReference: success.reference,
          completedAt: dependencies.clock.now(),
        })
        .where('id', '=', refund.id)
        .execute();
      await postRefund(transaction, dependencies.clock, refund, 'refund');
    } else if (failed.some(({ reference }) => reference === refund.providerReference)) {
      const recordFailure =
        refund.status === 'succeeded' ? recordReturnedRefund : recordFailedRefund;
      await recordFailure(transaction, dependencies, refund);
    }
  }
}
