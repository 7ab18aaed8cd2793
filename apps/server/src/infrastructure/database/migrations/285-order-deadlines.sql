alter table suppliers
  -- Empty until the board has entered it.
  add column organisation_number text not null default '',
  add column is_vat_registered boolean not null default true;

-- A disputed invoice gets no reminder.
alter table invoices add column is_disputed boolean not null default false;

alter type service_order_status add value 'disputed' after 'done';
create type service_cancel_reason as enum (
  'unsent', 'resident', 'declined', 'series_ended', 'membership_ended', 'module_disabled',
  'unquoted', 'quote_expired', 'uninvoiced', 'credited', 'dispute_unanswered', 'refunded'
);

alter table service_orders
  -- Also null for a cancellation whose reason was not recorded.
  add column cancel_reason service_cancel_reason check (cancel_reason is null or status = 'cancelled'),
  add column is_ownership_confirmed boolean not null default false,
  add column confirmed_at timestamptz,
  -- Null unless the supplier has been reminded since the last status change.
  add column supplier_reminded_at timestamptz,
  add column disputed_at timestamptz;
create index on service_orders (association_id) where status not in ('paid', 'cancelled');

alter type grocery_order_status add value 'disputed' after 'ready';
alter type grocery_cancel_reason add value 'undelivered';
alter type grocery_cancel_reason add value 'membership_ended';
alter type grocery_cancel_reason add value 'module_disabled';
alter type grocery_cancel_reason add value 'refunded';

alter table grocery_orders
  add column disputed_at timestamptz,
  -- Set by a reminder or a dispute. An order that is not completed by then is refunded.
  add column answer_due_at timestamptz;
create index on grocery_orders (association_id) where status not in ('completed', 'cancelled');

create type order_message_author as enum ('supplier', 'resident');

-- order_id is a service order or a grocery order of the membership.
create table order_messages (
  id integer primary key generated always as identity,
  association_id uuid not null,
  membership_id uuid not null,
  order_id uuid not null,
  author order_message_author not null,
  body text not null,
  -- Null for a message whose time was not recorded.
  created_at timestamptz,
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
create index on order_messages (membership_id, order_id, id);

insert into order_messages (association_id, membership_id, order_id, author, body)
select association_id, membership_id, id, 'supplier', supplier_message
from service_orders where supplier_message <> '';
alter table service_orders drop column supplier_message;
