import { formatAmount } from '@brf/contract/values/money';
import type { InvoiceRow } from '../../core/billing/invoices/invoice-events.ts';
import { getInvoiceForUpdate } from '../../core/billing/invoices/invoices.ts';
import { billingTranslations } from '../../core/billing/translations.ts';
import { sendNotifications } from '../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { getSaleForUpdate, refundBuyer } from '../../modules/marketplace/sales/sale-status.ts';
import { publishServiceOrderChange } from '../../modules/service-orders/orders.ts';

/** Cancels an uncompleted sale that has no money left. Otherwise tells the seller of the deduction. */
async function revertSale(
  transaction: Transaction,
  dependencies: Dependencies,
  invoice: InvoiceRow,
  deductedOre: number,
): Promise<void> {
  const sale = await getSaleForUpdate(transaction, invoice.id);
  if (invoice.status === 'refunded' && sale.status !== 'completed') {
    return refundBuyer(transaction, dependencies, sale);
  }
  await sendNotifications(transaction, dependencies, [
    {
      associationId: sale.associationId,
      recipients: { membershipIds: [sale.sellerMembershipId] },
      category: 'payments',
      path: `sales/${sale.id}`,
      getText(language) {
        const texts = billingTranslations[language].externalRefund;
        const body = texts.formatSellerBody(sale.title, formatAmount(deductedOre));
        return { title: texts.sellerTitle, body };
      },
    },
  ]);
}

async function markServiceOrderUnpaid(transaction: Transaction, invoiceId: string): Promise<void> {
  const order = await transaction
    .updateTable('serviceOrders')
    .set({ status: 'done' })
    .where('invoiceId', '=', invoiceId)
    .returning('membershipId')
    .executeTakeFirstOrThrow();
  await publishServiceOrderChange(transaction, order);
}

/**
 * Updates the owning module after an external refund or a chargeback took `deductedOre` from the
 * invoice. A booking or grocery order stays in force.
 */
export async function revertFulfilment(
  transaction: Transaction,
  dependencies: Dependencies,
  invoiceId: string,
  deductedOre: number,
): Promise<void> {
  const invoice = await getInvoiceForUpdate(transaction, invoiceId);
  if (invoice.kind === 'market') {
    await revertSale(transaction, dependencies, invoice, deductedOre);
  } else if (invoice.kind === 'service' && invoice.status === 'open') {
    await markServiceOrderUnpaid(transaction, invoiceId);
  }
}
