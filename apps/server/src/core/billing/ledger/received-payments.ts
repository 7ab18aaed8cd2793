import { getRemainingOre } from '@brf/contract/core/billing';
import type { LedgerAccount } from '@brf/contract/core/ledger';
import { sql } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import type { Clock } from '../../../infrastructure/clock.ts';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import type {
  PaymentMethod,
  ReviewReason,
} from '../../../infrastructure/database/schema.generated.ts';
import { takeAmounts } from '../amounts.ts';
import { saveAllocations, type LedgerPayment } from './allocations.ts';
import { postEntries, type NewJournalEntry } from './journal.ts';
import { settleBalances } from './settle-balances.ts';

export interface NewPayment {
  id: string;
  method: PaymentMethod;
  /** Negative for outgoing money. */
  amountOre: number;
  paidOn: string;
  /** Without a household, what no invoice takes needs review. */
  householdId: string | null;
  /** The invoice that it pays first. */
  invoiceId: string | null;
  bankTransactionId?: string | null;
  originalPaymentId?: string;
  sourcePaymentId?: string;
  sourceInvoiceId?: string | null;
  matchingPaymentId?: string;
  payerName?: string;
  reference?: string;
  reviewReason?: ReviewReason | null;
}

export const moneyAccountsByMethod: Record<PaymentMethod, LedgerAccount> = {
  provider: 'provider_clearing',
  bank: 'bank',
  manual: 'bank',
  opening: 'opening',
};

export function createPaymentEntry({
  id,
  method,
  amountOre,
  paidOn,
  householdId,
  invoiceId,
}: Pick<
  LedgerPayment,
  'id' | 'method' | 'amountOre' | 'paidOn' | 'householdId' | 'invoiceId'
>): NewJournalEntry {
  const outgoingType = method === 'bank' ? 'reversal' : 'repayment';
  return {
    type: amountOre < 0 ? outgoingType : method,
    amountOre,
    date: paidOn ?? undefined,
    paymentId: id,
    invoiceId,
    lines: [
      { account: moneyAccountsByMethod[method], amountOre },
      { account: 'unallocated', amountOre: -amountOre, householdId },
    ],
  };
}

/** Unless `isPosted` is set, the payments count for nothing until the treasurer confirms them. */
export async function insertPayments(
  transaction: Transaction,
  clock: Clock,
  associationId: string,
  payments: NewPayment[],
  { isPosted }: { isPosted: boolean },
): Promise<void> {
  const createdAt = clock.now();
  for (const batch of splitIntoBatches(payments)) {
    await transaction
      .insertInto('payments')
      .values(
        batch.map((payment) => ({
          ...payment,
          associationId,
          isPosted,
          createdAt,
          status: 'succeeded',
          unallocatedOre: payment.amountOre,
        })),
      )
      .execute();
  }
}

/** Allocates each payment to its own invoice, as far as that is open, and the rest to its household. */
export async function allocatePayments(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  payments: NewPayment[],
  { usesPaymentDate }: { usesPaymentDate: boolean },
): Promise<void> {
  const paymentsByInvoiceId = Map.groupBy(
    payments.filter(({ amountOre }) => amountOre > 0),
    ({ invoiceId }) => invoiceId,
  );
  const invoices = await transaction
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', sql<string>`any(${[...paymentsByInvoiceId.keys()]})`)
    .where('status', '=', 'open')
    .execute();
  const allocations = invoices.flatMap((invoice) =>
    takeAmounts(paymentsByInvoiceId.get(invoice.id) ?? [], getRemainingOre(invoice)).map(
      (payment) => ({
        payment,
        invoice,
        amountOre: payment.amountOre,
        date: usesPaymentDate ? payment.paidOn : undefined,
      }),
    ),
  );
  await saveAllocations(transaction, dependencies, allocations);
  await settleBalances(
    transaction,
    dependencies,
    payments.map(({ householdId }) => householdId),
    new Set(usesPaymentDate ? payments.map(({ id }) => id) : []),
  );
}

/** Records and allocates money that did not pass the provider. The caller has locked the ledger. */
export async function recordPayments(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  associationId: string,
  payments: NewPayment[],
): Promise<void> {
  await insertPayments(transaction, dependencies.clock, associationId, payments, {
    isPosted: true,
  });
  await postEntries(
    transaction,
    dependencies.clock,
    associationId,
    payments.map(createPaymentEntry),
  );
  await allocatePayments(transaction, dependencies, payments, { usesPaymentDate: true });
}
