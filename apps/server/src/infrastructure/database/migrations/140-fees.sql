-- Fee changes and fee runs lock the association's row, so they happen one at a time.
create table fee_schedules (
  association_id uuid primary key references associations,
  -- The first month that the next run invoices. It lags behind the calendar after downtime.
  next_month text not null
);

-- A rate applies until the apartment's next one starts.
create table fee_rates (
  association_id uuid not null,
  apartment_id uuid not null,
  start_month text not null,
  amount_ore integer not null check (amount_ore >= 0),
  primary key (apartment_id, start_month),
  foreign key (association_id, apartment_id) references apartments (association_id, id)
);

-- An extra, such as parking, does not pass to the apartment's next household.
create table fee_extras (
  id uuid primary key,
  association_id uuid not null,
  household_id uuid not null,
  description text not null,
  amount_ore integer not null check (amount_ore > 0),
  start_month text not null,
  foreign key (association_id, household_id) references households (association_id, id)
);
create index on fee_extras (household_id);

-- Per household, so that a void invoice can be issued again to the apartment's next household.
create unique index invoices_one_monthly_fee on invoices (household_id, month)
  where kind = 'fee' and is_recurring;
