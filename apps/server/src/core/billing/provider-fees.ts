import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { postFee } from './ledger/provider-entries.ts';

/** Has no effect if the fee is stored. The caller has locked the invoice. */
export async function recordPaymentFee(
  transaction: Transaction,
  clock: Clock,
  paymentId: string,
  feeOre: number,
): Promise<void> {
  const payment = await transaction
    .updateTable('payments')
    .set({ feeOre })
    .where('id', '=', paymentId)
    .where('feeOre', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (payment !== undefined) {
    await postFee(transaction, clock, payment, feeOre);
  }
}
