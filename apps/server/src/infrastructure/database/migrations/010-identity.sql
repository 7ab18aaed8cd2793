create extension if not exists btree_gist;

-- Sorts Å, Ä and Ö after Z, and "2" before "10".
create collation swedish (provider = icu, locale = 'sv-u-kn-true');

create type language as enum ('sv', 'en');
create type membership_role as enum ('resident', 'admin', 'caretaker');
create type invite_issuer as enum ('admin', 'household');

create table associations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  organisation_number text not null default '',
  time_zone text not null default 'Europe/Stockholm',
  enabled_modules text[] not null,
  has_chosen_modules boolean not null default false,
  created_at timestamptz not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text collate swedish not null default '',
  -- The name in the invite that created the account. Cleared when the user sets their name.
  suggested_name text not null default '',
  -- E.164, or empty.
  phone text not null default '',
  language language not null default 'sv',
  -- False while the language follows the phone.
  has_chosen_language boolean not null default false,
  created_at timestamptz not null
);

create table apartments (
  id uuid primary key,
  association_id uuid not null references associations,
  apartment_number text not null,
  -- The result of normaliseApartmentNumber: "0901" and "901" are the same apartment.
  normalised_number text collate swedish not null,
  street_address text not null,
  national_apartment_number text not null,
  unique (association_id, id),
  constraint apartments_number_unique unique (association_id, normalised_number),
  -- Deferrable, so that one import can swap the numbers of two apartments.
  constraint apartments_national_number_unique
    exclude (association_id with =, street_address with =, national_apartment_number with =)
    where (street_address <> '' and national_apartment_number <> '') deferrable
);

create table households (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  apartment_id uuid not null,
  starts_on date not null,
  -- The first day without access. Each apartment has exactly one household where it is null.
  ends_on date check (ends_on >= starts_on),
  -- True from the scheduling of a move-out until its bookings, fees and memberships are dealt with.
  is_move_out_pending boolean not null default false,
  unique (association_id, id),
  foreign key (association_id, apartment_id) references apartments (association_id, id),
  -- The explicit bounds keep queries on the period from using this index, which would read the
  -- households of every association.
  constraint households_no_overlap
    exclude using gist (apartment_id with =, daterange(starts_on, ends_on, '[)') with &&)
);
create index on households (apartment_id, ends_on);
create index on households (ends_on) where is_move_out_pending is true;

create table memberships (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null references associations,
  user_id uuid not null references users,
  household_id uuid,
  role membership_role not null,
  is_posting_suspended boolean not null default false,
  is_listed boolean not null default false,
  shows_email boolean not null default false,
  shows_phone boolean not null default false,
  created_at timestamptz not null,
  ended_at timestamptz,
  unique (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id)
);
create unique index on memberships (user_id, association_id, household_id) nulls not distinct
  where ended_at is null;
create index on memberships (user_id);
create index on memberships (household_id);
create index on memberships (association_id) where role = 'admin' and ended_at is null;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  membership_id uuid references memberships,
  token_hash bytea not null unique,
  device_name text not null,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  email text primary key,
  code_hash bytea not null,
  failure_count integer not null,
  expires_at timestamptz not null
);

create table invites (
  id uuid primary key,
  association_id uuid not null,
  household_id uuid not null,
  creator_membership_id uuid not null,
  issuer invite_issuer not null,
  code_hash bytea not null unique,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  used_at timestamptz,
  revoked_at timestamptz,
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, creator_membership_id) references memberships (association_id, id)
);
create index on invites (association_id);
create index on invites (household_id);

create table attempts (
  id bigint primary key generated always as identity,
  key_hash bytea not null,
  expires_at timestamptz not null
);
create index on attempts (key_hash, expires_at);
