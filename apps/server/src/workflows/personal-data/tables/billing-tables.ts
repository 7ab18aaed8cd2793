import { sql } from 'kysely';
import {
  DELETED_USER_NAME,
  matchEither,
  matchMember,
  matchParent,
  restrictRows,
  type RowCondition,
  type TableRule,
} from './table-rule.ts';

/** The user's purchases, and the invoices that their household got before the membership ended. */
const ownInvoices: RowCondition = (userId) => sql`id in (
  select id from invoices where ${matchMember('buyerMembershipId')(userId)}
  union all
  select invoices.id from invoices join memberships using (household_id)
  where memberships.user_id = ${userId}
    and invoices.buyer_membership_id is null
    and invoices.created_at < coalesce(memberships.ended_at, 'infinity')
)`;

const sellerInvoices = matchParent('payeeId', 'sellers', matchMember(), 'payeeId');
const receivedPayments = matchParent('invoiceId', 'invoices', sellerInvoices);

export const ownPayments = matchParent('invoiceId', 'invoices', ownInvoices);
export const ownRefunds = restrictRows(
  matchParent('paymentId', 'payments', ownPayments),
  sql`kind = 'refund'`,
);
export const ownPayouts = restrictRows(
  matchParent('paymentId', 'payments', receivedPayments),
  sql`kind <> 'refund'`,
);

/** Accounting records stay. Deletion erases only their names and free text. */
export const billingTableRules: TableRule[] = [
  { table: 'invoices', rows: ownInvoices, onDeletion: 'keep' },
  {
    table: 'invoiceLines',
    rows: matchParent('invoiceId', 'invoices', ownInvoices),
    onDeletion: 'keep',
  },
  {
    table: 'payments',
    rows: ownPayments,
    omittedColumns: ['authorisation_url'],
    onDeletion: 'keep',
  },
  { table: 'transfers', rows: matchEither(ownRefunds, ownPayouts), onDeletion: 'keep' },
  { table: 'sellers', rows: matchMember(), onDeletion: 'keep' },
  {
    table: 'payees',
    rows: matchParent('id', 'sellers', matchMember(), 'payeeId'),
    onDeletion: { set: sql`name = ${DELETED_USER_NAME}` },
  },
  { table: 'sales', rows: matchMember('sellerMembershipId'), onDeletion: 'keep' },
  {
    table: 'sales',
    rows: matchMember('buyerMembershipId'),
    onDeletion: { set: sql`problem_description = null` },
  },
  { table: 'gymSubscriptions', rows: matchMember(), onDeletion: 'delete' },
  {
    table: 'serviceOrders',
    rows: matchMember(),
    omittedColumns: ['personal_id_hash'],
    onDeletion: { set: sql`description = '', supplier_message = '', personal_id_hash = null` },
  },
  {
    table: 'serviceSeries',
    rows: matchParent('firstOrderId', 'serviceOrders', matchMember()),
    onDeletion: 'delete',
  },
  { table: 'groceryOrders', rows: matchMember(), onDeletion: { set: sql`note = ''` } },
  {
    table: 'groceryOrderItems',
    rows: matchParent('orderId', 'groceryOrders', matchMember()),
    onDeletion: 'keep',
  },
];
