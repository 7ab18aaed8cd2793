create table audit_events (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null references associations,
  -- Null when the operator acted through the CLI.
  actor_membership_id uuid,
  action text not null,
  subject text not null,
  created_at timestamptz not null,
  foreign key (association_id, actor_membership_id) references memberships (association_id, id)
);
create index on audit_events (association_id, created_at, id);
