import { deletionBlockerSchema, type DeletionBlocker } from '@brf/contract/workflows/personal-data';
import { sql } from 'kysely';
import { selectLocalDate } from '../../core/accounts/active-memberships.ts';
import type { Database } from '../../infrastructure/database/database.ts';
import { ownPayments, ownPayouts, ownRefunds } from './tables/billing-tables.ts';
import {
  matchMember,
  restrictRows,
  type RowCondition,
  type TableRule,
} from './tables/table-rule.ts';

const lastAdminMemberships: RowCondition = (userId) => sql`
  user_id = ${userId} and role = 'admin' and ended_at is null
  and not exists (
    select from memberships other
    where other.association_id = memberships.association_id
      and other.user_id <> ${userId} and other.role = 'admin' and other.ended_at is null
  )
`;

const boughtRows = matchMember('buyerMembershipId');
const soldRows = matchMember('sellerMembershipId');

/** Work that may have been carried out, and that the supplier has yet to invoice. */
function matchStartedWork(now: Date): RowCondition {
  const today = sql`(select ${selectLocalDate(now)} from associations where associations.id = association_id)`;
  return restrictRows(matchMember(), sql`status = 'accepted' and preferred_date <= ${today}`);
}

// A failed transfer counts as pending, because the money is still owed and an admin retries it.
function getBlockingRows(now: Date): Record<DeletionBlocker, Pick<TableRule, 'table' | 'rows'>[]> {
  return {
    last_admin: [{ table: 'memberships', rows: lastAdminMemberships }],
    unpaid_invoice: [{ table: 'invoices', rows: restrictRows(boughtRows, sql`status = 'open'`) }],
    pending_payment: [
      { table: 'payments', rows: restrictRows(ownPayments, sql`status = 'pending'`) },
    ],
    open_trade: [
      { table: 'sales', rows: restrictRows(boughtRows, sql`status in ('paid', 'disputed')`) },
      {
        table: 'sales',
        rows: restrictRows(soldRows, sql`status in ('reserved', 'paid', 'disputed')`),
      },
      {
        table: 'groceryOrders',
        rows: restrictRows(matchMember(), sql`status not in ('unpaid', 'completed', 'cancelled')`),
      },
      { table: 'serviceOrders', rows: matchStartedWork(now) },
    ],
    pending_refund: [
      { table: 'transfers', rows: restrictRows(ownRefunds, sql`status <> 'succeeded'`) },
    ],
    pending_payout: [
      { table: 'transfers', rows: restrictRows(ownPayouts, sql`status <> 'succeeded'`) },
    ],
  };
}

/** One statement, so that a payment cannot pass unseen from one state to the next. */
export async function listDeletionBlockers(
  database: Database,
  now: Date,
  userId: string,
): Promise<DeletionBlocker[]> {
  const blockingRows = getBlockingRows(now);
  const queries = deletionBlockerSchema.options.flatMap((blocker) =>
    blockingRows[blocker].map(
      ({ table, rows }) =>
        sql`select ${sql.lit(blocker)} as blocker from ${sql.table(table)} where ${rows(userId)}`,
    ),
  );
  const { rows } = await sql<{
    blocker: DeletionBlocker;
  }>`${sql.join(queries, sql` union `)}`.execute(database);
  return deletionBlockerSchema.options.filter((blocker) =>
    rows.some((row) => row.blocker === blocker),
  );
}
