alter type notification_category add value 'applications';

create type application_kind as enum ('sublet', 'renovation');
create type application_status as enum ('submitted', 'needs_information', 'approved', 'refused', 'withdrawn');
create type apartment_transfer_kind as enum ('sale', 'share');
create type apartment_transfer_status as enum ('pending', 'approved', 'refused', 'cancelled');

create table price_base_amounts (
  year integer primary key,
  amount_ore integer not null check (amount_ore > 0)
);
insert into price_base_amounts values (2026, 5920000), (2027, 5960000);

create table application_settings (
  association_id uuid primary key references associations,
  -- Percentages of the price base amount. The sublet fee is per year.
  sublet_fee_percent double precision not null,
  transfer_fee_percent double precision not null,
  is_transfer_fee_on_seller boolean not null,
  net_debt_ore bigint,
  broker_facts text not null,
  version integer not null
);

create table applications (
  id uuid primary key,
  association_id uuid not null,
  household_id uuid not null,
  timeline_id uuid not null unique,
  -- Null for a paper application.
  applicant_membership_id uuid,
  kind application_kind not null,
  status application_status not null default 'submitted',
  description text not null,
  -- The subtenant or the contractor.
  party_name text not null,
  first_day date not null,
  last_day date not null check (last_day >= first_day),
  is_whole_apartment boolean not null,
  work_types text[] not null,
  waiting_since timestamptz not null,
  decided_on date check ((decided_on is not null) = (status in ('approved', 'refused'))),
  decision_text text not null default '',
  sublet_id uuid,
  sublet_fee_percent double precision not null default 0,
  -- The sublet's ends_on that the reminder was sent for.
  reminded_ends_on date,
  decision_document_id uuid references documents on delete set null,
  created_at timestamptz not null,
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, sublet_id) references households (association_id, id),
  foreign key (association_id, timeline_id) references timelines (association_id, id),
  foreign key (association_id, applicant_membership_id) references memberships (association_id, id)
);
create index on applications (association_id, created_at, id);
create index on applications (household_id);
create index on applications (applicant_membership_id);
create index on applications (sublet_id) where sublet_id is not null;
create index on applications (decision_document_id) where decision_document_id is not null;

create table noise_notices (
  household_id uuid primary key,
  association_id uuid not null,
  -- The source of the notice's deliveries.
  id uuid not null unique default gen_random_uuid(),
  first_day date not null,
  last_day date not null check (last_day >= first_day),
  foreign key (association_id, household_id) references households (association_id, id)
);
create index on noise_notices (association_id);

create table apartment_transfers (
  id uuid primary key,
  association_id uuid not null,
  -- The seller's household, or the one within which a share changes owner.
  household_id uuid not null,
  kind apartment_transfer_kind not null,
  status apartment_transfer_status not null default 'pending',
  -- The owners from the takeover date.
  owners jsonb not null,
  price_ore bigint not null,
  contract_date date not null,
  -- An approved sale follows the date of its move-out instead.
  takeover_date date not null,
  agreement_file_id uuid unique,
  decided_on date,
  decision_text text not null default '',
  buyer_household_id uuid,
  added_entry_ids uuid[] not null default '{}',
  ended_entry_ids uuid[] not null default '{}',
  fee_ore integer not null default 0,
  fee_household_id uuid,
  recorded_on date not null,
  created_at timestamptz not null,
  version integer not null default 1,
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, buyer_household_id) references households (association_id, id),
  foreign key (association_id, fee_household_id) references households (association_id, id),
  foreign key (association_id, agreement_file_id) references files (association_id, id)
);
create index on apartment_transfers (association_id, created_at, id);
create index on apartment_transfers (household_id);
create index on apartment_transfers (buyer_household_id);
