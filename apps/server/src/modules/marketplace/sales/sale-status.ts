import { ApiError } from '@brf/contract/errors';
import {
  getInvoiceForUpdate,
  requestPayout,
  voidOrRefundInvoice,
} from '../../../core/billing/invoices/invoices.ts';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { SaleStatus } from '../../../infrastructure/database/schema.generated.ts';
import { publishChange } from '../../../infrastructure/realtime/publish.ts';
import { changeListingStatus } from '../listings/listing-status.ts';
import { createSaleNotification } from '../notifications.ts';
import type { SaleRow } from './read-sales.ts';

/** `completed` and `refunded` are final, so a sale never has both a payout and a refund. */
const NEXT_STATUSES: Record<SaleStatus, SaleStatus[]> = {
  reserved: ['paid', 'expired', 'cancelled'],
  paid: ['disputed', 'completed', 'refunded'],
  disputed: ['completed', 'refunded'],
  expired: [],
  cancelled: [],
  completed: [],
  refunded: [],
};

/** Locks the invoice, then its sale. The listing is locked last. */
export async function getSaleForUpdate(
  transaction: Transaction,
  invoiceId: string,
): Promise<SaleRow> {
  await getInvoiceForUpdate(transaction, invoiceId);
  return transaction
    .selectFrom('sales')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function updateSale(
  transaction: Transaction,
  sale: SaleRow,
  changes: {
    status: SaleStatus;
    payoutDueAt?: Date;
    problemDescription?: string;
    disputedAt?: Date;
    refundDueAt?: Date;
  },
): Promise<void> {
  if (!NEXT_STATUSES[sale.status].includes(changes.status)) {
    throw new ApiError('SALE_STATUS_CONFLICT', { saleId: sale.id, status: sale.status });
  }
  await transaction.updateTable('sales').set(changes).where('id', '=', sale.id).execute();
  await publishChange(
    transaction,
    { membershipId: sale.buyerMembershipId, topic: 'sales' },
    { membershipId: sale.sellerMembershipId, topic: 'sales' },
  );
  if (sale.status === 'disputed' || changes.status === 'disputed') {
    await publishChange(transaction, { staffOfAssociationId: sale.associationId, topic: 'sales' });
  }
}

/** Completes a locked sale. It is idempotent. */
export async function payOutSeller(
  transaction: Transaction,
  dependencies: Dependencies,
  sale: SaleRow,
): Promise<void> {
  if (sale.status === 'completed') {
    return;
  }
  await updateSale(transaction, sale, { status: 'completed' });
  await requestPayout(transaction, dependencies, sale.invoiceId);
  await sendNotifications(transaction, dependencies, [
    createSaleNotification(sale, 'salePaidOut', [sale.sellerMembershipId, sale.buyerMembershipId]),
  ]);
}

/** Refunds a locked sale in full, and closes the listing until the seller reopens it. It is idempotent. */
export async function refundBuyer(
  transaction: Transaction,
  dependencies: Dependencies,
  sale: SaleRow,
): Promise<void> {
  if (sale.status === 'refunded') {
    return;
  }
  await updateSale(transaction, sale, { status: 'refunded' });
  await voidOrRefundInvoice(transaction, dependencies, sale.invoiceId);
  await changeListingStatus(transaction, sale.listingId, { from: 'sold', to: 'closed' });
  await sendNotifications(transaction, dependencies, [
    createSaleNotification(sale, 'saleRefunded', [sale.sellerMembershipId, sale.buyerMembershipId]),
  ]);
}
