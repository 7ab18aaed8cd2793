create type file_kind as enum ('photo', 'document');
create type file_status as enum ('uploading', 'uploaded', 'attached', 'deleted');

create table files (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  uploader_membership_id uuid not null,
  kind file_kind not null,
  status file_status not null default 'uploading',
  name text not null,
  content_type text not null default '',
  size_bytes integer not null default 0,
  -- In pixels, and 0 for a document.
  width integer not null default 0,
  height integer not null default 0,
  created_at timestamptz not null,
  unique (association_id, id),
  foreign key (association_id, uploader_membership_id) references memberships (association_id, id)
);
create index on files (uploader_membership_id);
create index on files (created_at) where status <> 'attached';
