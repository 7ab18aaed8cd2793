create table gym_prices (
  association_id uuid primary key references associations,
  price_ore integer not null check (price_ore >= 0)
);

create table gym_subscriptions (
  membership_id uuid primary key,
  association_id uuid not null,
  started_on date not null,
  -- Null until the subscription is cancelled.
  valid_until date,
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
create index on gym_subscriptions (association_id);

create unique index invoices_one_gym_month on invoices (buyer_membership_id, month)
  where kind = 'gym';
