alter type notification_category add value 'events';

create table events (
  id uuid primary key,
  association_id uuid not null references associations,
  version integer not null default 1,
  title text not null,
  description text not null,
  location text not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  has_sign_up boolean not null,
  -- In people. Null means no limit.
  capacity integer check (capacity > 0),
  reminder_hours integer check (reminder_hours > 0),
  -- Null unless a reminder remains to be sent.
  remind_at timestamptz,
  is_cancelled boolean not null default false,
  created_at timestamptz not null,
  unique (association_id, id)
);
create index on events (association_id, ends_at);
create index on events (remind_at) where remind_at is not null;

create table event_sign_ups (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  event_id uuid not null,
  household_id uuid not null,
  person_count integer not null check (person_count > 0),
  created_at timestamptz not null,
  unique (event_id, household_id),
  foreign key (association_id, event_id) references events (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id)
);
create index on event_sign_ups (household_id);
