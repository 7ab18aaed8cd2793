create type notification_category as enum (
  'news', 'replies', 'posts', 'faults', 'payments', 'bookings', 'locks', 'consumption',
  'marketplace', 'orders', 'account'
);

create table notifications (
  id uuid primary key,
  association_id uuid not null,
  membership_id uuid not null,
  category notification_category not null,
  path text not null,
  title text not null,
  body text not null,
  -- Set if the text has a member's name, so that an account deletion can delete the notification.
  subject_membership_id uuid,
  sends_push boolean not null,
  sends_mail boolean not null,
  -- True once the push and mail jobs exist.
  is_dispatched boolean not null default false,
  is_read boolean not null default false,
  created_at timestamptz not null,
  foreign key (association_id, membership_id) references memberships (association_id, id),
  foreign key (association_id, subject_membership_id) references memberships (association_id, id)
);
create index on notifications (membership_id, created_at, id);
create index on notifications (membership_id) where not is_read;
create index on notifications (created_at);
create index on notifications (subject_membership_id) where subject_membership_id is not null;

create table notification_preferences (
  association_id uuid not null,
  membership_id uuid not null,
  category notification_category not null,
  is_enabled boolean not null,
  primary key (membership_id, category),
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
create index on notification_preferences (association_id, category);

create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  push_token text not null unique
);
