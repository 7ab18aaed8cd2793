import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/database.ts';
import type { DB } from '../../infrastructure/database/schema.generated.ts';
import type { DataSubject, PersonalDataRules } from '../features/personal-data-rules.ts';
import type { TransferRow } from './transfers/transfers.ts';

/** The user's purchases, and the invoices that their household received before the membership ended. */
export function selectOwnInvoiceIds(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'invoices', { id: string }> {
  const householdInvoiceIds = database
    .selectFrom('invoices')
    .innerJoin('memberships', 'memberships.householdId', 'invoices.householdId')
    .select('invoices.id')
    .where('memberships.userId', '=', user.userId)
    .where('invoices.buyerMembershipId', 'is', null)
    .where('invoices.createdAt', '<', sql<Date>`coalesce(memberships.ended_at, 'infinity')`);
  return database
    .selectFrom('invoices')
    .select('id')
    .where('buyerMembershipId', 'in', user.membershipIds)
    .unionAll(householdInvoiceIds);
}

export function selectOwnRefunds(
  database: Database,
  user: DataSubject,
): SelectQueryBuilder<DB, 'transfers' | 'payments', TransferRow> {
  return database
    .selectFrom('transfers')
    .innerJoin('payments', 'payments.id', 'transfers.paymentId')
    .selectAll('transfers')
    .where('payments.invoiceId', 'in', selectOwnInvoiceIds(database, user))
    .where('transfers.kind', '=', 'refund');
}

/** An account deletion keeps the accounting records. */
export const billingPersonalDataRules: PersonalDataRules = {
  selectExportedRows(database, user) {
    const invoiceIds = selectOwnInvoiceIds(database, user);
    return {
      invoices: database.selectFrom('invoices').selectAll().where('id', 'in', invoiceIds),
      invoiceLines: database
        .selectFrom('invoiceLines')
        .selectAll()
        .where('invoiceId', 'in', invoiceIds),
      payments: database
        .selectFrom('payments')
        .select([
          'id',
          'associationId',
          'invoiceId',
          'method',
          'status',
          'amountOre',
          'isSurplus',
          'providerReference',
          'paidOn',
          'createdAt',
        ])
        .where('invoiceId', 'in', invoiceIds),
      paymentAllocations: database
        .selectFrom('paymentAllocations')
        .selectAll()
        .where('invoiceId', 'in', invoiceIds),
      creditNotes: database
        .selectFrom('creditNotes')
        .selectAll()
        .where('invoiceId', 'in', invoiceIds),
      transfers: selectOwnRefunds(database, user),
    };
  },
  eraseRows: null,
  erasedTopics: [],
  deleteExpiredRows: null,
};
