import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { AssociationDay } from '../../core/associations/local-date.ts';
import { sumAmounts } from '../../core/billing/amounts.ts';
import { getInvoiceForUpdate } from '../../core/billing/invoices/invoices.ts';
import { issueAssociationInvoices } from '../../core/billing/invoices/issue-invoices.ts';
import { announceCorrection } from '../../core/billing/ledger/balance-notifications.ts';
import {
  creditInvoice,
  getCreditableOre,
  listRemainingRevenue,
} from '../../core/billing/ledger/credit-notes.ts';
import { lockLedger } from '../../core/billing/ledger/journal.ts';
import type { EndedHousehold } from '../../core/households/household-succession.ts';
import { isOccupyingOn } from '../../core/households/occupancy.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Database, Transaction } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import { getFeeDueDate } from './fee-drafts.ts';
import { feesTranslations } from './translations.ts';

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

/** Credits each invoiced fee from `firstDate` to a household that no longer has the apartment on the 1st, and bills it to the one that has. */
export async function transferMonthlyFees(
  transaction: Transaction,
  dependencies: Dependencies,
  context: AssociationDay,
  householdId: string,
  firstDate: string,
): Promise<void> {
  const { associationId, today } = context;
  await lockLedger(transaction, associationId);
  const fees = await selectLaterFees(transaction, householdId, firstDate)
    .select((builder) => [
      builder
        .selectFrom('invoiceLines')
        .select('amountOre')
        .whereRef('invoiceId', '=', 'invoices.id')
        .where('account', '=', 'fees')
        .limit(1)
        .as('feeOre'),
      builder
        .selectFrom('households')
        .select('households.id')
        .where(
          'apartmentId',
          '=',
          transaction.selectFrom('households').select('apartmentId').where('id', '=', householdId),
        )
        .where(isOccupyingOn(sql<string>`(month || '-01')::date`))
        .as('occupantId'),
    ])
    .orderBy('month')
    .execute();

  for (const { id, month, description, feeOre, occupantId } of fees) {
    // Credit from an earlier month can have changed the invoice.
    const invoice = await getInvoiceForUpdate(transaction, id);
    const revenue = await listRemainingRevenue(transaction, id);
    const amountOre = Math.min(
      sumAmounts(revenue.filter(({ account }) => account === 'fees')),
      getCreditableOre(invoice),
    );
    if (occupantId === householdId || occupantId === null || feeOre === null || amountOre <= 0) {
      continue;
    }
    const scope =
      amountOre === getCreditableOre(invoice)
        ? ({ kind: 'void' } as const)
        : ({ kind: 'credit', account: 'fees' } as const);
    await creditInvoice(transaction, dependencies, invoice, {
      ...scope,
      amountOre,
      reason: feesTranslations.sv.feeMoved,
    });
    await announceCorrection(transaction, dependencies, associationId, [householdId], scope.kind);
    await issueAssociationInvoices(transaction, dependencies, associationId, [
      {
        kind: 'fee',
        householdId: occupantId,
        buyerMembershipId: null,
        description,
        lines: [{ description, amountOre: feeOre, account: 'fees' }],
        dueDate: getFeeDueDate(month, today),
        recurringMonth: month,
      },
    ]);
  }
}

export async function reissueLaterFees(
  transaction: Transaction,
  dependencies: Dependencies,
  household: EndedHousehold,
): Promise<void> {
  await transferMonthlyFees(transaction, dependencies, household, household.id, household.endsOn);
}
