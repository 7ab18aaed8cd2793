create type meter_kind as enum ('water', 'electricity');

-- Values are thousandths of the kind's unit (litres or Wh), so that comparisons are exact.
create table meter_readings (
  association_id uuid not null,
  apartment_id uuid not null,
  kind meter_kind not null,
  month text collate "C" not null,
  value_thousandths integer not null check (value_thousandths >= 0),
  primary key (apartment_id, month, kind),
  foreign key (association_id, apartment_id) references apartments (association_id, id)
);
create index on meter_readings (association_id, month);

-- Each import recomputes its months. Points are derived from these rows when they are read.
create table meter_medians (
  association_id uuid not null references associations,
  kind meter_kind not null,
  month text collate "C" not null,
  median_thousandths double precision not null,
  apartment_count integer not null,
  primary key (association_id, month, kind)
);

create table consumption_tariffs (
  association_id uuid primary key references associations,
  water_price_ore integer check (water_price_ore > 0),
  electricity_price_ore integer check (electricity_price_ore > 0)
);

-- The members who have chosen to show their name.
create table leaderboard_names (
  membership_id uuid primary key,
  association_id uuid not null,
  foreign key (association_id, membership_id) references memberships (association_id, id)
);
create index on leaderboard_names (association_id);

create table leak_alerts (
  association_id uuid not null,
  household_id uuid not null,
  month text collate "C" not null,
  primary key (household_id, month),
  foreign key (association_id, household_id) references households (association_id, id)
);
