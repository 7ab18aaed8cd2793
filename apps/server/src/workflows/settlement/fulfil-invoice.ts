import type { InvoiceRow } from '../../core/billing/invoices/invoice-events.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { confirmPaidBooking } from '../../modules/bookings/holds.ts';
import { fulfilGroceryOrder } from '../../modules/groceries/fulfil-grocery-order.ts';
import { fulfilSale } from '../../modules/marketplace/sales/fulfil-sale.ts';
import { fulfilServiceOrder } from '../../modules/service-orders/fulfil-service-order.ts';

/**
 * Lets the owning module deliver what `invoice` is for, in the transaction that then marks it paid.
 * Returns false if the module no longer can, in which case the payment is refunded.
 */
export async function fulfilInvoice(
  transaction: Transaction,
  dependencies: Dependencies,
  invoice: InvoiceRow,
): Promise<boolean> {
  switch (invoice.kind) {
    case 'booking':
      return confirmPaidBooking(transaction, invoice.id);
    case 'market':
      return fulfilSale(transaction, dependencies, invoice.id);
    case 'service':
      return fulfilServiceOrder(transaction, invoice.id);
    case 'grocery':
      return fulfilGroceryOrder(transaction, dependencies, invoice.id);
    case 'fee':
    case 'gym':
      return true;
  }
}
