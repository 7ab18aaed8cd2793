-- An update increments the version, and is refused if it names an earlier one.
alter table apartments add column version integer not null default 1;
alter table associations add column version integer not null default 1;
alter table consumption_tariffs add column version integer not null default 1;
alter table contacts add column version integer not null default 1;
alter table documents add column version integer not null default 1;
alter table grocery_stores add column version integer not null default 1;
alter table posts add column version integer not null default 1;
alter table resources add column version integer not null default 1;
alter table supplier_services add column version integer not null default 1;
alter table suppliers add column version integer not null default 1;
