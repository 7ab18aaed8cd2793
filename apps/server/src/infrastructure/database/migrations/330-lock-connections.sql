-- A household's own account at the lock vendor. The row is deleted once the vendor has deleted the account.
create table lock_connections (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  household_id uuid not null,
  membership_id uuid not null,
  vendor_account_id text not null unique,
  connected_at timestamptz not null,
  synced_at timestamptz not null,
  ended_at timestamptz,
  unique (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
create index on lock_connections (household_id);
create index on lock_connections (membership_id);

-- It refers to no association, because its vendor page must be deleted even if the association is.
create table lock_connection_attempts (
  id uuid primary key default gen_random_uuid(),
  session_id uuid references sessions on delete set null,
  vendor_page_id text not null,
  return_token_hash bytea not null unique,
  has_returned boolean not null default false,
  result_code_hash bytea unique,
  expires_at timestamptz not null
);
create index on lock_connection_attempts (session_id);

-- A null connection_id means the operator's locks, here and in the next two tables.
alter table locks
  alter gateway_lock_id drop not null,
  add connection_id uuid,
  add vendor_lock_id text unique,
  add has_keypad boolean not null default false,
  add is_reported_locked boolean,
  add state_reported_at timestamptz,
  add battery_percent integer check (battery_percent between 0 and 100),
  add battery_reported_at timestamptz,
  add check ((connection_id is null) = (vendor_lock_id is null)),
  add check (num_nonnulls(gateway_lock_id, vendor_lock_id) = 1),
  add foreign key (association_id, connection_id) references lock_connections (association_id, id) on delete cascade;
create index on locks (connection_id);

alter table door_activation_codes drop constraint door_activation_codes_pkey;
alter table door_activation_codes
  add id uuid primary key default gen_random_uuid(),
  add connection_id uuid,
  add unique nulls not distinct (household_id, connection_id),
  add foreign key (association_id, connection_id) references lock_connections (association_id, id) on delete cascade;
create index on door_activation_codes (connection_id);

alter table approved_devices
  drop constraint approved_devices_session_id_household_id_membership_id_key,
  add connection_id uuid,
  add unique nulls not distinct (session_id, household_id, membership_id, connection_id),
  add foreign key (association_id, connection_id) references lock_connections (association_id, id) on delete cascade;
create index on approved_devices (connection_id);

create type lock_method as enum ('manual', 'keypad', 'automatic', 'other');

-- An event with a method was reported by the vendor. One without is a command from this server.
alter table lock_events
  drop constraint lock_events_check,
  add method lock_method,
  add vendor_event_id text unique,
  add check ((method is null) = (vendor_event_id is null)),
  add check (method is not null or num_nonnulls(membership_id, guest_name) = 1);

create type keypad_code_status as enum ('setting', 'set', 'failed', 'revoked');

alter table guest_accesses add unique (association_id, id);

-- The digits are not stored. A row outlives its guest access, because the code works until the lock has removed it.
create table keypad_codes (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  household_id uuid not null,
  lock_id uuid not null,
  -- Null means that the code must be removed from the lock.
  guest_access_id uuid unique,
  guest_name text not null,
  vendor_code_id text unique,
  -- What the vendor has confirmed.
  status keypad_code_status not null default 'setting',
  -- Until this time, the request that creates the code at the vendor can still take effect.
  creating_until timestamptz,
  valid_to timestamptz not null,
  revoked_at timestamptz,
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, lock_id) references locks (association_id, id) on delete cascade,
  foreign key (association_id, guest_access_id) references guest_accesses (association_id, id)
    on delete set null (guest_access_id)
);
create index on keypad_codes (household_id);
create index on keypad_codes (lock_id);
