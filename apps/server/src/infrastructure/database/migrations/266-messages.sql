alter type notification_category add value 'messages';

create type message_thread_status as enum ('open', 'closed');

create table message_threads (
  id uuid primary key,
  association_id uuid not null,
  household_id uuid not null,
  timeline_id uuid not null unique,
  subject text not null,
  status message_thread_status not null default 'open',
  -- It counts only while the membership may handle messages.
  assignee_membership_id uuid,
  -- The time of the household's first message that the board has not answered.
  waiting_since timestamptz,
  created_at timestamptz not null,
  check (status = 'open' or waiting_since is null),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, timeline_id) references timelines (association_id, id),
  foreign key (association_id, assignee_membership_id) references memberships (association_id, id)
);
create index on message_threads (association_id, status);
create index on message_threads (household_id);
create index on message_threads (assignee_membership_id) where assignee_membership_id is not null;
