import { sql } from 'kysely';
import type { Database } from '../../src/infrastructure/database/database.ts';

/** Returns the name of each invariant that a ledger in the database breaks. */
export async function listLedgerViolations(database: Database) {
  const { rows } = await sql<{ name: string }>`
    with lines as (select association_id, household_id, account, amount_ore from journal_lines)
    select 'every entry sums to zero' as name from journal_lines group by entry_id having sum(amount_ore) <> 0
    union
    select 'receivables equal the open invoices' from (
      select association_id, household_id, amount_ore from lines where account = 'receivables'
      union all
      select association_id, case when ocr is not null and buyer_membership_id is null then household_id end,
        paid_ore + credited_ore - amount_ore
      from invoices where payee_id = association_id and status = 'open'
    ) amounts group by association_id, household_id having sum(amount_ore) <> 0
    union
    select 'unallocated payments equal credits, review items and unsent refunds' from (
      select association_id, household_id, amount_ore from lines where account = 'unallocated'
      union all
      select association_id, household_id, unallocated_ore + (
        select coalesce(sum(amount_ore), 0) from transfers
        where payment_id = payments.id and kind = 'refund' and status <> 'succeeded'
      ) from payments where is_posted
    ) amounts group by association_id, household_id having sum(amount_ore) <> 0
    union
    select 'no household has both credit and an open invoice'
    from payments join invoices using (household_id)
    where unallocated_ore > 0 and invoices.status = 'open' and ocr is not null and buyer_membership_id is null
    union
    select 'payment costs equal the fees of direct charges' from (
      select association_id, amount_ore from lines where account = 'payment_costs'
      union all
      select association_id, -coalesce(fee_ore, 0) - (
        select coalesce(sum(fee_ore), 0) from payment_disputes where payment_id = payments.id
      ) from payments where is_posted and provider_account_id is not null
    ) amounts group by association_id having sum(amount_ore) <> 0
    union
    select 'a matched bank payout has no payment of its own'
    from bank_payouts join payments using (bank_transaction_id)
    where is_posted and payments.amount_ore <> (
      select coalesce(sum(amount_ore), 0) from payment_adjustments where payment_id = payments.id and kind = 'undo'
    )
    union
    select 'the paid amount equals the allocations' from invoices
    where paid_ore <> (
      select coalesce(sum(amount_ore), 0) from payment_allocations where invoice_id = invoices.id and kind = 'payment'
    )
  `.execute(database);
  return rows.map(({ name }) => name);
}
