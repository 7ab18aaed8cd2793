import { AsyncLocalStorage } from 'node:async_hooks';
import type { DatabaseConnection } from 'kysely';

type TransactionGuard = (connection: DatabaseConnection) => Promise<void>;

const guardStorage = new AsyncLocalStorage<TransactionGuard>();

/** `guard` runs first in every transaction that `operation` starts. If it throws, the transaction fails. */
export function runWithTransactionGuard<Result>(
  guard: TransactionGuard,
  operation: () => Result,
): Result {
  return guardStorage.run(guard, operation);
}

export function getTransactionGuard(): TransactionGuard | undefined {
  return guardStorage.getStore();
}
