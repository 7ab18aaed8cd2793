import type { LedgerAccount } from '@brf/contract/core/ledger';
import { sql } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { sumAmounts, takeAmounts } from '../../core/billing/amounts.ts';
import { getInvoiceForUpdate } from '../../core/billing/invoices/invoices.ts';
import { isItemDue, markItemsBilled } from '../../core/billing/items/billing-items.ts';
import { announceCorrection } from '../../core/billing/ledger/balance-notifications.ts';
import { creditInvoice, getCreditableOre } from '../../core/billing/ledger/credit-notes.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Transaction } from '../../infrastructure/database/database.ts';
import { getNextMonth } from './fee-schedule.ts';

async function listCreditableInvoices(
  transaction: Transaction,
  { householdId, account }: { householdId: string; account: LedgerAccount },
): Promise<{ id: string; amountOre: number }[]> {
  const invoices = await transaction
    .selectFrom('invoices')
    .selectAll()
    .where('householdId', '=', householdId)
    .where('kind', '=', 'fee')
    .orderBy(
      sql`exists (select from invoice_lines where invoice_id = invoices.id and account = ${account})`,
      'desc',
    )
    .orderBy('invoiceNumber', 'desc')
    .execute();
  return invoices.map((invoice) => ({ id: invoice.id, amountOre: getCreditableOre(invoice) }));
}

/**
 * Reduces issued invoices by the negative items that no notice takes: those of a household that has
 * moved out, and those that exceeded the new notices of `invoicedHouseholdIds`.
 */
export async function creditRemainingItems(
  transaction: Transaction,
  dependencies: Dependencies,
  { associationId, today }: AssociationDay,
  invoicedHouseholdIds: string[],
): Promise<void> {
  const items = await transaction
    .selectFrom('billingItems')
    .innerJoin('households', 'households.id', 'billingItems.householdId')
    .select(['billingItems.id', 'householdId', 'account', 'description', 'amountOre'])
    .where('billingItems.associationId', '=', associationId)
    .where((builder) =>
      builder('endsOn', '<=', today).or(
        'householdId',
        '=',
        sql<string>`any(${invoicedHouseholdIds})`,
      ),
    )
    .where('isRecurring', '=', false)
    .where('amountOre', '<', 0)
    .where(isItemDue(getNextMonth(today)))
    .execute();

  for (const item of items) {
    const credits = takeAmounts(await listCreditableInvoices(transaction, item), -item.amountOre);
    const [firstCredit] = credits;
    // An item that exceeds everything invoiced waits for an invoice that is large enough.
    if (firstCredit === undefined || sumAmounts(credits) < -item.amountOre) {
      continue;
    }
    for (const { id, amountOre } of credits) {
      await creditInvoice(transaction, dependencies, await getInvoiceForUpdate(transaction, id), {
        kind: 'credit',
        amountOre,
        account: item.account,
        reason: item.description,
      });
    }
    await markItemsBilled(transaction, [{ id: firstCredit.id, itemIds: [item.id] }]);
    await announceCorrection(
      transaction,
      dependencies,
      associationId,
      [item.householdId],
      'credit',
    );
  }
}
