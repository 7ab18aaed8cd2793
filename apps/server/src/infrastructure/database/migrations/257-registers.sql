create type person_kind as enum ('individual', 'company', 'estate');
create type household_relation as enum ('owner', 'co_resident', 'subtenant');
create type invite_channel as enum ('code', 'letter', 'mail');

-- The apartments without a street address share an entrance whose address is empty.
create table entrances (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null references associations,
  street_address text not null,
  unique (association_id, id),
  unique (association_id, street_address)
);
insert into entrances (association_id, street_address)
select distinct association_id, street_address from apartments;

alter table apartments
  add foreign key (association_id, street_address) references entrances (association_id, street_address),
  add column floor integer,
  add column room_count double precision,
  add column area_square_metres double precision,
  add column participation_share double precision,
  add column contribution_ore bigint;

-- The board edits these rows, so they never give an account access.
create table persons (
  id uuid primary key,
  association_id uuid not null references associations,
  kind person_kind not null default 'individual',
  name text collate swedish not null,
  postal_address text not null default '',
  email text not null default '',
  phone text not null default '',
  prefers_paper boolean not null default false,
  is_protected boolean not null default false,
  version integer not null default 1,
  unique (association_id, id)
);
create index on persons (association_id, name, id);

create table household_persons (
  id uuid primary key,
  association_id uuid not null,
  household_id uuid not null,
  person_id uuid not null,
  relation household_relation not null,
  -- A percentage. The owners without one share the remainder equally.
  ownership_share double precision check (ownership_share > 0 and ownership_share <= 100),
  -- Null means the household's own first day, and its own end.
  starts_on date,
  ends_on date check (ends_on > starts_on),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, person_id) references persons (association_id, id)
);
create index on household_persons (association_id);
create index on household_persons (household_id);
create index on household_persons (person_id);

create table pledges (
  id uuid primary key,
  association_id uuid not null,
  apartment_id uuid not null,
  lender text not null,
  reference text not null,
  pledged_on date not null,
  released_on date check (released_on >= pledged_on),
  version integer not null default 1,
  foreign key (association_id, apartment_id) references apartments (association_id, id)
);
create index on pledges (association_id, apartment_id);

alter table memberships
  add column person_id uuid,
  add foreign key (association_id, person_id) references persons (association_id, id)
    on delete set null (person_id);
create index on memberships (person_id) where person_id is not null;

alter table invites
  add column channel invite_channel not null default 'code',
  add column person_id uuid,
  add foreign key (association_id, person_id) references persons (association_id, id)
    on delete set null (person_id);
create index on invites (person_id) where person_id is not null;

-- A redeemed invite from the board that waits for the household's approval.
create table join_requests (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  household_id uuid not null,
  user_id uuid not null references users,
  person_id uuid,
  expires_at timestamptz not null,
  unique (household_id, user_id),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, person_id) references persons (association_id, id)
    on delete set null (person_id)
);
create index on join_requests (user_id);

-- An HMAC of the address of the member who left last, who can return even after deleting the account.
create table last_household_members (
  household_id uuid primary key references households,
  email_hash bytea not null
);

update faults set allows_service_key = false
from households
where households.id = faults.household_id and households.ends_on is not null and not households.is_move_out_pending;
