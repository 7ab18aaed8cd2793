import type { InvoiceRow } from '../../core/billing/invoice-events.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';

/**
 * Lets the owning module deliver what `invoice` is for, in the transaction that then marks it paid.
 * Returns false if the module no longer can, in which case the payment is refunded.
 */
export async function fulfilInvoice(
  _transaction: Transaction,
  _dependencies: Dependencies,
  invoice: InvoiceRow,
): Promise<boolean> {
  switch (invoice.kind) {
    case 'fee':
    case 'gym':
    case 'booking':
    case 'market':
    case 'service':
    case 'grocery':
      return true;
  }
}
