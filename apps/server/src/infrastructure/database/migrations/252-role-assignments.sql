create type assigned_role as enum ('admin', 'treasurer', 'board_member', 'auditor', 'caretaker');

create table role_assignments (
  association_id uuid not null references associations,
  user_id uuid not null references users,
  role assigned_role not null,
  -- The first day without the role.
  ends_on date,
  created_at timestamptz not null,
  primary key (user_id, association_id, role)
);
create unique index role_assignments_one_office on role_assignments (association_id, user_id)
  where role <> 'caretaker';
create index on role_assignments (association_id);
create index on role_assignments (ends_on) where ends_on is not null;

insert into role_assignments (association_id, user_id, role, created_at)
select association_id, user_id, role::text::assigned_role, min(created_at)
from memberships
where role <> 'resident' and ended_at is null
group by association_id, user_id, role;

alter table memberships
  drop column role,
  -- True from an appointment by e-mail address until a session opens the membership. Showing the
  -- account's name before that would reveal who owns any address.
  add column is_pending boolean not null default false;
drop type membership_role;
