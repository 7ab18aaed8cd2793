-- The Riksbank's reference rate, on which statutory late interest is based.
create table reference_rates (
  -- The first day of the half-year.
  starts_on date primary key,
  percent double precision not null
);
insert into reference_rates
values ('2025-01-01', 3), ('2025-07-01', 2), ('2026-01-01', 2), ('2026-07-01', 2), ('2027-01-01', 2);
