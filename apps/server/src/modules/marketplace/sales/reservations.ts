import { voidInvoice } from '../../../core/billing/invoices/invoices.ts';
import { sendNotifications } from '../../../core/notifications/send-notifications.ts';
import type { Dependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type { MemberActor } from '../../../infrastructure/http/actor.ts';
import { processSequentially } from '../../../infrastructure/jobs/process-sequentially.ts';
import { changeListingStatus } from '../listings/listing-status.ts';
import { createSaleNotification } from '../notifications.ts';
import { getOwnSale, type SaleRow } from './read-sales.ts';
import { getSaleForUpdate, updateSale } from './sale-status.ts';

type ReleasedStatus = 'expired' | 'cancelled';

async function releaseReservation(
  transaction: Transaction,
  dependencies: Dependencies,
  sale: SaleRow,
  status: ReleasedStatus,
): Promise<void> {
  await updateSale(transaction, sale, { status });
  await voidInvoice(transaction, dependencies, sale.invoiceId);
  await changeListingStatus(transaction, sale.listingId, { from: 'reserved', to: 'active' });
  await sendNotifications(transaction, dependencies, [
    createSaleNotification(sale, 'reservationReleased', [sale.buyerMembershipId]),
  ]);
}

/** Skips a sale that has been paid or released since it was read. */
async function releaseUnpaidReservations(
  dependencies: Dependencies,
  reservations: { invoiceId: string }[],
  status: ReleasedStatus,
): Promise<void> {
  await processSequentially(reservations, ({ invoiceId }) =>
    dependencies.database.transaction().execute(async (transaction) => {
      const sale = await getSaleForUpdate(transaction, invoiceId);
      if (sale.status === 'reserved') {
        await releaseReservation(transaction, dependencies, sale, status);
      }
    }),
  );
}

/** Covers every listing unless `listingId` is given. */
export async function releaseExpiredReservations(
  dependencies: Dependencies,
  listingId?: string,
): Promise<void> {
  let query = dependencies.database
    .selectFrom('sales')
    .select('invoiceId')
    .where('status', '=', 'reserved')
    .where('reservedUntil', '<=', dependencies.clock.now());
  if (listingId !== undefined) {
    query = query.where('listingId', '=', listingId);
  }
  await releaseUnpaidReservations(dependencies, await query.execute(), 'expired');
}

export async function cancelListingReservation(
  dependencies: Dependencies,
  listingId: string,
): Promise<void> {
  const reservations = await dependencies.database
    .selectFrom('sales')
    .select('invoiceId')
    .where('status', '=', 'reserved')
    .where('listingId', '=', listingId)
    .execute();
  await releaseUnpaidReservations(dependencies, reservations, 'cancelled');
}

export async function cancelReservation(
  dependencies: Dependencies,
  actor: MemberActor,
  saleId: string,
): Promise<void> {
  const { invoiceId } = await getOwnSale(dependencies.database, actor, saleId);
  await dependencies.database.transaction().execute(async (transaction) => {
    const sale = await getSaleForUpdate(transaction, invoiceId);
    if (sale.status !== 'cancelled' && sale.status !== 'expired') {
      await releaseReservation(transaction, dependencies, sale, 'cancelled');
    }
  });
}
