import { getRemainingOre } from '@brf/contract/core/billing';
import { sql } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { takeAmounts } from '../amounts.ts';
import {
  listAllocations,
  releaseAllocations,
  saveAdjustments,
  saveAllocations,
  type Adjustment,
  type Allocation,
  type LedgerPayment,
} from './allocations.ts';
import { getDebtorHouseholdId } from './revenue-entries.ts';

function listUnallocatedPayments(
  transaction: Transaction,
  householdIds: (string | null)[],
): Promise<LedgerPayment[]> {
  return transaction
    .selectFrom('payments')
    .selectAll()
    .where('householdId', '=', sql<string>`any(${householdIds})`)
    .where('isPosted', '=', true)
    .where('unallocatedOre', '<>', 0)
    .orderBy('paidOn')
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** If a household's outgoing money exceeds its credit, releases allocations: the related ones, then the latest. */
async function reopenInvoices(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  householdId: string,
  payments: LedgerPayment[],
): Promise<void> {
  const deficitOre = -payments.reduce(
    (totalOre, { unallocatedOre }) => totalOre + unallocatedOre,
    0,
  );
  const isRelated = ({ payment, invoice }: Allocation): boolean =>
    payments.some(
      ({ id, invoiceId, unallocatedOre }) =>
        unallocatedOre < 0 && (id === payment.id || invoiceId === invoice.id),
    );
  const allocations = (
    await listAllocations(transaction, 'payments.householdId', householdId)
  ).toSorted((first, second) => Number(isRelated(second)) - Number(isRelated(first)));
  await releaseAllocations(transaction, dependencies, takeAmounts(allocations, deficitOre));
}

/** Takes up to `maxAmountOre` from the credit of `payments`, and reduces their `unallocatedOre`. */
function takeCredit(
  payments: LedgerPayment[],
  maxAmountOre: number,
): { payment: LedgerPayment; amountOre: number }[] {
  const credits = payments
    .filter(({ unallocatedOre }) => unallocatedOre > 0)
    .map((payment) => ({ payment, amountOre: payment.unallocatedOre }));
  const parts = takeAmounts(credits, maxAmountOre);
  for (const { payment, amountOre } of parts) {
    payment.unallocatedOre -= amountOre;
  }
  return parts;
}

/**
 * Applies each household's credit to its outgoing money, and then to its open invoices, the oldest first.
 * Allocations of `newPaymentIds` get the payment's date.
 */
export async function settleBalances(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  householdIds: (string | null)[],
  newPaymentIds = new Set<string>(),
): Promise<void> {
  let payments = await listUnallocatedPayments(transaction, householdIds);
  const associationId = payments[0]?.associationId;
  if (associationId === undefined) {
    return;
  }
  const isOutgoing = ({ unallocatedOre }: LedgerPayment): boolean => unallocatedOre < 0;
  if (payments.some(isOutgoing)) {
    for (const [householdId, householdPayments] of Map.groupBy(
      payments,
      (payment) => payment.householdId,
    )) {
      if (householdId !== null && householdPayments.some(isOutgoing)) {
        await reopenInvoices(transaction, dependencies, householdId, householdPayments);
      }
    }
    payments = await listUnallocatedPayments(transaction, householdIds);
  }
  const paymentsByHouseholdId = Map.groupBy(payments, ({ householdId }) => householdId);
  const invoices = await transaction
    .selectFrom('invoices')
    .selectAll()
    .where('householdId', '=', sql<string>`any(${[...paymentsByHouseholdId.keys()]})`)
    .where('status', '=', 'open')
    .orderBy('dueDate')
    .orderBy('invoiceNumber')
    .execute();

  const offsets = payments.filter(isOutgoing).flatMap(({ id, householdId, unallocatedOre }) =>
    takeCredit(paymentsByHouseholdId.get(householdId) ?? [], -unallocatedOre).flatMap(
      ({ payment, amountOre }): Adjustment[] => [
        { paymentId: payment.id, kind: 'offset', amountOre },
        { paymentId: id, kind: 'offset', amountOre: -amountOre },
      ],
    ),
  );
  const allocations = invoices.flatMap((invoice) =>
    takeCredit(
      paymentsByHouseholdId.get(getDebtorHouseholdId(invoice)) ?? [],
      getRemainingOre(invoice),
    ).map(({ payment, amountOre }) => ({
      payment,
      invoice,
      amountOre,
      date: newPaymentIds.has(payment.id) ? (payment.paidOn ?? undefined) : undefined,
    })),
  );
  await saveAdjustments(transaction, associationId, offsets);
  await saveAllocations(transaction, dependencies, allocations);
}
