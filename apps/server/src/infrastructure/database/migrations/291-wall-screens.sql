create table wall_screens (
  id uuid primary key,
  association_id uuid not null references associations,
  name text collate swedish not null,
  resource_ids uuid[] not null,
  -- Pairing replaces the code with the token.
  code_hash bytea unique,
  code_expires_at timestamptz not null,
  token_hash bytea unique,
  check ((code_hash is null) <> (token_hash is null))
);
create index on wall_screens (association_id);

create table booking_pins (
  household_id uuid primary key,
  association_id uuid not null,
  pin_hash bytea,
  -- The member who created the PIN in the app. Null if it was chosen on a screen.
  creator_membership_id uuid,
  -- The code in the board's letter, which only lets the household choose a PIN.
  start_code_hash bytea,
  start_code_expires_at timestamptz,
  delivery_source_id uuid,
  -- The household's current sign-in on a screen.
  session_hash bytea unique,
  session_expires_at timestamptz,
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, creator_membership_id) references memberships (association_id, id)
);
create index on booking_pins (creator_membership_id) where creator_membership_id is not null;

alter table posts
  add column is_on_wall_screen boolean not null default false,
  add check (not is_on_wall_screen or audience_type = 'all');
create index on posts (association_id, created_at) where is_on_wall_screen;
