create type review_reason as enum (
  'unknown_reference',
  'unclear_split',
  'overpayment',
  'invoice_paid',
  'invoice_void',
  'reversal',
  'household_moved'
);

create table imported_bank_payments (
  association_id uuid not null references associations,
  -- Identifies the payment in every file that reports it.
  fingerprint text not null,
  primary key (association_id, fingerprint)
);

create table review_items (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null references associations,
  reason review_reason not null,
  amount_ore bigint not null,
  booked_on date not null,
  reference text not null,
  payer_name text not null,
  invoice_id uuid,
  resolved_at timestamptz,
  resolution_note text,
  foreign key (association_id, invoice_id) references invoices (association_id, id)
);
create index on review_items (association_id, booked_on, id) where resolved_at is null;
