import { estimatePaymentFeeOre, getNetOre, type Proceeds } from '@brf/contract/core/billing';
import type { Database } from '../../infrastructure/database/database.ts';
import { listAcceptedProviderPayments } from './payments.ts';
import { getRefundableOre } from './transfers/transfers.ts';

/** Returns the payee's net amount after refunds and the fee, or null if nothing is paid or all is refunded. */
export async function findProceeds(
  database: Database,
  invoiceId: string,
): Promise<Proceeds | null> {
  const [payment] = await listAcceptedProviderPayments(database, invoiceId);
  const retainedOre = payment === undefined ? 0 : await getRefundableOre(database, payment);
  if (payment === undefined || retainedOre === 0) {
    return null;
  }
  const feeOre = payment.feeOre ?? estimatePaymentFeeOre(payment.amountOre);
  return { feeOre, netOre: getNetOre(retainedOre, feeOre), isEstimate: payment.feeOre === null };
}
