create type delivery_channel as enum ('app', 'mail', 'letter');
-- `refused` is for an e-mail that needs no letter, because its household has another e-mail.
create type delivery_status as enum ('pending', 'delivered', 'refused');
create type letter_reason as enum ('prefers_paper', 'no_email', 'mail_refused');

create table deliveries (
  id uuid primary key,
  association_id uuid not null,
  -- The record that the notice is about.
  source_id uuid not null,
  household_id uuid not null,
  person_id uuid,
  -- True if reaching someone else in the household is not enough.
  is_personal boolean not null,
  channel delivery_channel not null,
  status delivery_status not null,
  letter_reason letter_reason check ((letter_reason is not null) = (channel = 'letter')),
  -- The permission that is needed to see the letter.
  permission text not null,
  content jsonb check ((content is not null) = (status = 'pending')),
  -- Shared by the letters that were printed together.
  batch_id uuid,
  printed_at timestamptz check ((printed_at is null) = (batch_id is null)),
  created_at timestamptz not null,
  delivered_at timestamptz check ((delivered_at is not null) = (status = 'delivered')),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, person_id) references persons (association_id, id)
    on delete set null (person_id)
);
create index on deliveries (source_id, household_id);
create index on deliveries (association_id) where status = 'pending';
create index on deliveries (batch_id) where batch_id is not null;
create index on deliveries (person_id) where person_id is not null;
create index on deliveries (created_at);

-- Unlike is_read, "Mark all as read" does not set it.
alter table notifications add column is_opened boolean not null default false;
