import { sql } from 'kysely';
import type { Transaction } from '../../../infrastructure/database/database.ts';
import { deleteDeliveriesOfSources } from '../../delivery/deliver-notices.ts';

/** Derives the amounts and the status of invoices from their allocations and credit notes. A settled one needs no letter. */
export async function deriveInvoiceBalances(
  transaction: Transaction,
  invoiceIds: string[],
): Promise<void> {
  const { rows } = await sql<{ id: string; associationId: string; status: string }>`
    update invoices set (paid_ore, refunded_ore, credited_ore, status, paid_on) = (
      select paid.amount_ore, notes.refunded_ore, notes.credited_ore, derived.status,
        case when derived.status in ('paid', 'refunded') then paid.paid_on end
      from (
        select coalesce(sum(amount_ore), 0) as amount_ore, max(paid_on) filter (where amount_ore > 0) as paid_on
        from (
          select sum(amount_ore) as amount_ore, (select paid_on from payments where id = payment_id) as paid_on
          from payment_allocations where invoice_id = invoices.id and kind = 'payment'
          group by payment_id
        ) allocations
      ) paid, (
        select coalesce(sum(amount_ore) filter (where kind = 'refund'), 0) as refunded_ore,
          coalesce(sum(amount_ore) filter (where kind in ('credit', 'write_off')), 0) as credited_ore,
          bool_or(kind = 'void') as is_void
        from credit_notes where invoice_id = invoices.id
      ) notes, lateral (
        select case
          when notes.is_void or notes.credited_ore = invoices.amount_ore then 'void'::invoice_status
          when notes.refunded_ore + notes.credited_ore = invoices.amount_ore then 'refunded'
          when paid.amount_ore + notes.credited_ore >= invoices.amount_ore then 'paid'
          else 'open'
        end as status
      ) derived
    )
    where id = any(${invoiceIds})
    returning id, association_id, status
  `.execute(transaction);
  const settledInvoices = rows.filter(({ status }) => status !== 'open');
  for (const [associationId, invoices] of Map.groupBy(
    settledInvoices,
    (invoice) => invoice.associationId,
  )) {
    await deleteDeliveriesOfSources(
      transaction,
      associationId,
      invoices.map(({ id }) => id),
    );
  }
}

/** A refund is no longer available from the time that it is requested. */
export async function deriveUnallocatedAmounts(
  transaction: Transaction,
  paymentIds: string[],
): Promise<void> {
  await sql`
    update payments set unallocated_ore = amount_ore
      - (select coalesce(sum(amount_ore), 0) from payment_allocations where payment_id = payments.id)
      - (select coalesce(sum(amount_ore), 0) from payment_adjustments where payment_id = payments.id)
      - (select coalesce(sum(amount_ore), 0) from transfers
          where payment_id = payments.id and kind = 'refund' and returned_at is null)
    where id = any(${paymentIds})
  `.execute(transaction);
}
