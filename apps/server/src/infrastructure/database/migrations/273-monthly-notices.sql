create table billing_settings (
  association_id uuid primary key references associations,
  accepts_cards_for_fees boolean not null,
  grace_day_count integer not null,
  reminder_fee_ore integer not null,
  interest_from date,
  vat_registered_from date,
  vat_rates jsonb not null,
  version integer not null
);

alter table invoice_lines
  add column vat_percent integer not null default 0,
  -- Included in amount_ore.
  add column vat_ore integer not null default 0;

-- A line for a household's monthly notice.
alter table fee_extras rename to billing_items;
alter table billing_items
  drop constraint fee_extras_amount_ore_check,
  add check (amount_ore <> 0),
  add column account ledger_account not null default 'extras',
  add column is_recurring boolean not null default true,
  add column end_month text,
  -- Identifies what the item is for, such as one meter and month. Null for one that the treasurer typed.
  add column source text,
  add column source_key text,
  -- The invoice that has billed a one-off item.
  add column invoice_id uuid,
  add foreign key (association_id, invoice_id) references invoices (association_id, id);
create index on billing_items (association_id, source, source_key);
create index on billing_items (association_id, household_id) where invoice_id is null;

-- A month's fee returns to the seller on a second invoice if a move-out is undone.
drop index invoices_one_monthly_fee;
create index on invoices (household_id, month) where kind = 'fee' and is_recurring;

create table household_collections (
  household_id uuid primary key,
  association_id uuid not null,
  is_paused boolean not null default false,
  pledge_notified_on date,
  foreign key (association_id, household_id) references households (association_id, id)
);

alter type meter_kind add value 'hot_water';
create view meter_totals as
select association_id, apartment_id, month, case when kind = 'electricity' then kind else 'water' end as kind,
  sum(value_thousandths) as value_thousandths
from meter_readings group by 1, 2, 3, 4;

-- The earliest tariff also gives the estimates for the months before it.
alter table consumption_tariffs
  add column start_month text collate "C" not null default '2000-01',
  add column hot_water_price_ore integer check (hot_water_price_ore > 0),
  add column is_billed boolean not null default false,
  drop constraint consumption_tariffs_pkey,
  add primary key (association_id, start_month);

-- The first month that no run has handled. Null means the current one.
alter table gym_subscriptions add column next_month text;
