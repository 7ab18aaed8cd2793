import { saleLink } from '@brf/contract/modules/marketplace/sales';
import { formatAmount } from '@brf/contract/values/money';
import type { InvoiceRow } from '../../../core/billing/invoices/invoice-events.ts';
import { billingTranslations } from '../../../core/billing/translations.ts';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { changeListingStatus } from '../listings/listing-status.ts';
import { createSaleNotification } from '../notifications.ts';
import { getSaleForUpdate, refundBuyer, updateSale } from './sale-status.ts';

const AUTOMATIC_PAYOUT_DELAY_MS = 14 * DAY_MS;

/** Called by settlement, which has locked the invoice. Returns false if the reservation has ended or the listing has been removed. */
export async function fulfilSale(
  transaction: Transaction,
  dependencies: Dependencies,
  invoiceId: string,
): Promise<boolean> {
  const now = dependencies.clock.now();
  const sale = await getSaleForUpdate(transaction, invoiceId);
  if (sale.status !== 'reserved' || sale.reservedUntil <= now) {
    return false;
  }
  const isSold = await changeListingStatus(transaction, sale.listingId, {
    from: 'reserved',
    to: 'sold',
  });
  if (!isSold) {
    return false;
  }

  const payoutDueAt = addMilliseconds(now, AUTOMATIC_PAYOUT_DELAY_MS);
  await updateSale(transaction, sale, { status: 'paid', payoutDueAt });
  await sendNotifications(transaction, dependencies, [
    createSaleNotification(sale, 'itemSold', [sale.sellerMembershipId]),
    createSaleNotification(sale, 'itemBought', [sale.buyerMembershipId]),
  ]);
  return true;
}

/** Cancels an uncompleted sale whose invoice is fully refunded. Otherwise notifies the seller of the deduction. */
export async function revertSale(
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
      recipients: { partyMembershipIds: [sale.sellerMembershipId] },
      category: 'payments',
      path: saleLink.buildPath({ saleId: sale.id }),
      getText(language) {
        const texts = billingTranslations[language].externalRefund;
        const body = texts.formatSellerBody(sale.title, formatAmount(deductedOre));
        return { title: texts.sellerTitle, body };
      },
    },
  ]);
}
