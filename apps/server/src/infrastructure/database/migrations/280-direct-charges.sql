create type payee_status as enum ('not_started', 'started', 'active', 'restricted');
-- A direct charge is made on the payee's account. A held one is made on the platform's, and transferred later.
create type charge_type as enum ('direct', 'held');

-- Every account that a payee has had at the provider. A replaced one still has refunds, disputes and payouts.
create table payee_accounts (
  account_id text primary key,
  payee_id uuid not null references payees,
  charge_type charge_type not null,
  created_at timestamptz not null,
  -- The time up to which the account's refund, dispute and payout events have been read.
  read_until timestamptz not null
);
create index on payee_accounts (payee_id);

insert into payee_accounts (account_id, payee_id, charge_type, created_at, read_until)
select provider_account_id, id, 'held', coalesce(onboarding_opened_at, now()), coalesce(onboarding_opened_at, now())
from payees where provider_account_id is not null;

alter table payees
  add column status payee_status not null default 'not_started',
  add column status_checked_at timestamptz,
  -- Part of the idempotency key that creates the account.
  add column account_attempt integer not null default 0;

-- The stored accounts cannot take direct charges, so only sellers keep theirs.
update payees set
  status = case
    when kind = 'seller' and is_onboarded then 'active'::payee_status
    when kind = 'seller' then 'started'
    when is_onboarded then 'restricted'
    else 'not_started'
  end,
  provider_account_id = case when kind = 'seller' then provider_account_id end
where provider_account_id is not null;

alter table payees drop column is_onboarded;
alter table payees add column is_onboarded boolean not null generated always as (status = 'active') stored;
create unique index on payees (provider_account_id);

-- The account that the payment was charged on. Null is the platform's.
alter table payments add column provider_account_id text;

alter table transfers
  -- Part of the idempotency key. It rises only after the provider has refused the transfer.
  add column attempt integer not null default 0;
create index on transfers (created_at) where status = 'pending' and provider_reference is not null;
