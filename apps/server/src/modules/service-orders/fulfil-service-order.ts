import type { Fulfilment } from '../../core/billing/invoices/fulfilment.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishServiceOrderChange } from './orders.ts';

async function setInvoicedOrderStatus(
  transaction: Transaction,
  invoiceId: string,
  status: 'done' | 'paid',
): Promise<void> {
  const order = await transaction
    .updateTable('serviceOrders')
    .set({ status })
    .where('invoiceId', '=', invoiceId)
    .returning('membershipId')
    .executeTakeFirst();
  if (order !== undefined) {
    await publishServiceOrderChange(transaction, order);
  }
}

export const serviceOrderFulfilment: Fulfilment = {
  // An invoiced order cannot be cancelled, so it always accepts the payment.
  async fulfilInvoice(transaction, _dependencies, invoiceId) {
    await setInvoicedOrderStatus(transaction, invoiceId, 'paid');
    return true;
  },
  async revertFulfilment(transaction, _dependencies, invoice) {
    if (invoice.status === 'open') {
      await setInvoicedOrderStatus(transaction, invoice.id, 'done');
    }
  },
};
