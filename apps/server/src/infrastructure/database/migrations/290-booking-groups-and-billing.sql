create type repayment_kind as enum ('refunded', 'removed', 'credited');

alter table resources
  -- Resources with the same non-empty name share one booking limit.
  add column group_name text collate swedish not null default '',
  add column is_billed_on_notice boolean not null default false;

alter table bookings
  -- Null for a booking made on a wall screen.
  alter column creator_membership_id drop not null,
  -- Null unless the booking is a stay.
  add column night_count integer,
  add column is_billed_on_notice boolean not null default false,
  -- The household has released the rest of its slot, and ends_at is the time when it did.
  add column is_finished_early boolean not null default false,
  -- Null unless the board has cancelled or shortened the booking. Empty if it gave no reason.
  add column revocation_reason text,
  add column repayment_kind repayment_kind,
  add column repaid_ore integer not null default 0,
  drop constraint bookings_no_overlap,
  add constraint bookings_no_overlap
    exclude using gist (resource_id with =, tstzrange(starts_at, ends_at) with &&)
    where (status <> 'cancelled' and not is_finished_early);

update bookings
set night_count = nullif((ends_at at time zone time_zone)::date - (starts_at at time zone time_zone)::date, 0)
from resources join associations on associations.id = resources.association_id
where resources.id = resource_id and schedule ->> 'type' = 'nights';

update bookings set repayment_kind = 'refunded', repaid_ore = invoices.refunded_ore
from invoices
where invoices.id = invoice_id and bookings.status = 'cancelled' and invoices.refunded_ore > 0;
