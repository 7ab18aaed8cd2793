create type grocery_mode as enum ('delivery', 'pickup');
create type grocery_order_status as enum (
  'unpaid', 'placed', 'acknowledged', 'packed', 'out', 'ready', 'completed', 'cancelled'
);
create type grocery_cancel_reason as enum ('expired', 'resident', 'rejected', 'unacknowledged');

create table grocery_stores (
  supplier_id uuid primary key references suppliers,
  delivery_fee_ore integer not null
);

create table grocery_window_rules (
  supplier_id uuid not null references grocery_stores,
  rule_index integer not null,
  mode grocery_mode not null,
  weekdays integer[] not null,
  start_time text not null,
  end_time text not null,
  capacity integer not null,
  deadline_hours integer not null,
  primary key (supplier_id, rule_index)
);

create table grocery_products (
  id uuid primary key default gen_random_uuid(),
  supplier_id uuid not null references suppliers,
  sku text not null,
  name text collate swedish not null,
  category text collate swedish not null,
  price_ore integer not null check (price_ore > 0),
  unit_price_ore integer,
  unit text not null,
  is_available boolean not null,
  unique (supplier_id, sku)
);
create index on grocery_products (supplier_id, name, sku);
create index on grocery_products (supplier_id, category, name, sku);

create table grocery_orders (
  id uuid primary key,
  association_id uuid not null,
  membership_id uuid not null,
  household_id uuid not null,
  supplier_id uuid not null references suppliers,
  invoice_id uuid not null unique,
  status grocery_order_status not null,
  cancel_reason grocery_cancel_reason check ((cancel_reason is not null) = (status = 'cancelled')),
  mode grocery_mode not null,
  window_start timestamptz not null,
  window_end timestamptz not null,
  delivery_fee_ore integer not null,
  note text not null,
  hold_expires_at timestamptz not null,
  -- Null until payment. Until then the order does not exist for the store.
  placed_at timestamptz,
  created_at timestamptz not null,
  unique (association_id, id),
  foreign key (association_id, membership_id) references memberships (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, invoice_id) references invoices (association_id, id)
);
create index on grocery_orders (membership_id, created_at, id);
create index on grocery_orders (supplier_id, window_start);
create index on grocery_orders (hold_expires_at) where status = 'unpaid';
create index on grocery_orders (window_start) where status = 'placed';

create table grocery_order_items (
  association_id uuid not null,
  order_id uuid not null,
  sku text not null,
  name text collate swedish not null,
  quantity integer not null check (quantity > 0),
  missing_quantity integer not null default 0 check (missing_quantity between 0 and quantity),
  price_ore integer not null,
  primary key (order_id, sku),
  foreign key (association_id, order_id) references grocery_orders (association_id, id)
);
