-- Expresses the stored invoices, payments and review items as ledger records.
update invoice_lines set account = case
    when kind = 'gym' then 'gym'::ledger_account
    when kind = 'booking' then 'bookings'
    when not is_recurring then 'charges'
    when invoice_lines.description = invoices.description then 'fees'
    else 'extras'
  end
from invoices where invoices.id = invoice_id and payee_id = invoices.association_id;

update payments set is_posted = true, reference = coalesce(ocr, ''),
  household_id = case when ocr is not null and buyer_membership_id is null then invoices.household_id end
from invoices
where invoices.id = invoice_id and payee_id = invoices.association_id and payments.status = 'succeeded';

insert into payment_allocations (association_id, payment_id, invoice_id, kind, amount_ore, created_at)
select payments.association_id, payments.id, invoice_id, allocation.kind, allocation.amount_ore, allocation.created_at
from payments
join invoices on invoices.id = invoice_id,
lateral (
  select greatest(least(coalesce(sum(amount_ore), 0), payments.amount_ore) - reopened_ore, 0) as amount_ore,
    max(created_at) as created_at
  from transfers where payment_id = payments.id and kind = 'refund' and returned_at is null
) refund,
lateral (values
  (1, 'payment'::allocation_kind, payments.amount_ore, payments.created_at),
  (2, 'payment', -reopened_ore, refund.created_at),
  (3, 'refund', -refund.amount_ore, refund.created_at),
  (4, 'void', case when invoices.status = 'void' then reopened_ore + refund.amount_ore - payments.amount_ore end, voided_at)
) allocation (sort_index, kind, amount_ore, created_at)
where payments.status = 'succeeded' and not is_surplus and allocation.amount_ore <> 0
order by allocation.created_at, sort_index;

alter table payments drop column reopened_ore;

insert into credit_notes (association_id, invoice_id, kind, amount_ore, reason, created_at)
select association_id, invoice_id, 'refund'::credit_note_kind, -amount_ore, '', created_at
from payment_allocations where kind = 'refund'
union all
select association_id, id, 'void', amount_ore - refunded_ore, coalesce(void_reason, ''), voided_at
from invoices where status = 'void';

-- An item that a cancellation or a move-out created repeats the invoice's payments. Any other is new money.
alter table review_items add column is_repeat boolean not null default false;
update review_items set is_repeat = true
where reason = 'household_moved' or id in (
  select distinct on (invoice_id) review_items.id
  from review_items join invoices on invoices.id = invoice_id
  where reason = 'invoice_void' and payer_name = '' and reference = ocr
    and review_items.amount_ore = paid_ore - refunded_ore
  order by invoice_id, abs(booked_on - voided_at::date)
);

-- What was paid on a void invoice moves to its open review item. Without one, it was settled outside the product.
create temporary table released_items as
select distinct on (review_items.invoice_id) review_items.id, review_items.invoice_id, payment_id
from review_items
join invoices on invoices.id = review_items.invoice_id
join payment_allocations on payment_allocations.invoice_id = invoices.id and payment_allocations.kind = 'void'
where is_repeat and resolved_at is null and review_items.amount_ore = paid_ore - refunded_ore
order by review_items.invoice_id, review_items.id, payment_allocations.amount_ore;

insert into payment_adjustments (association_id, payment_id, kind, amount_ore)
select association_id, payment_allocations.payment_id,
  case when released_items.id is null then 'other_income'::adjustment_kind else 'move' end, -amount_ore
from payment_allocations left join released_items using (invoice_id)
where kind = 'void';

insert into payments (
  id, association_id, invoice_id, original_payment_id, method, status, amount_ore, unallocated_ore, paid_on,
  payer_name, reference, note, review_reason, is_posted, created_at
)
select id, association_id, review_items.invoice_id, payment_id,
  coalesce((select method from payments where payments.id = payment_id), 'bank'), 'succeeded', signed_ore,
  case when is_posted then signed_ore else 0 end, booked_on, payer_name, reference, coalesce(resolution_note, ''),
  case when resolved_at is null then reason end, is_posted, booked_on
from review_items
left join released_items using (id),
lateral (
  select case when reason = 'reversal' then -amount_ore else amount_ore end as signed_ore,
    resolved_at is null and (not is_repeat or payment_id is not null) as is_posted
) item;

-- An overpayment shares its bank transaction with the payment that completed the invoice.
create temporary table transaction_payments as
select payments.id as payment_id, coalesce(completion.id, payments.id) as transaction_id
from payments
left join review_items using (id)
left join lateral (
  select id from payments other
  where reason = 'overpayment' and other.invoice_id = payments.invoice_id and other.paid_on = payments.paid_on
    and other.method = 'bank' and not exists (select from review_items where id = other.id)
  order by other.created_at desc limit 1
) completion on true
where method = 'bank' and payments.amount_ore > 0 and is_repeat is not true;

insert into bank_transactions (id, association_id, format, booked_on, amount_ore, payer_name, ocrs, is_notified)
select transaction_id, payments.association_id, 'camt054', payments.paid_on, sum(payments.amount_ore),
  max(payer_name), coalesce(max(ocr), ''), true
from transaction_payments
join payments on payments.id = payment_id
left join invoices on invoices.id = invoice_id
group by transaction_id, payments.association_id, payments.paid_on;

update payments set bank_transaction_id = transaction_id from transaction_payments where payment_id = id;

drop table review_items, released_items, transaction_payments;
