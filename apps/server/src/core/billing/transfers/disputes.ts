import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type { ProviderDispute } from '../../../integrations/payment-provider/payment-provider.ts';
import type { InvoiceRow } from '../invoices/invoice-events.ts';
import { postFee } from '../ledger/provider-entries.ts';
import { notifyPayeeJob } from '../payees/payee-notices.ts';
import type { PaymentRow } from '../payments.ts';

const STATUS_ORDER: ProviderDispute['status'][] = ['open', 'lost', 'won'];

/**
 * Stores the status and the fee of a dispute of `payment`, whose invoice is locked. A status only
 * advances, so an outdated result changes nothing.
 */
export async function saveDispute(
  transaction: Transaction,
  { clock, jobQueue }: DatabaseDependencies,
  invoice: InvoiceRow,
  payment: PaymentRow,
  { reference, status, amountOre, withdrawnOre, feeOre }: ProviderDispute,
): Promise<void> {
  const stored = await transaction
    .selectFrom('paymentDisputes')
    .select(['status', 'feeOre'])
    .where('providerReference', '=', reference)
    .executeTakeFirst();
  if (stored !== undefined && STATUS_ORDER.indexOf(status) < STATUS_ORDER.indexOf(stored.status)) {
    return;
  }
  const result = { status, withdrawnOre, feeOre };
  await transaction
    .insertInto('paymentDisputes')
    .values({
      ...result,
      providerReference: reference,
      associationId: payment.associationId,
      paymentId: payment.id,
    })
    .onConflict((conflict) => conflict.column('providerReference').doUpdateSet(result))
    .execute();
  await postFee(transaction, clock, payment, feeOre - (stored?.feeOre ?? 0));
  if (stored === undefined && status === 'open') {
    await jobQueue.enqueueJob(transaction, notifyPayeeJob, {
      type: 'disputeOpened',
      payeeId: invoice.payeeId,
      invoiceId: invoice.id,
      amountOre,
    });
  }
}

/** Returns what the payment's lost disputes have taken, or null if it has no dispute. */
export async function findChargedBackOre(
  database: Database,
  paymentId: string,
): Promise<number | null> {
  const disputes = await database
    .selectFrom('paymentDisputes')
    .select(['status', 'withdrawnOre'])
    .where('paymentId', '=', paymentId)
    .execute();
  if (disputes.length === 0) {
    return null;
  }
  return disputes
    .filter(({ status }) => status === 'lost')
    .reduce((totalOre, { withdrawnOre }) => totalOre + withdrawnOre, 0);
}
