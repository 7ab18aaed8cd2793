import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';

export async function fulfilSale(
  _transaction: Transaction,
  _dependencies: Dependencies,
  _invoiceId: string,
): Promise<boolean> {
  return true;
}
