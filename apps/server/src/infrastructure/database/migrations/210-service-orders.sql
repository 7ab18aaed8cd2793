create type service_order_status as enum (
  'requested', 'quoted', 'accepted', 'done', 'paid', 'cancelled'
);

-- An order copies its row of the price list, which can change or be deleted afterwards.
create table service_orders (
  id uuid primary key,
  association_id uuid not null,
  membership_id uuid not null,
  household_id uuid not null,
  supplier_id uuid not null references suppliers,
  status service_order_status not null,
  service_name text not null,
  labour_percent integer not null,
  deduction_type deduction_type not null,
  description text not null,
  preferred_date date not null,
  -- An HMAC. The plain number is stored nowhere.
  personal_id_hash bytea,
  -- Null until the supplier has quoted.
  gross_ore integer,
  labour_ore integer not null default 0 check (labour_ore between 0 and gross_ore),
  deduction_ore integer not null default 0 check (deduction_ore between 0 and labour_ore),
  -- Its year is the one whose limit the deduction counts against.
  deduction_date date not null,
  supplier_message text not null default '',
  invoice_id uuid unique,
  -- Every visit of a series has both, including the first.
  first_order_id uuid,
  interval_weeks integer check ((interval_weeks is null) = (first_order_id is null)),
  -- False until the supplier has received the personal ID number. Until then the order is hidden.
  is_sent boolean not null,
  created_at timestamptz not null,
  unique (association_id, id),
  unique (first_order_id, preferred_date),
  foreign key (association_id, membership_id) references memberships (association_id, id),
  foreign key (association_id, household_id) references households (association_id, id),
  foreign key (association_id, invoice_id) references invoices (association_id, id),
  foreign key (association_id, first_order_id) references service_orders (association_id, id)
);
create index on service_orders (membership_id, preferred_date, id);

-- A row exists until the series ends.
create table service_series (
  first_order_id uuid primary key,
  association_id uuid not null,
  interval_days integer not null check (interval_days > 0),
  -- The first visit that has no order yet.
  next_visit_date date not null,
  -- A visit that costs more waits for the resident's acceptance.
  accepted_pay_ore integer not null,
  foreign key (association_id, first_order_id) references service_orders (association_id, id)
);
create index on service_series (next_visit_date);
