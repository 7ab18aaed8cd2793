create type resource_kind as enum
  ('laundry', 'sauna', 'guest_apartment', 'padel', 'personal_training', 'other');
create type booking_status as enum ('held', 'confirmed', 'cancelled');

create table resources (
  id uuid primary key,
  association_id uuid not null references associations,
  name text collate swedish not null,
  kind resource_kind not null,
  schedule jsonb not null,
  price_ore integer not null,
  max_active_per_household integer not null,
  max_advance_days integer not null,
  cancel_hours integer not null,
  house_rules text not null,
  is_archived boolean not null,
  unique (association_id, id)
);

create table bookings (
  id uuid primary key,
  association_id uuid not null,
  resource_id uuid not null,
  household_id uuid not null,
  creator_membership_id uuid not null,
  status booking_status not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  price_ore integer not null,
  cancel_deadline timestamptz not null,
  hold_expires_at timestamptz check ((hold_expires_at is not null) = (status = 'held')),
  -- Null once the reminder has been sent, or if the booking was made too late for one.
  remind_at timestamptz,
  invoice_id uuid,
  created_at timestamptz not null,
  foreign key (association_id, resource_id) references resources (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, creator_membership_id) references memberships (association_id, id),
  foreign key (association_id, invoice_id) references invoices (association_id, id),
  constraint bookings_no_overlap
    exclude using gist (resource_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status <> 'cancelled')
);
create index on bookings (resource_id, ends_at);
create index on bookings (household_id, resource_id, created_at);
create index on bookings (hold_expires_at) where hold_expires_at is not null;
create index on bookings (remind_at) where remind_at is not null;
create unique index on bookings (invoice_id) where invoice_id is not null;

create table resource_blocks (
  id uuid primary key,
  association_id uuid not null,
  resource_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  reason text not null,
  foreign key (association_id, resource_id) references resources (association_id, id)
);
create index on resource_blocks (resource_id, ends_at);

create table waitlist_entries (
  association_id uuid not null,
  membership_id uuid not null,
  resource_id uuid not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  primary key (membership_id, resource_id, starts_at, ends_at),
  foreign key (association_id, membership_id) references memberships (association_id, id),
  foreign key (association_id, resource_id) references resources (association_id, id)
);
create index on waitlist_entries (resource_id, ends_at);
