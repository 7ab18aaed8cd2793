import type { Database } from '../../infrastructure/database/database.ts';
import type { PendingRecords, PendingScope } from '../features/pending-records.ts';
import { selectOwnInvoiceIds, selectOwnRefunds } from './personal-data.ts';

export function listPendingBillingRecords(
  database: Database,
  scope: PendingScope,
): PendingRecords[] {
  if (scope.subject !== 'user') {
    return [];
  }
  const { user } = scope;
  const unpaidPurchases = database
    .selectFrom('invoices')
    .select('id')
    .where('buyerMembershipId', 'in', user.membershipIds)
    .where('status', '=', 'open');
  const pendingPayments = database
    .selectFrom('payments')
    .select('id')
    .where('invoiceId', 'in', selectOwnInvoiceIds(database, user))
    .where('status', '=', 'pending');
  // A failed refund is still owed, and an admin retries it.
  const owedRefunds = selectOwnRefunds(database, user).where('transfers.status', '<>', 'succeeded');
  return [
    { kind: 'unpaid_invoice', query: unpaidPurchases },
    { kind: 'pending_payment', query: pendingPayments },
    { kind: 'pending_refund', query: owedRefunds },
  ];
}
