alter type notification_category add value 'inspections';

create type inspection_round_status as enum ('open', 'finished', 'cancelled');
create type inspection_link_status as enum ('none', 'pending', 'sent', 'refused');
create type inspection_answer as enum ('at_home', 'phone_unlock', 'service_key', 'unavailable');
create type inspection_result as enum ('done', 'remark', 'no_access');

create table inspection_rounds (
  id uuid primary key,
  association_id uuid not null references associations,
  title text not null,
  instructions text not null,
  inspector_email text not null,
  link_status inspection_link_status not null default 'none',
  status inspection_round_status not null default 'open',
  -- Set for a revisit.
  previous_round_id uuid,
  version integer not null default 1,
  created_at timestamptz not null,
  unique (association_id, id),
  foreign key (association_id, previous_round_id) references inspection_rounds (association_id, id)
);
create index on inspection_rounds (association_id, created_at, id);
create index on inspection_rounds (association_id) where status = 'open';
create index on inspection_rounds (previous_round_id);

create table inspection_windows (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  round_id uuid not null,
  entrance_id uuid not null,
  date date not null,
  -- HH:mm in the association's time zone.
  start_time text not null,
  end_time text not null check (end_time > start_time),
  unique (association_id, id),
  unique (round_id, entrance_id),
  foreign key (association_id, round_id) references inspection_rounds (association_id, id),
  foreign key (association_id, entrance_id) references entrances (association_id, id)
);

create table inspection_visits (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  round_id uuid not null,
  window_id uuid not null,
  apartment_id uuid not null,
  result inspection_result,
  result_on date check ((result_on is null) = (result is null)),
  -- The only household that sees the result. Null for a vacant apartment.
  result_household_id uuid,
  is_result_sent boolean not null default false,
  remark text not null default '',
  photo_id uuid,
  fault_id uuid references faults on delete set null,
  unique (association_id, id),
  unique (round_id, apartment_id),
  foreign key (association_id, round_id) references inspection_rounds (association_id, id),
  foreign key (association_id, window_id) references inspection_windows (association_id, id),
  foreign key (association_id, apartment_id) references apartments (association_id, id),
  foreign key (association_id, result_household_id) references households (association_id, id),
  foreign key (association_id, photo_id) references files (association_id, id)
);
create index on inspection_visits (window_id);
create index on inspection_visits (apartment_id);
create index on inspection_visits (result_household_id);
create index on inspection_visits (photo_id) where photo_id is not null;
create index on inspection_visits (fault_id) where fault_id is not null;

-- A household that has been asked about a visit. The row counts only while that household is the
-- one that lives in the apartment on the visit's day.
create table inspection_requests (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  visit_id uuid not null,
  household_id uuid not null,
  -- Null until the household has been asked, and after its consent has lapsed.
  notified_on date,
  is_reminded boolean not null default false,
  answer inspection_answer,
  note text not null default '',
  is_recorded_by_board boolean not null default false,
  -- The last member who answered in the app. It stays when the board records another answer.
  membership_id uuid,
  unique (visit_id, household_id),
  foreign key (association_id, visit_id) references inspection_visits (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
create index on inspection_requests (household_id);
create index on inspection_requests (membership_id) where membership_id is not null;
