create type timeline_entry_kind as enum ('message', 'note', 'event');

-- The record that owns a timeline refers to it.
create table timelines (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null references associations,
  -- The time of the latest message or event. A note does not change it.
  last_activity_at timestamptz not null,
  unique (association_id, id)
);

create table timeline_entries (
  id uuid primary key default gen_random_uuid(),
  -- Orders the entries, several of which can have the same created_at.
  sequence_number bigint generated always as identity,
  association_id uuid not null,
  timeline_id uuid not null,
  kind timeline_entry_kind not null,
  -- Null for an event that no member caused.
  author_membership_id uuid,
  is_from_board boolean not null,
  body text not null default '',
  is_removed boolean not null default false,
  event_type text,
  event_value text,
  created_at timestamptz not null,
  unique (association_id, id),
  check ((kind = 'event') = (event_type is not null)),
  check (kind = 'event' or author_membership_id is not null),
  check (kind <> 'note' or is_from_board),
  foreign key (association_id, timeline_id) references timelines (association_id, id),
  foreign key (association_id, author_membership_id) references memberships (association_id, id)
);
create index on timeline_entries (timeline_id, sequence_number);
create index on timeline_entries (author_membership_id);

create table timeline_files (
  file_id uuid primary key,
  association_id uuid not null,
  entry_id uuid not null,
  sort_index integer not null,
  foreign key (association_id, entry_id) references timeline_entries (association_id, id),
  foreign key (association_id, file_id) references files (association_id, id)
);
create index on timeline_files (entry_id);
