import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { getInvoiceForUpdate } from '../../core/billing/invoices/invoices.ts';
import { issueAssociationInvoices } from '../../core/billing/invoices/issue-invoices.ts';
import { creditInvoice, getCreditableOre } from '../../core/billing/ledger/credit-notes.ts';
import type { EndedHousehold } from '../../core/households/household-succession.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { listFeeDrafts } from './fee-drafts.ts';
import { lockFeeSchedule } from './fee-schedule.ts';

/** The household's monthly fees for months that start on or after `firstDate`. */
export function selectLaterFees(
  database: Database,
  householdId: string,
  firstDate: string,
): SelectQueryBuilder<DB, 'invoices', Selectable<DB['invoices']>> {
  return database
    .selectFrom('invoices')
    .selectAll()
    .where('householdId', '=', householdId)
    .where('kind', '=', 'fee')
    .where('isRecurring', '=', true)
    .where('status', 'in', ['open', 'paid'])
    .where(sql`(month || '-01')::date`, '>=', firstDate);
}

/** Voids the fees and issues them to the successor. What the household has paid becomes its credit. */
export async function reissueLaterFees(
  transaction: Transaction,
  dependencies: Dependencies,
  household: EndedHousehold,
  /** If given, only the months that start before it. */
  endDate?: string,
): Promise<void> {
  const { id, associationId, successorId, endsOn } = household;
  await lockFeeSchedule(transaction, household);
  const invoices = await selectLaterFees(transaction, id, endsOn)
    .$if(endDate !== undefined, (query) => query.where(sql`(month || '-01')::date`, '<', endDate))
    .orderBy('month')

    .execute();
  for (const { id: invoiceId, month } of invoices) {
    // Credit from an earlier month can have changed the invoice.
    const invoice = await getInvoiceForUpdate(transaction, invoiceId);
    await creditInvoice(transaction, dependencies, invoice, {
      kind: 'void',
      amountOre: getCreditableOre(invoice),
      reason: '',
    });
    const drafts = await listFeeDrafts(transaction, associationId, month);
    await issueAssociationInvoices(
      transaction,
      dependencies,
      associationId,
      drafts.filter(({ householdId }) => householdId === successorId),
    );
  }
}
