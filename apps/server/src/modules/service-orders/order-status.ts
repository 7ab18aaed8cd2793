import { ApiError } from '@brf/contract/errors';
import type { ServiceOrderStatus } from '@brf/contract/modules/service-orders';
import type { Updateable } from 'kysely';
import { voidOrRefundInvoice } from '../../core/billing/invoices/invoices.ts';
import { setInvoiceDisputed } from '../../core/billing/invoices/send-reminders.ts';
import type { DatabaseDependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import type { DB, ServiceCancelReason } from '../../infrastructure/database/schema.generated.ts';
import { notifyResident, type ResidentEvent } from './notifications.ts';
import { publishServiceOrderChange, type ServiceOrderRow } from './orders.ts';
import { enqueueSupplierMessage } from './supplier/supplier-messages.ts';

/** A revision keeps an order `quoted`, and a chargeback makes a `paid` one `done` again. */
const NEXT_STATUSES: Record<ServiceOrderStatus, ServiceOrderStatus[]> = {
  requested: ['quoted', 'cancelled'],
  quoted: ['quoted', 'accepted', 'cancelled'],
  accepted: ['done', 'cancelled'],
  done: ['disputed', 'paid', 'cancelled'],
  disputed: ['done', 'paid', 'cancelled'],
  paid: ['done', 'cancelled'],
  cancelled: [],
};

/** A party is not notified of its own action. */
const CANCEL_NOTICES: Record<
  ServiceCancelReason,
  { residentEvent: ResidentEvent | null; notifiesSupplier: boolean }
> = {
  unsent: { residentEvent: null, notifiesSupplier: false },
  resident: { residentEvent: null, notifiesSupplier: true },
  declined: { residentEvent: 'declined', notifiesSupplier: false },
  series_ended: { residentEvent: null, notifiesSupplier: true },
  membership_ended: { residentEvent: null, notifiesSupplier: true },
  module_disabled: { residentEvent: 'moduleDisabled', notifiesSupplier: true },
  unquoted: { residentEvent: 'unquoted', notifiesSupplier: true },
  quote_expired: { residentEvent: 'quoteExpired', notifiesSupplier: true },
  uninvoiced: { residentEvent: 'uninvoiced', notifiesSupplier: true },
  credited: { residentEvent: 'credited', notifiesSupplier: false },
  dispute_unanswered: { residentEvent: 'credited', notifiesSupplier: true },
  refunded: { residentEvent: 'refunded', notifiesSupplier: true },
};

/** The order is locked. */
export async function updateServiceOrder(
  transaction: Transaction,
  order: ServiceOrderRow,
  changes: Updateable<DB['serviceOrders']>,
): Promise<void> {
  const { status } = changes;
  if (status !== undefined && !NEXT_STATUSES[order.status].includes(status)) {
    throw new ApiError('ORDER_TRANSITION_INVALID', { status: order.status });
  }
  await transaction
    .updateTable('serviceOrders')
    .set(status === undefined ? changes : { ...changes, supplierRemindedAt: null })
    .where('id', '=', order.id)
    .execute();
  if (status !== undefined && order.invoiceId !== null) {
    await setInvoiceDisputed(transaction, order.invoiceId, status === 'disputed');
  }
  await publishServiceOrderChange(transaction, order);
}

/** Cancels a locked order, and voids or refunds its invoice. */
export async function cancelLockedOrder(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  order: ServiceOrderRow,
  cancelReason: ServiceCancelReason,
): Promise<void> {
  await updateServiceOrder(transaction, order, { status: 'cancelled', cancelReason });
  if (order.invoiceId !== null) {
    await voidOrRefundInvoice(transaction, dependencies, order.invoiceId);
  }
  const { residentEvent, notifiesSupplier } = CANCEL_NOTICES[cancelReason];
  if (notifiesSupplier) {
    await enqueueSupplierMessage(transaction, dependencies, order, 'cancelled');
  }
  if (residentEvent !== null) {
    await notifyResident(transaction, dependencies, order, residentEvent);
  }
}
