create type reported_content_type as enum ('post', 'comment', 'listing', 'message');
create type report_reason as enum ('offensive', 'harassment', 'spam', 'privacy', 'other');

-- A row exists until an admin resolves the report. The audit log keeps the decision.
create table content_reports (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  reporter_membership_id uuid not null,
  author_membership_id uuid not null,
  content_type reported_content_type not null,
  content_id uuid not null,
  -- A copy, because the author can edit or delete the content.
  content_text text not null,
  reason report_reason not null,
  note text not null,
  created_at timestamptz not null,
  unique (content_id, content_type, reporter_membership_id),
  foreign key (association_id, reporter_membership_id) references memberships (association_id, id),
  foreign key (association_id, author_membership_id) references memberships (association_id, id)
);
create index on content_reports (association_id, created_at, id);
