alter type notification_category add value 'board_summary';

-- The latest week in which the association's weekly e-mails were enqueued.
create table board_summary_runs (
  association_id uuid primary key references associations,
  week_starts_on date not null
);

-- Null for a dispute whose time was not recorded.
alter table sales add column disputed_at timestamptz;

create index on memberships (association_id, ended_at) where ended_at is not null;
create index on households (association_id, ends_on) where ends_on is not null;
