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

/**
 * Applies the provider's results to the recorded refunds of a payment whose invoice is locked. The
 * only transitions are to succeeded and then to returned, so outdated results change nothing.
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
      await recordReturnedRefund(transaction, dependencies, refund);
    }
  }
}
