-- A block is between two people, so no association owns it.
create table user_blocks (
  id uuid primary key default gen_random_uuid(),
  blocker_user_id uuid not null references users,
  blocked_user_id uuid not null references users check (blocked_user_id <> blocker_user_id),
  created_at timestamptz not null,
  unique (blocker_user_id, blocked_user_id)
);
create index on user_blocks (blocked_user_id);
