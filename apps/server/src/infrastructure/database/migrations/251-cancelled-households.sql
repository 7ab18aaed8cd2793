-- A household whose move-in was undone. It can have invoices, so its row stays, with an empty period.
alter table households
  add column is_cancelled boolean not null default false,
  add check (not is_cancelled or ends_on is not distinct from starts_on);

-- Format 1 marks such a household with this date, and does not store its planned move-in date.
update households
set is_cancelled = true, starts_on = current_date, ends_on = current_date
where starts_on = '1900-01-01' and ends_on = '1900-01-01';
