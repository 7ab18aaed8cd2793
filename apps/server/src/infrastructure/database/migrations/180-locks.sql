create type lock_action as enum ('lock', 'unlock');
create type lock_result as enum ('ok', 'no_response', 'jammed', 'unavailable');

create table locks (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  apartment_id uuid not null,
  gateway_lock_id text not null unique,
  name text collate swedish not null,
  unique (association_id, id),
  foreign key (association_id, apartment_id) references apartments (association_id, id)
);
create index on locks (apartment_id);

create table door_activation_codes (
  household_id uuid primary key,
  association_id uuid not null,
  code_hash bytea not null,
  foreign key (association_id, household_id) references households (association_id, id)
);

create table approved_devices (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  household_id uuid not null,
  membership_id uuid not null,
  session_id uuid not null references sessions on delete cascade,
  approved_at timestamptz not null,
  unique (session_id, household_id, membership_id),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
create index on approved_devices (household_id);
create index on approved_devices (membership_id);

-- Revoking an access deletes its row.
create table guest_accesses (
  id uuid primary key,
  association_id uuid not null,
  household_id uuid not null,
  lock_id uuid not null,
  creator_membership_id uuid not null,
  guest_name text not null,
  code_hash bytea not null unique,
  token_hash bytea not null unique,
  valid_from timestamptz not null,
  valid_to timestamptz not null,
  check (valid_to > valid_from and valid_to - valid_from <= interval '168 hours'),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, lock_id) references locks (association_id, id) on delete cascade,
  foreign key (association_id, creator_membership_id) references memberships (association_id, id)
);
create index on guest_accesses (association_id, lock_id);
create index on guest_accesses (household_id);
create index on guest_accesses (creator_membership_id);
create index on guest_accesses (valid_to);

-- A lock's state is derived from the household's latest event.
create table lock_events (
  id uuid primary key,
  association_id uuid not null,
  household_id uuid not null,
  lock_id uuid not null,
  membership_id uuid,
  guest_name text,
  action lock_action not null,
  -- Starts as no_response, which is the correct result if the process crashes mid-command.
  result lock_result not null,
  -- Null once the result is saved.
  pending_until timestamptz,
  created_at timestamptz not null,
  check (num_nonnulls(membership_id, guest_name) = 1),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, lock_id) references locks (association_id, id) on delete cascade,
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
create index on lock_events (household_id, created_at, id);
create index on lock_events (lock_id, created_at);
create index on lock_events (created_at);
