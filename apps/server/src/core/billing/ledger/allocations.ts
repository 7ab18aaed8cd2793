import { sql, type Selectable } from 'kysely';
import type { DatabaseDependencies } from '../../../dependencies.ts';
import { splitIntoBatches } from '../../../infrastructure/database/batches.ts';
import type { Database, Transaction } from '../../../infrastructure/database/database.ts';
import type {
  AdjustmentKind,
  AllocationKind,
  DB,
} from '../../../infrastructure/database/schema.generated.ts';
import type { InvoiceRow } from '../invoices/invoice-events.ts';
import { cancelPendingPayments } from '../payments.ts';
import { deriveInvoiceBalances, deriveUnallocatedAmounts } from './derive-balances.ts';
import { postEntries, type NewJournalEntry } from './journal.ts';
import { getDebtorHouseholdId, isAssociationInvoice } from './revenue-entries.ts';

export type LedgerPayment = Selectable<DB['payments']>;

export interface Allocation {
  payment: Pick<LedgerPayment, 'id' | 'householdId'>;
  invoice: InvoiceRow;
  amountOre: number;
  /** The default is today. */
  date?: string;
}

/** The allocations are in one association. A negative amount releases an earlier allocation. */
export async function saveAllocations(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  allocations: Allocation[],
  kind: AllocationKind = 'payment',
): Promise<void> {
  const associationId = allocations[0]?.invoice.associationId;
  if (associationId === undefined) {
    return;
  }
  const createdAt = dependencies.clock.now();
  for (const batch of splitIntoBatches(allocations)) {
    await transaction
      .insertInto('paymentAllocations')
      .values(
        batch.map(({ payment, invoice, amountOre }) => ({
          associationId,
          paymentId: payment.id,
          invoiceId: invoice.id,
          kind,
          amountOre,
          createdAt,
        })),
      )
      .execute();
  }
  const entries = allocations
    .filter(({ invoice }) => isAssociationInvoice(invoice))
    .map(({ payment, invoice, amountOre, date }): NewJournalEntry => ({
      type: 'allocation',
      amountOre,
      date,
      notBefore: invoice.createdAt,
      invoiceId: invoice.id,
      paymentId: payment.id,
      lines: [
        { account: 'unallocated', amountOre, householdId: payment.householdId },
        {
          account: 'receivables',
          amountOre: -amountOre,
          householdId: getDebtorHouseholdId(invoice),
        },
      ],
    }));
  await postEntries(transaction, dependencies.clock, associationId, entries);

  const invoiceIds = allocations.map(({ invoice }) => invoice.id);
  await deriveInvoiceBalances(transaction, invoiceIds);
  await deriveUnallocatedAmounts(
    transaction,
    allocations.map(({ payment }) => payment.id),
  );
  await cancelPendingPayments(transaction, dependencies, invoiceIds);
}

/** Returns the amounts of `allocations` to their payments. */
export async function releaseAllocations(
  transaction: Transaction,
  dependencies: DatabaseDependencies,
  allocations: Allocation[],
  kind: AllocationKind = 'payment',
): Promise<void> {
  await saveAllocations(
    transaction,
    dependencies,
    allocations.map((allocation) => ({ ...allocation, amountOre: -allocation.amountOre })),
    kind,
  );
}

/** Returns the net amount between each payment and invoice, the latest first. */
export async function listAllocations(
  database: Database,
  column: 'payments.id' | 'payments.householdId' | 'invoices.id',
  id: string,
): Promise<Allocation[]> {
  const netOre = sql<number>`sum(payment_allocations.amount_ore)`;
  const rows = await database
    .selectFrom('paymentAllocations')
    .innerJoin('payments', 'payments.id', 'paymentAllocations.paymentId')
    .innerJoin('invoices', 'invoices.id', 'paymentAllocations.invoiceId')
    .selectAll('invoices')
    .select([
      'payments.id as paymentId',
      'payments.householdId as payerHouseholdId',
      netOre.as('allocatedOre'),
    ])
    .where(column, '=', id)
    .groupBy(['payments.id', 'invoices.id'])
    .having(netOre, '>', 0)
    .orderBy(sql`max(payment_allocations.id)`, 'desc')
    .execute();
  return rows.map(({ paymentId, payerHouseholdId, allocatedOre, ...invoice }) => ({
    payment: { id: paymentId, householdId: payerHouseholdId },
    invoice,
    amountOre: allocatedOre,
  }));
}

export interface Adjustment {
  paymentId: string;
  kind: AdjustmentKind;
  amountOre: number;
}

/** Takes signed amounts from payments. The caller posts the journal entry. */
export async function saveAdjustments(
  transaction: Transaction,
  associationId: string,
  adjustments: Adjustment[],
): Promise<void> {
  for (const batch of splitIntoBatches(adjustments)) {
    await transaction
      .insertInto('paymentAdjustments')
      .values(batch.map((adjustment) => ({ ...adjustment, associationId })))
      .execute();
    await deriveUnallocatedAmounts(
      transaction,
      batch.map(({ paymentId }) => paymentId),
    );
  }
}
