import type { Fulfilment } from '../../../core/billing/invoices/fulfilment.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { cancelLockedOrder, updateServiceOrder } from '../order-status.ts';
import { selectServiceOrders, type ServiceOrderRow } from '../orders.ts';
import { enqueueSupplierMessage } from '../supplier/supplier-messages.ts';

function findInvoicedOrder(
  transaction: Transaction,
  invoiceId: string,
): Promise<ServiceOrderRow | undefined> {
  return selectServiceOrders(transaction).where('invoiceId', '=', invoiceId).executeTakeFirst();
}

export const serviceOrderFulfilment: Fulfilment = {
  // A cancellation voids the invoice, so an open one always accepts the payment.
  async fulfilInvoice(transaction, dependencies, invoiceId) {
    const order = await findInvoicedOrder(transaction, invoiceId);
    if (order?.status === 'done' || order?.status === 'disputed') {
      await updateServiceOrder(transaction, order, { status: 'paid' });
      await enqueueSupplierMessage(transaction, dependencies, order, 'paid');
    }
    return true;
  },
  async revertFulfilment(transaction, dependencies, invoice) {
    const order = await findInvoicedOrder(transaction, invoice.id);
    if (order?.status !== 'paid') {
      return;
    }
    if (invoice.status === 'open') {
      await updateServiceOrder(transaction, order, { status: 'done' });
      await enqueueSupplierMessage(transaction, dependencies, order, 'done', 'chargedBack');
    } else if (invoice.status === 'refunded') {
      await cancelLockedOrder(transaction, dependencies, order, 'refunded');
    }
  },
};
