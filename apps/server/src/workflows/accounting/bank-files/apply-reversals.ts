import { addDays } from '@brf/contract/values/dates';
import { announceCorrection } from '../../../core/billing/ledger/balance-notifications.ts';
import { withdrawPayment } from '../../../core/billing/ledger/correct-payments.ts';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { matchReviewItems } from '../read-payments.ts';
import { haveSamePayer } from './match-reports.ts';

/** A reversal is matched with a payment of at most this age. */
const MAX_REVERSAL_DAYS = 60;

/** Withdraws the payment that each open reversal refers to. One without a match stays on the review list. */
export async function applyReversals(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
): Promise<void> {
  const reversals = await transaction
    .selectFrom('payments')
    .innerJoin('bankTransactions', 'bankTransactions.id', 'payments.bankTransactionId')
    .selectAll('bankTransactions')
    .select('payments.id as reversalId')
    .where('payments.associationId', '=', associationId)
    .where(matchReviewItems())
    .where('bankTransactions.amountOre', '<', 0)
    .whereRef('unallocatedOre', '=', 'bankTransactions.amountOre')
    .orderBy('bookedOn')
    .execute();

  for (const { reversalId, ...reversal } of reversals) {
    const candidates = await transaction
      .selectFrom('bankTransactions')
      .selectAll()
      .where('associationId', '=', associationId)
      .where('bookedOn', '<=', reversal.bookedOn)
      .where('bookedOn', '>=', addDays(reversal.bookedOn, -MAX_REVERSAL_DAYS))
      .where('amountOre', '=', -reversal.amountOre)
      .where('isReplaced', '=', false)
      .where('isReversed', '=', false)
      .orderBy('bookedOn', 'desc')
      .execute();
    const original = candidates.find((candidate) => haveSamePayer(candidate, reversal));
    if (original === undefined) {
      continue;
    }
    await transaction
      .updateTable('bankTransactions')
      .set({ isReversed: true })
      .where('id', '=', original.id)
      .execute();
    const payments = await transaction
      .selectFrom('payments')
      .select('id')
      .where('bankTransactionId', '=', original.id)
      .execute();
    for (const { id } of payments) {
      const householdIds = await withdrawPayment(transaction, dependencies, id, { reversalId });
      await announceCorrection(
        transaction,
        dependencies,
        associationId,
        householdIds,
        'reversal_match',
      );
    }
  }
}
