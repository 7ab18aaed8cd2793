create type payee_kind as enum ('association', 'seller', 'supplier');
create type invoice_kind as enum ('fee', 'gym', 'booking', 'market', 'service', 'grocery');
create type invoice_status as enum ('open', 'paid', 'void', 'refunded');
create type payment_method as enum ('provider', 'bank', 'manual');
create type payment_status as enum ('pending', 'succeeded', 'failed');
create type transfer_kind as enum ('refund', 'payout', 'payout_reversal');

-- No association owns a payee, because a supplier can serve several.
create table payees (
  -- An association's payee has the association's id.
  id uuid primary key default gen_random_uuid(),
  -- The first digits of the payee's OCR references.
  payee_number integer not null generated always as identity (start with 100),
  kind payee_kind not null,
  -- Empty for an association, whose current name is used.
  name text not null,
  bankgiro text not null default '',
  provider_account_id text,
  onboarding_opened_at timestamptz,
  is_onboarded boolean not null default false,
  last_invoice_number integer not null default 0
);
create index on payees (onboarding_opened_at) where not is_onboarded;

create table invoices (
  id uuid primary key,
  association_id uuid not null references associations,
  payee_id uuid not null references payees,
  invoice_number integer not null,
  kind invoice_kind not null,
  household_id uuid,
  -- Null if the whole household sees the invoice.
  buyer_membership_id uuid,
  description text not null,
  month text not null,
  is_recurring boolean not null,
  ocr text,
  status invoice_status not null default 'open',
  amount_ore integer not null check (amount_ore > 0),
  paid_ore integer not null default 0 check (paid_ore between 0 and amount_ore),
  refunded_ore integer not null default 0 check (refunded_ore between 0 and paid_ore),
  due_date date not null,
  expires_at timestamptz,
  paid_on date,
  voided_at timestamptz,
  void_reason text,
  reminded_at timestamptz,
  created_at timestamptz not null,
  check (household_id is not null or buyer_membership_id is not null),
  check ((ocr is not null) = (kind in ('fee', 'gym'))),
  unique (association_id, id),
  unique (payee_id, invoice_number),
  unique (association_id, ocr),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, buyer_membership_id) references memberships (association_id, id)
);
create index on invoices (household_id, status);
create index on invoices (buyer_membership_id, status) where buyer_membership_id is not null;
create index on invoices (payee_id, month, invoice_number);
create index on invoices (payee_id, invoice_number) where status = 'open';
create index on invoices (due_date) where status = 'open' and reminded_at is null;
-- Otherwise PostgreSQL expects one row to match both columns, and sorts them all for each page.
create statistics invoices_payee_association (dependencies) on payee_id, association_id from invoices;

create table invoice_lines (
  association_id uuid not null,
  invoice_id uuid not null,
  line_index integer not null,
  description text not null,
  amount_ore integer not null,
  primary key (invoice_id, line_index),
  foreign key (association_id, invoice_id) references invoices (association_id, id)
);

create table payments (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  invoice_id uuid not null,
  method payment_method not null,
  status payment_status not null,
  amount_ore integer not null check (amount_ore > 0),
  -- The invoice could not accept the payment, so it is refunded and is no part of paid_ore.
  is_surplus boolean not null default false,
  -- The part that was charged back and is owed again. It is no part of paid_ore.
  reopened_ore integer not null default 0 check (reopened_ore between 0 and amount_ore),
  provider_reference text unique,
  authorisation_url text,
  paid_on date check ((paid_on is not null) = (status = 'succeeded')),
  created_at timestamptz not null,
  unique (association_id, id),
  foreign key (association_id, invoice_id) references invoices (association_id, id)
);
create index on payments (invoice_id);
create index on payments (association_id, paid_on);
create unique index payments_one_pending on payments (invoice_id) where status = 'pending';

-- A movement of a payment's money, which a job sends to the provider or the provider reports.
create table transfers (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  payment_id uuid not null,
  kind transfer_kind not null,
  status payment_status not null default 'pending',
  -- Refunds can reduce an unsent payout to zero.
  amount_ore integer not null check (amount_ore > 0 or (amount_ore = 0 and kind = 'payout')),
  -- A refund that the payer's bank enforced in a dispute.
  is_chargeback boolean not null default false,
  -- The provider's id of a succeeded refund.
  provider_reference text,
  created_at timestamptz not null,
  completed_at timestamptz,
  -- The refund failed after it had succeeded. The row stays for the accounts, and a failed one replaces it.
  returned_at timestamptz,
  foreign key (association_id, payment_id) references payments (association_id, id)
);
create index on transfers (payment_id);
create index on transfers (association_id, status, created_at, id);
create unique index transfers_one_payout on transfers (payment_id) where kind = 'payout';

-- At most one row: the time up to which the provider's refund and dispute events have been read.
create table charge_event_cursor (
  is_singleton boolean primary key default true check (is_singleton),
  read_until timestamptz not null
);
