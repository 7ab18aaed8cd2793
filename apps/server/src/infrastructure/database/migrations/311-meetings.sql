create type meeting_kind as enum ('ordinary', 'extra');
create type meeting_status as enum ('planned', 'notice_sent', 'finished', 'cancelled');
create type proxy_eligibility as enum ('statute', 'relatives', 'anyone');
create type proxy_relation as enum ('member', 'partner', 'relative', 'other');

create table meeting_settings (
  association_id uuid primary key references associations,
  financial_year_end_month integer not null,
  max_notice_weeks integer not null,
  min_ordinary_notice_weeks integer not null,
  min_extra_notice_weeks integer not null,
  motion_deadline_days integer,
  proxy_eligibility proxy_eligibility not null,
  max_proxy_count integer not null,
  electronic_notice_resolved_on date,
  version integer not null
);

create table meetings (
  id uuid primary key,
  association_id uuid not null references associations,
  kind meeting_kind not null,
  status meeting_status not null default 'planned',
  date date not null,
  -- HH:mm in the association's time zone.
  start_time text not null,
  location text not null,
  changes_bylaws boolean not null,
  -- A copy with names and apartment numbers, which later changes of the register do not affect.
  final_voting_list jsonb check ((final_voting_list is not null) = (status = 'finished')),
  minutes_document_id uuid references documents on delete set null,
  is_annual_report_filed boolean not null default false,
  version integer not null default 1,
  unique (association_id, id)
);
create index on meetings (association_id, date, id);
create index on meetings (minutes_document_id) where minutes_document_id is not null;

create table meeting_items (
  id uuid primary key,
  association_id uuid not null,
  meeting_id uuid not null,
  position integer not null,
  title text not null,
  description text not null default '',
  -- Empty unless the item is a motion.
  proposer_name text not null default '',
  -- Set for a motion that an owner submitted in the app.
  proposer_membership_id uuid,
  reply text not null default '',
  decision jsonb,
  created_at timestamptz not null,
  version integer not null default 1,
  unique (association_id, id),
  foreign key (association_id, meeting_id) references meetings (association_id, id),
  foreign key (association_id, proposer_membership_id) references memberships (association_id, id)
);
create index on meeting_items (meeting_id, position);
create index on meeting_items (proposer_membership_id) where proposer_membership_id is not null;

create table meeting_documents (
  file_id uuid primary key references files,
  association_id uuid not null,
  item_id uuid not null,
  foreign key (association_id, item_id) references meeting_items (association_id, id)
);
create index on meeting_documents (item_id);

create table meeting_answers (
  association_id uuid not null,
  meeting_id uuid not null,
  membership_id uuid not null,
  is_coming boolean not null,
  primary key (meeting_id, membership_id),
  foreign key (association_id, meeting_id) references meetings (association_id, id),
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
create index on meeting_answers (membership_id);

create table meeting_notices (
  id uuid primary key,
  association_id uuid not null,
  meeting_id uuid not null,
  sent_at timestamptz not null,
  withdrawn_at timestamptz,
  unique (association_id, id),
  foreign key (association_id, meeting_id) references meetings (association_id, id)
);
create index on meeting_notices (meeting_id);

-- A copy of a row of deliveries, with the same id, that outlasts it.
create table meeting_notice_recipients (
  id uuid primary key,
  association_id uuid not null,
  notice_id uuid not null,
  name text not null,
  apartment_numbers text[] not null,
  channel delivery_channel not null,
  delivered_at timestamptz,
  foreign key (association_id, notice_id) references meeting_notices (association_id, id)
);
create index on meeting_notice_recipients (notice_id);
create index on meeting_notice_recipients (id) where delivered_at is null;

-- In the next three tables an entry id refers to household_persons. It has no foreign key, because
-- the register can delete the entry. A row counts only while its entry is an owner on the meeting day.
create table meeting_proxies (
  association_id uuid not null,
  meeting_id uuid not null,
  entry_id uuid not null,
  relation proxy_relation not null,
  holder_entry_id uuid check ((holder_entry_id is not null) = (relation = 'member')),
  holder_name text not null,
  signed_on date not null,
  seen_at timestamptz not null,
  primary key (meeting_id, entry_id),
  foreign key (association_id, meeting_id) references meetings (association_id, id)
);

create table meeting_attendances (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  meeting_id uuid not null,
  entry_id uuid not null,
  -- Null if the owner attends in person.
  proxy_name text,
  arrived_at timestamptz not null,
  left_at timestamptz,
  foreign key (association_id, meeting_id) references meetings (association_id, id)
);
create index on meeting_attendances (meeting_id);

create table meeting_rulings (
  association_id uuid not null,
  meeting_id uuid not null,
  entry_id uuid not null,
  is_entitled boolean not null,
  primary key (meeting_id, entry_id),
  foreign key (association_id, meeting_id) references meetings (association_id, id)
);
