import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import { voidInvoice } from '../../core/billing/invoices/invoices.ts';
import { issueAssociationInvoices } from '../../core/billing/invoices/issue-invoices.ts';
import { addInvoiceToReview } from '../../core/billing/review-items.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { listFeeDrafts } from './fee-drafts.ts';
import { lockFeeSchedule, type FeeContext } from './fee-schedule.ts';

interface FeeTransfer extends FeeContext {
  fromHouseholdId: string;
  toHouseholdId: string;
  firstDate: string;
}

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

/** Voids and reissues the open fees. What has been paid goes to the treasurer's review list. */
export async function transferFees(
  transaction: Transaction,
  dependencies: Dependencies,
  transfer: FeeTransfer,
): Promise<void> {
  const { associationId, today, fromHouseholdId, toHouseholdId, firstDate } = transfer;
  await lockFeeSchedule(transaction, transfer);
  const invoices = await selectLaterFees(transaction, fromHouseholdId, firstDate)
    .orderBy('month')
    .forNoKeyUpdate()
    .execute();
  for (const invoice of invoices) {
    await addInvoiceToReview(transaction, invoice, 'household_moved', today);
    if (invoice.status === 'open') {
      await voidInvoice(transaction, dependencies, invoice.id);
      const drafts = await listFeeDrafts(transaction, associationId, invoice.month);
      await issueAssociationInvoices(
        transaction,
        dependencies,
        associationId,
        drafts.filter(({ householdId }) => householdId === toHouseholdId),
      );
    }
  }
}
