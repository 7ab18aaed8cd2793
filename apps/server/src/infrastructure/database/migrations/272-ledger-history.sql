-- Posts the history of the associations' own invoices and payments.
create temporary table ledger_invoices as
select invoices.id, association_id, amount_ore, invoices.created_at, time_zone,
  (invoices.created_at at time zone time_zone)::date as issued_on,
  case when is_recurring then (month || '-01')::date end as earned_on,
  case when ocr is not null and buyer_membership_id is null then household_id end as household_id
from invoices join associations on associations.id = association_id
where payee_id = association_id;
analyze ledger_invoices, payments, payment_allocations;

create temporary table revenue_events as
select gen_random_uuid() as entry_id, gen_random_uuid() as accrual_id, *, coalesce(earned_on > posted_on, false) as is_prepaid
from (
  select id as invoice_id, association_id, household_id, earned_on, 'invoice'::journal_entry_type as type,
    issued_on as posted_on, amount_ore, amount_ore as invoice_ore, '' as note, created_at
  from ledger_invoices
  union all
  select invoice_id, credit_notes.association_id, household_id, earned_on,
    case when kind = 'void' then 'void'::journal_entry_type else 'credit' end,
    (credit_notes.created_at at time zone time_zone)::date, -credit_notes.amount_ore, ledger_invoices.amount_ore,
    reason, credit_notes.created_at
  from credit_notes join ledger_invoices on ledger_invoices.id = invoice_id
) events;

-- `debit_ore` goes to the unallocated payments of `household_id`, and its negation to `account`.
create temporary table money_events as
select gen_random_uuid() as entry_id, * from (
  select association_id, id as payment_id, invoice_id, household_id,
    (case when amount_ore < 0 then 'reversal' else method::text end)::journal_entry_type as type,
    paid_on as posted_on, amount_ore, -amount_ore as debit_ore,
    case when method = 'provider' then 'provider_clearing'::ledger_account else 'bank' end as account,
    null::uuid as account_household_id, created_at
  from payments where is_posted and original_payment_id is null
  union all
  select payments.association_id, payment_id, ledger_invoices.id, payments.household_id, 'allocation',
    case when allocation.amount_ore > 0 then greatest(paid_on, issued_on)
      else (allocation.created_at at time zone time_zone)::date end,
    allocation.amount_ore, allocation.amount_ore, 'receivables', ledger_invoices.household_id, allocation.created_at
  from payment_allocations allocation
  join payments on payments.id = payment_id
  join ledger_invoices on ledger_invoices.id = allocation.invoice_id
  union all
  select payments.association_id, payment_id, invoice_id, payments.household_id, adjustment.kind::text::journal_entry_type,
    (voided_at at time zone time_zone)::date, adjustment.amount_ore, adjustment.amount_ore,
    case when adjustment.kind = 'move' then 'unallocated'::ledger_account else 'other_income' end, null, voided_at
  from payment_adjustments adjustment
  join payments on payments.id = payment_id
  join invoices on invoices.id = invoice_id
  join ledger_invoices on ledger_invoices.id = invoice_id
  union all
  select payments.association_id, payment_id, invoice_id, payments.household_id, event.type,
    (event.created_at at time zone time_zone)::date, event.amount_ore, -event.amount_ore, 'provider_clearing', null,
    event.created_at
  from transfers
  join payments on payments.id = payment_id
  join ledger_invoices on ledger_invoices.id = invoice_id,
  lateral (values
    (case when is_chargeback then 'chargeback'::journal_entry_type else 'refund' end, -transfers.amount_ore, completed_at),
    ('returned_refund', transfers.amount_ore, returned_at)
  ) event (type, amount_ore, created_at)
  where kind = 'refund' and transfers.status = 'succeeded' and event.created_at is not null
) events;

insert into journal_entries (id, association_id, type, posted_on, amount_ore, invoice_id, payment_id, note, created_at)
select entry_id, association_id, type, posted_on, amount_ore, invoice_id, null::uuid, note, created_at from revenue_events
union all
select accrual_id, association_id, 'accrual', earned_on, amount_ore, invoice_id, null, '', created_at
from revenue_events where is_prepaid
union all
select entry_id, association_id, type, posted_on, amount_ore, invoice_id, payment_id, '', created_at from money_events
order by created_at, type;

insert into journal_lines (association_id, entry_id, line_index, account, amount_ore, household_id)
select association_id, entry_id, 0, 'receivables'::ledger_account, amount_ore::bigint, household_id from revenue_events
union all
select association_id, entry_id, 1, 'prepaid', -amount_ore, null from revenue_events where is_prepaid
union all
select association_id, accrual_id, 0, 'prepaid', amount_ore, null from revenue_events where is_prepaid
union all
-- A partial refund reduces the revenue of the first line.
select association_id, case when is_prepaid then accrual_id else entry_id end, line_index + 1, account,
  case when abs(event.amount_ore) = invoice_ore then -event.amount_ore / invoice_ore * invoice_lines.amount_ore
    else -event.amount_ore end, null
from revenue_events event join invoice_lines using (association_id, invoice_id)
where abs(event.amount_ore) = invoice_ore or line_index = 0
union all
select association_id, entry_id, 0, 'unallocated', debit_ore, household_id from money_events
union all
select association_id, entry_id, 1, account, -debit_ore, account_household_id from money_events;

drop table ledger_invoices, revenue_events, money_events;
