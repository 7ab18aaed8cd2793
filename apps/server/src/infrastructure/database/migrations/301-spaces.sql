create type space_type as enum ('garage', 'outdoor', 'charging', 'storage');
create type space_offer_status as enum ('pending', 'accepted', 'declined', 'expired', 'withdrawn');

create table space_settings (
  association_id uuid primary key references associations,
  offer_day_count integer not null,
  notice_month_count integer not null,
  version integer not null
);

create table spaces (
  id uuid primary key,
  association_id uuid not null references associations,
  type space_type not null,
  space_number text not null,
  -- Orders 2 before 10.
  sort_key text collate "C" not null generated always as (lpad(lower(space_number), 20)) stored,
  monthly_price_ore integer not null check (monthly_price_ore >= 0),
  is_offered boolean not null default true,
  version integer not null default 1,
  unique (association_id, id),
  constraint spaces_unique_number unique (association_id, type, sort_key)
);

create table space_contracts (
  id uuid primary key,
  association_id uuid not null,
  space_id uuid not null,
  household_id uuid not null,
  starts_on date not null,
  -- The first day without the space. A cancelled contract ends on its first day.
  ends_on date check (ends_on >= starts_on),
  -- True if the household gave notice itself, and can therefore withdraw it.
  has_given_notice boolean not null default false,
  -- Why the board assigned the space.
  reason text not null default '',
  replaced_item_id uuid,
  foreign key (association_id, space_id) references spaces (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id),
  constraint space_contracts_no_overlap
    exclude using gist (space_id with =, daterange(starts_on, ends_on) with &&)
);
create index on space_contracts (association_id);
create index on space_contracts (space_id);
create index on space_contracts (household_id);

create table space_queue_entries (
  id uuid primary key default gen_random_uuid(),
  -- Orders the entries with the same joined_on.
  sequence_number bigint generated always as identity,
  association_id uuid not null,
  household_id uuid not null,
  type space_type not null,
  joined_on date not null,
  unique (household_id, type),
  foreign key (association_id, household_id) references households (association_id, id)
);
create index on space_queue_entries (association_id, type, joined_on, sequence_number);

create table space_offers (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  space_id uuid not null,
  household_id uuid not null,
  -- Null once the household has left the queue.
  queue_entry_id uuid references space_queue_entries on delete set null,
  -- The space's latest contract. A queue entry gets one offer per vacancy.
  previous_contract_id uuid references space_contracts,
  status space_offer_status not null default 'pending',
  -- The last day to answer. Null until the offer has been delivered.
  expires_on date,
  created_at timestamptz not null,
  foreign key (association_id, space_id) references spaces (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id)
);
create unique index on space_offers (space_id) where status = 'pending';
create index on space_offers (association_id) where status = 'pending';
create index on space_offers (space_id);
create index on space_offers (queue_entry_id);
create index on space_offers (household_id);
