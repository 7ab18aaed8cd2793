create type fault_status as enum ('new', 'in_progress', 'resolved', 'closed');
create type fault_category as enum (
  'plumbing', 'heating', 'ventilation', 'electricity', 'appliances', 'doors', 'lift', 'pests',
  'other'
);

create table caretakers (
  membership_id uuid primary key,
  association_id uuid not null,
  -- Entered by the admin. Showing the account's name would reveal who owns any e-mail address.
  name text collate swedish not null,
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
create index on caretakers (association_id, name, membership_id);

create table faults (
  id uuid primary key,
  association_id uuid not null,
  -- Null for a common-area fault.
  household_id uuid,
  reporter_membership_id uuid not null,
  assignee_membership_id uuid,
  status fault_status not null default 'new',
  category fault_category not null,
  location_detail text not null,
  description text not null,
  is_urgent boolean not null,
  allows_service_key boolean not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  unique (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, reporter_membership_id) references memberships (association_id, id),
  foreign key (association_id, assignee_membership_id) references memberships (association_id, id)
);
create index on faults (association_id, status, is_urgent, created_at, id);
create index on faults (household_id);
create index on faults (reporter_membership_id);
create index on faults (assignee_membership_id, status) where assignee_membership_id is not null;

create table fault_photos (
  file_id uuid primary key,
  association_id uuid not null,
  fault_id uuid not null,
  sort_index integer not null,
  foreign key (association_id, fault_id) references faults (association_id, id),
  foreign key (association_id, file_id) references files (association_id, id)
);
create index on fault_photos (fault_id);

create table fault_events (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  fault_id uuid not null,
  author_membership_id uuid not null,
  -- The new status, or null for a message.
  status fault_status,
  body text not null default '',
  created_at timestamptz not null,
  foreign key (association_id, fault_id) references faults (association_id, id),
  foreign key (association_id, author_membership_id) references memberships (association_id, id)
);
create index on fault_events (fault_id, created_at, id);

create table fault_followers (
  association_id uuid not null,
  fault_id uuid not null,
  membership_id uuid not null,
  primary key (fault_id, membership_id),
  foreign key (association_id, fault_id) references faults (association_id, id),
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
