create table duties (
  id uuid primary key,
  association_id uuid not null references associations,
  title text not null,
  note text not null,
  interval_month_count integer not null check (interval_month_count > 0),
  -- True if the next date is counted from due_on, and false if from the day of completion.
  has_fixed_date boolean not null,
  last_done_on date,
  due_on date not null,
  responsible_id uuid,
  version integer not null default 1,
  unique (association_id, id),
  foreign key (association_id, responsible_id) references memberships (association_id, id)
);
create index on duties (association_id, due_on, id);
create index on duties (responsible_id);

create table duty_completions (
  id uuid primary key,
  sequence_number bigint generated always as identity,
  association_id uuid not null,
  duty_id uuid not null,
  done_on date not null,
  -- The duty's two dates before the completion, which an undo restores.
  due_on date not null,
  previous_done_on date,
  document_id uuid references documents on delete set null,
  foreign key (association_id, duty_id) references duties (association_id, id) on delete cascade
);
create index on duty_completions (duty_id, sequence_number);
create index on duty_completions (document_id);
