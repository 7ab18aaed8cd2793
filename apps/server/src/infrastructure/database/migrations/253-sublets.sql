-- A sublet is a household of its own, so its records are as separate from the owner's as a buyer's are.
alter table households
  add column sublessor_id uuid,
  add foreign key (association_id, sublessor_id) references households (association_id, id),
  add check (sublessor_id is null or ends_on is not null),
  drop constraint households_no_overlap,
  add constraint households_no_overlap
    exclude using gist (apartment_id with =, daterange(starts_on, ends_on, '[)') with &&)
    where (sublessor_id is null),
  add constraint households_no_sublet_overlap
    exclude using gist (sublessor_id with =, daterange(starts_on, ends_on, '[)') with &&)
    where (sublessor_id is not null);
create index on households (sublessor_id) where sublessor_id is not null;

create table sublets (
  household_id uuid primary key,
  association_id uuid not null,
  is_whole_apartment boolean not null,
  foreign key (association_id, household_id) references households (association_id, id)
);

alter type invite_issuer add value 'sublessor';
