create type computer_transfer_direction as enum ('upload', 'download');

create table computer_transfers (
  id uuid primary key,
  session_id uuid not null unique references sessions on delete cascade,
  -- The session's membership when the code was created.
  membership_id uuid references memberships,
  code_hash bytea not null unique,
  direction computer_transfer_direction not null,
  method text not null,
  path text not null,
  input_json text not null,
  is_code_used boolean not null,
  file_name text,
  -- The storage key of an uploaded file. A job deletes the file, also if this row is deleted first.
  file_key uuid,
  expires_at timestamptz not null
);
create index on computer_transfers (membership_id);
