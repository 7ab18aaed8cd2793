create type supplier_category as enum (
  'cleaning', 'carpentry', 'plumbing', 'electrical', 'painting', 'moving', 'other', 'groceries'
);
create type deduction_type as enum ('rot', 'rut', 'none');
create type supplier_link_kind as enum ('onboarding', 'service_order', 'grocery_order');

-- No association owns a supplier, because the operator can share it between several.
create table suppliers (
  id uuid primary key,
  payee_id uuid not null unique references payees,
  name text collate swedish not null,
  category supplier_category not null,
  description text not null,
  email text not null,
  phone text not null,
  is_shared boolean not null default false,
  webhook_url text,
  encrypted_webhook_secret bytea,
  check ((webhook_url is null) = (encrypted_webhook_secret is null))
);

create table association_suppliers (
  association_id uuid not null references associations,
  supplier_id uuid not null references suppliers,
  is_store boolean not null,
  primary key (association_id, supplier_id)
);
create index on association_suppliers (supplier_id);
create unique index association_suppliers_one_store on association_suppliers (association_id)
  where is_store;

create table supplier_services (
  supplier_id uuid not null references suppliers,
  id uuid not null,
  name text collate swedish not null,
  -- Null if the supplier quotes each order.
  price_ore integer,
  labour_percent integer not null check (labour_percent between 0 and 100),
  deduction_type deduction_type not null,
  allows_recurrence boolean not null,
  primary key (supplier_id, id)
);

-- The links in a supplier's e-mail.
create table supplier_links (
  token_hash bytea primary key,
  supplier_id uuid not null references suppliers,
  kind supplier_link_kind not null,
  -- The order, or for onboarding the payee.
  target_id uuid not null,
  expires_at timestamptz not null
);
create index on supplier_links (expires_at);
create index on supplier_links (supplier_id) where kind = 'onboarding';
