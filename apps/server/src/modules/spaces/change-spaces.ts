import type { AssociationDay } from '../../core/associations/local-date.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { advanceOffers } from './advance-offers.ts';

/**
 * Runs `applyChange` as the association's only change of spaces, queues and offers, and then makes
 * the offers that have become possible. The lock is the ledger's, because a contract has billing items.
 */
export function changeSpaces<Result>(
  dependencies: Dependencies,
  day: AssociationDay,
  applyChange: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockLedger(transaction, day.associationId);
    const result = await applyChange(transaction);
    await advanceOffers(transaction, dependencies, day);
    return result;
  });
}
