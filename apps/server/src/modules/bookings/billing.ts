import { randomUUID } from 'node:crypto';
import {
  createInvoice,
  getInvoiceForUpdate,
  refundInvoice,
  voidInvoice,
} from '../../core/billing/invoices/invoices.ts';
import { addBillingItems } from '../../core/billing/items/billing-items.ts';
import { cancelBillingItem } from '../../core/billing/items/cancel-billing-item.ts';
import { assertPayeeCanBePaid, getAssociationPayeeId } from '../../core/billing/payees/payees.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { publishChange } from '../../infrastructure/realtime/publish.ts';
import type { Booker, BookingRow } from './bookings.ts';
import { describeSlot } from './translations.ts';

const ITEM_SOURCE = 'booking';

async function invoiceBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  { associationId, householdId, language, today }: Booker,
  booking: BookingRow,
): Promise<BookingRow> {
  const payeeId = await getAssociationPayeeId(transaction, associationId);
  await assertPayeeCanBePaid(transaction, dependencies, payeeId);
  const { id: invoiceId } = await createInvoice(transaction, dependencies, {
    associationId,
    kind: 'booking',
    payeeId,
    householdId,
    buyerMembershipId: null,
    description: booking.resourceName,
    lines: [{ description: describeSlot(booking, language), amountOre: booking.priceOre }],
    dueDate: today,
    expiresAt: booking.holdExpiresAt ?? undefined,
  });
  await transaction
    .updateTable('bookings')
    .set({ invoiceId })
    .where('id', '=', booking.id)
    .execute();
  return { ...booking, invoiceId };
}

/** A subtenant gets no notice, so the price goes on the owner's. */
async function addPriceToNotice(
  transaction: Transaction,
  { associationId, householdId, today }: Booker,
  booking: BookingRow,
): Promise<void> {
  const { sublessorId } = await transaction
    .selectFrom('households')
    .select('sublessorId')
    .where('id', '=', householdId)
    .executeTakeFirstOrThrow();
  await addBillingItems(transaction, [
    {
      id: randomUUID(),
      associationId,
      householdId: sublessorId ?? householdId,
      source: ITEM_SOURCE,
      sourceKey: booking.id,
      account: 'bookings',
      isRecurring: false,
      startMonth: today.slice(0, 7),
      description: describeSlot(booking, 'sv'),
      amountOre: booking.priceOre,
    },
  ]);
  await publishChange(transaction, { staffOfAssociationId: associationId, topic: 'fees' });
}

/** Issues the invoice of a new hold, or puts the price on the monthly notice. */
export async function billBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  booker: Booker,
  booking: BookingRow,
): Promise<BookingRow> {
  if (booking.status === 'held') {
    return invoiceBooking(transaction, dependencies, booker, booking);
  }
  if (booking.isBilledOnNotice) {
    await addPriceToNotice(transaction, booker, booking);
  }
  return booking;
}

type Repayment = Pick<BookingRow, 'repaymentKind' | 'repaidOre'>;

/** Repays up to `maxAmountOre` of a locked booking. Returns the booking's total repayment. */
export async function repayBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  maxAmountOre: number,
): Promise<Repayment> {
  const { associationId, invoiceId, repaymentKind, repaidOre } = booking;
  if (invoiceId !== null) {
    await refundInvoice(transaction, dependencies, invoiceId, maxAmountOre);
    await voidInvoice(transaction, dependencies, invoiceId);
    const { refundedOre } = await getInvoiceForUpdate(transaction, invoiceId);
    return { repaymentKind: refundedOre > 0 ? 'refunded' : null, repaidOre: refundedOre };
  }
  const item = booking.isBilledOnNotice
    ? await cancelBillingItem(transaction, {
        associationId,
        source: ITEM_SOURCE,
        sourceKey: booking.id,
        maxAmountOre,
      })
    : null;
  return item === null
    ? { repaymentKind, repaidOre }
    : { repaymentKind: item.outcome, repaidOre: repaidOre + item.amountOre };
}
