-- Codes last ten minutes, and their purpose is not stored.
delete from sign_in_codes;
alter table sign_in_codes
  drop constraint sign_in_codes_pkey,
  add column purpose text not null,
  add column is_long boolean not null,
  add column send_count integer not null,
  -- The counts apply until this time, an hour after the latest code was sent.
  add column counted_until timestamptz not null,
  add primary key (email, purpose);

create table former_officers (
  association_id uuid not null references associations,
  user_id uuid not null references users,
  ended_at timestamptz not null,
  primary key (association_id, user_id)
);
create index on former_officers (user_id);

alter type page_link_kind add value 'payee_change';
create type payee_change_kind as enum ('bankgiro', 'payout_account');
create type payee_change_status as enum ('pending', 'applied', 'cancelled');

create table payee_changes (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null references associations,
  kind payee_change_kind not null,
  status payee_change_status not null default 'pending',
  -- The new number. Empty for a removal and for a payout account.
  bankgiro text not null,
  requester_user_id uuid not null references users,
  created_at timestamptz not null,
  -- When it takes effect without an approval.
  due_at timestamptz not null
);
create unique index on payee_changes (association_id, kind) where status = 'pending';
create index on payee_changes (association_id);
create index on payee_changes (due_at) where status = 'pending';
create index on payee_changes (requester_user_id);

create table bank_id_links (
  user_id uuid primary key references users,
  -- An HMAC of the personal ID number.
  personal_id_hash bytea not null constraint bank_id_links_one_account unique,
  linked_at timestamptz not null,
  -- The sessions from before this time can undo the link.
  session_created_at timestamptz not null
);

alter table sessions add column is_bank_id_verified boolean not null default false;

create table bank_id_attempts (
  token_hash bytea primary key,
  state text not null unique,
  nonce text not null,
  code_verifier text not null,
  -- Null for a sign-in.
  session_id uuid references sessions on delete cascade,
  -- The broker's callback sets these. personal_id_hash stays null if the identification fails.
  result_code_hash bytea,
  personal_id_hash bytea,
  is_broker_unavailable boolean not null default false,
  expires_at timestamptz not null
);
create index on bank_id_attempts (session_id);
