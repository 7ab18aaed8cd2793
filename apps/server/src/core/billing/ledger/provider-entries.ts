import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { takeAmounts } from '../amounts.ts';
import type { InvoiceRow } from '../invoices/invoice-events.ts';
import type { PaymentRow } from '../payments.ts';
import { listAllocations, releaseAllocations, type LedgerPayment } from './allocations.ts';
import { saveCreditNote } from './credit-notes.ts';
import { deriveUnallocatedAmounts } from './derive-balances.ts';
import { postEntries } from './journal.ts';
import { createPaymentEntry } from './received-payments.ts';
import { getDebtorHouseholdId, isAssociationInvoice } from './revenue-entries.ts';
import { settleBalances } from './settle-balances.ts';

/** Posts a succeeded provider payment, if `invoice` is the association's. Returns the payment with its household. */
export async function postProviderPayment(
  transaction: Transaction,
  clock: Clock,
  invoice: InvoiceRow,
  paymentId: string,
): Promise<LedgerPayment> {
  const payment = await transaction
    .updateTable('payments')
    .set({ isPosted: isAssociationInvoice(invoice), householdId: getDebtorHouseholdId(invoice) })
    .where('id', '=', paymentId)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (payment.isPosted) {
    await postEntries(transaction, clock, invoice.associationId, [createPaymentEntry(payment)]);
  }
  return payment;
}

/** Posts a fee that the provider has taken from the association's own account. A negative fee was returned. */
export async function postFee(
  transaction: Transaction,
  clock: Clock,
  { id: paymentId, associationId, invoiceId, isPosted, providerAccountId }: LedgerPayment,
  amountOre: number,
): Promise<void> {
  if (!isPosted || providerAccountId === null || amountOre === 0) {
    return;
  }
  await postEntries(transaction, clock, associationId, [
    {
      type: 'provider_fee',
      amountOre: -amountOre,
      paymentId,
      invoiceId,
      lines: [
        { account: 'payment_costs', amountOre },
        { account: 'provider_clearing', amountOre: -amountOre },
      ],
    },
  ]);
}

/** Posts money that has left the provider for the payer, or has come back. A purchase posts nothing. */
export async function postRefund(
  transaction: Transaction,
  clock: Clock,
  refund: { paymentId: string; amountOre: number },
  type: 'refund' | 'chargeback' | 'returned_refund' | 'returned_chargeback',
): Promise<void> {
  const {
    id: paymentId,
    associationId,
    invoiceId,
    householdId,
    isPosted,
  } = await transaction
    .selectFrom('payments')
    .selectAll()
    .where('id', '=', refund.paymentId)
    .executeTakeFirstOrThrow();
  const amountOre =
    type === 'refund' || type === 'chargeback' ? -refund.amountOre : refund.amountOre;
  if (isPosted) {
    await postEntries(transaction, clock, associationId, [
      {
        type,
        amountOre,
        paymentId,
        invoiceId,
        lines: [
          { account: 'provider_clearing', amountOre },
          { account: 'unallocated', amountOre: -amountOre, householdId },
        ],
      },
    ]);
  }
}

/**
 * Covers the stored refunds of `payment`: from its unallocated part, then from its invoice, and then from its household.
 * The invoice's part is credited, or owed again if `reopensInvoice` is set.
 */
export async function coverRefunds(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  payment: PaymentRow,
  { reopensInvoice }: { reopensInvoice: boolean },
): Promise<void> {
  await deriveUnallocatedAmounts(transaction, [payment.id]);
  const { unallocatedOre, householdId } = await transaction
    .selectFrom('payments')
    .select(['unallocatedOre', 'householdId'])
    .where('id', '=', payment.id)
    .executeTakeFirstOrThrow();
  const allocations = await listAllocations(transaction, 'payments.id', payment.id);
  const [allocation] = takeAmounts(
    allocations.filter(({ invoice }) => invoice.id === payment.invoiceId),
    -unallocatedOre,
  );
  if (allocation !== undefined) {
    if (!reopensInvoice) {
      await saveCreditNote(transaction, dependencies.clock, allocation.invoice, {
        kind: 'refund',
        amountOre: allocation.amountOre,
        reason: '',
      });
    }
    await releaseAllocations(
      transaction,
      dependencies,
      [allocation],
      reopensInvoice ? 'payment' : 'refund',
    );
  }
  await settleBalances(transaction, dependencies, [householdId]);
}
