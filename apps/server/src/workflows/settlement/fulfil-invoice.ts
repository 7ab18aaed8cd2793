import type { InvoiceRow } from '../../core/billing/invoice-events.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { confirmPaidBooking } from '../../modules/bookings/holds.ts';

/**
 * Lets the owning module deliver what `invoice` is for, in the transaction that then marks it paid.
 * Returns false if the module no longer can, in which case the payment is refunded.
 */
export async function fulfilInvoice(
  transaction: Transaction,
  _dependencies: Dependencies,
  invoice: InvoiceRow,
): Promise<boolean> {
  switch (invoice.kind) {
    case 'booking':
      return confirmPaidBooking(transaction, invoice.id);
    case 'fee':
    case 'gym':
    case 'market':
    case 'service':
    case 'grocery':
      return true;
  }
}
