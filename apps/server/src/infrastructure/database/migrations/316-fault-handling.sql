alter table faults
  add column timeline_id uuid,
  add column contact_phone text not null default '',
  -- A staff report belongs to the association, not to the member who entered it.
  add column is_staff_report boolean not null default false,
  -- Who told the staff about the fault.
  add column caller_name text not null default '',
  add column merged_into_id uuid,
  add check (merged_into_id is null or status = 'closed'),
  add foreign key (association_id, merged_into_id) references faults (association_id, id);
create index on faults (merged_into_id) where merged_into_id is not null;

update faults set timeline_id = gen_random_uuid();

insert into timelines (id, association_id, last_activity_at)
select timeline_id, association_id, updated_at from faults;

insert into timeline_entries (id, association_id, timeline_id, kind, author_membership_id,
  is_from_board, body, event_type, event_value, created_at)
select events.id, events.association_id, faults.timeline_id,
  case when events.status is null then 'message' else 'event' end::timeline_entry_kind,
  events.author_membership_id,
  events.author_membership_id <> faults.reporter_membership_id
    and not coalesce(authors.household_id = faults.household_id, false),
  events.body,
  case
    when events.status is null then null
    when events.previous_status is null then 'reported'
    when events.previous_status in ('resolved', 'closed') and events.status in ('new', 'in_progress')
      then 'reopened'
    else 'status'
  end,
  events.status::text, events.created_at
from (
  select *, lag(status) over (
    partition by fault_id, status is null order by created_at, status, id
  ) as previous_status
  from fault_events
) events
join faults on faults.id = events.fault_id
join memberships authors on authors.id = events.author_membership_id
order by events.created_at, events.status, events.id;

drop table fault_events;

-- Deferred, so that a repeated report is detected before its timeline is created.
alter table faults
  alter column timeline_id set not null,
  add unique (timeline_id),
  add foreign key (association_id, timeline_id) references timelines (association_id, id)
    deferrable initially deferred;

alter table fault_followers
  -- The duplicate whose merge added the follower. Undoing the merge deletes the row.
  add column merged_from_id uuid,
  add foreign key (association_id, merged_from_id) references faults (association_id, id);

-- One row each time that a fault is forwarded to a contractor.
create table fault_contractors (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  fault_id uuid not null,
  name text not null,
  email text not null,
  visit_date date,
  created_at timestamptz not null,
  ended_at timestamptz,
  foreign key (association_id, fault_id) references faults (association_id, id)
);
create unique index on fault_contractors (fault_id) where ended_at is null;
