create type listing_type as enum ('sell', 'lend', 'give', 'purchase_request');
create type listing_status as enum (
  'active', 'reserved', 'sold', 'lent', 'given', 'closed', 'removed'
);
create type sale_status as enum (
  'reserved', 'expired', 'cancelled', 'paid', 'disputed', 'completed', 'refunded'
);
create type listing_request_status as enum (
  'pending', 'approved', 'declined', 'withdrawn', 'returned'
);

create table listings (
  id uuid primary key,
  association_id uuid not null,
  owner_membership_id uuid not null,
  type listing_type not null,
  status listing_status not null default 'active',
  title text not null,
  description text not null,
  price_ore integer not null default 0 check ((price_ore > 0) = (type = 'sell')),
  lend_until date check ((lend_until is not null) = (type = 'lend')),
  created_at timestamptz not null,
  unique (association_id, id),
  foreign key (association_id, owner_membership_id) references memberships (association_id, id)
);
create index on listings (association_id, created_at, id);
create index on listings (owner_membership_id, created_at, id);

create table listing_photos (
  file_id uuid primary key,
  association_id uuid not null,
  listing_id uuid not null,
  sort_index integer not null,
  foreign key (association_id, listing_id) references listings (association_id, id),
  foreign key (association_id, file_id) references files (association_id, id)
);
create index on listing_photos (listing_id);

create table sellers (
  membership_id uuid primary key,
  association_id uuid not null,
  payee_id uuid not null unique references payees,
  foreign key (association_id, membership_id) references memberships (association_id, id)
);

create table sales (
  id uuid primary key,
  association_id uuid not null,
  listing_id uuid not null,
  seller_membership_id uuid not null,
  buyer_membership_id uuid not null check (buyer_membership_id <> seller_membership_id),
  invoice_id uuid not null unique,
  status sale_status not null default 'reserved',
  -- The listing's title and price at the time of the reservation.
  title text not null,
  price_ore integer not null,
  reserved_until timestamptz not null,
  -- The time of the automatic payout. It applies only while the status is 'paid'.
  payout_due_at timestamptz,
  problem_description text,
  created_at timestamptz not null,
  foreign key (association_id, listing_id) references listings (association_id, id),
  foreign key (association_id, seller_membership_id) references memberships (association_id, id),
  foreign key (association_id, buyer_membership_id) references memberships (association_id, id),
  foreign key (association_id, invoice_id) references invoices (association_id, id)
);
create unique index sales_one_per_listing on sales (listing_id)
  where status in ('reserved', 'paid', 'disputed', 'completed');
create index on sales (seller_membership_id, created_at, id);
create index on sales (buyer_membership_id, created_at, id);
create index on sales (association_id, created_at, id) where status = 'disputed';
create index on sales (reserved_until) where status = 'reserved';
create index on sales (payout_due_at) where status = 'paid';

-- A request to borrow an item, or, without dates, to be given it.
create table listing_requests (
  id uuid primary key,
  association_id uuid not null,
  listing_id uuid not null,
  owner_membership_id uuid not null,
  requester_membership_id uuid not null check (requester_membership_id <> owner_membership_id),
  status listing_request_status not null default 'pending',
  starts_on date,
  ends_on date check (ends_on >= starts_on),
  remind_at timestamptz,
  created_at timestamptz not null,
  check ((starts_on is null) = (ends_on is null)),
  foreign key (association_id, listing_id) references listings (association_id, id),
  foreign key (association_id, owner_membership_id) references memberships (association_id, id),
  foreign key (association_id, requester_membership_id) references memberships (association_id, id)
);
create unique index listing_requests_one_approved on listing_requests (listing_id)
  where status = 'approved';
create unique index listing_requests_one_open
  on listing_requests (listing_id, requester_membership_id)
  where status in ('pending', 'approved');
create index on listing_requests (owner_membership_id, created_at, id);
create index on listing_requests (requester_membership_id, created_at, id);
create index on listing_requests (remind_at) where status = 'approved';

create table listing_threads (
  id uuid primary key default gen_random_uuid(),
  association_id uuid not null,
  listing_id uuid not null,
  owner_membership_id uuid not null,
  neighbour_membership_id uuid not null check (neighbour_membership_id <> owner_membership_id),
  last_message_at timestamptz,
  unique (association_id, id),
  unique (listing_id, neighbour_membership_id),
  foreign key (association_id, listing_id) references listings (association_id, id),
  foreign key (association_id, owner_membership_id) references memberships (association_id, id),
  foreign key (association_id, neighbour_membership_id) references memberships (association_id, id)
);
create index on listing_threads (owner_membership_id, last_message_at, id);
create index on listing_threads (neighbour_membership_id, last_message_at, id);

create table listing_messages (
  id uuid primary key,
  association_id uuid not null,
  thread_id uuid not null,
  author_membership_id uuid not null,
  body text not null,
  created_at timestamptz not null,
  foreign key (association_id, thread_id) references listing_threads (association_id, id)
    on delete cascade,
  foreign key (association_id, author_membership_id) references memberships (association_id, id)
);
create index on listing_messages (thread_id, created_at, id);
create index on listing_messages (author_membership_id);
