create table audit_events (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null references associations,
  -- Null when the operator acted through the CLI.
  actor_membership_id uuid,
  action text not null,
  subject text not null,
  -- Set if the subject is a member's name, so that an account deletion can erase it.
  subject_membership_id uuid,
  created_at timestamptz not null,
  foreign key (association_id, actor_membership_id) references memberships (association_id, id),
  foreign key (association_id, subject_membership_id) references memberships (association_id, id)
);
create index on audit_events (association_id, created_at, id);
create index on audit_events (subject_membership_id) where subject_membership_id is not null;
