create type ledger_account as enum (
  'receivables', 'bank', 'provider_clearing', 'unallocated', 'prepaid', 'fees', 'extras', 'charges',
  'parking', 'water', 'electricity', 'reminder_fees', 'interest', 'vat_25', 'vat_12', 'vat_6',
  'gym', 'bookings', 'losses', 'other_income', 'opening'
);
create type journal_entry_type as enum (
  'invoice', 'void', 'credit', 'write_off', 'accrual', 'provider', 'bank', 'manual', 'opening',
  'allocation', 'move', 'refund', 'chargeback', 'returned_refund', 'reversal', 'reversal_match',
  'repayment', 'undo', 'other_income', 'provider_payout'
);
create type allocation_kind as enum ('payment', 'refund', 'void');
create type adjustment_kind as enum ('move', 'offset', 'reversal', 'undo', 'other_income', 'provider_payout');
create type credit_note_kind as enum ('credit', 'write_off', 'refund', 'void');
create type bank_file_format as enum ('camt054', 'camt053', 'spreadsheet');
alter type payment_method add value 'opening';
alter type review_reason add value 'possible_duplicate';
alter type review_reason add value 'unallocated';

-- Each credit or reversal once, however many files report it.
create table bank_transactions (
  id uuid primary key,
  association_id uuid not null references associations,
  format bank_file_format not null,
  fingerprint text not null default '',
  account text not null default '',
  booked_on date not null,
  -- Negative for a reversal.
  amount_ore bigint not null,
  deposit_ore bigint not null default 0,
  payer_name text not null,
  -- The valid OCR references, sorted and separated by spaces.
  ocrs text not null,
  bank_reference text not null default '',
  -- A camt.054 file has reported it.
  is_notified boolean not null,
  -- Another file has reported the same money in more detail.
  is_replaced boolean not null default false,
  is_reversed boolean not null default false,
  unique (association_id, id)
);
create index on bank_transactions (association_id, booked_on);

alter table invoices add column credited_ore integer not null default 0 check (credited_ore between 0 and amount_ore);
-- Null for a purchase from a neighbour or a supplier.
alter table invoice_lines add column account ledger_account;

alter table payments
  -- The invoice that the payer meant.
  alter column invoice_id drop not null,
  -- Negative for outgoing money.
  alter column amount_ore type bigint,
  drop constraint payments_amount_ore_check,
  drop constraint payments_check,
  add check (amount_ore <> 0),
  add column household_id uuid,
  -- The received payment that this one was moved from, directly or not.
  add column original_payment_id uuid,
  -- The payment and the allocation that this one was moved from.
  add column source_payment_id uuid,
  add column source_invoice_id uuid,
  add column bank_transaction_id uuid,
  -- The manual payment that this one can be a duplicate of.
  add column matching_payment_id uuid,
  add column payer_name text not null default '',
  add column reference text not null default '',
  add column note text not null default '',
  add column review_reason review_reason,
  -- False for a purchase, an unfinished payment and one that the treasurer has not confirmed.
  add column is_posted boolean not null default false,
  add column unallocated_ore bigint not null default 0,
  add foreign key (association_id) references associations,
  add foreign key (association_id, household_id) references households (association_id, id),
  add foreign key (association_id, original_payment_id) references payments (association_id, id),
  add foreign key (association_id, source_payment_id) references payments (association_id, id),
  add foreign key (association_id, source_invoice_id) references invoices (association_id, id),
  add foreign key (association_id, matching_payment_id) references payments (association_id, id),
  add foreign key (association_id, bank_transaction_id) references bank_transactions (association_id, id);
alter table payments add column needs_review boolean not null generated always as (
  case when is_posted then unallocated_ore < 0 or (unallocated_ore > 0 and household_id is null)
  else review_reason is not null end
) stored;
create index on payments (association_id, paid_on, id) where needs_review;
create index on payments (association_id) where unallocated_ore > 0;
create index on payments (household_id) where household_id is not null;
create index on payments (original_payment_id) where original_payment_id is not null;
create index on payments (association_id, matching_payment_id) where matching_payment_id is not null;
create index on payments (bank_transaction_id) where bank_transaction_id is not null;

create table payment_allocations (
  id bigint primary key generated always as identity,
  association_id uuid not null,
  payment_id uuid not null,
  invoice_id uuid not null,
  -- The kinds refund and void release an amount, which the invoice still shows as paid.
  kind allocation_kind not null,
  amount_ore integer not null check (amount_ore <> 0),
  created_at timestamptz not null,
  foreign key (association_id, payment_id) references payments (association_id, id),
  foreign key (association_id, invoice_id) references invoices (association_id, id)
);
create index on payment_allocations (payment_id);
create index on payment_allocations (invoice_id);

-- A signed amount that leaves a payment for anything but an invoice.
create table payment_adjustments (
  id bigint primary key generated always as identity,
  association_id uuid not null,
  payment_id uuid not null,
  kind adjustment_kind not null,
  amount_ore bigint not null check (amount_ore <> 0),
  foreign key (association_id, payment_id) references payments (association_id, id)
);
create index on payment_adjustments (payment_id);

create table credit_notes (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  invoice_id uuid not null,
  kind credit_note_kind not null,
  amount_ore integer not null check (amount_ore > 0),
  reason text not null,
  created_at timestamptz not null,
  foreign key (association_id, invoice_id) references invoices (association_id, id)
);
create index on credit_notes (invoice_id);

create table journal_entries (
  id uuid primary key,
  association_id uuid not null references associations,
  sequence bigint not null generated always as identity,
  type journal_entry_type not null,
  posted_on date not null,
  amount_ore bigint not null,
  invoice_id uuid,
  payment_id uuid,
  note text not null,
  created_at timestamptz not null,
  unique (association_id, id),
  foreign key (association_id, invoice_id) references invoices (association_id, id),
  foreign key (association_id, payment_id) references payments (association_id, id)
);
create index on journal_entries (association_id, posted_on, sequence);
create index on journal_entries (invoice_id) where payment_id is null;
create index on journal_entries (payment_id) where payment_id is not null;

create table journal_lines (
  association_id uuid not null,
  entry_id uuid not null,
  line_index integer not null,
  account ledger_account not null,
  -- A debit is positive.
  amount_ore bigint not null,
  -- The household whose balance includes the line.
  household_id uuid,
  primary key (entry_id, line_index),
  foreign key (association_id, entry_id) references journal_entries (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id)
);
create index on journal_lines (household_id) include (amount_ore) where household_id is not null;

create function refuse_journal_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end
$$;
create trigger append_only before update or delete on journal_entries execute function refuse_journal_change();
create trigger append_only before update or delete on journal_lines execute function refuse_journal_change();

create table ledger_settings (
  association_id uuid primary key references associations,
  account_numbers jsonb not null,
  version integer not null
);

create table closed_periods (
  association_id uuid not null references associations,
  end_date date not null,
  account_numbers jsonb not null,
  primary key (association_id, end_date)
);

alter table payees drop column payee_number;
